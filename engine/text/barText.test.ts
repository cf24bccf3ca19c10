import { formatBarRange } from './barText';

it.each([
  [0, 0, 'the pickup'],
  [0, 1, 'bar 1'],
  [0, 2, 'bars 1–2'],
  [2, 2, 'bar 2'],
])('after a pickup, names bar indexes %i to %i "%s"', (firstBarIndex, lastBarIndex, expected) => {
  const bars = [0, 1, 2].map((number) => ({ number }));

  expect(formatBarRange({ firstBarIndex, lastBarIndex }, bars)).toBe(expected);
});
