import type { BarRange } from '@/types/score';

import type { BarSource } from './barSource';
import { getHeaderWidth } from './draw/header';
import { createBarFrame } from './measure/barFrame';
import { estimateBarWidth } from './measure/estimates';

/** A system takes a bar that overruns its width by up to this fraction, and is then compressed. */
const OVERRUN_TOLERANCE = 0.06;
/** The last system takes bars from the one before while its fraction of the width is below this. */
const MIN_LAST_FILL = 0.45;

interface EstimatedSystem extends BarRange {
  barWidths: number[];
  width: number;
}

function estimateFramedWidth(source: BarSource, barIndex: number): number {
  const frame = createBarFrame(source, barIndex, {
    isSystemStart: false,
    isSystemEnd: false,
    isMeterHidden: false,
  });
  return frame.leadingWidth + estimateBarWidth(source.getBar(barIndex)) + frame.trailingWidth;
}

/** The bars from `firstBarIndex` that fit `width` by estimate: at least one. */
export function fillSystem(source: BarSource, firstBarIndex: number, width: number): EstimatedSystem {
  const { clefs, key } = source.getBar(firstBarIndex);
  const system: EstimatedSystem = {
    firstBarIndex,
    lastBarIndex: firstBarIndex,
    barWidths: [],
    width: getHeaderWidth(clefs, key.fifths),
  };
  for (let barIndex = firstBarIndex; barIndex <= source.range.lastBarIndex; barIndex++) {
    const barWidth = estimateFramedWidth(source, barIndex);
    if (barIndex > firstBarIndex && system.width + barWidth > width * (1 + OVERRUN_TOLERANCE)) break;
    system.lastBarIndex = barIndex;
    system.barWidths.push(barWidth);
    system.width += barWidth;
  }
  return system;
}

function balanceLastSystem(previous: EstimatedSystem, last: EstimatedSystem, width: number): void {
  while (last.width < width * MIN_LAST_FILL) {
    const barWidth = previous.barWidths.pop() ?? Infinity;
    if (previous.width - barWidth < last.width + barWidth) return;
    previous.width -= barWidth;
    previous.lastBarIndex--;
    last.width += barWidth;
    last.firstBarIndex--;
  }
}

/** Breaks the excerpt into systems of `width` units, without measuring any bar exactly. */
export function findSystemRanges(source: BarSource, width: number): BarRange[] {
  const systems = [fillSystem(source, source.range.firstBarIndex, width)];
  while (systems[systems.length - 1].lastBarIndex < source.range.lastBarIndex) {
    systems.push(fillSystem(source, systems[systems.length - 1].lastBarIndex + 1, width));
  }
  if (systems.length > 1) balanceLastSystem(systems[systems.length - 2], systems[systems.length - 1], width);
  return systems.map(({ firstBarIndex, lastBarIndex }) => ({ firstBarIndex, lastBarIndex }));
}
