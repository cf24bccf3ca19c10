import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { listMissedItems } from '@/engine/trainers/progress';
import type { Round } from '@/types/trainers';

/** The missed items that this round brings back. */
export function MissList({ round: { trainer, progress, level } }: { round: Round }): ReactElement {
  // In the order of asking, the list would tell which item is next.
  const names = [...new Set(listMissedItems(trainer, progress, level).map(({ name }) => name))].sort();
  return (
    <View style={styles.section}>
      <AppText variant="caption" color={Colors.mutedText}>
        Coming back
      </AppText>
      <View style={styles.pills}>
        {names.map((name) => (
          <Pill key={name} label={name} tone="danger" isLarge={name.length < 10} />
        ))}
        {names.length === 0 && <Pill label="No misses" tone="neutral" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
