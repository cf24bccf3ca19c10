import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { Colors } from '@/constants/colors';
import { createStateStore } from '@/engine/store/createStateStore';
import type { EngravedHeader, ScrollingLayout } from '@/types/engraving';

import { SystemHeader } from '../SystemHeader';
import { getHeaderAt, type StripBar } from './stripBars';
import { useScrollSteps } from './useScrollSteps';

interface PinnedHeaderProps {
  layout: ScrollingLayout;
  bars: readonly StripBar[];
  scrollX: DerivedValue<number>;
  initialScrollLeft: number;
}

/** In points: enough to reach the edges of the view at any zoom. */
const MASK_OUTSET = 600;

const SCROLL_STEP = 24;

function findVisibleHeader(
  layout: ScrollingLayout,
  bars: readonly StripBar[],
  scrollLeft: number,
): EngravedHeader {
  const maskedWidth = getHeaderAt(layout, bars, scrollLeft).width * layout.scale;
  return getHeaderAt(layout, bars, scrollLeft + maskedWidth + SCROLL_STEP / 2);
}

/** The clefs and key signature of the leftmost visible notes, on a mask that the bars scroll under. */
export function PinnedHeader({ layout, bars, scrollX, initialScrollLeft }: PinnedHeaderProps): ReactElement {
  const { scale } = layout;
  // Outside React's state, so that a scroll step renders nothing unless it changes the header.
  const [scroll] = useState(() => createStateStore({ left: initialScrollLeft }));
  useScrollSteps(scrollX, SCROLL_STEP, (left) => scroll.setState({ left }));
  const header = useSyncExternalStore(scroll.subscribe, () =>
    findVisibleHeader(layout, bars, scroll.getState().left),
  );
  return (
    <>
      <View style={[styles.mask, { width: MASK_OUTSET + Math.floor(header.width * scale) }]} />
      <SystemHeader header={header} x={0} y={0} scale={scale} />
    </>
  );
}

const styles = StyleSheet.create({
  mask: {
    position: 'absolute',
    left: -MASK_OUTSET,
    top: -MASK_OUTSET,
    height: 2 * MASK_OUTSET,
    backgroundColor: Colors.scoreBackground,
  },
});
