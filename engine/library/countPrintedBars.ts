import type { Bar } from '@/types/score';

function countBarsAdded(number: number, previousNumber: number | undefined): number {
  const isNewSequence = previousNumber === undefined || number < previousNumber;
  return isNewSequence ? Math.min(number, 1) : number - previousNumber;
}

/**
 * The bar count that users see, which is the last printed number of a piece numbered from 1. A pickup (number 0)
 * and the second half of a split bar add nothing, and movements that each restart their numbers are summed.
 */
export function countPrintedBars(bars: Pick<Bar, 'number'>[]): number {
  const barCount = bars.reduce(
    (sum, { number }, index) => sum + countBarsAdded(number, bars[index - 1]?.number),
    0,
  );
  return Math.max(barCount, 1);
}
