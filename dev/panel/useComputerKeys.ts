import { useEffect } from 'react';

import { MIDDLE_C_PITCH } from '@/engine/theory/pitch';

import type { DevEnvironment } from '../createDevEnvironment';

/** Semitones upwards from C, laid out like a piano on the home row and the row above it. */
const NOTE_KEYS = [...'awsedftgyhujkolp;'];
const OCTAVE_KEYS: Record<string, number> = { z: -12, x: 12 };
const VELOCITY = 74;

/** Plays the stand-in keyboard from a computer's keys. Shift is the sustain pedal. */
export function useComputerKeys({ midi, services: { clock } }: DevEnvironment): void {
  useEffect(() => {
    const heldPitches = new Map<string, number>();
    let lowestPitch = MIDDLE_C_PITCH;

    function handleKey(event: KeyboardEvent): void {
      if (event.repeat || event.ctrlKey || event.metaKey || event.target instanceof HTMLInputElement) return;
      const key = event.key.toLowerCase();
      const timeMs = clock.convertSystemTime(event.timeStamp);
      const isDown = event.type === 'keydown';
      const heldPitch = heldPitches.get(key);
      if (key === 'shift') {
        midi.sendEvent({ type: 'sustain', value: isDown ? 127 : 0, timeMs });
      } else if (isDown && key in OCTAVE_KEYS) {
        lowestPitch = Math.min(84, Math.max(24, lowestPitch + OCTAVE_KEYS[key]));
      } else if (isDown && NOTE_KEYS.includes(key)) {
        const pitch = lowestPitch + NOTE_KEYS.indexOf(key);
        heldPitches.set(key, pitch);
        midi.sendEvent({ type: 'noteOn', pitch, velocity: VELOCITY, timeMs });
      } else if (heldPitch !== undefined) {
        heldPitches.delete(key);
        midi.sendEvent({ type: 'noteOff', pitch: heldPitch, timeMs });
      }
    }

    const eventTypes = ['keydown', 'keyup'] as const;
    eventTypes.forEach((type) => globalThis.addEventListener?.(type, handleKey));
    return () => eventTypes.forEach((type) => globalThis.removeEventListener?.(type, handleKey));
  }, [midi, clock]);
}
