import { Colors } from '@/constants/colors';

/** Pairs of fill and ink for pills and icon wells. */
export const TONES = {
  primary: { fill: Colors.primaryTint, ink: Colors.primary },
  solid: { fill: Colors.primary, ink: Colors.inverseText },
  neutral: { fill: Colors.neutralTint, ink: Colors.secondaryText },
  success: { fill: Colors.rightTint, ink: Colors.rightText },
  danger: { fill: Colors.missedTint, ink: Colors.missedText },
  hero: { fill: Colors.heroOverlay, ink: Colors.inverseText },
} as const;

export type Tone = keyof typeof TONES;
