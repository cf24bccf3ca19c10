import type { Bar } from '@/types/score';

import type { BarlineEvent } from './events';
import type { TimedPart } from './partBar';

type Ending = NonNullable<BarlineEvent['ending']>;

function addBarline(bars: Bar[], barIndex: number, barline: BarlineEvent): void {
  const barBefore: Bar | undefined = bars[barline.isLeft ? barIndex - 1 : barIndex];
  // Some exporters omit the location of a start-repeat sign, so it belongs to its own bar on either side.
  if (barline.isRepeatStart) bars[barIndex].isRepeatStart = true;
  if (!barBefore) return;
  if (barline.repeatCount) barBefore.repeatCount ??= barline.repeatCount;
  else if (barline.style && !barline.isRepeatStart) barBefore.endBarline ??= barline.style;
}

function isStopOf(ending: Ending, passes: number[]): boolean {
  return ending.type !== 'start' && (ending.passes.length === 0 || ending.passes[0] === passes[0]);
}

/** A first ending runs to its repeat sign, even where its bracket is drawn shorter or never closed. */
function findVoltaEndIndex(
  bars: Bar[],
  endingsByBar: Ending[][],
  startIndex: number,
  passes: number[],
): number {
  const isFirst = passes.includes(1);
  let stopIndex: number | undefined;
  let repeatIndex: number | undefined;
  for (let barIndex = startIndex; barIndex < bars.length; barIndex++) {
    if (endingsByBar[barIndex].some((ending) => isStopOf(ending, passes))) stopIndex ??= barIndex;
    if (bars[barIndex].repeatCount) repeatIndex ??= barIndex;
    const nextStart = endingsByBar[barIndex + 1]?.find(({ type }) => type === 'start');
    if (!nextStart) continue;
    if (repeatIndex === barIndex && !nextStart.passes.includes(1)) return barIndex;
    break;
  }
  return stopIndex ?? (isFirst ? repeatIndex : undefined) ?? startIndex;
}

function addVoltas(bars: Bar[], endingsByBar: Ending[][]): void {
  endingsByBar.forEach((endings, startIndex) => {
    const start = endings.find(({ type }) => type === 'start');
    if (!start) return;
    const previousPasses = bars[startIndex - 1]?.volta?.passes ?? [];
    const passes = start.passes.length > 0 ? start.passes : [Math.max(0, ...previousPasses) + 1];
    const endIndex = findVoltaEndIndex(bars, endingsByBar, startIndex, passes);
    const isClosed = bars[endIndex].repeatCount || endingsByBar[endIndex].some(({ type }) => type === 'stop');
    for (let barIndex = startIndex; barIndex <= endIndex; barIndex++) {
      bars[barIndex].volta = {
        passes,
        ...(barIndex === startIndex && { isStart: true }),
        ...(barIndex === endIndex && { end: isClosed ? 'closed' : 'open' }),
      };
    }
  });
}

/** Adds bar lines, repeat signs and voltas, from whichever part has them. */
export function addRepeats(bars: Bar[], parts: TimedPart[]): void {
  const endingsByBar = bars.map(({ index }) => {
    const barlines = parts.flatMap((part) => part.bars[index].barlines);
    for (const barline of barlines) addBarline(bars, index, barline);
    return barlines.flatMap(({ ending }) => ending ?? []);
  });
  addVoltas(bars, endingsByBar);
}
