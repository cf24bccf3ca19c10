/** Fingering, ornaments and fermatas: marks that are centred on one chord, outside the staff. */
import { SIGN_GLYPHS } from '@/assets/generated/markGlyphs';
import type { ElementKind, Glyph } from '@/types/engraving';

import {
  type BarCanvas,
  drawGlyph,
  getCenterX,
  getOuterHead,
  getOuterY,
  getStaffEdgeY,
  type Layer,
  type PositionedChord,
} from '../draw/canvas';
import { findFreeTop, getTopFromEdge, isFacingOtherStaff, selectBoxes } from '../draw/placement';
import type { StageContext } from '../draw/region';
import { shapeText, stackGlyphs } from '../glyphRuns';
import { type Direction, DOWN, STAFF_HEIGHT, UP } from '../units';

const NOTE_GAP = 42;
const PADDING = 26;
const FINGER_LINE_HEIGHT = 138;

/** Takes the nearest free space beyond the chord, which can be inside a slur. */
function drawOverChord(
  canvas: BarCanvas,
  positioned: PositionedChord,
  layer: Layer,
  kind: ElementKind,
  glyph: Glyph,
  direction: Direction,
): void {
  const { layout } = positioned;
  const staff = layout.heads.length > 0 ? getOuterHead(layout, direction).staff : positioned.staff;
  const height = glyph.bottom - glyph.top;
  const x = getCenterX(positioned) - (glyph.left + glyph.right) / 2;
  const staffEdgeY = getStaffEdgeY(canvas.staffTops, staff, direction);
  const edgeY =
    direction * (Math.max(direction * staffEdgeY, direction * getOuterY(positioned, direction)) + NOTE_GAP);
  const boxes = selectBoxes(canvas.boxes, x + glyph.left - PADDING / 2, x + glyph.right + PADDING / 2);
  const nearestTop = getTopFromEdge(edgeY, height, direction);
  const top = findFreeTop(boxes, nearestTop, height, direction, PADDING);

  const isInOtherStaff =
    direction === UP ? top < STAFF_HEIGHT + PADDING : top + height > canvas.staffTops[1] - PADDING;
  if (isFacingOtherStaff(canvas.staffTops, staff, direction) && isInOtherStaff) {
    canvas.missingGap = Math.max(canvas.missingGap, height);
    drawOverChord(canvas, positioned, layer, kind, glyph, direction === UP ? DOWN : UP);
    return;
  }
  drawGlyph(canvas, { layer, staff }, kind, glyph, x, top - glyph.top);
}

function isOnlyChordOfHand(canvas: BarCanvas, { layout }: PositionedChord): boolean {
  const { chords } = canvas.measured.columns[layout.columnIndex];
  return chords.every((other) => other === layout || other.hand !== layout.hand || other.heads.length === 0);
}

/**
 * The right hand's fingers go above and the left hand's below. An inner voice's go between the staves, except
 * for the stacked fingers of a chord that is its hand's only one at that onset.
 */
function drawFingering(canvas: BarCanvas, positioned: PositionedChord): void {
  const { heads, hand, side } = positioned.layout;
  const digits: Glyph[] = [];
  for (const { note } of heads) {
    if (note.finger) digits.push(shapeText(String(note.finger), 'fingering'));
  }
  if (digits.length === 0) return;
  const glyph = digits.length === 1 ? digits[0] : stackGlyphs(digits, FINGER_LINE_HEIGHT);
  const handDirection = hand === 'R' ? UP : DOWN;
  const direction =
    !side || (digits.length > 1 && isOnlyChordOfHand(canvas, positioned)) ? handDirection : side;
  drawOverChord(canvas, positioned, `fingering${hand}`, 'fingering', glyph, direction);
}

export function drawNoteMarks({ canvas, options }: StageContext): void {
  const fermataKeys = new Set<number>();
  if (!options.isFingeringHidden) canvas.chords.forEach((positioned) => drawFingering(canvas, positioned));
  canvas.chords.forEach((positioned) => {
    const { chord, side } = positioned.layout;
    if (chord.ornament)
      drawOverChord(
        canvas,
        positioned,
        positioned.layer,
        'ornament',
        SIGN_GLYPHS[chord.ornament],
        side ?? UP,
      );
    // Simultaneous fermatas on one staff are drawn once.
    const fermataKey = chord.tick * 2 + positioned.staff;
    if (!chord.hasFermata || fermataKeys.has(fermataKey)) return;
    fermataKeys.add(fermataKey);
    const isBelow = positioned.staff === 1;
    drawOverChord(
      canvas,
      positioned,
      positioned.layer,
      'fermata',
      SIGN_GLYPHS[isBelow ? 'fermataBelow' : 'fermataAbove'],
      isBelow ? DOWN : UP,
    );
  });
}
