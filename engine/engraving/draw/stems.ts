import { hasFlag } from '../measure/chordLayouts';
import { getFlagGlyph } from '../noteGlyphs';
import { MIDDLE_POSITION, reverseDirection, SMALL_NOTE_SCALE, STEM_THICKNESS, UP } from '../units';
import {
  type BarCanvas,
  drawGlyph,
  drawRectangle,
  drawSegment,
  type DrawTarget,
  extendChord,
  getHeadY,
  getOuterHead,
  getPositionY,
  type PositionedChord,
} from './canvas';

const MAX_SHORTENING = 80;
/** Keeps the end of a down stem's flag off the notehead. */
const DOWN_FLAG_EXTENSION = 28;
const STEM_SHORTENING_PER_POSITION = 16;
/** From the centre of a notehead to where the stem meets its edge. */
const STEM_ATTACHMENT = 17;
const TREMOLO_STROKE_DISTANCE = 70;
/** The slash of a grace note: its ends from the stem's left edge, and from its tip towards the notehead. */
const GRACE_SLASH = { left: -45, right: 85, leftDepth: 155, rightDepth: 55, thickness: 15 };

export function getNoteScale({ layout }: PositionedChord): number {
  return layout.isSmall ? SMALL_NOTE_SCALE : 1;
}

/** How far a stem must grow to hold the chord's tremolo strokes. */
export function getTremoloExtension({ layout }: PositionedChord): number {
  const { tremolo, value } = layout.chord;
  if (tremolo?.kind !== 'single') return 0;
  return Math.max(0, tremolo.strokeCount - (value >= 8 ? 0.5 : 2)) * TREMOLO_STROKE_DISTANCE;
}

/** `target` is the chord itself unless the stem crosses between the staves. */
export function drawStem(
  canvas: BarCanvas,
  positioned: PositionedChord,
  tipY: number,
  target: DrawTarget,
): void {
  const { direction } = positioned.layout;
  const baseY =
    getHeadY(canvas, getOuterHead(positioned.layout, reverseDirection(direction))) +
    direction * STEM_ATTACHMENT * getNoteScale(positioned);
  drawRectangle(
    canvas,
    target,
    'stem',
    positioned.stemX,
    Math.min(baseY, tipY),
    STEM_THICKNESS,
    Math.abs(tipY - baseY),
  );
  positioned.stemTipY = tipY;
  extendChord(positioned, tipY);
}

/** VexFlow's stem, shortened where it points away from the staff and lengthened to reach the middle line. */
function getFreeTipY(canvas: BarCanvas, positioned: PositionedChord): number {
  const { layout } = positioned;
  const head = getOuterHead(layout, layout.direction);
  const outwardPositions = Math.max(0, layout.direction * (head.position - MIDDLE_POSITION));
  const flagExtension = layout.direction === UP ? 0 : DOWN_FLAG_EXTENSION;
  const shortening = hasFlag(layout) ? -flagExtension : outwardPositions * STEM_SHORTENING_PER_POSITION;
  const length =
    layout.shape.stemLength -
    Math.min(MAX_SHORTENING, shortening) * getNoteScale(positioned) +
    getTremoloExtension(positioned);
  const tipY = getHeadY(canvas, head) + layout.direction * length;
  if (layout.isSmall || layout.side) return tipY;
  const middleY = getPositionY(canvas.staffTops, head.staff, MIDDLE_POSITION);
  return layout.direction === UP ? Math.min(tipY, middleY) : Math.max(tipY, middleY);
}

export function drawGraceSlash(canvas: BarCanvas, positioned: PositionedChord): void {
  const { stemX, stemTipY, layout } = positioned;
  const startY = stemTipY - layout.direction * GRACE_SLASH.leftDepth;
  const endY = stemTipY - layout.direction * GRACE_SLASH.rightDepth;
  const segment = { startX: stemX + GRACE_SLASH.left, startY, endX: stemX + GRACE_SLASH.right, endY };
  drawSegment(canvas, positioned, 'flag', segment, GRACE_SLASH.thickness);
}

function drawFreeStem(canvas: BarCanvas, positioned: PositionedChord): void {
  const { layout } = positioned;
  const { chord, direction, heads, shape } = layout;
  const isCrossStaff = heads[0].staff !== heads[heads.length - 1].staff;
  const target: DrawTarget = isCrossStaff
    ? { layer: positioned.layer, voiceId: positioned.voiceId }
    : positioned;
  const tipY = getFreeTipY(canvas, positioned);
  drawStem(canvas, positioned, tipY, target);
  if (!hasFlag(layout)) return;
  const flag = getFlagGlyph(chord.value, direction, layout.isSmall);
  drawGlyph(canvas, target, 'flag', flag, positioned.stemX, tipY + shape.flagOffsetY - flag.top);
  if (chord.grace === 'slashed') drawGraceSlash(canvas, positioned);
}

/** Draws the stems and flags of the chords that are not beamed. */
export function drawFreeStems(canvas: BarCanvas): void {
  canvas.chords.forEach((positioned) => {
    if (positioned.layout.hasStem && !positioned.layout.isBeamed) drawFreeStem(canvas, positioned);
  });
}
