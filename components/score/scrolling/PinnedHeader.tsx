import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import type { EngravedHeader } from '@/types/engraving';

import { SystemHeader } from '../SystemHeader';

interface PinnedHeaderProps {
  header: EngravedHeader;
  scale: number;
}

/** In points: enough to reach the edges of the view at any zoom. */
const MASK_OUTSET = 600;

/** The clefs and key signature, on a mask that the bars scroll under. */
export function PinnedHeader({ header, scale }: PinnedHeaderProps): ReactElement {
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
