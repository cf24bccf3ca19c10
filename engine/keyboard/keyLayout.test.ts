import { findPitchAt, layoutKeys } from './keyLayout';

const keys = layoutKeys({ lowestPitch: 60, highestPitch: 71 }, 280, 100);

it('divides the width evenly among the white keys', () => {
  expect(keys.filter((key) => !key.isBlack).map((key) => key.x)).toEqual([0, 40, 80, 120, 160, 200, 240]);
});

it('finds the black key where it covers a white key', () => {
  expect(findPitchAt(keys, 35, 20)).toBe(61);
});

it('finds the white key below a black key', () => {
  expect(findPitchAt(keys, 35, 80)).toBe(60);
});

it.each([
  [-1, 50],
  [280, 50],
  [20, -1],
  [20, 101],
])('finds no key at (%d, %d)', (x, y) => {
  expect(findPitchAt(keys, x, y)).toBeUndefined();
});
