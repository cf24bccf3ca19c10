import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { findBetterSeries } from '@/engine/progress/gradeSeries';
import { describeConditions, describeTrend } from '@/engine/progress/progressText';
import type { GradeSeries } from '@/types/pieces';

import { Sparkline } from './Sparkline';

interface BestGradeCardProps {
  gradeSeries: GradeSeries[];
  style?: StyleProp<ViewStyle>;
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color={Colors.heroSecondaryText}>
      {text}
    </AppText>
  );
}

export function BestGradeCard({ gradeSeries, style }: BestGradeCardProps): ReactElement {
  const series = gradeSeries.at(0);
  if (!series) {
    return (
      <HeroCard style={[styles.card, style]}>
        <AppText variant="heading" color={Colors.inverseText}>
          Not graded yet
        </AppText>
        <Caption text="Play it through in Grade to set your first score." />
      </HeroCard>
    );
  }

  const betterSeries = findBetterSeries(gradeSeries);
  return (
    <HeroCard style={[styles.card, style]}>
      <View style={styles.row}>
        <View accessible style={styles.figures}>
          <Caption text="Best grade" />
          <AppText variant="figure" color={Colors.inverseText} style={styles.best}>
            {series.best}
          </AppText>
          <Caption text={describeTrend(series.trend)} />
        </View>
        {series.trend.length > 1 && <Sparkline scores={series.trend} />}
      </View>
      {betterSeries && (
        <AppText variant="smallStrong" color={Colors.heroAccent}>
          {`Best ${betterSeries.best} ${describeConditions(betterSeries.conditions, series.conditions)}`}
        </AppText>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: Spacing.xs, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', gap: Spacing.lg },
  figures: { flexShrink: 1 },
  best: { marginVertical: -2 },
});
