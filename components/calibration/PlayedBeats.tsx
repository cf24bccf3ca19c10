import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { BEATS_PER_BAR, MEASURED_BEAT_COUNT } from '@/engine/calibration/calibration';

/** A dot fills when its click is played. Nothing moves with the click itself, which would be followed by eye. */
export function PlayedBeats({ playedBeats }: { playedBeats: ReadonlySet<number> }): ReactElement {
  const { isTallTablet, isLargeText } = useLayout();
  // One row for each bar.
  const isGrid = isTallTablet && !isLargeText;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Clicks played"
      aria-valuemin={0}
      aria-valuemax={MEASURED_BEAT_COUNT}
      aria-valuenow={playedBeats.size}
      style={[styles.row, isGrid && styles.grid]}
    >
      {Array.from({ length: MEASURED_BEAT_COUNT }, (_, index) => (
        <View
          key={index}
          style={
            isGrid
              ? styles.gridCell
              : [styles.cell, index > 0 && index % BEATS_PER_BAR === 0 && styles.barStart]
          }
        >
          <View style={[styles.dot, playedBeats.has(index) && styles.played]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grid: { alignSelf: 'center', flexWrap: 'wrap', width: 240, rowGap: Spacing.md },
  gridCell: { width: `${100 / BEATS_PER_BAR}%`, alignItems: 'center' },
  cell: { flex: 1, alignItems: 'center' },
  barStart: { marginLeft: Spacing.md },
  dot: {
    width: '70%',
    maxWidth: 42,
    aspectRatio: 1,
    borderRadius: Radius.round,
    backgroundColor: Colors.heroOverlayPressed,
  },
  played: { backgroundColor: Colors.inverseText },
});
