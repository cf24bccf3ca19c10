/** Engraving units. Whole numbers are precise enough, and are much cheaper to write into a path. */
export const STAFF_SPACE = 100;
export const STAFF_HEIGHT = 4 * STAFF_SPACE;

/** A staff position counts half spaces down from the top line. */
export const POSITION_HEIGHT = STAFF_SPACE / 2;
export const MIDDLE_POSITION = 4;
export const BOTTOM_POSITION = 8;

/** The size of grace and cue notes. */
export const SMALL_NOTE_SCALE = 2 / 3;

export const NOTEHEAD_HALF_WIDTH = 59;
export const STEM_THICKNESS = 12;
export const LINE_THICKNESS = 13;
export const LEDGER_EXTENSION = 32;
/** Added to the bounds of a staff, to cover the thickness of its outer lines. */
export const STAFF_EDGE_MARGIN = 10;

/** The sign of a y offset. */
export type Direction = -1 | 1;
export const UP = -1;
export const DOWN = 1;

export function reverseDirection(direction: Direction): Direction {
  return direction === UP ? DOWN : UP;
}
