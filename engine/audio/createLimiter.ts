import { convertToFrames, FULL_SCALE, GAIN_BITS } from './pcm';

/** A peak limiter, which reduces the gain instead of clipping. */
interface Limiter {
  /** Converts the fixed-point `mix` to PCM in `output`. */
  limitFrames(mix: Int32Array, output: Int16Array): void;
  skipFrames(frameCount: number): void;
}

const CEILING = Math.floor(0.95 * FULL_SCALE);
/** The limiter's gain recovers in steps finer than `GAIN_BITS` can hold, so it has this many bits more. */
const EXTRA_BITS = 16;
const FULL_GAIN = 1 << (GAIN_BITS + EXTRA_BITS);
const RECOVERY_PER_FRAME = Math.floor(FULL_GAIN / convertToFrames(1000));

export function createLimiter(): Limiter {
  let carriedGain = FULL_GAIN;

  return {
    limitFrames(mix, output) {
      const frameCount = mix.length;
      // An interpreter reads local variables faster than those of a module.
      const [ceiling, gainBits, extraBits, fullGain] = [CEILING, GAIN_BITS, EXTRA_BITS, FULL_GAIN];
      let gain = carriedGain;
      for (let index = 0; index < frameCount; index++) {
        let value = mix[index] >> gainBits;
        if (gain < fullGain) {
          value = (value * (gain >> extraBits)) >> gainBits;
          gain += RECOVERY_PER_FRAME;
        }
        if (value > ceiling || value < -ceiling) {
          gain = Math.floor((gain * ceiling) / Math.abs(value));
          value = Math.sign(value) * ceiling;
        }
        output[index] = value;
      }
      carriedGain = gain;
    },
    skipFrames(frameCount) {
      carriedGain = Math.min(FULL_GAIN, carriedGain + frameCount * RECOVERY_PER_FRAME);
    },
  };
}
