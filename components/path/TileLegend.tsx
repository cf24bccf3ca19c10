import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { countOutcomes } from '@/engine/grading/runOutcomes';
import type { NoteOutcome, RunGrade } from '@/types/grading';

import { OUTCOME_STYLES } from './outcomeStyles';
import { WrongKeyBadge } from './WrongKeyBadge';

const OUTCOMES: NoteOutcome[] = ['right', 'early', 'late', 'missed', 'wrong'];

/** Explains the marks that occur on the tiles of `grade`, unless every note was right. */
export function TileLegend({ grade }: { grade: RunGrade }): ReactElement | null {
  const outcomes = OUTCOMES.filter((outcome) => countOutcomes(grade, outcome) > 0);
  if (outcomes.every((outcome) => outcome === 'right')) return null;
  return (
    <View style={styles.legend}>
      {outcomes.map((outcome) => {
        const { label, icon, color } = OUTCOME_STYLES[outcome];
        return (
          <View key={outcome} style={styles.entry}>
            {outcome === 'wrong' ? <WrongKeyBadge letter="" /> : <Icon name={icon} size={16} color={color} />}
            <AppText variant="small" color={Colors.mutedText}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: Spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
