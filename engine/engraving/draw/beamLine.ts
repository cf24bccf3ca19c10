/** Chooses the slope and height of a beam. */

import { roundToMultiple } from '@/engine/math/rounding';

import { getBeamCount } from '../noteGlyphs';
import { type Direction, MIDDLE_POSITION, STAFF_SPACE, STEM_THICKNESS, UP } from '../units';
import {
  type BarCanvas,
  getHeadY,
  getOuterHead,
  getPositionY,
  getSegmentY,
  type PositionedChord,
  type Segment,
} from './canvas';
import { getNoteScale, getTremoloExtension } from './stems';
import type { BeamStem } from '../vexflow/beamShapes';

export const BEAM_THICKNESS = 48;
export const BEAM_DISTANCE = 75;
/** From the head nearest the beam to the centre of the innermost beam. */
const PREFERRED_FREE_STEM = 290;
const SHORT_FREE_STEM = 235;
const SHORTEST_FREE_STEM = 160;
const NOMINAL_STEM_DISTANCE = 220;
const MAX_SLOPE = 0.22;
const MAX_KNEE_SLOPE = 0.3;
const MAX_RISE = 1.5 * STAFF_SPACE;
/** Beam ends sit on, straddle or hang from a staff line at multiples of this. */
const BEAM_GRID = STAFF_SPACE / 4;
const OBSTACLE_CLEARANCE = 30;
const MAX_OBSTACLE_SHIFT = 3 * STAFF_SPACE;
const KNEE_SLOPE_STEP_COUNT = 3;

function getNearHeadY(canvas: BarCanvas, { layout }: PositionedChord): number {
  return getHeadY(canvas, getOuterHead(layout, layout.direction));
}

/** From the centre of the primary beam to the centre of the chord's innermost beam. */
function getStackDepth(positioned: PositionedChord): number {
  return (getBeamCount(positioned.layout.chord.value) - 1) * BEAM_DISTANCE * getNoteScale(positioned);
}

/**
 * A beam is level when an inner note is nearer to it than both outer notes. Otherwise it follows half of their
 * interval. The limit is along the direction of the stems, as `headDistances` are.
 */
function getSlopeLimit(headDistances: number[], width: number): number {
  const [first, last] = [headDistances[0], headDistances[headDistances.length - 1]];
  if (width <= 0 || Math.max(...headDistances) > Math.max(first, last)) return 0;
  const rise = Math.min(MAX_RISE, Math.abs(last - first) / 2);
  return Math.sign(last - first) * Math.min(MAX_SLOPE, rise / width);
}

/** The distances between stems are rounded, so that similar groups share one shape. */
function describeStems(group: PositionedChord[], headDistances: number[]): BeamStem[] {
  const { direction } = group[0].layout;
  const isSharingStaff = group.some(({ layout }) => layout.side);
  const isPointingOutward = group.some(
    ({ layout }) => direction * (getOuterHead(layout, direction).position - MIDDLE_POSITION) > 0,
  );
  const isShort =
    isSharingStaff || isPointingOutward || group.some((positioned) => getStackDepth(positioned) > 0);
  const freeStem = isShort ? SHORT_FREE_STEM : PREFERRED_FREE_STEM;
  const meanDistance = (group[group.length - 1].stemX - group[0].stemX) / (group.length - 1);
  return group.map((positioned, index) => ({
    x: Math.round((positioned.stemX - group[0].stemX) / meanDistance) * NOMINAL_STEM_DISTANCE,
    tipDistance:
      headDistances[index] +
      freeStem * getNoteScale(positioned) +
      getStackDepth(positioned) +
      getTremoloExtension(positioned),
  }));
}

/** How far the beam must move outwards to clear accidentals and the heads of other voices. */
function getObstacleShift(canvas: BarCanvas, line: Segment, direction: Direction, depth: number): number {
  const obstacles = canvas.boxes.filter(
    ({ kind, left, right }) =>
      (kind === 'notehead' || kind === 'accidental' || kind === 'clef' || kind === 'dot') &&
      right > line.startX &&
      left < line.endX,
  );
  const margin = BEAM_THICKNESS / 2 + OBSTACLE_CLEARANCE;
  let shift = 0;
  for (let isMoved = true; isMoved;) {
    isMoved = false;
    for (const box of obstacles) {
      const y = getSegmentY(line, (box.left + box.right) / 2);
      const outerDistance = direction * ((direction === UP ? box.top : box.bottom) - y);
      const innerDistance = outerDistance - (box.bottom - box.top);
      const isOverlapping =
        outerDistance + margin + depth > shift && innerDistance - BEAM_THICKNESS / 2 < shift;
      if (!isOverlapping) continue;
      shift = outerDistance + margin + depth;
      isMoved = true;
    }
  }
  return shift > MAX_OBSTACLE_SHIFT + depth ? 0 : shift;
}

/** VexFlow's beam, moved outwards to reach the middle line, clear other voices and meet the staff lines cleanly. */
function createOuterLine(canvas: BarCanvas, group: PositionedChord[], startX: number, endX: number): Segment {
  const { direction, isSmall } = group[0].layout;
  // Distances are measured along `direction`.
  const referenceDistance = Math.max(
    ...group.map((positioned) => direction * getNearHeadY(canvas, positioned)),
  );
  const headDistances = group.map(
    (positioned) => direction * getNearHeadY(canvas, positioned) - referenceDistance,
  );
  const stems = describeStems(group, headDistances);
  const slopeLimit = direction * getSlopeLimit(headDistances, stems[stems.length - 1].x);
  const slant = canvas.measured.shapes.getBeamSlant(stems, direction, slopeLimit);
  const rise = roundToMultiple(slant.rise, BEAM_GRID);

  let distance = referenceDistance + direction * slant.startY;
  if (!isSmall && !group.some(({ layout }) => layout.side)) {
    const middleY = getPositionY(
      canvas.staffTops,
      getOuterHead(group[0].layout, direction).staff,
      MIDDLE_POSITION,
    );
    distance = Math.max(distance, direction * middleY + Math.max(0, -direction * rise));
  }
  const line = { startX, startY: direction * distance, endX, endY: direction * distance + rise };
  distance += getObstacleShift(canvas, line, direction, Math.max(...group.map(getStackDepth)));
  let gridIndex = Math.ceil(distance / BEAM_GRID);
  // A beam in the middle of a space would leave thin gaps to the staff lines on both sides.
  if (Math.abs(gridIndex % 4) === 2) gridIndex++;
  const startY = direction * gridIndex * BEAM_GRID;
  return { startX, startY, endX, endY: startY + rise };
}

/** The range of `startY` that leaves every stem of a kneed beam its shortest length at `slope`. */
function getKneeRange(
  canvas: BarCanvas,
  group: PositionedChord[],
  slope: number,
): { minimum: number; maximum: number } {
  const stackDirection = group[0].layout.direction;
  let minimum = -Infinity;
  let maximum = Infinity;
  for (const positioned of group) {
    const { direction } = positioned.layout;
    const length = SHORTEST_FREE_STEM + (direction === stackDirection ? getStackDepth(positioned) : 0);
    const limit =
      getNearHeadY(canvas, positioned) + direction * length - slope * (positioned.stemX - group[0].stemX);
    if (direction === UP) maximum = Math.min(maximum, limit);
    else minimum = Math.max(minimum, limit);
  }
  return { minimum, maximum };
}

/**
 * A beam between notes above and below it: level when the staves are far enough apart, and otherwise as steep as it must be.
 * VexFlow fits a beam to the direction of its first stem only.
 */
function createKneeLine(canvas: BarCanvas, group: PositionedChord[], startX: number, endX: number): Segment {
  const slopeSign = Math.sign(getNearHeadY(canvas, group[group.length - 1]) - getNearHeadY(canvas, group[0]));
  let slope = 0;
  let range = getKneeRange(canvas, group, slope);
  for (
    let step = 1;
    step <= KNEE_SLOPE_STEP_COUNT && range.maximum - range.minimum < 2 * STAFF_SPACE;
    step++
  ) {
    const steeperSlope = (slopeSign * MAX_KNEE_SLOPE * step) / KNEE_SLOPE_STEP_COUNT;
    const steeperRange = getKneeRange(canvas, group, steeperSlope);
    if (steeperRange.maximum - steeperRange.minimum <= range.maximum - range.minimum) break;
    [slope, range] = [steeperSlope, steeperRange];
  }
  canvas.missingGap = Math.max(canvas.missingGap, range.minimum - range.maximum);
  const startY = (range.minimum + range.maximum) / 2;
  return { startX, startY, endX, endY: startY + slope * (endX - startX) };
}

/** The centre line of the primary beam. Further beams stack towards the first chord's heads. */
export function createBeamLine(canvas: BarCanvas, group: PositionedChord[]): Segment {
  const startX = group[0].stemX;
  const endX = group[group.length - 1].stemX + STEM_THICKNESS;
  const isKneed = group.some(({ layout }) => layout.direction !== group[0].layout.direction);
  return (isKneed ? createKneeLine : createOuterLine)(canvas, group, startX, endX);
}
