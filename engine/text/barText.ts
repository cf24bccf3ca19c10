import type { Bar, BarRange } from '@/types/score';

const PICKUP_NUMBER = 0;

/** "Bar 7" or "Pickup". */
export function formatBarLabel({ number }: Pick<Bar, 'number'>): string {
  return number === PICKUP_NUMBER ? 'Pickup' : `Bar ${number}`;
}

/** "bars 5–8", from printed numbers. Pianists count a pickup with bar 1. */
export function formatBarNumbers(firstNumber: number, lastNumber: number): string {
  const shownNumber = Math.max(firstNumber, 1);
  return shownNumber === Math.max(lastNumber, 1) ? `bar ${shownNumber}` : `bars ${shownNumber}–${lastNumber}`;
}

/** "bars 7–8", or "the pickup" when the range holds nothing else. `bars` is the whole piece. */
export function formatBarRange({ firstBarIndex, lastBarIndex }: BarRange, bars: Bar[]): string {
  const [firstNumber, lastNumber] = [bars[firstBarIndex].number, bars[lastBarIndex].number];
  if (firstNumber === PICKUP_NUMBER && lastNumber === PICKUP_NUMBER) return 'the pickup';
  return formatBarNumbers(firstNumber, lastNumber);
}
