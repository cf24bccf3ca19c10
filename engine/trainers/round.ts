import { createRandom, shuffleItems } from '@/engine/math/random';
import type { Round, RoundOptions, Trainer, TrainerItem, TrainerProgress } from '@/types/trainers';

import { addCleanRound, countRemainingAnswers, isMissDue, listMissedItems, scheduleMisses } from './progress';

export const ROUND_ITEM_COUNT = 20;
/** 95% of a round. */
export const CLEAN_RIGHT_COUNT = 19;

function shuffleLevel({ trainer, level, seed, results }: Round): TrainerItem[] {
  const items = trainer.levels[level - 1].listItems();
  const groupSize = trainer.groupSize ?? 1;
  const groups = Array.from({ length: items.length / groupSize }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
  return shuffleItems(createRandom(seed + results.length), groups).flat();
}

/** A review has as many items as would clear its misses, so each new miss lengthens it. */
export function getItemCount({ isReview, results, progress }: Round): number {
  return isReview
    ? Math.min(results.length + countRemainingAnswers(progress), ROUND_ITEM_COUNT)
    : ROUND_ITEM_COUNT;
}

/** Moves on to a missed item that is due, or else to the next queued item. */
export function advanceRound(round: Round): Round {
  const { trainer, progress, level, isReview, results } = round;
  const nextRound = { ...round, itemIndex: results.length };
  if (results.length >= getItemCount(round)) return { ...nextRound, item: undefined };

  const missedItems = listMissedItems(trainer, progress, level);
  const dueItem = missedItems.find(({ id }) => isReview || isMissDue(progress, id));
  if (dueItem) return { ...nextRound, item: dueItem };

  const isEligible = ({ id }: TrainerItem): boolean =>
    id !== round.item?.id && !progress.missedItems.includes(id);
  const items = round.queuedItems.some(isEligible) ? round.queuedItems : shuffleLevel(round);
  const index = items.findIndex(isEligible);
  if (index < 0) return { ...nextRound, item: missedItems[0] };
  return { ...nextRound, item: items[index], queuedItems: items.slice(index + 1) };
}

export function startRound(trainer: Trainer, progress: TrainerProgress, options: RoundOptions): Round {
  const emptyRound = { queuedItems: [], item: undefined, itemIndex: 0, results: [], hasOpenedLevel: false };
  return advanceRound({ ...options, ...emptyRound, trainer, progress });
}

export function countRightAnswers({ results }: Round): number {
  return results.filter(Boolean).length;
}

export function isRoundClean(round: Round): boolean {
  return (
    !round.isReview &&
    round.results.length === ROUND_ITEM_COUNT &&
    countRightAnswers(round) >= CLEAN_RIGHT_COUNT
  );
}

/** Records the first attempt at the current item, which stays current. Later attempts change nothing. */
export function recordResult(round: Round, isRight: boolean): Round {
  if (!round.item || round.results.length > round.itemIndex) return round;
  const answeredRound = {
    ...round,
    results: [...round.results, isRight],
    progress: scheduleMisses(round.progress, round.item.id, isRight),
  };
  if (!isRoundClean(answeredRound) || round.level !== round.progress.level) return answeredRound;
  const progress = addCleanRound(round.trainer, answeredRound.progress);
  return { ...answeredRound, progress, hasOpenedLevel: progress.level > round.level };
}

/** The right answers since the last miss. */
export function getStreak({ results }: Round): number {
  return results.length - 1 - results.lastIndexOf(false);
}

export function getBestStreak({ results }: Round): number {
  let streak = 0;
  let bestStreak = 0;
  for (const isRight of results) {
    streak = isRight ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}
