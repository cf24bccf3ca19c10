import type { KeyFingering, KeyState } from '@/types/scoreView';
import type { ReadonlyKeyedStore, Unsubscribe } from '@/types/store';

import type { KeyFrame } from './keyLayout';

interface FingeredKey extends KeyFingering {
  frame: KeyFrame;
}

interface FingeredKeyStore {
  /** The same array until a finger changes. */
  getState(): readonly FingeredKey[];
  subscribe(listener: () => void): Unsubscribe;
}

/** Those of `keys` that have a finger in `keyStates`. It is up to date while it has a subscriber. */
export function createFingeredKeyStore(
  keys: readonly KeyFrame[],
  keyStates: ReadonlyKeyedStore<KeyState>,
): FingeredKeyStore {
  let fingeredKeys: readonly FingeredKey[] = [];

  /** Returns whether the finger of the key has changed. */
  function updateKey(frame: KeyFrame): boolean {
    const fingering = keyStates.get(frame.pitch)?.fingering;
    const previous = fingeredKeys.find((key) => key.frame === frame);
    if (previous?.finger === fingering?.finger && previous?.hand === fingering?.hand) return false;
    const otherKeys = fingeredKeys.filter((key) => key !== previous);
    fingeredKeys = fingering ? [...otherKeys, { ...fingering, frame }] : otherKeys;
    return true;
  }

  keys.forEach(updateKey);
  return {
    getState: () => fingeredKeys,
    subscribe(listener) {
      keys.forEach(updateKey);
      const subscriptions = keys.map((frame) =>
        keyStates.subscribe(frame.pitch, () => updateKey(frame) && listener()),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
