import type { Bar, BarRange, Score } from '@/types/score';
import type { Timeline } from '@/types/timeline';

function getLastVoltaPassNumber(bar: Bar): number {
  return Math.max(...(bar.volta?.passes ?? []));
}

/** Whether the range enters the endings from the bar before them and reaches a later ending than this bar's. */
function isSkippedEnding(bars: Bar[], barIndex: number, range: BarRange): boolean {
  if (!bars[barIndex].volta) return false;
  if (bars.slice(range.firstBarIndex, barIndex).every((bar) => bar.volta)) return false;
  for (let index = barIndex + 1; index <= range.lastBarIndex && bars[index].volta; index++) {
    if (getLastVoltaPassNumber(bars[index]) > getLastVoltaPassNumber(bars[barIndex])) return true;
  }
  return false;
}

/** The whole piece takes its repeats. A range is played once through, by the last ending that it holds. */
export function getBarOrder(score: Score, range?: BarRange): number[] {
  if (!range) return score.playOrder;
  const { firstBarIndex, lastBarIndex } = range;
  if (firstBarIndex < 0 || lastBarIndex < firstBarIndex || lastBarIndex >= score.bars.length) {
    throw new RangeError(`barRange ${firstBarIndex}..${lastBarIndex} is outside 0..${score.bars.length - 1}`);
  }
  return score.bars
    .slice(firstBarIndex, lastBarIndex + 1)
    .map((bar) => bar.index)
    .filter((barIndex) => !isSkippedEnding(score.bars, barIndex, range));
}

/** The pass through the written bar `barIndex` that is nearest to `playedBarIndex`, if the timeline has one. */
export function findNearestPlayedBarIndex(
  timeline: Timeline,
  barIndex: number,
  playedBarIndex: number,
): number | undefined {
  const getDistance = (index: number): number => Math.abs(index - playedBarIndex);
  return timeline.bars
    .flatMap((bar, index) => (bar.barIndex === barIndex ? [index] : []))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
