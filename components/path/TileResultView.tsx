import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type ReportAction, SummaryCard } from '@/components/report/SummaryCard';
import { MARK_COLORS } from '@/components/score/markShapes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { buildResultMarks } from '@/engine/grading/resultMarks';
import type { RunGrade } from '@/types/grading';
import type { Exercise } from '@/types/path';

import { LetterTiles } from './LetterTiles';
import { RESULT_ICONS } from './LetterTileView';
import { describeKeyCounts, getTileAdvice } from './tileResultText';

interface TileResultViewProps {
  modeLabel: string;
  exercise: Exercise;
  grade: RunGrade;
  banner: ReactNode;
  /** Without it, trying again is the main action. */
  primaryAction?: ReportAction;
  onRetry(): void;
  onBack(): void;
}

const RETRY_LABEL = 'Try again';
const LEGEND = [
  { result: 'right', label: 'Right' },
  { result: 'early', label: 'Early' },
  { result: 'late', label: 'Late' },
  { result: 'missed', label: 'Missed' },
] as const;

/** The report of an exercise that has no notation. */
export function TileResultView(props: TileResultViewProps): ReactElement {
  const { modeLabel, exercise, grade, banner, primaryAction, onRetry, onBack } = props;
  const { isTablet } = useLayout();
  const marks = useMemo(() => buildResultMarks(grade.passes), [grade]);
  const isTimed = grade.components.timing !== null;
  const legend = LEGEND.filter(({ result }) => isTimed || result === 'right' || result === 'missed');
  const gap = isTablet ? Spacing.lg : 10;
  const header = (
    <ScreenHeader title={exercise.title} subtitle={modeLabel} onBack={onBack}>
      {primaryAction && <Button label={RETRY_LABEL} variant="secondary" onPress={onRetry} />}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <View style={[styles.fill, { gap }, !isTablet && styles.row]}>
        <SummaryCard
          score={grade.overall}
          status={{ detail: describeKeyCounts(grade) }}
          advice={getTileAdvice(grade)}
          primaryAction={primaryAction ?? { label: RETRY_LABEL, icon: 'play', onPress: onRetry }}
          onDone={onBack}
          style={isTablet ? styles.topSummary : styles.sideSummary}
        />
        <ScrollView
          alwaysBounceVertical={false}
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={[styles.grow, { gap }]}
        >
          {banner}
          <Card variant="score" style={[styles.grow, { gap }]}>
            <View style={styles.tiles}>
              <LetterTiles music={exercise} marks={marks} />
            </View>
            <View style={styles.legend}>
              {legend.map(({ result, label }) => (
                <View key={result} style={styles.legendEntry}>
                  <Icon name={RESULT_ICONS[result]} size={16} color={MARK_COLORS[result]} />
                  <AppText variant="small" color={Colors.mutedText}>
                    {label}
                  </AppText>
                </View>
              ))}
            </View>
          </Card>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  tiles: { flexGrow: 1, minHeight: 132 },
  row: { flexDirection: 'row' },
  topSummary: { maxHeight: '45%', padding: Spacing.xl },
  sideSummary: { width: 236 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: Spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
