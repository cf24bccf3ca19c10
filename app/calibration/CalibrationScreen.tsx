import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CalibrationView } from '@/components/calibration/CalibrationView';
import { useDevice } from '@/context/DeviceContext';
import { useInput } from '@/context/InputContext';
import { useSettings } from '@/context/SettingsContext';
import { useCalibration } from '@/hooks/calibration/useCalibration';

export function CalibrationScreen({ navigation }: StackScreenProps<'Calibration'>): ReactElement {
  const { inputId } = useInput();
  // An attempt belongs to one input, so a change of input discards it.
  return <InputCalibration key={inputId} onBack={navigation.goBack} />;
}

function InputCalibration({ onBack }: { onBack(): void }): ReactElement {
  const { device } = useDevice();
  const { inputId, profile, pressScreenKey, releaseScreenKey } = useInput();
  const { updateInputProfile } = useSettings();
  const { isRunning, playedBeatIndexes, result, startAttempt, stopAttempt } = useCalibration();
  return (
    <CalibrationView
      deviceName={device?.name}
      profile={profile}
      isRunning={isRunning}
      playedBeatIndexes={playedBeatIndexes}
      result={result}
      onStart={startAttempt}
      onStop={stopAttempt}
      onChangeProfile={(changes) => updateInputProfile(inputId, changes)}
      onKeyDown={pressScreenKey}
      onKeyUp={releaseScreenKey}
      onBack={onBack}
    />
  );
}
