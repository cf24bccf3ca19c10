import { type ReactElement, useMemo } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ReportPlaceholder } from '@/components/report/ReportPlaceholder';
import { useSubmittedRuns } from '@/context/RunContext';
import { usePassageScore } from '@/hooks/plan/usePassageScore';
import { usePieceScore } from '@/hooks/storage/usePieces';
import { useStoredRun } from '@/hooks/storage/useRuns';
import type { PracticeMode } from '@/types/player';
import type { Score } from '@/types/score';

import { AttemptReport } from './AttemptReport';
import { GradedReport, type ReportProps } from './GradedReport';

type ScreenProps = StackScreenProps<'Report'>;

const MODE_LABELS: Record<PracticeMode, string> = { play: 'Play', coach: 'Coach', grade: 'Grade' };

function getReportProps(
  { navigation, route }: ScreenProps,
  score: Score,
  mode: PracticeMode,
  passageId?: string,
): ReportProps {
  const { pieceId } = route.params;
  return {
    title: score.title,
    modeLabel: MODE_LABELS[mode],
    score,
    onLoop: (loop, tempoPct) => navigation.push('Player', { pieceId, mode: 'play', loop, tempoPct }),
    onRetry() {
      if (mode === 'grade') navigation.replace('Player', { pieceId, mode });
      else if (passageId) navigation.replace('CoachPlayer', { pieceId, passageId });
      else navigation.replace('Plan', { pieceId });
    },
    onBack: navigation.goBack,
  };
}

/** A run that has just ended is shown from memory, and an earlier one from storage. */
export function ReportScreen(props: ScreenProps): ReactElement {
  const { pieceId, runId } = props.route.params;
  const { submittedRuns } = useSubmittedRuns();
  // Coach shows its own report when an attempt ends, so a Coach run is opened here only once it is stored.
  const submittedRun = submittedRuns.find(({ id, mode }) => id === runId && mode !== 'coach');
  const { data: score, isError, refetch } = usePieceScore(pieceId);
  if (!score) {
    return (
      <ReportPlaceholder
        status={isError ? 'failed' : 'loading'}
        onReload={refetch}
        onBack={props.navigation.goBack}
      />
    );
  }
  if (!submittedRun) return <StoredReport key={runId} {...props} score={score} />;
  const { attempt, mode } = submittedRun;
  return (
    <AttemptReport key={runId} {...getReportProps(props, score, mode)} attempt={attempt} runId={runId} />
  );
}

function StoredReport({ score, ...props }: ScreenProps & { score: Score }): ReactElement {
  const { pieceId, runId } = props.route.params;
  const { data, isPending, isError, refetch } = useStoredRun(pieceId, runId);
  const playedScore = usePassageScore(pieceId, score, data?.session?.passageId);
  const run = useMemo(
    () => data && { grade: data.grade, events: data.events, tempoPct: data.session?.tempoPct ?? 100 },
    [data],
  );
  if (data && run) {
    return (
      <GradedReport
        {...getReportProps(props, playedScore, data.run.mode, data.session?.passageId)}
        run={run}
        storedRun={data.run}
      />
    );
  }
  const settledStatus = isError ? 'failed' : 'missing';
  return (
    <ReportPlaceholder
      title={score.title}
      status={isPending ? 'loading' : settledStatus}
      onReload={refetch}
      onBack={props.navigation.goBack}
    />
  );
}
