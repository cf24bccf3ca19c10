import { HAND_NAMES } from '@/engine/score/hands';
import { capitalizeText } from '@/engine/text/capitalizeText';
import { formatKey } from '@/engine/theory/noteNames';
import type { SightReadingLevel, SightReadingPiece } from '@/types/sightReading';

const MAX_LISTED_KEY_COUNT = 3;

export const HAND_TEXTS: Record<SightReadingLevel['hands'], string> = {
  single: 'One hand at a time',
  alternating: 'Hands take turns',
  together: 'Hands together',
};

export function describeKeys({ keys }: SightReadingLevel): string {
  return keys.length > MAX_LISTED_KEY_COUNT ? 'Up to three sharps or flats' : keys.map(formatKey).join(', ');
}

export function describeHands(rules: SightReadingLevel, { hands }: SightReadingPiece): string {
  if (hands.length > 1) return HAND_TEXTS[rules.hands];
  return capitalizeText(HAND_NAMES[hands[0]]);
}
