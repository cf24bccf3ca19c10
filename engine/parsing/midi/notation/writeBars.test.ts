import { createMelody } from '@/test/fixtures/midiFile';
import { convertMidiFixture, formatVoices } from '@/test/fixtures/midiScore';

const writeRightHand = (notes, maps = {}) =>
  convertMidiFixture({ meters: [[0, 4, 4]], tracks: [{ name: 'Right', notes }], ...maps }).bars;
const formatFirstBar = (notes, maps) => formatVoices(writeRightHand(notes, maps)[0]);
const repeatPitches = (pitches, count) => new Array(count).fill(pitches).flat();

describe('rhythm', () => {
  it('writes three equal notes in a beat as a triplet', () => {
    expect(formatFirstBar(createMelody([60, 62, 64], 1 / 3))).toEqual(['C4/8t D4/8t E4/8t r/4 r/2']);
  });

  it('marks the first and last chord of a triplet', () => {
    const { chords } = writeRightHand(createMelody([60, 62, 64], 1 / 3))[0].voices[0];
    expect([chords[0].tuplet.isStart, chords[2].tuplet.isStop]).toEqual([true, true]);
  });

  it('writes the three notes of a compound beat without a tuplet', () => {
    const notes = [...createMelody([60, 62, 64], 0.5), [65, 1.5, 1.5]];
    expect(formatFirstBar(notes, { meters: [[0, 6, 8]] })).toEqual(['C4/8 D4/8 E4/8 F4/4.']);
  });

  it('keeps a dotted rhythm apart from a triplet', () => {
    expect(
      formatFirstBar([
        [60, 0, 0.75],
        [62, 0.75, 0.25],
        [64, 1, 3],
      ]),
    ).toEqual(['C4/8. D4/16 E4/2.']);
  });

  it('closes the gaps of staccato playing', () => {
    const notes = [60, 62, 64, 65].map((pitch, index) => [pitch, index, 0.3]);
    expect(formatFirstBar(notes)).toEqual(['C4/4 D4/4 E4/4 F4/4']);
  });

  it('keeps a rest of a whole beat', () => {
    expect(
      formatFirstBar([
        [60, 0, 0.95],
        [64, 2, 1.9],
      ]),
    ).toEqual(['C4/4 r/4 E4/2']);
  });

  it('does not turn a legato overlap into a second voice', () => {
    const notes = [60, 62, 64, 65].map((pitch, index) => [pitch, index, 1.15]);
    expect(formatFirstBar(notes)).toEqual(['C4/4 D4/4 E4/4 F4/4']);
  });

  it('ties a syncopated note at the beat', () => {
    expect(
      formatFirstBar([
        [60, 0, 1.5],
        [62, 1.5, 2.5],
      ]),
    ).toEqual(['C4/4. D4/8~ D4/2']);
  });

  it('ties a note across the bar line', () => {
    const bars = writeRightHand([
      [60, 0, 3],
      [62, 3, 3],
    ]);
    expect(bars.flatMap((bar) => formatVoices(bar))).toEqual(['C4/2. D4/4~', 'D4/2 r/2']);
  });

  it('writes a very short note before a beat as a grace note', () => {
    expect(
      formatFirstBar([
        [60, 0, 1.9],
        [65, 1.9, 0.1],
        [64, 2, 2],
      ]),
    ).toEqual(['C4/2 (F4) E4/2']);
  });

  it('writes a rolled chord as one chord', () => {
    const notes = [60, 64, 67, 72].map((pitch, index) => [pitch, 0.125 * index, 4 - 0.125 * index]);
    expect(formatFirstBar(notes)).toEqual(['C4+E4+G4+C5/1']);
  });

  it('gives a silent hand a bar rest', () => {
    expect(writeRightHand([[60, 0, 4]])[0].voices[1].chords).toMatchObject([{ isBarRest: true }]);
  });
});

describe('voices', () => {
  it('writes a note held under a moving line as a lower voice', () => {
    expect(formatFirstBar([[60, 0, 4], ...createMelody([64, 65, 67, 69])])).toEqual([
      'E4/4 F4/4 G4/4 A4/4',
      'C4/1',
    ]);
  });

  it('writes notes of one length as one chord', () => {
    expect(
      formatFirstBar([
        [60, 0, 4],
        [64, 0, 3.9],
        [67, 0, 4],
      ]),
    ).toEqual(['C4+E4+G4/1']);
  });

  it('uses two voices for four overlapping notes', () => {
    expect(
      formatFirstBar([
        [60, 0, 4],
        [64, 1, 3],
        [67, 2, 2],
        [72, 3, 1],
      ]),
    ).toEqual(['r/4 E4/4 G4/4 C5/4', 'C4/1']);
  });
});

describe('keys and spelling', () => {
  const E_FLAT_MAJOR = [63, 65, 67, 68, 70, 72, 74, 75, 70, 67, 65, 62, 63];

  it('detects a major key', () => {
    expect(writeRightHand(createMelody(E_FLAT_MAJOR))[0].key).toEqual({ fifths: -3, mode: 'major' });
  });

  it('detects a minor key from its leading note', () => {
    const notes = createMelody([64, 66, 67, 69, 71, 72, 71, 67, 66, 63, 66, 67, 64]);
    expect(writeRightHand(notes)[0].key).toEqual({ fifths: 1, mode: 'minor' });
  });

  it("overrides a sequencer's default C major that does not fit", () => {
    expect(writeRightHand(createMelody(E_FLAT_MAJOR), { keys: [[0, 0]] })[0].key.fifths).toBe(-3);
  });

  it("follows the file's key changes", () => {
    const bars = writeRightHand(createMelody([67, 65], 4), {
      keys: [
        [0, 1],
        [4, -1],
      ],
    });
    expect(bars.map((bar) => bar.key.fifths)).toEqual([1, -1]);
  });

  it('is in C major before a late first key event', () => {
    const bars = writeRightHand(createMelody([60, 69], 4), { keys: [[4, 3]] });
    expect(bars.map((bar) => bar.key.fifths)).toEqual([0, 3]);
  });

  it('detects a lasting change of key', () => {
    const cMajor = repeatPitches([60, 62, 64, 65, 67, 69, 71, 60], 12);
    const bars = writeRightHand(createMelody([...cMajor, ...cMajor.map((pitch) => pitch + 4)], 0.5));
    expect([bars[11].key.fifths, bars[12].key.fifths]).toEqual([0, 4]);
  });

  it('spells a lower neighbour note with the letter below', () => {
    expect(formatFirstBar(createMelody([72, 71, 72, 73]), { keys: [[0, -4]] })).toEqual([
      'C5/4 B4/4 C5/4 D♭5/4',
    ]);
  });

  it.each([
    ['rising', [60, 62, 63, 64], 'C4/4 D4/4 D♯4/4 E4/4'],
    ['falling', [60, 64, 63, 62], 'C4/4 E4/4 E♭4/4 D4/4'],
  ])('spells a %s chromatic note by its direction', (_, pitches, expected) => {
    const notes = createMelody([...pitches, 67, 65, 64, 62, 71, 69, 67, 60]);
    expect(formatFirstBar(notes, { keys: [[0, 0]] })).toEqual([expected]);
  });
});

describe('clefs', () => {
  it('writes a high left hand in the treble clef', () => {
    const notes = createMelody(repeatPitches([67, 71, 74, 71], 2));
    expect(convertMidiFixture({ tracks: [{ name: 'Left', notes }] }).bars[0].clefs).toEqual([
      'treble',
      'treble',
    ]);
  });

  it('changes clef within a bar after a low bass note', () => {
    const notes = [[29, 0, 1], ...createMelody(repeatPitches([72], 7), 1, 1)];
    const [bar] = convertMidiFixture({ tracks: [{ name: 'Left', notes }] }).bars;
    expect(bar.clefChanges).toEqual([{ tick: 20160, staff: 1, clef: 'treble' }]);
  });

  it('writes a very high passage under an 8va line', () => {
    const [bar] = writeRightHand(createMelody(repeatPitches([96, 98, 100, 98], 2)));
    expect(bar.spans).toMatchObject([{ kind: 'ottava', octaveShift: 1, end: { barIndex: 1 } }]);
  });
});
