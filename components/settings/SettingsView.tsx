import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { Settings } from '@/types/settings';

import { CreditsSheet } from './CreditsSheet';
import { DisplaySettings } from './DisplaySettings';
import { InputSettings, type InputSettingsProps } from './InputSettings';
import { SettingsRow, SettingsSection, ToggleRow } from './SettingsSection';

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
  const { isLargeText, isTablet, isPortrait } = useLayout();
  const [areCreditsVisible, setAreCreditsVisible] = useState(false);
  const gapStyle = { gap: isTablet ? Spacing.lg : 10 };

  const keyboard = <InputSettings {...input} />;
  const display = <DisplaySettings settings={settings} onChange={onChange} />;
  const privacy = (
    <SettingsSection title="Privacy">
      <ToggleRow
        icon="alert"
        title="Anonymous reports"
        subtitle="Error codes only, never your music. They stay on this device."
        isOn={settings.reportsEnabled}
        onChange={(reportsEnabled) => onChange({ reportsEnabled })}
      />
      <SettingsRow
        icon="shield"
        title="Stored only on this device"
        subtitle="Your pieces and progress are never uploaded or backed up, so deleting the app deletes them."
        hasDivider
      />
    </SettingsSection>
  );
  const about = (
    <SettingsSection title="About">
      <SettingsRow icon="award" title="How scoring works" hasChevron onPress={onOpenScoringGuide} />
      <SettingsRow
        icon="book"
        title="Credits"
        hasChevron
        hasDivider
        onPress={() => setAreCreditsVisible(true)}
      />
    </SettingsSection>
  );

  return (
    <Screen isScrollable header={<ScreenHeader title="Settings" onBack={onBack} />}>
      {isLargeText || isPortrait ? (
        <View style={gapStyle}>
          {keyboard}
          {display}
          {privacy}
          {about}
        </View>
      ) : (
        <View style={[styles.columns, gapStyle]}>
          <View style={[styles.column, gapStyle]}>
            {keyboard}
            {isTablet && privacy}
            {about}
          </View>
          <View style={[styles.column, gapStyle]}>
            {display}
            {!isTablet && privacy}
          </View>
        </View>
      )}
      <CreditsSheet isVisible={areCreditsVisible} onClose={() => setAreCreditsVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
