import { roundToMultiple } from '@/engine/math/rounding';
import { computeMedian } from '@/engine/math/statistics';
import { clampTempo, TEMPO_STEP_PCT } from '@/engine/playback/tools';
import { countBars } from '@/engine/score/barRange';
import type { BarScores } from '@/types/grading';
import type { BarRange } from '@/types/score';

import { GOOD_SCORE } from './scoreBands';

const MAX_BAR_COUNT = 4;
/** A bar of `GOOD_SCORE` or more is still selected when it is this far below the median. */
const MIN_SCORE_DROP = 10;
const PRACTICE_TEMPO_RATIO = 0.7;

/** No region has a lower mean than the lowest bar, so this is the first longest sequence of lowest bars. */
function findWeakestRegion(barScores: BarScores, minimum: number): BarRange {
  let weakestRange = { firstBarIndex: 0, lastBarIndex: -1 };
  let barCount = 0;
  barScores.forEach((score, barIndex) => {
    barCount = score === minimum ? Math.min(barCount + 1, MAX_BAR_COUNT) : 0;
    if (barCount > countBars(weakestRange)) {
      weakestRange = { firstBarIndex: barIndex - barCount + 1, lastBarIndex: barIndex };
    }
  });
  return weakestRange;
}

/** The weakest region, extended over its weak neighbours. `undefined` when no bar needs practice. */
export function findPracticeRange(barScores: BarScores): BarRange | undefined {
  const scores = barScores.filter((score) => score !== null);
  const minimum = scores.reduce((lowest, score) => Math.min(lowest, score), Infinity);
  const median = computeMedian(scores);
  if (scores.length === 0 || (minimum >= GOOD_SCORE && median - minimum < MIN_SCORE_DROP)) return undefined;
  const threshold = (minimum + median) / 2;
  const range = findWeakestRegion(barScores, minimum);
  while (countBars(range) < MAX_BAR_COUNT) {
    const previousScore = barScores[range.firstBarIndex - 1] ?? Infinity;
    const nextScore = barScores[range.lastBarIndex + 1] ?? Infinity;
    if (Math.min(previousScore, nextScore) >= threshold) break;
    if (previousScore <= nextScore) range.firstBarIndex--;
    else range.lastBarIndex++;
  }
  return range;
}

/** The tempo at which to loop weak bars that were played at `tempoPct`. */
export function getPracticeTempo(tempoPct: number): number {
  return clampTempo(roundToMultiple(tempoPct * PRACTICE_TEMPO_RATIO, TEMPO_STEP_PCT));
}
