import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Colors } from '@/constants/colors';
import { Radius, Shadows, Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { useScreenPadding } from './Screen';
import type { Tone } from './tones';
import { useEntranceStyle } from './useEntranceStyle';

export type ToastKind = 'info' | 'success' | 'error';
export type ToastEdge = 'top' | 'bottom';

export interface ToastProps {
  message: string;
  kind: ToastKind;
  edge: ToastEdge;
}

const MAX_LINE_COUNT = 4;

const BADGES: Record<ToastKind, { icon: IconName; tone: Tone }> = {
  info: { icon: 'info', tone: 'primary' },
  success: { icon: 'check', tone: 'success' },
  error: { icon: 'alert', tone: 'danger' },
};

/** Floats at one edge of the screen and lets touches through, so that it never blocks a key. */
export function Toast({ message, kind, edge }: ToastProps): ReactElement {
  const { top, bottom, left, right } = useScreenPadding();
  const entranceStyle = useEntranceStyle(0, edge === 'top' ? -Spacing.xl : Spacing.xl);
  return (
    <View style={[styles.layer, { left, right }, edge === 'top' ? { top } : { bottom }]}>
      <Animated.View role="alert" style={[styles.toast, entranceStyle]}>
        <IconWell {...BADGES[kind]} size={30} isRound />
        <AppText
          variant="bodyStrong"
          color={Colors.inverseText}
          numberOfLines={MAX_LINE_COUNT}
          style={styles.message}
        >
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: Spacing.sm,
    paddingRight: Spacing.lg,
    borderRadius: Radius.sheet,
    backgroundColor: Colors.text,
    boxShadow: Shadows.raised,
  },
  message: { flexShrink: 1 },
});
