import type { Finger } from '@/types/score';

import { FINGER_COUNT } from './candidates';
import { SECOND_WIDTH, type Step, type StepNote } from './steps';
import weights from './weights.json';

/** The row of a table for each distance in half white keys. Longer distances use the last entry. */
const DISTANCE_ROWS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 9, 10, 10, 11, 11, 12, 12, 13];
/** The same key, a second, a third, up to a fifth, up to an octave, and more. */
const INTERVAL_ROWS = [0, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4, 4, 4, 4, 5];
/** Time between onsets that is enough to move the hand. */
const SLOW_INTERVAL_MS = 450;
const OVERLAP_MS = 20;

/** A cost that depends on the fingers of two notes. */
export interface PairTerm {
  /** 25 entries, indexed by `getPairIndex`. */
  costs: number[];
  /** The index of the first note in the earlier step, and of the second note in the later step. */
  firstIndex: number;
  secondIndex: number;
  /** `FINGER_COUNT` for the note on the thumb side and 1 for the other, so a passage costs the same in both directions. */
  firstStride: number;
  secondStride: number;
}

export function getPairIndex(term: PairTerm, firstFingers: Finger[], secondFingers: Finger[]): number {
  const first = firstFingers[term.firstIndex] - 1;
  const second = secondFingers[term.secondIndex] - 1;
  return first * term.firstStride + second * term.secondStride;
}

function getDistanceRow(table: number[][], distance: number): number[] {
  return table[DISTANCE_ROWS[distance] ?? table.length - 1];
}

function getIntervalRow(table: number[][], distance: number): number[] {
  return table[INTERVAL_ROWS[distance] ?? table.length - 1];
}

function getColorRow(first: StepNote, second: StepNote): number[] {
  const distance = Math.abs(second.position - first.position);
  const inner = second.position < first.position ? second : first;
  const outer = inner === first ? second : first;
  return weights.keyColors[
    (distance > SECOND_WIDTH ? 4 : 0) + (inner.isBlack ? 2 : 0) + (outer.isBlack ? 1 : 0)
  ];
}

/** The stretch between neighbouring notes of a chord, and between its outer notes. */
export function listChordTerms({ notes }: Step): PairTerm[] {
  const createTerm = (table: number[][], firstIndex: number, secondIndex: number): PairTerm => ({
    costs: getDistanceRow(table, notes[secondIndex].position - notes[firstIndex].position),
    firstIndex,
    secondIndex,
    firstStride: FINGER_COUNT,
    secondStride: 1,
  });
  const terms: PairTerm[] = [];
  for (let index = 1; index < notes.length; index++) terms.push(createTerm(weights.chord, index - 1, index));
  if (notes.length > 1) terms.push(createTerm(weights.chordSpan, 0, notes.length - 1));
  return terms;
}

/** Links the innermost notes of two steps, their outermost notes, and the keys that they share. */
function listLinkTerms(
  earlier: Step,
  later: Step,
  listRows: (first: StepNote, second: StepNote, distance: number) => number[][],
): PairTerm[] {
  const terms: PairTerm[] = [];
  const elapsedMs = later.timeMs - earlier.timeMs;
  for (let firstIndex = 0; firstIndex < earlier.notes.length; firstIndex++) {
    for (let secondIndex = 0; secondIndex < later.notes.length; secondIndex++) {
      const first = earlier.notes[firstIndex];
      const second = later.notes[secondIndex];
      const distance = Math.abs(second.position - first.position);
      const isInnermost = firstIndex === 0 && secondIndex === 0;
      const isOutermost = firstIndex === earlier.notes.length - 1 && secondIndex === later.notes.length - 1;
      const rows = isInnermost || isOutermost || distance === 0 ? listRows(first, second, distance) : [];
      const isHeld = distance === 0 ? second.isTied : first.durationMs > elapsedMs + OVERLAP_MS;
      if (isHeld) rows.push(getIntervalRow(weights.heldKey, distance));
      const firstStride = second.position < first.position ? 1 : FINGER_COUNT;
      for (const costs of rows) {
        terms.push({ costs, firstIndex, secondIndex, firstStride, secondStride: FINGER_COUNT / firstStride });
      }
    }
  }
  return terms;
}

/** The move from one step to the next. */
export function listMoveTerms(earlier: Step, later: Step): PairTerm[] {
  const elapsedMs = later.timeMs - earlier.timeMs;
  const isAfterRest = earlier.notes.every((note) => note.durationMs + OVERLAP_MS < elapsedMs);
  return listLinkTerms(earlier, later, (first, second, distance) => {
    if (isAfterRest) return [getIntervalRow(weights.moveAfterRest, distance)];
    if (earlier.notes.length > 1 && later.notes.length > 1)
      return [getDistanceRow(weights.chordMove, distance)];
    if (earlier.notes.length > 1 || later.notes.length > 1)
      return [getDistanceRow(weights.mixedMove, distance)];
    const rows = [getDistanceRow(weights.move, distance), getColorRow(first, second)];
    if (elapsedMs >= SLOW_INTERVAL_MS) rows.push(getIntervalRow(weights.slowMove, distance));
    return rows;
  });
}

/** The shift of the hand between a step and the second step after it. */
export function listShiftTerms(earlier: Step, later: Step): PairTerm[] {
  const isMelodic = earlier.notes.length === 1 && later.notes.length === 1;
  return listLinkTerms(earlier, later, (_first, _second, distance) => [
    isMelodic ? getDistanceRow(weights.shift, distance) : getIntervalRow(weights.chordShift, distance),
  ]);
}
