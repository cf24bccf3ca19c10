import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TRAINERS_BY_ID } from '@/engine/trainers/catalog';
import { resolveProgress } from '@/engine/trainers/progress';
import { useRecord } from '@/hooks/storage/useRecord';

import { TrainerSession } from './TrainerSession';

export function TrainerScreen({ navigation, route }: StackScreenProps<'Trainer'>): ReactElement {
  const { trainerId, isReview = false } = route.params;
  const trainer = TRAINERS_BY_ID[trainerId];
  const { record, status, refetch } = useRecord({ name: 'trainerProgress', id: trainerId });

  if (record === undefined && status !== 'success') {
    return (
      <Screen header={<ScreenHeader title={trainer.title} onBack={navigation.goBack} />}>
        {status === 'error' ? (
          <LoadErrorState subject="Your progress" onRetry={refetch} />
        ) : (
          <LoadingState label="Opening your progress" />
        )}
      </Screen>
    );
  }
  return (
    <TrainerSession
      key={`${trainerId} ${isReview}`}
      trainer={trainer}
      initialProgress={resolveProgress(trainer, record)}
      isReview={isReview}
      onBack={navigation.goBack}
    />
  );
}
