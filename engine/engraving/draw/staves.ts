import { NOTE_GLYPHS, SMALL_CLEF_GLYPHS } from '@/assets/generated/noteGlyphs';
import type { StaffIndex } from '@/types/score';

import { BARLINE_WIDTHS, type BarlineStyle, REPEAT_START_GAP } from '../measure/barFrame';
import { CLEF_POSITIONS, type SignatureRun } from '../measure/signatures';
import { STAFF_HEIGHT, STAFF_SPACE } from '../units';
import { type BarCanvas, drawGlyph, type DrawTarget, getPositionY } from './canvas';
import { formatRectangle } from './shapes';

const STAFF_LINE_THICKNESS = 10;
const THIN_BARLINE = BARLINE_WIDTHS.single;
const THICK_BARLINE = 50;
const DASH_LENGTH = 55;
const REPEAT_DOT_POSITIONS = [3, 5];

function createStaffTarget(staff: StaffIndex): DrawTarget {
  return { layer: 'staff', staff };
}

export function getSystemBottom(staffTops: number[]): number {
  return staffTops[staffTops.length - 1] + STAFF_HEIGHT;
}

export function formatStaffLines(staffTops: number[], left: number, width: number): string {
  let path = '';
  for (const staffTop of staffTops) {
    for (let y = staffTop; y <= staffTop + STAFF_HEIGHT; y += STAFF_SPACE) {
      path += formatRectangle(left, y - STAFF_LINE_THICKNESS / 2, width, STAFF_LINE_THICKNESS);
    }
  }
  return path;
}

export function formatBarline(staffTops: number[], left: number, thickness: number = THIN_BARLINE): string {
  return formatRectangle(
    left,
    -STAFF_LINE_THICKNESS / 2,
    thickness,
    getSystemBottom(staffTops) + STAFF_LINE_THICKNESS,
  );
}

function formatEndBarline(style: BarlineStyle, staffTops: number[], right: number): string {
  if (style === 'none') return '';
  if (style === 'dashed') {
    let path = '';
    for (let y = 0; y + DASH_LENGTH <= getSystemBottom(staffTops); y += STAFF_SPACE) {
      path += formatRectangle(right - THIN_BARLINE, y, THIN_BARLINE, DASH_LENGTH);
    }
    return path;
  }
  if (style === 'single') return formatBarline(staffTops, right - THIN_BARLINE);
  const lastThickness = style === 'double' ? THIN_BARLINE : THICK_BARLINE;
  const firstLeft = right - BARLINE_WIDTHS[style === 'double' ? 'double' : 'final'];
  return formatBarline(staffTops, firstLeft) + formatBarline(staffTops, right - lastThickness, lastThickness);
}

function drawRepeatDots(canvas: BarCanvas, x: number): void {
  canvas.staffTops.forEach((_, index) => {
    const staff = index as StaffIndex;
    for (const position of REPEAT_DOT_POSITIONS) {
      drawGlyph(
        canvas,
        createStaffTarget(staff),
        'repeatDot',
        NOTE_GLYPHS.dot,
        x,
        getPositionY(canvas.staffTops, staff, position),
      );
    }
  });
}

/** Directly after another bar, the thick line covers that bar's own bar line. */
function drawRepeatStart(canvas: BarCanvas, isAfterBar: boolean): void {
  const { width } = canvas.frame.opening;
  const left = width > 0 ? width + REPEAT_START_GAP : isAfterBar ? -THICK_BARLINE : 0;
  canvas.paths.staff +=
    formatBarline(canvas.staffTops, left, THICK_BARLINE) +
    formatBarline(canvas.staffTops, left + BARLINE_WIDTHS.final - THIN_BARLINE);
  drawRepeatDots(canvas, left + BARLINE_WIDTHS.repeat - NOTE_GLYPHS.dot.right);
}

function drawSignatureRun(canvas: BarCanvas, run: SignatureRun, left: number): void {
  for (const { kind, glyph, staff, position, x } of run.glyphs) {
    drawGlyph(
      canvas,
      createStaffTarget(staff),
      kind,
      glyph,
      left + x,
      getPositionY(canvas.staffTops, staff, position),
    );
  }
}

/** Draws the staff lines, repeat signs, signatures and clef changes. */
export function drawStaves(canvas: BarCanvas, isAfterBar: boolean): void {
  const { frame, measured, staffTops, width } = canvas;
  const barlineRight = width - frame.courtesy.width;
  canvas.paths.staff += formatStaffLines(staffTops, 0, width);
  if (frame.barline === 'repeat') drawRepeatDots(canvas, barlineRight - BARLINE_WIDTHS.repeat);
  if (measured.bar.isRepeatStart) drawRepeatStart(canvas, isAfterBar);

  drawSignatureRun(canvas, frame.opening, 0);
  drawSignatureRun(canvas, frame.closingClefs, canvas.notesRight);
  drawSignatureRun(canvas, frame.courtesy, barlineRight);
  measured.columns.forEach((column, columnIndex) => {
    for (const { change, offsetX } of column.clefs) {
      const y = getPositionY(staffTops, change.staff, CLEF_POSITIONS[change.clef]);
      const x = canvas.columnXs[columnIndex] + offsetX;
      drawGlyph(canvas, createStaffTarget(change.staff), 'clef', SMALL_CLEF_GLYPHS[change.clef], x, y);
    }
  });
}

/** A single bar line leaves a gap for words that cross it between the staves, so it is drawn after them. */
export function drawEndBarline({ frame, staffTops, width, boxes, paths }: BarCanvas): void {
  const right = width - frame.courtesy.width;
  const isCrossed =
    frame.barline === 'single' &&
    boxes.some(
      (box) =>
        box.kind === 'text' &&
        box.left < right &&
        box.right > right - THIN_BARLINE &&
        box.top > STAFF_HEIGHT &&
        box.bottom < staffTops[1],
    );
  paths.staff += isCrossed
    ? staffTops.map((top) => formatRectangle(right - THIN_BARLINE, top, THIN_BARLINE, STAFF_HEIGHT)).join('')
    : formatEndBarline(frame.barline, staffTops, right);
}
