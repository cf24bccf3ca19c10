import { isScoredNote, isTiedOver } from '@/engine/grading/scoredNotes';
import type { Expectation } from '@/types/expectation';
import type { ExpectedNote } from '@/types/timeline';

import type { Pass } from './pass';

/** The keys that wait mode stops for at one onset. */
interface AwaitedChord {
  onsetMs: number;
  /** Indexes into `Timeline.notes`. */
  noteIndexes: number[];
  /** Neither awaited nor wrong around this chord: grace notes, ornaments and the notes that the app plays. */
  allowedPitches: Set<number>;
}

export function listAwaitedChords({ timeline, scope }: Pass, startMs: number): AwaitedChord[] {
  const chords: AwaitedChord[] = [];
  const startScope = { ...scope, startMs };
  timeline.notes.forEach((note, noteIndex) => {
    if (!isScoredNote(note, startScope)) return;
    const lastChord = chords.at(-1);
    if (lastChord?.onsetMs === note.onsetMs) lastChord.noteIndexes.push(noteIndex);
    else chords.push({ onsetMs: note.onsetMs, noteIndexes: [noteIndex], allowedPitches: new Set() });
  });

  let chordIndex = 0;
  for (const note of timeline.notes) {
    if (note.onsetMs < startMs && !isTiedOver(note, startMs)) continue;
    const pitches = note.ornamentPitches ?? (isScoredNote(note, startScope) ? [] : [note.pitch]);
    if (pitches.length === 0) continue;
    const dueMs = Math.max(note.onsetMs, startMs);
    while (chordIndex < chords.length && chords[chordIndex].onsetMs < dueMs) chordIndex++;
    // A key of this note may also come just after its chord is complete, or for as long as its ornament lasts.
    const lastOnsetMs = note.onsetMs + (note.ornamentPitches ? note.durationMs : 0);
    for (let index = chordIndex; index < chords.length; index++) {
      pitches.forEach((pitch) => chords[index].allowedPitches.add(pitch));
      if (chords[index].onsetMs > dueMs && chords[index].onsetMs >= lastOnsetMs) break;
    }
  }
  return chords;
}

export function createUntimedExpectation(chords: AwaitedChord[], notes: ExpectedNote[]): Expectation {
  return {
    kind: 'untimed',
    chords: chords.map((chord) => chord.noteIndexes.map((noteIndex) => notes[noteIndex].pitch)),
  };
}
