import type { BarRange } from '@/types/score';

import type { BarAnalysis } from './analyzeBars';
import type { Boundary } from './boundaries';

/** Keeps the plan of the longest piece that can be imported within one stored record. */
const MAX_PHRASE_COUNT = 400;
const MAX_PHRASE_BAR_COUNT = 8;
/** The cost of a phrase by its length in full bars. */
const LENGTH_COSTS = [20, 8, 2, 2.5, 0, 2, 1.8, 2.8, 1.2];
const ROUNDING_MARGIN = 0.01;
const CUT_COST = 1.5;
const SECTION_CROSSING_COST = 6;
/** The workload of a phrase is its difficulty multiplied by its duration in seconds. */
const MAX_TARGET_WORKLOAD = 32;
const MIN_TARGET_WORKLOAD = 5;
const KNOWN_BAR_WORKLOAD_RATIO = 0.5;

function getWorkload({ bar, difficulty, durationMs, firstOccurrence }: BarAnalysis): number {
  const isKnown = bar.index - firstOccurrence.both >= MAX_PHRASE_BAR_COUNT;
  return ((difficulty.total * durationMs) / 1000) * (isKnown ? KNOWN_BAR_WORKLOAD_RATIO : 1);
}

function getWorkloadCost(workload: number): number {
  const excess = Math.max(0, workload / MAX_TARGET_WORKLOAD - 1);
  return 3 * excess ** 2 + 2 * Math.max(0, 1 - workload / MIN_TARGET_WORKLOAD);
}

/** A range that held two endings would be played by the later one only. */
function isEndOfEarlyEnding(bars: BarAnalysis[], barIndex: number): boolean {
  return bars[barIndex].bar.volta !== undefined && bars[barIndex + 1]?.bar.volta?.isStart === true;
}

function getLengthCost(bars: BarAnalysis[], boundaries: Boundary[], first: number, last: number): number {
  // A last ending may stand alone, since its chapter starts from the phrase before.
  if (first > 0 && isEndOfEarlyEnding(bars, first - 1) && bars[last].bar.volta?.end) return 0;
  const length = boundaries[last].position - (boundaries[first - 1]?.position ?? 0);
  const barCount = bars[first].bar.isPickup ? Math.floor(length + ROUNDING_MARGIN) : Math.round(length);
  return LENGTH_COSTS[barCount] ?? LENGTH_COSTS[0];
}

/** The minimum-cost division of all bars into phrases, by dynamic programming over the last bar of each. */
function chooseRanges(bars: BarAnalysis[], boundaries: Boundary[]): BarRange[] {
  const totalCosts = [0];
  const firstBarIndexes: number[] = [];
  bars.forEach((_, lastBarIndex) => {
    let bestCost = Infinity;
    let workload = 0;
    let crossingCost = 0;
    for (let first = lastBarIndex; first >= Math.max(0, lastBarIndex - MAX_PHRASE_BAR_COUNT); first--) {
      if (first < lastBarIndex && isEndOfEarlyEnding(bars, first)) break;
      if (first < lastBarIndex) crossingCost += boundaries[first].level * SECTION_CROSSING_COST;
      workload += getWorkload(bars[first]);
      const lengthCost = getLengthCost(bars, boundaries, first, lastBarIndex);
      const cost = totalCosts[first] + lengthCost + getWorkloadCost(workload) + crossingCost;
      if (cost < bestCost) [bestCost, firstBarIndexes[lastBarIndex]] = [cost, first];
    }
    totalCosts.push(bestCost + CUT_COST - boundaries[lastBarIndex].strength);
  });
  const ranges: BarRange[] = [];
  for (
    let lastBarIndex = bars.length - 1;
    lastBarIndex >= 0;
    lastBarIndex = firstBarIndexes[lastBarIndex] - 1
  ) {
    ranges.push({ firstBarIndex: firstBarIndexes[lastBarIndex], lastBarIndex });
  }
  return ranges.reverse();
}

/** Music that is already learned needs no short phrases, so two such ranges become one where they fit. */
function mergeKnownRanges(ranges: BarRange[], bars: BarAnalysis[], boundaries: Boundary[]): BarRange[] {
  const mergedRanges: BarRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    const union = { ...range, firstBarIndex: previous?.firstBarIndex ?? 0 };
    const unionBars = previous && boundaries[previous.lastBarIndex].level === 0 ? sliceBars(bars, union) : [];
    const isKnown = unionBars.every(
      ({ bar, firstOccurrence }) => !bar.volta && firstOccurrence.both < union.firstBarIndex,
    );
    if (unionBars.length > 0 && unionBars.length <= MAX_PHRASE_BAR_COUNT && isKnown)
      mergedRanges.splice(-1, 1, union);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Merges neighbours into equal groups when there are more than `MAX_PHRASE_COUNT` ranges. */
function limitRangeCount(ranges: BarRange[]): BarRange[] {
  const groupSize = Math.ceil(ranges.length / MAX_PHRASE_COUNT);
  return Array.from({ length: Math.ceil(ranges.length / groupSize) }, (_, groupIndex) => ({
    firstBarIndex: ranges[groupIndex * groupSize].firstBarIndex,
    lastBarIndex: ranges[Math.min(ranges.length, (groupIndex + 1) * groupSize) - 1].lastBarIndex,
  }));
}

export function sliceBars(bars: BarAnalysis[], { firstBarIndex, lastBarIndex }: BarRange): BarAnalysis[] {
  return bars.slice(firstBarIndex, lastBarIndex + 1);
}

/** From the first to the last of `bars`, which must not be empty. */
export function getBarRange(bars: BarAnalysis[]): BarRange {
  return { firstBarIndex: bars[0].bar.index, lastBarIndex: bars[bars.length - 1].bar.index };
}

/** Consecutive ranges that cover every bar with notes. None starts or ends with a silent bar. */
export function findPhrases(bars: BarAnalysis[], boundaries: Boundary[]): BarRange[] {
  const ranges = mergeKnownRanges(chooseRanges(bars, boundaries), bars, boundaries);
  return limitRangeCount(ranges).flatMap((range) => {
    const soundingBars = sliceBars(bars, range).filter(({ hasNotes }) => hasNotes);
    return soundingBars.length > 0 ? [getBarRange(soundingBars)] : [];
  });
}
