import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useEntranceStyle } from '@/components/ui/useEntranceStyle';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Shadows, Spacing } from '@/constants/layout';

interface PromptBarProps {
  icon?: IconName;
  isBusy?: boolean;
  /** The beat of a count-in, or 0 before its first click. It is not announced. */
  beat?: number;
  title: string;
  message?: string;
  /** Controls at the right. */
  children?: ReactNode;
}

/** The Player's message between the score and the keys. Touches pass through all but its controls. */
export function PromptBar({ icon, isBusy, beat, title, message, children }: PromptBarProps): ReactElement {
  const entranceStyle = useEntranceStyle(0, Spacing.sm);
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <Animated.View style={[styles.bar, entranceStyle]}>
      <View style={styles.content}>
        {icon && <Icon name={icon} color={Colors.primary} />}
        {isBusy && <ActivityIndicator aria-hidden color={Colors.primary} />}
        {beat !== undefined && (
          <View aria-hidden style={styles.beat}>
            {beat === 0 ? (
              <Icon name="metronome" color={Colors.inverseText} />
            ) : (
              <AppText variant="heading" color={Colors.inverseText} maxScale={1}>
                {beat}
              </AppText>
            )}
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="small" color={Colors.secondaryText} numberOfLines={2}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: Radius.control + 1,
    borderWidth: 1,
    borderColor: Colors.primaryBorder,
    backgroundColor: Colors.card,
    boxShadow: Shadows.raised,
    pointerEvents: 'box-none',
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: Spacing.md,
    pointerEvents: 'none',
  },
  beat: {
    width: 34,
    height: 34,
    marginLeft: -6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.round,
    backgroundColor: Colors.primary,
  },
  text: { flexShrink: 1, paddingVertical: Spacing.xs },
});
