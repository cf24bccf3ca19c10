import type { Bar, Span } from '@/types/score';

/** Lists `span` in every bar that it touches. `bars` is the whole piece. */
export function addSpan(bars: Bar[], span: Span): void {
  for (let barIndex = span.start.barIndex; barIndex <= span.end.barIndex; barIndex++) {
    (bars[barIndex].spans ??= []).push(span);
  }
}
