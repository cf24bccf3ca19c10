import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ReportLayout } from '@/components/report/ReportLayout';
import { type ReportAction, SummaryCard } from '@/components/report/SummaryCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { buildResultMarks } from '@/engine/grading/resultMarks';
import type { RunGrade } from '@/types/grading';
import type { Exercise } from '@/types/path';

import { LetterTiles } from './LetterTiles';
import { OutcomeCountCard } from './OutcomeCountCard';
import { TileLegend } from './TileLegend';
import { describeKeyCounts, getTileAdvice } from './tileResultText';

interface TileResultViewProps {
  modeLabel: string;
  exercise: Exercise;
  grade: RunGrade;
  passScore: number;
  banner: ReactNode;
  /** Without it, trying again is the main action. */
  primaryAction?: ReportAction;
  onRetry(): void;
  onBack(): void;
}

const RETRY_LABEL = 'Try again';

/** The report of an exercise that has no notation. */
export function TileResultView(props: TileResultViewProps): ReactElement {
  const { modeLabel, exercise, grade, passScore, banner, primaryAction, onRetry, onBack } = props;
  const { isLargeText } = useLayout();
  const marks = useMemo(() => buildResultMarks(grade.passes), [grade]);
  return (
    <ReportLayout
      header={
        <ScreenHeader title={exercise.title} subtitle={modeLabel} onBack={onBack}>
          {primaryAction && <Button label={RETRY_LABEL} variant="secondary" onPress={onRetry} />}
        </ScreenHeader>
      }
      summary={
        <SummaryCard
          score={grade.overall}
          status={{ detail: describeKeyCounts(grade) }}
          advice={getTileAdvice(grade)}
          primaryAction={primaryAction ?? { label: RETRY_LABEL, icon: 'play', onPress: onRetry }}
          onDone={onBack}
          style={styles.summary}
        />
      }
      breakdown={<OutcomeCountCard grade={grade} passScore={passScore} />}
      isBreakdownSelected={false}
      banner={banner}
      music={
        <Card variant="score" style={[styles.card, isLargeText && styles.largeTextCard]}>
          <LetterTiles music={exercise} marks={marks} />
          <TileLegend grade={grade} />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  card: { flex: 1, gap: Spacing.sm },
  largeTextCard: { minHeight: 220 },
});
