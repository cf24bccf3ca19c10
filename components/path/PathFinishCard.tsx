import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconWell } from '@/components/ui/IconWell';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { PathSummary, PathUnit } from '@/types/path';

import { UnitPreview } from './UnitPreview';

interface PathFinishCardProps {
  summary: PathSummary;
  lastUnit: PathUnit;
  onOpenLibrary(): void;
  onOpenSightReading(): void;
}

function describeFinish({ passedCount, unitCount }: PathSummary): string {
  const progressText =
    passedCount === unitCount
      ? `From middle C to a minuet with both hands, you have passed all ${unitCount} units.`
      : 'The units that you skipped stay open whenever you want them.';
  return `${progressText} Now choose a piece that you love, and Coach will plan your practice.`;
}

export function PathFinishCard({
  summary,
  lastUnit,
  onOpenLibrary,
  onOpenSightReading,
}: PathFinishCardProps): ReactElement {
  const { isTablet, isTallTablet, isLargeText, isLargePhoneText } = useLayout();
  // With large text on a phone the card scrolls, so the actions come before the message.
  const isCompact = isLargePhoneText;
  const message = (
    <AppText color={Colors.heroSecondaryText} isCentered style={!isLargeText && styles.message}>
      {describeFinish(summary)}
    </AppText>
  );
  return (
    <HeroCard style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        {!isCompact && <IconWell icon="award" tone="hero" size={isTablet ? 112 : 56} isRound />}
        <AppText
          role="heading"
          variant={isTablet ? 'figure' : isCompact ? 'section' : 'title'}
          color={Colors.inverseText}
          isCentered
        >
          You have finished the path
        </AppText>
        {!isCompact && message}
        {isTallTablet && !isLargeText && (
          <Card variant="score" style={styles.preview}>
            <UnitPreview unit={lastUnit} />
          </Card>
        )}
        <View style={styles.actions}>
          <Button label="Choose a piece" icon="library" variant="hero" onPress={onOpenLibrary} />
          <Button label="Sight reading" icon="eye" variant="heroSecondary" onPress={onOpenSightReading} />
        </View>
        {isCompact && message}
      </ScrollView>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    padding: Spacing.md,
  },
  tabletContent: { padding: Spacing.xl },
  preview: { alignSelf: 'stretch', height: 220, marginVertical: Spacing.xl },
  message: { maxWidth: 500 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
    marginTop: Spacing.sm,
  },
});
