import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconWell } from '@/components/ui/IconWell';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { countRightAnswers, getItemCount } from '@/engine/trainers/round';
import type { Round } from '@/types/trainers';

/** One mark per item of the round, in order. */
export function ResultGrid({ round, size }: { round: Round; size: number }): ReactElement {
  const { results } = round;
  const rightCount = countRightAnswers(round);
  return (
    <View
      accessible
      role="img"
      aria-label={`${rightCount} right, ${results.length - rightCount} missed`}
      style={[styles.grid, { maxWidth: 10 * (size + Spacing.xs) }]}
    >
      {Array.from({ length: getItemCount(round) }, (_, index) =>
        index < results.length ? (
          <IconWell
            key={index}
            icon={results[index] ? 'check' : 'close'}
            tone={results[index] ? 'success' : 'danger'}
            size={size}
            isRound
          />
        ) : (
          <View key={index} style={[styles.pending, { width: size, height: size }]} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
  pending: { borderRadius: Radius.round, backgroundColor: Colors.neutralTint },
});
