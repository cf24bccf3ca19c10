import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { computeSum } from '@/engine/math/statistics';
import { getDailyMinutes, getWeekdayIndex, getWeekStart } from '@/engine/progress/week';
import { formatCount } from '@/engine/text/formatCount';
import type { NextStep } from '@/types/activity';
import type { PlayingWeek } from '@/types/runs';
import type { NextStepContent, QuickAction, WeekContent, WidgetSummary } from '@/types/widgets';

import { formatLink, TODAY_URL, TOOL_ROUTES } from './links';

const DAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
/** Keeps a short practice visible beside a long one. */
const MIN_BAR_FRACTION = 0.25;

const EMPTY_STEP: NextStepContent = {
  title: 'Ready to play?',
  detail: 'Start the path or import a piece.',
  url: TODAY_URL,
};

export function createSummary(week: PlayingWeek, step: NextStep | undefined): WidgetSummary {
  return {
    weekStart: week.weekStart,
    dailyMinutes: getDailyMinutes(week),
    nextStep: step && {
      title: step.title,
      detail: step.detail,
      url: formatLink(step.route),
      // iOS stores the content as a property list, which cannot hold an undefined value.
      ...(step.progress && { progressFraction: step.progress.fraction }),
    },
  };
}

/** The week that contains `date`. It is empty when `summary` is of another week, or has never been written. */
export function getWeekContent(summary: WidgetSummary | undefined, date: Date): WeekContent {
  const isCurrent = summary?.weekStart === getWeekStart(date);
  const dailyMinutes = isCurrent ? summary.dailyMinutes : DAY_INITIALS.map(() => 0);
  const totalMinutes = computeSum(dailyMinutes);
  const maxMinutes = Math.max(...dailyMinutes);
  return {
    minutesText: `${totalMinutes} min`,
    days: dailyMinutes.map((minutes, dayIndex) => ({
      initial: DAY_INITIALS[dayIndex],
      fraction: minutes === 0 ? 0 : Math.max(MIN_BAR_FRACTION, minutes / maxMinutes),
      isToday: isCurrent && dayIndex === getWeekdayIndex(date),
    })),
    accessibilityText: `${formatCount(totalMinutes, 'minute')} of practice this week`,
    url: TODAY_URL,
  };
}

/** `date`, then each midnight up to next Monday's: the times at which the week's content changes by itself. */
export function listWeekChangeDates(date: Date): Date[] {
  const midnightCount = DAY_INITIALS.length - getWeekdayIndex(date);
  return [date, ...Array.from({ length: midnightCount }, (_, index) => startOfDay(addDays(date, index + 1)))];
}

export function getNextStepContent(summary: WidgetSummary | undefined): NextStepContent {
  return summary?.nextStep ?? EMPTY_STEP;
}

export function listQuickActions(summary: WidgetSummary | undefined): QuickAction[] {
  const primaryLabel = summary?.nextStep ? 'Continue' : 'Start';
  return [
    { label: primaryLabel, icon: 'play', url: getNextStepContent(summary).url, isPrimary: true },
    { label: 'Click', icon: 'metronome', url: formatLink(TOOL_ROUTES.metronome), isPrimary: false },
    { label: 'Read', icon: 'eye', url: formatLink(TOOL_ROUTES.sightReading), isPrimary: false },
    { label: 'Notes', icon: 'note', url: formatLink(TOOL_ROUTES.noteReading), isPrimary: false },
  ];
}
