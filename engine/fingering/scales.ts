import { isBlackKey } from '@/engine/theory/pitch';
import type { Finger, Hand } from '@/types/score';

import { FINGERS } from './candidates';
import type { Step } from './steps';

const DEGREE_COUNT = 7;
const AUGMENTED_SECOND = 3;
/** Semitones above the tonic. */
const MAJOR_SCALE = '0 2 4 5 7 9 11';
const MINOR_SCALES = ['0 2 3 5 7 8 11', '0 2 3 5 7 9 11', '0 2 3 5 7 8 10'];

/** The finger of each degree, for the tonics from C to B. */
const MAJOR_FINGERS: Record<Hand, string[]> = {
  R: '1231234 2312341 1231234 3123412 1231234 1234123 2341231 1231234 3412312 1231234 4123123 1231234'.split(
    ' ',
  ),
  L: '1432132 3214321 1432132 3214321 1432132 1432132 4321321 1432132 3214321 1432132 3214321 1321432'.split(
    ' ',
  ),
};
const MINOR_FINGERS: Record<Hand, string[]> = {
  R: '1231234 3412312 1231234 3123412 1231234 1234123 3412312 1231234 3412312 1231234 4123123 1231234'.split(
    ' ',
  ),
  L: '1432132 3214321 1432132 2143213 1432132 1432132 4321321 1432132 3214321 1432132 2132143 1321432'.split(
    ' ',
  ),
};
/** For the forms of C♯, F♯ and G♯ minor in which the usual fingering puts the thumb on a black key. */
const ALTERNATIVE_MINOR_FINGERS: Record<Hand, string> = { R: '2312341', L: '3213214' };

/** The standard finger of each pitch class, if `pitches` are a major or minor scale on `tonicPitch`. */
function findDegreeFingers(
  pitches: number[],
  tonicPitch: number,
  hand: Hand,
): Map<number, Finger> | undefined {
  const tonicClass = tonicPitch % 12;
  const degrees = [...new Set(pitches.map((pitch) => (pitch - tonicClass) % 12))].sort(
    (first, second) => first - second,
  );
  const scale = degrees.join(' ');
  if (scale !== MAJOR_SCALE && !MINOR_SCALES.includes(scale)) return undefined;
  const usualDigits = (scale === MAJOR_SCALE ? MAJOR_FINGERS : MINOR_FINGERS)[hand][tonicClass];
  const hasBlackThumb = degrees.some(
    (degree, index) => usualDigits[index] === '1' && isBlackKey(tonicClass + degree),
  );
  const digits = hasBlackThumb ? ALTERNATIVE_MINOR_FINGERS[hand] : usualDigits;
  return new Map(
    degrees.map((degree, index) => [(tonicClass + degree) % 12, FINGERS[Number(digits[index]) - 1]]),
  );
}

/** `undefined` unless `run` starts or ends on the tonic of its scale and agrees with its written fingers. */
function findRunFingers(run: Step[]): Finger[] | undefined {
  const notes = run.map((step) => step.notes[0]);
  const pitches = notes.map((note) => note.pitch);
  const lastIndex = run.length - 1;
  const degreeFingers =
    findDegreeFingers(pitches, pitches[0], run[0].hand) ??
    findDegreeFingers(pitches, pitches[lastIndex], run[0].hand);
  if (!degreeFingers) return undefined;
  const fingers = pitches.flatMap((pitch) => degreeFingers.get(pitch % 12) ?? []);
  // The thumb does not pass under for the outermost note: the next finger takes it.
  const [outerIndex, neighborIndex] =
    notes[0].position > notes[1].position ? [0, 1] : [lastIndex, lastIndex - 1];
  if (fingers[outerIndex] === 1) fingers[outerIndex] = FINGERS[fingers[neighborIndex]];
  const isAsWritten = notes.every(
    ({ writtenFinger }, index) => !writtenFinger || writtenFinger === fingers[index],
  );
  return isAsWritten ? fingers : undefined;
}

/** 1 or -1 for a second up or down between two single notes, otherwise 0. */
function getScaleDirection(step: Step, nextStep: Step | undefined): number {
  if (step.notes.length > 1 || nextStep?.notes.length !== 1) return 0;
  const interval = nextStep.notes[0].pitch - step.notes[0].pitch;
  return Math.abs(interval) <= AUGMENTED_SECOND ? Math.sign(interval) : 0;
}

/** The standard finger of each step that is in a scale of at least an octave, by index into `steps`. */
export function findScaleFingers(steps: Step[]): Map<number, Finger> {
  const fingersByIndex = new Map<number, Finger>();
  let startIndex = 0;
  while (startIndex < steps.length - DEGREE_COUNT) {
    const direction = getScaleDirection(steps[startIndex], steps[startIndex + 1]);
    let endIndex = startIndex + 1;
    while (direction !== 0 && getScaleDirection(steps[endIndex], steps[endIndex + 1]) === direction)
      endIndex++;
    if (endIndex - startIndex >= DEGREE_COUNT) {
      const fingers = findRunFingers(steps.slice(startIndex, endIndex + 1));
      fingers?.forEach((finger, offset) => fingersByIndex.set(startIndex + offset, finger));
    }
    startIndex = endIndex;
  }
  return fingersByIndex;
}
