import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import type { Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';

const MESSAGE_WIDTH = 440;
/** Below this height, as above the software keyboard, the icon would hide the title. */
const MIN_ICON_LAYOUT_HEIGHT = 150;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** One sentence with the cause. */
  message: string;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

/** A card that fills its parent, for an empty or error state. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactElement {
  const { isTablet, fontScale, isLargePhoneText } = useLayout();
  const [isShort, setIsShort] = useState(false);
  // With large text on a phone, the icon and a full title would push the actions off the screen.
  const isCompact = isShort || isLargePhoneText;
  return (
    <Card style={styles.card}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < MIN_ICON_LAYOUT_HEIGHT)}
        contentContainerStyle={styles.content}
      >
        {!isCompact && <IconWell icon={icon} tone={tone} size={isTablet ? 96 : 64} isRound />}
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          isCentered
          style={!isCompact && styles.title}
        >
          {title}
        </AppText>
        <AppText
          color={Colors.secondaryText}
          isCentered
          style={[styles.message, { maxWidth: MESSAGE_WIDTH * Math.max(1, fontScale) }]}
        >
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </ScrollView>
    </Card>
  );
}

interface LoadErrorStateProps {
  /** What failed to load, such as "Your library". */
  subject: string;
  onRetry(): void;
}

export function LoadErrorState({ subject, onRetry }: LoadErrorStateProps): ReactElement {
  const title = `${subject} could not be opened`;
  useAnnouncement(title);
  return (
    <EmptyState
      icon="alert"
      tone="danger"
      title={title}
      message="This device’s storage could not be read. Nothing has been lost."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

/** Most reads finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 200;

export function LoadingState({ label }: { label: string }): ReactElement {
  const [isDelayOver, setIsDelayOver] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDelayOver(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.loading, !isDelayOver && styles.invisible]}
    >
      <ActivityIndicator aria-hidden color={Colors.primary} />
      <AppText variant="caption" color={Colors.mutedText}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: Spacing.lg },
  title: { marginTop: 10 },
  message: { marginTop: Spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
    marginTop: Spacing.lg,
  },
  invisible: { opacity: 0 },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: Spacing.sm },
});
