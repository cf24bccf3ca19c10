import { getValueTicks } from '@/engine/score/ticks';

import { getBeamCount } from '../noteGlyphs';
import { STEM_THICKNESS } from '../units';
import { BEAM_DISTANCE, BEAM_THICKNESS, createBeamLine } from './beamLine';
import {
  type BarCanvas,
  drawSegment,
  getPlacedChord,
  getSegmentY,
  type Pen,
  type PlacedChord,
} from './canvas';
import { drawGraceSlash, drawStem, getNoteScale } from './stems';

const HOOK_LENGTH = 115;

function countBeams({ layout }: PlacedChord): number {
  return getBeamCount(layout.chord.value);
}

function isJoinedToNext(group: PlacedChord[], index: number, level: number): boolean {
  const next = group[index + 1];
  if (!next || countBeams(next) <= level) return false;
  const state = group[index].layout.chord.beams?.[level];
  return level === 0 || state === undefined || state === 'begin' || state === 'continue';
}

/** A hook points into the group, and otherwise towards the note that completes its beat. */
function isHookForward(group: PlacedChord[], index: number, level: number): boolean {
  if (index === 0 || index === group.length - 1) return index === 0;
  const { beams, tick, value } = group[index].layout.chord;
  if (beams?.[level]) return beams[level] === 'forward_hook';
  return (tick - group[0].layout.chord.tick) % (2 * getValueTicks(value)) === 0;
}

/** The left and right end of each beam and hook at `level`, where 0 is the primary beam. */
function listBeamExtents(group: PlacedChord[], level: number): [number, number][] {
  const extents: [number, number][] = [];
  for (let index = 0; index < group.length; index++) {
    if (countBeams(group[index]) <= level) continue;
    const firstIndex = index;
    while (isJoinedToNext(group, index, level)) index++;
    const left = group[firstIndex].stemX;
    const right = group[index].stemX + STEM_THICKNESS;
    const hookLength = HOOK_LENGTH * getNoteScale(group[index]);
    if (index > firstIndex) extents.push([left, right]);
    else
      extents.push(
        isHookForward(group, index, level) ? [left, left + hookLength] : [right - hookLength, right],
      );
  }
  return extents;
}

function drawBeamGroup(canvas: BarCanvas, group: PlacedChord[]): void {
  const [first] = group;
  const stackDirection = first.layout.direction;
  const isCrossStaff = group.some(({ layout }) => layout.heads.some(({ staff }) => staff !== first.staff));
  const pen: Pen = {
    layer: first.layer,
    voiceId: first.voiceId,
    staff: isCrossStaff ? undefined : first.staff,
  };
  const line = createBeamLine(canvas, group);
  const thickness = Math.round(BEAM_THICKNESS * getNoteScale(first));
  const levelOffset = -stackDirection * BEAM_DISTANCE * getNoteScale(first);

  let levelCount = 0;
  for (const placed of group) {
    const { direction } = placed.layout;
    const farLevel = direction === stackDirection ? 0 : countBeams(placed) - 1;
    const tipY =
      getSegmentY(line, placed.stemX + STEM_THICKNESS / 2) +
      farLevel * levelOffset +
      direction * (thickness / 2 - 3);
    drawStem(canvas, placed, tipY, isCrossStaff ? pen : placed);
    levelCount = Math.max(levelCount, countBeams(placed));
  }
  for (let level = 0; level < levelCount; level++) {
    for (const [startX, endX] of listBeamExtents(group, level)) {
      const startY = getSegmentY(line, startX) + level * levelOffset;
      const endY = getSegmentY(line, endX) + level * levelOffset;
      drawSegment(canvas, pen, 'beam', { startX, startY, endX, endY }, thickness);
    }
  }
  if (first.layout.chord.grace === 'slashed') drawGraceSlash(canvas, first);
}

/** Draws each beam group with its stems. */
export function drawBeams(canvas: BarCanvas): void {
  for (const layouts of canvas.measured.beamGroups) {
    drawBeamGroup(
      canvas,
      layouts.map((layout) => getPlacedChord(canvas, layout)),
    );
  }
}
