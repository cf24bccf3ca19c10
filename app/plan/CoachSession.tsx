import { type ReactElement, useMemo, useState } from 'react';

import { PlayerSession } from '@/app/player/PlayerSession';
import { AttemptReport } from '@/app/report/AttemptReport';
import { ResultBanner } from '@/components/plan/ResultBanner';
import { SaveErrorBanner } from '@/components/report/ReportBanners';
import { createSaveAction } from '@/components/report/saveAction';
import type { ReportAction } from '@/components/report/SummaryCard';
import { getExerciseHands, getExerciseMusic, getExerciseRange } from '@/engine/planning/exercises';
import { listUnmetConditions } from '@/engine/planning/passRules';
import { getRetryTools } from '@/engine/planning/retryTools';
import { describePassageJob } from '@/engine/progress/progressText';
import { capitalizeText } from '@/engine/text/capitalizeText';
import { usePassageResult } from '@/hooks/plan/usePassageResult';
import { usePassageSkip } from '@/hooks/plan/usePassageSkip';
import type { Passage, Plan } from '@/types/plan';
import type { PlayerTools } from '@/types/player';
import type { Score } from '@/types/score';

interface CoachSessionProps {
  plan: Plan;
  passage: Passage;
  score: Score;
  onOpenPassage(passageId: string): void;
  onOpenPlan(): void;
  onBack(): void;
}

/** The Player for one passage, and then the report of each attempt at it. */
export function CoachSession({
  plan,
  passage,
  score,
  onOpenPassage,
  onOpenPlan,
  onBack,
}: CoachSessionProps): ReactElement {
  // The passage's record changes with each result, but its exercise does not.
  const [exercise] = useState(passage);
  const music = useMemo(() => getExerciseMusic(score, exercise), [score, exercise]);
  const [toolOverrides, setToolOverrides] = useState<Partial<PlayerTools>>();
  const { result, saveError, finishAttempt, clearResult, retrySave } = usePassageResult(
    plan,
    passage,
    score.bars,
  );

  const skipToPassage = usePassageSkip(plan.pieceId);

  function startAttempt(tools?: Partial<PlayerTools>): void {
    setToolOverrides(tools);
    clearResult();
  }

  if (!result) {
    return (
      <PlayerSession
        title={score.title}
        modeLabel="Coach"
        mode="coach"
        score={music}
        barRange={exercise.scope === 'whole_piece' ? undefined : getExerciseRange(exercise)}
        initialTools={{ hands: getExerciseHands(exercise), tempoPct: exercise.tempoPct, ...toolOverrides }}
        hint={
          exercise.job === 'hands_separate'
            ? `${capitalizeText(describePassageJob(exercise))}. ${exercise.reason}`
            : exercise.reason
        }
        onFinish={finishAttempt}
        onLeave={onBack}
      />
    );
  }

  const { attempt, runId, isPassed, nextPassage } = result;
  const passAction: ReportAction = nextPassage
    ? { label: 'Next passage', icon: 'play', onPress: () => onOpenPassage(nextPassage.id) }
    : { label: 'See plan', icon: 'route', onPress: onOpenPlan };

  function skipPassage({ id }: Passage): void {
    skipToPassage(id);
    onOpenPassage(id);
  }

  const banner = saveError ? (
    <SaveErrorBanner message={saveError} onRetry={retrySave} />
  ) : (
    <ResultBanner
      {...result}
      passage={passage}
      bars={score.bars}
      onSkip={nextPassage && passage.status !== 'passed' ? () => skipPassage(nextPassage) : undefined}
    />
  );
  // The report's own action, which loops the worst bars, applies after a counted attempt that has some.
  const isLoopSuggested = attempt.grade?.practiceRange && listUnmetConditions(passage, attempt).length === 0;
  const retryAction: ReportAction | undefined = isLoopSuggested
    ? undefined
    : { label: 'Play the passage', icon: 'restart', onPress: startAttempt };

  return (
    <AttemptReport
      title={score.title}
      modeLabel="Coach"
      score={music}
      attempt={attempt}
      // While the plan is unsaved its own banner shows, and retries the run as well.
      runId={saveError ? undefined : runId}
      banner={banner}
      hasSaveError={Boolean(saveError)}
      primaryAction={isPassed ? (saveError ? createSaveAction(retrySave) : passAction) : retryAction}
      onLoop={(loop, tempoPct) => startAttempt({ loop, tempoPct })}
      onRetry={() => startAttempt(getRetryTools(attempt))}
      onBack={onBack}
    />
  );
}
