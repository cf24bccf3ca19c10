import { clampValue, computeMean } from '@/engine/math/statistics';
import { countBars } from '@/engine/score/barRange';
import type { BarScores } from '@/types/grading';
import type { BarRange } from '@/types/score';

/** Consecutive bars drawn as one column. Both scores are `null` when none of the bars has one. */
export interface HeatColumn extends BarRange {
  meanScore: number | null;
  lowestScore: number | null;
  /** The bar that has `lowestScore`, or else the first bar. */
  weakestBarIndex: number;
}

function createColumn(barScores: BarScores, firstBarIndex: number, lastBarIndex: number): HeatColumn {
  const range = { firstBarIndex, lastBarIndex };
  const scores = barScores.slice(firstBarIndex, lastBarIndex + 1).filter((score) => score !== null);
  if (scores.length === 0)
    return { ...range, meanScore: null, lowestScore: null, weakestBarIndex: firstBarIndex };
  const lowestScore = Math.min(...scores);
  const weakestBarIndex = barScores.indexOf(lowestScore, firstBarIndex);
  return { ...range, meanScore: Math.round(computeMean(scores)), lowestScore, weakestBarIndex };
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
    columns.push(createColumn(barScores, firstBarIndex, lastBarIndex));
  }
  return columns;
}

/** At least `minBarCount` bars of `wholeRange`, centred on `column`. */
export function getZoomedRange(column: BarRange, wholeRange: BarRange, minBarCount: number): BarRange {
  const barCount = clampValue(countBars(column), minBarCount, countBars(wholeRange));
  const centeredIndex = column.firstBarIndex - Math.floor((barCount - countBars(column)) / 2);
  const firstBarIndex = clampValue(
    centeredIndex,
    wholeRange.firstBarIndex,
    wholeRange.lastBarIndex - barCount + 1,
  );
  return { firstBarIndex, lastBarIndex: firstBarIndex + barCount - 1 };
}
