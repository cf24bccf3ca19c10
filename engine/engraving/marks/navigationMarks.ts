/** Bar numbers, voltas and the signs and words that direct the order of playing. */
import { SIGN_GLYPHS } from '@/assets/generated/markGlyphs';
import type { Glyph } from '@/types/engraving';
import type { Bar, BarRange } from '@/types/score';

import { type BarCanvas, drawGlyph, type DrawTarget } from '../draw/canvas';
import { findFreeTop, findTopOutsideStaff, selectBoxes } from '../draw/placement';
import { drawRegionGlyph, drawRegionRectangle, getRegionBoxes, type StageContext } from '../draw/region';
import { joinGlyphs, shapeText } from '../glyphRuns';
import { LINE_THICKNESS, UP } from '../units';

const BAR_NUMBER_DISTANCE = 55;
const SIGN_DISTANCE = 130;
const VOLTA_HEIGHT = 210;
const VOLTA_INSET = 20;
const VOLTA_LABEL_INSET = 55;

function createUpperStaffTarget(): DrawTarget {
  return { layer: 'staff', staff: 0 };
}

/** Numbers every bar of a scrolling system, except a pickup and the second half of a split bar. */
export function drawBarNumber({ canvas, isScrolling, options }: StageContext): void {
  const { number, isPickup } = canvas.measured.bar;
  if (!isScrolling || options.areBarNumbersHidden || isPickup || number <= 1) return;
  const glyph = shapeText(String(number), 'barNumber');
  const height = glyph.bottom - glyph.top;
  const boxes = selectBoxes(canvas.boxes, glyph.left, glyph.right + VOLTA_INSET);
  const top = findFreeTop(boxes, -BAR_NUMBER_DISTANCE - height, height, UP, VOLTA_INSET);
  drawGlyph(canvas, { layer: 'barNumber', staff: 0 }, 'barNumber', glyph, 0, top - glyph.top);
}

function drawStartSign(canvas: BarCanvas, glyph: Glyph): void {
  const x = canvas.frame.leadingWidth;
  const boxes = selectBoxes(canvas.boxes, x + glyph.left, x + glyph.right);
  const top = findTopOutsideStaff(boxes, canvas.staffTops, 0, UP, glyph.bottom - glyph.top, SIGN_DISTANCE);
  drawGlyph(canvas, createUpperStaffTarget(), 'text', glyph, x, top - glyph.top);
}

/** Ends at the bar line, and reaches back into the previous bar when it is wider than this one. */
function drawEndWords({ canvas, getRegion }: StageContext, glyph: Glyph): void {
  const { index } = canvas.measured.bar;
  const region = getRegion(glyph.right > canvas.notesRight ? index - 1 : index, index);
  const x = Math.max(0, region.notesRight - glyph.right);
  const boxes = getRegionBoxes(region, x + glyph.left, x + glyph.right);
  const top = findTopOutsideStaff(boxes, canvas.staffTops, 0, UP, glyph.bottom - glyph.top, SIGN_DISTANCE);
  drawRegionGlyph(
    region,
    createUpperStaffTarget(),
    'text',
    glyph,
    x,
    top - glyph.top,
    region.bars[region.bars.length - 1],
  );
}

export function drawJumpMarks(context: StageContext): void {
  const { canvas } = context;
  const { hasSegno, hasCoda, hasToCoda, hasFine, jump, repeatCount = 0 } = canvas.measured.bar;
  if (hasSegno) drawStartSign(canvas, SIGN_GLYPHS.segno);
  if (hasCoda) drawStartSign(canvas, SIGN_GLYPHS.coda);
  if (hasToCoda) drawEndWords(context, joinGlyphs([shapeText('To Coda ', 'bold'), SIGN_GLYPHS.coda]));
  if (hasFine) drawEndWords(context, shapeText('Fine', 'bold'));
  if (jump) drawEndWords(context, shapeText(jump.text, 'bold'));
  if (repeatCount > 2 && !canvas.measured.bar.volta)
    drawEndWords(context, shapeText(`${repeatCount}×`, 'bold'));
}

function drawVoltaBracket(context: StageContext, bars: Bar[], top: number): void {
  const region = context.getRegion(bars[0].index, bars[bars.length - 1].index);
  const { canvas, x } = region.bars[region.bars.length - 1];
  const right = x + canvas.width - canvas.frame.courtesy.width - VOLTA_INSET;
  const target = createUpperStaffTarget();
  const { isStart, passes = [] } = bars[0].volta ?? {};
  drawRegionRectangle(region, target, 'volta', VOLTA_INSET, top, right - VOLTA_INSET, LINE_THICKNESS);
  if (isStart) {
    const label = shapeText(passes.map((pass) => `${pass}.`).join(' '), 'bold');
    drawRegionRectangle(region, target, 'volta', VOLTA_INSET, top, LINE_THICKNESS, VOLTA_HEIGHT);
    drawRegionGlyph(
      region,
      target,
      'volta',
      label,
      VOLTA_INSET + VOLTA_LABEL_INSET,
      top + VOLTA_HEIGHT - VOLTA_INSET,
    );
  }
  if (bars[bars.length - 1].volta?.end === 'closed') {
    drawRegionRectangle(region, target, 'volta', right - LINE_THICKNESS, top, LINE_THICKNESS, VOLTA_HEIGHT);
  }
}

/** The adjacent bars of this system that have a volta, if the context's bar has one. */
export function listVoltaRanges({ canvas, source, range }: StageContext): BarRange[] {
  if (!canvas.measured.bar.volta) return [];
  let firstBarIndex = canvas.measured.bar.index;
  let lastBarIndex = firstBarIndex;
  while (firstBarIndex > range.firstBarIndex && source.getBar(firstBarIndex - 1).volta) firstBarIndex--;
  while (lastBarIndex < range.lastBarIndex && source.getBar(lastBarIndex + 1).volta) lastBarIndex++;
  return [{ firstBarIndex, lastBarIndex }];
}

/** Draws all the adjacent endings on this system at one height. */
export function drawVoltas(context: StageContext): void {
  const { canvas, source } = context;
  const [range] = listVoltaRanges(context);
  if (!range || !context.claimMark(`voltas ${range.firstBarIndex}`)) return;

  const { firstBarIndex, lastBarIndex } = range;
  const boxes = getRegionBoxes(context.getRegion(firstBarIndex, lastBarIndex), -Infinity, Infinity);
  const top = findTopOutsideStaff(boxes, canvas.staffTops, 0, UP, VOLTA_HEIGHT, SIGN_DISTANCE);
  const brackets: Bar[][] = [];
  for (let barIndex = firstBarIndex; barIndex <= lastBarIndex; barIndex++) {
    const bar = source.getBar(barIndex);
    if (bar.volta?.isStart || brackets.length === 0) brackets.push([]);
    brackets[brackets.length - 1].push(bar);
  }
  for (const bars of brackets) drawVoltaBracket(context, bars, top);
}
