import { clampValue } from '@/engine/math/statistics';
import type { Finger } from '@/types/score';

import type { StepNote } from './steps';

export const FINGERS: readonly Finger[] = [1, 2, 3, 4, 5];
export const FINGER_COUNT = FINGERS.length;

/** Entry `n` lists every way to put `n` different fingers on `n` keys without crossing. */
const COMBINATIONS_BY_SIZE = [0, ...FINGERS].map((size) =>
  FINGERS.reduce<Finger[][]>(
    (subsets, finger) => [...subsets, ...subsets.map((subset) => [...subset, finger])],
    [[]],
  ).filter((subset) => subset.length === size),
);

/** Spreads the hand evenly between the written fingers. Neighbouring keys may share a finger. */
function spreadFingers(notes: StepNote[]): Finger[] {
  const listWrittenFingers = (part: StepNote[]): Finger[] => part.flatMap((note) => note.writtenFinger ?? []);
  return notes.map(({ writtenFinger }, index) => {
    const minimum = Math.max(1, ...listWrittenFingers(notes.slice(0, index)));
    const maximum = Math.min(FINGER_COUNT, ...listWrittenFingers(notes.slice(index + 1)));
    const evenFinger = 1 + Math.round(((FINGER_COUNT - 1) * index) / (notes.length - 1));
    return writtenFinger ?? FINGERS[clampValue(evenFinger, minimum, maximum) - 1];
  });
}

/** The uncrossed fingerings of a step that keep its written fingers. There is always at least one. */
export function listCandidates(notes: StepNote[]): Finger[][] {
  const combinations = COMBINATIONS_BY_SIZE[notes.length] ?? [];
  const candidates = notes.some((note) => note.writtenFinger)
    ? combinations.filter((fingers) =>
        notes.every(({ writtenFinger }, index) => !writtenFinger || writtenFinger === fingers[index]),
      )
    : combinations;
  return candidates.length > 0 ? candidates : [spreadFingers(notes)];
}
