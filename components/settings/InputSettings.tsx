import type { ReactElement } from 'react';

import { formatLatency } from '@/components/calibration/calibrationText';
import { Stepper } from '@/components/ui/Stepper';
import type { InputCapabilities } from '@/types/input';
import type { MidiDevice } from '@/types/midi';
import type { InputProfile, KeyCount } from '@/types/settings';

import { SettingsRow, SettingsSection, ToggleRow } from './SettingsSection';

const KEY_COUNTS: readonly KeyCount[] = [25, 37, 49, 61, 76, 88];

export interface InputSettingsProps {
  device: MidiDevice | undefined;
  profile: InputProfile;
  capabilities: InputCapabilities;
  onProfileChange(changes: InputProfile): void;
  onOpenInput(): void;
  onOpenCalibration(): void;
}

function describeLatency(latencyMs: number | undefined): string {
  if (latencyMs === undefined) return 'Not calibrated yet';
  return latencyMs === 0 ? 'Calibrated · no delay' : `Calibrated · ${formatLatency(latencyMs)} delay`;
}

export function InputSettings({
  device,
  profile,
  capabilities,
  onProfileChange,
  onOpenInput,
  onOpenCalibration,
}: InputSettingsProps): ReactElement {
  const keyCount = profile.keyCount ?? 88;
  const getStepHandler = (step: number): (() => void) | undefined => {
    const nextKeyCount = KEY_COUNTS[KEY_COUNTS.indexOf(keyCount) + step];
    return nextKeyCount && (() => onProfileChange({ keyCount: nextKeyCount }));
  };
  return (
    <SettingsSection title="Keyboard">
      <SettingsRow
        title="Input device"
        subtitle={device?.name ?? 'On-screen keys'}
        icon={device?.transport ?? 'keyboard'}
        hasChevron
        isSingleLine
        onPress={onOpenInput}
      />
      <SettingsRow
        title="Timing calibration"
        subtitle={describeLatency(profile.latencyMs)}
        icon="clock"
        hasChevron
        hasDivider
        onPress={onOpenCalibration}
      />
      {device && (
        <>
          <SettingsRow
            icon="keyboard"
            title="Keyboard size"
            subtitle="Notes beyond it are not scored."
            hasDivider
            trailing={
              <Stepper
                label="keyboard size"
                valueText={`${keyCount} keys`}
                onDecrease={getStepHandler(-1)}
                onIncrease={getStepHandler(1)}
              />
            }
          />
          <ToggleRow
            icon="speaker"
            title="Touch-sensitive keys"
            subtitle={
              capabilities.hasTouchSensitivity === undefined
                ? 'Detected when you play.'
                : 'Needed to score dynamics.'
            }
            hasDivider
            isOn={capabilities.hasTouchSensitivity ?? false}
            onChange={(hasTouchSensitivity) => onProfileChange({ hasTouchSensitivity })}
          />
          <ToggleRow
            icon="pedal"
            title="Sustain pedal"
            subtitle={
              capabilities.hasPedal === undefined
                ? 'Detected when you press it.'
                : 'Needed to score pedalling.'
            }
            hasDivider
            isOn={capabilities.hasPedal ?? false}
            onChange={(hasPedal) => onProfileChange({ hasPedal })}
          />
        </>
      )}
    </SettingsSection>
  );
}
