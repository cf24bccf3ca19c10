import { computeSum } from '@/engine/math/statistics';
import type { Tuplet } from '@/types/score';

import {
  type BarCanvas,
  drawGlyph,
  drawRectangle,
  type DrawTarget,
  getCenterX,
  getOuterY,
  getSegmentY,
  getStaffEdgeY,
  type PositionedChord,
} from '../draw/canvas';
import { findFreeTop, getTopFromEdge, selectBoxes } from '../draw/placement';
import type { StageContext } from '../draw/region';
import { shapeText } from '../glyphRuns';
import { type Direction, DOWN, LINE_THICKNESS, UP } from '../units';

const NUMBER_GAP = 35;
const HOOK_HEIGHT = 65;

function getTupletDirection(group: PositionedChord[]): Direction {
  const side = group.find(({ layout }) => layout.side)?.layout.side;
  const stemDirections = group.filter(({ layout }) => layout.hasStem).map(({ layout }) => layout.direction);
  return side ?? (computeSum(stemDirections) > 0 ? DOWN : UP);
}

function isUnderOneBeam(canvas: BarCanvas, group: PositionedChord[]): boolean {
  const [first, last] = [group[0].layout, group[group.length - 1].layout];
  return canvas.measured.beamGroups.some((layouts) => layouts.includes(first) && layouts.includes(last));
}

function drawTuplet(canvas: BarCanvas, group: PositionedChord[], tuplet: Tuplet): void {
  const [first, last] = [group[0], group[group.length - 1]];
  const direction = getTupletDirection(group);
  const isBeamed = isUnderOneBeam(canvas, group);
  const hasBracket = group.length > 1 && (tuplet.hasBracket ?? !isBeamed);
  const glyph = shapeText(String(tuplet.actualCount), 'tuplet');
  const height = glyph.bottom - glyph.top;
  const centerX =
    isBeamed && !hasBracket ? (first.stemX + last.stemX) / 2 : (getCenterX(first) + getCenterX(last)) / 2;
  const x = centerX - glyph.right / 2;
  const left = hasBracket ? first.x - NUMBER_GAP / 2 : x;
  const right = hasBracket ? last.x + last.layout.headWidth + NUMBER_GAP / 2 : x + glyph.right;

  const beamLine = { startX: first.stemX, startY: first.stemTipY, endX: last.stemX, endY: last.stemTipY };
  const edgeYs =
    isBeamed && !hasBracket
      ? [getSegmentY(beamLine, centerX)]
      : group.map((positioned) => getOuterY(positioned, direction));
  const isOnOneStaff = group.every(({ staff }) => staff === first.staff);
  if (isOnOneStaff)
    edgeYs.push(getStaffEdgeY(canvas.staffTops, first.staff, direction) - (direction * NUMBER_GAP) / 2);
  const edgeY = direction * (Math.max(...edgeYs.map((y) => direction * y)) + NUMBER_GAP);
  const top = findFreeTop(
    selectBoxes(canvas.boxes, left, right),
    getTopFromEdge(edgeY, height, direction),
    height,
    direction,
    NUMBER_GAP * 0.75,
  );

  const target: DrawTarget = {
    layer: first.layer,
    staff: isOnOneStaff ? first.staff : undefined,
    voiceId: first.voiceId,
  };
  drawGlyph(canvas, target, 'tuplet', glyph, x, top - glyph.top);
  if (!hasBracket) return;
  const lineTop = top + (height - LINE_THICKNESS) / 2;
  const armLength = Math.max(LINE_THICKNESS, x - NUMBER_GAP - left);
  const hookTop = direction === UP ? lineTop : lineTop + LINE_THICKNESS - HOOK_HEIGHT;
  drawRectangle(canvas, target, 'tuplet', left, lineTop, armLength, LINE_THICKNESS);
  drawRectangle(canvas, target, 'tuplet', right - armLength, lineTop, armLength, LINE_THICKNESS);
  drawRectangle(canvas, target, 'tuplet', left, hookTop, LINE_THICKNESS, HOOK_HEIGHT);
  drawRectangle(canvas, target, 'tuplet', right - LINE_THICKNESS, hookTop, LINE_THICKNESS, HOOK_HEIGHT);
}

/**
 * Numbers each tuplet on its stem side, with a bracket unless one beam already joins it.
 * VexFlow's tuplets would not see the slurs and fingering.
 */
export function drawTuplets({ canvas }: StageContext): void {
  const groups: { tuplet: Tuplet; members: PositionedChord[] }[] = [];
  let openMembers: PositionedChord[] | undefined;
  canvas.chords.forEach((positioned) => {
    const { tuplet, grace } = positioned.layout.chord;
    if (grace) return;
    if (!tuplet || openMembers?.[0].voiceId !== positioned.voiceId) openMembers = undefined;
    if (tuplet?.isStart) {
      openMembers = [];
      groups.push({ tuplet, members: openMembers });
    }
    openMembers?.push(positioned);
    if (tuplet?.isStop) openMembers = undefined;
  });
  for (const { tuplet, members } of groups) {
    if (!tuplet.isNumberHidden) drawTuplet(canvas, members, tuplet);
  }
}
