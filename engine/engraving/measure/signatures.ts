import { SIGN_GLYPHS } from '@/assets/generated/markGlyphs';
import { CLEF_GLYPHS, NOTE_GLYPHS, SMALL_CLEF_GLYPHS } from '@/assets/generated/noteGlyphs';
import type { ElementKind, Glyph } from '@/types/engraving';
import type { Clef, Meter, StaffIndex } from '@/types/score';

import { shapeText } from '../glyphRuns';
import { MIDDLE_POSITION } from '../units';

interface SignatureGlyph {
  kind: ElementKind;
  glyph: Glyph;
  staff: StaffIndex;
  position: number;
  x: number;
}

/** Clefs, keys and meters set from left to right, aligned across the staves. */
export interface SignatureRun {
  glyphs: SignatureGlyph[];
  width: number;
}

const SIGNATURE_GAP = 80;
const KEY_ACCIDENTAL_GAP = 12;

export const CLEF_POSITIONS: Record<Clef, number> = {
  treble: 6,
  treble_8va: 6,
  treble_8vb: 6,
  alto: 4,
  tenor: 2,
  bass: 2,
  bass_8vb: 2,
  percussion: 4,
};

const TREBLE_SHARP_POSITIONS = [0, 3, -1, 2, 5, 1, 4];
const TREBLE_FLAT_POSITIONS = [4, 1, 5, 2, 6, 3, 7];
const TENOR_SHARP_POSITIONS = [6, 2, 5, 1, 4, 0, 3];
const KEY_POSITION_OFFSETS: Partial<Record<Clef, number>> = { bass: 2, bass_8vb: 2, alto: 1, tenor: -1 };

function getKeyPositions(fifths: number, clef: Clef): number[] {
  if (clef === 'tenor' && fifths > 0) return TENOR_SHARP_POSITIONS.slice(0, fifths);
  const positions = (fifths > 0 ? TREBLE_SHARP_POSITIONS : TREBLE_FLAT_POSITIONS).slice(0, Math.abs(fifths));
  return positions.map((position) => position + (KEY_POSITION_OFFSETS[clef] ?? 0));
}

export function createSignatureRun(): SignatureRun {
  return { glyphs: [], width: 0 };
}

/** A staff whose clef is `undefined` is left empty. */
export function appendClefs(run: SignatureRun, clefs: (Clef | undefined)[], isSmall: boolean): void {
  const x = run.width + (isSmall ? 0 : SIGNATURE_GAP);
  clefs.forEach((clef, staff) => {
    if (!clef) return;
    const glyph = (isSmall ? SMALL_CLEF_GLYPHS : CLEF_GLYPHS)[clef];
    run.glyphs.push({ kind: 'clef', glyph, staff: staff as StaffIndex, position: CLEF_POSITIONS[clef], x });
    run.width = Math.max(run.width, x + glyph.right + (isSmall ? SIGNATURE_GAP / 2 : 0));
  });
}

/** Naturals cancel `previousFifths` only when the new key has no accidentals of its own. */
export function appendKey(
  run: SignatureRun,
  clefs: Clef[],
  fifths: number,
  previousFifths: number = 0,
): void {
  const shownFifths = fifths || previousFifths;
  if (shownFifths === 0) return;
  const glyph = NOTE_GLYPHS[fifths === 0 ? 'natural' : fifths > 0 ? 'sharp' : 'flat'];
  const advance = glyph.right + KEY_ACCIDENTAL_GAP * (fifths === 0 ? 2 : 1);
  const left = run.width + SIGNATURE_GAP;
  clefs.forEach((clef, staff) => {
    getKeyPositions(shownFifths, clef).forEach((position, index) => {
      const x = left + index * advance;
      run.glyphs.push({ kind: 'key', glyph, staff: staff as StaffIndex, position, x });
      run.width = x + glyph.right;
    });
  });
}

export function appendMeter(run: SignatureRun, staffCount: number, meter: Meter): void {
  const rows = meter.symbol
    ? [{ glyph: SIGN_GLYPHS[meter.symbol], position: MIDDLE_POSITION }]
    : [
        { glyph: shapeText(String(meter.beatCount), 'meter'), position: MIDDLE_POSITION - 2 },
        { glyph: shapeText(String(meter.beatValue), 'meter'), position: MIDDLE_POSITION + 2 },
      ];
  const left = run.width + SIGNATURE_GAP;
  const width = Math.max(...rows.map(({ glyph }) => glyph.advance));
  for (let staff = 0; staff < staffCount; staff++) {
    for (const { glyph, position } of rows) {
      const x = left + (width - glyph.advance) / 2;
      run.glyphs.push({ kind: 'meter', glyph, staff: staff as StaffIndex, position, x });
    }
  }
  run.width = left + width;
}
