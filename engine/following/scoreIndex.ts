import { getOrCreate } from '@/engine/collections/getOrCreate';
import { type AllowanceIndex, indexAllowances } from '@/engine/grading/allowances';
import type { MatcherOptions } from '@/engine/grading/createMatcher';
import { isEmbellished } from '@/engine/grading/noteTiming';
import { isScoredNote } from '@/engine/grading/scoredNotes';
import type { ExpectedNote } from '@/types/timeline';

/** The scored notes of one onset. */
interface IndexedChord {
  onsetMs: number;
  /** Indexes into `Timeline.notes`, and the pitch of each. */
  noteIndexes: number[];
  pitches: number[];
  /** The number of scored notes in all earlier chords. */
  earlierNoteCount: number;
  isBarStart: boolean;
  /** The chord has a grace note, an ornament or an arpeggio, so its keys may be far apart. */
  isEmbellished: boolean;
}

/** A timeline as the follower searches it. */
export interface ScoreIndex {
  notes: ExpectedNote[];
  chords: IndexedChord[];
  /** In ascending order. */
  chordIndexesByPitch: Map<number, number[]>;
  allowances: AllowanceIndex;
}

/** Covers the whole timeline, since a restart may go to a bar before the one that the player started in. */
export function indexScore({ timeline: { notes }, hands, pitchRange, startMs }: MatcherOptions): ScoreIndex {
  const scope = { hands, pitchRange };
  const isScored = notes.map((note) => isScoredNote(note, scope));
  const chords: IndexedChord[] = [];
  const chordIndexesByPitch = new Map<number, number[]>();
  let earlierNoteCount = 0;
  let previousBarIndex = -1;
  notes.forEach((note, noteIndex) => {
    if (!isScored[noteIndex]) return;
    const { onsetMs, pitch, playedBarIndex } = note;
    let chord = chords.at(-1);
    if (chord?.onsetMs !== onsetMs) {
      const isBarStart = playedBarIndex !== previousBarIndex;
      chord = { onsetMs, noteIndexes: [], pitches: [], earlierNoteCount, isBarStart, isEmbellished: false };
      chords.push(chord);
    }
    chord.noteIndexes.push(noteIndex);
    chord.pitches.push(pitch);
    chord.isEmbellished ||= isEmbellished(note);
    getOrCreate(chordIndexesByPitch, pitch, () => []).push(chords.length - 1);
    earlierNoteCount++;
    previousBarIndex = playedBarIndex;
  });
  return { notes, chords, chordIndexesByPitch, allowances: indexAllowances(notes, isScored, startMs) };
}
