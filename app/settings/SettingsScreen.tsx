import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { SettingsView } from '@/components/settings/SettingsView';
import { useDevice } from '@/context/DeviceContext';
import { useInput } from '@/context/InputContext';
import { useSettings } from '@/context/SettingsContext';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { settings, updateSettings, updateInputProfile } = useSettings();
  const { device } = useDevice();
  const { inputId, profile, capabilities } = useInput();
  return (
    <SettingsView
      settings={settings}
      input={{
        device,
        profile,
        capabilities,
        onProfileChange: (changes) => updateInputProfile(inputId, changes),
        onOpenInput: () => navigation.navigate('InputPicker'),
        onOpenCalibration: () => navigation.navigate('Calibration'),
      }}
      onChange={updateSettings}
      onOpenScoringGuide={() => navigation.navigate('ScoringGuide')}
      onBack={navigation.goBack}
    />
  );
}
