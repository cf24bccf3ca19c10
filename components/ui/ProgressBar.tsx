import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';
import { clampValue } from '@/engine/math/statistics';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it where nearby text gives the same figure: the bar is then hidden from screen readers. */
  label?: string;
  color?: string;
  isOnHero?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, color, isOnHero, style }: ProgressBarProps): ReactElement {
  const percentage = Math.round(clampValue(fraction, 0, 1) * 100);
  const fillColor = color ?? (isOnHero ? Colors.heroAccent : Colors.primary);
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isOnHero && styles.heroTrack, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: Radius.round, backgroundColor: Colors.track, overflow: 'hidden' },
  heroTrack: { backgroundColor: Colors.heroOverlay },
  fill: { height: '100%', borderRadius: Radius.round },
});
