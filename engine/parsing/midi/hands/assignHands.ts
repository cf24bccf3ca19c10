import { getNoteKey } from '@/engine/score/noteKey';
import type { ImportTask } from '@/types/importing';

import { addNoteTimes, type TickToMs } from '../timing/tempoMap';
import type { HandNote, MidiPart, TimedNote } from '../types';
import { splitHands } from './splitHands';
import { getTrackHands } from './trackHands';

/** The notes of `parts` with their hands, in ascending start. */
export function* assignHands(parts: MidiPart[], tickToMs: TickToMs): ImportTask<HandNote[]> {
  const trackHands = getTrackHands(parts);
  const handNotes: HandNote[] = [];
  // Keyed by onset and pitch, because a note that two tracks double is still one key.
  const unassignedNotes = new Map<number, TimedNote>();
  parts.forEach((part, partIndex) => {
    const hand = trackHands[partIndex];
    for (const midiNote of part.notes) {
      const note = addNoteTimes(midiNote, tickToMs);
      const noteKey = getNoteKey(Math.round(note.startTick), note.pitch);
      if (hand) handNotes.push({ ...note, hand });
      else if (note.endTick > (unassignedNotes.get(noteKey)?.endTick ?? -1))
        unassignedNotes.set(noteKey, note);
    }
  });
  for (const note of handNotes) unassignedNotes.delete(getNoteKey(Math.round(note.startTick), note.pitch));
  const splitNotes = yield* splitHands([...unassignedNotes.values()]);
  return handNotes.concat(splitNotes).sort((first, second) => first.startMs - second.startMs);
}
