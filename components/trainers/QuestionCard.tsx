import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

export interface QuestionText {
  title: string;
  message: string;
  result?: 'right' | 'missed';
}

interface QuestionCardProps extends QuestionText {
  /** Buttons beside the text. */
  actions?: ReactNode;
  /** The staff, or whatever stands in for it. */
  children: ReactNode;
}

const RESULT_STYLES = {
  right: { icon: 'check', tone: 'success', color: Colors.rightText },
  missed: { icon: 'close', tone: 'danger', color: Colors.missedText },
} as const;

export function QuestionCard({ title, message, result, actions, children }: QuestionCardProps): ReactElement {
  const { isTablet, isNarrow, isLargeText } = useLayout();
  const resultStyle = result && RESULT_STYLES[result];
  const isCompact = !isTablet && (result === 'missed' || isNarrow || isLargeText);
  const text = (
    <View role="status" aria-live="polite" style={isTablet && styles.fill}>
      <View style={styles.titleRow}>
        {resultStyle && <IconWell icon={resultStyle.icon} tone={resultStyle.tone} size={28} isRound />}
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          color={resultStyle?.color}
          maxScale={isTablet ? undefined : 1.1}
          style={styles.fill}
        >
          {title}
        </AppText>
      </View>
      <AppText color={Colors.secondaryText}>{message}</AppText>
    </View>
  );
  const actionRow = actions ? <View style={styles.actions}>{actions}</View> : null;

  if (isTablet) {
    return (
      <Card variant="score" style={styles.tabletCard}>
        <View style={styles.tabletHeader}>
          {text}
          {actionRow}
        </View>
        <View style={styles.tabletContent}>{children}</View>
      </Card>
    );
  }
  return (
    <Card variant="score" style={styles.phoneCard}>
      <View style={[styles.phoneColumn, isNarrow && styles.narrowColumn]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.phoneText}>
          {text}
        </ScrollView>
        {actionRow}
      </View>
      <View style={styles.phoneContent}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  phoneCard: { flex: 1, flexDirection: 'row', gap: Spacing.md, paddingVertical: 0 },
  phoneColumn: { flex: 42, paddingLeft: Spacing.md, paddingVertical: Spacing.md },
  narrowColumn: { paddingLeft: Spacing.xs },
  phoneText: { flexGrow: 1, justifyContent: 'center' },
  phoneContent: { flex: 58, justifyContent: 'center', paddingVertical: Spacing.xs },
  tabletCard: { flex: 1, gap: Spacing.lg, padding: Spacing.xl },
  tabletHeader: { minHeight: 56, flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.lg },
  tabletContent: { flex: 1, justifyContent: 'center', gap: Spacing.lg },
});
