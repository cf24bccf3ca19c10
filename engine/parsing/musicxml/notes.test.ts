import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import { writeBackup, writeNote, writeVoice } from '@/test/fixtures/musicXmlFile';
import { listChords, listNotes, readBars } from '@/test/fixtures/readMusicXml';

const PIANO = { clefs: 'GF' };

function readChord(extra) {
  return listChords(readBars([writeNote('C4', 4, extra)]))[0];
}

function writeTuplet(actualCount, normalCount, type) {
  return `<type>${type}</type><time-modification><actual-notes>${actualCount}</actual-notes><normal-notes>${normalCount}</normal-notes></time-modification>`;
}

describe('timing', () => {
  it('places voices by backup and forward', () => {
    const forward = '<forward><duration>24</duration></forward>';
    const bar = writeNote('E5') + writeBackup() + forward + writeNote('C5', 2, writeVoice(2, 1));
    expect(listNotes(readBars([bar]))).toEqual(['R 76@0', 'R 72@2']);
  });

  it('follows a change of divisions', () => {
    const bar = `<attributes><divisions>6</divisions></attributes>${writeNote('C4', 1) + writeNote('D4', 1)}`;
    expect(listNotes(readBars([bar]))).toEqual(['R 60@0', 'R 62@2']);
  });

  it('gives exact lengths to a tuplet that the divisions round', () => {
    const quintuplet = writeNote('C4', 2 / 12, writeTuplet(5, 4, '16th')).repeat(5);
    expect(listNotes(readBars([quintuplet + writeNote('D4', 1)]))[5]).toBe('R 62@1');
  });

  it('restores backups that a converter moved to the end of the bar', () => {
    const bar = writeNote('C5', 4, writeVoice(1, 1)) + writeNote('C3', 4, writeVoice(5, 2)) + writeBackup();
    expect(listNotes(readBars([bar], PIANO))).toEqual(['R 72@0', 'L 48@0']);
  });

  it('keeps a chord whole when its further notes have unscaled durations', () => {
    const dottedHalf = '<type>half</type><dot/>';
    const score = readBars([writeNote('C4', 3, dottedHalf) + writeNote('E4', 2, `<chord/>${dottedHalf}`)]);
    expect(listChords(score).map(({ notes }) => notes.length)).toEqual([2]);
  });

  it('fits a staff in compound time against one in simple time', () => {
    const bar =
      writeNote('C5', 2, writeVoice(1, 1)) +
      writeBackup(2) +
      writeNote('C3', 0.5, writeVoice(5, 2)).repeat(6);
    expect(listNotes(readBars([bar], { ...PIANO, meter: [2, 4] }))[4]).toBe('L 48@1');
  });

  it('stretches a staff in simple time, whose backup falls short, against one in compound time', () => {
    const writeBar = (upperQuarters, lowerQuarters) =>
      writeNote('C5', upperQuarters, writeVoice(1, 1)) +
      writeBackup(2) +
      writeNote('C3', lowerQuarters, writeVoice(5, 2));
    const compoundMeter = '<attributes><time><beats>6</beats><beat-type>8</beat-type></time></attributes>';
    const { bars } = readBars([writeBar(2, 3), compoundMeter + writeBar(3, 2)], { ...PIANO, meter: [2, 4] });
    expect(bars[1].voices[1].chords).toMatchObject([{ tick: 0, durationTicks: 3 * TICKS_PER_QUARTER }]);
  });

  it('starts both staves together when notes are in compound time and the backup in simple time', () => {
    const bar = writeNote('C5', 3, writeVoice(1, 1)) + writeBackup(2) + writeNote('C3', 3, writeVoice(5, 2));
    expect(listNotes(readBars([bar], { ...PIANO, meter: [6, 8] }))).toEqual(['R 72@0', 'L 48@0']);
  });

  it('keeps the pulse in a bar whose notes are in compound time and whose tempo is in simple time', () => {
    const notes =
      writeNote('C5', 3, writeVoice(1, 1)) + writeBackup(2) + writeNote('C3', 3, writeVoice(5, 2));
    const score = readBars([`<sound tempo="60"/>${notes}`], { ...PIANO, meter: [6, 8] });
    expect(score.bars[0].quarterBpm).toBe(90);
  });

  it('does not delay a voice for a forward that corrects a rounded tuplet', () => {
    const septuplet = writeNote('C5', 1.7 / 12, writeTuplet(7, 4, '16th')).repeat(7);
    const forward = '<forward><duration>0.15</duration></forward>';
    const bar = septuplet + writeBackup(1) + forward + writeNote('C3', 1, writeVoice(5, 2));
    expect(listNotes(readBars([bar], PIANO))).toContain('L 48@0');
  });

  it('gives a grace note no time', () => {
    const [grace, principal] = listChords(
      readBars([writeNote('D4', 0.5, '<grace slash="yes"/>') + writeNote('C4')]),
    );
    expect([grace.grace, grace.durationTicks, principal.tick]).toEqual(['slashed', 0, 0]);
  });

  it('infers the value of a note without a type', () => {
    expect(listChords(readBars([writeNote('C4', 3)]))[0]).toMatchObject({ value: 2, dotCount: 1 });
  });

  it('does not lengthen a pickup for a whole-bar rest', () => {
    const barRest = `<note><rest measure="yes"/><duration>48</duration>${writeVoice(5, 2)}</note>`;
    const score = readBars([writeNote('C5', 1) + writeBackup(1) + barRest], PIANO);
    expect(score.bars[0].durationTicks).toBe(TICKS_PER_QUARTER);
  });
});

describe('hands', () => {
  const melody = writeNote('C5', 4, writeVoice(1, 1)) + writeBackup();
  const plainBar = melody + writeNote('C3', 4, writeVoice(5, 2));

  it('keeps the hand of a voice that moves to the other staff', () => {
    const score = readBars([plainBar, melody + writeNote('G4', 4, writeVoice(5, 1))], PIANO);
    expect(listNotes(score)[3]).toBe('L 67@0');
  });

  it('separates two staves that both use voice 1', () => {
    expect(listNotes(readBars([melody + writeNote('C3', 4, writeVoice(1, 2))], PIANO))).toEqual([
      'R 72@0',
      'L 48@0',
    ]);
  });

  it('follows the staff where a voice number is reused', () => {
    const bassBar = melody + writeNote('C3', 4, writeVoice(2, 2));
    const altoBar =
      melody + writeNote('G4', 4, writeVoice(2, 1)) + writeBackup() + writeNote('C3', 4, writeVoice(3, 2));
    expect(listNotes(readBars([bassBar, bassBar, altoBar], PIANO)).slice(4)).toEqual([
      'R 72@0',
      'R 67@0',
      'L 48@0',
    ]);
  });

  it('marks the note of a chord that is on the other staff', () => {
    const bar = writeNote('G3', 4, writeVoice(5, 2)) + writeNote('E4', 4, `<chord/>${writeVoice(5, 1)}`);
    expect(listChords(readBars([bar], PIANO))[0].notes.map(({ staff }) => staff)).toEqual([undefined, 0]);
  });

  it('folds a third staff onto the staff with its clef', () => {
    const bar =
      melody + writeNote('E4', 4, writeVoice(5, 2)) + writeBackup() + writeNote('C3', 4, writeVoice(9, 3));
    expect(listChords(readBars([bar], { clefs: 'GGF' })).map(({ staff }) => staff)).toEqual([0, 0, 1]);
  });

  it('gives a single bass staff to the left hand', () => {
    expect(listNotes(readBars([writeNote('C3')], { clefs: 'F' }))).toEqual(['L 48@0']);
  });
});

describe('pitch', () => {
  it('keeps the written spelling', () => {
    expect(listChords(readBars([writeNote('Cb4')]))[0].notes).toEqual([
      { pitch: 59, spelling: { step: 'C', alter: -1, octave: 4 } },
    ]);
  });

  it('transposes a transposing part to its sounding pitch and key', () => {
    const attributes =
      '<attributes><key><fifths>0</fifths></key><transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose></attributes>';
    const score = readBars([attributes + writeNote('C5')]);
    expect([listChords(score)[0].notes[0].spelling, score.bars[0].key]).toEqual([
      { step: 'B', alter: -1, octave: 4 },
      { fifths: -2 },
    ]);
  });
});

describe('notation', () => {
  it.each([
    ['<stem>down</stem>', { stem: 'down' }],
    [
      '<beam number="1">begin</beam><beam number="2">forward hook</beam>',
      { beams: ['begin', 'forward_hook'] },
    ],
    ['<notehead>none</notehead>', { isHidden: true }],
    ['<cue/>', { isCue: true }],
    [
      '<notations><articulations><staccato/><strong-accent/></articulations></notations>',
      { articulations: ['staccato', 'marcato'] },
    ],
    ['<notations><ornaments><inverted-mordent/></ornaments></notations>', { ornament: 'inverted_mordent' }],
    [
      '<notations><ornaments><tremolo>2</tremolo></ornaments></notations>',
      { tremolo: { kind: 'single', strokeCount: 2 } },
    ],
    ['<notations><fermata/><arpeggiate/></notations>', { hasFermata: true, isArpeggiated: true }],
    ['<notations><tied type="start"/></notations>', { notes: [{ isTieStart: true }] }],
    ['<accidental parentheses="yes">natural</accidental>', { notes: [{ accidental: 'parenthesized' }] }],
    ['<notations><technical><fingering>4-5</fingering></technical></notations>', { notes: [{ finger: 4 }] }],
  ])('reads %s', (extra, expected) => {
    expect(readChord(extra)).toMatchObject(expected);
  });

  it('reads a tuplet bracket', () => {
    const chord = readChord(
      `${writeTuplet(3, 2, 'whole')}<notations><tuplet type="start" bracket="yes"/></notations>`,
    );
    expect(chord.tuplet).toEqual({ actualCount: 3, normalCount: 2, isStart: true, hasBracket: true });
  });

  it('marks a note that is not printed as hidden', () => {
    const score = readBars([writeNote('C4').replace('<note>', '<note print-object="no">')]);
    expect(listChords(score)[0].isHidden).toBe(true);
  });

  it('shares stacked fingers among the notes of a left-hand chord', () => {
    const fingers =
      '<notations><technical><fingering>1</fingering><fingering>5</fingering></technical></notations>';
    const score = readBars([writeNote('C3', 4, fingers) + writeNote('G3', 4, '<chord/>')], { clefs: 'F' });
    expect(listChords(score)[0].notes.map(({ finger }) => finger)).toEqual([5, 1]);
  });
});
