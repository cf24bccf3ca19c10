import { createKeyedStore } from '@/engine/store/createKeyedStore';
import type { KeyHighlight, KeyState } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';

export interface KeyStates {
  /** Keyed by pitch. */
  store: ReadonlyKeyedStore<KeyState>;
  pressKey(pitch: number, highlight: KeyHighlight): void;
  releaseKey(pitch: number): void;
  releaseAllKeys(): void;
  /** Replaces what the keys show of the coming notes. */
  setHints(hints: Map<number, KeyState>): void;
}

/** What the piano keys show: the result of a held key, over the hint for a coming note. */
export function createKeyStates(): KeyStates {
  const store = createKeyedStore<KeyState>();
  const heldHighlights = new Map<number, KeyHighlight>();
  let currentHints = new Map<number, KeyState>();

  function refreshKey(pitch: number): void {
    const hint = currentHints.get(pitch);
    const highlight = heldHighlights.get(pitch) ?? hint?.highlight;
    const fingering = hint?.fingering;
    const currentState = store.get(pitch);
    const isUnchanged =
      currentState?.highlight === highlight &&
      currentState?.fingering?.finger === fingering?.finger &&
      currentState?.fingering?.hand === fingering?.hand;
    if (!isUnchanged) store.set(pitch, highlight || fingering ? { highlight, fingering } : undefined);
  }

  function releaseKey(pitch: number): void {
    heldHighlights.delete(pitch);
    refreshKey(pitch);
  }

  return {
    store,
    pressKey(pitch, highlight) {
      heldHighlights.set(pitch, highlight);
      refreshKey(pitch);
    },
    releaseKey,
    releaseAllKeys: () => [...heldHighlights.keys()].forEach(releaseKey),
    setHints(hints) {
      const affectedPitches = [...currentHints.keys(), ...hints.keys()];
      currentHints = hints;
      affectedPitches.forEach(refreshKey);
    },
  };
}
