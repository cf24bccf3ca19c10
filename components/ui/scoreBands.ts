import { Colors } from '@/constants/colors';
import type { ScoreBand } from '@/engine/grading/scoreBands';

import type { Tone } from './tones';

export const SCORE_BAND_FILLS: Record<ScoreBand, string> = {
  good: Colors.right,
  fair: Colors.missedLight,
  weak: Colors.missed,
};

export const SCORE_BAND_TONES: Record<ScoreBand, Tone> = { good: 'success', fair: 'neutral', weak: 'danger' };
