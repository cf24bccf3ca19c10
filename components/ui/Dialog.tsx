import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Colors } from '@/constants/colors';
import { Radius, Shadows, Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { Overlay } from './Overlay';
import { useScreenPadding } from './Screen';
import type { Tone } from './tones';
import { useEntranceStyle } from './useEntranceStyle';
import { useLayout } from './useLayout';

interface DialogProps {
  isVisible: boolean;
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons: the `text` one that dismisses first, the primary action last. They stay in view while the rest scrolls. */
  actions: ReactNode;
  /** For a text field among `actions`: one row leaves the dialog short enough to clear the software keyboard. */
  isWide?: boolean;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({ isVisible, onClose, ...cardProps }: DialogProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Overlay label={cardProps.title} onClose={onClose}>
      <DialogCard {...cardProps} />
    </Overlay>
  );
}

function DialogCard({
  icon,
  tone,
  title,
  message,
  actions,
  isWide,
  children,
}: Omit<DialogProps, 'isVisible' | 'onClose'>): ReactElement {
  const { top, bottom, left, right } = useScreenPadding();
  const { isLargeText, isLargePhoneText } = useLayout();
  const entranceStyle = useEntranceStyle(0, Spacing.lg);
  return (
    <View
      style={[
        styles.center,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Animated.View
        style={[styles.card, isWide && styles.wideCard, isLargeText && styles.largeTextCard, entranceStyle]}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isWide && styles.shortContent]}
        >
          <View style={styles.heading}>
            {icon && !isLargePhoneText && <IconWell icon={icon} tone={tone} size={44} />}
            <View style={styles.text}>
              <AppText role="heading" variant="section" numberOfLines={3}>
                {title}
              </AppText>
              {message !== undefined && <AppText color={Colors.secondaryText}>{message}</AppText>}
            </View>
          </View>
          {children}
        </ScrollView>
        <View style={[styles.actions, isWide && styles.shortActions]}>{actions}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: Radius.sheet,
    backgroundColor: Colors.card,
    boxShadow: Shadows.raised,
  },
  wideCard: { maxWidth: 640 },
  largeTextCard: { maxWidth: 720 },
  content: { gap: Spacing.lg, paddingHorizontal: 20, paddingTop: 20 },
  shortContent: { gap: Spacing.sm, paddingTop: Spacing.lg },
  shortActions: { paddingTop: Spacing.sm, paddingBottom: Spacing.lg },
  heading: { flexDirection: 'row', gap: Spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: Spacing.sm,
    padding: 20,
    paddingTop: Spacing.lg,
  },
});
