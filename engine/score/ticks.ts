import { MS_PER_MINUTE } from '@/engine/math/time';
import type { Meter, NoteValue, Tuplet } from '@/types/score';

/** Divisible by 64, 9, 5 and 7, so 256th notes and the common tuplets are whole numbers of ticks. */
export const TICKS_PER_QUARTER = 20160;
export const TICKS_PER_EIGHTH = TICKS_PER_QUARTER / 2;
export const TICKS_PER_WHOLE = 4 * TICKS_PER_QUARTER;

export function getValueTicks(
  value: NoteValue,
  dotCount: number = 0,
  tuplet?: Pick<Tuplet, 'actualCount' | 'normalCount'>,
): number {
  const dottedTicks = (TICKS_PER_WHOLE / value) * (2 - 2 ** -dotCount);
  return Math.round(tuplet ? (dottedTicks * tuplet.normalCount) / tuplet.actualCount : dottedTicks);
}

export function getMeterTicks(meter: Meter): number {
  return Math.round((meter.beatCount * TICKS_PER_WHOLE) / meter.beatValue);
}

export function convertTicksToMs(ticks: number, quarterBpm: number): number {
  return (ticks * MS_PER_MINUTE) / (quarterBpm * TICKS_PER_QUARTER);
}
