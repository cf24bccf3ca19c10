import { useEffect, useState } from 'react';

import { useInputEvents } from '@/hooks/useInputEvents';
import type { KeyState } from '@/types/scoreView';
import type { KeyedStore } from '@/types/store';

const PRESSED_STATE: KeyState = { highlight: 'pressed' };

/** Shows `states` on the keys, over the keys that are held on a MIDI keyboard. Memoise `states`. */
export function useKeyHighlights(
  keyStates: KeyedStore<KeyState>,
  states?: ReadonlyMap<number, KeyState>,
): void {
  const [heldPitches] = useState(() => new Set<number>());

  useInputEvents((event, source) => {
    if (source !== 'midi' || event.type === 'sustain') return;
    if (event.type === 'noteOn') heldPitches.add(event.pitch);
    else heldPitches.delete(event.pitch);
    keyStates.set(
      event.pitch,
      states?.get(event.pitch) ?? (event.type === 'noteOn' ? PRESSED_STATE : undefined),
    );
  });

  useEffect(() => {
    heldPitches.forEach((pitch) => keyStates.set(pitch, PRESSED_STATE));
    states?.forEach((state, pitch) => keyStates.set(pitch, state));
    return () => keyStates.clear();
  }, [keyStates, states, heldPitches]);
}
