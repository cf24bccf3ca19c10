import fc from 'fast-check';

import { compileNotation } from '@/engine/notation/compileNotation';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { drainTask } from '@/engine/tasks/runTask';
import { formatPitch } from '@/engine/theory/pitch';
import type { Hand } from '@/types/score';

import { createFingering, createFingerLookup } from './createFingerLookup';

const MAJOR = [0, 2, 4, 5, 7, 9, 11];
const HARMONIC_MINOR = [0, 2, 3, 5, 7, 8, 11];
const MELODIC_MINOR = [0, 2, 3, 5, 7, 9, 11];

/** The fingers of the notes in playing order, lowest first in a chord. */
function getFingers(text: string) {
  const score = compileNotation(text);
  return buildTimeline(score).notes.map(createFingerLookup(score)).join('');
}

const formatPitchToken = (pitch: number) => formatPitch(pitch).replace('♯', '#').replace('♭', 'b');
/** One bar for each token, so that a passage crosses several blocks. */
const formatBars = (hand: Hand, tokens: string[]) =>
  `meter: 1/4\n${hand}: ${tokens.map((token) => `${token}/4 |`).join(' ')}`;

function listScalePitches(tonicPitch: number, scale: number[], octaveCount: number) {
  return Array.from(
    { length: 7 * octaveCount + 1 },
    (_, index) => tonicPitch + 12 * Math.floor(index / 7) + scale[index % 7],
  );
}

describe('scales', () => {
  it.each([
    ['C major', 48, MAJOR, '123123412312345', '543213214321321'],
    ['G major', 43, MAJOR, '123123412312345', '543213214321321'],
    ['F major', 41, MAJOR, '123412312341234', '543213214321321'],
    ['B major', 47, MAJOR, '123123412312345', '432143213214321'],
    ['B♭ major', 46, MAJOR, '412312341231234', '321432132143213'],
    ['E♭ major', 51, MAJOR, '312341231234123', '321432132143213'],
    ['F♯ major', 42, MAJOR, '234123123412312', '432132143213214'],
    ['A harmonic minor', 45, HARMONIC_MINOR, '123123412312345', '543213214321321'],
    ['F♯ melodic minor', 42, MELODIC_MINOR, '231234123123412', '432132143213214'],
  ])('gives two octaves of %s their standard fingers', (_name, tonicPitch, scale, right, left) => {
    const tokens = listScalePitches(tonicPitch, scale, 2).map(formatPitchToken);
    expect([getFingers(formatBars('R', tokens)), getFingers(formatBars('L', tokens))]).toEqual([right, left]);
  });

  it('gives a descending scale the fingers of the ascending one', () => {
    expect(getFingers('R: C4/8 D E F G A B C5 | B4 A G F E D C/4 |')).toBe('123123454321321');
  });

  it('lets a written finger override the standard fingers of a scale', () => {
    expect(getFingers('R: C4/8 D E F-4 G A B C5 |')).toBe('12341234');
  });
});

describe('positions', () => {
  it('keeps a five-finger melody in one position', () => {
    expect(getFingers('R: E4/4 E F G | G F E D | C C D E | E/4. D/8 D/2 |')).toBe('334554321123322');
  });

  it('mirrors the position in the left hand', () => {
    expect(getFingers('L: D3/4 F# E G | A G F# D |')).toBe('53421235');
  });

  it.each([
    ['R', '135'],
    ['L', '531'],
  ])('gives a triad in hand %s the fingers %s', (hand, fingers) => {
    expect(getFingers(`${hand}: [F3 A C4]/1 |`)).toBe(fingers);
  });

  it('takes an octave with the thumb and the little finger', () => {
    expect(getFingers('L: [A2 A3]/1 |')).toBe('51');
  });

  it('keeps the finger of a tied note', () => {
    const getFinger = createFingerLookup(compileNotation('R: C4-4/1~ | C/1 |'));
    expect(getFinger({ barIndex: 1, tick: 0, pitch: 60, hand: 'R', role: 'required' })).toBe(4);
  });
});

describe('written fingers', () => {
  it('continues from a written finger', () => {
    expect(getFingers('R: E4-3/4 F G/2 |')).toBe('345');
  });

  it('completes a chord around a written finger', () => {
    expect(getFingers('R: [C4 E G-3]/1 |')).toBe('123');
  });

  it('keeps written fingers that cross', () => {
    expect(getFingers('R: [C4-2 D-1]/1 |')).toBe('21');
  });

  it('distinguishes a grace note from a principal note of the same pitch', () => {
    expect(getFingers('R: C4-3/8+grace C-2/1 |')).toBe('32');
  });
});

describe('any chords', () => {
  const chordsArbitrary = fc.array(
    fc.uniqueArray(fc.integer({ min: 50, max: 74 }), { minLength: 1, maxLength: 5 }),
    { minLength: 1, maxLength: 14 },
  );
  const formatChords = (hand: Hand, chords: number[][]) =>
    formatBars(
      hand,
      chords.map((chord) => `[${chord.map(formatPitchToken).join(' ')}]`),
    );

  it('never crosses or repeats a finger in a chord', () => {
    fc.assert(
      fc.property(fc.constantFrom<Hand>('L', 'R'), chordsArbitrary, (hand, chords) => {
        const digits = [...getFingers(formatChords(hand, chords))];
        for (const chord of chords) {
          const fingers = digits.splice(0, chord.length);
          expect(hand === 'R' ? fingers : [...fingers].reverse()).toEqual([...new Set(fingers)].sort());
        }
      }),
      { seed: 1 },
    );
  });

  it('gives the same fingers whichever bar is looked up first', () => {
    fc.assert(
      fc.property(chordsArbitrary, (chords) => {
        const score = compileNotation(formatChords('R', chords));
        const { notes } = buildTimeline(score);
        const backwardFingers = [...notes].reverse().map(createFingerLookup(score));
        expect(backwardFingers.reverse()).toEqual(notes.map(createFingerLookup(score)));
      }),
      { seed: 1 },
    );
  });

  it('fingers a chord of six notes without crossing', () => {
    expect(getFingers('R: [C4 D E F G A]/1 |')).toBe('123345');
  });
});

it('has no finger for a note that is not in the score', () => {
  const getFinger = createFingerLookup(compileNotation('R: C4/1 |'));
  expect(getFinger({ barIndex: 0, tick: 0, pitch: 62, hand: 'R', role: 'required' })).toBeUndefined();
});

it('reads only the bars near the note that is looked up', () => {
  const score = compileNotation(`R: ${'C4/8 E G E D F A F | '.repeat(990)}`);
  const readIndexes = new Set<number>();
  const bars = score.bars.map((bar) =>
    Object.defineProperty({ ...bar }, 'voices', {
      get() {
        readIndexes.add(bar.index);
        return bar.voices;
      },
    }),
  );
  createFingerLookup({ ...score, bars })({ barIndex: 500, tick: 0, pitch: 60, hand: 'R', role: 'required' });
  expect(readIndexes.size).toBeLessThanOrEqual(16);
});

describe('preparing a bar', () => {
  const score = compileNotation('R: E4/4 E F G | G F E D | C C D E | E/4. D/8 D/2 |');

  it('leaves no step to run a second time', () => {
    const { prepareBar } = createFingering(score);
    drainTask(prepareBar(2));
    expect([...prepareBar(2)]).toEqual([]);
  });

  it('has no effect on the fingers when it is abandoned', () => {
    const { prepareBar, findFinger } = createFingering(score);
    const task = prepareBar(2);
    for (let stepIndex = 0; stepIndex < 5; stepIndex++) task.next();
    expect(buildTimeline(score).notes.map(findFinger).join('')).toBe('334554321123322');
  });
});
