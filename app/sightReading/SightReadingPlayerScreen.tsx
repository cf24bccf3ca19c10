import { type ComponentProps, type ReactElement, useState } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { PlayerSession } from '@/app/player/PlayerSession';
import { AttemptReport } from '@/app/report/AttemptReport';
import { useKeysWidth } from '@/components/keyboard/useKeysWidth';
import { PreviewView } from '@/components/sightReading/PreviewView';
import { useInput } from '@/context/InputContext';
import { useServices } from '@/context/ServicesContext';
import { GOOD_SCORE } from '@/engine/grading/scoreBands';
import { generatePiece } from '@/engine/sightReading/generatePiece';
import { usePreviewCountdown } from '@/hooks/sightReading/usePreviewCountdown';
import { usePlayingTimeSaver } from '@/hooks/storage/usePlayingTimeSaver';
import type { Attempt, ToolName } from '@/types/player';
import type { SightReadingPiece } from '@/types/sightReading';

type Stage = { name: 'preview' | 'playing' } | { name: 'report'; attempt: Attempt };

const PREVIEW_SECONDS = 20;
const MODE_LABEL = 'Sight reading';
const LOCKED_TOOLS: ToolName[] = ['pacing', 'loop', 'isAdaptive', 'hands'];

function TimedPreview(
  props: Omit<ComponentProps<typeof PreviewView>, 'remainingSeconds' | 'durationSeconds'>,
): ReactElement {
  const remainingSeconds = usePreviewCountdown(PREVIEW_SECONDS, props.onStart);
  return <PreviewView {...props} remainingSeconds={remainingSeconds} durationSeconds={PREVIEW_SECONDS} />;
}

export function SightReadingPlayerScreen({
  navigation,
  route,
}: StackScreenProps<'SightReadingPlayer'>): ReactElement {
  const { level } = route.params;
  const { clock, haptics } = useServices();
  const screenKeysWidth = useKeysWidth();
  const keyboardWidth = useInput().inputKind === 'screen' ? screenKeysWidth : Infinity;
  const addPlayingTime = usePlayingTimeSaver();
  const createPiece = (): SightReadingPiece => generatePiece(level, clock.getDate().getTime(), keyboardWidth);
  const [piece, setPiece] = useState(createPiece);
  const [stage, setStage] = useState<Stage>({ name: 'preview' });
  const { score, hands } = piece;
  const startPlaying = (): void => setStage({ name: 'playing' });

  function finishAttempt(attempt: Attempt): void {
    setStage({ name: 'report', attempt });
    addPlayingTime(attempt.playingMs);
    if (attempt.isComplete && (attempt.grade?.overall ?? 0) >= GOOD_SCORE) haptics.notifySuccess();
  }

  function previewNewPiece(): void {
    setPiece(createPiece());
    setStage({ name: 'preview' });
  }

  switch (stage.name) {
    case 'preview':
      return <TimedPreview level={level} piece={piece} onStart={startPlaying} onBack={navigation.goBack} />;
    case 'playing':
      return (
        <PlayerSession
          title={score.title}
          modeLabel={MODE_LABEL}
          mode="coach"
          score={score}
          initialTools={{ hands }}
          lockedTools={LOCKED_TOOLS}
          hasKeyHints={false}
          hint="Keep going, even after a slip."
          onFinish={finishAttempt}
          onLeave={navigation.goBack}
        />
      );
    case 'report':
      return (
        <AttemptReport
          title={score.title}
          modeLabel={MODE_LABEL}
          score={score}
          attempt={stage.attempt}
          primaryAction={{ label: 'New piece', icon: 'play', onPress: previewNewPiece }}
          onRetry={startPlaying}
          onBack={navigation.goBack}
        />
      );
  }
}
