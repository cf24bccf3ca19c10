import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { computeSum } from '@/engine/math/statistics';
import { MS_PER_MINUTE } from '@/engine/math/time';
import type { PlayingWeek } from '@/types/runs';

const DAYS_PER_WEEK = 7;

/** The local date of the week's Monday, as YYYY-MM-DD. */
export function getWeekStart(date: Date): string {
  return formatISO(startOfISOWeek(date), { representation: 'date' });
}

/** The first instant of next Monday, in local time. */
export function getNextWeekStart(date: Date): Date {
  return startOfISOWeek(addWeeks(date, 1));
}

/** 0 for Monday to 6 for Sunday, in local time. */
export function getWeekdayIndex(date: Date): number {
  return getISODay(date) - 1;
}

export function createEmptyWeek(weekStart: string): PlayingWeek {
  return { weekStart, dailyPlayingMs: new Array<number>(DAYS_PER_WEEK).fill(0) };
}

export function addToWeek(week: PlayingWeek, date: Date, playingMs: number): PlayingWeek {
  const dailyPlayingMs = [...week.dailyPlayingMs];
  dailyPlayingMs[getWeekdayIndex(date)] += Math.round(playingMs);
  return { ...week, dailyPlayingMs };
}

/** Monday first. Any playing at all counts as a minute. */
export function getDailyMinutes({ dailyPlayingMs }: PlayingWeek): number[] {
  return dailyPlayingMs.map((playingMs) =>
    playingMs > 0 ? Math.max(1, Math.round(playingMs / MS_PER_MINUTE)) : 0,
  );
}

export function getWeekMinutes(week: PlayingWeek): number {
  return computeSum(getDailyMinutes(week));
}
