import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { PieceStatusView } from '@/components/piece/PieceStatusView';
import { PlanFailure } from '@/components/plan/PlanFailure';
import { PlanOffer } from '@/components/plan/PlanOffer';
import { PlanView } from '@/components/plan/PlanView';
import { LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { skipToPassage } from '@/engine/planning/planProgress';
import { createLoopAt } from '@/engine/playback/tools';
import { getWholeRange } from '@/engine/score/barRange';
import { describeStorageError } from '@/engine/store/StorageError';
import { usePlan } from '@/hooks/plan/usePlan';
import { usePlanUpdate } from '@/hooks/plan/usePlanUpdate';
import { usePieceScore } from '@/hooks/storage/usePieces';

export function PlanScreen({ navigation, route }: StackScreenProps<'Plan'>): ReactElement {
  const { pieceId } = route.params;
  const { clock } = useServices();
  const { showToast } = useToast();
  const { title, content, isSaving, retry, savePlan } = usePlan(pieceId);
  const { data: score } = usePieceScore(pieceId);
  const planUpdate = usePlanUpdate(pieceId);

  function skipTo(passageId: string): void {
    planUpdate.mutate((plan) => skipToPassage(plan, passageId), {
      onError: (error) => showToast(describeStorageError(error), 'error'),
    });
  }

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
        currentDate={clock.getDate()}
        isRegenerating={isSaving}
        onStart={(passageId) => navigation.navigate('CoachPlayer', { pieceId, passageId })}
        onSkipTo={skipTo}
        onRegenerate={() => savePlan('Plan rebuilt. Your passes are kept.')}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Practice plan" subtitle={title} onBack={navigation.goBack} />}>
      {content.status === 'loading' && <LoadingState label="Reading every bar" />}
      {content.status === 'read_failed' && <LoadErrorState subject="This plan" onRetry={retry} />}
      {content.status === 'draft' && (
        <PlanOffer
          draft={content.plan}
          score={content.score}
          renewalDate={content.renewalDate}
          isSaving={isSaving}
          onAccept={() => savePlan()}
        />
      )}
      {content.status === 'failed' && (
        <PlanFailure
          reason={content.failureReason}
          renewalDate={content.renewalDate}
          onPlayWithLoop={playWithLoop}
          onOpenLibrary={() => navigation.popTo('Tabs', { screen: 'Library' })}
        />
      )}
    </Screen>
  );
}
