import { SIGN_GLYPHS } from '@/assets/generated/markGlyphs';
import { getNoteKey } from '@/engine/score/noteKey';

import { DOT_ADVANCE } from '../measure/dots';
import type { HeadLayout } from '../measure/model';
import { getNoteGlyph } from '../noteGlyphs';
import { getLedgerPositions, needsLedgerLines } from '../staffPositions';
import { LEDGER_EXTENSION, SMALL_NOTE_SCALE, STAFF_SPACE } from '../units';
import {
  type BarCanvas,
  createGlyphBox,
  drawGlyph,
  drawRectangle,
  type DrawTarget,
  extendChord,
  getHeadY,
  getPositionY,
  type PositionedChord,
} from './canvas';
import { formatGlyph } from './shapes';

const LEDGER_THICKNESS = 15;
const ARPEGGIO_OVERHANG = 60;

export function drawDots(
  canvas: BarCanvas,
  positioned: PositionedChord,
  target: DrawTarget,
  x: number,
  y: number,
): void {
  const { chord, isSmall } = positioned.layout;
  for (let index = 0; index < (chord.dotCount ?? 0); index++) {
    drawGlyph(canvas, target, 'dot', getNoteGlyph('dot', isSmall), x + index * DOT_ADVANCE, y);
  }
}

export function drawLedgerLine(
  canvas: BarCanvas,
  positioned: PositionedChord,
  target: DrawTarget,
  x: number,
  y: number,
): void {
  const { headWidth, isSmall } = positioned.layout;
  const extension = isSmall ? LEDGER_EXTENSION * SMALL_NOTE_SCALE : LEDGER_EXTENSION;
  drawRectangle(
    canvas,
    target,
    'ledgerLine',
    x - extension,
    y - LEDGER_THICKNESS / 2,
    headWidth + 2 * extension,
    LEDGER_THICKNESS,
  );
}

/** Whether another head of the chord lies further out, so that its ledger lines include those of `head`. */
function hasCoveringHead(heads: HeadLayout[], head: HeadLayout): boolean {
  return heads.some(
    ({ staff, offsetX, position }) =>
      staff === head.staff &&
      offsetX === head.offsetX &&
      (head.position < 0 ? position < head.position : position > head.position),
  );
}

function drawHead(canvas: BarCanvas, positioned: PositionedChord, head: HeadLayout): void {
  const { chord, hand, heads, isSmall, voiceId, dotX } = positioned.layout;
  const { glyph, note, staff } = head;
  const target: DrawTarget = staff === positioned.staff ? positioned : { layer: hand, staff, voiceId };
  const x = positioned.x + head.offsetX;
  const y = getHeadY(canvas, head);
  canvas.noteheads.push({
    noteKey: getNoteKey(chord.tick, note.pitch),
    tick: chord.tick,
    pitch: note.pitch,
    hand,
    isSmall,
    path: formatGlyph(glyph, x, y),
    centerX: x + glyph.right / 2,
    centerY: y,
  });
  canvas.boxes.push(createGlyphBox(target, 'notehead', glyph, x, y));
  extendChord(positioned, y + glyph.top);
  extendChord(positioned, y + glyph.bottom);

  if (head.accidental)
    drawGlyph(canvas, target, 'accidental', head.accidental, positioned.x + head.accidentalX, y);
  if (head.dotPosition !== undefined) {
    drawDots(
      canvas,
      positioned,
      target,
      positioned.x + dotX,
      getPositionY(canvas.staffTops, staff, head.dotPosition),
    );
  }
  if (needsLedgerLines(head.position) && !hasCoveringHead(heads, head)) {
    for (const position of getLedgerPositions(head.position)) {
      drawLedgerLine(canvas, positioned, target, x, getPositionY(canvas.staffTops, staff, position));
    }
  }
}

function drawArpeggios(canvas: BarCanvas): void {
  const glyph = SIGN_GLYPHS.arpeggio;
  canvas.measured.columns.forEach(({ arpeggios }, columnIndex) => {
    for (const { heads, hand, offsetX } of arpeggios) {
      const [topHead, bottomHead] = [heads[0], heads[heads.length - 1]];
      const target: DrawTarget = {
        layer: hand,
        staff: topHead.staff === bottomHead.staff ? topHead.staff : undefined,
      };
      const top = getHeadY(canvas, topHead) - ARPEGGIO_OVERHANG;
      const x = canvas.columnXs[columnIndex] + offsetX - glyph.left;
      for (
        let y = getHeadY(canvas, bottomHead) + ARPEGGIO_OVERHANG;
        y - STAFF_SPACE / 2 > top;
        y -= glyph.advance
      ) {
        drawGlyph(canvas, target, 'arpeggio', glyph, x, y);
      }
    }
  });
}

/** Draws the noteheads with their accidentals, dots, ledger lines and arpeggio signs. */
export function drawNoteheads(canvas: BarCanvas): void {
  canvas.chords.forEach((positioned) => {
    for (const head of positioned.layout.heads) drawHead(canvas, positioned, head);
  });
  drawArpeggios(canvas);
}
