import type { ExpectedNote } from '@/types/timeline';

import { computeOffsetMs, EMBELLISHMENT_MS, MATCH_WINDOW_MS } from './noteTiming';

const PAIR_WEIGHT = 400;
const SEARCH_RADIUS_MS = MATCH_WINDOW_MS + EMBELLISHMENT_MS + 1;

/** A key paired with a note. Following `previous` gives a whole alignment, whose weight is `totalWeight`. */
export interface AlignedPair {
  keyIndex: number;
  noteIndex: number;
  offsetMs: number;
  totalWeight: number;
  previous: AlignedPair | undefined;
}

/** The order-preserving alignment of one pitch's keys with its notes, as a banded dynamic program. */
export interface PitchAlignment {
  noteIndexes: number[];
  /** Entry `i` is the best alignment of the keys so far with the first `i` notes. It grows with time. */
  bestPairs: (AlignedPair | undefined)[];
}

interface AlignmentChange {
  removedPairs: AlignedPair[];
  addedPairs: AlignedPair[];
}

function getWeight(pair: AlignedPair | undefined): number {
  return pair ? pair.totalWeight : 0;
}

/** Walks both alignments back to the pair that they share, which is nearly always within a few pairs. */
export function compareAlignments(
  oldPair: AlignedPair | undefined,
  newPair: AlignedPair | undefined,
): AlignmentChange {
  const change: AlignmentChange = { removedPairs: [], addedPairs: [] };
  while (oldPair !== newPair) {
    if (oldPair && (!newPair || oldPair.keyIndex >= newPair.keyIndex)) {
      change.removedPairs.push(oldPair);
      oldPair = oldPair.previous;
    } else if (newPair) {
      change.addedPairs.push(newPair);
      newPair = newPair.previous;
    }
  }
  return change;
}

/** The last pair of the best alignment of the keys so far. */
export function getBestPair({ bestPairs }: PitchAlignment): AlignedPair | undefined {
  return bestPairs[bestPairs.length - 1];
}

/** Adds a key to the alignment, maximising the sum of `PAIR_WEIGHT` − |offsetMs| over its pairs. */
export function alignKey(
  { noteIndexes, bestPairs }: PitchAlignment,
  notes: ExpectedNote[],
  keyIndex: number,
  timeMs: number,
): void {
  let noteCount = bestPairs.length - 1;
  const oldBestPair = bestPairs[noteCount];
  while (
    noteCount < noteIndexes.length &&
    notes[noteIndexes[noteCount]].onsetMs < timeMs + SEARCH_RADIUS_MS
  ) {
    bestPairs[++noteCount] = oldBestPair;
  }

  // Descending, so that each pair extends an alignment that does not hold this key yet.
  let index = noteCount - 1;
  for (; index >= 0 && notes[noteIndexes[index]].onsetMs > timeMs - SEARCH_RADIUS_MS; index--) {
    const noteIndex = noteIndexes[index];
    const offsetMs = computeOffsetMs(notes[noteIndex], timeMs);
    if (Math.abs(offsetMs) > MATCH_WINDOW_MS) continue;
    const previous = bestPairs[index];
    const totalWeight = getWeight(previous) + PAIR_WEIGHT - Math.abs(offsetMs);
    if (totalWeight > getWeight(bestPairs[index + 1])) {
      bestPairs[index + 1] = { keyIndex, noteIndex, offsetMs, totalWeight, previous };
    }
  }
  for (index += 2; index <= noteCount; index++) {
    if (getWeight(bestPairs[index - 1]) >= getWeight(bestPairs[index]))
      bestPairs[index] = bestPairs[index - 1];
  }
}
