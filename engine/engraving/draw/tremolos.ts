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
  type PlacedChord,
} from './canvas';

/** From a whole note to its outermost stroke. */
const STEMLESS_REACH = 350;
const STROKE_HALF_WIDTH = 60;
const STROKE_HALF_RISE = 18;
const STROKE_THICKNESS = 40;
/** Between an alternating tremolo's beams and its stems. */
const STEM_GAP = 55;

/** Where the outermost stroke goes: at the stem's tip, inside any beams or flags. */
function getOuterStrokeY(canvas: BarCanvas, placed: PlacedChord): number {
  const { chord, direction, hasStem } = placed.layout;
  const headY = getHeadY(canvas, getOuterHead(placed.layout, direction));
  const tipY = hasStem ? placed.stemTipY : headY + direction * STEMLESS_REACH;
  return tipY - direction * (getBeamCount(chord.value) * BEAM_DISTANCE + BEAM_THICKNESS / 2);
}

function getStrokeX(placed: PlacedChord): number {
  return placed.layout.hasStem ? placed.stemX + STEM_THICKNESS / 2 : getCenterX(placed);
}

function drawSingleTremolo(canvas: BarCanvas, placed: PlacedChord, strokeCount: number): void {
  const { direction } = placed.layout;
  const x = getStrokeX(placed);
  for (let index = 0; index < strokeCount; index++) {
    const y = getOuterStrokeY(canvas, placed) - direction * (index * BEAM_DISTANCE + STROKE_THICKNESS / 2);
    const stroke = {
      startX: x - STROKE_HALF_WIDTH,
      startY: y + STROKE_HALF_RISE,
      endX: x + STROKE_HALF_WIDTH,
      endY: y - STROKE_HALF_RISE,
    };
    drawSegment(canvas, placed, 'tremolo', stroke, STROKE_THICKNESS);
    extendChord(placed, y + direction * STROKE_THICKNESS);
  }
}

function drawAlternatingTremolo(
  canvas: BarCanvas,
  first: PlacedChord,
  second: PlacedChord,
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
  let start: PlacedChord | undefined;
  canvas.chords.forEach((placed) => {
    const { tremolo } = placed.layout.chord;
    if (!tremolo || placed.layout.heads.length === 0) return;
    if (tremolo.kind === 'single') drawSingleTremolo(canvas, placed, tremolo.strokeCount);
    else if (tremolo.kind === 'start') start = placed;
    else if (start && start.voiceId === placed.voiceId)
      drawAlternatingTremolo(canvas, start, placed, tremolo.strokeCount);
  });
}
