/** Shapes a slur around the elements beneath it. */
import { clampValue } from '@/engine/math/statistics';
import type { ElementBox } from '@/types/engraving';

import type { Segment } from '../draw/canvas';
import { createCurveXs, type Cubic, type Curve, findParameter } from '../draw/curves';
import { type Direction, UP } from '../units';

const CLEARANCE = 42;
/** The weight of the ends in a correction, relative to the control points. It is small so that they stay at their notes. */
const END_WEIGHT = 0.07;
const MAX_CORRECTION_COUNT = 12;
const MAX_SLOPE = 1;
const MAX_SLOPE_LIFT = 250;
/** An element this far outside the slur does not affect it. */
const NEAR_DISTANCE = 25;
/** The share of `CLEARANCE` at the ends, and its growth per fraction of the slur's length. */
const CLEARANCE_TAPER = { endShare: 0.3, slope: 5 };
/** Keeps the arch nearly symmetrical: the lower control point has at least this share of the other's height. */
const MIN_HEIGHT_RATIO = 0.6;
/** The fraction of the length from each end to its control point. It falls with length, which flattens the arch. */
const SHOULDER = { minimum: 0.17, maximum: 0.3, falloffLength: 25_000 };
/** The height of the control points without obstacles, and the most that obstacles may raise them to. */
const NATURAL_HEIGHT = { base: 38, perLength: 0.11, minimum: 50, maximum: 230 };
const HEIGHT_LIMIT = { base: 60, perLength: 0.3, maximum: 620 };

/** A point that the slur must pass beyond. Distances are along the slur's direction, from its baseline. */
interface Constraint {
  /** The Bernstein weights of the two control points, and the fraction of the way from start to end. */
  firstWeight: number;
  secondWeight: number;
  fraction: number;
  innerDistance: number;
  outerDistance: number;
}

interface Obstacle {
  corners: Constraint[];
  isRequired: boolean;
}

interface Shape {
  startLift: number;
  firstHeight: number;
  secondHeight: number;
  endLift: number;
}

function getDistance(shape: Shape, { firstWeight, secondWeight, fraction }: Constraint): number {
  const lift = shape.startLift * (1 - fraction) + shape.endLift * fraction;
  return lift + shape.firstHeight * firstWeight + shape.secondHeight * secondWeight;
}

function createConstraint(
  baseline: Segment,
  xs: Cubic,
  direction: Direction,
  box: ElementBox,
  x: number,
): Constraint {
  const t = findParameter(xs, x);
  const fraction = (x - baseline.startX) / (baseline.endX - baseline.startX);
  const baseY = baseline.startY + (baseline.endY - baseline.startY) * fraction;
  const outerDistance = direction * ((direction === UP ? box.top : box.bottom) - baseY);
  // The clearance tapers, so that the ends stay close to their own notes.
  const taper = CLEARANCE_TAPER.endShare + CLEARANCE_TAPER.slope * Math.min(fraction, 1 - fraction);
  return {
    firstWeight: 3 * t * (1 - t) * (1 - t),
    secondWeight: 3 * t * t * (1 - t),
    fraction,
    innerDistance: outerDistance - (box.bottom - box.top),
    outerDistance: outerDistance + CLEARANCE * Math.min(1, taper),
  };
}

/** The smallest change of shape that passes the constraint, in the least-squares sense. */
function correctShape(shape: Shape, constraint: Constraint, maximumHeight: number): void {
  const { firstWeight, secondWeight, fraction, outerDistance } = constraint;
  const liftNorm = (1 - fraction) ** 2 + fraction ** 2;
  const step =
    (outerDistance - getDistance(shape, constraint)) /
    (firstWeight ** 2 + secondWeight ** 2 + END_WEIGHT * liftNorm);
  const firstHeight = Math.min(maximumHeight, shape.firstHeight + step * firstWeight);
  const secondHeight = Math.min(maximumHeight, shape.secondHeight + step * secondWeight);
  shape.firstHeight = Math.max(firstHeight, MIN_HEIGHT_RATIO * secondHeight);
  shape.secondHeight = Math.max(secondHeight, MIN_HEIGHT_RATIO * firstHeight);
  const liftStep = Math.max(0, outerDistance - getDistance(shape, constraint)) / liftNorm;
  shape.startLift += liftStep * (1 - fraction);
  shape.endLift += liftStep * fraction;
}

function findWorstConstraint(shape: Shape, obstacles: Obstacle[]): Constraint | undefined {
  let worst: Constraint | undefined;
  let worstDeficit = 1;
  for (const { corners, isRequired } of obstacles) {
    if (
      !isRequired &&
      corners.every((corner) => getDistance(shape, corner) < corner.innerDistance - NEAR_DISTANCE)
    )
      continue;
    for (const corner of corners) {
      const deficit = corner.outerDistance - getDistance(shape, corner);
      if (deficit > worstDeficit) [worst, worstDeficit] = [corner, deficit];
    }
  }
  return worst;
}

/** Moves the inner end of a steep slur outwards, as far as a stem's length. */
function limitSlope({ startX, startY, endX, endY }: Segment, direction: Direction): Segment {
  const rise = direction * (endY - startY);
  const lift = direction * clampValue(Math.abs(rise) - (endX - startX) * MAX_SLOPE, 0, MAX_SLOPE_LIFT);
  return { startX, endX, startY: startY + (rise > 0 ? lift : 0), endY: endY + (rise < 0 ? lift : 0) };
}

/** Passes beyond every box that `isRequired`, and beyond any other box that it would otherwise touch. */
export function fitSlur(
  ends: Segment,
  direction: Direction,
  boxes: ElementBox[],
  isRequired: (box: ElementBox) => boolean,
): Curve {
  const baseline = limitSlope(ends, direction);
  const { startX, startY, endX, endY } = baseline;
  const length = endX - startX;
  const shoulder = length * Math.max(SHOULDER.minimum, SHOULDER.maximum - length / SHOULDER.falloffLength);
  const xs = createCurveXs(startX, endX, shoulder);

  const obstacles: Obstacle[] = [];
  for (const box of boxes) {
    const isInsideEnds =
      direction === UP
        ? box.top > Math.max(startY, endY) + CLEARANCE
        : box.bottom < Math.min(startY, endY) - CLEARANCE;
    if (isInsideEnds) continue;
    // The arch is convex, so a box is tightest at one of its corners.
    const cornerXs =
      box.kind === 'stem' ? [box.left] : [Math.max(startX, box.left), Math.min(endX, box.right)];
    const corners = cornerXs.map((x) => createConstraint(baseline, xs, direction, box, x));
    obstacles.push({ corners, isRequired: isRequired(box) });
  }

  const { base, perLength, minimum, maximum } = NATURAL_HEIGHT;
  const height = clampValue(base + perLength * Math.hypot(length, endY - startY), minimum, maximum);
  const maximumHeight = clampValue(
    HEIGHT_LIMIT.base + length * HEIGHT_LIMIT.perLength,
    height,
    HEIGHT_LIMIT.maximum,
  );
  const shape: Shape = { startLift: 0, firstHeight: height, secondHeight: height, endLift: 0 };
  for (let count = 0; count < MAX_CORRECTION_COUNT; count++) {
    const worst = findWorstConstraint(shape, obstacles);
    if (!worst) break;
    correctShape(shape, worst, maximumHeight);
  }

  const liftedStartY = startY + direction * shape.startLift;
  const liftedEndY = endY + direction * shape.endLift;
  const shoulderRise = ((liftedEndY - liftedStartY) * shoulder) / length;
  const firstY = liftedStartY + shoulderRise + direction * shape.firstHeight;
  const secondY = liftedEndY - shoulderRise + direction * shape.secondHeight;
  return { xs, ys: [liftedStartY, firstY, secondY, liftedEndY] };
}
