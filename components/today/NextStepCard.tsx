import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { UnitPreview } from '@/components/path/UnitPreview';
import { ScorePreview } from '@/components/score/ScorePreview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconWell } from '@/components/ui/IconWell';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import type { NextStep } from '@/types/activity';

import { HeroHeading } from './HeroHeading';

const MAX_MISS_COUNT = 8;

interface NextStepCardProps {
  step: NextStep;
  onStart(): void;
  style?: StyleProp<ViewStyle>;
}

function StepPicture({ step: { unit, excerpt, missNames, detail } }: { step: NextStep }): ReactElement {
  const { isTablet } = useLayout();
  if (unit) return <UnitPreview unit={unit} />;
  if (excerpt)
    return (
      <ScorePreview score={excerpt} maxStaffSpace={isTablet ? 8.5 : undefined} accessibilityLabel={detail} />
    );
  if (!missNames) return <IconWell icon="route" size={64} isRound />;
  return (
    <View style={styles.misses}>
      {missNames.slice(0, MAX_MISS_COUNT).map((name, index) => (
        <Pill key={index} label={name} isLarge />
      ))}
    </View>
  );
}

export function NextStepCard({ step, onStart, style }: NextStepCardProps): ReactElement {
  const { isTablet, isLargeText } = useLayout();
  const { label, title, detail, progress } = step;
  const picture = (
    <Card variant="score" accessibilityLabel={`Open ${title}`} onPress={onStart} style={styles.picture}>
      <StepPicture step={step} />
    </Card>
  );
  const footer = (
    <View style={styles.footer}>
      <View style={styles.progress}>
        {progress && (
          <>
            <AppText variant="caption" color={Colors.heroSecondaryText}>
              {progress.text}
            </AppText>
            <ProgressBar fraction={progress.fraction} isOnHero />
          </>
        )}
      </View>
      <Button label="Start" icon="play" variant="hero" onPress={onStart} />
    </View>
  );
  // Enlarged text would push the button off a phone's first screen, so the picture goes below it.
  const isPictureLast = isLargeText && !isTablet;
  return (
    <HeroCard style={[isTablet ? styles.tabletCard : styles.card, style]}>
      <HeroHeading label={`Next step · ${label}`} title={title} detail={detail} />
      {!isPictureLast && picture}
      {footer}
      {isPictureLast && picture}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.md },
  tabletCard: { padding: Spacing.xl, gap: Spacing.xl },
  picture: {
    flexGrow: 1,
    minHeight: 110,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.control,
  },
  misses: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: Spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
  progress: { flex: 1, gap: Spacing.xs },
});
