import { MATCH_WINDOW_MS, ONSET_TOLERANCE_MS } from '../noteTiming';
import type { PerformedBar } from '../performedBars';
import type { Measurement } from './measurement';

/** Missed notes and wrong keys are items that score 0. */
function measureScoredNotes(bar: PerformedBar, scoreOffset: (distanceMs: number) => number): Measurement {
  const itemCount = bar.notes.length + bar.wrongKeys.length;
  let scoreSum = 0;
  for (const { key } of bar.notes) {
    if (key) scoreSum += scoreOffset(Math.abs(key.offsetMs));
  }
  return { itemCount, playedCount: itemCount, scoreSum, faults: [] };
}

export function measureNotes(bar: PerformedBar): Measurement {
  return measureScoredNotes(bar, (distanceMs) => (distanceMs <= ONSET_TOLERANCE_MS ? 100 : 0));
}

export function measureTiming(bar: PerformedBar): Measurement {
  return measureScoredNotes(bar, (distanceMs) => 100 - (100 * distanceMs) / MATCH_WINDOW_MS);
}
