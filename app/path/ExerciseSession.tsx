import type { ReactElement } from 'react';

import { PlayerSession } from '@/app/player/PlayerSession';
import { AttemptReport } from '@/app/report/AttemptReport';
import type { ResultNotice } from '@/components/path/pathText';
import { PlayerTiles } from '@/components/path/PlayerTiles';
import { ResultBanner } from '@/components/path/ResultBanner';
import { TileResultView } from '@/components/path/TileResultView';
import type { SessionModel } from '@/components/player/sessionModel';
import { SaveErrorBanner } from '@/components/report/ReportBanners';
import { createSaveAction } from '@/components/report/saveAction';
import type { ReportAction } from '@/components/report/SummaryCard';
import { useServices } from '@/context/ServicesContext';
import { type ExerciseRules, useExerciseResult } from '@/hooks/path/useExerciseResult';
import type { AttemptVerdict } from '@/types/path';
import type { ToolName } from '@/types/player';

interface ExerciseSessionProps extends ExerciseRules {
  modeLabel: string;
  /** Opens in wait mode and leaves the practice tools unlocked. */
  isPractice?: boolean;
  hasKeyLabels?: boolean;
  describeResult(verdict: AttemptVerdict, score: number): ResultNotice;
  /** `undefined` when the only next step is another attempt. */
  getNextAction(verdict: AttemptVerdict): ReportAction | undefined;
  onCalibrate(): void;
  onLeave(): void;
}

const PASS_LOCKED_TOOLS: ToolName[] = ['pacing', 'loop', 'hands', 'tempoPct'];
/** Tiles have no bars to loop, and show only the learner's hands. */
const TILE_LOCKED_TOOLS: ToolName[] = ['loop', 'hands', 'isAdaptive'];

/** A unit's or a chapter test's exercise in the Player, and then its result. */
export function ExerciseSession(props: ExerciseSessionProps): ReactElement {
  const { exercise, modeLabel, isPractice, hasKeyLabels, onLeave } = props;
  const { title, hint, pacing, hands, isNotated } = exercise;
  const { clock } = useServices();
  const { result, saveError, finishAttempt, retrySave, clearResult } = useExerciseResult(props);

  function renderTiles(session: SessionModel): ReactElement {
    return <PlayerTiles session={session} exercise={exercise} getClockTimeMs={clock.getTimeMs} />;
  }

  if (!result) {
    const practiceLockedTools = isNotated ? [] : TILE_LOCKED_TOOLS;
    return (
      <PlayerSession
        title={title}
        modeLabel={modeLabel}
        mode="coach"
        score={exercise.getScore()}
        initialTools={{ pacing: isPractice ? 'wait' : pacing, hands }}
        lockedTools={isPractice ? practiceLockedTools : PASS_LOCKED_TOOLS}
        hint={hint}
        hasKeyLabels={hasKeyLabels}
        renderMusic={isNotated ? undefined : renderTiles}
        onFinish={finishAttempt}
        onLeave={onLeave}
      />
    );
  }

  const { attempt, verdict } = result;
  const isPassed = verdict === 'passed';
  const reportProps = {
    modeLabel,
    banner: saveError ? (
      <SaveErrorBanner message={saveError} onRetry={retrySave} />
    ) : (
      <ResultBanner
        verdict={verdict}
        notice={props.describeResult(verdict, attempt.grade?.overall ?? 0)}
        steadyOffsetMs={attempt.grade?.steadyOffsetMs}
        onCalibrate={props.onCalibrate}
      />
    ),
    primaryAction: isPassed && saveError ? createSaveAction(retrySave) : props.getNextAction(verdict),
    onRetry: clearResult,
    onBack: onLeave,
  };
  return attempt.grade && !isNotated ? (
    <TileResultView {...reportProps} exercise={exercise} grade={attempt.grade} passScore={props.passScore} />
  ) : (
    <AttemptReport
      {...reportProps}
      primaryAction={reportProps.primaryAction ?? { label: 'Play again', icon: 'play', onPress: clearResult }}
      title={title}
      score={exercise.getScore()}
      attempt={attempt}
      hasSaveError={saveError !== undefined}
    />
  );
}
