import { computeSum } from '@/engine/math/statistics';
import type { Bar, Hand } from '@/types/score';

import { type Challenge, findChallenges } from './challenges';
import { type BarOnsets, listBarOnsets, type Onset } from './onsets';

export interface BarAnalysis extends BarOnsets {
  challenges: Challenge[];
  /** The sum of the weights of `challenges`, by hand and in all. */
  difficulty: Record<Hand | 'total', number>;
  /** The index of the first bar with the same notes, in each hand and in both. A new bar has its own index. */
  firstOccurrence: Record<Hand | 'both', number>;
  /** The index of the first bar with the same rhythm in both hands. */
  firstRhythmOccurrence: number;
}

function formatNotes(onsets: Onset[]): string {
  return onsets.map(({ tick, notes }) => `${tick}:${notes.map(({ pitch }) => pitch).join()}`).join(' ');
}

function formatRhythm(onsets: Onset[]): string {
  return onsets.map(({ tick }) => tick).join();
}

function sumWeights(challenges: Challenge[], hand?: Hand): number {
  return computeSum(challenges.map((challenge) => (!hand || challenge.hand === hand ? challenge.weight : 0)));
}

export function analyzeBars(bars: Bar[]): BarAnalysis[] {
  const firstIndexes = new Map<string, number>();
  return listBarOnsets(bars).map((barOnsets, barIndex, allBars) => {
    function getFirstIndex(signature: string): number {
      const firstIndex = firstIndexes.get(signature) ?? barIndex;
      firstIndexes.set(signature, firstIndex);
      return firstIndex;
    }
    const { R, L } = barOnsets.onsets;
    const rightIndex = getFirstIndex(`R ${formatNotes(R)}`);
    const leftIndex = getFirstIndex(`L ${formatNotes(L)}`);
    const challenges = findChallenges(barOnsets, allBars[barIndex - 1]);
    return {
      ...barOnsets,
      challenges,
      difficulty: {
        R: sumWeights(challenges, 'R'),
        L: sumWeights(challenges, 'L'),
        total: sumWeights(challenges),
      },
      firstOccurrence: {
        R: rightIndex,
        L: leftIndex,
        both: getFirstIndex(`both ${rightIndex} ${leftIndex}`),
      },
      firstRhythmOccurrence: getFirstIndex(`rhythm ${formatRhythm(R)} | ${formatRhythm(L)}`),
    };
  });
}
