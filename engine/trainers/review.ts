import type { TrainerProgress, TrainerReview } from '@/types/trainers';

import { TRAINERS_BY_ID } from './catalog';
import { listMissedItems } from './progress';

const MIN_REVIEW_MISS_COUNT = 3;

/** The review of the trainer with the most misses, or `undefined` when none has `minMissCount`. */
export function findDueReview(
  progressRecords: TrainerProgress[],
  minMissCount: number = MIN_REVIEW_MISS_COUNT,
): TrainerReview | undefined {
  return progressRecords
    .map((progress) => {
      const trainer = TRAINERS_BY_ID[progress.trainerId];
      const missNames = listMissedItems(trainer, progress, progress.level).map(({ name }) => name);
      return { trainerId: trainer.id, trainerTitle: trainer.title, missCount: missNames.length, missNames };
    })
    .filter(({ missCount }) => missCount >= minMissCount)
    .sort((first, second) => second.missCount - first.missCount)[0];
}
