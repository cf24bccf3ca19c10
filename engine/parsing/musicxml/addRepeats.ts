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

function hasEnding(endings: Ending[] | undefined, isStart: boolean): boolean {
  return endings?.some(({ type }) => (type === 'start') === isStart) ?? false;
}

/** A first ending runs to its repeat sign, even where its bracket is drawn shorter or never closed. */
function findVoltaEndIndex(
  bars: Bar[],
  endingsByBar: Ending[][],
  startIndex: number,
  isFirst: boolean,
): number {
  let stopIndex: number | undefined;
  let repeatIndex: number | undefined;
  for (let barIndex = startIndex; barIndex < bars.length; barIndex++) {
    if (hasEnding(endingsByBar[barIndex], false)) stopIndex ??= barIndex;
    if (bars[barIndex].repeatCount) repeatIndex ??= barIndex;
    if (!hasEnding(endingsByBar[barIndex + 1], true)) continue;
    if (isFirst && repeatIndex === barIndex) return barIndex;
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
    const endIndex = findVoltaEndIndex(bars, endingsByBar, startIndex, passes.includes(1));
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
