import { describeConditions, describePassageBars, describeTrend, formatDay } from './progressText';

const CONDITIONS = { measuredComponents: ['notes', 'pedal'], baseQuarterBpm: 100, outOfRangeNoteCount: 0 };

it.each([
  [new Date(2027, 0, 13, 0, 1), 'today'],
  [new Date(2027, 0, 12, 23, 59), 'yesterday'],
  [new Date(2027, 0, 7), 'Thursday'],
  [new Date(2027, 0, 6), '6 January'],
  [new Date(2026, 11, 24), '24 December 2026'],
])('on 13 January 2027, formats %s as %s', (date, expected) => {
  expect(formatDay(date, new Date(2027, 0, 13, 9))).toBe(expected);
});

it.each([
  [[82], 'From 1 run'],
  [[63, 90, 82], 'Up 19 in 3 runs'],
  [[82, 80], 'Down 2 in 2 runs'],
  [[82, 82], 'Level over 2 runs'],
])('describes the trend %j as "%s"', (trend, expected) => {
  expect(describeTrend(trend)).toBe(expected);
});

it.each([
  [{}, ''],
  [{ baseQuarterBpm: 80 }, 'at a slower tempo'],
  [{ outOfRangeNoteCount: 4 }, 'on a smaller keyboard'],
  [{ measuredComponents: ['notes', 'dynamics'] }, 'with dynamics, without pedal'],
])('describes the conditions %j as "%s"', (changes, expected) => {
  expect(describeConditions({ ...CONDITIONS, ...changes }, CONDITIONS)).toBe(expected);
});

it.each([
  [1, 3, 'bars 1–2'],
  [1, 2, 'bar 1'],
  [3, 4, 'bars 2–3'],
])('after a pickup, names written bars %i to %i "%s"', (startBar, endBar, expected) => {
  const bars = [0, 1, 2, 3].map((number) => ({ number }));

  expect(describePassageBars({ startBar, endBar }, bars)).toBe(expected);
});
