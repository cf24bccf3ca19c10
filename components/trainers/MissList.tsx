import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { listMissLabels } from '@/engine/trainers/reviewText';
import type { Round } from '@/types/trainers';

/** A longer label takes the small pill. */
const MAX_LARGE_LABEL_LENGTH = 9;

/** The missed items that this round brings back. */
export function MissList({ round }: { round: Round }): ReactElement {
  const labels = listMissLabels(round);
  return (
    <View style={styles.section}>
      <AppText variant="caption" color={Colors.mutedText}>
        Coming back
      </AppText>
      <View style={styles.pills}>
        {labels.map((label) => (
          <Pill key={label} label={label} tone="danger" isLarge={label.length <= MAX_LARGE_LABEL_LENGTH} />
        ))}
        {labels.length === 0 && <Pill label="Nothing" tone="neutral" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
