/** Shapes one tie. VexFlow draws a tie whole, and each bar here must hold its own part. */
import { clampValue } from '@/engine/math/statistics';
import type { ElementBox } from '@/types/engraving';

import { type DrawTarget, getHeadY, getOuterHead, type PositionedChord } from '../draw/canvas';
import { createCurveXs, type Curve, drawCurve, findCrossedSymbols, isSymbol } from '../draw/curves';
import { selectBoxes } from '../draw/placement';
import { getRegionBoxes, type Region } from '../draw/region';
import { hasFlag } from '../measure/chordLayouts';
import { DOT_ADVANCE } from '../measure/dots';
import type { HeadLayout } from '../measure/model';
import { type Direction, DOWN, reverseDirection, UP } from '../units';

const HEAD_GAP = 16;
const OUTER_OFFSET = 64;
const INNER_OFFSET = 26;
const SHORTEST_TIE = 70;
/** Multiples of the normal height, in order of preference. */
const HEIGHT_FACTORS = [1, 0.5, 1.6];
/** The length of a tie whose other note is not on this system, at its start, or anywhere. */
const INCOMING_TIE_LENGTH = 170;
const UNTERMINATED_TIE_LENGTH = 220;
/** As fractions of the notehead's width: where a tie over the heads starts and stops, and the width of a flag. */
const OUTER_START_FRACTION = 0.7;
const OUTER_STOP_FRACTION = 0.3;
const FLAG_WIDTH_FRACTION = 0.6;
/** The height of the control points grows with the tie's length, within limits. */
const ARCH = { base: 30, perLength: 0.09, minimum: 35, innerMaximum: 75, outerMaximum: 105 };
const SHOULDER_FRACTION = 0.22;

export interface TieEnd {
  positioned: PositionedChord;
  head: HeadLayout;
  /** The x of the note's bar in the region. */
  barX: number;
}

export function getEndX({ positioned, barX }: TieEnd): number {
  return barX + positioned.x;
}

function getTieDirection({ positioned: { layout }, head }: TieEnd): Direction {
  if (layout.side) return layout.side;
  const offsetFromMiddle = layout.heads.indexOf(head) - (layout.heads.length - 1) / 2;
  if (offsetFromMiddle === 0) return reverseDirection(layout.direction);
  return offsetFromMiddle < 0 ? UP : DOWN;
}

/** Whether the tie can start over the notehead, because no stem, dot or other head is on that side. */
function isOuterEnd({ positioned: { layout }, head }: TieEnd, direction: Direction): boolean {
  const isOuterHead = head === getOuterHead(layout, direction);
  return isOuterHead && !(layout.hasStem && layout.direction === direction) && !layout.chord.articulations;
}

function getStartX(end: TieEnd, isOuter: boolean, direction: Direction): number {
  const { layout } = end.positioned;
  const { dotPosition, position, offsetX } = end.head;
  const isTowardsDot = dotPosition !== undefined && direction * (dotPosition - position) >= (isOuter ? 1 : 0);
  if (isTowardsDot) return getEndX(end) + layout.dotX + (layout.chord.dotCount ?? 0) * DOT_ADVANCE;
  if (isOuter) return getEndX(end) + offsetX + layout.headWidth * OUTER_START_FRACTION;
  const flagWidth =
    hasFlag(layout) && layout.direction === UP && direction === UP
      ? layout.headWidth * FLAG_WIDTH_FRACTION
      : 0;
  const rightmostOffset = Math.max(
    ...layout.heads.map((head) => (Math.abs(head.rank - end.head.rank) <= 1 ? head.offsetX : 0)),
  );
  return getEndX(end) + rightmostOffset + layout.headWidth + flagWidth + HEAD_GAP;
}

function getStopX(end: TieEnd, isOuter: boolean): number {
  const { head, positioned } = end;
  if (head.accidental) return getEndX(end) + head.accidentalX - HEAD_GAP;
  return (
    getEndX(end) + head.offsetX + (isOuter ? positioned.layout.headWidth * OUTER_STOP_FRACTION : -HEAD_GAP)
  );
}

function isObstacle({ kind }: ElementBox): boolean {
  return kind === 'notehead' || kind === 'accidental' || kind === 'dot';
}

/** Shortens the tie to pass the heads, dots and accidentals that are directly beside its notes. */
function trimTie(
  boxes: ElementBox[],
  left: number,
  right: number,
  top: number,
  bottom: number,
): [number, number] {
  const reach = Math.min(3 * SHORTEST_TIE, (right - left) / 2);
  const obstacles = boxes.filter(
    (box) => isObstacle(box) && box.right > left && box.left < right && box.top < bottom && box.bottom > top,
  );
  const trimmedLeft = Math.max(
    left,
    ...obstacles.filter((box) => box.left < left + reach / 2).map((box) => box.right + HEAD_GAP),
  );
  const trimmedRight = Math.min(
    right,
    ...obstacles.filter((box) => box.right > right - reach).map((box) => box.left - HEAD_GAP),
  );
  return trimmedRight - trimmedLeft >= SHORTEST_TIE ? [trimmedLeft, trimmedRight] : [left, right];
}

interface TieRequest {
  region: Region;
  /** `start` or `stop`, whichever is present. */
  anchor: TieEnd;
  start: TieEnd | undefined;
  stop: TieEnd | undefined;
  systemEndX: number | undefined;
  boxes: ElementBox[];
}

function createTieCurve(
  { region, anchor, start, stop, systemEndX, boxes }: TieRequest,
  direction: Direction,
  heightFactor: number,
): Curve {
  const isOuter = (!start || isOuterEnd(start, direction)) && (!stop || isOuterEnd(stop, direction));
  const offset = direction * (isOuter ? OUTER_OFFSET : INNER_OFFSET);
  const { canvas } = region.bars[0];
  const startY = getHeadY(canvas, anchor.head) + offset;
  const endY = getHeadY(canvas, (stop ?? anchor).head) + offset;

  const fullLeft = start
    ? getStartX(start, isOuter, direction)
    : getStopX(anchor, isOuter) - INCOMING_TIE_LENGTH;
  const fullRight = stop
    ? getStopX(stop, isOuter)
    : systemEndX
      ? systemEndX - HEAD_GAP
      : fullLeft + UNTERMINATED_TIE_LENGTH;
  const bandTop = Math.min(startY, startY + direction * INNER_OFFSET);
  const [left, right] = trimTie(
    boxes,
    fullLeft,
    Math.max(fullRight, fullLeft + SHORTEST_TIE),
    bandTop,
    bandTop + INNER_OFFSET,
  );

  const length = right - left;
  const maximumHeight = isOuter ? ARCH.outerMaximum : ARCH.innerMaximum;
  const height =
    direction * heightFactor * clampValue(ARCH.base + length * ARCH.perLength, ARCH.minimum, maximumHeight);
  return {
    xs: createCurveXs(left, right, length * SHOULDER_FRACTION),
    ys: [startY, startY + height, endY + height, endY],
  };
}

/** The usual shape, or else the height and side that cross the fewest symbols. A chord's ties keep their sides. */
function chooseTieCurve(request: TieRequest): { curve: Curve; crossedSymbols: ElementBox[] } {
  const direction = getTieDirection(request.anchor);
  const curve = createTieCurve(request, direction, 1);
  let best = { curve, crossedSymbols: findCrossedSymbols(curve, request.boxes) };
  const directions =
    request.anchor.positioned.layout.heads.length === 1
      ? [direction, reverseDirection(direction)]
      : [direction];
  for (const candidateDirection of directions) {
    for (const heightFactor of HEIGHT_FACTORS) {
      if (best.crossedSymbols.length === 0) return best;
      const candidate = createTieCurve(request, candidateDirection, heightFactor);
      const crossedSymbols = findCrossedSymbols(candidate, request.boxes);
      if (crossedSymbols.length < best.crossedSymbols.length) best = { curve: candidate, crossedSymbols };
    }
  }
  return best;
}

/** At least one end is present. The other is absent when its note is not in the region. */
export interface Tie {
  start: TieEnd | undefined;
  stop: TieEnd | undefined;
  /** Set for a tie that leaves the system. */
  systemEndX?: number;
}

function drawTie(region: Region, symbols: ElementBox[], { start, stop, systemEndX }: Tie): void {
  const anchor = start ?? stop;
  if (!anchor) return;
  const boxes = selectBoxes(
    symbols,
    start ? getEndX(start) : -Infinity,
    stop ? getEndX(stop) + stop.positioned.layout.headWidth : Infinity,
  );
  const { curve, crossedSymbols } = chooseTieCurve({ region, anchor, start, stop, systemEndX, boxes });
  const target: DrawTarget = {
    layer: anchor.positioned.layer,
    staff: anchor.head.staff,
    voiceId: anchor.positioned.voiceId,
  };
  drawCurve(region, target, 'tie', curve, crossedSymbols);
}

export function drawRegionTies(region: Region, ties: Tie[]): void {
  if (ties.length === 0) return;
  // Ties avoid symbols only, so the boxes that they add need not be searched.
  const symbols = getRegionBoxes(region, -Infinity, Infinity).filter(isSymbol);
  for (const tie of ties) drawTie(region, symbols, tie);
}
