import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { MetronomeView } from '@/components/metronome/MetronomeView';
import { LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMetronome } from '@/hooks/metronome/useMetronome';
import { useMetronomeSettings } from '@/hooks/metronome/useMetronomeSettings';
import type { MetronomeSettings } from '@/types/metronome';

export function MetronomeScreen({ navigation }: StackScreenProps<'Metronome'>): ReactElement {
  const { settings, hasReadFailed, retryRead, changeSettings } = useMetronomeSettings();
  if (settings)
    return <LoadedMetronome settings={settings} onChange={changeSettings} onBack={navigation.goBack} />;
  return (
    <Screen header={<ScreenHeader title="Metronome" onBack={navigation.goBack} />}>
      {hasReadFailed ? (
        <LoadErrorState subject="The metronome" onRetry={retryRead} />
      ) : (
        <LoadingState label="Opening the metronome" />
      )}
    </Screen>
  );
}

interface LoadedMetronomeProps {
  settings: MetronomeSettings;
  onChange(settings: MetronomeSettings): void;
  onBack(): void;
}

function LoadedMetronome({ settings, onChange, onBack }: LoadedMetronomeProps): ReactElement {
  const { isRunning, beat, bpm, changeBpm, toggleRunning, tapTempo } = useMetronome(settings, onChange);
  return (
    <MetronomeView
      settings={settings}
      isRunning={isRunning}
      beat={beat}
      bpm={bpm}
      onChange={onChange}
      onChangeBpm={changeBpm}
      onToggleRunning={toggleRunning}
      onTap={tapTempo}
      onBack={onBack}
    />
  );
}
