/** The space after the last bar when the strip is scrolled to its end. */
export const END_MARGIN = 56;

/** Keeps the scroll position `x` within the strip. Music that fits stays still, with none of it under the clefs. */
export function clampScroll(x: number, startX: number, endX: number, visibleWidth: number): number {
  'worklet';
  if (endX - startX <= visibleWidth) return startX;
  return Math.max(startX, Math.min(endX + END_MARGIN - visibleWidth, x));
}
