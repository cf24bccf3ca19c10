import { SIGN_GLYPHS } from '@/assets/generated/markGlyphs';
import type { Articulation } from '@/types/score';

import {
  type BarCanvas,
  drawGlyph,
  type DrawTarget,
  extendChord,
  getCenterX,
  getOuterHead,
  getOuterY,
  getStaffEdgeY,
  type PositionedChord,
} from '../draw/canvas';
import { findFreeTop, getTopFromEdge, selectBoxes } from '../draw/placement';
import {
  type Direction,
  POSITION_HEIGHT,
  reverseDirection,
  STAFF_HEIGHT,
  STAFF_SPACE,
  STEM_THICKNESS,
  UP,
} from '../units';

const ARTICULATION_GAP = 32;
const ARTICULATION_PADDING = 18;
/** From the notehead outwards. */
const STACKING_ORDER: Articulation[] = [
  'staccato',
  'staccatissimo',
  'portato',
  'tenuto',
  'accent',
  'marcato',
];

/** The centre of the next space in `direction`, or `y` itself outside the staff. */
function snapToSpace(y: number, staffTop: number, direction: Direction): number {
  if (y < staffTop - ARTICULATION_GAP || y > staffTop + STAFF_HEIGHT + ARTICULATION_GAP) return y;
  const firstSpaceY = staffTop + POSITION_HEIGHT;
  return firstSpaceY + direction * Math.ceil((direction * (y - firstSpaceY) - 1) / STAFF_SPACE) * STAFF_SPACE;
}

function drawArticulation(canvas: BarCanvas, positioned: PositionedChord, articulation: Articulation): void {
  const { layout } = positioned;
  const direction = layout.side ?? (articulation === 'marcato' ? UP : reverseDirection(layout.direction));
  const glyph = SIGN_GLYPHS[`${articulation}${direction === UP ? 'Above' : 'Below'}`];
  const { staff } = getOuterHead(layout, direction);
  const height = glyph.bottom - glyph.top;
  const isOnStem = layout.hasStem && direction === layout.direction && articulation.startsWith('staccat');
  const x = (isOnStem ? positioned.stemX + STEM_THICKNESS / 2 : getCenterX(positioned)) - glyph.right / 2;

  let top = getTopFromEdge(
    getOuterY(positioned, direction) + direction * ARTICULATION_GAP,
    height,
    direction,
  );
  if (articulation === 'staccato' || articulation === 'tenuto') {
    top = snapToSpace(top + height / 2, canvas.staffTops[staff], direction) - height / 2;
  } else {
    const outsideTop = getTopFromEdge(
      getStaffEdgeY(canvas.staffTops, staff, direction) + direction * ARTICULATION_GAP,
      height,
      direction,
    );
    top = direction * Math.max(direction * top, direction * outsideTop);
  }
  top = findFreeTop(
    selectBoxes(canvas.boxes, x, x + glyph.right),
    top,
    height,
    direction,
    ARTICULATION_PADDING,
  );

  const target: DrawTarget = { layer: positioned.layer, staff, voiceId: positioned.voiceId };
  drawGlyph(canvas, target, 'articulation', glyph, x, top - glyph.top);
  extendChord(positioned, top);
  extendChord(positioned, top + height);
}

/** Articulations go at the notehead, or at the stem's end when two voices share the staff. */
export function drawArticulations(canvas: BarCanvas): void {
  canvas.chords.forEach((positioned) => {
    const { articulations } = positioned.layout.chord;
    if (!articulations || positioned.layout.heads.length === 0) return;
    for (const articulation of STACKING_ORDER) {
      if (articulations.includes(articulation)) drawArticulation(canvas, positioned, articulation);
    }
  });
}
