import { formatCount } from '@/engine/text/formatCount';
import type { TrainerReview } from '@/types/trainers';

const MAX_PAIR_LENGTH = 14;

export function formatReviewTitle({ missCount }: Pick<TrainerReview, 'missCount'>): string {
  return `Review ${formatCount(missCount, 'miss', 'misses')}`;
}

/** "F3, B2 and 2 more". Of long names, only the first is given. */
export function formatMissNames(missNames: string[]): string {
  const shownNames = missNames.slice(0, missNames.slice(0, 2).join('').length > MAX_PAIR_LENGTH ? 1 : 2);
  const otherCount = missNames.length - shownNames.length;
  return otherCount > 0 ? `${shownNames.join(', ')} and ${otherCount} more` : shownNames.join(' and ');
}
