import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  /** Controls at the right. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A notice within a screen. */
export function Banner({
  icon,
  tone = 'primary',
  title,
  message,
  children,
  style,
}: BannerProps): ReactElement {
  const { fill, foreground } = TONES[tone];
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View style={[styles.banner, { backgroundColor: fill }, style]}>
      <Icon name={icon} color={foreground} />
      <View role="status" style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: Spacing.md,
    paddingRight: Spacing.xs,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.row,
  },
  text: { flex: 1, paddingVertical: Spacing.xs, paddingRight: Spacing.sm },
});
