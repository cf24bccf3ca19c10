import { MAX_PLAYED_BAR_COUNT } from '@/engine/score/playOrder';
import type { ImportErrorReason } from '@/types/importing';

import { ImportError } from './importError';

export const MAX_TITLE_LENGTH = 200;

const BYTES_PER_MEGABYTE = 1024 * 1024;

const LIMITS = {
  byteLength: { maximum: 10 * BYTES_PER_MEGABYTE, reason: 'too_large' },
  unzippedByteLength: { maximum: 25 * BYTES_PER_MEGABYTE, reason: 'too_large_unzipped' },
  barCount: { maximum: 5_000, reason: 'too_many_bars' },
  noteCount: { maximum: 100_000, reason: 'too_many_notes' },
  playedBarCount: { maximum: MAX_PLAYED_BAR_COUNT, reason: 'too_many_played_bars' },
} satisfies Record<string, { maximum: number; reason: ImportErrorReason }>;

/** Throws an `ImportError` when `value` exceeds the named limit. */
export function checkLimit(name: keyof typeof LIMITS, value: number): void {
  const { maximum, reason } = LIMITS[name];
  if (value > maximum) throw new ImportError(reason, `${name} ${value} exceeds the maximum ${maximum}`);
}
