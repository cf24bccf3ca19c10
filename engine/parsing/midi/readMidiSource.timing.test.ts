import { createRandom, sampleGaussian } from '@/engine/math/random';
import { formatMeter } from '@/engine/score/meter';
import { createMelody } from '@/test/fixtures/midiFile';
import { convertMidiFixture, formatVoices } from '@/test/fixtures/midiScore';

const HARMONIES = [
  [48, 64, 67],
  [41, 65, 69],
  [43, 62, 71],
  [45, 64, 72],
];

/** A bass note on each downbeat under a quarter note and then eighth notes. */
function composeBars(barCount, beatCount, start = 0) {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const [bass, ...melody] = HARMONIES[barIndex % HARMONIES.length];
    const downbeat = start + barIndex * beatCount;
    const eighths = new Array(beatCount - 1).fill(melody).flat();
    return [
      [bass, downbeat, beatCount],
      [melody[1], downbeat, 1],
      ...createMelody(eighths, 0.5, downbeat + 1),
    ];
  }).flat();
}

/** Plays at about 100 bpm in a file that counts 120, with the tempo swaying by 12% and 12 ms of jitter. */
function performFreely(notes) {
  const random = createRandom(1);
  const getTime = (beat) => 0.7 + 1.2 * (beat + 0.36 * Math.sin(beat / 3));
  return notes.map(([pitch, start, length]) => [
    pitch,
    getTime(start) + 0.024 * sampleGaussian(random),
    0.85 * (getTime(start + length) - getTime(start)),
  ]);
}

const convertNotes = (notes, maps = {}) => convertMidiFixture({ tracks: [{ notes }], ...maps });
const listMeters = ({ bars }) => bars.map((bar) => formatMeter(bar.meter));
const listTempos = ({ bars }) => [...new Set(bars.map((bar) => bar.quarterBpm))];
const formatScore = ({ bars }) => bars.map((bar) => [formatVoices(bar, 'R'), formatVoices(bar, 'L')]);
const QUARTER_PICKUP = {
  number: 0,
  isPickup: true,
  durationTicks: 20160,
  meter: { beatCount: 3, beatValue: 4 },
};

describe('bar lines', () => {
  it("follows the file's meter changes", () => {
    const score = convertNotes(createMelody(new Array(14).fill(60)), {
      meters: [
        [0, 3, 4],
        [6, 4, 4],
        [10, 2, 2],
      ],
    });
    expect(listMeters(score)).toEqual(['3/4', '3/4', '4/4', '2/2']);
  });

  it('reads a short first meter as a pickup', () => {
    const score = convertNotes(createMelody([67, 72, 72, 72]), {
      meters: [
        [0, 1, 4],
        [1, 3, 4],
      ],
    });
    expect(score.bars[0]).toMatchObject(QUARTER_PICKUP);
  });

  it('reads a late first note as a pickup', () => {
    expect(convertNotes(createMelody([67, 72, 72, 72], 1, 5), { meters: [[0, 3, 4]] }).bars[0]).toMatchObject(
      QUARTER_PICKUP,
    );
  });

  it('finds a pickup that the file starts on its downbeat', () => {
    expect(
      convertNotes([[67, 0, 1], ...composeBars(8, 3, 1)], { meters: [[0, 3, 4]] }).bars[0],
    ).toMatchObject(QUARTER_PICKUP);
  });

  it('keeps a short rest at the start of the first bar', () => {
    const [bar] = convertNotes(
      [
        [72, 0.5, 0.5],
        [72, 1, 7],
      ],
      { meters: [[0, 4, 4]] },
    ).bars;
    expect(formatVoices(bar)).toEqual(['r/8 C5/8 C5/2.~']);
  });

  it('joins the halves of a bar that a repeat sign divided', () => {
    const meters = [
      [0, 3, 4],
      [3, 2, 4],
      [5, 1, 4],
      [6, 3, 4],
    ];
    expect(listMeters(convertNotes(createMelody(new Array(9).fill(60)), { meters }))).toEqual([
      '3/4',
      '3/4',
      '3/4',
    ]);
  });

  it('infers triple time when the file has no meter', () => {
    expect(listMeters(convertNotes(composeBars(8, 3)))[0]).toBe('3/4');
  });
});

describe('tempo', () => {
  it('keeps a marked change of tempo', () => {
    expect(
      listTempos(
        convertNotes(composeBars(16, 4), {
          tempos: [
            [0, 100],
            [32, 112],
          ],
        }),
      ),
    ).toEqual([100, 112]);
  });

  it('prints the tempo in the beat of the meter', () => {
    const [bar] = convertNotes(composeBars(2, 3), { tempos: [[0, 90]], meters: [[0, 6, 8]] }).bars;
    expect(bar.marks[0].metronome).toEqual({ value: 4, dotCount: 1, bpm: 60 });
  });

  it('omits a final ritardando', () => {
    expect(
      listTempos(
        convertNotes(composeBars(16, 4), {
          tempos: [
            [0, 100],
            [56, 90],
            [60, 70],
          ],
        }),
      ),
    ).toEqual([100]);
  });

  it('steadies rubato in the tempo map', () => {
    const tempos = Array.from({ length: 64 }, (_, beat) => [
      beat,
      [80, 80, 80, 80, 70, 66, 80, 84, 88, 92, 90, 86][beat % 12],
    ]);
    const score = convertNotes(composeBars(16, 4), { tempos });
    expect([listTempos(score), score.tempoSource]).toEqual([[80], 'estimated']);
  });
});

describe('performances', () => {
  it.each([3, 4])('writes a free recording with %i beats to the bar like its score', (beatCount) => {
    const notes = composeBars(16, beatCount);
    const expected = formatScore(convertNotes(notes, { meters: [[0, beatCount, 4]] }));
    expect(formatScore(convertNotes(performFreely(notes)))).toEqual(expected);
  });

  it('gives a free recording one tempo near the played one', () => {
    expect(listTempos(convertNotes(performFreely(composeBars(16, 4))))).toEqual([expect.closeTo(100, -1)]);
  });

  it('finds the pickup of a free recording', () => {
    expect(convertNotes(performFreely([[67, 0, 1], ...composeBars(16, 3, 1)])).bars[0]).toMatchObject(
      QUARTER_PICKUP,
    );
  });

  it("keeps the file's grid for a recording played slightly behind its click", () => {
    const random = createRandom(2);
    const notes = composeBars(8, 4);
    const playedNotes = notes.map(([pitch, start, length]) => [
      pitch,
      start + 0.03 + 0.04 * random(),
      0.9 * length,
    ]);
    const maps = { meters: [[0, 2, 4]] };
    expect(formatScore(convertNotes(playedNotes, maps))).toEqual(formatScore(convertNotes(notes, maps)));
  });
});
