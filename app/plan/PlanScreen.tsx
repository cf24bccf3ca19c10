import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { PieceStatusView } from '@/components/piece/PieceStatusView';
import { PlanDraftView } from '@/components/plan/PlanDraftView';
import { PlanFailure } from '@/components/plan/PlanFailure';
import { PlanView } from '@/components/plan/PlanView';
import { LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDevice } from '@/context/DeviceContext';
import { createLoopAt } from '@/engine/playback/tools';
import { getWholeRange } from '@/engine/score/barRange';
import { usePassageSkip } from '@/hooks/plan/usePassageSkip';
import { usePlan } from '@/hooks/plan/usePlan';
import { usePieceScore } from '@/hooks/storage/usePieces';
import { useCurrentHour } from '@/hooks/useCurrentHour';

export function PlanScreen({ navigation, route }: StackScreenProps<'Plan'>): ReactElement {
  const { pieceId } = route.params;
  const currentDate = useCurrentHour();
  const isKeyboardConnected = useDevice().device !== undefined;
  const { title, content, isSaving, retry, savePlan } = usePlan(pieceId);
  const { data: score } = usePieceScore(pieceId);
  const skipToPassage = usePassageSkip(pieceId);

  function playWithLoop(): void {
    navigation.replace('Player', {
      pieceId,
      mode: 'play',
      loop: score && createLoopAt(0, getWholeRange(score)),
    });
  }

  if (content.status === 'not_found') {
    return (
      <PieceStatusView status="not_found" title="Practice plan" onRetry={retry} onBack={navigation.goBack} />
    );
  }
  if (content.status === 'ready') {
    return (
      <PlanView
        plan={content.plan}
        score={content.score}
        currentDate={currentDate}
        isKeyboardConnected={isKeyboardConnected}
        isRegenerating={isSaving}
        onStart={(passageId) => navigation.navigate('CoachPlayer', { pieceId, passageId })}
        onSkipTo={skipToPassage}
        onPlayPiece={(mode) => navigation.navigate('Player', { pieceId, mode })}
        onRegenerate={() => savePlan('Plan rebuilt. Your passes are kept.')}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      isBottomFlush={content.status === 'draft'}
      header={<ScreenHeader title="Practice plan" subtitle={title} onBack={navigation.goBack} />}
    >
      {content.status === 'loading' && <LoadingState label="Reading every bar" />}
      {content.status === 'read_failed' && <LoadErrorState subject="This plan" onRetry={retry} />}
      {content.status === 'draft' && (
        <PlanDraftView
          draft={content.plan}
          score={content.score}
          isLocked={content.isLocked}
          renewalDate={content.renewalDate}
          isSaving={isSaving}
          onSave={() => savePlan()}
          onPlayWithLoop={playWithLoop}
        />
      )}
      {content.status === 'failed' && (
        <PlanFailure
          reason={content.failureReason}
          onPlayWithLoop={playWithLoop}
          onOpenLibrary={() => navigation.popTo('Tabs', { screen: 'Library' })}
        />
      )}
    </Screen>
  );
}
