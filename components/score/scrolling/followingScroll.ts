import type { TrackPoint } from '../cursorTrack';

/** The fraction of the view's width at which the cursor rests. */
export const REST_FRACTION = 1 / 3;

/** With reduced motion the cursor crosses the view between these fractions, and then the view turns a page. */
const PAGE_START_FRACTION = 0.22;
const PAGE_END_FRACTION = 0.82;

/** The scroll position that keeps the cursor at `point` in view. */
export function getFollowingScroll(point: TrackPoint, visibleWidth: number, isPaged: boolean): number {
  'worklet';
  if (!isPaged) return point.followX - visibleWidth * REST_FRACTION;
  const pageWidth = visibleWidth * (PAGE_END_FRACTION - PAGE_START_FRACTION);
  return Math.floor(point.x / pageWidth) * pageWidth - visibleWidth * PAGE_START_FRACTION;
}
