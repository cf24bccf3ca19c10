import { computeMedian } from '@/engine/math/statistics';
import type { KeyMatch } from '@/types/grading';

const MIN_KEY_COUNT = 12;
const MIN_OFFSET_MS = 40;
const MAX_DEVIATION_MS = 35;
const MIN_STEADY_SHARE = 0.8;
/** The median of a long run is estimated from this many evenly spaced keys. */
const SAMPLE_COUNT = 255;

/** The offset that nearly every matched key shares, if it is large enough to cost points. */
export function findSteadyOffset(keys: KeyMatch[]): number | undefined {
  const offsetsMs = keys.filter(({ kind }) => kind === 'matched').map(({ offsetMs }) => offsetMs);
  if (offsetsMs.length < MIN_KEY_COUNT) return undefined;
  const stride = Math.ceil(offsetsMs.length / SAMPLE_COUNT);
  const medianMs = computeMedian(offsetsMs.filter((_, index) => index % stride === 0));
  if (Math.abs(medianMs) < MIN_OFFSET_MS) return undefined;
  const steadyCount = offsetsMs.filter(
    (offsetMs) => Math.abs(offsetMs - medianMs) <= MAX_DEVIATION_MS,
  ).length;
  return steadyCount >= MIN_STEADY_SHARE * offsetsMs.length ? Math.round(medianMs) : undefined;
}
