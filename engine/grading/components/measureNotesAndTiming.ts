import { MATCH_WINDOW_MS, ONSET_TOLERANCE_MS } from '../noteTiming';
import type { PerformedBar } from '../performedBars';
import type { Measurement } from './measurement';

/** Missed notes and wrong keys are items that score 0. */
export function measureNotesAndTiming(bar: PerformedBar): Record<'notes' | 'timing', Measurement> {
  const itemCount = bar.notes.length + bar.wrongKeys.length;
  let rightCount = 0;
  let timingScoreSum = 0;
  for (const { key } of bar.notes) {
    if (!key) continue;
    const distanceMs = Math.abs(key.offsetMs);
    if (distanceMs <= ONSET_TOLERANCE_MS) rightCount++;
    timingScoreSum += 100 - (100 * distanceMs) / MATCH_WINDOW_MS;
  }
  return {
    notes: { itemCount, playedCount: itemCount, scoreSum: 100 * rightCount, faults: [] },
    timing: { itemCount, playedCount: itemCount, scoreSum: timingScoreSum, faults: [] },
  };
}
