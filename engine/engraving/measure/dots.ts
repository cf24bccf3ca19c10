import { DOWN, UP } from '../units';
import { getTopHead, hasFlag } from './chordLayouts';
import type { ChordLayout, HeadLayout } from './model';

export const DOT_GAP = 38;
export const DOT_ADVANCE = 62;
const FLAG_WIDTH = 78;
/** Heads further than this many positions from a dotted chord do not push its dots to the right. */
const NEIGHBOUR_POSITIONS = 2;

function getDotLeft(layout: ChordLayout, layouts: ChordLayout[]): number {
  let right = 0;
  for (const other of layouts) {
    for (const head of other.heads) {
      const isNear = layout.heads.some(({ rank }) => Math.abs(rank - head.rank) <= NEIGHBOUR_POSITIONS);
      if (isNear || (other.offsetX > layout.offsetX && head.staff === getTopHead(layout).staff)) {
        right = Math.max(right, other.offsetX + head.offsetX + other.headWidth);
      }
    }
  }
  const { position } = getTopHead(layout);
  const isUnderFlag =
    hasFlag(layout) && layout.direction === UP && (position % 2 === 0 || layout.chord.value > 8);
  return Math.max(right, layout.offsetX + layout.headWidth + (isUnderFlag ? FLAG_WIDTH : 0)) + DOT_GAP;
}

/** Offsets from the head to the spaces in which its dot may go, in order of preference. */
function getDotSteps(head: HeadLayout, layout: ChordLayout): number[] {
  if (head.position % 2 !== 0) return [0, 2, -2];
  return layout.side === DOWN ? [1, -1] : [-1, 1];
}

/** Sets `dotX` and `dotPosition` on chords that start together. Dots go in spaces, one to a space. */
export function assignDots(layouts: ChordLayout[]): void {
  const dottedHeads: { rank: number; dotRank: number }[] = [];
  for (const layout of layouts) {
    if (!layout.chord.dotCount) continue;
    layout.dotX = getDotLeft(layout, layouts) - layout.offsetX;
    for (const head of layout.heads) {
      if (head.position % 2 !== 0 && dottedHeads.some(({ rank }) => rank === head.rank)) continue;
      const step = getDotSteps(head, layout).find((candidate) =>
        dottedHeads.every(({ dotRank }) => dotRank !== head.rank + candidate),
      );
      if (step === undefined) continue;
      head.dotPosition = head.position + step;
      dottedHeads.push({ rank: head.rank, dotRank: head.rank + step });
    }
  }
}
