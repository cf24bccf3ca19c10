/** Finds heights at which a mark clears the elements drawn before it. */
import { clampValue } from '@/engine/math/statistics';
import type { ElementBox } from '@/types/engraving';
import type { StaffIndex } from '@/types/score';

import { type Direction, DOWN, STAFF_HEIGHT, UP } from '../units';
import { getStaffEdgeY } from './canvas';

export const MARK_PADDING = 36;
/** The least distance between a staff and a mark in the gap between the staves. */
const GAP_MARGIN = 70;

export function selectBoxes(boxes: readonly ElementBox[], left: number, right: number): ElementBox[] {
  const selected: ElementBox[] = [];
  for (const box of boxes) {
    if (box.right > left && box.left < right) selected.push(box);
  }
  return selected;
}

export function isFacingOtherStaff(staffTops: number[], staff: StaffIndex, direction: Direction): boolean {
  return staffTops.length === 2 && direction === (staff === 0 ? DOWN : UP);
}

/** The skyline: the outermost y of the staff and its elements. */
function findSkylineY(
  boxes: readonly ElementBox[],
  staffTops: number[],
  staff: StaffIndex,
  direction: Direction,
): number {
  const isInward = isFacingOtherStaff(staffTops, staff, direction);
  let y = getStaffEdgeY(staffTops, staff, direction);
  for (const box of boxes) {
    if (isInward && box.source.staff !== staff) continue;
    y = direction === UP ? Math.min(y, box.top) : Math.max(y, box.bottom);
  }
  return y;
}

/** Moves a mark from `top` in `direction` until it is `padding` clear of every box, and returns its new top. */
export function findFreeTop(
  boxes: readonly ElementBox[],
  top: number,
  height: number,
  direction: Direction,
  padding: number = MARK_PADDING,
): number {
  let freeTop = top;
  for (let isMoved = true; isMoved;) {
    isMoved = false;
    for (const box of boxes) {
      const isOverlapping = box.top - padding < freeTop + height - 1 && box.bottom + padding > freeTop + 1;
      if (!isOverlapping) continue;
      freeTop = direction === UP ? box.top - padding - height : box.bottom + padding;
      isMoved = true;
    }
  }
  return freeTop;
}

/** The top of a mark that starts at `y` and extends in `direction`. */
export function getTopFromEdge(y: number, height: number, direction: Direction): number {
  return direction === UP ? y - height : y;
}

/** The top of a mark beyond the skyline and at least `staffDistance` from the staff. */
export function findTopOutsideStaff(
  boxes: readonly ElementBox[],
  staffTops: number[],
  staff: StaffIndex,
  direction: Direction,
  height: number,
  staffDistance: number,
): number {
  const skylineDistance =
    direction *
    (findSkylineY(boxes, staffTops, staff, direction) - getStaffEdgeY(staffTops, staff, direction));
  const distance = Math.max(staffDistance, skylineDistance + MARK_PADDING);
  const y = getStaffEdgeY(staffTops, staff, direction) + direction * distance;
  return findFreeTop(boxes, getTopFromEdge(y, height, direction), height, direction);
}

/** The y that marks between the staves are centred on when nothing is in the way. */
export function getGapCenterY(staffTops: number[]): number {
  return (STAFF_HEIGHT + staffTops[1]) / 2;
}

export type GapPlacement = { top: number } | { missingGap: number };

/** The free top nearest to `preferredTop` between the staves, or how much wider the gap would need to be. */
export function findTopBetweenStaves(
  boxes: readonly ElementBox[],
  staffTops: number[],
  height: number,
  preferredTop: number,
): GapPlacement {
  const minimumTop = Math.max(
    STAFF_HEIGHT + GAP_MARGIN,
    findSkylineY(boxes, staffTops, 0, DOWN) + MARK_PADDING,
  );
  const maximumTop =
    Math.min(staffTops[1] - GAP_MARGIN, findSkylineY(boxes, staffTops, 1, UP) - MARK_PADDING) - height;
  if (minimumTop - maximumTop > MARK_PADDING) return { missingGap: minimumTop - maximumTop };
  // A mark that almost fits is centred, with at least half of its padding on each side.
  if (minimumTop > maximumTop) {
    const top = (minimumTop + maximumTop) / 2;
    return findFreeTop(boxes, top, height, UP, 0) === top ? { top } : { missingGap: height };
  }

  const startTop = clampValue(preferredTop, minimumTop, maximumTop);
  const gapBoxes = boxes.filter(({ source }) => source.staff === undefined);
  const higherTop = findFreeTop(gapBoxes, startTop, height, UP);
  const lowerTop = findFreeTop(gapBoxes, startTop, height, DOWN);
  const isHigherFree = higherTop >= minimumTop;
  const isLowerFree = lowerTop <= maximumTop;
  if (isLowerFree && (!isHigherFree || lowerTop - startTop <= startTop - higherTop)) return { top: lowerTop };
  if (isHigherFree) return { top: higherTop };
  // Stems that join the staves fill any gap. Other marks are centred, so the gap grows on both sides of them.
  if (gapBoxes.some(({ kind }) => kind === 'stem' || kind === 'beam')) {
    return { missingGap: 0 };
  }
  return { missingGap: MARK_PADDING + 2 * Math.min(minimumTop - higherTop, lowerTop - maximumTop) };
}
