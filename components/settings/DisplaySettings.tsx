import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLayout } from '@/components/ui/useLayout';
import type { NotationSize, Settings } from '@/types/settings';

import { DisplayPreview } from './DisplayPreview';
import { SettingsRow, SettingsSection, ToggleRow } from './SettingsSection';

const NOTATION_SIZES: { value: NotationSize; label: string }[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
];

interface DisplaySettingsProps {
  settings: Settings;
  onChange(changes: Partial<Settings>): void;
}

export function DisplaySettings({ settings, onChange }: DisplaySettingsProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <SettingsSection title="Display">
      <ToggleRow
        icon="eye"
        title="Key labels"
        subtitle="Name every white key."
        isOn={settings.keyLabels}
        onChange={(keyLabels) => onChange({ keyLabels })}
      />
      <ToggleRow
        icon="finger"
        title="Fingering"
        subtitle="Show which finger to use."
        hasDivider
        isOn={settings.showFingering}
        onChange={(showFingering) => onChange({ showFingering })}
      />
      <SettingsRow
        icon="textSize"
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
      {isTablet && <DisplayPreview settings={settings} />}
    </SettingsSection>
  );
}
