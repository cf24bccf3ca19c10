import { clampValue } from '@/engine/math/statistics';
import type { MissSchedule, Trainer, TrainerItem, TrainerProgress } from '@/types/trainers';

import { findItem } from './catalog';

export const CLEAN_ROUNDS_PER_LEVEL = 3;
const MISS_REPEAT_INTERVAL = 5;
const REQUIRED_RIGHT_COUNT = 2;
const DUE_SCHEDULE: MissSchedule = { rightCount: 0, waitCount: 0 };

/** The stored progress, without a level or an item that the trainer no longer has. */
export function resolveProgress(trainer: Trainer, record: TrainerProgress | undefined): TrainerProgress {
  if (!record) return { trainerId: trainer.id, level: 1, missedItems: [], cleanRounds: 0 };
  const level = clampValue(Math.floor(record.level), 1, trainer.levels.length);
  return { ...record, level, missedItems: record.missedItems.filter((id) => findItem(trainer, level, id)) };
}

function getSchedule(progress: TrainerProgress, itemId: string): MissSchedule {
  return progress.missSchedules?.[itemId] ?? DUE_SCHEDULE;
}

/** The missed items of `level` and earlier levels, the least recently asked first. */
export function listMissedItems(trainer: Trainer, progress: TrainerProgress, level: number): TrainerItem[] {
  return progress.missedItems.flatMap((id) => findItem(trainer, level, id) ?? []);
}

export function isMissDue(progress: TrainerProgress, itemId: string): boolean {
  return getSchedule(progress, itemId).waitCount === 0;
}

/** The right answers that would clear every miss. */
export function countRemainingAnswers(progress: TrainerProgress): number {
  return progress.missedItems.reduce(
    (count, id) => count + REQUIRED_RIGHT_COUNT - getSchedule(progress, id).rightCount,
    0,
  );
}

/** Schedules the answered item, and decrements the `waitCount` of every other missed item. */
export function scheduleMisses(progress: TrainerProgress, itemId: string, isRight: boolean): TrainerProgress {
  const entries = progress.missedItems
    .filter((id) => id !== itemId)
    .map((id): [string, MissSchedule] => {
      const { rightCount, waitCount } = getSchedule(progress, id);
      return [id, { rightCount, waitCount: Math.max(0, waitCount - 1) }];
    });
  const rightCount = isRight ? getSchedule(progress, itemId).rightCount + 1 : 0;
  const isStillMissed = progress.missedItems.includes(itemId) && rightCount < REQUIRED_RIGHT_COUNT;
  if (!isRight || isStillMissed) entries.push([itemId, { rightCount, waitCount: MISS_REPEAT_INTERVAL - 1 }]);
  return { ...progress, missedItems: entries.map(([id]) => id), missSchedules: Object.fromEntries(entries) };
}

/** At the last level the count stops at `CLEAN_ROUNDS_PER_LEVEL`. */
export function addCleanRound(trainer: Trainer, progress: TrainerProgress): TrainerProgress {
  const cleanRounds = Math.min(progress.cleanRounds + 1, CLEAN_ROUNDS_PER_LEVEL);
  const isNextLevelOpen = cleanRounds === CLEAN_ROUNDS_PER_LEVEL && progress.level < trainer.levels.length;
  return isNextLevelOpen
    ? { ...progress, level: progress.level + 1, cleanRounds: 0 }
    : { ...progress, cleanRounds };
}

/** `level` must be open. An earlier level than the highest has all its clean rounds. */
export function countCleanRounds(progress: TrainerProgress, level: number): number {
  return level < progress.level ? CLEAN_ROUNDS_PER_LEVEL : progress.cleanRounds;
}
