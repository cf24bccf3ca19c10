import { PIANO_RANGE } from '@/engine/theory/pitch';
import type { InputCapabilities, InputKind, PitchRange } from '@/types/input';
import type { InputProfile, KeyCount } from '@/types/settings';

const KEYBOARD_RANGES: Record<KeyCount, PitchRange> = {
  25: { lowestPitch: 48, highestPitch: 72 },
  37: { lowestPitch: 48, highestPitch: 84 },
  49: { lowestPitch: 36, highestPitch: 84 },
  61: { lowestPitch: 36, highestPitch: 96 },
  76: { lowestPitch: 28, highestPitch: 103 },
  88: PIANO_RANGE,
};

/** The user's settings win. Without them, a capability is known once the keyboard has shown it. */
export function getCapabilities(inputKind: InputKind, profile: InputProfile): InputCapabilities {
  if (inputKind === 'screen') return { pitchRange: PIANO_RANGE, hasTouchSensitivity: false, hasPedal: false };
  return {
    pitchRange: KEYBOARD_RANGES[profile.keyCount ?? 88],
    hasTouchSensitivity: profile.hasTouchSensitivity ?? profile.hasSentVelocities,
    hasPedal: profile.hasPedal ?? profile.hasSentPedal,
  };
}
