import { findPracticeRange, getPracticeTempo } from './practiceRange';

it.each([
  ['the lowest bar alone among good neighbours', [95, 95, 40, 95, 95], 2, 2],
  ['a neighbour below the midpoint of minimum and median', [95, 95, 40, 60, 95, 95], 2, 3],
  ['at most four bars, lower neighbours first', [95, 95, 95, 95, 95, 95, 60, 50, 40, 45, 55], 7, 10],
  ['the longest of equally low regions', [40, 95, 95, 40, 40, 95, 95], 3, 4],
  ['the earliest of equally long regions', [95, 40, 95, 40, 95], 1, 1],
  ['the first four of many equally low bars', [0, 0, 0, 0, 0, 0], 0, 3],
  ['a good bar that is 10 below the median', [100, 90, 100], 1, 1],
  ['no bar beyond a bar of rests', [95, 95, 95, 40, null, 45], 3, 3],
])('chooses %s', (_, barScores, firstBarIndex, lastBarIndex) => {
  expect(findPracticeRange(barScores)).toEqual({ firstBarIndex, lastBarIndex });
});

it('chooses no bars when every bar scores 85 or more and is near the median', () => {
  expect(findPracticeRange([85, null, 94, 100])).toBeUndefined();
});

it.each([
  [100, 70],
  [80, 55],
  [45, 40],
])('reduces a tempo of %d%% to %d%% for practice', (tempoPct, expected) => {
  expect(getPracticeTempo(tempoPct)).toBe(expected);
});
