import { Colors } from '@/constants/colors';

import type { Tone } from './tones';

export type ScoreBand = 'good' | 'fair' | 'weak';

export function getScoreBand(score: number): ScoreBand {
  if (score >= 85) return 'good';
  return score >= 70 ? 'fair' : 'weak';
}

export const SCORE_BAND_FILLS: Record<ScoreBand, string> = {
  good: Colors.right,
  fair: Colors.missedLight,
  weak: Colors.missed,
};

export const SCORE_BAND_TONES: Record<ScoreBand, Tone> = { good: 'success', fair: 'neutral', weak: 'danger' };
