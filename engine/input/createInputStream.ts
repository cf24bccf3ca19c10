import { createEmitter } from '@/engine/store/createEmitter';
import type { InputEvent, InputKind } from '@/types/input';
import type { Unsubscribe } from '@/types/store';

export type InputListener = (event: InputEvent, source: InputKind) => void;

export interface InputStream {
  subscribe(listener: InputListener): Unsubscribe;
  setLatencies(latenciesMs: Record<InputKind, number>): void;
  /** Passes `event` on with the latency of its source subtracted. */
  pushEvent(event: InputEvent, source: InputKind): void;
  /** Releases the keys and the pedal that the MIDI keyboard holds. */
  releaseMidiKeys(timeMs: number): void;
}

/** Merges the MIDI keyboard and the on-screen keys into one stream of calibrated events. */
export function createInputStream(): InputStream {
  const emitter = createEmitter<Parameters<InputListener>>();
  const heldPitches = new Set<number>();
  let isPedalHeld = false;
  let latenciesMs: Record<InputKind, number> = { midi: 0, screen: 0 };

  function pushEvent(event: InputEvent, source: InputKind): void {
    if (source === 'midi') {
      if (event.type === 'noteOn') heldPitches.add(event.pitch);
      else if (event.type === 'noteOff') heldPitches.delete(event.pitch);
      else isPedalHeld = event.value > 0;
    }
    emitter.emit({ ...event, timeMs: event.timeMs - latenciesMs[source] }, source);
  }

  return {
    subscribe: emitter.subscribe,
    setLatencies: (nextLatenciesMs) => void (latenciesMs = nextLatenciesMs),
    pushEvent,
    releaseMidiKeys(timeMs) {
      [...heldPitches].forEach((pitch) => pushEvent({ type: 'noteOff', pitch, timeMs }, 'midi'));
      if (isPedalHeld) pushEvent({ type: 'sustain', value: 0, timeMs }, 'midi');
    },
  };
}
