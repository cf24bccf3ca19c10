import type { ElementBox, ElementKind } from '@/types/engraving';

import { type BarCanvas, type DrawTarget, SLICE_WIDTH } from './canvas';
import { forEachRegionPart, type Region } from './region';
import { roundCoordinate } from './shapes';

const END_HALF_THICKNESS = 4;
const CONTROL_HALF_THICKNESS = 13;
const MAX_SLICE_COUNT = 48;
/** The gap on each side of a symbol that interrupts a curve, and the shortest piece that is still drawn. */
const INTERRUPTION_GAP = 14;
const SHORTEST_PIECE = 30;

const SYMBOL_KINDS = new Set<ElementKind>([
  'notehead',
  'accidental',
  'dot',
  'rest',
  'clef',
  'key',
  'meter',
  'repeatDot',
  'articulation',
]);

/** Whether a tie or slur is interrupted where it crosses `box`. */
export function isSymbol(box: ElementBox): boolean {
  return SYMBOL_KINDS.has(box.kind);
}

/** The four control values of a cubic Bézier curve along one axis. */
export type Cubic = [number, number, number, number];

/** `xs` is ascending. */
export interface Curve {
  xs: Cubic;
  ys: Cubic;
}

/** The blossom of the cubic: its value when the three parameters are equal, and otherwise a control value. */
function evaluateBlossom(cubic: Cubic, first: number, second: number, third: number): number {
  const a = cubic[0] + (cubic[1] - cubic[0]) * first;
  const b = cubic[1] + (cubic[2] - cubic[1]) * first;
  const c = cubic[2] + (cubic[3] - cubic[2]) * first;
  const d = a + (b - a) * second;
  return d + (b + (c - b) * second - d) * third;
}

function evaluateCubic(cubic: Cubic, t: number): number {
  return evaluateBlossom(cubic, t, t, t);
}

function sliceCubic(cubic: Cubic, from: number, to: number, offset: number): Cubic {
  return [
    roundCoordinate(evaluateBlossom(cubic, from, from, from) + offset),
    roundCoordinate(evaluateBlossom(cubic, from, from, to) + offset),
    roundCoordinate(evaluateBlossom(cubic, from, to, to) + offset),
    roundCoordinate(evaluateBlossom(cubic, to, to, to) + offset),
  ];
}

/** The parameter at which the ascending `xs` reaches `x`, by Newton's method. */
export function findParameter(xs: Cubic, x: number): number {
  if (x <= xs[0]) return 0;
  if (x >= xs[3]) return 1;
  let t = (x - xs[0]) / (xs[3] - xs[0]);
  for (let iteration = 0; iteration < 2; iteration++) {
    // The curve's point and its tangent both lie on the line between these two values.
    const before = evaluateBlossom(xs, t, t, 0);
    const after = evaluateBlossom(xs, t, t, 1);
    t -= (before + (after - before) * t - x) / (3 * (after - before));
  }
  return t;
}

/** Control points at `shoulder` from each end. A smaller shoulder gives a flatter arch. */
export function createCurveXs(startX: number, endX: number, shoulder: number): Cubic {
  return [startX, startX + shoulder, endX - shoulder, endX];
}

/** The edges are offset vertically, so a steep curve needs more offset for the same thickness. */
function offsetEdge({ xs, ys }: Curve, sign: number): Cubic {
  const steepness = Math.min(2, Math.hypot(1, (ys[3] - ys[0]) / (xs[3] - xs[0])));
  const endOffset = sign * steepness * END_HALF_THICKNESS;
  const controlOffset = sign * steepness * CONTROL_HALF_THICKNESS;
  return [ys[0] + endOffset, ys[1] + controlOffset, ys[2] + controlOffset, ys[3] + endOffset];
}

function formatCurve(curve: Curve, from: number, to: number, offsetX: number): string {
  const [x0, x1, x2, x3] = sliceCubic(curve.xs, from, to, offsetX);
  const lower = sliceCubic(offsetEdge(curve, 1), from, to, 0);
  const upper = sliceCubic(offsetEdge(curve, -1), from, to, 0);
  return (
    `M${x0} ${lower[0]}C${x1} ${lower[1]} ${x2} ${lower[2]} ${x3} ${lower[3]}` +
    `V${upper[3]}C${x2} ${upper[2]} ${x1} ${upper[1]} ${x0} ${upper[0]}z`
  );
}

function addCurveBoxes(
  canvas: BarCanvas,
  target: DrawTarget,
  kind: ElementKind,
  { xs, ys }: Curve,
  from: number,
  to: number,
  offsetX: number,
): void {
  const length = (xs[3] - xs[0] + 2 * Math.abs(ys[3] - ys[0])) * (to - from);
  const sliceCount = Math.min(MAX_SLICE_COUNT, 2 + Math.ceil((1.5 * length) / SLICE_WIDTH));
  let left = evaluateCubic(xs, from) + offsetX;
  let leftY = evaluateCubic(ys, from);
  for (let index = 1; index <= sliceCount; index++) {
    const t = from + ((to - from) * index) / sliceCount;
    const right = evaluateCubic(xs, t) + offsetX;
    const rightY = evaluateCubic(ys, t);
    const top = Math.min(leftY, rightY) - 2 * END_HALF_THICKNESS;
    const bottom = Math.max(leftY, rightY) + 2 * END_HALF_THICKNESS;
    canvas.boxes.push({ kind, source: target, left, top, right, bottom });
    left = right;
    leftY = rightY;
  }
}

function isCrossingBox({ xs, ys }: Curve, box: ElementBox): boolean {
  if (box.right <= xs[0] || box.left >= xs[3]) return false;
  const leftY = evaluateCubic(ys, findParameter(xs, box.left));
  const rightY = evaluateCubic(ys, findParameter(xs, box.right));
  return Math.max(leftY, rightY) > box.top && Math.min(leftY, rightY) < box.bottom;
}

/** The noteheads, accidentals and other symbols among `boxes` that the curve runs through, from left to right. */
export function findCrossedSymbols(curve: Curve, boxes: readonly ElementBox[]): ElementBox[] {
  const top = Math.min(...curve.ys);
  const bottom = Math.max(...curve.ys);
  return boxes
    .filter((box) => box.bottom > top && box.top < bottom && isSymbol(box) && isCrossingBox(curve, box))
    .sort((first, second) => first.left - second.left);
}

/** Draws a tapered curve, cut at the bar lines. It is interrupted at each of `crossedSymbols`, as in print. */
export function drawCurve(
  region: Region,
  target: DrawTarget,
  kind: ElementKind,
  curve: Curve,
  crossedSymbols: readonly ElementBox[],
): void {
  function drawPiece(pieceLeft: number, pieceRight: number): void {
    if (pieceRight - pieceLeft < SHORTEST_PIECE) return;
    forEachRegionPart(region, pieceLeft, pieceRight, (canvas, barX, left, right) => {
      const from = findParameter(curve.xs, left);
      const to = findParameter(curve.xs, right);
      canvas.paths[target.layer] += formatCurve(curve, from, to, -barX);
      addCurveBoxes(canvas, target, kind, curve, from, to, -barX);
    });
  }

  let x = curve.xs[0];
  for (const symbol of crossedSymbols) {
    drawPiece(x, symbol.left - INTERRUPTION_GAP);
    x = Math.max(x, symbol.right + INTERRUPTION_GAP);
  }
  drawPiece(x, curve.xs[3]);
}
