import type { Meter } from '@/types/score';

import { TICKS_PER_QUARTER, TICKS_PER_WHOLE } from './ticks';

function isCompoundMeter({ beatCount, beatValue }: Meter): boolean {
  return beatCount > 3 && beatCount % 3 === 0 && beatValue >= 4;
}

/** The number of `beatValue` units in each felt beat: [1, 1, 1] for 3/4, [3, 3] for 6/8, [2, 2, 3] for 7/8. */
export function getBeatGroups(meter: Meter): number[] {
  const { beatCount, beatValue } = meter;
  if (isCompoundMeter(meter)) return new Array<number>(beatCount / 3).fill(3);
  if (beatValue < 8 || beatCount < 5) return new Array<number>(beatCount).fill(1);
  const groups = new Array<number>(Math.floor(beatCount / 2)).fill(2);
  groups[groups.length - 1] += beatCount % 2;
  return groups;
}

/** The length in ticks of each felt beat of a full bar. */
export function getBeatDurations(meter: Meter): number[] {
  return getBeatGroups(meter).map((unitCount) => Math.round((unitCount * TICKS_PER_WHOLE) / meter.beatValue));
}

/** Converts quarter notes per minute to felt beats per minute, which is the tempo that users see. */
export function convertToBeatBpm(quarterBpm: number, meter: Meter): number {
  return (quarterBpm * TICKS_PER_QUARTER) / getBeatDurations(meter)[0];
}

export function formatMeter({ beatCount, beatValue }: Meter): string {
  return `${beatCount}/${beatValue}`;
}
