import { MS_PER_MINUTE } from '@/engine/math/time';

import { clampBpm } from './settings';

/** A little more than one beat at the slowest tempo. */
const MAX_TAP_INTERVAL_MS = 3200;
const MAX_TAP_COUNT = 8;
/** An interval that differs from the previous one by more than this factor is a new tempo. */
const MAX_INTERVAL_RATIO = 1.5;

/** In ascending tempo. */
export const TEMPO_MARKINGS = [
  { name: 'Grave', minBpm: 0, typicalBpm: 36 },
  { name: 'Largo', minBpm: 40, typicalBpm: 50 },
  { name: 'Larghetto', minBpm: 60, typicalBpm: 63 },
  { name: 'Adagio', minBpm: 66, typicalBpm: 72 },
  { name: 'Andante', minBpm: 76, typicalBpm: 92 },
  { name: 'Moderato', minBpm: 108, typicalBpm: 112 },
  { name: 'Allegro', minBpm: 120, typicalBpm: 132 },
  { name: 'Vivace', minBpm: 156, typicalBpm: 160 },
  { name: 'Presto', minBpm: 176, typicalBpm: 184 },
] as const;

export function getTempoMarking(bpm: number): string {
  return TEMPO_MARKINGS.filter(({ minBpm }) => bpm >= minBpm).reverse()[0].name;
}

/** Returns the recent taps that belong to the same tempo as a tap at `timeMs`, that tap included. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  if (tapTimesMs.length === 0) return [timeMs];
  const lastTapMs = tapTimesMs[tapTimesMs.length - 1];
  const intervalMs = timeMs - lastTapMs;
  if (intervalMs > MAX_TAP_INTERVAL_MS) return [timeMs];
  if (tapTimesMs.length > 1) {
    const ratio = intervalMs / (lastTapMs - tapTimesMs[tapTimesMs.length - 2]);
    if (ratio > MAX_INTERVAL_RATIO || ratio < 1 / MAX_INTERVAL_RATIO) return [timeMs];
  }
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

export function computeTapBpm(tapTimesMs: readonly number[]): number | undefined {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return undefined;
  return clampBpm((MS_PER_MINUTE * intervalCount) / (tapTimesMs[intervalCount] - tapTimesMs[0]));
}
