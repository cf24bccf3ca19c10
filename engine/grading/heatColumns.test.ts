import { buildHeatColumns, getZoomedRange } from './heatColumns';

const LONG_PIECE = { firstBarIndex: 0, lastBarIndex: 989 };

it('gives each bar of a short piece its own column', () => {
  const columns = buildHeatColumns([90, null, 40], { firstBarIndex: 0, lastBarIndex: 2 }, 48);
  expect(columns.map(({ meanScore }) => meanScore)).toEqual([90, null, 40]);
});

it('covers 990 bars with 48 columns', () => {
  const columns = buildHeatColumns([], LONG_PIECE, 48);
  expect([columns.length, columns[0].firstBarIndex, columns[47].lastBarIndex]).toEqual([48, 0, 989]);
});

it('shows one weak bar among 990', () => {
  const barScores = new Array(990).fill(100).fill(30, 500, 501);
  expect(
    buildHeatColumns(barScores, LONG_PIECE, 48).filter(({ lowestScore }) => lowestScore < 100),
  ).toMatchObject([{ meanScore: 97, lowestScore: 30, weakestBarIndex: 500 }]);
});

it('centres the zoomed range on its column', () => {
  expect(getZoomedRange({ firstBarIndex: 100, lastBarIndex: 103 }, LONG_PIECE, 24)).toEqual({
    firstBarIndex: 90,
    lastBarIndex: 113,
  });
});

it('keeps the zoomed range within the piece', () => {
  expect(getZoomedRange({ firstBarIndex: 987, lastBarIndex: 989 }, LONG_PIECE, 24)).toEqual({
    firstBarIndex: 966,
    lastBarIndex: 989,
  });
});
