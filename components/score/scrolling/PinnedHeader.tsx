import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import type { EngravedHeader, ScrollingLayout } from '@/types/engraving';

import { SystemHeader } from '../SystemHeader';
import { SCROLL_STEP, type ScrollStore } from './scrollStore';
import { getHeaderAt, type StripBar } from './stripBars';

interface PinnedHeaderProps {
  layout: ScrollingLayout;
  bars: readonly StripBar[];
  scroll: ScrollStore;
}

/** In points: enough to reach the edges of the view at any zoom. */
const MASK_OUTSET = 600;

function findVisibleHeader(
  layout: ScrollingLayout,
  bars: readonly StripBar[],
  scrollLeft: number,
): EngravedHeader {
  const maskedWidth = getHeaderAt(layout, bars, scrollLeft).width * layout.scale;
  return getHeaderAt(layout, bars, scrollLeft + maskedWidth + SCROLL_STEP / 2);
}

/** The clefs and key signature of the leftmost visible notes, on a mask that the bars scroll under. */
export function PinnedHeader({ layout, bars, scroll }: PinnedHeaderProps): ReactElement {
  const { scale } = layout;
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
