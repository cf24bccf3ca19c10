import { clampValue } from '@/engine/math/statistics';
import type { Diagnosis } from '@/types/grading';

/** An item that scored below `FAULT_SCORE`, and why. */
export interface Fault {
  diagnosis: Diagnosis;
  score: number;
}

/** One component in one bar. */
export interface Measurement {
  /** The items that the music has, played or not. It is the bar's weight. */
  itemCount: number;
  playedCount: number;
  scoreSum: number;
  faults: Fault[];
}

export const FAULT_SCORE = 70;

export function createMeasurement(): Measurement {
  return { itemCount: 0, playedCount: 0, scoreSum: 0, faults: [] };
}

export function addPlayedItem(measurement: Measurement, score: number): void {
  measurement.itemCount++;
  measurement.playedCount++;
  measurement.scoreSum += score;
}

/** 100 up to `fullLimit`, falling linearly to 0 at `zeroLimit`. */
export function computeRampScore(value: number, fullLimit: number, zeroLimit: number): number {
  if (value < fullLimit) return 100;
  return clampValue((100 * (zeroLimit - value)) / (zeroLimit - fullLimit), 0, 100);
}
