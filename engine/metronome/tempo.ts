import { clampBpm } from './settings';

/** A little more than one beat at the slowest tempo. */
const MAX_TAP_INTERVAL_MS = 3200;
const MAX_TAP_COUNT = 8;
/** An interval that differs from the previous one by more than this factor is a new tempo. */
const MAX_INTERVAL_RATIO = 1.5;

const TEMPO_MARKINGS = [
  { minBpm: 200, name: 'Prestissimo' },
  { minBpm: 176, name: 'Presto' },
  { minBpm: 156, name: 'Vivace' },
  { minBpm: 120, name: 'Allegro' },
  { minBpm: 108, name: 'Moderato' },
  { minBpm: 76, name: 'Andante' },
  { minBpm: 66, name: 'Adagio' },
  { minBpm: 60, name: 'Larghetto' },
  { minBpm: 40, name: 'Largo' },
];

export function getTempoMarking(bpm: number): string {
  return TEMPO_MARKINGS.find(({ minBpm }) => bpm >= minBpm)?.name ?? 'Grave';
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
  return clampBpm((60_000 * intervalCount) / (tapTimesMs[intervalCount] - tapTimesMs[0]));
}
