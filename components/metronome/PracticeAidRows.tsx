import type { ReactElement } from 'react';

import { formatCount } from '@/engine/text/formatCount';
import type { MetronomeSettings, SilentBarSettings, TempoTrainerSettings } from '@/types/metronome';

import { type AidEditorProps, PracticeAid } from './PracticeAid';
import { StepperRow } from './SettingRows';

const MAX_STEP_BPM = 20;
const MAX_INTERVAL_BAR_COUNT = 32;
const MAX_CYCLE_BAR_COUNT = 16;

interface PracticeAidRowsProps extends AidEditorProps {
  settings: MetronomeSettings;
  onChange(settings: MetronomeSettings): void;
}

/** The tempo trainer and silent bars. Changing one of their figures also switches them on. */
export function PracticeAidRows({ settings, onChange, ...editorProps }: PracticeAidRowsProps): ReactElement {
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
        {...editorProps}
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
        {...editorProps}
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
