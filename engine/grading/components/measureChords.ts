import {
  addPlayedItem,
  computeRampScore,
  createMeasurement,
  FAULT_SCORE,
  type Measurement,
} from './measurement';
import type { Onset } from './onsets';

const FULL_SCORE_SPREAD_MS = 30;
const ZERO_SCORE_SPREAD_MS = 90;

export function measureChords(onsets: Onset[]): Measurement {
  const measurement = createMeasurement();
  for (const { hand, noteCount, keyCount, earliestKeyMs, latestKeyMs } of onsets) {
    if (noteCount < 2) continue;
    if (keyCount < 2) {
      measurement.itemCount++;
      continue;
    }
    const spreadMs = latestKeyMs - earliestKeyMs;
    const score = computeRampScore(spreadMs, FULL_SCORE_SPREAD_MS, ZERO_SCORE_SPREAD_MS);
    addPlayedItem(measurement, score);
    if (score < FAULT_SCORE) measurement.faults.push({ score, diagnosis: { kind: 'split_chords', hand } });
  }
  return measurement;
}
