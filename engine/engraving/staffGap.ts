import type { BarCanvas } from './draw/canvas';
import { STAFF_HEIGHT } from './units';

const ELEMENT_CLEARANCE = 60;
/** Keeps the lower staff's lines on the same grid as the upper staff's, which beams are aligned to. */
const GAP_STEP = 100;

export function getStaffTops(staffCount: 1 | 2, gap: number): number[] {
  return staffCount === 1 ? [0] : [0, STAFF_HEIGHT + Math.ceil(gap / GAP_STEP) * GAP_STEP];
}

/** How much further apart the staves must be for the bar's elements to fit between them. */
export function measureMissingGap({ boxes, staffTops, missingGap }: BarCanvas): number {
  if (staffTops.length === 1) return 0;
  const upperBoxes = boxes.filter((box) => box.source.staff === 0 && box.bottom > STAFF_HEIGHT);
  const lowerBoxes = boxes.filter((box) => box.source.staff === 1 && box.top < staffTops[1]);
  let overlap = -Infinity;
  for (const lower of lowerBoxes) overlap = Math.max(overlap, STAFF_HEIGHT - lower.top);
  for (const upper of upperBoxes) {
    overlap = Math.max(overlap, upper.bottom - staffTops[1]);
    for (const lower of lowerBoxes) {
      if (lower.left < upper.right && upper.left < lower.right)
        overlap = Math.max(overlap, upper.bottom - lower.top);
    }
  }
  return Math.max(missingGap, overlap + ELEMENT_CLEARANCE);
}
