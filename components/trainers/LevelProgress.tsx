import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { countCleanRounds } from '@/engine/trainers/progress';
import type { Round } from '@/types/trainers';

import { CleanRoundPips, formatCleanRounds } from './CleanRoundPips';

/** The clean rounds of the round's level. */
export function LevelProgress({ round: { trainer, level, progress } }: { round: Round }): ReactElement {
  const cleanRounds = countCleanRounds(progress, level);
  return (
    <View style={styles.section}>
      <AppText variant="caption" color={Colors.mutedText}>
        {`Level ${level}: ${trainer.levels[level - 1].summary}`}
      </AppText>
      <View style={styles.row}>
        <CleanRoundPips cleanRounds={cleanRounds} />
        <AppText variant="bodyStrong">{formatCleanRounds(cleanRounds)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.sm },
});
