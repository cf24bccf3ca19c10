/** Builds a three-glyph font from Bravura's chord-symbol accidentals, since Poppins has no ♯, ♭ or ♮. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Font, Glyph, parse, Path } from 'opentype.js';

const UNITS_PER_EM = 1000;
const GLYPH_HEIGHT = 860;
const GLYPH_BOTTOM = -60;
const SIDE_BEARING = 45;

/** The Unicode character, and the SMuFL code point that draws it. */
const SMUFL_SOURCES = { '♭': '\uED60', '♮': '\uED61', '♯': '\uED62' };

const bravuraBytes = readFileSync(require.resolve('@vexflow-fonts/bravura/bravura.otf'));
const bravura = parse(new Uint8Array(bravuraBytes).buffer);

function createGlyph(character: string, smuflCharacter: string): Glyph {
  const source = bravura.charToGlyph(smuflCharacter);
  const { x1, y1, x2, y2 } = source.getBoundingBox();
  const scale = GLYPH_HEIGHT / (y2 - y1);
  const outline = new Path();
  outline.commands = source.path.commands.map((command) => {
    const entries = Object.entries(command).map(([name, value]) => {
      if (typeof value !== 'number') return [name, value];
      const coordinate = name.startsWith('x')
        ? (value - x1) * scale + SIDE_BEARING
        : (value - y1) * scale + GLYPH_BOTTOM;
      return [name, Math.round(coordinate)];
    });
    return Object.fromEntries(entries);
  });
  const unicode = character.charCodeAt(0);
  const advanceWidth = Math.round((x2 - x1) * scale + 2 * SIDE_BEARING);
  return new Glyph({
    name: `uni${unicode.toString(16).toUpperCase()}`,
    unicode,
    advanceWidth,
    path: outline,
  });
}

// The vertical metrics are those of Poppins, so that an accidental does not change the height of its line.
const font = new Font({
  familyName: 'Clefstep Accidentals',
  styleName: 'Regular',
  unitsPerEm: UNITS_PER_EM,
  ascender: 1050,
  descender: -350,
  glyphs: [
    new Glyph({ name: '.notdef', advanceWidth: 0, path: new Path() }),
    ...Object.entries(SMUFL_SOURCES).map(([character, smuflCharacter]) =>
      createGlyph(character, smuflCharacter),
    ),
  ],
});
writeFileSync(
  path.join(__dirname, '../../assets/generated/accidentals.otf'),
  Buffer.from(font.toArrayBuffer()),
);
