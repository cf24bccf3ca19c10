import type { Bar, Chord, Voice } from '@/types/score';

import { getHeadGlyph, getRestGlyph } from '../noteGlyphs';
import { getStaffPosition } from '../staffPositions';
import { UP } from '../units';
import type { ChordLayout, HeadLayout } from './model';
import type { ChordShape } from '../vexflow/chordShapes';
import type { ShapeCache } from '../vexflow/shapeCache';

const STAFF_RANK_DISTANCE = 200;
const EMPTY_SHAPE: ChordShape = { headOffsets: [], stemX: 0, stemLength: 0, flagOffsetY: 0 };

export function getTopHead(layout: ChordLayout): HeadLayout {
  return layout.heads[0];
}

export function getBottomHead(layout: ChordLayout): HeadLayout {
  return layout.heads[layout.heads.length - 1];
}

export function hasFlag(layout: ChordLayout): boolean {
  return layout.hasStem && !layout.isBeamed && layout.chord.value >= 8;
}

/** Sets `shape` and the `offsetX` of each head. `direction` and `isBeamed` must be final. */
export function assignChordShape(layout: ChordLayout, shapes: ShapeCache): void {
  const { chord, heads, direction, isSmall } = layout;
  if (heads.length <= 1 && !layout.hasStem) return;
  // Without a flag, every value from a half note down has the same shape.
  const value = chord.value < 2 || hasFlag(layout) ? chord.value : 4;
  layout.shape = shapes.getChordShape({
    positions: heads.map(({ rank }) => rank),
    value,
    direction,
    isSmall,
  });
  for (let index = 0; index < heads.length; index++)
    heads[index].offsetX = layout.shape.headOffsets[index] ?? 0;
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
      shape: EMPTY_SHAPE,
      columnIndex: 0,
      offsetX: 0,
      dotX: 0,
    });
  });
  return layouts;
}
