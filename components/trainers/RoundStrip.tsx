import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { listMissLabels } from '@/engine/trainers/reviewText';
import { getStreak } from '@/engine/trainers/round';
import type { Round } from '@/types/trainers';

/** The streak and the recurring misses on one line, which scrolls. */
export function RoundStrip({ round }: { round: Round }): ReactElement {
  const missLabels = listMissLabels(round);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Pill label={`Streak ${getStreak(round)}`} />
      {missLabels.length > 0 && (
        <AppText variant="small" color={Colors.mutedText}>
          Coming back
        </AppText>
      )}
      {missLabels.map((label) => (
        <Pill key={label} label={label} tone="danger" />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: Spacing.sm },
});
