import { useState } from 'react';

import { createKeyedStore } from '@/engine/store/createKeyedStore';
import { useInputEvents } from '@/hooks/useInputEvents';
import type { KeyPress } from '@/types/inputChoice';
import type { KeyState } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';

const PRESSED_KEY: KeyState = { highlight: 'pressed' };
const MAX_PRESS_COUNT = 8;

interface KeyMonitor {
  keyStates: ReadonlyKeyedStore<KeyState>;
  /** The latest presses, oldest first. */
  presses: KeyPress[];
}

/** The keys that are down and the latest ones pressed, on either input. */
export function useKeyMonitor(): KeyMonitor {
  const [keyStates] = useState(createKeyedStore<KeyState>);
  const [presses, setPresses] = useState<KeyPress[]>([]);
  useInputEvents((event, source) => {
    if (event.type === 'sustain') return;
    keyStates.set(event.pitch, event.type === 'noteOn' ? PRESSED_KEY : undefined);
    if (event.type !== 'noteOn') return;
    const press = { pitch: event.pitch, velocity: source === 'midi' ? event.velocity : undefined };
    setPresses((earlierPresses) => [...earlierPresses, press].slice(-MAX_PRESS_COUNT));
  });
  return { keyStates, presses };
}
