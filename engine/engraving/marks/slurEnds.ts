import type { ChordPosition } from '@/types/score';

import {
  getCenterX,
  getHeadY,
  getOuterHead,
  getOuterY,
  getStaffEdgeY,
  type PositionedChord,
} from '../draw/canvas';
import { findRegionBar, type Region } from '../draw/region';
import type { ChordLayout } from '../measure/model';
import { type Direction, STEM_THICKNESS } from '../units';

export const NOTE_GAP = 42;
/** How far beyond the staff a slur is when it leaves or enters a system. */
const BREAK_DISTANCE = 90;
/** From the centre of a notehead, or from a stem, towards the slur's other end. */
const HEAD_INSET = 12;
const STEM_INSET = NOTE_GAP * 0.75;

export interface SlurEnd {
  positioned: PositionedChord;
  barX: number;
}

interface Point {
  x: number;
  y: number;
}

export function isAtPosition(layout: ChordLayout, { voiceId, chordIndex }: ChordPosition): boolean {
  return layout.voiceId === voiceId && layout.chordIndex === chordIndex;
}

export function findSlurEnd(region: Region, position: ChordPosition): SlurEnd | undefined {
  const bar = findRegionBar(region, position.barIndex);
  const layout = bar?.canvas.measured.chords.find((candidate) => isAtPosition(candidate, position));
  const positioned = layout && bar?.canvas.chords.get(layout);
  return bar && positioned && { positioned, barX: bar.x };
}

/** `inward` is 1 at the start of the slur and -1 at its end. */
export function getAnchor(
  region: Region,
  { positioned, barX }: SlurEnd,
  other: SlurEnd | undefined,
  direction: Direction,
  inward: number,
): Point {
  const { layout } = positioned;
  const y = getOuterY(positioned, direction) + direction * NOTE_GAP;
  if (!layout.hasStem || layout.direction !== direction) {
    const isTied = layout.heads.some(({ note }) => (inward > 0 ? note.isTieStart : note.isTieStop));
    return {
      x: barX + getCenterX(positioned) + (isTied ? 0 : inward * HEAD_INSET),
      y: y + (isTied ? direction * NOTE_GAP : 0),
    };
  }
  const stemX = barX + positioned.stemX + STEM_THICKNESS / 2;
  const isStemFree =
    !layout.isBeamed && !layout.chord.articulations && (inward < 0 || layout.chord.value < 8);
  const isAfterGrace =
    inward < 0 &&
    other?.positioned.layout.chord.grace !== undefined &&
    other.positioned.layout.columnIndex === layout.columnIndex;
  if (!other || !(isStemFree || isAfterGrace)) return { x: stemX, y };

  // Beside a free stem, the end moves towards the notehead until it is level with the other end.
  const outerHead = getOuterHead(layout, direction);
  const headDistance = direction * getHeadY(region.bars[0].canvas, outerHead) + 2 * NOTE_GAP;
  const otherDistance = direction * getOuterY(other.positioned, direction) + NOTE_GAP;
  const distance = Math.max(headDistance, Math.min(direction * y, otherDistance));
  return { x: stemX + (distance < direction * y ? inward * STEM_INSET : 0), y: direction * distance };
}

/** Where a slur meets the edge of the system: just outside the staff, or level with the nearest note. */
export function getBreakAnchor(
  region: Region,
  x: number,
  nearest: PositionedChord,
  direction: Direction,
): Point {
  const staffDistance =
    direction * getStaffEdgeY(region.staffTops, nearest.staff, direction) + BREAK_DISTANCE;
  return {
    x,
    y: direction * Math.max(staffDistance, direction * getOuterY(nearest, direction) + BREAK_DISTANCE),
  };
}
