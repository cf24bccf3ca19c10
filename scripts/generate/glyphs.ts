/** Extracts the outlines that the engraver draws from Bravura and Edwin (SIL Open Font License). */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type Font, parse, type PathCommand } from 'opentype.js';

import { SMALL_NOTE_SCALE, STAFF_HEIGHT } from '@/engine/engraving/units';
import { listIntegers } from '@/engine/math/integers';
import type { Glyph } from '@/types/engraving';

type CodePoints = Record<string, number>;
type Point = [x: number, y: number];

/** Assigns consecutive SMuFL code points to space-separated names. */
function listCodePoints(firstCodePoint: number, names: string): CodePoints {
  return Object.fromEntries(names.split(' ').map((name, index) => [name, firstCodePoint + index]));
}

const NOTE_CODE_POINTS = {
  breveHead: 0xe0a0,
  ...listCodePoints(0xe0a2, 'wholeHead halfHead blackHead'),
  dot: 0xe1e7,
  ...listCodePoints(0xe240, 'flag1Up flag1Down flag2Up flag2Down flag3Up flag3Down'),
  ...listCodePoints(0xe246, 'flag4Up flag4Down flag5Up flag5Down flag6Up flag6Down'),
  ...listCodePoints(0xe260, 'flat natural sharp doubleSharp doubleFlat tripleSharp tripleFlat'),
  ...listCodePoints(0xe26a, 'leftParenthesis rightParenthesis'),
  ...listCodePoints(0xe4e2, 'breveRest rest1 rest2 rest4 rest8 rest16 rest32 rest64 rest128 rest256'),
};
const CLEF_CODE_POINTS = {
  treble: 0xe050,
  treble_8vb: 0xe052,
  treble_8va: 0xe053,
  alto: 0xe05c,
  tenor: 0xe05c,
  bass: 0xe062,
  bass_8vb: 0xe064,
  percussion: 0xe069,
};
const SIGN_CODE_POINTS = {
  brace: 0xe000,
  ...listCodePoints(0xe08a, 'common cut'),
  ...listCodePoints(0xe4a0, 'accentAbove accentBelow staccatoAbove staccatoBelow tenutoAbove tenutoBelow'),
  ...listCodePoints(0xe4a6, 'staccatissimoAbove staccatissimoBelow'),
  ...listCodePoints(0xe4ac, 'marcatoAbove marcatoBelow'),
  ...listCodePoints(0xe4b2, 'portatoAbove portatoBelow'),
  ...listCodePoints(0xe4c0, 'fermataAbove fermataBelow'),
  ...listCodePoints(0xe566, 'trill turn inverted_turn'),
  ...listCodePoints(0xe56c, 'inverted_mordent mordent'),
};
const REDUCED_SIGN_CODE_POINTS = {
  ...listCodePoints(0xe047, 'segno coda'),
  ottava8: 0xe510,
  ottava8va: 0xe511,
  ottava8vb: 0xe51c,
  ottava15: 0xe514,
  ottava15ma: 0xe515,
  ottava15mb: 0xe51d,
  pedalDown: 0xe650,
  pedalUp: 0xe655,
};
const METRONOME_CODE_POINTS = {
  1: 0xeca2,
  2: 0xeca3,
  4: 0xeca5,
  8: 0xeca7,
  16: 0xeca9,
  32: 0xecab,
  dot: 0xecb7,
};
const TEXT_ACCIDENTAL_CODE_POINTS = listCodePoints(0xed60, '♭ ♮ ♯');
const ARPEGGIO_CODE_POINT = 0xeaa9;
const DIGITS = '0 1 2 3 4 5 6 7 8 9';

/** In engraving units. A full-size glyph has an em of `STAFF_HEIGHT`, as SMuFL defines it. */
const EM_SIZES = {
  smallClef: STAFF_HEIGHT * 0.72,
  reducedSign: STAFF_HEIGHT * 0.78,
  dynamic: 370,
  tuplet: 300,
  metronome: 270,
  textAccidental: 220,
  bold: 205,
  italic: 200,
  fingering: 170,
  barNumber: 140,
};

function listCharacters(characters: string[]): CodePoints {
  return Object.fromEntries(characters.map((character) => [character, character.charCodeAt(0)]));
}

function listCharacterRange(first: number, last: number): string[] {
  return listIntegers(first, last).map((charCode) => String.fromCharCode(charCode));
}

/** ASCII, Latin-1, Latin Extended-A and typographic punctuation. */
const TEXT_CODE_POINTS = listCharacters([
  ...listCharacterRange(0x20, 0x7e),
  ...listCharacterRange(0xa1, 0x17f),
  ...'–—‘’“”„…',
]);

function loadFont(fontPath: string): Font {
  return parse(new Uint8Array(readFileSync(fontPath)).buffer);
}

function getCommandPoints(command: PathCommand): Point[] {
  if (command.type === 'Z') return [];
  const end: Point = [command.x, command.y];
  if (command.type === 'Q') return [[command.x1, command.y1], end];
  return command.type === 'C' ? [[command.x1, command.y1], [command.x2, command.y2], end] : [end];
}

/** Contours are left unclosed: a fill closes them, and the current point stays unambiguous. */
function formatRelativePath(commands: PathCommand[], advance: number, isRotated: boolean): string {
  let [currentX, currentY] = [0, 0];
  let pathData = '';
  for (const command of commands.filter(({ type }) => type !== 'Z')) {
    const points = getCommandPoints(command).map(([x, y]) => (isRotated ? [y, -x] : [x, y]).map(Math.round));
    const deltas = points.flatMap(([x, y]) => [x - currentX, y - currentY]);
    pathData += command.type.toLowerCase() + deltas.join(' ');
    [currentX, currentY] = points[points.length - 1];
  }
  return `${pathData}m${advance - currentX} ${-currentY}`.replaceAll(' -', '-');
}

/** `isRotated` turns the glyph a quarter turn anticlockwise. */
function extractGlyph(font: Font, codePoint: number, emSize: number, isRotated: boolean = false): Glyph {
  const fontGlyph = font.charToGlyph(String.fromCodePoint(codePoint));
  const outline = fontGlyph.getPath(0, 0, emSize);
  const { x1, y1, x2, y2 } = outline.getBoundingBox();
  const [left, top, right, bottom] = (isRotated ? [y1, -x2, y2, -x1] : [x1, y1, x2, y2]).map(Math.round);
  const advance = Math.round(((fontGlyph.advanceWidth ?? 0) * emSize) / font.unitsPerEm);
  return {
    left,
    top,
    right,
    bottom,
    advance,
    path: formatRelativePath(outline.commands, advance, isRotated),
  };
}

function extractGlyphs(font: Font, codePoints: CodePoints, emSize: number): Record<string, Glyph> {
  return Object.fromEntries(
    Object.entries(codePoints)
      .filter(([, codePoint]) => font.charToGlyphIndex(String.fromCodePoint(codePoint)) > 0)
      .map(([name, codePoint]) => [name, extractGlyph(font, codePoint, emSize)]),
  );
}

function writeModule(fileName: string, constants: Record<string, object>): void {
  const declarations = Object.entries(constants).map(
    ([name, value]) => `export const ${name} = ${JSON.stringify(value)};\n`,
  );
  writeFileSync(path.join(__dirname, '../../assets/generated', fileName), declarations.join(''));
}

const bravura = loadFont(require.resolve('@vexflow-fonts/bravura/bravura.otf'));
const italic = loadFont(require.resolve('@vexflow-fonts/edwin/edwin-italic.otf'));
const bold = loadFont(require.resolve('@vexflow-fonts/edwin/edwin-bold.otf'));
const digitCodePoints = listCharacters(DIGITS.split(' '));
const textAccidentals = extractGlyphs(bravura, TEXT_ACCIDENTAL_CODE_POINTS, EM_SIZES.textAccidental);

writeModule('noteGlyphs.ts', {
  NOTE_CODE_POINTS,
  NOTE_GLYPHS: extractGlyphs(bravura, NOTE_CODE_POINTS, STAFF_HEIGHT),
  SMALL_NOTE_GLYPHS: extractGlyphs(bravura, NOTE_CODE_POINTS, STAFF_HEIGHT * SMALL_NOTE_SCALE),
  CLEF_GLYPHS: extractGlyphs(bravura, CLEF_CODE_POINTS, STAFF_HEIGHT),
  SMALL_CLEF_GLYPHS: extractGlyphs(bravura, CLEF_CODE_POINTS, EM_SIZES.smallClef),
});
writeModule('markGlyphs.ts', {
  SIGN_GLYPHS: {
    ...extractGlyphs(bravura, SIGN_CODE_POINTS, STAFF_HEIGHT),
    ...extractGlyphs(bravura, REDUCED_SIGN_CODE_POINTS, EM_SIZES.reducedSign),
    arpeggio: extractGlyph(bravura, ARPEGGIO_CODE_POINT, STAFF_HEIGHT, true),
  },
  METRONOME_GLYPHS: extractGlyphs(bravura, METRONOME_CODE_POINTS, EM_SIZES.metronome),
  FONTS: {
    meter: extractGlyphs(bravura, listCodePoints(0xe080, DIGITS), STAFF_HEIGHT),
    tuplet: extractGlyphs(bravura, listCodePoints(0xe880, DIGITS), EM_SIZES.tuplet),
    dynamic: extractGlyphs(bravura, listCodePoints(0xe520, 'p m f r s z n'), EM_SIZES.dynamic),
    fingering: extractGlyphs(bold, digitCodePoints, EM_SIZES.fingering),
    barNumber: extractGlyphs(italic, digitCodePoints, EM_SIZES.barNumber),
    italic: { ...extractGlyphs(italic, TEXT_CODE_POINTS, EM_SIZES.italic), ...textAccidentals },
    bold: { ...extractGlyphs(bold, TEXT_CODE_POINTS, EM_SIZES.bold), ...textAccidentals },
  },
});
