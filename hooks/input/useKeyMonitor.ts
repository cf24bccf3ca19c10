import { useState } from 'react';

import { createKeyedStore } from '@/engine/store/createKeyedStore';
import { useInputEvents } from '@/hooks/useInputEvents';
import type { KeyPress } from '@/types/inputChoice';
import type { KeyState } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';

const PRESSED_KEY: KeyState = { highlight: 'pressed' };

/** The keys that are down and the last one pressed, on either input. */
export function useKeyMonitor(): {
  keyStates: ReadonlyKeyedStore<KeyState>;
  lastPress: KeyPress | undefined;
} {
  const [keyStates] = useState(createKeyedStore<KeyState>);
  const [lastPress, setLastPress] = useState<KeyPress>();
  useInputEvents((event, source) => {
    if (event.type === 'sustain') return;
    keyStates.set(event.pitch, event.type === 'noteOn' ? PRESSED_KEY : undefined);
    if (event.type === 'noteOn')
      setLastPress({ pitch: event.pitch, velocity: source === 'midi' ? event.velocity : undefined });
  });
  return { keyStates, lastPress };
}
