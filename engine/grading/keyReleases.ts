import { PEDAL_DOWN_VALUE } from '@/engine/input/midiValues';
import { findLowerBound } from '@/engine/math/search';
import type { InputEvent } from '@/types/input';

/** `upMs` is `Infinity` when the pedal was still down at the end of the events. */
export interface PedalPress {
  downMs: number;
  upMs: number;
}

export function getPedalPresses(events: InputEvent[]): PedalPress[] {
  const presses: PedalPress[] = [];
  let openPress: PedalPress | undefined;
  for (const event of events) {
    if (event.type !== 'sustain') continue;
    if (event.value >= PEDAL_DOWN_VALUE) {
      if (!openPress) presses.push((openPress = { downMs: event.timeMs, upMs: Infinity }));
    } else if (openPress) {
      openPress.upMs = event.timeMs;
      openPress = undefined;
    }
  }
  return presses;
}

/** The press during which `timeMs` falls. */
export function findPedalPress(presses: PedalPress[], timeMs: number): PedalPress | undefined {
  const press = presses[findLowerBound(presses, timeMs, ({ upMs }) => upMs)];
  return press && press.downMs <= timeMs ? press : undefined;
}

/** The release time of each `noteOn` event, in order. `Infinity` for a key that was never released. */
export function getReleaseTimes(events: InputEvent[]): number[] {
  const releaseTimes: number[] = [];
  const heldKeyIndexesByPitch: (number | undefined)[] = [];
  for (const event of events) {
    if (event.type === 'sustain') continue;
    const heldKeyIndex = heldKeyIndexesByPitch[event.pitch];
    if (heldKeyIndex !== undefined) releaseTimes[heldKeyIndex] = event.timeMs;
    heldKeyIndexesByPitch[event.pitch] =
      event.type === 'noteOn' ? releaseTimes.push(Infinity) - 1 : undefined;
  }
  return releaseTimes;
}
