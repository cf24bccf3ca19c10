import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { PieceStatusView } from '@/components/piece/PieceStatusView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { findPassage } from '@/engine/planning/planProgress';
import { usePieceDetail } from '@/hooks/piece/usePieceDetail';
import { useRecord } from '@/hooks/storage/useRecord';

import { CoachSession } from './CoachSession';

export function CoachPlayerScreen({ navigation, route }: StackScreenProps<'CoachPlayer'>): ReactElement {
  const { pieceId, passageId } = route.params;
  const detail = usePieceDetail(pieceId);
  const { record: plan, status, refetch } = useRecord({ name: 'plan', id: pieceId });
  const passage = plan && findPassage(plan, passageId);
  const openPlan = (): void => navigation.popTo('Plan', { pieceId });

  if (detail.status !== 'ready') {
    return (
      <PieceStatusView
        status={detail.status}
        title={detail.title}
        onRetry={detail.retry}
        onBack={navigation.goBack}
      />
    );
  }
  if (!detail.score || (status !== 'success' && !plan)) {
    const planStatus = status === 'error' ? 'read_failed' : 'loading';
    return (
      <PieceStatusView
        status={planStatus}
        title={detail.piece.title}
        onRetry={refetch}
        onBack={navigation.goBack}
      />
    );
  }
  if (!plan || !passage) {
    return (
      <Screen header={<ScreenHeader title={detail.piece.title} onBack={navigation.goBack} />}>
        <EmptyState
          icon="route"
          title="This passage has left the plan"
          message="Weak bars change with each graded run, and a rebuilt plan can have new passages."
        >
          <Button label="See plan" onPress={openPlan} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CoachSession
      key={`${pieceId} ${passageId}`}
      plan={plan}
      passage={passage}
      score={detail.score}
      onOpenPassage={(nextId) => navigation.setParams({ passageId: nextId })}
      onOpenPlan={openPlan}
      onBack={navigation.goBack}
    />
  );
}
