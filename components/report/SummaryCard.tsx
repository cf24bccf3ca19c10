import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { Advice } from '@/engine/grading/advice';

import type { RunStatus } from './runStatus';
import { ScoreRing } from './ScoreRing';

export type ReportAction = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

/** At the normal text size. With less room beside the ring, the status wraps below it. */
const MIN_STATUS_WIDTH = 100;
const LOOP_LABEL = 'Loop worst bars';

interface SummaryCardProps {
  score: number;
  status: RunStatus;
  advice: Advice;
  /** Takes the main button from `onLoop`, which then becomes an icon beside it. */
  primaryAction?: ReportAction;
  onLoop?(): void;
  onDone(): void;
  style?: StyleProp<ViewStyle>;
}

export function SummaryCard({
  score,
  status,
  advice,
  primaryAction,
  onLoop,
  onDone,
  style,
}: SummaryCardProps): ReactElement {
  const { isTablet, isPortrait, fontScale, isLargePhoneText } = useLayout();
  useAnnouncement(`Score ${score} out of 100. ${advice.title}`);
  const defaultAction: ReportAction = onLoop
    ? { label: LOOP_LABEL, icon: 'loop', onPress: onLoop }
    : { label: 'Done', icon: 'check', onPress: onDone };
  const { icon, ...mainAction } = primaryAction ?? defaultAction;
  const hasLoopIcon = primaryAction !== undefined && onLoop !== undefined;
  // With large text on a phone, the advice would push the primary action off the screen.
  const areActionsFirst = isLargePhoneText;
  const actions = (
    <View style={styles.actions}>
      {/* Beside the loop button, a phone has no room for both the label and its icon. */}
      <Button
        {...mainAction}
        icon={hasLoopIcon && !isTablet ? undefined : icon}
        variant="hero"
        style={styles.mainButton}
      />
      {hasLoopIcon && <IconButton icon="loop" label={LOOP_LABEL} variant="hero" onPress={onLoop} />}
    </View>
  );
  return (
    <HeroCard style={[styles.card, style]}>
      <ScrollView alwaysBounceVertical={false} tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.scoreRow}>
          <ScoreRing score={score} size={isTablet ? 110 : 78} />
          <View style={[styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
            {status.badge && <Pill label={status.badge} tone="hero" />}
            <AppText variant="caption" color={Colors.heroSecondaryText}>
              {status.detail}
            </AppText>
          </View>
        </View>
        {areActionsFirst && actions}
        <View style={styles.advice}>
          <AppText role="heading" variant={isPortrait ? 'heading' : 'section'} color={Colors.inverseText}>
            {advice.title}
          </AppText>
          <AppText color={Colors.heroSecondaryText}>{advice.message}</AppText>
        </View>
      </ScrollView>
      {!areActionsFirst && actions}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: Spacing.md },
  content: { flexGrow: 1, gap: Spacing.md },
  scoreRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.md },
  status: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', alignItems: 'flex-start', gap: Spacing.xs },
  advice: { flexGrow: 1, justifyContent: 'center', gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  mainButton: { flex: 1, paddingHorizontal: Spacing.sm },
});
