import { clampValue } from '@/engine/math/statistics';
import type { InkBox } from '@/types/engraving';
import type { DynamicMark, HairpinSpan } from '@/types/score';

import { type BarCanvas, drawGlyph } from '../draw/canvas';
import { isFacingOtherStaff, MARK_PADDING, selectBoxes } from '../draw/placement';
import { drawRegionSegment, getRegionBoxes, type Region, type StageContext } from '../draw/region';
import { hasGlyphs, shapeText } from '../glyphRuns';
import { getTickX } from '../tickPoints';
import { DOWN, LINE_THICKNESS, STAFF_HEIGHT, UP } from '../units';
import { placeExpression } from './expressionPlacement';
import { claimSpanRegion, findPositionX, isEndInRegion } from './spanRegions';

/** From the baseline of a dynamic or word to the middle of its small letters. */
export const LETTER_CENTER = 48;
const BAR_LINE_GAP = 25;
const HAIRPIN_OPENING = 110;
const HAIRPIN_GAP = 55;
const SHORTEST_HAIRPIN = 170;
/** A dynamic within this distance of a hairpin's end belongs to that end. */
const HAIRPIN_REACH = 130;

function drawDynamic(canvas: BarCanvas, mark: DynamicMark): void {
  const glyph = shapeText(mark.text, hasGlyphs(mark.text, 'dynamic') ? 'dynamic' : 'italic');
  const centeredX = getTickX(canvas.tickPoints, mark.tick) - glyph.advance / 2;
  const x = clampValue(
    centeredX,
    BAR_LINE_GAP - glyph.left,
    Math.max(BAR_LINE_GAP - glyph.left, canvas.notesRight - BAR_LINE_GAP - glyph.right),
  );
  const boxes = selectBoxes(canvas.boxes, x + glyph.left - BAR_LINE_GAP, x + glyph.right + BAR_LINE_GAP);
  const { pen, top } = placeExpression(canvas, boxes, {
    staff: mark.staff,
    placement: mark.placement,
    height: glyph.bottom - glyph.top,
    centerOffset: -glyph.top - LETTER_CENTER,
  });
  drawGlyph(canvas, pen, 'dynamic', glyph, x, top - glyph.top);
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
  box: InkBox,
  staffTops: number[],
  { staff, placement }: Pick<HairpinSpan, 'staff' | 'placement'>,
): boolean {
  const direction = (placement ?? (staff === 0 ? 'below' : 'above')) === 'above' ? UP : DOWN;
  if (isFacingOtherStaff(staffTops, staff, direction))
    return box.top > STAFF_HEIGHT && box.bottom < staffTops[1];
  return direction === UP ? box.bottom < 0 : box.top > staffTops[staff] + STAFF_HEIGHT;
}

/** The openings at the two ends. A hairpin that continues on another system is part open at the break. */
function getOpenings(region: Region, span: HairpinSpan): [number, number] {
  const startFraction = span.start.barIndex < region.firstBarIndex ? 0.4 : 0;
  const endFraction = isEndInRegion(region, span) ? 1 : 0.6;
  const isCrescendo = span.kind === 'crescendo';
  return [
    (isCrescendo ? startFraction : 1 - startFraction) * HAIRPIN_OPENING,
    (isCrescendo ? endFraction : 1 - endFraction) * HAIRPIN_OPENING,
  ];
}

function drawHairpin(canvas: BarCanvas, region: Region, span: HairpinSpan): void {
  const fullLeft = (findPositionX(region, span.start) ?? region.notesLeft + 2 * HAIRPIN_GAP) - HAIRPIN_GAP;
  const fullRight = (findPositionX(region, span.end) ?? region.notesRight) - HAIRPIN_GAP;
  const dynamics = getRegionBoxes(region, fullLeft - HAIRPIN_GAP, fullRight + HAIRPIN_REACH).filter(
    (box) => box.kind === 'dynamic' && isInSameRow(box, region.staffTops, span),
  );
  const before = dynamics.filter((box) => box.left < fullLeft + HAIRPIN_REACH).at(-1);
  const after = dynamics.find((box) => box !== before && box.right > fullRight - HAIRPIN_REACH);
  let left = before ? before.right + HAIRPIN_GAP : fullLeft;
  let right = after ? Math.min(fullRight, after.left - HAIRPIN_GAP) : fullRight;
  if (right - left < SHORTEST_HAIRPIN) {
    right = Math.min(region.notesRight, Math.max(fullRight, left + SHORTEST_HAIRPIN));
    left = Math.min(left, right - SHORTEST_HAIRPIN);
  }

  const neighbour = before ?? after;
  const { pen, top } = placeExpression(
    canvas,
    getRegionBoxes(region, left - MARK_PADDING / 2, right + MARK_PADDING / 2),
    {
      staff: span.staff,
      placement: span.placement,
      height: HAIRPIN_OPENING + LINE_THICKNESS,
      centerOffset: (HAIRPIN_OPENING + LINE_THICKNESS) / 2,
      preferredCenterY: neighbour && (neighbour.top + neighbour.bottom) / 2,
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
    drawRegionSegment(region, pen, 'hairpin', segment, LINE_THICKNESS);
  }
}

export function drawHairpins(context: StageContext): void {
  for (const span of context.canvas.measured.bar.spans ?? []) {
    if (span.kind !== 'crescendo' && span.kind !== 'diminuendo') continue;
    const region = claimSpanRegion(context, span);
    if (region) drawHairpin(context.canvas, region, span);
  }
}
