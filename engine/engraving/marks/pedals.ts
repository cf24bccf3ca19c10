import { SIGN_GLYPHS } from '@/assets/generated/markGlyphs';
import type { BarRange, PedalSpan } from '@/types/score';

import type { DrawTarget } from '../draw/canvas';
import { MARK_PADDING } from '../draw/placement';
import { drawRegionGlyph, drawRegionRectangle, type Region, type StageContext } from '../draw/region';
import { getSystemBottom } from '../draw/staves';
import { LINE_THICKNESS, NOTEHEAD_HALF_WIDTH } from '../units';
import { claimSpanRegion, findPositionX, isEndInRegion, listSpanRanges } from './spanRegions';

const STAFF_DISTANCE = 110;
const HOOK_HEIGHT = 95;
const RELEASE_GAP = 45;
const ROW_BAR_COUNT = 4;
const { pedalDown, pedalUp } = SIGN_GLYPHS;

/** The top of a row below everything else in the region. */
function findRowTop({ bars, staffTops }: Region): number {
  let bottom = getSystemBottom(staffTops) + STAFF_DISTANCE - MARK_PADDING;
  for (const { canvas } of bars) {
    for (const box of canvas.boxes) {
      if (box.bottom > bottom && box.kind !== 'pedal') bottom = box.bottom;
    }
  }
  return bottom + MARK_PADDING;
}

/** Where the next press starts, or the end of the region. */
function findNextPressX(region: Region, span: PedalSpan): number {
  const { canvas } = region.bars[region.bars.length - 1];
  const startXs = (canvas.measured.bar.spans ?? [])
    .filter(
      ({ kind, start }) =>
        kind === 'pedal' &&
        (start.barIndex > span.start.barIndex ||
          (start.barIndex === span.start.barIndex && start.tick > span.start.tick)),
    )
    .map(({ start }) => (findPositionX(region, start) ?? Infinity) - NOTEHEAD_HALF_WIDTH);
  return Math.min(region.notesRight + RELEASE_GAP, ...startXs);
}

/** `rowRegion` is the region whose pedal marks share one height. */
function drawPedal(region: Region, rowRegion: Region, span: PedalSpan): void {
  const staff = region.staffTops.length === 2 ? 1 : 0;
  const target: DrawTarget = { layer: 'staff', staff };
  const pressX = findPositionX(region, span.start);
  const hasRelease = isEndInRegion(region, span);
  const left = pressX === undefined ? region.notesLeft : pressX - NOTEHEAD_HALF_WIDTH;
  const releaseX = Math.min(
    region.notesRight,
    (findPositionX(region, span.end) ?? Infinity) - NOTEHEAD_HALF_WIDTH,
  );
  const right = hasRelease ? releaseX - RELEASE_GAP : region.notesRight;
  const height = -pedalDown.top;
  const top = findRowTop(rowRegion);

  // A press too short for its sign is shown as a line.
  const availableWidth = findNextPressX(region, span) - RELEASE_GAP / 2 - left;
  if (span.style === 'sign' && (pressX === undefined || availableWidth >= pedalDown.right)) {
    const signWidth = pressX === undefined ? 0 : pedalDown.right + RELEASE_GAP / 2;
    if (pressX !== undefined) drawRegionGlyph(region, target, 'pedal', pedalDown, left, top + height);
    if (hasRelease && availableWidth >= signWidth + pedalUp.right) {
      drawRegionGlyph(
        region,
        target,
        'pedal',
        pedalUp,
        Math.max(left + signWidth, right - pedalUp.right),
        top + height,
      );
    }
    return;
  }
  const width = Math.max(right - left, RELEASE_GAP);
  drawRegionRectangle(region, target, 'pedal', left, top + HOOK_HEIGHT, width, LINE_THICKNESS);
  if (pressX !== undefined)
    drawRegionRectangle(region, target, 'pedal', left, top, LINE_THICKNESS, HOOK_HEIGHT);
  if (hasRelease)
    drawRegionRectangle(
      region,
      target,
      'pedal',
      left + width - LINE_THICKNESS,
      top,
      LINE_THICKNESS,
      HOOK_HEIGHT,
    );
}

/** The whole system, or in a scrolling system the blocks of bars that the press touches. */
function getRowRange(
  { isScrolling, range }: StageContext,
  { firstBarIndex, lastBarIndex }: BarRange,
): BarRange {
  if (!isScrolling) return range;
  return {
    firstBarIndex: firstBarIndex - (firstBarIndex % ROW_BAR_COUNT),
    lastBarIndex: lastBarIndex - (lastBarIndex % ROW_BAR_COUNT) + ROW_BAR_COUNT - 1,
  };
}

export function listPedalRanges(context: StageContext): BarRange[] {
  return listSpanRanges(context, ['pedal']).map((range) => getRowRange(context, range));
}

export function drawPedals(context: StageContext): void {
  for (const span of context.canvas.measured.bar.spans ?? []) {
    if (span.kind !== 'pedal') continue;
    const region = claimSpanRegion(context, span);
    if (!region) continue;
    const { firstBarIndex, lastBarIndex } = getRowRange(context, region);
    drawPedal(region, context.getRegion(firstBarIndex, lastBarIndex), span);
  }
}
