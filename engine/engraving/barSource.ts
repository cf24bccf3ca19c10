import { getOrCreate } from '@/engine/collections/getOrCreate';
import type { Bar, BarRange, ScoreExcerpt } from '@/types/score';

import { measureBar } from './measure/measureBar';
import type { MeasuredBar } from './measure/model';
import { createShapeCache } from './vexflow/shapeCache';

/** The bars of an excerpt by `bar.index`. Each is measured once, on first use. */
export interface BarSource {
  staffCount: 1 | 2;
  range: BarRange;
  findBar(barIndex: number): Bar | undefined;
  getBar(barIndex: number): Bar;
  getMeasuredBar(barIndex: number): MeasuredBar;
}

export function createBarSource({ bars, staffCount }: ScoreExcerpt): BarSource {
  if (bars.length === 0) throw new RangeError('excerpt.bars is empty');
  const firstBarIndex = bars[0].index;
  const lastBarIndex = firstBarIndex + bars.length - 1;
  const shapes = createShapeCache();
  const measuredBars = new Map<number, MeasuredBar>();

  function findBar(barIndex: number): Bar | undefined {
    return bars[barIndex - firstBarIndex];
  }

  function getBar(barIndex: number): Bar {
    const bar = findBar(barIndex);
    if (!bar) throw new RangeError(`barIndex ${barIndex} is outside ${firstBarIndex} to ${lastBarIndex}`);
    return bar;
  }

  return {
    staffCount,
    range: { firstBarIndex, lastBarIndex },
    findBar,
    getBar,
    getMeasuredBar: (barIndex) =>
      getOrCreate(measuredBars, barIndex, () => measureBar(getBar(barIndex), shapes)),
  };
}
