import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';

import { sampleTrack, type TrackPoint } from './cursorTrack';

interface CursorLineProps {
  /** Not empty. */
  track: readonly TrackPoint[];
  timeMs: SharedValue<number>;
}

const LINE_WIDTH = 3;
const HALO_WIDTH = 3;
/** The cursor has this layout height and is stretched, because a transform needs no layout pass. */
const BASE_HEIGHT = 160;

export const CursorLine = memo(function CursorLine({ track, timeMs }: CursorLineProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const { x, top, height } = sampleTrack(track, timeMs.get(), isMotionReduced);
    return {
      transform: [{ translateX: x }, { translateY: top + height / 2 }, { scaleY: height / BASE_HEIGHT }],
    };
  });
  return (
    <Animated.View testID="score-cursor" style={[styles.halo, animatedStyle]}>
      <View style={styles.line} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    left: -LINE_WIDTH / 2 - HALO_WIDTH,
    top: -BASE_HEIGHT / 2 - HALO_WIDTH,
    padding: HALO_WIDTH,
    borderRadius: Radius.round,
    backgroundColor: Colors.primaryHalo,
    pointerEvents: 'none',
  },
  line: {
    width: LINE_WIDTH,
    height: BASE_HEIGHT,
    borderRadius: Radius.round,
    backgroundColor: Colors.primary,
  },
});
