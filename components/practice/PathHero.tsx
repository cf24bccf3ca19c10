import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnitPreview } from '@/components/path/UnitPreview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconWell } from '@/components/ui/IconWell';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { PathSummary } from '@/types/path';

interface PathHeroProps {
  summary: PathSummary;
  onOpen(): void;
}

export function PathHero({ summary, onOpen }: PathHeroProps): ReactElement {
  const { isTablet, isTallTablet, isPortrait, isLargeText } = useLayout();
  const { currentUnit, unitCount, passedCount } = summary;
  const hasFigure = isTablet && !isPortrait && !isLargeText;
  const position = currentUnit
    ? `Unit ${currentUnit.id} of ${unitCount}`
    : `${passedCount} of ${unitCount} units passed`;
  return (
    <HeroCard style={[styles.card, isTallTablet && styles.tabletCard]}>
      <Pill label="Beginner path" tone="hero" style={styles.pill} />
      {hasFigure && !currentUnit && (
        <View style={styles.award}>
          <IconWell icon="award" tone="hero" size={128} isRound />
        </View>
      )}
      {hasFigure && currentUnit && (
        <Card variant="score" style={styles.preview}>
          <UnitPreview unit={currentUnit} />
        </Card>
      )}
      <View>
        <AppText
          variant={isTallTablet ? 'title' : 'section'}
          color={Colors.inverseText}
          numberOfLines={isTallTablet || isLargeText ? 3 : 1}
        >
          {currentUnit?.title ?? 'Path finished'}
        </AppText>
        <AppText variant="caption" color={Colors.heroSecondaryText}>
          {isTallTablet && currentUnit ? `${position} · ${currentUnit.chapterTitle}` : position}
        </AppText>
        {isTallTablet && currentUnit && (
          <AppText color={Colors.inverseText} style={styles.summary}>
            {currentUnit.summary}
          </AppText>
        )}
        <ProgressBar fraction={passedCount / unitCount} isOnHero style={styles.progress} />
        <Button label="Open path" variant="hero" onPress={onOpen} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: Spacing.xs, padding: Spacing.md },
  tabletCard: { gap: Spacing.lg, padding: 20 },
  pill: { alignSelf: 'flex-start' },
  award: { alignItems: 'center' },
  preview: { flexGrow: 1, minHeight: 130, maxHeight: 220, marginVertical: Spacing.xs },
  summary: { marginVertical: Spacing.sm },
  progress: { marginTop: Spacing.xs, marginBottom: Spacing.md },
});
