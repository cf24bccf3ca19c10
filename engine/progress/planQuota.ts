import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { WeeklyQuota } from '@/types/plan';

import { getNextWeekStart, getWeekStart } from './week';

const PLANS_PER_WEEK = 1;

/** On a Sunday, the coming week's quota is current too: travel west can turn Monday back into Sunday. */
function isCurrentQuota({ weekStart }: WeeklyQuota, date: Date): boolean {
  return weekStart === getWeekStart(date) || weekStart === getWeekStart(addDays(date, 1));
}

export function isPlanAvailable(quota: WeeklyQuota | undefined, date: Date): boolean {
  return !quota || quota.plansUsed < PLANS_PER_WEEK || !isCurrentQuota(quota, date);
}

/** The quota after a new plan is made on `date`. */
export function consumeQuota(quota: WeeklyQuota | undefined, date: Date): WeeklyQuota {
  const weekStart = getWeekStart(date);
  return { weekStart, plansUsed: (quota?.weekStart === weekStart ? quota.plansUsed : 0) + 1 };
}

/** The local midnight at which a consumed quota stops applying. */
export function getRenewalDate({ weekStart }: WeeklyQuota): Date {
  return getNextWeekStart(parseISO(weekStart));
}
