import type { BarRange, Hand } from './score';

export type PracticeMode = 'play' | 'coach' | 'grade';

/** The toolbar's settings, remembered per piece. */
export interface PlayerTools {
  /** `timed` follows the clock, `wait` stops for each chord and `follow` tracks the player's own tempo. */
  pacing: 'timed' | 'wait' | 'follow';
  loop?: BarRange;
  isAdaptive: boolean;
  hands: Hand[];
  tempoPct: number;
  isClickOn: boolean;
}
