/** All sound is mono 16-bit PCM at this rate, which keeps mixing fast without a JIT. */
export const SAMPLE_RATE = 22050;
export const FULL_SCALE = 32767;

export function convertToFrames(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

export function convertFramesToMs(frameCount: number): number {
  return (frameCount * 1000) / SAMPLE_RATE;
}

/** Gains and mixes are fixed-point integers with this many fractional bits: an interpreter boxes fractions. */
export const GAIN_BITS = 10;
export const UNITY_GAIN = 1 << GAIN_BITS;
