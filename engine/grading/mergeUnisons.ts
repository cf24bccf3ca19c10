import type { ExpectedNote } from '@/types/timeline';

/** Onsets that differ by less than this are one onset with a rounding error. */
const ONSET_EPSILON_MS = 0.01;

function mergePair<Note extends ExpectedNote>(first: Note, second: Note): Note {
  if (first.role !== second.role) return first.role === 'required' ? first : second;
  const [longer, shorter] = second.durationMs > first.durationMs ? [second, first] : [first, second];
  const merged = { ...shorter, ...longer };
  if (shorter.durationMs < longer.durationMs) merged.alternativeDurationMs = shorter.durationMs;
  return merged;
}

function cutDuration(note: ExpectedNote, maximumMs: number): void {
  note.durationMs = Math.min(note.durationMs, maximumMs);
  if (note.alternativeDurationMs !== undefined && note.alternativeDurationMs >= maximumMs) {
    delete note.alternativeDurationMs;
  }
}

/** Cue and hidden notes need not be played, so they cut nothing: files often write out a trill as hidden notes. */
function cutDurations(notes: ExpectedNote[]): void {
  const nextOnsetsByPitch = new Map<number, number>();
  for (let index = notes.length - 1; index >= 0; index--) {
    const note = notes[index];
    if (note.role === 'grace') continue;
    const nextOnsetMs = nextOnsetsByPitch.get(note.pitch);
    if (nextOnsetMs !== undefined) cutDuration(note, nextOnsetMs - note.onsetMs);
    if (note.role === 'required') nextOnsetsByPitch.set(note.pitch, note.onsetMs);
  }
}

/**
 * Sorts `notes` by onset and pitch, makes each unison one note, and cuts each length at the next required
 * onset of its pitch. Ties must be merged already. The array and its notes are modified.
 */
export function mergeUnisons<Note extends ExpectedNote>(notes: Note[]): Note[] {
  notes.sort((first, second) => first.onsetMs - second.onsetMs || first.pitch - second.pitch);
  const mergedNotes: Note[] = [];
  const lastIndexByPitch = new Map<number, number>();
  for (const note of notes) {
    if (note.role === 'grace') {
      mergedNotes.push(note);
      continue;
    }
    const lastIndex = lastIndexByPitch.get(note.pitch);
    if (lastIndex !== undefined && note.onsetMs - mergedNotes[lastIndex].onsetMs < ONSET_EPSILON_MS) {
      mergedNotes[lastIndex] = mergePair(mergedNotes[lastIndex], note);
    } else {
      lastIndexByPitch.set(note.pitch, mergedNotes.length);
      mergedNotes.push(note);
    }
  }
  cutDurations(mergedNotes);
  return mergedNotes;
}
