import { computeMean, computeStandardDeviation } from '@/engine/math/statistics';
import type { Hand } from '@/types/score';

import {
  addPlayedItem,
  computeRampScore,
  createMeasurement,
  FAULT_SCORE,
  type Measurement,
} from './measurement';
import type { Onset } from './onsets';

const MIN_INTERVAL_COUNT = 3;
const FULL_SCORE_VARIATION = 0.1;
const ZERO_SCORE_VARIATION = 0.4;

function getMeanKeyMs({ keyTimeSumMs, keyCount }: Onset): number {
  return keyTimeSumMs / keyCount;
}

/** Played ÷ written length of each interval between two played onsets of one hand. */
function getIntervalRatios(onsets: Onset[]): number[] {
  const ratios: number[] = [];
  const previousByHand: Record<Hand, Onset | undefined> = { L: undefined, R: undefined };
  for (const onset of onsets) {
    if (onset.keyCount === 0) continue;
    const previous = previousByHand[onset.hand];
    if (previous)
      ratios.push((getMeanKeyMs(onset) - getMeanKeyMs(previous)) / (onset.onsetMs - previous.onsetMs));
    previousByHand[onset.hand] = onset;
  }
  return ratios;
}

export function measureEvenness(onsets: Onset[]): Measurement {
  const measurement = createMeasurement();
  const handCount = onsets.some(({ hand }) => hand !== onsets[0].hand) ? 2 : 1;
  if (onsets.length - handCount < MIN_INTERVAL_COUNT) return measurement;
  const ratios = getIntervalRatios(onsets);
  const meanRatio = computeMean(ratios);
  if (ratios.length < 2 || meanRatio <= 0) return { ...measurement, itemCount: 1 };
  const variation = computeStandardDeviation(ratios) / meanRatio;
  const score = computeRampScore(variation, FULL_SCORE_VARIATION, ZERO_SCORE_VARIATION);
  addPlayedItem(measurement, score);
  if (score < FAULT_SCORE) measurement.faults.push({ score, diagnosis: { kind: 'unsteady' } });
  return measurement;
}
