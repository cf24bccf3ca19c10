import { NOTATION_SCALES } from '@/constants/settings';
import { STAFF_HEIGHT, STAFF_SPACE } from '@/engine/engraving/units';
import type { EngravedBar, EngravedHeader } from '@/types/engraving';
import type { NotationSize } from '@/types/settings';

/** Where a system is drawn. `y` is the top line of the upper staff, in points. */
export interface SystemPlacement {
  y: number;
  /** Points per engraving unit. */
  scale: number;
  staffTops: readonly number[];
}

/** A bar whose left bar line is at `x` points. */
export interface PositionedBar extends SystemPlacement {
  /** Unique among the mounted bars, in which a repeated bar can occur twice. */
  id: string;
  x: number;
  bar: EngravedBar;
  /** The brace, clefs and key signature, drawn to the left of `x`. */
  header?: EngravedHeader;
  /** Set on a bar that does not follow its written predecessor. */
  isAfterJump?: boolean;
  /** Set on a bar that belongs to another pass than the marks do. */
  areMarksHidden?: boolean;
}

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** In engraving units from the top line of the upper staff. */
export interface VerticalExtent {
  top: number;
  bottom: number;
}

/** The distance between two staff lines at the medium notation size, in points. */
export const BASE_STAFF_SPACE = 9;

const BAR_FRAME_MARGIN = 1.75 * STAFF_SPACE;
/** Clear space between the notation and the edge of a view, in points. */
const EDGE_MARGIN = 4;

/** In staff spaces: the height of a grand staff with the usual ledger lines and marks. */
export const TYPICAL_SYSTEM_HEIGHT = 22;

/** The staff space for `notationSize`, reduced where a typical system would not fit `height` points. */
export function getStaffSpace(notationSize: NotationSize | undefined, height: number): number {
  return Math.min(
    BASE_STAFF_SPACE * NOTATION_SCALES[notationSize ?? 'medium'],
    height / TYPICAL_SYSTEM_HEIGHT,
  );
}

function getStaffBottom(staffTops: readonly number[]): number {
  return staffTops[staffTops.length - 1] + STAFF_HEIGHT;
}

/** The area of a bar that is tinted and crossed by the cursor. */
export function getBarFrame({ x, y, scale, staffTops, bar }: PositionedBar): Frame {
  return {
    left: x,
    top: y - BAR_FRAME_MARGIN * scale,
    width: bar.width * scale,
    height: (getStaffBottom(staffTops) + 2 * BAR_FRAME_MARGIN) * scale,
  };
}

/** The nearest bar of the system nearest to a point. `positionedBars` must not be empty. */
export function findNearestBar(positionedBars: readonly PositionedBar[], { x, y }: Point): PositionedBar {
  const distances = positionedBars.map((positionedBar) => {
    const { left, top, width, height } = getBarFrame(positionedBar);
    return { positionedBar, dx: Math.max(0, left - x, x - left - width), dy: Math.abs(top + height / 2 - y) };
  });
  return distances.sort((first, second) => first.dy - second.dy || first.dx - second.dx)[0].positionedBar;
}

export function mergeExtents(extents: readonly VerticalExtent[]): VerticalExtent {
  return {
    top: Math.min(...extents.map((extent) => extent.top)),
    bottom: Math.max(...extents.map((extent) => extent.bottom)),
  };
}

/** The height that notation may take up in a view or row of `height` points. */
export function getMaxNotationHeight(height: number): number {
  return Math.max(1, height - 2 * EDGE_MARGIN);
}

/** Centres the staves in `height` points, then shifts and shrinks them only as far as `extent` requires. */
export function fitSystem(
  extent: VerticalExtent,
  staffTops: readonly number[],
  preferredScale: number,
  height: number,
): SystemPlacement {
  const scale = Math.min(preferredScale, getMaxNotationHeight(height) / (extent.bottom - extent.top));
  const centeredY = (height - getStaffBottom(staffTops) * scale) / 2;
  const minY = EDGE_MARGIN - extent.top * scale;
  const maxY = height - EDGE_MARGIN - extent.bottom * scale;
  return { y: Math.max(minY, Math.min(maxY, centeredY)), scale, staffTops };
}
