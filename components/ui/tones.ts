import { Colors } from '@/constants/colors';

/** Pairs of fill and foreground for pills and icon wells. */
export const TONES = {
  primary: { fill: Colors.primaryTint, foreground: Colors.primary },
  solid: { fill: Colors.primary, foreground: Colors.inverseText },
  neutral: { fill: Colors.neutralTint, foreground: Colors.secondaryText },
  success: { fill: Colors.rightTint, foreground: Colors.rightText },
  danger: { fill: Colors.missedTint, foreground: Colors.missedText },
  hero: { fill: Colors.heroOverlay, foreground: Colors.inverseText },
} as const;

export type Tone = keyof typeof TONES;
