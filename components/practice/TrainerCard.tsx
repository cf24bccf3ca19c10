import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CleanRoundPips, formatCleanRounds } from '@/components/trainers/CleanRoundPips';
import { TRAINER_ICONS } from '@/components/trainers/trainerIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { TRAINERS_BY_ID } from '@/engine/trainers/catalog';
import type { TrainerProgress } from '@/types/trainers';

interface TrainerCardProps {
  progress: TrainerProgress;
  onPress(): void;
}

export function TrainerCard({
  progress: { trainerId, level, cleanRounds },
  onPress,
}: TrainerCardProps): ReactElement {
  const { isTallTablet, isNarrow } = useLayout();
  const { title, summary, levels } = TRAINERS_BY_ID[trainerId];
  const label = `${title}, level ${level}, ${formatCleanRounds(cleanRounds)}`;
  const iconWell = <IconWell icon={TRAINER_ICONS[trainerId]} size={isNarrow ? 32 : 40} />;
  const levelRow = (
    <View style={styles.levelRow}>
      <AppText
        variant={isTallTablet ? 'captionStrong' : 'caption'}
        color={isTallTablet ? Colors.text : Colors.mutedText}
      >
        {isTallTablet ? `Level ${level} of ${levels.length}` : `Level ${level}`}
      </AppText>
      <CleanRoundPips cleanRounds={cleanRounds} />
    </View>
  );

  if (!isTallTablet) {
    return (
      <Card onPress={onPress} accessibilityLabel={label} style={[styles.row, styles.phoneCard]}>
        {iconWell}
        <View style={styles.text}>
          <AppText variant={isNarrow ? 'bodyStrong' : 'label'}>{title}</AppText>
          {levelRow}
        </View>
      </Card>
    );
  }
  return (
    <Card onPress={onPress} accessibilityLabel={label} style={styles.tabletCard}>
      <View style={styles.row}>
        {iconWell}
        <View style={styles.text}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color={Colors.mutedText}>
            {summary}
          </AppText>
        </View>
      </View>
      <View style={styles.levelSection}>
        {levelRow}
        <AppText variant="caption" color={Colors.mutedText}>
          {levels[level - 1].summary}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  phoneCard: { flex: 1, paddingHorizontal: 10, paddingVertical: Spacing.sm, borderRadius: Radius.row },
  tabletCard: { flex: 1, justifyContent: 'space-between', gap: Spacing.md, padding: Spacing.lg },
  text: { flex: 1 },
  levelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  levelSection: { gap: 2, paddingTop: Spacing.md, borderTopWidth: 1, borderTopColor: Colors.border },
});
