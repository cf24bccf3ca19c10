import type { ReactElement } from 'react';

import { InputTabHeader } from '@/app/navigation/InputTabHeader';
import type { TabScreenProps } from '@/app/navigation/routes';
import { PracticeView } from '@/components/practice/PracticeView';
import { LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { DEFAULT_METRONOME_SETTINGS } from '@/engine/metronome/settings';
import { findDueReview } from '@/engine/trainers/review';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import { useRecord } from '@/hooks/storage/useRecord';
import { useAllTrainerProgress } from '@/hooks/trainers/useAllTrainerProgress';

/** Lower than the threshold of Today, so that a single miss can be reviewed. */
const MIN_REVIEW_MISS_COUNT = 1;

export function PracticeScreen({ navigation }: TabScreenProps<'Practice'>): ReactElement {
  const path = usePathSummary();
  const trainers = useAllTrainerProgress();
  const metronome = useRecord({ name: 'metronomeSettings' });

  function renderContent(): ReactElement {
    if (path.error || metronome.error || trainers.status === 'error') {
      const retryReads = (): void => [path, trainers, metronome].forEach((query) => query.refetch());
      return <LoadErrorState subject="Your progress" onRetry={retryReads} />;
    }
    if (!path.summary || trainers.status === 'pending' || metronome.status === 'pending') {
      return <LoadingState label="Opening your progress" />;
    }
    return (
      <PracticeView
        pathSummary={path.summary}
        metronomeSettings={metronome.record ?? DEFAULT_METRONOME_SETTINGS}
        progressRecords={trainers.progressRecords}
        review={findDueReview(trainers.progressRecords, MIN_REVIEW_MISS_COUNT)}
        onOpenPath={() => navigation.navigate('PathMap')}
        onOpenSightReading={() => navigation.navigate('SightReading')}
        onOpenMetronome={() => navigation.navigate('Metronome')}
        onOpenTrainer={(trainerId) => navigation.navigate('Trainer', { trainerId })}
        onOpenReview={(trainerId) => navigation.navigate('Trainer', { trainerId, isReview: true })}
      />
    );
  }

  return (
    <Screen isBesideRail isScrollable header={<InputTabHeader title="Practice" />}>
      {renderContent()}
    </Screen>
  );
}
