import type { KeyMatch, NoteOutcome, NoteResult } from '@/types/grading';
import type { ExpectedNote } from '@/types/timeline';

import { classifyOffset } from './noteTiming';
import type { PerformedBar } from './performedBars';

function createResult(
  note: ExpectedNote,
  noteIndex: number,
  result: NoteOutcome,
  key?: KeyMatch,
): NoteResult {
  const noteResult: NoteResult = {
    noteIndex,
    result,
    offsetMs: key ? key.offsetMs : 0,
    velocity: key ? key.velocity : 0,
    tick: note.tick,
    pitch: key ? key.pitch : note.pitch,
    hand: note.hand,
  };
  if (note.tiedPositions && result !== 'wrong') noteResult.tiedPositions = note.tiedPositions;
  return noteResult;
}

/** `notes` is `Timeline.notes`. Each wrong key follows the note that it is nearest to. */
export function listNoteResults(bar: PerformedBar, notes: ExpectedNote[]): NoteResult[] {
  const results = bar.notes.map(({ note, noteIndex, key }) =>
    createResult(note, noteIndex, key ? classifyOffset(key.offsetMs) : 'missed', key),
  );
  if (bar.wrongKeys.length === 0) return results;
  for (const key of bar.wrongKeys)
    results.push(createResult(notes[key.noteIndex], key.noteIndex, 'wrong', key));
  return results.sort(
    (first, second) =>
      first.noteIndex - second.noteIndex ||
      Number(first.result === 'wrong') - Number(second.result === 'wrong'),
  );
}
