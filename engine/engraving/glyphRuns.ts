import { FONTS } from '@/assets/generated/markGlyphs';
import type { Glyph } from '@/types/engraving';

export type FontName = keyof typeof FONTS;

export function createSpacer(advance: number): Glyph {
  return { left: 0, top: 0, right: 0, bottom: 0, advance, path: `m${advance} 0` };
}

/** Sets glyphs side by side on one baseline. */
export function joinGlyphs(glyphs: readonly Glyph[]): Glyph {
  if (glyphs.length === 1) return glyphs[0];
  const run: Glyph = { left: 0, top: 0, right: 0, bottom: 0, advance: 0, path: '' };
  for (const glyph of glyphs) {
    run.left = Math.min(run.left, run.advance + glyph.left);
    run.right = Math.max(run.right, run.advance + glyph.right);
    run.top = Math.min(run.top, glyph.top);
    run.bottom = Math.max(run.bottom, glyph.bottom);
    run.advance += glyph.advance;
    run.path += glyph.path;
  }
  return run;
}

export function hasGlyphs(text: string, fontName: FontName): boolean {
  return [...text].every((character) => character in FONTS[fontName]);
}

/** Characters that the font lacks are left out. */
export function shapeText(text: string, fontName: FontName): Glyph {
  const font: Record<string, Glyph> = FONTS[fontName];
  const glyphs: Glyph[] = [];
  for (const character of text) {
    if (character in font) glyphs.push(font[character]);
  }
  return joinGlyphs(glyphs);
}

/** Breaks `text` at spaces into lines no wider than `maximumWidth`, unless one word is wider. */
export function shapeLines(text: string, fontName: FontName, maximumWidth: number): Glyph[] {
  const space = shapeText(' ', fontName);
  const lines: Glyph[] = [];
  for (const word of text.normalize().split(/\s+/)) {
    const shapedWord = shapeText(word, fontName);
    if (shapedWord.advance === 0) continue;
    const line = lines.at(-1);
    if (line && line.advance + space.advance + shapedWord.advance <= maximumWidth) {
      lines[lines.length - 1] = joinGlyphs([line, space, shapedWord]);
    } else {
      lines.push(shapedWord);
    }
  }
  return lines;
}

/** Sets lines below each other, with the origin on the first baseline. */
export function stackGlyphs(lines: readonly Glyph[], lineHeight: number): Glyph {
  const lastLine = lines[lines.length - 1];
  const lastBaseline = (lines.length - 1) * lineHeight;
  const advance = Math.max(...lines.map((line) => line.advance));
  const linePaths = lines.map((line) => `${line.path}m${-line.advance} ${lineHeight}`);
  return {
    left: Math.min(...lines.map((line) => line.left)),
    top: lines[0].top,
    right: Math.max(...lines.map((line) => line.right)),
    bottom: lastBaseline + lastLine.bottom,
    advance,
    path: `${linePaths.join('')}m${advance} ${-lastBaseline - lineHeight}`,
  };
}
