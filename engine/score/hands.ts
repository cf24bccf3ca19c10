import type { Hand } from '@/types/score';

export const BOTH_HANDS: Hand[] = ['L', 'R'];

export function getOtherHand(hand: Hand): Hand {
  return hand === 'L' ? 'R' : 'L';
}

export const HAND_NAMES: Record<Hand, string> = { R: 'right hand', L: 'left hand' };
