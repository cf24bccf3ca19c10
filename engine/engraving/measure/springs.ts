import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { Bar } from '@/types/score';

import type { Column, Spring } from './model';

/** The smallest factor by which a system may compress its natural spacing. */
export const MIN_STRETCH = 0.7;
export const BAR_START_SPACE = 130;
const BAR_LINE_GAP = 70;
const COLUMN_GAP = 34;
/** The gap after a note that starts a tie. */
const TIE_LENGTH = 110;
/** The space after a note is a power of its length in quarter notes, so doubling the length adds about half. */
const DURATION_SPACE = { base: 90, perQuarter: 280, exponent: 0.65 };

/** The natural distance from a note of this length to the next: 3.7 staff spaces for a quarter note. */
export function getDurationSpace(durationTicks: number): number {
  const { base, perQuarter, exponent } = DURATION_SPACE;
  return base + perQuarter * (durationTicks / TICKS_PER_QUARTER) ** exponent;
}

export function getSpringLength(spring: Spring, stretch: number): number {
  return Math.round(Math.max(spring.minimum, spring.natural * stretch));
}

export function getTotalLength(springs: readonly Spring[], stretch: number): number {
  let length = 0;
  for (const spring of springs) length += getSpringLength(spring, stretch);
  return length;
}

/** Each column takes its share of the shortest note that is sounding, which keeps cross-rhythms even. */
function getNaturalSpaces(bar: Bar, columns: Column[]): number[] {
  const soundingByVoice = new Map<number, { endTick: number; durationTicks: number }>();
  return columns.map(({ tick, chords }, index) => {
    for (const { chord, voiceId } of chords) {
      const { durationTicks } = chord;
      if (durationTicks > 0) soundingByVoice.set(voiceId, { endTick: tick + durationTicks, durationTicks });
    }
    const deltaTicks = (columns[index + 1]?.tick ?? bar.durationTicks) - tick;
    if (deltaTicks <= 0) return 0;
    let shortestTicks = Infinity;
    soundingByVoice.forEach(({ endTick, durationTicks }) => {
      if (endTick > tick && durationTicks < shortestTicks) shortestTicks = durationTicks;
    });
    const referenceTicks = shortestTicks === Infinity ? deltaTicks : Math.max(deltaTicks, shortestTicks);
    return (getDurationSpace(referenceTicks) * deltaTicks) / referenceTicks;
  });
}

function getTrailingGap({ chords }: Column, staff: number): number {
  for (const { heads } of chords) {
    for (const head of heads) if (head.note.isTieStart && head.staff === staff) return TIE_LENGTH;
  }
  return COLUMN_GAP;
}

/** The minimums keep the elements of each staff apart at `MIN_STRETCH`, and therefore at any greater stretch. */
export function createSprings(bar: Bar, columns: Column[]): Spring[] {
  const naturals = [BAR_START_SPACE * 0.75, ...getNaturalSpaces(bar, columns)];
  const freeXs = [BAR_LINE_GAP, BAR_LINE_GAP];
  let x = 0;
  return naturals.map((natural, index) => {
    const column: Column | undefined = columns[index];
    const leftExtents = column?.leftExtents ?? [BAR_LINE_GAP - COLUMN_GAP, BAR_LINE_GAP - COLUMN_GAP];
    const minimum = Math.max(
      index === 0 ? BAR_START_SPACE : natural * MIN_STRETCH,
      freeXs[0] + leftExtents[0] - x,
      freeXs[1] + leftExtents[1] - x,
    );
    x += minimum;
    for (let staff = 0; column && staff < 2; staff++) {
      freeXs[staff] = Math.max(freeXs[staff], x + column.rightExtents[staff] + getTrailingGap(column, staff));
    }
    return { natural, minimum };
  });
}

/** The stretch at which the springs add up to `length`. Each round fixes the springs that are at their minimum. */
export function solveStretch(springs: readonly Spring[], length: number): number {
  let stretch = Infinity;
  for (;;) {
    let fixedLength = 0;
    let naturalLength = 0;
    for (const { natural, minimum } of springs) {
      if (natural > 0 && natural * stretch > minimum) naturalLength += natural;
      else fixedLength += minimum;
    }
    const nextStretch = (length - fixedLength) / naturalLength;
    if (!(nextStretch > MIN_STRETCH)) return MIN_STRETCH;
    if (nextStretch >= stretch) return stretch;
    stretch = nextStretch;
  }
}
