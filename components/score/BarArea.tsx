import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import type { BarTint } from '@/types/scoreView';

import type { Frame } from './scoreGeometry';

interface BarAreaProps extends Frame {
  barNumber: number;
  tint?: BarTint;
  /** Draws a line where the music resumes after a repeat, a jump or the end of a loop. */
  isAfterJump?: boolean;
  /** For a screen reader. Taps are hit-tested by the view that holds the bars. */
  onPress?: () => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const TINTS: Record<BarTint, { color: string; description: string }> = {
  loop: { color: Colors.primaryWash, description: 'in the loop' },
  good: { color: Colors.rightWash, description: 'good' },
  fair: { color: Colors.missedLightWash, description: 'fair' },
  weak: { color: Colors.missedWash, description: 'weak' },
  unreached: { color: Colors.transparent, description: 'not reached' },
};

/** The tint behind a bar, which is also the bar's accessibility element. */
export function BarArea({ barNumber, tint, isAfterJump, onPress, ...frame }: BarAreaProps): ReactElement {
  return (
    <View
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={tint ? `Bar ${barNumber}, ${TINTS[tint].description}` : `Bar ${barNumber}`}
      accessibilityActions={onPress && ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onPress}
      style={[
        styles.area,
        frame,
        tint && { backgroundColor: TINTS[tint].color },
        isAfterJump && styles.afterJump,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute' },
  afterJump: { borderLeftWidth: 3, borderColor: Colors.primaryBorder },
});
