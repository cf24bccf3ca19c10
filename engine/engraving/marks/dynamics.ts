import { clampValue } from '@/engine/math/statistics';
import type { ElementBox } from '@/types/engraving';
import type { DynamicMark, HairpinSpan } from '@/types/score';

import { type BarCanvas, drawGlyph } from '../draw/canvas';
import { isFacingOtherStaff, MARK_PADDING, selectBoxes } from '../draw/placement';
import { drawRegionSegment, getRegionBoxes, type Region, type StageContext } from '../draw/region';
import { hasGlyphs, shapeText } from '../glyphRuns';
import { getTickX } from '../tickPoints';
import { DOWN, LINE_THICKNESS, STAFF_HEIGHT, UP } from '../units';
import { getExpressionDirection, positionExpression } from './expressionPlacement';
import { claimSpanRegion, findPositionX, isEndInRegion } from './spanRegions';

/** From the baseline of a dynamic or word to the middle of its small letters. */
export const LETTER_CENTER = 48;
const BAR_LINE_GAP = 25;
const HAIRPIN_OPENING = 110;
const HAIRPIN_GAP = 55;
const SHORTEST_HAIRPIN = 170;
/** A dynamic within this distance of a hairpin's end belongs to that end. */
const HAIRPIN_REACH = 130;
/** The fraction of a hairpin that is taken to lie on the other side of a system break. */
const BREAK_FRACTION = 0.3;

function drawDynamic(canvas: BarCanvas, mark: DynamicMark): void {
  const glyph = shapeText(mark.text, hasGlyphs(mark.text, 'dynamic') ? 'dynamic' : 'italic');
  const centeredX = getTickX(canvas.tickPoints, mark.tick) - glyph.advance / 2;
  const x = clampValue(
    centeredX,
    BAR_LINE_GAP - glyph.left,
    Math.max(BAR_LINE_GAP - glyph.left, canvas.notesRight - BAR_LINE_GAP - glyph.right),
  );
  const boxes = selectBoxes(canvas.boxes, x + glyph.left - BAR_LINE_GAP, x + glyph.right + BAR_LINE_GAP);
  const { target, top } = positionExpression(canvas, boxes, {
    staff: mark.staff,
    placement: mark.placement,
    height: glyph.bottom - glyph.top,
    centerOffset: -glyph.top - LETTER_CENTER,
  });
  drawGlyph(canvas, target, 'dynamic', glyph, x, top - glyph.top);
}

/** A dynamic that the file gives for both staves is drawn once. */
export function drawDynamics({ canvas, claimMark }: StageContext): void {
  const { index, marks = [] } = canvas.measured.bar;
  for (const mark of marks) {
    if (mark.kind === 'dynamic' && claimMark(`dynamic ${index} ${mark.tick} ${mark.text}`))
      drawDynamic(canvas, mark);
  }
}

/** Whether `box` is on the same side of the same staff as marks with this `staff` and `placement`. */
export function isInSameRow(
  box: ElementBox,
  staffTops: number[],
  { staff, placement }: Pick<HairpinSpan, 'staff' | 'placement'>,
): boolean {
  const direction = getExpressionDirection(staff, placement);
  if (isFacingOtherStaff(staffTops, staff, direction))
    return box.top > STAFF_HEIGHT && box.bottom < staffTops[1];
  return direction === UP ? box.bottom < 0 : box.top > staffTops[staff] + STAFF_HEIGHT;
}

/** The openings at the two ends. A hairpin that continues on another system is part open at the break. */
function getOpenings(region: Region, span: HairpinSpan): [number, number] {
  const startFraction = span.start.barIndex < region.firstBarIndex ? BREAK_FRACTION : 0;
  const endFraction = isEndInRegion(region, span) ? 1 : 1 - BREAK_FRACTION;
  const isCrescendo = span.kind === 'crescendo';
  return [
    (isCrescendo ? startFraction : 1 - startFraction) * HAIRPIN_OPENING,
    (isCrescendo ? endFraction : 1 - endFraction) * HAIRPIN_OPENING,
  ];
}

/** The hairpin's ends, moved inwards past the dynamics and words at those ends, and the one to align with. */
function findHairpinExtent(
  region: Region,
  span: HairpinSpan,
): { left: number; right: number; neighbor?: ElementBox } {
  const fullLeft = (findPositionX(region, span.start) ?? region.notesLeft + 2 * HAIRPIN_GAP) - HAIRPIN_GAP;
  const endX = findPositionX(region, span.end);
  const fullRight =
    endX === undefined || endX >= region.notesRight
      ? region.notesRight - HAIRPIN_GAP
      : endX - 2 * HAIRPIN_GAP;
  const rowBoxes = getRegionBoxes(region, fullLeft - HAIRPIN_GAP, fullRight + HAIRPIN_REACH)
    .filter(
      (box) => (box.kind === 'dynamic' || box.kind === 'text') && isInSameRow(box, region.staffTops, span),
    )
    .sort((first, second) => first.left - second.left);

  let [left, right] = [fullLeft, fullRight];
  let neighbor: ElementBox | undefined;
  for (const box of rowBoxes) {
    if (box.left < left + HAIRPIN_REACH && box.right + HAIRPIN_GAP + SHORTEST_HAIRPIN / 2 <= right) {
      left = Math.max(left, box.right + HAIRPIN_GAP);
    } else if (box.right > right - HAIRPIN_REACH && box.left - HAIRPIN_GAP - SHORTEST_HAIRPIN / 2 >= left) {
      right = Math.min(right, box.left - HAIRPIN_GAP);
    } else {
      continue;
    }
    neighbor ??= box;
  }
  return { left, right: neighbor ? right : Math.max(right, left + SHORTEST_HAIRPIN), neighbor };
}

function drawHairpin(canvas: BarCanvas, region: Region, span: HairpinSpan): void {
  const { left, right, neighbor } = findHairpinExtent(region, span);
  const isStubAfterBreak = span.start.barIndex < region.firstBarIndex && right - left <= SHORTEST_HAIRPIN;
  if (isStubAfterBreak) return;
  const { target, top } = positionExpression(
    canvas,
    getRegionBoxes(region, left - MARK_PADDING / 2, right + MARK_PADDING / 2),
    {
      staff: span.staff,
      placement: span.placement,
      height: HAIRPIN_OPENING + LINE_THICKNESS,
      centerOffset: (HAIRPIN_OPENING + LINE_THICKNESS) / 2,
      preferredCenterY: neighbor && (neighbor.top + neighbor.bottom) / 2,
    },
  );
  const centerY = top + (HAIRPIN_OPENING + LINE_THICKNESS) / 2;
  const [startOpening, endOpening] = getOpenings(region, span);
  for (const sign of [UP, DOWN]) {
    const segment = {
      startX: left,
      startY: centerY + (sign * startOpening) / 2,
      endX: right,
      endY: centerY + (sign * endOpening) / 2,
    };
    drawRegionSegment(region, target, 'hairpin', segment, LINE_THICKNESS);
  }
}

export function drawHairpins(context: StageContext): void {
  for (const span of context.canvas.measured.bar.spans ?? []) {
    if (span.kind !== 'crescendo' && span.kind !== 'diminuendo') continue;
    const region = claimSpanRegion(context, span);
    if (region) drawHairpin(context.canvas, region, span);
  }
}
