import { findLowerBound } from '@/engine/math/search';
import type { SoundEvent, SoundProgram } from '@/types/audio';

import { CLICK_DURATION_MS } from './clicks';

function getEndTimeMs(event: SoundEvent): number {
  return event.timeMs + (event.kind === 'note' ? event.durationMs : CLICK_DURATION_MS);
}

/** A program of fixed `events`, given in any order. By default it ends with the last of them. */
export function createEventProgram(events: readonly SoundEvent[], durationMs?: number): SoundProgram {
  const sortedEvents = [...events].sort((first, second) => first.timeMs - second.timeMs);
  const findIndex = (timeMs: number): number => findLowerBound(sortedEvents, timeMs, (event) => event.timeMs);
  return {
    durationMs: durationMs ?? events.reduce((endMs, event) => Math.max(endMs, getEndTimeMs(event)), 0),
    getEvents: (fromMs, toMs) => sortedEvents.slice(findIndex(fromMs), findIndex(toMs)),
  };
}
