import { MAX_VELOCITY } from '@/engine/input/midiValues';
import { clampValue } from '@/engine/math/statistics';

/** The time that a string takes to fall silent once its key is released. */
export const NOTE_RELEASE_MS = 120;

const VELOCITY_CURVE_EXPONENT = 1.5;
/** Leaves headroom for chords. */
const MAX_NOTE_GAIN = 0.8;

export function getVelocityGain(velocity: number): number {
  return MAX_NOTE_GAIN * clampValue(velocity / MAX_VELOCITY, 0, 1) ** VELOCITY_CURVE_EXPONENT;
}
