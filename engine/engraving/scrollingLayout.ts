import { getOrCreate } from '@/engine/collections/getOrCreate';
import { clampValue } from '@/engine/math/statistics';
import type { EngravedHeader, EngravingOptions, ScrollingLayout } from '@/types/engraving';
import type { Bar, ScoreExcerpt, StaffIndex } from '@/types/score';
import type { Task } from '@/types/task';

import { type BarSource, createBarSource } from './barSource';
import { engraveHeader, getHeaderWidth } from './draw/header';
import { createBarFrame, type FrameOptions } from './measure/barFrame';
import { estimateStaffGap } from './measure/estimates';
import type { Spring } from './measure/model';
import { getTotalLength, solveStretch } from './measure/springs';
import { getStaffTops } from './staffGap';
import { getClefAt } from './staffPositions';
import { type BarSpacing, createSystemEngraver } from './systemEngraver';
import { STAFF_SPACE } from './units';

/** The staff distance is chosen from this many bars, so that opening does not slow down with length. */
const SAMPLE_BAR_COUNT = 32;
const MAX_STRETCH = 5;

function sampleBars(bars: Bar[]): Bar[] {
  const count = Math.min(SAMPLE_BAR_COUNT, bars.length);
  return Array.from({ length: count }, (_, index) => bars[Math.floor((index * bars.length) / count)]);
}

/** The stretch at which the header and all bars fill `width`, or 1. Only the bars within `width` are measured. */
function findFillingStretch(source: BarSource, frameOptions: FrameOptions, width: number): number {
  const { firstBarIndex, lastBarIndex } = source.range;
  const { clefs, key } = source.getBar(firstBarIndex);
  const springs: Spring[] = [];
  let notesWidth = width - getHeaderWidth(clefs, key.fifths);
  for (let barIndex = firstBarIndex; barIndex <= lastBarIndex; barIndex++) {
    const { leadingWidth, trailingWidth } = createBarFrame(source, barIndex, frameOptions);
    notesWidth -= leadingWidth + trailingWidth;
    springs.push(...source.getMeasuredBar(barIndex).springs);
    if (getTotalLength(springs, 1) >= notesWidth) return 1;
  }
  return clampValue(solveStretch(springs, notesWidth), 1, MAX_STRETCH);
}

export function createScrollingLayout(excerpt: ScoreExcerpt, options: EngravingOptions): ScrollingLayout {
  const source = createBarSource(excerpt);
  const staffTops = getStaffTops(excerpt.staffCount, estimateStaffGap(sampleBars(excerpt.bars)));
  const frameOptions = {
    isSystemStart: false,
    isSystemEnd: false,
    isMeterHidden: options.isMeterHidden ?? false,
  };
  const scale = options.staffSpace / STAFF_SPACE;
  const stretch = options.minWidth ? findFillingStretch(source, frameOptions, options.minWidth / scale) : 1;
  const spacings = new Map<number, BarSpacing>();
  const headers = new Map<string, EngravedHeader>();

  function createSpacing(barIndex: number): BarSpacing {
    const frame = createBarFrame(source, barIndex, frameOptions);
    const notesWidth = getTotalLength(source.getMeasuredBar(barIndex).springs, stretch);
    return { frame, stretch, width: frame.leadingWidth + notesWidth + frame.trailingWidth };
  }

  function getSpacing(barIndex: number): BarSpacing {
    return getOrCreate(spacings, barIndex, createSpacing);
  }

  function getHeader(barIndex: number, tick: number = 0): EngravedHeader {
    const bar = source.getBar(barIndex);
    const clefs = staffTops.map((_, staff) => getClefAt(bar, staff as StaffIndex, tick));
    return getOrCreate(headers, `${clefs.join()} ${bar.key.fifths}`, () =>
      engraveHeader(clefs, bar.key.fifths, staffTops),
    );
  }

  const { getBar, prepareCanvas } = createSystemEngraver({
    source,
    range: source.range,
    staffTops,
    isScrolling: true,
    options,
    getSpacing,
  });

  function* prepareBar(barIndex: number): Task {
    yield* prepareCanvas(barIndex);
    getBar(barIndex);
  }

  return {
    scale,
    staffTops,
    getBarWidth: (barIndex) => getSpacing(barIndex).width,
    getBar,
    prepareBar,
    getHeader,
  };
}
