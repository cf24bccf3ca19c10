import type { RunConditions } from '@/types/grading';
import type { GradeSeries, PieceSummary } from '@/types/pieces';
import type { Run, RunComparison } from '@/types/runs';

const TREND_LENGTH = 10;

function areConditionsEqual(first: RunConditions, second: RunConditions): boolean {
  return (
    first.baseQuarterBpm === second.baseQuarterBpm &&
    first.outOfRangeNoteCount === second.outOfRangeNoteCount &&
    first.measuredComponents.length === second.measuredComponents.length &&
    first.measuredComponents.every((component) => second.measuredComponents.includes(component))
  );
}

function findSeries(gradeSeries: GradeSeries[], conditions: RunConditions): GradeSeries | undefined {
  return gradeSeries.find((series) => areConditionsEqual(series.conditions, conditions));
}

/** Only a whole Grade run counts towards the best score and the trend. */
export function isCountedRun({ mode, isComplete }: Pick<Run, 'mode' | 'isComplete'>): boolean {
  return mode === 'grade' && isComplete;
}

/** Adds a score to the series of its conditions, and moves that series to the front. */
export function addToSeries(
  gradeSeries: GradeSeries[],
  conditions: RunConditions,
  overall: number,
): GradeSeries[] {
  const previous = findSeries(gradeSeries, conditions);
  const updated = {
    conditions,
    best: Math.max(previous?.best ?? 0, overall),
    trend: [...(previous?.trend ?? []), overall].slice(-TREND_LENGTH),
  };
  return [updated, ...gradeSeries.filter((series) => series !== previous)];
}

/** What the next run under `conditions` is measured against. */
export function compareWithSeries(
  gradeSeries: GradeSeries[],
  conditions: RunConditions,
): RunComparison | undefined {
  const series = findSeries(gradeSeries, conditions);
  return series && { previousOverall: series.trend[series.trend.length - 1], previousBest: series.best };
}

/** The best score under the conditions of the latest run. */
export function getBestGrade(summary: PieceSummary): number | undefined {
  return summary.gradeSeries.at(0)?.best;
}

/** The series with the highest score of all, when that score was made under other conditions than the latest. */
export function findBetterSeries([current, ...others]: GradeSeries[]): GradeSeries | undefined {
  return others
    .filter(({ best }) => best > current.best)
    .sort((first, second) => second.best - first.best)[0];
}
