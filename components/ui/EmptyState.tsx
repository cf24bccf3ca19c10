import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import type { Tone } from './tones';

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
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <IconWell icon={icon} tone={tone} size={64} isRound />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color={Colors.secondaryText} isCentered style={styles.message}>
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
  return (
    <EmptyState
      icon="alert"
      tone="danger"
      title={`${subject} could not be opened`}
      message="The device's storage did not answer. Nothing has been changed or lost."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.loading}>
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
  message: { maxWidth: 440, marginTop: Spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
    marginTop: Spacing.lg,
  },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: Spacing.sm },
});
