import { getBeamCount } from '../noteGlyphs';
import { STEM_THICKNESS } from '../units';
import { BEAM_DISTANCE, BEAM_THICKNESS } from './beamLine';
import {
  type BarCanvas,
  drawSegment,
  extendChord,
  getCenterX,
  getHeadY,
  getOuterHead,
  type PositionedChord,
} from './canvas';

/** From a whole note to its outermost stroke. */
const STEMLESS_REACH = 350;
const STROKE_HALF_WIDTH = 60;
const STROKE_HALF_RISE = 18;
const STROKE_THICKNESS = 40;
/** Between an alternating tremolo's beams and its stems. */
const STEM_GAP = 55;

/** Where the outermost stroke goes: at the stem's tip, inside any beams or flags. */
function getOuterStrokeY(canvas: BarCanvas, positioned: PositionedChord): number {
  const { chord, direction, hasStem } = positioned.layout;
  const headY = getHeadY(canvas, getOuterHead(positioned.layout, direction));
  const tipY = hasStem ? positioned.stemTipY : headY + direction * STEMLESS_REACH;
  return tipY - direction * (getBeamCount(chord.value) * BEAM_DISTANCE + BEAM_THICKNESS / 2);
}

function getStrokeX(positioned: PositionedChord): number {
  return positioned.layout.hasStem ? positioned.stemX + STEM_THICKNESS / 2 : getCenterX(positioned);
}

function drawSingleTremolo(canvas: BarCanvas, positioned: PositionedChord, strokeCount: number): void {
  const { direction } = positioned.layout;
  const x = getStrokeX(positioned);
  for (let index = 0; index < strokeCount; index++) {
    const y =
      getOuterStrokeY(canvas, positioned) - direction * (index * BEAM_DISTANCE + STROKE_THICKNESS / 2);
    const stroke = {
      startX: x - STROKE_HALF_WIDTH,
      startY: y + STROKE_HALF_RISE,
      endX: x + STROKE_HALF_WIDTH,
      endY: y - STROKE_HALF_RISE,
    };
    drawSegment(canvas, positioned, 'tremolo', stroke, STROKE_THICKNESS);
    extendChord(positioned, y + direction * STROKE_THICKNESS);
  }
}

function drawAlternatingTremolo(
  canvas: BarCanvas,
  first: PositionedChord,
  second: PositionedChord,
  strokeCount: number,
): void {
  const startX = getStrokeX(first) + STEM_GAP;
  const endX = Math.max(startX + STROKE_HALF_WIDTH, getStrokeX(second) - STEM_GAP);
  for (let index = 0; index < strokeCount; index++) {
    const offset = -first.layout.direction * index * BEAM_DISTANCE;
    const startY = getOuterStrokeY(canvas, first) + offset;
    const endY = getOuterStrokeY(canvas, second) + offset;
    drawSegment(canvas, first, 'tremolo', { startX, startY, endX, endY }, BEAM_THICKNESS);
  }
}

export function drawTremolos(canvas: BarCanvas): void {
  let start: PositionedChord | undefined;
  canvas.chords.forEach((positioned) => {
    const { tremolo } = positioned.layout.chord;
    if (!tremolo || positioned.layout.heads.length === 0) return;
    if (tremolo.kind === 'single') drawSingleTremolo(canvas, positioned, tremolo.strokeCount);
    else if (tremolo.kind === 'start') start = positioned;
    else if (start && start.voiceId === positioned.voiceId)
      drawAlternatingTremolo(canvas, start, positioned, tremolo.strokeCount);
  });
}
