import { listIntegers } from '@/engine/math/integers';
import { computeSum } from '@/engine/math/statistics';
import type { EngravedSystem, EngravingOptions, PositionedBar } from '@/types/engraving';
import type { BarRange } from '@/types/score';
import type { Task } from '@/types/task';

import type { BarSource } from './barSource';
import { computeBounds, engraveHeader, getHeaderWidth } from './draw/header';
import { createBarFrame } from './measure/barFrame';
import { estimateStaffGap } from './measure/estimates';
import { getTotalLength, MIN_STRETCH, solveStretch } from './measure/springs';
import { getStaffTops, measureMissingGap } from './staffGap';
import { type BarSpacing, createSystemEngraver, type SystemEngraver } from './systemEngraver';
import { STAFF_HEIGHT, STAFF_SPACE } from './units';

const MAX_STAFF_GAP = 20 * STAFF_SPACE;
const MAX_ATTEMPT_COUNT = 3;
const MIN_FILL = 0.995;
/** A gap that is short by less than this only narrows the clearance, so the system is not drawn again. */
const GAP_TOLERANCE = 20;

export interface SystemRequest {
  source: BarSource;
  range: BarRange;
  /** In engraving units. */
  width: number;
  /** A system that would need more stretch than this is left short of `width`. */
  maximumStretch: number;
  options: EngravingOptions;
}

function spaceBars(
  { source, range, maximumStretch, options }: SystemRequest,
  barIndexes: number[],
  width: number,
): BarSpacing[] {
  const frames = barIndexes.map((barIndex) =>
    createBarFrame(source, barIndex, {
      isSystemStart: barIndex === range.firstBarIndex,
      isSystemEnd: barIndex === range.lastBarIndex,
      isMeterHidden: options.isMeterHidden ?? false,
    }),
  );
  const springLists = barIndexes.map((barIndex) => source.getMeasuredBar(barIndex).springs);
  const frameWidths = frames.map((frame) => frame.leadingWidth + frame.trailingWidth);
  const fillingStretch = solveStretch(springLists.flat(), width - computeSum(frameWidths));
  const stretch = fillingStretch > maximumStretch ? Math.sqrt(maximumStretch) : fillingStretch;
  const spacings = frames.map((frame, index) => ({
    frame,
    stretch,
    width: frameWidths[index] + getTotalLength(springLists[index], stretch),
  }));
  // The last bar absorbs the rounding, so that every system ends at the same x.
  if (stretch === fillingStretch && stretch > MIN_STRETCH) {
    spacings[spacings.length - 1].width += width - computeSum(spacings.map((spacing) => spacing.width));
  }
  return spacings;
}

/** Draws at an estimated staff distance, and again further apart if the elements between the staves do not fit. */
function* drawBars(
  { source, range, options }: SystemRequest,
  barIndexes: number[],
  spacings: BarSpacing[],
): Task<{ engraver: SystemEngraver; staffTops: number[] }> {
  let gap = estimateStaffGap(barIndexes.map(source.getBar));
  for (let attemptCount = 1; ; attemptCount++) {
    const staffTops = getStaffTops(source.staffCount, gap);
    const getSpacing = (barIndex: number): BarSpacing => spacings[barIndex - range.firstBarIndex];
    const engraver = createSystemEngraver({
      source,
      range,
      staffTops,
      isScrolling: false,
      options,
      getSpacing,
    });
    for (const barIndex of barIndexes) yield* engraver.prepareCanvas(barIndex);
    const canvases = barIndexes.map(engraver.getCanvas);
    const missingGap = source.staffCount === 2 ? Math.max(...canvases.map(measureMissingGap)) : 0;
    if (missingGap < GAP_TOLERANCE || attemptCount === MAX_ATTEMPT_COUNT || gap === MAX_STAFF_GAP) {
      return { engraver, staffTops };
    }
    gap = Math.min(MAX_STAFF_GAP, staffTops[1] - STAFF_HEIGHT + missingGap);
  }
}

function* engraveAtStaffSpace(request: SystemRequest): Task<EngravedSystem> {
  const { source, range, options } = request;
  const barIndexes = listIntegers(range.firstBarIndex, range.lastBarIndex);
  const { clefs, key, number } = source.getBar(range.firstBarIndex);
  for (const barIndex of barIndexes) {
    source.getMeasuredBar(barIndex);
    yield;
  }
  const spacings = spaceBars(request, barIndexes, request.width - getHeaderWidth(clefs, key.fifths));
  const { engraver, staffTops } = yield* drawBars(request, barIndexes, spacings);
  const header = engraveHeader(
    clefs,
    key.fifths,
    staffTops,
    options.areBarNumbersHidden || number <= 1 ? undefined : number,
  );

  let width = header.width;
  const bars = barIndexes.map((barIndex): PositionedBar => {
    const positionedBar = { x: width, bar: engraver.getBar(barIndex) };
    width += positionedBar.bar.width;
    return positionedBar;
  });
  const barBounds = bars.map(({ x, bar: { bounds } }) => ({
    ...bounds,
    left: bounds.left + x,
    right: bounds.right + x,
  }));
  const bounds = computeBounds(barBounds, header.bounds);
  const heightPt = ((bounds.bottom - bounds.top) * options.staffSpace) / STAFF_SPACE;
  const scale =
    (options.staffSpace / STAFF_SPACE) *
    Math.min(1, request.width / bounds.right, (options.maxSystemHeight ?? Infinity) / heightPt);
  return { width, bounds, staffTops, header, bars, scale };
}

/** A system that must be scaled down is engraved again at that size, so that it still fills the width. */
export function* engraveSystem(request: SystemRequest): Task<EngravedSystem> {
  const system = yield* engraveAtStaffSpace(request);
  const reduction = (system.scale * STAFF_SPACE) / request.options.staffSpace;
  if (system.width * reduction > request.width * MIN_FILL || reduction > MIN_FILL) return system;
  const options = { ...request.options, staffSpace: request.options.staffSpace * reduction };
  return yield* engraveAtStaffSpace({ ...request, options, width: Math.floor(request.width / reduction) });
}
