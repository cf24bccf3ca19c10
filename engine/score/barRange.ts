import type { BarRange, Score, ScoreExcerpt } from '@/types/score';

export function getWholeRange(score: Score): BarRange {
  return { firstBarIndex: 0, lastBarIndex: score.bars.length - 1 };
}

export function countBars({ firstBarIndex, lastBarIndex }: BarRange): number {
  return lastBarIndex - firstBarIndex + 1;
}

export function isBarInRange(barIndex: number, range: BarRange): boolean {
  return barIndex >= range.firstBarIndex && barIndex <= range.lastBarIndex;
}

export function areRangesEqual(first?: BarRange, second?: BarRange): boolean {
  return first?.firstBarIndex === second?.firstBarIndex && first?.lastBarIndex === second?.lastBarIndex;
}

export function sliceExcerpt({ staffCount, bars }: ScoreExcerpt, range: BarRange): ScoreExcerpt {
  return { staffCount, bars: bars.filter(({ index }) => isBarInRange(index, range)) };
}
