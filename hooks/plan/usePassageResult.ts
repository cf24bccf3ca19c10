import { useState } from 'react';

import { useSubmittedRuns } from '@/context/RunContext';
import { useServices } from '@/context/ServicesContext';
import { isPassingAttempt, listUnmetConditions } from '@/engine/planning/passRules';
import { findNextPassage, findPassageAfter, recordResult } from '@/engine/planning/planProgress';
import { getBarNumbers } from '@/engine/progress/progressText';
import { describeStorageError } from '@/engine/store/StorageError';
import type { Passage, Plan } from '@/types/plan';
import type { Attempt } from '@/types/player';
import type { Bar } from '@/types/score';

import { usePlanUpdate } from './usePlanUpdate';

interface AttemptResult {
  attempt: Attempt;
  runId: string;
  isPassed: boolean;
  /** What follows a pass, or where a skip leads after an attempt that did not pass. */
  nextPassage: Passage | undefined;
}

interface PassageResultState {
  result: AttemptResult | undefined;
  /** The user's sentence for a failure to store the result in the plan. */
  saveError: string | undefined;
  finishAttempt(attempt: Attempt): void;
  clearResult(): void;
  retrySave(): void;
}

export function usePassageResult(plan: Plan, passage: Passage, bars: Bar[]): PassageResultState {
  const { clock, haptics } = useServices();
  const { submitRun, retrySave: retryRunSave } = useSubmittedRuns();
  const planUpdate = usePlanUpdate(plan.pieceId);
  const [result, setResult] = useState<AttemptResult>();

  function finishAttempt(attempt: Attempt): void {
    const passageId = passage.id;
    const { grade } = attempt;
    // A loop grades fewer bars than the passage has.
    const barNumbers = grade && getBarNumbers(grade.barRange, bars);
    const runId = submitRun({ pieceId: plan.pieceId, mode: 'coach', passageId, barNumbers, attempt });
    const isPassed = isPassingAttempt(passage, attempt);
    const isCounted = listUnmetConditions(passage, attempt).length === 0;
    const date = clock.getDate();
    // The result of an earlier attempt that could not be stored is stored with this one.
    const applyUnsavedResult = planUpdate.isError ? planUpdate.variables : undefined;
    function applyResult(storedPlan: Plan): Plan {
      const currentPlan = applyUnsavedResult?.(storedPlan) ?? storedPlan;
      if (!grade || !isCounted) return currentPlan;
      return recordResult(currentPlan, { passageId, score: grade.overall, isPassed }, date);
    }

    if (grade) planUpdate.mutate(applyResult);
    if (isPassed) haptics.notifySuccess();
    const nextPassage = isPassed ? findNextPassage(applyResult(plan)) : findPassageAfter(plan, passage);
    setResult({ attempt, runId, isPassed, nextPassage });
  }

  return {
    result,
    saveError: planUpdate.error ? describeStorageError(planUpdate.error) : undefined,
    finishAttempt,
    clearResult: () => setResult(undefined),
    retrySave() {
      if (planUpdate.variables) planUpdate.mutate(planUpdate.variables);
      retryRunSave();
    },
  };
}
