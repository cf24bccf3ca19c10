import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { listMissedItems } from '@/engine/trainers/progress';
import type { Round } from '@/types/trainers';

/** The missed items that this round brings back. */
export function MissList({ round }: { round: Round }): ReactElement {
  const { trainer, progress, level, item, itemIndex, results } = round;
  // A name is an answer, so it is withheld while it is being asked for.
  const askedName = results.length === itemIndex ? item?.name : undefined;
  // In the order of asking, the list would tell which item is next.
  const names = [...new Set(listMissedItems(trainer, progress, level).map(({ name }) => name))].sort();
  return (
    <View style={styles.section}>
      <AppText variant="caption" color={Colors.mutedText}>
        Coming back
      </AppText>
      <View style={styles.pills}>
        {names.map((name) => (
          <Pill key={name} label={name === askedName ? '?' : name} tone="danger" isLarge={name.length < 10} />
        ))}
        {names.length === 0 && <Pill label="Nothing" tone="neutral" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
