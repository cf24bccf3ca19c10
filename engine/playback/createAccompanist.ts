import { findLowerBound } from '@/engine/math/search';
import type { AudioOutput } from '@/types/audio';

import { getNoteEvents } from './noteEvents';
import type { Pass } from './pass';
import { TIME_EPSILON_MS } from './timeConversion';

interface Accompanist {
  /** Continues from `timeMs` without sounding the notes before it. */
  seekTo(timeMs: number): void;
  /** Sounds the notes that start by `timeMs`, and damps those that end by then. */
  advanceTo(timeMs: number): void;
  /** Whether a note starts after `fromMs` and before `untilMs`. */
  hasNotesBetween(fromMs: number, untilMs: number): boolean;
  stop(): void;
}

/** Plays the app's notes of a pass that the player paces. Times are on the timeline. */
export function createAccompanist({ appNotes, timeline }: Pass, audioOutput: AudioOutput): Accompanist {
  const events = getNoteEvents(appNotes, timeline.pedals).sort(
    (first, second) => first.timeMs - second.timeMs,
  );
  const findIndex = (timeMs: number): number => findLowerBound(events, timeMs, (event) => event.timeMs);
  const endTimesByPitch = new Map<number, number>();
  let nextIndex = 0;
  let positionMs = 0;

  function dampNotes(timeMs: number): void {
    endTimesByPitch.forEach((endMs, pitch) => {
      if (endMs > timeMs + TIME_EPSILON_MS) return;
      endTimesByPitch.delete(pitch);
      audioOutput.stopNote(pitch);
    });
  }

  return {
    seekTo(timeMs) {
      if (timeMs < positionMs) dampNotes(Infinity);
      nextIndex = findIndex(timeMs - TIME_EPSILON_MS);
    },
    advanceTo(timeMs) {
      positionMs = timeMs;
      dampNotes(timeMs);
      for (; nextIndex < events.length && events[nextIndex].timeMs <= timeMs + TIME_EPSILON_MS; nextIndex++) {
        const { pitch, velocity, timeMs: startMs, durationMs } = events[nextIndex];
        audioOutput.startNote(pitch, velocity);
        endTimesByPitch.set(pitch, startMs + durationMs);
      }
    },
    hasNotesBetween: (fromMs, untilMs) =>
      findIndex(fromMs + TIME_EPSILON_MS) < findIndex(untilMs - TIME_EPSILON_MS),
    stop: () => dampNotes(Infinity),
  };
}
