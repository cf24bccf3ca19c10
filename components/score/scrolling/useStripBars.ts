import { useEffect } from 'react';

import { startBackgroundTask } from '@/components/ui/startBackgroundTask';

import { mergeExtents, type VerticalExtent } from '../scoreGeometry';
import { useDerivedState } from '../useDerivedState';
import type { ScrollStore } from './scrollStore';
import {
  coverRange,
  createStripBar,
  extendBars,
  findMissingOrdinal,
  type Strip,
  type StripBar,
  trimBars,
  type HorizontalRange,
} from './stripBars';

interface StripWindow {
  strip: Strip;
  targetOrdinal: number;
  /** Consecutive, and never empty. */
  bars: readonly StripBar[];
  /** Covers `bars`, and recent bars too, so that the scale does not change at every bar. */
  extent: VerticalExtent;
  /** The ordinal of the first of `bars` when `extent` last changed. */
  extentOrdinal: number;
}

interface StripViewport {
  scroll: ScrollStore;
  width: number;
  /** The distance from the left of the view at which a target bar is shown. */
  targetOffset: number;
}

/** Both are in widths of the view, which shows more than its width when it is zoomed out. */
const MOUNTED_WIDTH_BEHIND = 0.2;
const MOUNTED_WIDTH_AHEAD = 1.9;
const EXTENT_RETENTION_BAR_COUNT = 16;

function getMountedRange(scroll: ScrollStore, width: number): HorizontalRange {
  const { left } = scroll.getState();
  return { left: left - width * MOUNTED_WIDTH_BEHIND, right: left + width * MOUNTED_WIDTH_AHEAD };
}

function updateExtent(
  bars: readonly StripBar[],
  previous?: StripWindow,
): Pick<StripWindow, 'extent' | 'extentOrdinal'> {
  const extent = mergeExtents(bars.map(({ bar }) => bar.bounds));
  const extentOrdinal = bars[0].ordinal;
  if (!previous || Math.abs(extentOrdinal - previous.extentOrdinal) > EXTENT_RETENTION_BAR_COUNT) {
    return { extent, extentOrdinal };
  }
  const hasGrown = extent.top < previous.extent.top || extent.bottom > previous.extent.bottom;
  return hasGrown
    ? { extent: mergeExtents([extent, previous.extent]), extentOrdinal }
    : { extent: previous.extent, extentOrdinal: previous.extentOrdinal };
}

/** The mounted copy of the target bar, whose position a new window keeps so that nothing appears to move. */
function findMountedTarget(
  strip: Strip,
  targetOrdinal: number,
  previous?: StripWindow,
): StripBar | undefined {
  const copies = previous?.bars.filter(({ bar }) => bar.barIndex === strip.getBarIndex(targetOrdinal)) ?? [];
  return (
    copies.find(({ ordinal }) => ordinal === targetOrdinal) ??
    copies.find(({ ordinal }) => ordinal === previous?.targetOrdinal)
  );
}

/** Lays out one screen of bars around the target. */
function createWindow(
  strip: Strip,
  targetOrdinal: number,
  viewport: StripViewport,
  previous?: StripWindow,
): StripWindow {
  const { left } = viewport.scroll.getState();
  const x = findMountedTarget(strip, targetOrdinal, previous)?.x ?? left + viewport.targetOffset;
  const target = createStripBar(strip, targetOrdinal, () => x);
  if (!target) throw new RangeError(`targetOrdinal ${targetOrdinal} is outside the strip`);
  const barsBehind = coverRange(strip, [target], { left, right: x });
  const right = Math.max(left, barsBehind[0].x) + viewport.width;
  const bars = coverRange(strip, barsBehind, { left, right });
  return { strip, targetOrdinal, bars, ...updateExtent(bars, previous) };
}

/**
 * The bars to mount. The first screen is laid out at once, and the bars around it in the background, so that key
 * presses are handled in between. A target outside the mounted bars starts a new window in the same viewport.
 */
export function useStripBars(strip: Strip, targetOrdinal: number, viewport: StripViewport): StripWindow {
  const [stripWindow, setStripWindow] = useDerivedState<StripWindow>((previous) => {
    if (previous?.strip !== strip) return createWindow(strip, targetOrdinal, viewport, previous);
    if (previous.targetOrdinal === targetOrdinal) return previous;
    return previous.bars.some(({ ordinal }) => ordinal === targetOrdinal)
      ? { ...previous, targetOrdinal }
      : createWindow(strip, targetOrdinal, viewport, previous);
  });

  const { scroll, width } = viewport;
  useEffect(() => {
    let cancelTask: (() => void) | undefined;

    function addPreparedBar(): void {
      cancelTask = undefined;
      const range = getMountedRange(scroll, width);
      const bars = trimBars(extendBars(strip, stripWindow.bars, range), range);
      setStripWindow({ ...stripWindow, bars, ...updateExtent(bars, stripWindow) });
    }

    function prepareMissingBar(): void {
      const ordinal = findMissingOrdinal(strip, stripWindow.bars, getMountedRange(scroll, width));
      const barIndex = ordinal === undefined ? undefined : strip.getBarIndex(ordinal);
      if (barIndex === undefined) return;
      cancelTask ??= startBackgroundTask(strip.layout.prepareBar(barIndex), addPreparedBar);
    }

    prepareMissingBar();
    const unsubscribe = scroll.subscribe(prepareMissingBar);
    return () => {
      unsubscribe();
      cancelTask?.();
    };
  }, [strip, stripWindow, setStripWindow, scroll, width]);

  return stripWindow;
}
