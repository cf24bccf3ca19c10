import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/layout';

/** Slides a view into position when it mounts. Reanimated skips the motion when the system asks for less. */
export function useEntranceStyle(offsetX: number, offsetY: number): AnimatedStyle<ViewStyle> {
  const remainingFraction = useSharedValue(1);
  useEffect(
    () => remainingFraction.set(withTiming(0, { duration: MOTION_DURATION_MS })),
    [remainingFraction],
  );
  return useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX * remainingFraction.get() },
      { translateY: offsetY * remainingFraction.get() },
    ],
  }));
}
