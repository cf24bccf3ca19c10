import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { countOutcomes, isTimedRun } from '@/engine/grading/runOutcomes';
import type { NoteOutcome, RunGrade } from '@/types/grading';

import { OUTCOME_STYLES } from './outcomeStyles';

interface OutcomeCountCardProps {
  grade: RunGrade;
  passScore: number;
}

const TIMED_OUTCOMES: NoteOutcome[] = ['right', 'early', 'late', 'missed', 'wrong'];
const UNTIMED_OUTCOMES: NoteOutcome[] = ['right', 'missed', 'wrong'];

/** Replaces the breakdown for a learner who has not met its components yet. */
export function OutcomeCountCard({ grade, passScore }: OutcomeCountCardProps): ReactElement {
  const outcomes = isTimedRun(grade) ? TIMED_OUTCOMES : UNTIMED_OUTCOMES;
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} tabIndex={0} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="section">
          Your notes
        </AppText>
        {outcomes.map((outcome, index) => {
          const { label, icon, color } = OUTCOME_STYLES[outcome];
          return (
            <ListRow
              key={outcome}
              title={label}
              leading={<Icon name={icon} color={color} />}
              trailing={<AppText variant="section">{countOutcomes(grade, outcome)}</AppText>}
              hasDivider={index > 0}
              style={styles.row}
            />
          );
        })}
        <ListRow
          title="Score to pass"
          leading={<Icon name="award" color={Colors.primary} />}
          trailing={<AppText variant="section">{passScore}</AppText>}
          hasDivider
          style={styles.row}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: { flexGrow: 1, padding: Spacing.lg, paddingBottom: Spacing.xs },
  row: { flexGrow: 1, minHeight: 44 },
});
