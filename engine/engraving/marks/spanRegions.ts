import type { Bar, BarPosition, Span } from '@/types/score';

import { findRegionBar, type Region, type StageContext } from '../draw/region';
import { getTickX } from '../tickPoints';

/** A longer span is drawn in pieces, so that showing one bar never lays out many others. */
export const MAXIMUM_SPAN_BAR_COUNT = 12;

function formatSpanKey(span: Span): string {
  const { start, end } = span;
  const owner =
    'staff' in span ? span.staff : 'voiceId' in start ? `${start.voiceId} ${start.chordIndex}` : '';
  return `${span.kind} ${owner} ${start.barIndex} ${start.tick} ${end.barIndex} ${end.tick}`;
}

/** A line that ends on a first beat stops at the bar line before it. */
function getLastBarIndex(span: Span): number {
  const isLine = span.kind !== 'slur' && span.kind !== 'glissando';
  const isEndingAtBarline = isLine && span.end.tick === 0 && span.end.barIndex > span.start.barIndex;
  return span.end.barIndex - (isEndingAtBarline ? 1 : 0);
}

/** The last bar whose notes the ties and spans of `bar` can need. */
export function getLastSharedBarIndex({ index, spans = [] }: Bar): number {
  return Math.min(index + MAXIMUM_SPAN_BAR_COUNT - 1, Math.max(index + 1, ...spans.map(getLastBarIndex)));
}

/** The bars of this system in which to draw `span`, or `undefined` if it is already drawn in `barIndex`. */
export function claimSpanRegion(
  context: StageContext,
  span: Span,
  barIndex: number = context.canvas.measured.bar.index,
): Region | undefined {
  const lastBarIndex = getLastBarIndex(span);
  if (barIndex > lastBarIndex) return undefined;
  const firstBarIndex = barIndex - ((barIndex - span.start.barIndex) % MAXIMUM_SPAN_BAR_COUNT);
  if (!context.claimMark(`${formatSpanKey(span)} ${firstBarIndex}`)) return undefined;
  return context.getRegion(firstBarIndex, Math.min(lastBarIndex, firstBarIndex + MAXIMUM_SPAN_BAR_COUNT - 1));
}

export function isEndInRegion(region: Region, span: Span): boolean {
  return getLastBarIndex(span) <= region.lastBarIndex;
}

/** The x of the notehead centre at `position`, or `undefined` outside the region. */
export function findPositionX(region: Region, { barIndex, tick }: BarPosition): number | undefined {
  const bar = findRegionBar(region, barIndex);
  return bar && bar.x + Math.min(bar.canvas.notesRight, getTickX(bar.canvas.tickPoints, tick));
}
