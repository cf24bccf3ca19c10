import { computeMean, computeStandardDeviation } from '@/engine/math/statistics';
import type { Hand } from '@/types/score';

import type { PerformedBar } from '../performedBars';
import {
  addPlayedItem,
  computeRampScore,
  createMeasurement,
  FAULT_SCORE,
  type Measurement,
} from './measurement';

const MIN_INTERVAL_COUNT = 3;
const FULL_SCORE_VARIATION = 0.1;
const ZERO_SCORE_VARIATION = 0.4;

/** Played ÷ written length of each interval between two played onsets of one hand. */
function getIntervalRatios(bar: PerformedBar): number[] {
  const ratios: number[] = [];
  const previousByHand: Partial<Record<Hand, { onsetMs: number; playedMs: number }>> = {};
  for (const { hand, onsetMs, keyTimesMs } of bar.onsets) {
    if (keyTimesMs.length === 0) continue;
    const playedMs = keyTimesMs.length === 1 ? keyTimesMs[0] : computeMean(keyTimesMs);
    const previous = previousByHand[hand];
    if (previous) ratios.push((playedMs - previous.playedMs) / (onsetMs - previous.onsetMs));
    previousByHand[hand] = { onsetMs, playedMs };
  }
  return ratios;
}

export function measureEvenness(bar: PerformedBar): Measurement {
  const measurement = createMeasurement();
  const handCount = bar.onsets.some(({ hand }) => hand !== bar.onsets[0].hand) ? 2 : 1;
  if (bar.onsets.length - handCount < MIN_INTERVAL_COUNT) return measurement;
  const ratios = getIntervalRatios(bar);
  const meanRatio = computeMean(ratios);
  if (ratios.length < 2 || meanRatio <= 0) return { ...measurement, itemCount: 1 };
  const variation = computeStandardDeviation(ratios) / meanRatio;
  const score = computeRampScore(variation, FULL_SCORE_VARIATION, ZERO_SCORE_VARIATION);
  addPlayedItem(measurement, score);
  if (score < FAULT_SCORE) measurement.faults.push({ score, diagnosis: { kind: 'unsteady' } });
  return measurement;
}
