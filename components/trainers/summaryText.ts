import { CLEAN_ROUNDS_PER_LEVEL } from '@/engine/trainers/progress';
import { CLEAN_RIGHT_COUNT, isRoundClean, ROUND_ITEM_COUNT } from '@/engine/trainers/round';
import type { Round } from '@/types/trainers';

interface SummaryText {
  title: string;
  message: string;
}

export const LEVEL_RULE_TEXT = `${CLEAN_ROUNDS_PER_LEVEL} rounds with ${CLEAN_RIGHT_COUNT} of ${ROUND_ITEM_COUNT} right open the next level.`;

function describeCleanRound({ trainer, level, progress, hasOpenedLevel }: Round): SummaryText {
  if (hasOpenedLevel) {
    return {
      title: `Level ${progress.level} is open`,
      message: `${trainer.levels[progress.level - 1].summary}.`,
    };
  }
  const title = 'Clean round';
  if (level < progress.level)
    return { title, message: `Level ${progress.level} is waiting when you are ready.` };
  const remainingCount = CLEAN_ROUNDS_PER_LEVEL - progress.cleanRounds;
  if (remainingCount === 0) return { title, message: 'You have finished every level of this trainer.' };
  const goal = level < trainer.levels.length ? `open level ${level + 1}` : 'finish the last level';
  return { title, message: `${remainingCount} more to ${goal}.` };
}

export function describeRound(round: Round): SummaryText {
  if (round.isReview) {
    return round.progress.missedItems.length === 0
      ? { title: 'Misses cleared', message: 'You answered each of them right twice.' }
      : { title: 'Review finished', message: 'The rest will come back in your next round.' };
  }
  if (isRoundClean(round)) return describeCleanRound(round);
  return {
    title: 'Round finished',
    message: `A clean round needs ${CLEAN_RIGHT_COUNT} of ${ROUND_ITEM_COUNT} right first time.`,
  };
}
