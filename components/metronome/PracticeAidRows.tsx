import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconWell } from '@/components/ui/IconWell';
import { Toggle } from '@/components/ui/Toggle';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { formatCount } from '@/engine/text/formatCount';
import type { MetronomeSettings, SilentBarSettings, TempoTrainerSettings } from '@/types/metronome';

import { SettingRow, StepperRow } from './SettingRows';

const MAX_STEP_BPM = 20;
const MAX_INTERVAL_BAR_COUNT = 32;
const MAX_CYCLE_BAR_COUNT = 16;

interface PracticeAidRowsProps {
  settings: MetronomeSettings;
  onChange(settings: MetronomeSettings): void;
}

/** The tempo trainer and silent bars. Changing one of their figures also switches them on. */
export function PracticeAidRows({ settings, onChange }: PracticeAidRowsProps): ReactElement {
  const { stepBpm, intervalBarCount } = settings.tempoTrainer;
  const { playedBarCount, silentBarCount } = settings.silentBars;

  function changeTrainer(changes: Partial<TempoTrainerSettings>): void {
    onChange({ ...settings, tempoTrainer: { ...settings.tempoTrainer, isEnabled: true, ...changes } });
  }

  function changeSilentBars(changes: Partial<SilentBarSettings>): void {
    onChange({ ...settings, silentBars: { ...settings.silentBars, isEnabled: true, ...changes } });
  }

  return (
    <>
      <PracticeAid
        title="Tempo trainer"
        icon="trend"
        summary={`+${stepBpm} bpm every ${intervalBarCount === 1 ? 'bar' : formatCount(intervalBarCount, 'bar')}`}
        explanation="The click speeds up as you play."
        isEnabled={settings.tempoTrainer.isEnabled}
        onToggle={(isEnabled) => changeTrainer({ isEnabled })}
      >
        <StepperRow
          title="Speed-up"
          hasDivider={false}
          value={stepBpm}
          valueText={`+${stepBpm} bpm`}
          minimum={1}
          maximum={MAX_STEP_BPM}
          onChange={(value) => changeTrainer({ stepBpm: value })}
        />
        <StepperRow
          title="Bars at each tempo"
          hasDivider={false}
          value={intervalBarCount}
          valueText={String(intervalBarCount)}
          minimum={1}
          maximum={MAX_INTERVAL_BAR_COUNT}
          onChange={(value) => changeTrainer({ intervalBarCount: value })}
        />
      </PracticeAid>
      <PracticeAid
        title="Silent bars"
        icon="mute"
        summary={`${playedBarCount} played, ${silentBarCount} silent`}
        explanation="Keep the pulse while the click drops out."
        isEnabled={settings.silentBars.isEnabled}
        onToggle={(isEnabled) => changeSilentBars({ isEnabled })}
      >
        <StepperRow
          title="Bars played"
          hasDivider={false}
          value={playedBarCount}
          valueText={String(playedBarCount)}
          minimum={1}
          maximum={MAX_CYCLE_BAR_COUNT}
          onChange={(value) => changeSilentBars({ playedBarCount: value })}
        />
        <StepperRow
          title="Bars silent"
          hasDivider={false}
          value={silentBarCount}
          valueText={String(silentBarCount)}
          minimum={1}
          maximum={MAX_CYCLE_BAR_COUNT}
          onChange={(value) => changeSilentBars({ silentBarCount: value })}
        />
      </PracticeAid>
    </>
  );
}

interface PracticeAidProps {
  title: string;
  icon: IconName;
  summary: string;
  explanation: string;
  isEnabled: boolean;
  onToggle(isEnabled: boolean): void;
  /** The aid's figures: below its row on a tablet, and in a dialog on a phone. */
  children: ReactNode;
}

function PracticeAid({
  title,
  icon,
  summary,
  explanation,
  isEnabled,
  onToggle,
  children,
}: PracticeAidProps): ReactElement {
  const { isTablet } = useLayout();
  const [isEditing, setIsEditing] = useState(false);
  const toggle = <Toggle label={title} isOn={isEnabled} onChange={onToggle} />;

  if (isTablet) {
    return (
      <Card style={styles.card}>
        <SettingRow
          title={title}
          subtitle={explanation}
          hasDivider={false}
          leading={<IconWell icon={icon} />}
          trailing={toggle}
        />
        <View style={styles.inlineFigures}>{children}</View>
      </Card>
    );
  }
  return (
    <>
      <SettingRow
        title={title}
        subtitle={summary}
        trailing={
          <View style={styles.controls}>
            <IconButton
              variant="plain"
              icon="edit"
              label={`Edit ${title.toLowerCase()}`}
              onPress={() => setIsEditing(true)}
            />
            {toggle}
          </View>
        }
      />
      <Dialog
        isVisible={isEditing}
        icon={icon}
        title={title}
        message={explanation}
        onClose={() => setIsEditing(false)}
        actions={<Button label="Done" onPress={() => setIsEditing(false)} />}
      >
        <View style={styles.dialogFigures}>{children}</View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  card: { flexGrow: 1, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.xs },
  inlineFigures: { borderTopWidth: 1, borderTopColor: Colors.border, paddingVertical: Spacing.xs },
  dialogFigures: { gap: Spacing.xs },
});
