import type { Onset, TimedNote } from './types';

/** The largest interval between successive notes of one chord. */
const CHORD_STEP_MS = 40;
const CHORD_SPREAD_MS = 100;
/** The notes of a chord sound together for at least this long, which the notes of a fast run do not. */
const CHORD_OVERLAP_MS = 25;
const SIMULTANEOUS_MS = 15;
/** A player may roll a chord, or play the bass early, by this much when the notes then sound together. */
const ROLLED_SPREAD_MS = 110;
const ROLLED_OVERLAP_MS = 150;

function isPartOfOnset(onset: Onset, note: TimedNote): boolean {
  const previousNote = onset.notes[onset.notes.length - 1];
  const spreadMs = note.startMs - onset.timeMs;
  if (spreadMs <= SIMULTANEOUS_MS) return true;
  return (
    spreadMs <= CHORD_SPREAD_MS &&
    note.startMs - previousNote.startMs <= CHORD_STEP_MS &&
    previousNote.endMs - note.startMs >= CHORD_OVERLAP_MS
  );
}

/** Groups notes into onsets, in ascending time. */
export function groupOnsets<Note extends TimedNote>(notes: Note[]): Onset<Note>[] {
  const onsets: Onset<Note>[] = [];
  for (const note of [...notes].sort((first, second) => first.startMs - second.startMs)) {
    const onset = onsets[onsets.length - 1];
    if (onset && isPartOfOnset(onset, note)) onset.notes.push(note);
    else onsets.push({ timeMs: note.startMs, notes: [note] });
  }
  for (const onset of onsets) onset.notes.sort((first, second) => first.pitch - second.pitch);
  return onsets;
}

/** Joins the onsets of a rolled chord, which only a performance has. */
export function mergeSpreadChords<Note extends TimedNote>(onsets: Onset<Note>[]): Onset<Note>[] {
  const mergedOnsets: Onset<Note>[] = [];
  for (const { timeMs, notes } of onsets) {
    const previous = mergedOnsets[mergedOnsets.length - 1];
    const isHeld = (note: Note): boolean => note.endMs - timeMs >= ROLLED_OVERLAP_MS;
    if (
      previous &&
      timeMs - previous.timeMs <= ROLLED_SPREAD_MS &&
      previous.notes.every(isHeld) &&
      notes.every(isHeld)
    ) {
      previous.notes = previous.notes.concat(notes).sort((first, second) => first.pitch - second.pitch);
    } else {
      mergedOnsets.push({ timeMs, notes });
    }
  }
  return mergedOnsets;
}
