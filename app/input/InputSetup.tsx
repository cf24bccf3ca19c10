import { type ReactElement, type ReactNode, useEffect } from 'react';

import { InputSetupView } from '@/components/input/InputSetupView';
import { KeyNamePanel } from '@/components/input/KeyNamePanel';
import { PianoKeyboard } from '@/components/keyboard/PianoKeyboard';
import { useLayout } from '@/components/ui/useLayout';
import { useInput } from '@/context/InputContext';
import { useServices } from '@/context/ServicesContext';
import { useInputChoice } from '@/hooks/input/useInputChoice';
import { useKeyMonitor } from '@/hooks/input/useKeyMonitor';
import type { InputKind, PitchRange } from '@/types/input';

/** Four octaves mirror a keyboard; two leave the keys wide enough to touch. */
const KEY_RANGES: Record<InputKind, PitchRange> = {
  midi: { lowestPitch: 36, highestPitch: 84 },
  screen: { lowestPitch: 48, highestPitch: 72 },
};
const FIVE_FINGER_PITCHES = [60, 62, 64, 65, 67];

interface InputSetupProps {
  heading: ReactNode;
  actionLabel: string;
  onDone(): void;
}

/** Choosing and trying an input, shared by the first session and the input picker. */
export function InputSetup({ heading, actionLabel, onDone }: InputSetupProps): ReactElement {
  const { audioOutput } = useServices();
  const { inputKind, pressScreenKey, releaseScreenKey } = useInput();
  const { isTablet } = useLayout();
  const choice = useInputChoice(onDone);
  const { keyStates, lastPress } = useKeyMonitor();
  useEffect(() => audioOutput.preloadPitches(FIVE_FINGER_PITCHES), [audioOutput]);

  return (
    <InputSetupView
      heading={heading}
      choice={choice}
      panel={
        <KeyNamePanel
          lastPress={lastPress}
          isKeyboardConnected={inputKind === 'midi'}
          actionLabel={actionLabel}
          onAction={onDone}
        />
      }
      keyboard={
        <PianoKeyboard
          range={KEY_RANGES[inputKind]}
          keyStates={keyStates}
          height={isTablet ? 200 : 100}
          onKeyDown={pressScreenKey}
          onKeyUp={releaseScreenKey}
        />
      }
    />
  );
}
