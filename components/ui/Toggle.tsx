import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, MOTION_DURATION_MS, Radius, Shadows } from '@/constants/layout';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  track: { width: 46, padding: 3, borderRadius: Radius.round, backgroundColor: Colors.switchTrack },
  trackOn: { backgroundColor: Colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: Radius.round,
    backgroundColor: Colors.card,
    boxShadow: Shadows.thumb,
  },
});
