import { type ReactElement, type ReactNode, useEffect } from 'react';

import { InputSetupView } from '@/components/input/InputSetupView';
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
/** The keyboard's share of the window's height. */
const KEYBOARD_FRACTION = 0.26;
const LARGE_TEXT_KEYBOARD_FRACTION = 0.2;
const MAX_KEYBOARD_HEIGHT = 200;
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
  const { isLargeText, height } = useLayout();
  const heightFraction = isLargeText ? LARGE_TEXT_KEYBOARD_FRACTION : KEYBOARD_FRACTION;
  const choice = useInputChoice(onDone);
  const { keyStates, presses } = useKeyMonitor();
  useEffect(() => audioOutput.preloadPitches(FIVE_FINGER_PITCHES), [audioOutput]);

  return (
    <InputSetupView
      heading={heading}
      choice={choice}
      panel={{ presses, isKeyboardConnected: inputKind === 'midi', actionLabel, onAction: onDone }}
      keyboard={
        <PianoKeyboard
          range={KEY_RANGES[inputKind]}
          keyStates={keyStates}
          height={Math.min(MAX_KEYBOARD_HEIGHT, Math.round(height * heightFraction))}
          onKeyDown={pressScreenKey}
          onKeyUp={releaseScreenKey}
        />
      }
    />
  );
}
