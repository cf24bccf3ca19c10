import type { KeyMatch } from '@/types/grading';
import type { InputEvent } from '@/types/input';
import type { ExpectedNote } from '@/types/timeline';

/** Events on the timeline's time. A `noteOn` carries what it was matched to. */
export type Recording = { event: InputEvent; match?: KeyMatch }[];

/** Keeps what belongs to the notes before `endMs`, so that playing can resume there. */
export function truncateRecording(recording: Recording, notes: ExpectedNote[], endMs: number): Recording {
  const keptEntries: Recording = [];
  const heldPitches = new Set<number>();
  for (const entry of recording) {
    const { event, match } = entry;
    if (event.type === 'noteOn') {
      if (!match || notes[match.noteIndex].onsetMs >= endMs) continue;
      heldPitches.add(event.pitch);
      keptEntries.push(entry);
    } else if (event.timeMs < endMs && (event.type === 'sustain' || heldPitches.delete(event.pitch))) {
      keptEntries.push(entry);
    }
  }
  for (const pitch of heldPitches) keptEntries.push({ event: { type: 'noteOff', pitch, timeMs: endMs } });
  return keptEntries;
}
