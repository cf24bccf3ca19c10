import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { NotationSize, Settings } from '@/types/settings';

import { CreditsSheet } from './CreditsSheet';
import { InputSettings, type InputSettingsProps } from './InputSettings';
import { SettingsSection, ToggleRow } from './SettingsSection';

const NOTATION_SIZES: { value: NotationSize; label: string }[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
];

interface SettingsViewProps {
  settings: Settings;
  input: InputSettingsProps;
  onChange(changes: Partial<Settings>): void;
  onOpenScoringGuide(): void;
  onBack(): void;
}

export function SettingsView({
  settings,
  input,
  onChange,
  onOpenScoringGuide,
  onBack,
}: SettingsViewProps): ReactElement {
  const { isLargeText, isTablet } = useLayout();
  const [areCreditsVisible, setAreCreditsVisible] = useState(false);
  const gapStyle = { gap: isTablet ? Spacing.lg : 10 };
  const columnStyle = [gapStyle, !isLargeText && styles.column];
  return (
    <Screen isScrollable header={<ScreenHeader title="Settings" onBack={onBack} />}>
      <View style={[gapStyle, !isLargeText && styles.columns]}>
        <View style={columnStyle}>
          <InputSettings {...input} />
          <SettingsSection title="About">
            <ListRow
              title="How scoring works"
              leading={<IconWell icon="award" />}
              hasChevron
              onPress={onOpenScoringGuide}
            />
            <ListRow
              title="Credits"
              leading={<IconWell icon="book" />}
              hasChevron
              hasDivider
              onPress={() => setAreCreditsVisible(true)}
            />
          </SettingsSection>
        </View>
        <View style={columnStyle}>
          <SettingsSection title="Display">
            <ToggleRow
              title="Key labels"
              subtitle="Name every white key on screen."
              isOn={settings.keyLabels}
              onChange={(keyLabels) => onChange({ keyLabels })}
            />
            <ToggleRow
              title="Fingering"
              subtitle="Show finger numbers on the keys."
              hasDivider
              isOn={settings.showFingering}
              onChange={(showFingering) => onChange({ showFingering })}
            />
            <ListRow
              title="Notation size"
              hasDivider
              trailing={
                <SegmentedControl
                  label="Notation size"
                  options={NOTATION_SIZES}
                  value={settings.notationSize}
                  onChange={(notationSize) => onChange({ notationSize })}
                />
              }
            />
          </SettingsSection>
          <SettingsSection title="Privacy">
            <ToggleRow
              title="Anonymous reports"
              subtitle="Error codes only, never your music. They stay on this device."
              isOn={settings.reportsEnabled}
              onChange={(reportsEnabled) => onChange({ reportsEnabled })}
            />
            <ListRow
              title="Stored only on this device"
              subtitle="Your pieces and progress are never uploaded or backed up, so deleting the app deletes them."
              leading={<IconWell icon="shield" />}
              hasDivider
            />
          </SettingsSection>
        </View>
      </View>
      <CreditsSheet isVisible={areCreditsVisible} onClose={() => setAreCreditsVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
