import { addDays } from 'date-fns/addDays';

import type { WeeklyQuota } from '@/types/plan';

import { getWeekStart } from './week';

const PLANS_PER_WEEK = 1;

/** On a Sunday, the coming week's quota is current too: travel west can turn Monday back into Sunday. */
function isCurrentQuota({ weekStart }: WeeklyQuota, date: Date): boolean {
  return weekStart === getWeekStart(date) || weekStart === getWeekStart(addDays(date, 1));
}

export function isPlanAvailable(quota: WeeklyQuota | undefined, date: Date): boolean {
  return !quota || quota.plansUsed < PLANS_PER_WEEK || !isCurrentQuota(quota, date);
}
