import { countPrintedBars } from './countPrintedBars';

it.each([
  ['counts bars numbered from 1', [1, 2, 3], 3],
  ['leaves out a pickup', [0, 1, 2, 3], 3],
  ['counts a split bar once', [1, 2, 2, 3], 3],
  ['ends on the last number when the file skips one', [1, 2, 4, 5], 5],
  ['counts only the bars of an excerpt', [17, 18, 19], 3],
  ['sums movements that restart their numbers', [1, 2, 3, 0, 1, 2], 5],
  ['counts a lone pickup as one bar', [0], 1],
])('%s', (_, numbers, expected) => {
  expect(countPrintedBars(numbers.map((number) => ({ number })))).toBe(expected);
});
