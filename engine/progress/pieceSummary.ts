import { findNextPassage, findOldestPass } from '@/engine/planning/planProgress';
import type { PieceSummary, PlanStatus, PlanSummary } from '@/types/pieces';
import type { Plan } from '@/types/plan';
import type { Run } from '@/types/runs';

import { addToSeries, isCountedRun } from './gradeSeries';

function getPlanStatus(plan: Plan | undefined): PlanStatus {
  if (!plan) return 'none';
  if (!plan.failureReason) return 'ready';
  return plan.failureReason === 'weekly_limit' ? 'locked' : 'failed';
}

export function summarizePlan(plan: Plan | undefined): PlanSummary {
  const passages = plan?.passages ?? [];
  return {
    status: getPlanStatus(plan),
    passageCount: passages.length,
    passedCount: passages.filter(({ status }) => status === 'passed').length,
    nextPassage: plan && findNextPassage(plan),
    oldestPass: plan && findOldestPass(plan),
  };
}

export function addRunToSummary(summary: PieceSummary, run: Run): PieceSummary {
  return {
    ...summary,
    gradeSeries: isCountedRun(run)
      ? addToSeries(summary.gradeSeries, run.conditions, run.overall)
      : summary.gradeSeries,
    lastPlayedAt: run.startedAt,
  };
}

/** `runs` are oldest first. */
export function summarizePiece(runs: Run[], plan: Plan | undefined): PieceSummary {
  return runs.reduce(addRunToSummary, { gradeSeries: [], plan: summarizePlan(plan) });
}
