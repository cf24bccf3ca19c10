import { getDiatonicIndex, getKeyAlter } from '@/engine/theory/pitch';
import type { Bounds, Glyph } from '@/types/engraving';
import type { Bar } from '@/types/score';

import { joinGlyphs } from '../glyphRuns';
import { getAccidentalGlyph, getNoteGlyph } from '../noteGlyphs';
import { getOctaveShift, needsLedgerLines } from '../staffPositions';
import { DOWN, LEDGER_EXTENSION, POSITION_HEIGHT } from '../units';
import { getBottomHead, getTopHead } from './chordLayouts';
import type { ChordLayout, HeadLayout } from './model';

const ACCIDENTAL_GAP = 20;
const STEM_REACH = 350;

/** The alteration in force for each written note of each staff, where the bar has changed it. */
export type AccidentalState = Map<number, number>;

function createAccidental({ note }: HeadLayout, isSmall: boolean): Glyph {
  const glyph = getAccidentalGlyph(note.spelling.alter, isSmall);
  if (note.accidental !== 'parenthesized') return glyph;
  return joinGlyphs([
    getNoteGlyph('leftParenthesis', isSmall),
    glyph,
    getNoteGlyph('rightParenthesis', isSmall),
  ]);
}

/** Sets `accidental` on chords that start together. Call it in time order with one `state` per bar. */
export function assignAccidentals(bar: Bar, layouts: ChordLayout[], state: AccidentalState): void {
  for (const { heads, chord, isSmall } of layouts) {
    for (const head of heads) {
      const { spelling, isTieStop, accidental } = head.note;
      // A tied note carries its alteration without establishing it for the rest of the bar.
      if (isTieStop && !accidental) continue;
      const writtenIndex = getDiatonicIndex(spelling) - 7 * getOctaveShift(bar, head.staff, chord.tick);
      const stateKey = writtenIndex * 2 + head.staff;
      const currentAlter = state.get(stateKey) ?? getKeyAlter(spelling.step, bar.key.fifths);
      if (spelling.alter === currentAlter && !accidental) continue;
      head.accidental = createAccidental(head, isSmall);
      state.set(stateKey, spelling.alter);
    }
  }
}

function listObstacles(layouts: ChordLayout[]): Bounds[] {
  const obstacles: Bounds[] = [];
  for (const layout of layouts) {
    for (const head of layout.heads) {
      const y = head.rank * POSITION_HEIGHT;
      const x = layout.offsetX + head.offsetX;
      const left = needsLedgerLines(head.position) ? x - LEDGER_EXTENSION / 2 : x;
      obstacles.push({ left, right: Infinity, top: y - POSITION_HEIGHT, bottom: y + POSITION_HEIGHT });
    }
    const top = getTopHead(layout).rank * POSITION_HEIGHT;
    const bottom =
      getBottomHead(layout).rank * POSITION_HEIGHT + (layout.direction === DOWN ? STEM_REACH : 0);
    obstacles.push({ left: layout.offsetX, right: Infinity, top, bottom });
  }
  return obstacles;
}

/** Sets `accidentalX`: the highest accidental goes nearest, then the lowest, and so on inwards. */
export function stackAccidentals(layouts: ChordLayout[]): void {
  const pending: { layout: ChordLayout; head: HeadLayout; glyph: Glyph }[] = [];
  for (const layout of layouts) {
    for (const head of layout.heads) {
      if (!head.accidental) continue;
      const isDuplicate = pending.some(
        (other) => other.head.rank === head.rank && other.head.note.pitch === head.note.pitch,
      );
      if (isDuplicate) head.accidental = undefined;
      else pending.push({ layout, head, glyph: head.accidental });
    }
  }
  if (pending.length === 0) return;
  pending.sort((first, second) => first.head.rank - second.head.rank);

  const obstacles = listObstacles(layouts);
  for (let count = 0; pending.length > 0; count++) {
    const [{ layout, head, glyph }] = pending.splice(count % 2 === 0 ? 0 : -1, 1);
    const top = head.rank * POSITION_HEIGHT + glyph.top;
    const bottom = head.rank * POSITION_HEIGHT + glyph.bottom;
    const levelObstacles = obstacles
      .filter((obstacle) => obstacle.top < bottom && obstacle.bottom > top)
      .sort((first, second) => second.left - first.left);
    let left = -glyph.right - ACCIDENTAL_GAP;
    for (const obstacle of levelObstacles) {
      if (obstacle.right > left - ACCIDENTAL_GAP)
        left = Math.min(left, obstacle.left - ACCIDENTAL_GAP - glyph.right);
    }
    head.accidentalX = left - layout.offsetX;
    obstacles.push({ left, right: left + glyph.right, top, bottom });
  }
}
