import { NOTE_GLYPHS, SMALL_NOTE_GLYPHS } from '@/assets/generated/noteGlyphs';
import type { Glyph } from '@/types/engraving';
import type { NoteValue } from '@/types/score';

import { type Direction, UP } from './units';

type NoteGlyphName = keyof typeof NOTE_GLYPHS;

const ACCIDENTAL_NAMES: Record<number, NoteGlyphName> = {
  [-3]: 'tripleFlat',
  [-2]: 'doubleFlat',
  [-1]: 'flat',
  0: 'natural',
  1: 'sharp',
  2: 'doubleSharp',
  3: 'tripleSharp',
};
const UP_FLAG_NAMES = ['flag1Up', 'flag2Up', 'flag3Up', 'flag4Up', 'flag5Up', 'flag6Up'] as const;
const DOWN_FLAG_NAMES = [
  'flag1Down',
  'flag2Down',
  'flag3Down',
  'flag4Down',
  'flag5Down',
  'flag6Down',
] as const;

export function getNoteGlyph(name: NoteGlyphName, isSmall: boolean): Glyph {
  return (isSmall ? SMALL_NOTE_GLYPHS : NOTE_GLYPHS)[name];
}

/** The number of flags or beams: 1 for an eighth note. */
export function getBeamCount(value: NoteValue): number {
  return value < 8 ? 0 : Math.round(Math.log2(value)) - 2;
}

export function getHeadGlyph(value: NoteValue, isSmall: boolean): Glyph {
  if (value >= 4) return getNoteGlyph('blackHead', isSmall);
  if (value === 2) return getNoteGlyph('halfHead', isSmall);
  return getNoteGlyph(value === 1 ? 'wholeHead' : 'breveHead', isSmall);
}

export function getRestGlyph(value: NoteValue, isSmall: boolean): Glyph {
  return getNoteGlyph(value === 0.5 ? 'breveRest' : `rest${value}`, isSmall);
}

export function getFlagGlyph(value: NoteValue, direction: Direction, isSmall: boolean): Glyph {
  const names = direction === UP ? UP_FLAG_NAMES : DOWN_FLAG_NAMES;
  return getNoteGlyph(names[getBeamCount(value) - 1], isSmall);
}

export function getAccidentalGlyph(alter: number, isSmall: boolean): Glyph {
  return getNoteGlyph(ACCIDENTAL_NAMES[alter], isSmall);
}
