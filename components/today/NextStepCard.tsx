import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { UnitPreview } from '@/components/path/UnitPreview';
import { ScorePreview } from '@/components/score/ScorePreview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconWell } from '@/components/ui/IconWell';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import type { NextStep } from '@/types/activity';

import { HeroHeading } from './HeroHeading';
import { MissTiles } from './MissTiles';

const MIN_LARGE_TABLET_WIDTH = 1300;
/** At the default text size. The buttons wrap below the progress before it gets narrower. */
const MIN_PROGRESS_WIDTH = 140;

interface NextStepCardProps {
  step: NextStep;
  onStart(): void;
  onOpenPlan(pieceId: string): void;
  style?: StyleProp<ViewStyle>;
}

function StepPreview({ step: { unit, excerpt, missNames, title } }: { step: NextStep }): ReactElement {
  const { isTablet, width } = useLayout();
  const tabletStaffSpace = width >= MIN_LARGE_TABLET_WIDTH ? 11 : 8.5;
  if (unit) return <UnitPreview unit={unit} />;
  if (excerpt) {
    const label = `The music of ${title}`;
    return (
      <ScorePreview
        score={excerpt}
        maxStaffSpace={isTablet ? tabletStaffSpace : undefined}
        accessibilityLabel={label}
      />
    );
  }
  return missNames ? <MissTiles names={missNames} /> : <IconWell icon="note" size={64} isRound />;
}

export function NextStepCard({ step, onStart, onOpenPlan, style }: NextStepCardProps): ReactElement {
  const { isTablet, isLargeText, fontScale, isLargePhoneText } = useLayout();
  const { label, title, detail, reason, progress, route } = step;
  const startAction =
    route.name === 'PieceDetail' ? { label: 'Open piece' } : ({ label: 'Start', icon: 'play' } as const);
  const preview = (
    <Card
      variant="score"
      accessibilityLabel={`Open ${title}`}
      onPress={onStart}
      style={[styles.preview, (isTablet || isLargeText) && styles.tallPreview]}
    >
      <StepPreview step={step} />
    </Card>
  );
  const footer = (
    <View style={styles.footer}>
      {progress && (
        <View style={[styles.progress, { flexBasis: MIN_PROGRESS_WIDTH * fontScale }]}>
          <AppText variant="caption" color={Colors.heroSecondaryText}>
            {progress.text}
          </AppText>
          <ProgressBar fraction={progress.fraction} isOnHero />
        </View>
      )}
      <View style={[styles.actions, !progress && styles.fill]}>
        {isTablet && route.name === 'CoachPlayer' && (
          <Button label="See plan" variant="heroSecondary" onPress={() => onOpenPlan(route.params.pieceId)} />
        )}
        <Button {...startAction} variant="hero" onPress={onStart} style={!progress && styles.fill} />
      </View>
    </View>
  );
  // With large text on a phone the preview goes last, so that the button is visible without scrolling.
  const isPreviewLast = isLargePhoneText;
  return (
    <HeroCard style={[isTablet ? styles.tabletCard : styles.card, style]}>
      <HeroHeading label={`Next step · ${label}`} title={title} detail={detail} />
      {!isPreviewLast && preview}
      {isTablet && reason !== undefined && <AppText color={Colors.inverseText}>{reason}</AppText>}
      {footer}
      {isPreviewLast && preview}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.md },
  tabletCard: { padding: Spacing.xl, gap: Spacing.lg },
  preview: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.control,
  },
  tallPreview: { minHeight: 180 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: Spacing.lg,
    rowGap: Spacing.md,
  },
  progress: { flexGrow: 1, gap: Spacing.xs },
  fill: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: Spacing.sm },
});
