import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Stepper } from '@/components/ui/Stepper';
import { Spacing } from '@/constants/layout';
import { clampValue } from '@/engine/math/statistics';
import type { InferredTempo } from '@/types/pieces';

import { useDialogAction } from './useDialogAction';

const MIN_BPM = 20;
const MAX_BPM = 240;
const LARGE_STEP_BPM = 10;

const SOURCE_TEXTS: Record<InferredTempo['source'], string> = {
  word: 'is a guess from the tempo marking',
  estimated: 'was estimated from the recording',
  default: 'is a guess, as the file gives no tempo',
};

interface TempoDialogProps {
  tempo: InferredTempo;
  onSave(bpm: number): Promise<void>;
  onClose(): void;
}

export function TempoDialog({ tempo, onSave, onClose }: TempoDialogProps): ReactElement {
  const [bpm, setBpm] = useState(tempo.bpm);
  const { isBusy, errorText, runAction } = useDialogAction(onClose);

  const changeBpm = (step: number): void => setBpm(clampValue(bpm + step, MIN_BPM, MAX_BPM));
  const saveBpm = (savedBpm: number): void => runAction(() => onSave(savedBpm));

  return (
    <Dialog
      isVisible
      icon="metronome"
      title="Full tempo"
      message={`${tempo.inferredBpm} bpm ${SOURCE_TEXTS[tempo.source]}. Grades are compared only with others at the same tempo.`}
      onClose={onClose}
      actions={
        <>
          {tempo.bpm !== tempo.inferredBpm && (
            <Button
              label={`Reset to ${tempo.inferredBpm}`}
              variant="text"
              onPress={() => saveBpm(tempo.inferredBpm)}
            />
          )}
          <Button label="Cancel" variant="text" onPress={onClose} />
          <Button label="Save" isBusy={isBusy} onPress={() => saveBpm(bpm)} />
        </>
      }
    >
      <View style={styles.controls}>
        <Button
          label={`−${LARGE_STEP_BPM}`}
          accessibilityLabel={`Decrease tempo by ${LARGE_STEP_BPM}`}
          variant="secondary"
          onPress={() => changeBpm(-LARGE_STEP_BPM)}
        />
        <Stepper
          label="tempo"
          valueText={`${bpm} bpm`}
          onDecrease={bpm > MIN_BPM ? () => changeBpm(-1) : undefined}
          onIncrease={bpm < MAX_BPM ? () => changeBpm(1) : undefined}
        />
        <Button
          label={`+${LARGE_STEP_BPM}`}
          accessibilityLabel={`Increase tempo by ${LARGE_STEP_BPM}`}
          variant="secondary"
          onPress={() => changeBpm(LARGE_STEP_BPM)}
        />
      </View>
      {errorText !== undefined && <Banner icon="alert" tone="danger" message={errorText} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: Spacing.sm },
});
