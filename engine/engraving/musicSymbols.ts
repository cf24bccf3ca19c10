import { CLEF_GLYPHS, NOTE_GLYPHS } from '@/assets/generated/noteGlyphs';
import type { Glyph, MusicSymbol } from '@/types/engraving';

function createSymbol({ path, left, top, right, bottom }: Glyph): MusicSymbol {
  return { path: `M0 0${path}`, bounds: { left, top, right, bottom } };
}

/** Symbols for icons, labels and widgets. This module does not load the engraver. */
export const MUSIC_SYMBOLS = {
  sharp: createSymbol(NOTE_GLYPHS.sharp),
  flat: createSymbol(NOTE_GLYPHS.flat),
  natural: createSymbol(NOTE_GLYPHS.natural),
  trebleClef: createSymbol(CLEF_GLYPHS.treble),
  bassClef: createSymbol(CLEF_GLYPHS.bass),
  wholeNote: createSymbol(NOTE_GLYPHS.wholeHead),
};
