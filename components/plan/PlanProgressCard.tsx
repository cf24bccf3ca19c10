import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { describePlanProgress } from '@/engine/progress/progressText';
import type { PlanSummary } from '@/types/pieces';

export function PlanProgressCard({
  summary: { passedCount, passageCount },
}: {
  summary: PlanSummary;
}): ReactElement {
  const fraction = passedCount / passageCount;
  return (
    <HeroCard style={styles.card}>
      <AppText variant="figure" color={Colors.inverseText}>
        {`${Math.floor(fraction * 100)}%`}
      </AppText>
      <AppText color={Colors.heroSecondaryText}>{describePlanProgress(passedCount, passageCount)}</AppText>
      <ProgressBar fraction={fraction} isOnHero />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xs, marginBottom: Spacing.lg },
});
