import { runInThisContext } from 'node:vm';

import { getRenewalDate, isPlanAvailable } from './planQuota';
import { getDailyMinutes, getNextWeekStart, getWeekdayIndex, getWeekStart } from './week';

// Jest gives a test a copy of `process.env`, and only the real one changes the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = env.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});

it.each([
  ['Europe/London', '2027-01-10T23:59:59Z', '2027-01-04', 6],
  ['Europe/London', '2027-01-11T00:00:00Z', '2027-01-11', 0],
  ['Pacific/Auckland', '2027-01-10T11:00:00Z', '2027-01-11', 0],
  ['America/Los_Angeles', '2027-01-11T07:59:59Z', '2027-01-04', 6],
  ['Asia/Kathmandu', '2027-01-10T18:15:00Z', '2027-01-11', 0],
  ['Europe/London', '2027-01-01T12:00:00Z', '2026-12-28', 4],
  // Summer time starts on Sunday 28 March, and ends on Sunday 31 October.
  ['Europe/London', '2027-03-28T22:59:59Z', '2027-03-22', 6],
  ['Europe/London', '2027-03-28T23:00:00Z', '2027-03-29', 0],
  ['Europe/London', '2027-10-31T23:59:59Z', '2027-10-25', 6],
])('in %s, %s is in the week of %s on day %i', (timeZone, instant, weekStart, weekdayIndex) => {
  env.TZ = timeZone;

  expect(getWeekStart(new Date(instant))).toBe(weekStart);
  expect(getWeekdayIndex(new Date(instant))).toBe(weekdayIndex);
});

it.each([
  ['Europe/London', '2027-03-22T00:00:00Z', '2027-03-28T23:00:00.000Z'],
  ['America/New_York', '2027-11-01T04:00:00Z', '2027-11-08T05:00:00.000Z'],
  // The clocks skip from Sunday 00:00 to 01:00.
  ['America/Santiago', '2027-08-29T04:30:00Z', '2027-08-30T04:00:00.000Z'],
])('in %s, the week after %s starts at local midnight, %s', (timeZone, instant, expected) => {
  env.TZ = timeZone;

  expect(getNextWeekStart(new Date(instant)).toISOString()).toBe(expected);
});

it.each([
  ['2027-01-18T04:59:59Z', false],
  ['2027-01-18T05:00:00Z', true],
])('at %s in New York, a plan is available after one in the week of 11 January: %s', (instant, expected) => {
  env.TZ = 'America/New_York';

  expect(isPlanAvailable({ weekStart: '2027-01-11', plansUsed: 1 }, new Date(instant))).toBe(expected);
});

it('does not free a plan when travel west puts the date back into the week before', () => {
  env.TZ = 'America/Los_Angeles';

  expect(isPlanAvailable({ weekStart: '2027-01-11', plansUsed: 1 }, new Date('2027-01-11T03:00:00Z'))).toBe(
    false,
  );
});

it.each([
  ['Europe/London', '2027-03-22', '2027-03-28T23:00:00.000Z'],
  ['Pacific/Auckland', '2027-03-29', '2027-04-04T12:00:00.000Z'],
  ['America/Los_Angeles', '2027-01-11', '2027-01-18T08:00:00.000Z'],
])('in %s, the quota spent in the week of %s is renewed at %s', (timeZone, weekStart, expected) => {
  env.TZ = timeZone;

  expect(getRenewalDate({ weekStart, plansUsed: 1 }).toISOString()).toBe(expected);
});

it('counts any playing as a minute, and rounds the rest', () => {
  const week = { weekStart: '2027-01-11', dailyPlayingMs: [0, 5_000, 89_000, 90_000, 0, 0, 0] };

  expect(getDailyMinutes(week)).toEqual([0, 1, 1, 2, 0, 0, 0]);
});
