import { getOrCreate } from '@/engine/collections/getOrCreate';
import type { EngravedHeader, EngravingOptions, ScrollingLayout } from '@/types/engraving';
import type { Bar, ScoreExcerpt, StaffIndex } from '@/types/score';

import { createBarSource } from './barSource';
import { engraveHeader } from './draw/header';
import { createBarFrame } from './measure/barFrame';
import { estimateStaffGap } from './measure/estimates';
import { getTotalLength } from './measure/springs';
import { getStaffTops } from './staffGap';
import { getClefAt } from './staffPositions';
import { type BarSpacing, createSystemEngraver } from './systemEngraver';
import { STAFF_SPACE } from './units';

/** The staff distance is chosen from this many bars, so that opening does not slow down with length. */
const SAMPLE_BAR_COUNT = 32;

function sampleBars(bars: Bar[]): Bar[] {
  const count = Math.min(SAMPLE_BAR_COUNT, bars.length);
  return Array.from({ length: count }, (_, index) => bars[Math.floor((index * bars.length) / count)]);
}

export function createScrollingLayout(excerpt: ScoreExcerpt, options: EngravingOptions): ScrollingLayout {
  const source = createBarSource(excerpt);
  const staffTops = getStaffTops(excerpt.staffCount, estimateStaffGap(sampleBars(excerpt.bars)));
  const frameOptions = {
    isSystemStart: false,
    isSystemEnd: false,
    isMeterHidden: options.isMeterHidden ?? false,
  };
  const spacings = new Map<number, BarSpacing>();
  const headers = new Map<string, EngravedHeader>();

  function createSpacing(barIndex: number): BarSpacing {
    const frame = createBarFrame(source, barIndex, frameOptions);
    const notesWidth = getTotalLength(source.getMeasuredBar(barIndex).springs, 1);
    return { frame, stretch: 1, width: frame.leadingWidth + notesWidth + frame.trailingWidth };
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

  const { getBar, prepareBar } = createSystemEngraver({
    source,
    range: source.range,
    staffTops,
    isScrolling: true,
    options,
    getSpacing,
  });
  return {
    scale: options.staffSpace / STAFF_SPACE,
    staffTops,
    getBarWidth: (barIndex) => getSpacing(barIndex).width,
    getBar,
    prepareBar,
    getHeader,
  };
}
