import { CLEF_GLYPHS, NOTE_GLYPHS } from '@/assets/generated/noteGlyphs';
import { Colors } from '@/constants/colors';
import { getLedgerPositions } from '@/engine/engraving/staffPositions';
import { LEDGER_EXTENSION, LINE_THICKNESS, POSITION_HEIGHT, STAFF_HEIGHT } from '@/engine/engraving/units';
import type { StaffNote } from '@/types/widgets';

const STAFF_WIDTH = 1240;
const CLEF_X = 60;
const NOTE_X = 680;
/** Room above and below the staff for the treble clef and a ledger line. */
const MARGIN = 200;
const LINE_POSITIONS = [0, 2, 4, 6, 8];
const CLEF_POSITIONS = { treble: 6, bass: 2 };

function drawLine(position: number, left: number, right: number): string {
  const top = position * POSITION_HEIGHT - LINE_THICKNESS / 2;
  return `<rect x="${left}" y="${top}" width="${right - left}" height="${LINE_THICKNESS}"/>`;
}

function drawGlyph(path: string, x: number, position: number): string {
  return `<path transform="translate(${x} ${position * POSITION_HEIGHT})" d="${path}"/>`;
}

/** An SVG document of one semibreve on a staff. */
export function drawStaffSvg({ clef, position }: StaffNote): string {
  const { path, right } = NOTE_GLYPHS.wholeHead;
  const shapes = [
    ...LINE_POSITIONS.map((linePosition) => drawLine(linePosition, 0, STAFF_WIDTH)),
    ...getLedgerPositions(position).map((ledgerPosition) =>
      drawLine(ledgerPosition, NOTE_X - LEDGER_EXTENSION, NOTE_X + right + LEDGER_EXTENSION),
    ),
    `<rect x="${STAFF_WIDTH - LINE_THICKNESS}" width="${LINE_THICKNESS}" height="${STAFF_HEIGHT}"/>`,
    drawGlyph(CLEF_GLYPHS[clef].path, CLEF_X, CLEF_POSITIONS[clef]),
    drawGlyph(path, NOTE_X, position),
  ];
  const height = STAFF_HEIGHT + 2 * MARGIN;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${STAFF_WIDTH}" height="${height}" viewBox="0 ${-MARGIN} ${STAFF_WIDTH} ${height}" fill="${Colors.notation}">${shapes.join('')}</svg>`;
}
