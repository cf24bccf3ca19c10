import type { BarPosition, BarRange, Span } from '@/types/score';

import { findRegionBar, type Region, type StageContext } from '../draw/region';
import { getTickX } from '../tickPoints';

/** A longer span is drawn in sections, so that drawing one bar never lays out many others. */
export const MAX_SPAN_BAR_COUNT = 12;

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

/** The bars of the section of `span` that contains `barIndex`. */
function getSectionRange(span: Span, barIndex: number): BarRange {
  const firstBarIndex = barIndex - ((barIndex - span.start.barIndex) % MAX_SPAN_BAR_COUNT);
  return {
    firstBarIndex,
    lastBarIndex: Math.min(getLastBarIndex(span), firstBarIndex + MAX_SPAN_BAR_COUNT - 1),
  };
}

/** The bars in which each span of `kinds` that touches the context's bar is drawn. */
export function listSpanRanges({ canvas }: StageContext, kinds: Span['kind'][]): BarRange[] {
  const { index, spans = [] } = canvas.measured.bar;
  return spans
    .filter((span) => kinds.includes(span.kind) && index <= getLastBarIndex(span))
    .map((span) => getSectionRange(span, index));
}

/** The bars of this system in which to draw `span`, or `undefined` if it is already drawn in `barIndex`. */
export function claimSpanRegion(
  context: StageContext,
  span: Span,
  barIndex: number = context.canvas.measured.bar.index,
): Region | undefined {
  if (barIndex > getLastBarIndex(span)) return undefined;
  const { firstBarIndex, lastBarIndex } = getSectionRange(span, barIndex);
  if (!context.claimMark(`${formatSpanKey(span)} ${firstBarIndex}`)) return undefined;
  return context.getRegion(firstBarIndex, lastBarIndex);
}

export function isEndInRegion(region: Region, span: Span): boolean {
  return getLastBarIndex(span) <= region.lastBarIndex;
}

/** The x of the notehead centre at `position`, or `undefined` outside the region. */
export function findPositionX(region: Region, { barIndex, tick }: BarPosition): number | undefined {
  const bar = findRegionBar(region, barIndex);
  return bar && bar.x + Math.min(bar.canvas.notesRight, getTickX(bar.canvas.tickPoints, tick));
}
