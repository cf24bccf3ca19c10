import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import { writeBackup, writeDirection, writeNote, writeVoice, writeWords } from '@/test/fixtures/musicXmlFile';
import { listNotes, readBars } from '@/test/fixtures/readMusicXml';

const WHOLE_NOTE = writeNote('C4');
const HALF_NOTE = writeNote('C4', 2);
const HALF_TICKS = 2 * TICKS_PER_QUARTER;

function writeSlur(type) {
  return `<notations><slur type="${type}"/></notations>`;
}

describe('tempo', () => {
  const dottedMetronome =
    '<metronome><beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 60</per-minute></metronome>';

  it.each([
    ['a sound element', '<sound tempo="72.5"/>', 72.5, 'marked'],
    ['a dotted metronome mark', writeDirection(dottedMetronome), 90, 'marked'],
    [
      'the sound before the printed mark',
      writeDirection(dottedMetronome, '<sound tempo="84"/>'),
      84,
      'marked',
    ],
    ['a metronome mark typed as text', writeWords('Allegro (♪ = 140)'), 70, 'marked'],
    ['a metronome mark in musical symbols', writeWords('𝅗𝅥𝅭 = 40'), 120, 'marked'],
    ['a tempo word', writeWords('Andante cantabile'), 80, 'word'],
    ['the default when the tempo is 0', '<sound tempo="0"/>', 100, 'default'],
  ])('comes from %s', (_, direction, quarterBpm, tempoSource) => {
    const score = readBars([direction + WHOLE_NOTE]);
    expect([score.bars[0].quarterBpm, score.tempoSource]).toEqual([quarterBpm, tempoSource]);
  });

  it('applies a mark over the first full bar to the pickup', () => {
    expect(readBars([writeNote('C4', 1), `<sound tempo="60"/>${WHOLE_NOTE}`]).bars[0].quarterBpm).toBe(60);
  });

  it('changes within a bar and carries on into the next', () => {
    const { bars } = readBars([`<sound tempo="60"/>${HALF_NOTE}<sound tempo="90"/>${HALF_NOTE}`, WHOLE_NOTE]);
    expect([bars[0].tempoChanges, bars[1].quarterBpm]).toEqual([[{ tick: HALF_TICKS, quarterBpm: 90 }], 90]);
  });

  it('is not changed by a word once a tempo is marked', () => {
    const { bars } = readBars([`<sound tempo="60"/>${WHOLE_NOTE}`, writeWords('Presto') + WHOLE_NOTE]);
    expect(bars[1].quarterBpm).toBe(60);
  });
});

describe('marks', () => {
  it.each([
    ['mf', 'mf'],
    ['fp', 'p'],
    ['pppp', 'ppp'],
    ['sfz', undefined],
  ])('gives the dynamic %s the level %s', (text, level) => {
    const { bars } = readBars([writeDirection(`<dynamics><${text}/></dynamics>`) + WHOLE_NOTE]);
    expect(bars[0].marks).toEqual([{ kind: 'dynamic', tick: 0, staff: 0, text, level }]);
  });

  it.each([
    ['più \uE522', ['più f']],
    ['Allegro (♩ = 120)', ['Allegro']],
    ['&lt;b&gt;dolce', ['dolce']],
    ['164', []],
  ])('shows the words %s as %j', (words, texts) => {
    const { marks = [] } = readBars([writeWords(words) + WHOLE_NOTE]).bars[0];
    expect(marks.map(({ text }) => text)).toEqual(texts);
  });

  it('moves text by its offset', () => {
    const { bars } = readBars([writeWords('dolce', '<offset>24</offset>') + WHOLE_NOTE]);
    expect(bars[0].marks).toEqual([{ kind: 'expression', tick: HALF_TICKS, staff: 0, text: 'dolce' }]);
  });
});

describe('spans', () => {
  it('lists a slur in both of its bars', () => {
    const { bars } = readBars([
      writeNote('C4', 4, writeSlur('start')),
      writeNote('D4', 4, writeSlur('stop')),
    ]);
    expect(bars.map(({ spans }) => spans[0].kind)).toEqual(['slur', 'slur']);
  });

  it('pairs a slur whose stop is written before its start', () => {
    const upperStaff =
      writeNote('r', 2, writeVoice(1, 1)) + writeNote('C5', 2, writeVoice(1, 1) + writeSlur('stop'));
    const lowerStaff = writeNote('C3', 4, writeVoice(5, 2) + writeSlur('start'));
    const { bars } = readBars([upperStaff + writeBackup() + lowerStaff], { clefs: 'GF' });
    expect(bars[0].spans).toMatchObject([
      { start: { voiceId: 5, chordIndex: 0 }, end: { voiceId: 1, chordIndex: 1 } },
    ]);
  });

  it('drops a slur that never stops', () => {
    expect(readBars([writeNote('C4', 4, writeSlur('start'))]).bars[0].spans).toBeUndefined();
  });

  it('reads a hairpin', () => {
    const bar =
      writeDirection('<wedge type="diminuendo"/>') +
      HALF_NOTE +
      writeDirection('<wedge type="stop"/>') +
      HALF_NOTE;
    expect(readBars([bar]).bars[0].spans).toMatchObject([{ kind: 'diminuendo', end: { tick: HALF_TICKS } }]);
  });

  it('ends a hairpin where the next one starts', () => {
    const [crescendo, diminuendo, stop] = ['crescendo', 'diminuendo', 'stop'].map((type) =>
      writeDirection(`<wedge type="${type}"/>`),
    );
    const { bars } = readBars([crescendo + HALF_NOTE + diminuendo + HALF_NOTE + stop]);
    expect(bars[0].spans.map(({ kind }) => kind)).toEqual(['crescendo', 'diminuendo']);
  });

  it('keeps the sounding pitch under an ottava', () => {
    const score = readBars([
      writeDirection('<octave-shift type="down" size="8"/>') +
        writeNote('C7') +
        writeDirection('<octave-shift type="stop"/>'),
    ]);
    expect([listNotes(score), score.bars[0].spans[0].octaveShift]).toEqual([['R 96@0'], 1]);
  });

  it('releases a pedal without a release mark at the end of its bar', () => {
    const pedalledBar = writeDirection('<pedal type="start"/>') + WHOLE_NOTE;
    const { bars } = readBars([pedalledBar, WHOLE_NOTE, WHOLE_NOTE, pedalledBar]);
    expect(bars[0].spans[0].end).toEqual({ barIndex: 0, tick: 2 * HALF_TICKS });
  });

  it('splits the pedal at a change', () => {
    const [start, change, stop] = ['start', 'change', 'stop'].map((type) =>
      writeDirection(`<pedal type="${type}"/>`),
    );
    const { bars } = readBars([start + HALF_NOTE + change + HALF_NOTE + stop]);
    expect(bars[0].spans.map((span) => [span.start.tick, span.end.tick])).toEqual([
      [0, HALF_TICKS],
      [HALF_TICKS, 2 * HALF_TICKS],
    ]);
  });
});
