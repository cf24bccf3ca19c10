import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

import type { PanelSettings } from './usePanelSettings';

type Choice<Key extends keyof PanelSettings> = {
  label: string;
  options: { value: PanelSettings[Key]; label: string }[];
};

const CHOICES: { [Key in keyof PanelSettings]: Choice<Key> } = {
  isPluggedIn: {
    label: 'Stand-in keyboard',
    options: [
      { value: true, label: 'Plugged in' },
      { value: false, label: 'Unplugged' },
    ],
  },
  playingStyle: {
    label: 'It plays',
    options: [
      { value: 'perfect', label: 'Perfectly' },
      { value: 'learner', label: 'With mistakes' },
      { value: 'silent', label: 'Not at all' },
    ],
  },
  deviceName: {
    label: 'Preview',
    options: [
      { value: 'smallPhone', label: 'Small phone' },
      { value: 'phone', label: 'Phone' },
      { value: 'tablet', label: 'Tablet' },
      { value: 'portraitTablet', label: 'Portrait' },
    ],
  },
  bluetoothScenario: {
    label: 'Bluetooth scan',
    options: [
      { value: 'found', label: 'Finds one' },
      { value: 'none_found', label: 'Finds none' },
      { value: 'connection_fails', label: 'Fails' },
      { value: 'powered_off', label: 'Off' },
      { value: 'denied', label: 'Denied' },
      { value: 'blocked', label: 'Blocked' },
    ],
  },
  fontScale: {
    label: 'Text size',
    options: [
      { value: 1, label: '100%' },
      { value: 2, label: '200%' },
    ],
  },
};

interface DevPanelProps {
  settings: PanelSettings;
  onChange(changes: Partial<PanelSettings>): void;
  onLoadSampleHistory(): void;
}

function Field({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" color={Colors.mutedText}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function DevPanel({ settings, onChange, onLoadSampleHistory }: DevPanelProps): ReactElement {
  return (
    <Card style={styles.panel}>
      {(Object.keys(CHOICES) as (keyof PanelSettings)[]).map((key) => {
        const { label, options }: Choice<keyof PanelSettings> = CHOICES[key];
        return (
          <Field key={key} label={label}>
            <SegmentedControl
              label={label}
              options={options}
              value={settings[key]}
              onChange={(value) => onChange({ [key]: value })}
            />
          </Field>
        );
      })}
      <Field label="Data">
        <Button label="Load sample history" variant="secondary" onPress={onLoadSampleHistory} />
      </Field>
      <AppText variant="caption" color={Colors.mutedText}>
        While it is plugged in, the computer keys A to ; play from middle C, Z and X change octave, and Shift
        is the pedal.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 844, flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.md, rowGap: Spacing.sm },
  field: { gap: 2 },
});
