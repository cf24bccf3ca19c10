import { PATH_UNITS } from '@/content/path';
import { EMPTY_PROGRESS, passUnit } from '@/engine/path/progress';
import { TRAINERS } from '@/engine/trainers/catalog';
import { resolveProgress } from '@/engine/trainers/progress';
import { advanceRound, recordResult, ROUND_ITEM_COUNT, startRound } from '@/engine/trainers/round';
import type { AppStorage } from '@/types/storage';
import type { Trainer, TrainerId, TrainerProgress } from '@/types/trainers';

const PASSED_UNIT_COUNT = 18;
const UNIT_SCORES = [100, 94, 88, 97, 91];

/** The clean rounds that were played, and then the items that were missed at the start of one more round. */
const SAMPLE_ROUNDS: Partial<Record<TrainerId, { cleanRoundCount: number; missCount: number }>> = {
  notes: { cleanRoundCount: 8, missCount: 4 },
  chords: { cleanRoundCount: 4, missCount: 1 },
  scales: { cleanRoundCount: 2, missCount: 0 },
  rhythm: { cleanRoundCount: 3, missCount: 0 },
  intervals: { cleanRoundCount: 1, missCount: 0 },
};

function playRound(trainer: Trainer, progress: TrainerProgress, results: boolean[]): TrainerProgress {
  const firstRound = startRound(trainer, progress, { level: progress.level, isReview: false, seed: 1 });
  return results.reduce((round, isRight) => advanceRound(recordResult(round, isRight)), firstRound).progress;
}

function createTrainerProgress(trainer: Trainer): TrainerProgress {
  const { cleanRoundCount = 0, missCount = 0 } = SAMPLE_ROUNDS[trainer.id] ?? {};
  let progress = resolveProgress(trainer, undefined);
  for (let roundIndex = 0; roundIndex < cleanRoundCount; roundIndex++) {
    progress = playRound(trainer, progress, new Array(ROUND_ITEM_COUNT).fill(true));
  }
  return playRound(trainer, progress, new Array(missCount).fill(false));
}

/** Stores a learner who is part of the way through the path and the trainers. */
export async function saveSampleProgress(storage: AppStorage): Promise<void> {
  const pathProgress = PATH_UNITS.slice(0, PASSED_UNIT_COUNT).reduce(
    (progress, { id }) => passUnit(progress, id, UNIT_SCORES[id % UNIT_SCORES.length]),
    EMPTY_PROGRESS,
  );
  await storage.runTransaction(async (transaction) => {
    await transaction.setRecord({ name: 'pathProgress' }, pathProgress);
    for (const trainer of TRAINERS) {
      await transaction.setRecord(
        { name: 'trainerProgress', id: trainer.id },
        createTrainerProgress(trainer),
      );
    }
  });
}
