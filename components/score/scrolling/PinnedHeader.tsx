import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { Colors } from '@/constants/colors';
import type { ScrollingLayout } from '@/types/engraving';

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

/** The clefs and key signature of the leftmost visible notes, on a mask that the bars scroll under. */
export function PinnedHeader({ layout, bars, scrollX, initialScrollLeft }: PinnedHeaderProps): ReactElement {
  const { scale } = layout;
  const [scrollLeft, setScrollLeft] = useState(initialScrollLeft);
  useScrollSteps(scrollX, SCROLL_STEP, setScrollLeft);
  const maskedWidth = getHeaderAt(layout, bars, scrollLeft).width * scale;
  const header = getHeaderAt(layout, bars, scrollLeft + maskedWidth + SCROLL_STEP / 2);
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
