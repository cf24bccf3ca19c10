import { SIGN_GLYPHS } from '@/assets/generated/markGlyphs';
import type { Glyph } from '@/types/engraving';
import type { OttavaSpan } from '@/types/score';

import type { DrawTarget } from '../draw/canvas';
import { findTopOutsideStaff } from '../draw/placement';
import {
  drawRegionGlyph,
  drawRegionRectangle,
  getRegionBoxes,
  type Region,
  type StageContext,
} from '../draw/region';
import { getOctaveShift } from '../staffPositions';
import { DOWN, LINE_THICKNESS, UP } from '../units';
import { claimSpanRegion, isEndInRegion } from './spanRegions';

const STAFF_DISTANCE = 110;
const DASH_LENGTH = 50;
const DASH_PERIOD = 95;
const HOOK_HEIGHT = 85;
const NOTE_OVERHANG = 30;

function getLabel({ octaveShift }: OttavaSpan, isContinued: boolean): Glyph {
  const isDouble = Math.abs(octaveShift) > 1;
  if (isContinued) return isDouble ? SIGN_GLYPHS.ottava15 : SIGN_GLYPHS.ottava8;
  if (octaveShift > 0) return isDouble ? SIGN_GLYPHS.ottava15ma : SIGN_GLYPHS.ottava8va;
  return isDouble ? SIGN_GLYPHS.ottava15mb : SIGN_GLYPHS.ottava8vb;
}

/** The left and right edge of each chord that the line transposes. */
function listCoveredXs(region: Region, span: OttavaSpan): number[] {
  const xs: number[] = [];
  for (const { canvas, x } of region.bars) {
    const barWithSpan = { ...canvas.measured.bar, spans: [span] };
    canvas.chords.forEach(({ layout, x: chordX }) => {
      const isOnStaff = layout.heads.some(({ staff }) => staff === span.staff);
      if (isOnStaff && getOctaveShift(barWithSpan, span.staff, layout.chord.tick) !== 0) {
        xs.push(x + chordX, x + chordX + layout.headWidth);
      }
    });
  }
  return xs;
}

function drawOttava(region: Region, span: OttavaSpan): void {
  const coveredXs = listCoveredXs(region, span);
  if (coveredXs.length === 0) return;
  const direction = span.octaveShift > 0 ? UP : DOWN;
  const isContinued = span.start.barIndex < region.firstBarIndex;
  const hasEnd = isEndInRegion(region, span);
  const label = getLabel(span, isContinued);
  const left = Math.min(Math.min(...coveredXs) - NOTE_OVERHANG, region.notesRight - label.right);
  const right = hasEnd ? Math.max(...coveredXs) + NOTE_OVERHANG : region.notesRight;

  const height = label.bottom - label.top;
  const boxes = getRegionBoxes(region, left, Math.max(right, left + label.right));
  const top = findTopOutsideStaff(boxes, region.staffTops, span.staff, direction, height, STAFF_DISTANCE);
  const target: DrawTarget = { layer: 'staff', staff: span.staff };
  drawRegionGlyph(region, target, 'ottava', label, left, top - label.top);

  const lineLeft = left + label.right + NOTE_OVERHANG;
  if (right - lineLeft < DASH_LENGTH) return;
  const lineTop = direction === UP ? top + NOTE_OVERHANG : top + height - 2 * LINE_THICKNESS;
  for (let x = right - DASH_LENGTH; x >= lineLeft; x -= DASH_PERIOD) {
    drawRegionRectangle(region, target, 'ottava', x, lineTop, DASH_LENGTH, LINE_THICKNESS);
  }
  if (!hasEnd) return;
  const hookTop = direction === UP ? lineTop : lineTop + LINE_THICKNESS - HOOK_HEIGHT;
  drawRegionRectangle(region, target, 'ottava', right - LINE_THICKNESS, hookTop, LINE_THICKNESS, HOOK_HEIGHT);
}

export function drawOttavas(context: StageContext): void {
  for (const span of context.canvas.measured.bar.spans ?? []) {
    if (span.kind !== 'ottava') continue;
    const region = claimSpanRegion(context, span);
    if (region) drawOttava(region, span);
  }
}
