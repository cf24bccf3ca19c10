import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { describeStorageError } from '@/engine/store/StorageError';
import { advanceRound, isRoundClean, recordResult, startRound } from '@/engine/trainers/round';
import type { Round, RoundOptions, Trainer, TrainerProgress } from '@/types/trainers';

import { usePlayingTime } from './usePlayingTime';

/** The callbacks from a question to its round. */
export interface QuestionListeners {
  /** Only the first result of an item counts. */
  onResult(isRight: boolean): void;
  onNext(): void;
}

interface TrainerRound {
  round: Round;
  listeners: QuestionListeners;
  startNewRound(options: Omit<RoundOptions, 'seed'>): void;
}

/** Runs rounds from `initialProgress`. Every result is saved at once, so leaving loses no miss. */
export function useTrainerRound(
  trainer: Trainer,
  initialProgress: TrainerProgress,
  isReview: boolean,
): TrainerRound {
  const { clock, haptics, storage } = useServices();
  const { showToast } = useToast();
  const { markActivity, savePlayingTime } = usePlayingTime();
  const createSeed = (): number => clock.getDate().getTime();
  const [round, setRound] = useState(() =>
    startRound(trainer, initialProgress, { level: initialProgress.level, isReview, seed: createSeed() }),
  );
  // The keys of a chord can arrive between two renders.
  const roundRef = useRef(round);
  const isSaveFailingRef = useRef(false);

  function changeRound(nextRound: Round): void {
    roundRef.current = nextRound;
    setRound(nextRound);
    markActivity();
  }

  /** Each save holds the whole progress, so a later save recovers from a failed one. */
  async function saveProgress(progress: TrainerProgress): Promise<void> {
    try {
      await storage.updateRecord({ name: 'trainerProgress', id: trainer.id }, () => progress);
      isSaveFailingRef.current = false;
    } catch (error) {
      if (!isSaveFailingRef.current)
        showToast(`Your progress was not saved. ${describeStorageError(error)}`, 'error');
      isSaveFailingRef.current = true;
    }
  }

  function handleResult(isRight: boolean): void {
    const nextRound = recordResult(roundRef.current, isRight);
    if (nextRound === roundRef.current) return;
    changeRound(nextRound);
    if (isRight) haptics.notifySuccess();
    else haptics.notifyFailure();
    void saveProgress(nextRound.progress);
  }

  function handleNext(): void {
    const { results, itemIndex } = roundRef.current;
    if (results.length === itemIndex) return;
    const nextRound = advanceRound(roundRef.current);
    changeRound(nextRound);
    if (nextRound.item) return;
    savePlayingTime();
    if (isRoundClean(nextRound)) haptics.notifySuccess();
  }

  return {
    round,
    listeners: { onResult: handleResult, onNext: handleNext },
    startNewRound: (options) =>
      changeRound(startRound(trainer, roundRef.current.progress, { ...options, seed: createSeed() })),
  };
}
