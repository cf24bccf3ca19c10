import type { Meter } from '@/types/score';

interface MeterOption {
  meter: Meter;
  /** The first is the default. */
  groupings: number[][];
}

function createOption(beatCount: number, beatValue: number, ...groupings: string[]): MeterOption {
  return { meter: { beatCount, beatValue }, groupings: groupings.map((text) => text.split('+').map(Number)) };
}

export const METER_OPTIONS: readonly MeterOption[] = [
  createOption(2, 4, '1+1'),
  createOption(3, 4, '1+1+1'),
  createOption(4, 4, '1+1+1+1'),
  createOption(5, 4, '1+1+1+1+1'),
  createOption(6, 4, '1+1+1+1+1+1', '3+3'),
  createOption(7, 4, '1+1+1+1+1+1+1'),
  createOption(3, 8, '1+1+1', '3'),
  createOption(5, 8, '2+3', '3+2'),
  createOption(6, 8, '3+3'),
  createOption(7, 8, '2+2+3', '2+3+2', '3+2+2'),
  createOption(8, 8, '3+3+2', '3+2+3', '2+3+3'),
  createOption(9, 8, '3+3+3', '2+2+2+3'),
  createOption(10, 8, '3+3+2+2', '2+2+3+3', '2+3+2+3'),
  createOption(11, 8, '2+2+2+2+3', '2+2+3+2+2', '3+3+3+2'),
  createOption(12, 8, '3+3+3+3'),
];

/** The index of `meter` in `METER_OPTIONS`, or 0 for a meter that is not offered. */
export function findMeterIndex({ beatCount, beatValue }: Meter): number {
  const index = METER_OPTIONS.findIndex(
    ({ meter }) => meter.beatCount === beatCount && meter.beatValue === beatValue,
  );
  return Math.max(0, index);
}

export function hasUnequalBeats(beatGroups: readonly number[]): boolean {
  return beatGroups.some((unitCount) => unitCount !== beatGroups[0]);
}

/** The clicks per beat that divide every beat of the bar evenly. */
export function getSubdivisions(beatGroups: readonly number[]): number[] {
  if (hasUnequalBeats(beatGroups)) return [1, 2, 4];
  return beatGroups[0] === 3 ? [1, 2, 3, 6] : [1, 2, 3, 4];
}

export function formatGrouping(beatGroups: readonly number[]): string {
  if (beatGroups.every((unitCount) => unitCount === 1)) return `In ${beatGroups.length}`;
  return beatGroups.length === 1 ? 'In 1' : beatGroups.join('+');
}
