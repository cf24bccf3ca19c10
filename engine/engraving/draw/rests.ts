import type { Glyph } from '@/types/engraving';

import { DOT_GAP } from '../measure/dots';
import type { ChordLayout } from '../measure/model';
import { getRestGlyph } from '../noteGlyphs';
import { BOTTOM_POSITION, type Direction, DOWN, POSITION_HEIGHT, STAFF_SPACE, UP } from '../units';
import {
  type BarCanvas,
  drawGlyph,
  extendChord,
  getOuterHead,
  getPositionY,
  type PositionedChord,
} from './canvas';
import { drawDots, drawLedgerLine } from './noteheads';
import { findFreeTop, selectBoxes } from './placement';

const REST_PADDING = 22;
/** A rest leaves its voice's side only when the other side is this much nearer. */
const SIDE_BIAS = 3.5 * STAFF_SPACE;

function isSimultaneous(first: ChordLayout, second: ChordLayout): boolean {
  return (
    first.chord.tick < second.chord.tick + second.chord.durationTicks &&
    second.chord.tick < first.chord.tick + first.chord.durationTicks
  );
}

/** A rest of the upper or lower voice moves a space that way, and beyond the notes that sound during it. */
function getVoicePosition(
  canvas: BarCanvas,
  { layout, staff }: PositionedChord,
  normalPosition: number,
  side: Direction,
): number {
  let outerPosition = side * normalPosition + 2;
  for (const other of canvas.measured.chords) {
    if (other.heads.length === 0 || other.side === side || !isSimultaneous(layout, other)) continue;
    const head = getOuterHead(other, side);
    if (head.staff === staff) outerPosition = Math.max(outerPosition, side * head.position + 2);
  }
  return side * 2 * Math.ceil(outerPosition / 2);
}

/** Moves in whole spaces, so that the rest keeps its relation to the staff lines. */
function findFreeY(canvas: BarCanvas, glyph: Glyph, x: number, y: number, direction: Direction): number {
  const boxes = selectBoxes(canvas.boxes, x - REST_PADDING / 2, x + glyph.right + REST_PADDING / 2);
  let freeY = y;
  for (;;) {
    const top = freeY + glyph.top;
    const distance = Math.abs(
      findFreeTop(boxes, top, glyph.bottom - glyph.top, direction, REST_PADDING) - top,
    );
    if (!(distance > 0)) return freeY;
    freeY += direction * Math.ceil(distance / STAFF_SPACE) * STAFF_SPACE;
  }
}

function drawRest(canvas: BarCanvas, positioned: PositionedChord): void {
  const { chord, isSmall, side } = positioned.layout;
  const value = chord.isBarRest ? 1 : chord.value;
  const glyph = getRestGlyph(value, isSmall);
  if (chord.isBarRest) positioned.x = (canvas.frame.leadingWidth + canvas.notesRight - glyph.right) / 2;

  const { shapes } = canvas.measured;
  const normalPosition = shapes.getRestPosition(value);
  const position = side ? getVoicePosition(canvas, positioned, normalPosition, side) : normalPosition;
  const preferredY = getPositionY(canvas.staffTops, positioned.staff, position);
  const [upperY, lowerY] = ([UP, DOWN] as const).map((direction) =>
    findFreeY(canvas, glyph, positioned.x, preferredY, direction),
  );
  const isUpper = preferredY - upperY + (side ?? 0) * SIDE_BIAS <= lowerY - preferredY;
  const y = isUpper ? upperY : lowerY;

  drawGlyph(canvas, positioned, 'rest', glyph, positioned.x, y);
  extendChord(positioned, y + glyph.top);
  extendChord(positioned, y + glyph.bottom);
  const finalPosition = (y - canvas.staffTops[positioned.staff]) / POSITION_HEIGHT;
  if (value <= 2 && (finalPosition < 0 || finalPosition > BOTTOM_POSITION))
    drawLedgerLine(canvas, positioned, positioned, positioned.x, y);
  if (chord.isBarRest || !chord.dotCount) return;
  drawDots(
    canvas,
    positioned,
    positioned,
    positioned.x + glyph.right + DOT_GAP,
    y + shapes.getRestDotOffsetY(value),
  );
}

/** Draws the rests clear of the notes, stems and beams, which must be drawn first. */
export function drawRests(canvas: BarCanvas): void {
  canvas.chords.forEach((positioned) => {
    if (positioned.layout.heads.length === 0) drawRest(canvas, positioned);
  });
}
