import { mergeUnisons } from '@/engine/grading/mergeUnisons';
import { drainTask } from '@/engine/tasks/runTask';
import type { BarRange, Score } from '@/types/score';
import type { Task } from '@/types/task';
import type { Timeline } from '@/types/timeline';

import { getBarOrder } from './barOrder';
import { collectExpectedNotes } from './expectedNotes';
import { buildPedals } from './pedals';
import { buildPlayedBars } from './playedBars';
import { scaleTimeline } from './scaleTimeline';

interface TimelineOptions {
  /** Played once through. Without it the whole piece is played, with its repeats. */
  barRange?: BarRange;
  tempoPct?: number;
}

const wholeTimelines = new WeakMap<Score, Timeline>();

function* createTimeline(score: Score, barRange?: BarRange): Task<Timeline> {
  const bars = buildPlayedBars(score.bars, getBarOrder(score, barRange));
  const lastBar = bars[bars.length - 1];
  return {
    bars,
    notes: mergeUnisons(yield* collectExpectedNotes(score.bars, bars)),
    pedals: buildPedals(score.bars, bars),
    durationMs: lastBar ? lastBar.startMs + lastBar.durationMs : 0,
  };
}

/** The whole piece at its written tempo. It is kept for as long as `score` is, and `buildTimeline` reuses it. */
export function* prepareTimeline(score: Score): Task<Timeline> {
  const timeline = wholeTimelines.get(score) ?? (yield* createTimeline(score));
  wholeTimelines.set(score, timeline);
  return timeline;
}

/** The result may be shared, so it must not be modified. */
export function buildTimeline(score: Score, { barRange, tempoPct = 100 }: TimelineOptions = {}): Timeline {
  return scaleTimeline(
    drainTask(barRange ? createTimeline(score, barRange) : prepareTimeline(score)),
    tempoPct,
  );
}
