import { classifyOffset, computeOffsetMs } from './noteTiming';

it.each([
  [50, 'right'],
  [-50, 'right'],
  [51, 'late'],
  [-51, 'early'],
])('classifies an offset of %d ms as %s', (offsetMs, expected) => {
  expect(classifyOffset(offsetMs)).toBe(expected);
});

it.each([
  ['a plain note', {}, 1120, 120],
  ['an ornamented note, within its interval', { ornamentPitches: [62] }, 1150, 0],
  ['an ornamented note, after its interval', { ornamentPitches: [62] }, 1230, 80],
  ['a grace-preceded note, before the beat', { graceCount: 1 }, 940, -60],
  ['an arpeggiated note, before the beat', { isArpeggiated: true }, 850, 0],
])('measures the offset of %s', (_, fields, timeMs, expected) => {
  expect(computeOffsetMs({ onsetMs: 1000, ...fields }, timeMs)).toBe(expected);
});
