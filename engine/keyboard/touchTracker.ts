import { createEmitter } from '@/engine/store/createEmitter';
import type { Unsubscribe } from '@/types/store';

export interface TouchTracker {
  /** Records the key under one touch. `pitch` is `undefined` when the touch ends or leaves the keys. */
  setTouchPitch(touchId: string, pitch: number | undefined, timeMs: number): void;
  releaseAll(timeMs: number): void;
  onKeyChange(listener: (pitch: number, isDown: boolean, timeMs: number) => void): Unsubscribe;
}

/** Turns touches into key presses. A key stays down until the last touch on it leaves. */
export function createTouchTracker(): TouchTracker {
  const pitchesByTouch = new Map<string, number>();
  const keyChanges = createEmitter<[pitch: number, isDown: boolean, timeMs: number]>();

  function isHeld(pitch: number): boolean {
    return [...pitchesByTouch.values()].includes(pitch);
  }

  function setTouchPitch(touchId: string, pitch: number | undefined, timeMs: number): void {
    const previousPitch = pitchesByTouch.get(touchId);
    if (previousPitch === pitch) return;
    pitchesByTouch.delete(touchId);
    if (previousPitch !== undefined && !isHeld(previousPitch)) keyChanges.emit(previousPitch, false, timeMs);
    if (pitch === undefined) return;
    const wasHeld = isHeld(pitch);
    pitchesByTouch.set(touchId, pitch);
    if (!wasHeld) keyChanges.emit(pitch, true, timeMs);
  }

  return {
    setTouchPitch,
    onKeyChange: keyChanges.subscribe,
    releaseAll(timeMs) {
      [...pitchesByTouch.keys()].forEach((touchId) => setTouchPitch(touchId, undefined, timeMs));
    },
  };
}
