import { TICKS_PER_QUARTER } from '@/engine/score/ticks';

import type { TupletSpan } from '../types';
import { isDottedLength, SHORTEST_TICKS } from './noteValues';

const MIN_DIVISION_COST = 0.6;
const EMPTY_TUPLET_PART_COST = 0.8;
const TUPLETS = [
  { actualCount: 3, normalCount: 2, cost: 1.2 },
  { actualCount: 5, normalCount: 4, cost: 6 },
  { actualCount: 7, normalCount: 4, cost: 9 },
];
/** Two dotted notes in a compound beat are rarer than three plain ones. */
const DUPLET_COST = 1.2;

interface BeatDivision {
  cost: number;
  /** The written tick of each onset. */
  ticks: number[];
  tuplets: TupletSpan[];
}

interface Cell {
  startTick: number;
  durationTicks: number;
  /** Longer than `durationTicks` inside a tuplet. */
  writtenTicks: number;
  onsetTicks: number[];
}

/** Shorter values are harder to read, so they need more evidence. */
function getValueCost(writtenTicks: number): number {
  return Math.max(MIN_DIVISION_COST, TICKS_PER_QUARTER / 4 / writtenTicks);
}

function snapToEdges({ startTick, durationTicks, onsetTicks }: Cell, toleranceTicks: number): BeatDivision {
  const ticks = onsetTicks.map((tick) =>
    tick - startTick < durationTicks / 2 ? startTick : startTick + durationTicks,
  );
  const cost = ticks.reduce(
    (sum, tick, index) => sum + ((tick - onsetTicks[index]) / toleranceTicks) ** 2,
    0,
  );
  return { cost, ticks, tuplets: [] };
}

function divideEqually(
  cell: Cell,
  partCount: number,
  writtenTicks: number,
  toleranceTicks: number,
): BeatDivision {
  const durationTicks = cell.durationTicks / partCount;
  const division: BeatDivision = { cost: getValueCost(writtenTicks), ticks: [], tuplets: [] };
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    const startTick = cell.startTick + partIndex * durationTicks;
    const endTick = partIndex === partCount - 1 ? Infinity : startTick + durationTicks;
    const onsetTicks = cell.onsetTicks.slice(division.ticks.length).filter((tick) => tick < endTick);
    const part = divideCell({ startTick, durationTicks, writtenTicks, onsetTicks }, toleranceTicks);
    division.cost += part.cost;
    division.ticks = division.ticks.concat(part.ticks);
    division.tuplets.push(...part.tuplets);
  }
  return division;
}

function divideAsTuplet(cell: Cell, tuplet: (typeof TUPLETS)[number], toleranceTicks: number): BeatDivision {
  const { actualCount, normalCount } = tuplet;
  const { startTick, durationTicks } = cell;
  const { cost, ticks } = divideEqually(cell, actualCount, durationTicks / normalCount, toleranceTicks);
  let emptyPartCount = 0;
  for (let partIndex = 1; partIndex < actualCount; partIndex++) {
    if (!ticks.includes(startTick + (partIndex * durationTicks) / actualCount)) emptyPartCount++;
  }
  return {
    cost: cost + tuplet.cost + EMPTY_TUPLET_PART_COST * emptyPartCount,
    ticks,
    tuplets: [{ startTick, endTick: startTick + durationTicks, actualCount, normalCount }],
  };
}

function divideCell(cell: Cell, toleranceTicks: number): BeatDivision {
  const { writtenTicks } = cell;
  let best = snapToEdges(cell, toleranceTicks);
  const considerDivision = (division: BeatDivision, extraCost: number = 0): void => {
    if (division.cost + extraCost < best.cost) best = { ...division, cost: division.cost + extraCost };
  };
  if (best.cost <= getValueCost(writtenTicks / 2)) return best;

  const isDotted = isDottedLength(writtenTicks);
  if (isDotted) considerDivision(divideEqually(cell, 3, writtenTicks / 3, toleranceTicks));
  if (writtenTicks % (2 * SHORTEST_TICKS) === 0) {
    considerDivision(divideEqually(cell, 2, writtenTicks / 2, toleranceTicks), isDotted ? DUPLET_COST : 0);
  }
  if (isDotted || writtenTicks !== cell.durationTicks) return best;
  for (const tuplet of TUPLETS) {
    const isWritable = writtenTicks / tuplet.normalCount >= SHORTEST_TICKS;
    if (isWritable && best.cost > tuplet.cost + MIN_DIVISION_COST) {
      considerDivision(divideAsTuplet(cell, tuplet, toleranceTicks));
    }
  }
  return best;
}

/**
 * Quantises the ascending `onsetTicks` of one beat. Of all ways to divide the beat and its parts, it takes
 * the one with the lowest sum of reading difficulty and squared timing error, in units of `toleranceTicks`.
 */
export function divideBeat(
  startTick: number,
  durationTicks: number,
  onsetTicks: number[],
  toleranceTicks: number,
): BeatDivision {
  return divideCell({ startTick, durationTicks, writtenTicks: durationTicks, onsetTicks }, toleranceTicks);
}
