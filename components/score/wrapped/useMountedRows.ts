import { useEffect, useMemo, useState } from 'react';

/** Longer than a row takes to slide into view, so that laying out the next row does not compete with it. */
const OVERSCAN_DELAY_MS = 300;

function listIndexes(firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** The visible rows at once, and one more on each side shortly afterwards. Some may lie beyond the ends. */
export function useMountedRows(firstRowIndex: number, lastRowIndex: number): number[] {
  const [settledRows, setSettledRows] = useState<number[]>([]);

  useEffect(() => {
    const timeout = setTimeout(
      () => setSettledRows(listIndexes(firstRowIndex - 1, lastRowIndex + 1)),
      OVERSCAN_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [firstRowIndex, lastRowIndex]);

  return useMemo(
    () =>
      listIndexes(firstRowIndex - 1, lastRowIndex + 1).filter(
        (rowIndex) =>
          (rowIndex >= firstRowIndex && rowIndex <= lastRowIndex) || settledRows.includes(rowIndex),
      ),
    [firstRowIndex, lastRowIndex, settledRows],
  );
}
