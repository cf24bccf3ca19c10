import type { ElementBox } from '@/types/engraving';
import type { Placement, StaffIndex } from '@/types/score';

import type { BarCanvas, DrawTarget } from '../draw/canvas';
import {
  getGapCenterY,
  isFacingOtherStaff,
  findTopBetweenStaves,
  findTopOutsideStaff,
} from '../draw/placement';
import { type Direction, DOWN, UP } from '../units';

/** From a staff to the centre line of the dynamics outside it. */
const OUTSIDE_CENTER_DISTANCE = 230;
const MIN_STAFF_DISTANCE = 70;

export interface ExpressionRequest {
  staff: StaffIndex;
  placement: Placement | undefined;
  height: number;
  /** From the mark's top to the line on which dynamics, hairpins and words align. */
  centerOffset: number;
  /** The y of that line, to align with a neighbouring mark. */
  preferredCenterY?: number;
}

/** The side of `staff` that the file asks for, or else the side that faces the other staff. */
export function getExpressionDirection(staff: StaffIndex, placement: Placement | undefined): Direction {
  if (placement) return placement === 'above' ? UP : DOWN;
  return staff === 0 ? DOWN : UP;
}

/**
 * Positions a dynamic, hairpin or word. They belong between the staves unless the file puts them outside. One that
 * does not fit there goes outside, and records the missing gap on `canvas`.
 */
export function positionExpression(
  canvas: BarCanvas,
  boxes: ElementBox[],
  request: ExpressionRequest,
): { target: DrawTarget; top: number } {
  const { staffTops } = canvas;
  const { staff, placement, height, centerOffset } = request;
  let direction = getExpressionDirection(staff, placement);
  if (isFacingOtherStaff(staffTops, staff, direction)) {
    const centerY = request.preferredCenterY ?? getGapCenterY(staffTops);
    const result = findTopBetweenStaves(boxes, staffTops, height, centerY - centerOffset);
    if ('top' in result) return { target: { layer: 'staff' }, top: result.top };
    canvas.missingGap = Math.max(canvas.missingGap, result.missingGap);
    direction = staff === 0 ? UP : DOWN;
  }
  const nearOffset = direction === UP ? height - centerOffset : centerOffset;
  const distance = Math.max(MIN_STAFF_DISTANCE, OUTSIDE_CENTER_DISTANCE - nearOffset);
  return {
    target: { layer: 'staff', staff },
    top: findTopOutsideStaff(boxes, staffTops, staff, direction, height, distance),
  };
}
