import { getKeyAlter } from '@/engine/theory/pitch';
import type { Glyph } from '@/types/engraving';
import type { Bar } from '@/types/score';

import { joinGlyphs } from '../glyphRuns';
import { getAccidentalGlyph, getNoteGlyph } from '../noteGlyphs';
import { getWrittenIndex, needsLedgerLines } from '../staffPositions';
import { LEDGER_EXTENSION } from '../units';
import type { ChordLayout, HeadLayout } from './model';
import type { ShapeCache } from '../vexflow/shapeCache';

/** The staff positions above and below its note that an accidental, or a head's stem, can reach. */
const ACCIDENTAL_REACH = 4;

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
      const writtenIndex = getWrittenIndex(bar, head.staff, chord.tick, spelling);
      const stateKey = writtenIndex * 2 + head.staff;
      const currentAlter = state.get(stateKey) ?? getKeyAlter(spelling.step, bar.key.fifths);
      if (spelling.alter === currentAlter && !accidental) continue;
      head.accidental = createAccidental(head, isSmall);
      state.set(stateKey, spelling.alter);
    }
  }
}

/** The left edge of the heads, ledger lines and stems that are level with an accidental at `rank`. */
function findNotesLeft(layouts: ChordLayout[], rank: number): number {
  let left = 0;
  for (const { heads, offsetX } of layouts) {
    for (const head of heads) {
      if (Math.abs(head.rank - rank) > ACCIDENTAL_REACH) continue;
      left = Math.min(
        left,
        offsetX + head.offsetX - (needsLedgerLines(head.position) ? LEDGER_EXTENSION / 2 : 0),
      );
    }
  }
  return left;
}

/** Sets `accidentalX` on chords that start together. VexFlow arranges each staff's accidentals in columns. */
export function stackAccidentals(layouts: ChordLayout[], shapes: ShapeCache): void {
  const entries: { layout: ChordLayout; head: HeadLayout; glyph: Glyph }[] = [];
  for (const layout of layouts) {
    for (const head of layout.heads) {
      if (!head.accidental) continue;
      const isDuplicate = entries.some(
        (other) => other.head.rank === head.rank && other.head.note.pitch === head.note.pitch,
      );
      if (isDuplicate) head.accidental = undefined;
      else entries.push({ layout, head, glyph: head.accidental });
    }
  }
  if (entries.length === 0) return;
  entries.sort((first, second) => first.head.rank - second.head.rank);

  for (const staff of [0, 1]) {
    const staffEntries = entries.filter(({ head }) => head.staff === staff);
    if (staffEntries.length === 0) continue;
    const notesLeft = Math.min(...staffEntries.map(({ head }) => findNotesLeft(layouts, head.rank)));
    const xs = shapes.getAccidentalXs(
      staffEntries.map(({ head, glyph }) => ({
        position: head.position,
        alter: head.note.spelling.alter,
        width: glyph.right,
      })),
    );
    staffEntries.forEach(({ layout, head }, index) => {
      head.accidentalX = notesLeft + xs[index] - layout.offsetX;
    });
  }
}
