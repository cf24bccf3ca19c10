import type { PerformedBar } from '../performedBars';
import {
  addPlayedItem,
  computeRampScore,
  createMeasurement,
  FAULT_SCORE,
  type Measurement,
} from './measurement';

const FULL_SCORE_SPREAD_MS = 30;
const ZERO_SCORE_SPREAD_MS = 90;

export function measureChords(bar: PerformedBar): Measurement {
  const measurement = createMeasurement();
  for (const { hand, noteCount, keyTimesMs } of bar.onsets) {
    if (noteCount < 2) continue;
    if (keyTimesMs.length < 2) {
      measurement.itemCount++;
      continue;
    }
    const spreadMs = Math.max(...keyTimesMs) - Math.min(...keyTimesMs);
    const score = computeRampScore(spreadMs, FULL_SCORE_SPREAD_MS, ZERO_SCORE_SPREAD_MS);
    addPlayedItem(measurement, score);
    if (score < FAULT_SCORE) measurement.faults.push({ score, diagnosis: { kind: 'split_chords', hand } });
  }
  return measurement;
}
