import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { judgeAttempt } from '@/engine/path/judgeAttempt';
import { describeStorageError } from '@/engine/store/StorageError';
import type { AttemptVerdict, Exercise, PathProgress } from '@/types/path';
import type { Attempt } from '@/types/player';

interface ExerciseResult {
  attempt: Attempt;
  verdict: AttemptVerdict;
}

export interface ExerciseRules {
  exercise: Exercise;
  passScore: number;
  /** The progress after an attempt. `passingScore` is absent when it did not pass. */
  updateProgress(progress: PathProgress | undefined, passingScore: number | undefined): PathProgress;
}

interface ExerciseResultState {
  /** `undefined` until an attempt finishes. */
  result: ExerciseResult | undefined;
  saveError: string | undefined;
  finishAttempt(attempt: Attempt): void;
  retrySave(): void;
  clearResult(): void;
}

/** Judges a finished attempt, and stores the progress, the last activity and the playing time. */
export function useExerciseResult({
  exercise,
  passScore,
  updateProgress,
}: ExerciseRules): ExerciseResultState {
  const { storage, haptics } = useServices();
  const [result, setResult] = useState<ExerciseResult>();

  async function saveResult({ attempt, verdict }: ExerciseResult): Promise<void> {
    const passingScore = verdict === 'passed' ? attempt.grade?.overall : undefined;
    await storage.runTransaction(async (transaction) => {
      const progress = await transaction.getRecord({ name: 'pathProgress' });
      await transaction.setRecord({ name: 'pathProgress' }, updateProgress(progress, passingScore));
      await transaction.setRecord({ name: 'lastActivity' }, { kind: 'path' });
    });
    // Last, because it is the only step that a retry must not repeat.
    await storage.addPlayingTime(attempt.playingMs);
  }
  const { mutate, error, reset } = useMutation({ mutationFn: saveResult, gcTime: 0 });

  function finishAttempt(attempt: Attempt): void {
    const nextResult = { attempt, verdict: judgeAttempt(exercise, attempt, passScore) };
    setResult(nextResult);
    reset();
    if (attempt.grade) mutate(nextResult);
    if (nextResult.verdict === 'passed') haptics.notifySuccess();
  }

  return {
    result,
    saveError: error ? describeStorageError(error) : undefined,
    finishAttempt,
    retrySave: () => result && mutate(result),
    clearResult: () => setResult(undefined),
  };
}
