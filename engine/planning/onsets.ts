import { collectExpectedNotes } from '@/engine/playback/expectedNotes';
import { buildPlayedBars } from '@/engine/playback/playedBars';
import type { Bar, Chord, Hand } from '@/types/score';
import type { Task } from '@/types/task';
import type { ExpectedNote } from '@/types/timeline';

/** The order decides ties between the hands. */
export const HANDS_RIGHT_FIRST: readonly Hand[] = ['R', 'L'];

/** The keys that one hand presses together. */
export interface Onset {
  barIndex: number;
  tick: number;
  timeMs: number;
  /** When the longest of the notes ends. */
  endMs: number;
  /** In ascending pitch, without duplicates. */
  notes: ExpectedNote[];
}

/** One written bar at 100% tempo. Times are from the start of the piece, with no repeat taken. */
export interface BarOnsets {
  bar: Bar;
  startMs: number;
  durationMs: number;
  onsets: Record<Hand, Onset[]>;
  /** Also true when the only notes are tied over from the bar before. */
  hasNotes: boolean;
}

function addNote(onsets: Onset[], note: ExpectedNote): void {
  const { barIndex, tick, onsetMs, durationMs, pitch } = note;
  const onset = onsets[onsets.length - 1];
  if (onset?.tick !== tick) {
    onsets.push({ barIndex, tick, timeMs: onsetMs, endMs: onsetMs + durationMs, notes: [note] });
  } else if (!onset.notes.some((other) => other.pitch === pitch)) {
    onset.endMs = Math.max(onset.endMs, onsetMs + durationMs);
    onset.notes.push(note);
    onset.notes.sort((first, second) => first.pitch - second.pitch);
  }
}

/** The required key presses of every bar, in written order. */
export function* collectBarOnsets(bars: Bar[]): Task<BarOnsets[]> {
  const barOrder = bars.map(({ index }) => index);
  const playedBars = buildPlayedBars(bars, barOrder);
  const result = playedBars.map(({ barIndex, startMs, durationMs }): BarOnsets => {
    return { bar: bars[barIndex], startMs, durationMs, onsets: { R: [], L: [] }, hasNotes: false };
  });
  for (const note of yield* collectExpectedNotes(bars, playedBars)) {
    if (note.role !== 'required') continue;
    addNote(result[note.barIndex].onsets[note.hand], note);
    result[note.barIndex].hasNotes = true;
    note.tiedPositions?.forEach(({ barIndex }) => (result[barIndex].hasNotes = true));
  }
  return result;
}

export function getLowestPitch({ notes }: Onset): number {
  return notes[0].pitch;
}

export function getHighestPitch({ notes }: Onset): number {
  return notes[notes.length - 1].pitch;
}

export function listHandChords(bar: Bar, hand: Hand): Chord[] {
  return bar.voices.flatMap((voice) => (voice.hand === hand ? voice.chords : []));
}
