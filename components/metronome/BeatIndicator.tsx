import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';
import type { MetronomeBeat } from '@/types/metronome';

const BEAT_SIZE = 18;
const DOWNBEAT_SIZE = 26;
const GAP = 14;
/** On a tablet the beat is watched from the music stand. */
const TABLET_SCALE = 1.8;

interface BeatIndicatorProps {
  beatGroups: number[];
  beat: MetronomeBeat | undefined;
}

/** One dot per beat, wider for a long beat. In a silent bar none is filled, so that the player counts unaided. */
export function BeatIndicator({ beatGroups, beat }: BeatIndicatorProps): ReactElement {
  const scale = useLayout().isTablet ? TABLET_SCALE : 1;
  const activeIndex = beat && !beat.isSilent ? beat.beatIndex : undefined;
  const label =
    activeIndex === undefined
      ? `${beatGroups.length} in a bar`
      : `Beat ${activeIndex + 1} of ${beatGroups.length}`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.row, { gap: GAP * scale, marginTop: 6 * scale }]}
    >
      {beatGroups.map((unitCount, index) => {
        const height = (index === 0 ? DOWNBEAT_SIZE : BEAT_SIZE) * scale;
        const width = (height * unitCount) / Math.min(...beatGroups);
        return (
          <View
            key={index}
            style={[
              styles.dot,
              { width, height },
              beat?.isSilent && styles.silent,
              index === activeIndex && styles.active,
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  dot: { borderRadius: Radius.round, backgroundColor: Colors.heroOverlayPressed },
  silent: { backgroundColor: Colors.transparent, borderWidth: 2, borderColor: Colors.heroOverlayPressed },
  active: { backgroundColor: Colors.inverseText },
});
