import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { CLEAN_ROUNDS_PER_LEVEL } from '@/engine/trainers/progress';

export function formatCleanRounds(cleanRounds: number): string {
  return `${cleanRounds} of ${CLEAN_ROUNDS_PER_LEVEL} clean rounds`;
}

/** Decorative: the text or label beside it gives the count. */
export function CleanRoundPips({ cleanRounds }: { cleanRounds: number }): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: CLEAN_ROUNDS_PER_LEVEL }, (_, index) => (
        <View key={index} style={[styles.pip, index < cleanRounds && styles.filledPip]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: Spacing.xs },
  pip: { width: 16, height: 6, borderRadius: Radius.round, backgroundColor: Colors.track },
  filledPip: { backgroundColor: Colors.right },
});
