import { computeSum } from '@/engine/math/statistics';
import type { Bar, Hand } from '@/types/score';
import type { Task } from '@/types/task';

import { type DifficultyFactor, findDifficultyFactors } from './difficultyFactors';
import { type BarOnsets, collectBarOnsets, type Onset } from './onsets';

export interface BarAnalysis extends BarOnsets {
  factors: DifficultyFactor[];
  /** The sum of the weights of `factors`, by hand and in all. */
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

function sumWeights(factors: DifficultyFactor[], hand?: Hand): number {
  return computeSum(factors.map((factor) => (!hand || factor.hand === hand ? factor.weight : 0)));
}

export function* analyzeBars(bars: Bar[]): Task<BarAnalysis[]> {
  const firstIndexes = new Map<string, number>();
  const analyses: BarAnalysis[] = [];

  function getFirstIndex(signature: string): number {
    const firstIndex = firstIndexes.get(signature) ?? analyses.length;
    firstIndexes.set(signature, firstIndex);
    return firstIndex;
  }

  for (const barOnsets of yield* collectBarOnsets(bars)) {
    yield;
    const { R, L } = barOnsets.onsets;
    const rightIndex = getFirstIndex(`R ${formatNotes(R)}`);
    const leftIndex = getFirstIndex(`L ${formatNotes(L)}`);
    const factors = findDifficultyFactors(barOnsets, analyses.at(-1));
    analyses.push({
      ...barOnsets,
      factors,
      difficulty: {
        R: sumWeights(factors, 'R'),
        L: sumWeights(factors, 'L'),
        total: sumWeights(factors),
      },
      firstOccurrence: {
        R: rightIndex,
        L: leftIndex,
        both: getFirstIndex(`both ${rightIndex} ${leftIndex}`),
      },
      firstRhythmOccurrence: getFirstIndex(`rhythm ${formatRhythm(R)} | ${formatRhythm(L)}`),
    });
  }
  return analyses;
}
