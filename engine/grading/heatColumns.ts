import { clampValue } from '@/engine/math/statistics';
import type { BarScores } from '@/types/grading';
import type { BarRange } from '@/types/score';

/** Consecutive bars drawn as one column, which has the lowest of their scores. */
export interface HeatColumn extends BarRange {
  score: number | null;
  /** The bar that has `score`, or the first bar when none has one. */
  weakestBarIndex: number;
}

export function countBars({ firstBarIndex, lastBarIndex }: BarRange): number {
  return lastBarIndex - firstBarIndex + 1;
}

/** Covers every bar of `range` with at most `maxColumnCount` columns. */
export function buildHeatColumns(
  barScores: BarScores,
  range: BarRange,
  maxColumnCount: number,
): HeatColumn[] {
  const barsPerColumn = Math.ceil(countBars(range) / maxColumnCount);
  const columns: HeatColumn[] = [];
  for (
    let firstBarIndex = range.firstBarIndex;
    firstBarIndex <= range.lastBarIndex;
    firstBarIndex += barsPerColumn
  ) {
    const lastBarIndex = Math.min(firstBarIndex + barsPerColumn - 1, range.lastBarIndex);
    let weakestBarIndex = firstBarIndex;
    for (let barIndex = firstBarIndex; barIndex <= lastBarIndex; barIndex++) {
      if ((barScores[barIndex] ?? Infinity) < (barScores[weakestBarIndex] ?? Infinity))
        weakestBarIndex = barIndex;
    }
    columns.push({ firstBarIndex, lastBarIndex, weakestBarIndex, score: barScores[weakestBarIndex] ?? null });
  }
  return columns;
}

/** At least `minBarCount` bars of `wholeRange`, centred on `column`. */
export function getZoomedRange(column: BarRange, wholeRange: BarRange, minBarCount: number): BarRange {
  const barCount = Math.min(Math.max(minBarCount, countBars(column)), countBars(wholeRange));
  const centredIndex = column.firstBarIndex - Math.floor((barCount - countBars(column)) / 2);
  const firstBarIndex = clampValue(
    centredIndex,
    wholeRange.firstBarIndex,
    wholeRange.lastBarIndex - barCount + 1,
  );
  return { firstBarIndex, lastBarIndex: firstBarIndex + barCount - 1 };
}
