import { getValueTicks } from '@/engine/score/ticks';

import { getBeamCount } from '../noteGlyphs';
import { STEM_THICKNESS } from '../units';
import { BEAM_DISTANCE, BEAM_THICKNESS, createBeamLine } from './beamLine';
import {
  type BarCanvas,
  drawSegment,
  type DrawTarget,
  getPositionedChord,
  getSegmentY,
  type PositionedChord,
} from './canvas';
import { drawGraceSlash, drawStem, getNoteScale } from './stems';
import type { BeamedValue, BeamStroke } from '../vexflow/beamShapes';

const HOOK_LENGTH = 115;
/** A stem ends this far inside its beam, so that its corner does not show on a slope. */
const STEM_INSET = 3;

function countBeams({ layout }: PositionedChord): number {
  return getBeamCount(layout.chord.value);
}

/** Follows the file. Without it, a hook points towards the note that completes its beat. */
function describeValue(
  { layout: { chord } }: PositionedChord,
  index: number,
  group: PositionedChord[],
): BeamedValue {
  const { beams, tick, value } = chord;
  const next = group[index + 1]?.layout.chord;
  const isOnBeat = (tick - group[0].layout.chord.tick) % (2 * getValueTicks(value)) === 0;
  return {
    value,
    isBreakAfter: value > 8 && next?.value > 8 && beams?.[1] === 'end',
    isHookForward: beams && beams.length > 1 ? beams.includes('forward_hook') : isOnBeat,
  };
}

function getStrokeExtent(
  group: PositionedChord[],
  { firstIndex, lastIndex, isHookForward }: BeamStroke,
): [number, number] {
  const left = group[firstIndex].stemX;
  const right = group[lastIndex].stemX + STEM_THICKNESS;
  if (lastIndex > firstIndex) return [left, right];
  const hookLength = HOOK_LENGTH * getNoteScale(group[firstIndex]);
  return isHookForward ? [left, left + hookLength] : [right - hookLength, right];
}

function drawBeamGroup(canvas: BarCanvas, group: PositionedChord[]): void {
  const [first] = group;
  const stackDirection = first.layout.direction;
  const isCrossStaff = group.some(({ layout }) => layout.heads.some(({ staff }) => staff !== first.staff));
  const target: DrawTarget = {
    layer: first.layer,
    voiceId: first.voiceId,
    staff: isCrossStaff ? undefined : first.staff,
  };
  const line = createBeamLine(canvas, group);
  const thickness = Math.round(BEAM_THICKNESS * getNoteScale(first));
  const levelOffset = -stackDirection * BEAM_DISTANCE * getNoteScale(first);

  for (const positioned of group) {
    const { direction } = positioned.layout;
    const farLevel = direction === stackDirection ? 0 : countBeams(positioned) - 1;
    const tipY =
      getSegmentY(line, positioned.stemX + STEM_THICKNESS / 2) +
      farLevel * levelOffset +
      direction * (thickness / 2 - STEM_INSET);
    drawStem(canvas, positioned, tipY, isCrossStaff ? target : positioned);
  }
  for (const stroke of canvas.measured.shapes.getBeamStrokes(group.map(describeValue))) {
    const { level } = stroke;
    const [startX, endX] = getStrokeExtent(group, stroke);
    const startY = getSegmentY(line, startX) + level * levelOffset;
    const endY = getSegmentY(line, endX) + level * levelOffset;
    drawSegment(canvas, target, 'beam', { startX, startY, endX, endY }, thickness);
  }
  if (first.layout.chord.grace === 'slashed') drawGraceSlash(canvas, first);
}

/** Draws each beam group with its stems. */
export function drawBeams(canvas: BarCanvas): void {
  for (const layouts of canvas.measured.beamGroups) {
    drawBeamGroup(
      canvas,
      layouts.map((layout) => getPositionedChord(canvas, layout)),
    );
  }
}
