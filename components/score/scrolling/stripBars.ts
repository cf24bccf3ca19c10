import type { EngravedHeader, ScrollingLayout } from '@/types/engraving';
import type { ScoreExcerpt } from '@/types/score';

import type { PositionedBar } from '../scoreGeometry';

/** An endless line of bars, in written or playing order. */
export interface Strip {
  score: ScoreExcerpt;
  layout: ScrollingLayout;
  /** `undefined` beyond either end. */
  getBarIndex(ordinal: number): number | undefined;
}

export interface StripBar extends PositionedBar {
  ordinal: number;
}

/** In points along the strip. */
export interface HorizontalRange {
  left: number;
  right: number;
}

export function getBarRight({ x, bar, scale }: PositionedBar): number {
  return x + bar.width * scale;
}

function getBarLeft({ x, header, scale }: PositionedBar): number {
  return x - (header?.width ?? 0) * scale;
}

/** The clefs and key to restate after a jump, when they differ from those before it. */
function getJumpHeader(
  { score, layout }: Strip,
  previousBarIndex: number,
  barIndex: number,
): EngravedHeader | undefined {
  const { durationTicks } = score.bars[previousBarIndex - score.bars[0].index];
  const header = layout.getHeader(barIndex);
  return header.path === layout.getHeader(previousBarIndex, durationTicks).path ? undefined : header;
}

/** Engraves the bar at `ordinal`, if any. `getX` receives it at x = 0 and returns its position. */
export function createStripBar(
  strip: Strip,
  ordinal: number,
  getX: (bar: PositionedBar) => number,
): StripBar | undefined {
  const barIndex = strip.getBarIndex(ordinal);
  if (barIndex === undefined) return undefined;
  const { layout } = strip;
  const previousBarIndex = strip.getBarIndex(ordinal - 1);
  const isAfterJump = previousBarIndex !== undefined && previousBarIndex !== barIndex - 1;
  const barAtOrigin: PositionedBar = {
    id: '',
    x: 0,
    y: 0,
    scale: layout.scale,
    staffTops: layout.staffTops,
    bar: layout.getBar(barIndex),
    isAfterJump,
    header: isAfterJump ? getJumpHeader(strip, previousBarIndex, barIndex) : undefined,
  };
  const x = getX(barAtOrigin);
  // Identified by position, so that a bar stays mounted when the order of the strip changes around it.
  return { ...barAtOrigin, id: `${barIndex}@${Math.round(x)}`, x, ordinal };
}

/** The ordinal of the next bar to add towards covering `range`. `undefined` when there is none. */
export function findMissingOrdinal(
  strip: Strip,
  bars: readonly StripBar[],
  range: HorizontalRange,
): number | undefined {
  const first = bars[0];
  const last = bars[bars.length - 1];
  const isInStrip = (ordinal: number): boolean => strip.getBarIndex(ordinal) !== undefined;
  if (getBarRight(last) < range.right && isInStrip(last.ordinal + 1)) return last.ordinal + 1;
  return first.x > range.left && isInStrip(first.ordinal - 1) ? first.ordinal - 1 : undefined;
}

/** Adds at most one bar towards covering `range`. Returns `bars` itself when there is none to add. */
export function extendBars(
  strip: Strip,
  bars: readonly StripBar[],
  range: HorizontalRange,
): readonly StripBar[] {
  const ordinal = findMissingOrdinal(strip, bars, range);
  if (ordinal === undefined) return bars;
  const isAfter = ordinal > bars[0].ordinal;
  const addedBar = createStripBar(strip, ordinal, (bar) =>
    isAfter ? getBarRight(bars[bars.length - 1]) - getBarLeft(bar) : getBarLeft(bars[0]) - getBarRight(bar),
  );
  if (!addedBar) return bars;
  return isAfter ? [...bars, addedBar] : [addedBar, ...bars];
}

export function coverRange(
  strip: Strip,
  bars: readonly StripBar[],
  range: HorizontalRange,
): readonly StripBar[] {
  const extendedBars = extendBars(strip, bars, range);
  return extendedBars === bars ? bars : coverRange(strip, extendedBars, range);
}

/** Drops the bars that lie outside `range` and are not next to it. At least one bar remains. */
export function trimBars(bars: readonly StripBar[], range: HorizontalRange): readonly StripBar[] {
  const keptBars = bars.filter((bar, index) => {
    const isFarLeft = index < bars.length - 1 && bars[index + 1].x < range.left;
    const isFarRight = index > 0 && getBarRight(bars[index - 1]) > range.right;
    return !isFarLeft && !isFarRight;
  });
  return keptBars.length === bars.length ? bars : keptBars;
}

/** The clefs and key in force at `x`. */
export function getHeaderAt(layout: ScrollingLayout, bars: readonly StripBar[], x: number): EngravedHeader {
  const stripBar = bars.find((bar) => getBarRight(bar) > x) ?? bars[bars.length - 1];
  const { barIndex, tickPoints } = stripBar.bar;
  const nextPoint = tickPoints.find((point) => stripBar.x + point.x * stripBar.scale >= x);
  return layout.getHeader(barIndex, nextPoint?.tick);
}
