import type { BarRange } from '@/types/score';

import { type Boundary, MOVEMENT_LEVEL } from './boundaries';

/** Phrases group into periods of these lengths. */
const PERIOD_BAR_COUNTS = [4, 8, 16];
const MAX_FIRST_JOIN_PHRASE_COUNT = 3;
/** Between the first joins and the sections, each join holds at least this many times the phrases of the last. */
const MIN_GROWTH_RATIO = 3;

/** Consecutive phrases that are played together once the last of them is learned. */
export interface Join {
  firstPhraseIndex: number;
  lastPhraseIndex: number;
  isSection: boolean;
}

/** Divides the phrases recursively at their strongest boundaries. A join follows every join that it contains. */
export function findJoins(phrases: BarRange[], boundaries: Boundary[]): Join[] {
  const joins: Join[] = [];
  // Silent bars between two phrases belong to neither, so the boundary is the strongest among them.
  const phraseEnds = phrases.map(({ lastBarIndex }, index) =>
    boundaries
      .slice(lastBarIndex, phrases[index + 1]?.firstBarIndex)
      .reduce((best, boundary) => (boundary.level > best.level ? boundary : best)),
  );

  function chooseSplitIndex(first: number, last: number): number {
    const start = phraseEnds[first - 1]?.position ?? 0;
    const length = phraseEnds[last].position - start;
    const getSplitScore = (index: number): number => {
      const { level, strength, position } = phraseEnds[index];
      const isolationCost = last - first >= 3 && (index === first || index === last - 1) ? 5 : 0;
      const imbalanceCost = 10 * Math.abs((position - start) / length - 0.5);
      const periodBonus = PERIOD_BAR_COUNTS.filter(
        (count) => Math.round(position - start) % count === 0,
      ).length;
      return level * 100 + strength + periodBonus - imbalanceCost - isolationCost;
    };
    let bestIndex = first;
    for (let index = first + 1; index < last; index++)
      if (getSplitScore(index) > getSplitScore(bestIndex)) bestIndex = index;
    return bestIndex;
  }

  /** Returns the phrase count of the largest join that was added, or 1. */
  function addJoins(first: number, last: number): number {
    if (first === last) return 1;
    const phraseCount = last - first + 1;
    const splitIndex = chooseSplitIndex(first, last);
    const innerLevel = phraseEnds[splitIndex].level;
    const outerLevel = Math.min(phraseEnds[first - 1]?.level ?? MOVEMENT_LEVEL, phraseEnds[last].level);
    const isFirstJoin = phraseCount <= MAX_FIRST_JOIN_PHRASE_COUNT && innerLevel === 0;
    const innerCount = isFirstJoin
      ? 0
      : Math.max(addJoins(first, splitIndex), addJoins(splitIndex + 1, last));
    const isSection = outerLevel > innerLevel;
    const isLargeStep = innerLevel < MOVEMENT_LEVEL && phraseCount >= innerCount * MIN_GROWTH_RATIO;
    if (!isSection && !isLargeStep && phraseCount < phrases.length) return innerCount;
    joins.push({ firstPhraseIndex: first, lastPhraseIndex: last, isSection });
    return phraseCount;
  }

  addJoins(0, phrases.length - 1);
  return joins;
}
