import { formatCount } from '@/engine/text/formatCount';
import type { Round, TrainerReview } from '@/types/trainers';

import { listMissedItems } from './progress';

const MAX_PAIR_LENGTH = 14;
const ASKED_ITEM_LABEL = 'This one';

export function formatReviewTitle({ missCount }: Pick<TrainerReview, 'missCount'>): string {
  return `Review ${formatCount(missCount, 'miss', 'misses')}`;
}

/** "F3, B2 and 2 more". Of long names, only the first is given. */
export function formatMissNames(missNames: string[]): string {
  const shownNames = missNames.slice(0, missNames.slice(0, 2).join('').length > MAX_PAIR_LENGTH ? 1 : 2);
  const otherCount = missNames.length - shownNames.length;
  return otherCount > 0 ? `${shownNames.join(', ')} and ${otherCount} more` : shownNames.join(' and ');
}

/**
 * The names of the misses that recur in `round`. They are sorted, because the order of asking would reveal the
 * next item, and the name of the item being asked is withheld.
 */
export function listMissLabels({ trainer, progress, level, item, itemIndex, results }: Round): string[] {
  const askedName = results.length === itemIndex ? item?.name : undefined;
  const names = new Set(listMissedItems(trainer, progress, level).map(({ name }) => name));
  const otherNames = [...names].filter((name) => name !== askedName).sort();
  return otherNames.length < names.size ? [ASKED_ITEM_LABEL, ...otherNames] : otherNames;
}
