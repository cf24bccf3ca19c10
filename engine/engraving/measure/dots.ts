import { DOWN, UP } from '../units';
import { getTopHead, hasFlag } from './chordLayouts';
import type { ChordLayout } from './model';
import type { ShapeCache } from '../vexflow/shapeCache';

export const DOT_GAP = 38;
export const DOT_ADVANCE = 62;
const FLAG_WIDTH = 78;
/** Heads further than this many positions from a dotted chord do not push its dots to the right. */
const NEIGHBOR_POSITIONS = 2;

function getDotLeft(layout: ChordLayout, layouts: ChordLayout[]): number {
  let right = 0;
  for (const other of layouts) {
    for (const head of other.heads) {
      const isNear = layout.heads.some(({ rank }) => Math.abs(rank - head.rank) <= NEIGHBOR_POSITIONS);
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

/** The dot of a note on a line goes in the space above. A lower voice's dots are the mirror image. */
function getDotSteps({ heads, side }: ChordLayout, shapes: ShapeCache): number[] {
  if (side !== DOWN) return shapes.getDotSteps(heads.map(({ rank }) => rank));
  const mirroredSteps = shapes.getDotSteps(heads.map(({ rank }) => -rank).reverse());
  return mirroredSteps.map((step) => -step).reverse();
}

/** Sets `dotX` and `dotPosition` on chords that start together. A space holds one dot. */
export function assignDots(layouts: ChordLayout[], shapes: ShapeCache): void {
  const dotRanks: number[] = [];
  for (const layout of layouts) {
    if (!layout.chord.dotCount) continue;
    layout.dotX = getDotLeft(layout, layouts) - layout.offsetX;
    getDotSteps(layout, shapes).forEach((preferredStep, index) => {
      const head = layout.heads[index];
      const step = dotRanks.includes(head.rank + preferredStep) ? -preferredStep : preferredStep;
      if (dotRanks.includes(head.rank + step)) return;
      head.dotPosition = head.position + step;
      dotRanks.push(head.rank + step);
    });
  }
}
