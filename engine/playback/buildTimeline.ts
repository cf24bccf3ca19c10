import { mergeUnisons } from '@/engine/grading/mergeUnisons';
import type { BarRange, Score } from '@/types/score';
import type { Timeline } from '@/types/timeline';

import { getBarOrder } from './barOrder';
import { buildExpectedNotes } from './expectedNotes';
import { buildPedals } from './pedals';
import { buildPlayedBars } from './playedBars';

interface TimelineOptions {
  /** Played once through. Without it the whole piece is played, with its repeats. */
  barRange?: BarRange;
  tempoPct?: number;
}

export function buildTimeline(score: Score, { barRange, tempoPct = 100 }: TimelineOptions = {}): Timeline {
  const bars = buildPlayedBars(score.bars, getBarOrder(score, barRange), tempoPct);
  const lastBar = bars[bars.length - 1];
  return {
    bars,
    notes: mergeUnisons(buildExpectedNotes(score.bars, bars)),
    pedals: buildPedals(score.bars, bars),
    durationMs: lastBar ? lastBar.startMs + lastBar.durationMs : 0,
  };
}
