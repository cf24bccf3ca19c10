import type { ExpectedNote, Timeline } from '@/types/timeline';

type TimeScale = (timeMs: number) => number;

function scaleNote(note: ExpectedNote, scaleTime: TimeScale): ExpectedNote {
  const scaledNote = { ...note };
  scaledNote.onsetMs = scaleTime(note.onsetMs);
  // The lead of a grace note is the same at every tempo.
  if (note.role !== 'grace') scaledNote.durationMs = scaleTime(note.durationMs);
  if (note.alternativeDurationMs) scaledNote.alternativeDurationMs = scaleTime(note.alternativeDurationMs);
  return scaledNote;
}

/** `timeline`, which is at the written tempo, at `tempoPct` of it. */
export function scaleTimeline(timeline: Timeline, tempoPct: number): Timeline {
  if (tempoPct === 100) return timeline;
  const scaleTime: TimeScale = (timeMs) => (timeMs * 100) / tempoPct;
  return {
    bars: timeline.bars.map(({ barIndex, startMs, durationMs, timePoints }) => ({
      barIndex,
      startMs: scaleTime(startMs),
      durationMs: scaleTime(durationMs),
      timePoints: timePoints.map(({ tick, timeMs }) => ({ tick, timeMs: scaleTime(timeMs) })),
    })),
    notes: timeline.notes.map((note) => scaleNote(note, scaleTime)),
    pedals: timeline.pedals.map((pedal) => ({
      ...pedal,
      pressMs: scaleTime(pedal.pressMs),
      releaseMs: scaleTime(pedal.releaseMs),
    })),
    durationMs: scaleTime(timeline.durationMs),
  };
}
