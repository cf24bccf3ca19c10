import { outlinePlan } from '@/engine/planning/outlinePlan';
import { requestPlan } from '@/engine/planning/requestPlan';
import type { Score } from '@/types/score';

import { parseFileArguments } from '../commandLine';
import { printScoreLines } from '../scoreFiles';

function describePlan(score: Score, filePath: string): object {
  const { plan } = requestPlan({ pieceId: filePath, outline: outlinePlan(score), date: new Date() });
  const barCount = score.bars.length;
  if (plan.failureReason) return { barCount, failureReason: plan.failureReason };
  const passages = plan.passages.map(
    ({ chapter, order, startBar, endBar, job, hand, tempoPct, reason, scope }) => {
      return { chapter, order, startBar, endBar, job, hand: hand ?? null, tempoPct, reason, scope };
    },
  );
  return { barCount, passages };
}

export function runCommand(args: string[]): void {
  printScoreLines(parseFileArguments(args, {}).positionals, describePlan);
}
