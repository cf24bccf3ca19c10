import type { Bar, Chord, Voice } from '@/types/score';

import { getHeadGlyph, getRestGlyph } from '../noteGlyphs';
import { getStaffPosition } from '../staffPositions';
import { STEM_THICKNESS, UP } from '../units';
import type { ChordLayout, HeadLayout } from './model';

const STAFF_RANK_DISTANCE = 200;

export function getTopHead(layout: ChordLayout): HeadLayout {
  return layout.heads[0];
}

export function getBottomHead(layout: ChordLayout): HeadLayout {
  return layout.heads[layout.heads.length - 1];
}

export function hasFlag(layout: ChordLayout): boolean {
  return layout.hasStem && !layout.isBeamed && layout.chord.value >= 8;
}

/** The left edge of the stem, from the chord's x. */
export function getStemOffset(layout: ChordLayout): number {
  return layout.direction === UP ? layout.headWidth - STEM_THICKNESS : 0;
}

function createHeads(bar: Bar, chord: Chord, isSmall: boolean): HeadLayout[] {
  const glyph = getHeadGlyph(chord.value, isSmall);
  const heads: HeadLayout[] = [];
  for (const note of chord.notes) {
    if (note.isHidden) continue;
    const staff = note.staff ?? chord.staff;
    const position = getStaffPosition(bar, staff, chord.tick, note.spelling);
    if (!Number.isInteger(position)) {
      throw new RangeError(`pitch ${note.pitch} has no position on staff ${staff} of bar ${bar.index}`);
    }
    const rank = staff * STAFF_RANK_DISTANCE + position;
    heads.push({
      note,
      staff,
      position,
      rank,
      glyph,
      offsetX: 0,
      accidental: undefined,
      accidentalX: 0,
      dotPosition: undefined,
    });
  }
  return heads.length > 1 ? heads.sort((first, second) => first.rank - second.rank) : heads;
}

/** The visible chords and rests of a voice. */
export function createChordLayouts(bar: Bar, voice: Voice): ChordLayout[] {
  const layouts: ChordLayout[] = [];
  voice.chords.forEach((chord, chordIndex) => {
    if (chord.isHidden) return;
    const isSmall = chord.grace !== undefined || chord.isCue === true;
    const heads = createHeads(bar, chord, isSmall);
    const isRest = chord.notes.length === 0;
    if (heads.length === 0 && !isRest) return;
    layouts.push({
      chord,
      voiceId: voice.id,
      hand: voice.hand,
      chordIndex,
      isSmall,
      heads,
      headWidth: (isRest ? getRestGlyph(chord.value, isSmall) : heads[0].glyph).right,
      direction: UP,
      side: undefined,
      hasStem: !isRest && chord.value >= 2 && chord.stem !== 'none',
      isBeamed: false,
      columnIndex: 0,
      offsetX: 0,
      dotX: 0,
    });
  });
  return layouts;
}
