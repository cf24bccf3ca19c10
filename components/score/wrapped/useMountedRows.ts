import { useEffect, useMemo, useState } from 'react';

import { startBackgroundTask } from '@/components/ui/startBackgroundTask';
import { listIntegers } from '@/engine/math/integers';
import type { WrappedLayout } from '@/types/engraving';
import type { Task } from '@/types/task';

/** Longer than a row takes to slide into view, so that laying out the next row does not compete with it. */
const OVERSCAN_DELAY_MS = 300;

function* prepareSystems(layout: WrappedLayout, systemIndexes: (number | undefined)[]): Task {
  for (const systemIndex of systemIndexes) {
    if (systemIndex !== undefined && systemIndex in layout.systemRanges)
      yield* layout.prepareSystem(systemIndex);
  }
}

/** The visible rows at once, and one more on each side shortly afterwards. Some may lie beyond the ends. */
export function useMountedRows(
  layout: WrappedLayout,
  firstRowIndex: number,
  lastRowIndex: number,
  getSystemIndex: (rowIndex: number) => number | undefined,
): number[] {
  const [settledRows, setSettledRows] = useState<number[]>([]);
  const previousSystemIndex = getSystemIndex(firstRowIndex - 1);
  const nextSystemIndex = getSystemIndex(lastRowIndex + 1);

  useEffect(
    () =>
      startBackgroundTask(
        prepareSystems(layout, [nextSystemIndex, previousSystemIndex]),
        () => setSettledRows(listIntegers(firstRowIndex - 1, lastRowIndex + 1)),
        OVERSCAN_DELAY_MS,
      ),
    [layout, firstRowIndex, lastRowIndex, previousSystemIndex, nextSystemIndex],
  );

  return useMemo(
    () =>
      listIntegers(firstRowIndex - 1, lastRowIndex + 1).filter(
        (rowIndex) =>
          (rowIndex >= firstRowIndex && rowIndex <= lastRowIndex) || settledRows.includes(rowIndex),
      ),
    [firstRowIndex, lastRowIndex, settledRows],
  );
}
