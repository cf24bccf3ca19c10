/** Progress in the user's words. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { HAND_NAMES } from '@/engine/score/hands';
import { formatBarNumbers } from '@/engine/text/barText';
import { formatCount } from '@/engine/text/formatCount';
import type { RunConditions } from '@/types/grading';
import type { Exercise } from '@/types/plan';
import type { BarNumbers } from '@/types/runs';
import type { Bar, BarRange } from '@/types/score';

/** "today", "yesterday", a weekday within the last week, and otherwise a date. */
export function formatDay(date: Date, currentDate: Date): string {
  const dayCount = differenceInCalendarDays(currentDate, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount > 1 && dayCount < 7) return format(date, 'EEEE');
  return format(date, date.getFullYear() === currentDate.getFullYear() ? 'd MMMM' : 'd MMMM yyyy');
}

/** `trend` is oldest first and not empty. */
export function describeTrend(trend: number[]): string {
  if (trend.length === 1) return 'From 1 run';
  const change = trend[trend.length - 1] - trend[0];
  if (change === 0) return `Level over ${trend.length} runs`;
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} in ${trend.length} runs`;
}

/** How `other` differs from `current`, such as "at a slower tempo, without pedal". */
export function describeConditions(other: RunConditions, current: RunConditions): string {
  const added = other.measuredComponents.filter((name) => !current.measuredComponents.includes(name));
  const removed = current.measuredComponents.filter((name) => !other.measuredComponents.includes(name));
  const tempoChange = other.baseQuarterBpm - current.baseQuarterBpm;
  const rangeChange = other.outOfRangeNoteCount - current.outOfRangeNoteCount;
  return [
    tempoChange !== 0 && `at a ${tempoChange < 0 ? 'slower' : 'faster'} tempo`,
    rangeChange !== 0 && `on a ${rangeChange > 0 ? 'smaller' : 'larger'} keyboard`,
    added.length > 0 && `with ${added.join(' and ')}`,
    removed.length > 0 && `without ${removed.join(' or ')}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** `bars` is the whole piece. */
export function getBarNumbers({ firstBarIndex, lastBarIndex }: BarRange, bars: Bar[]): BarNumbers {
  return [bars[firstBarIndex]?.number ?? firstBarIndex + 1, bars[lastBarIndex]?.number ?? lastBarIndex + 1];
}

/** `bars` is the whole piece. */
export function describePassageBars(
  { startBar, endBar }: Pick<Exercise, 'startBar' | 'endBar'>,
  bars: Bar[],
): string {
  return formatBarNumbers(...getBarNumbers({ firstBarIndex: startBar - 1, lastBarIndex: endBar - 1 }, bars));
}

export function describePassageJob({ job, hand }: Exercise): string {
  const hands = hand ? HAND_NAMES[hand] : 'hands together';
  switch (job) {
    case 'hands_separate':
      return `${hands} alone`;
    case 'slow':
      return `${hands}, slowly`;
    case 'blocked_chords':
      return hand ? `${hands}, blocked chords` : 'as blocked chords';
    case 'as_written':
      return 'as written';
  }
}

export function describePlanProgress(passedCount: number, passageCount: number): string {
  return `${passedCount} of ${formatCount(passageCount, 'passage')} done`;
}
