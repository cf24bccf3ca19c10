import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';

import { type QuestionAction, QuestionActions } from './QuestionActions';

export interface QuestionText {
  title: string;
  message: string;
  result?: 'right' | 'missed';
}

interface QuestionCardProps extends QuestionText {
  actions: QuestionAction[];
  /** The staff, chord symbol, choices or echo dots. */
  children: ReactNode;
}

const RESULT_STYLES = {
  right: { icon: 'check', tone: 'success', color: Colors.rightText },
  missed: { icon: 'close', tone: 'danger', color: Colors.missedText },
} as const;

export function QuestionCard({ title, message, result, actions, children }: QuestionCardProps): ReactElement {
  const { isTablet, isNarrow, isLargeText, isLargePhoneText } = useLayout();
  const resultStyle = result && RESULT_STYLES[result];
  // With large text on a phone, the icon would wrap the title and push the message out of the card.
  const hasIcon = !isLargePhoneText;
  // Only results are announced, because speech would mask the sound of a question.
  useAnnouncement(result && `${title}. ${message}`);

  function getTitleVariant(): TextVariant {
    if (isTablet) return 'title';
    if (isLargeText) return 'label';
    return result === 'missed' || isNarrow ? 'heading' : 'title';
  }

  const text = (
    <View role="status" style={isTablet && styles.fill}>
      <View style={styles.titleRow}>
        {resultStyle && hasIcon && (
          <IconWell icon={resultStyle.icon} tone={resultStyle.tone} size={28} isRound />
        )}
        <AppText role="heading" variant={getTitleVariant()} color={resultStyle?.color} style={styles.fill}>
          {title}
        </AppText>
      </View>
      <AppText variant={isLargePhoneText ? 'caption' : 'body'} color={Colors.secondaryText}>
        {message}
      </AppText>
    </View>
  );

  if (isTablet) {
    return (
      <Card variant="score" style={styles.tabletCard}>
        <View style={styles.tabletHeader}>
          {text}
          <QuestionActions actions={actions} layout={isLargeText ? 'row' : 'labelledRow'} />
        </View>
        <View style={styles.tabletContent}>{children}</View>
      </Card>
    );
  }
  return (
    <Card variant="score" style={[styles.phoneCard, isLargeText && styles.largeTextCard]}>
      <View
        style={[styles.phoneColumn, isNarrow && styles.narrowColumn, isLargeText && styles.largeTextColumn]}
      >
        <ScrollView alwaysBounceVertical={false} tabIndex={0} contentContainerStyle={styles.phoneText}>
          {text}
        </ScrollView>
        {!isLargeText && <QuestionActions actions={actions} layout="row" />}
      </View>
      <View style={styles.phoneContent}>{children}</View>
      {isLargeText && <QuestionActions actions={actions} layout="iconColumn" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  phoneCard: { flex: 1, flexDirection: 'row', gap: Spacing.md, paddingVertical: 0 },
  phoneColumn: { flex: 42, paddingLeft: Spacing.md, paddingVertical: Spacing.md },
  narrowColumn: { paddingLeft: Spacing.xs },
  largeTextCard: { gap: Spacing.sm, paddingRight: Spacing.sm },
  largeTextColumn: { paddingLeft: 0, paddingVertical: 0 },
  phoneText: { flexGrow: 1, justifyContent: 'center' },
  phoneContent: { flex: 58, justifyContent: 'center', paddingVertical: Spacing.xs },
  tabletCard: { flex: 1, gap: Spacing.lg, padding: Spacing.xl },
  tabletHeader: { minHeight: 56, flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.lg },
  tabletContent: { flex: 1, justifyContent: 'center', gap: Spacing.lg },
});
