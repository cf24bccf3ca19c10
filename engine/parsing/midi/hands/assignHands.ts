import { getNoteKey } from '@/engine/score/noteKey';
import type { ImportTask } from '@/types/importing';

import { addNoteTimes, type ConvertTickToMs } from '../timing/tempoMap';
import type { HandNote, MidiPart, TimedNote } from '../types';
import { splitHands } from './splitHands';
import { getTrackHands } from './trackHands';

const NOTES_PER_SLICE = 1024;

/** The notes of `parts` with their hands, in ascending start. */
export function* assignHands(parts: MidiPart[], convertTickToMs: ConvertTickToMs): ImportTask<HandNote[]> {
  const trackHands = getTrackHands(parts);
  const handNotes: HandNote[] = [];
  // Keyed by onset and pitch, because a note that two tracks double is still one key.
  const unassignedNotes = new Map<number, TimedNote>();
  for (const [partIndex, part] of parts.entries()) {
    const hand = trackHands[partIndex];
    for (const [noteIndex, midiNote] of part.notes.entries()) {
      if (noteIndex % NOTES_PER_SLICE === 0) yield 0;
      const note = addNoteTimes(midiNote, convertTickToMs);
      const noteKey = getNoteKey(Math.round(note.startTick), note.pitch);
      if (hand) handNotes.push({ ...note, hand });
      else if (note.endTick > (unassignedNotes.get(noteKey)?.endTick ?? -1))
        unassignedNotes.set(noteKey, note);
    }
  }
  for (const note of handNotes) unassignedNotes.delete(getNoteKey(Math.round(note.startTick), note.pitch));
  const splitNotes = yield* splitHands([...unassignedNotes.values()]);
  return handNotes.concat(splitNotes).sort((first, second) => first.startMs - second.startMs);
}
