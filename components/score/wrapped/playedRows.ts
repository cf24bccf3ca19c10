import type { WrappedLayout } from '@/types/engraving';
import type { PlayedBar } from '@/types/timeline';

/** The systems in playing order, so that the row below the cursor is always the one that is played next. */
export interface PlayedRows {
  /** The row of the played bar at `ordinal`. */
  getRowIndex(ordinal: number): number;
  /** `undefined` beyond either end. */
  getSystemIndex(rowIndex: number): number | undefined;
}

export function createPlayedRows(
  layout: Pick<WrappedLayout, 'getSystemIndex' | 'systemRanges'>,
  playedBars: readonly PlayedBar[],
  isLooping = false,
): PlayedRows {
  const systemIndexes: number[] = [];
  const rowIndexes = playedBars.map(({ barIndex }) => {
    const systemIndex = layout.getSystemIndex(barIndex);
    if (systemIndex !== systemIndexes[systemIndexes.length - 1]) systemIndexes.push(systemIndex);
    return systemIndexes.length - 1;
  });
  const rowCount = systemIndexes.length;
  const isCyclic = isLooping && rowCount > 1;

  return {
    getRowIndex(ordinal) {
      const passIndex = isCyclic ? Math.floor(ordinal / playedBars.length) : 0;
      return passIndex * rowCount + rowIndexes[ordinal % playedBars.length];
    },
    getSystemIndex(rowIndex) {
      if (rowIndex >= 0 && (isCyclic || rowIndex < rowCount)) return systemIndexes[rowIndex % rowCount];
      // Rows that are not played continue in written order, as on a printed page.
      const systemIndex =
        rowIndex < 0 ? systemIndexes[0] + rowIndex : systemIndexes[rowCount - 1] + rowIndex - rowCount + 1;
      return systemIndex in layout.systemRanges ? systemIndex : undefined;
    },
  };
}

/**
 * The top row of the view while the cursor is in `rowIndex`. The next row is always in view, unless the view
 * has only one. With `isPaged` the view advances by as many rows at once as that allows.
 */
export function getTopRowIndex(
  rows: PlayedRows,
  rowIndex: number,
  visibleRowCount: number,
  isPaged: boolean,
): number {
  const rowStep = isPaged ? Math.max(1, visibleRowCount - 1) : 1;
  let topRowIndex = Math.floor(rowIndex / rowStep) * rowStep;
  const hasRow = (index: number): boolean => rows.getSystemIndex(index) !== undefined;
  while (hasRow(topRowIndex - 1) && !hasRow(topRowIndex + visibleRowCount - 1)) topRowIndex--;
  return topRowIndex;
}
