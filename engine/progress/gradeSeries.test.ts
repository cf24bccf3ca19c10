import { addToSeries, compareWithSeries, findBetterSeries } from './gradeSeries';

const CONDITIONS = { measuredComponents: ['notes', 'timing'], baseQuarterBpm: 100, outOfRangeNoteCount: 0 };
const SLOWER_CONDITIONS = { ...CONDITIONS, baseQuarterBpm: 80 };

function addScores(scores, conditions = CONDITIONS, gradeSeries = []) {
  return scores.reduce((series, score) => addToSeries(series, conditions, score), gradeSeries);
}

it('keeps the last ten scores and a best from before them', () => {
  expect(addScores([99, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])).toMatchObject([
    { best: 99, trend: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] },
  ]);
});

it.each([
  ['tempo', SLOWER_CONDITIONS],
  ['set of components', { ...CONDITIONS, measuredComponents: ['notes', 'pedal'] }],
  ['count of notes out of range', { ...CONDITIONS, outOfRangeNoteCount: 3 }],
])('does not compare runs with another %s', (_name, conditions) => {
  expect(compareWithSeries(addScores([70]), conditions)).toBeUndefined();
});

it('compares runs whose components differ only in order', () => {
  const conditions = { ...CONDITIONS, measuredComponents: ['timing', 'notes'] };

  expect(compareWithSeries(addScores([80, 70]), conditions)).toEqual({
    previousOverall: 70,
    previousBest: 80,
  });
});

it('resumes an earlier trend when its conditions return', () => {
  const gradeSeries = addScores([75], CONDITIONS, addScores([90], SLOWER_CONDITIONS, addScores([70])));

  expect(gradeSeries.map((series) => series.trend)).toEqual([[70, 75], [90]]);
});

it('finds a higher best under other conditions', () => {
  expect(findBetterSeries(addScores([70], CONDITIONS, addScores([90], SLOWER_CONDITIONS))).best).toBe(90);
});

it('ignores a lower best under other conditions', () => {
  expect(findBetterSeries(addScores([70], CONDITIONS, addScores([60], SLOWER_CONDITIONS)))).toBeUndefined();
});
