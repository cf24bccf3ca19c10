import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { PATH_TITLE, PathMapView } from '@/components/path/PathMapView';
import { LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PATH_CHAPTERS } from '@/content/path';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { skipToUnit } from '@/engine/path/progress';
import { describeStorageError } from '@/engine/store/StorageError';
import { usePathSummary } from '@/hooks/path/usePathSummary';

export function PathMapScreen({ navigation }: StackScreenProps<'PathMap'>): ReactElement {
  const { storage } = useServices();
  const { showToast } = useToast();
  const { summary, progress, error, refetch } = usePathSummary();

  function openUnit(unitId: number): void {
    navigation.navigate('Unit', { unitId });
  }

  function skipTo(unitId: number): void {
    storage
      .updateRecord({ name: 'pathProgress' }, (current) => skipToUnit(current, unitId))
      .then(
        () => openUnit(unitId),
        (saveError: unknown) => showToast(describeStorageError(saveError), 'error'),
      );
  }

  if (!summary) {
    return (
      <Screen header={<ScreenHeader title={PATH_TITLE} onBack={navigation.goBack} />}>
        {error ? (
          <LoadErrorState subject="Your path" onRetry={refetch} />
        ) : (
          <LoadingState label="Opening your path" />
        )}
      </Screen>
    );
  }
  return (
    <PathMapView
      // Moves the map on when the learner reaches another chapter or the finish.
      key={summary.currentUnit?.chapterIndex ?? 'finished'}
      chapters={PATH_CHAPTERS}
      progress={progress}
      summary={summary}
      onOpenUnit={openUnit}
      onSkipTo={skipTo}
      onTestOut={(chapterIndex) => navigation.navigate('ChapterTest', { chapterIndex })}
      onOpenLibrary={() => navigation.popTo('Tabs', { screen: 'Library' })}
      onOpenSightReading={() => navigation.navigate('SightReading')}
      onBack={navigation.goBack}
    />
  );
}
