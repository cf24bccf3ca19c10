import { type ReactElement, useMemo, useState } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { LevelPickerView } from '@/components/sightReading/LevelPickerView';
import { Button } from '@/components/ui/Button';
import { LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/context/ToastContext';
import { clampValue } from '@/engine/math/statistics';
import { generatePiece } from '@/engine/sightReading/generatePiece';
import { SIGHT_READING_LEVELS } from '@/engine/sightReading/levels';
import { describeStorageError } from '@/engine/store/StorageError';
import { useRecord } from '@/hooks/storage/useRecord';

/** At level 1, one piece for each hand. */
const EXAMPLE_SEEDS = [3, 4];

export function SightReadingScreen({ navigation }: StackScreenProps<'SightReading'>): ReactElement {
  const { showToast } = useToast();
  const { record, status, refetch, update } = useRecord({ name: 'sightReadingProgress' });
  const [selectedLevel, setSelectedLevel] = useState<number>();
  const level = selectedLevel ?? clampValue(Math.floor(record?.level ?? 1), 1, SIGHT_READING_LEVELS.length);
  const examples = useMemo(() => EXAMPLE_SEEDS.map((seed) => generatePiece(level, seed).score), [level]);

  function startPiece(): void {
    update(() => ({ level })).catch((error: unknown) =>
      showToast(`Your level was not saved. ${describeStorageError(error)}`, 'error'),
    );
    navigation.navigate('SightReadingPlayer', { level });
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title="Sight reading" subtitle="Four new bars every time" onBack={navigation.goBack}>
          {status === 'success' && <Button label="New piece" icon="play" onPress={startPiece} />}
        </ScreenHeader>
      }
    >
      {status === 'pending' && <LoadingState label="Opening sight reading" />}
      {status === 'error' && <LoadErrorState subject="Sight reading" onRetry={refetch} />}
      {status === 'success' && (
        <LevelPickerView level={level} examples={examples} onSelect={setSelectedLevel} />
      )}
    </Screen>
  );
}
