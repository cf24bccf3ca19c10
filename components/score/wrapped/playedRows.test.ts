import { createPlayedRows, getTopRowIndex } from './playedRows';

/** Five systems of two bars each. */
const layout = {
  getSystemIndex: (barIndex) => Math.floor(barIndex / 2),
  systemRanges: new Array(5).fill({}),
};

const createRows = (barIndexes, isLooping?) =>
  createPlayedRows(
    layout,
    barIndexes.map((barIndex) => ({ barIndex })),
    isLooping,
  );
const listSystems = (rows, rowCount) =>
  Array.from({ length: rowCount }, (_, rowIndex) => rows.getSystemIndex(rowIndex));
const allBars = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

describe('createPlayedRows', () => {
  it('puts the destination of a repeat in the next row', () => {
    expect(listSystems(createRows([0, 1, 2, 3, 0, 1, 2, 3, 4]), 5)).toEqual([0, 1, 0, 1, 2]);
  });

  it('keeps a repeat within one system in one row', () => {
    expect(createRows([0, 1, 0, 1, 2]).getRowIndex(3)).toBe(0);
  });

  it('repeats the systems of a loop', () => {
    expect(listSystems(createRows([3, 4], true), 5)).toEqual([1, 2, 1, 2, 1]);
  });

  it('stays in one row for every pass of a loop within one system', () => {
    expect(createRows([2, 3], true).getRowIndex(7)).toBe(0);
  });

  it('has no row after the last system', () => {
    expect(createRows(allBars).getSystemIndex(5)).toBeUndefined();
  });
});

describe('getTopRowIndex', () => {
  it('keeps the row of the cursor at the top', () => {
    expect(getTopRowIndex(createRows(allBars), 1, 3, false)).toBe(1);
  });

  it('stops when the last system is in view', () => {
    expect(getTopRowIndex(createRows(allBars), 4, 3, false)).toBe(2);
  });

  it('turns a page when the cursor reaches the bottom row', () => {
    expect([0, 1, 2].map((rowIndex) => getTopRowIndex(createRows(allBars), rowIndex, 3, true))).toEqual([
      0, 0, 2,
    ]);
  });
});
