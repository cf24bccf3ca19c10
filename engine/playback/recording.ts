import { PEDAL_DOWN_VALUE } from '@/engine/input/midiValues';
import type { KeyMatch, KeyPress } from '@/types/grading';
import type { InputEvent } from '@/types/input';
import type { ExpectedNote } from '@/types/timeline';

/** Events on the timeline's time. A `noteOn` carries what it was matched to. */
export type Recording = { event: InputEvent; match?: KeyMatch }[];

/** A key of self-paced playing, recorded at the onset of the note that it was taken for. */
export function createUntimedEntry(
  { pitch, velocity }: KeyPress,
  { kind, noteIndex }: Pick<KeyMatch, 'kind' | 'noteIndex'>,
  notes: ExpectedNote[],
): Recording[number] {
  const key = { pitch, velocity, timeMs: notes[noteIndex].onsetMs };
  return { event: { type: 'noteOn', ...key }, match: { ...key, kind, noteIndex, offsetMs: 0 } };
}

/** Keeps what belongs to the notes before `endMs`, and releases the keys and the pedal there, so that playing can resume. */
export function truncateRecording(recording: Recording, notes: ExpectedNote[], endMs: number): Recording {
  const keptEntries: Recording = [];
  const heldPitches = new Set<number>();
  let isPedalDown = false;
  for (const entry of recording) {
    const { event, match } = entry;
    if (event.type === 'noteOn') {
      if (!match || notes[match.noteIndex].onsetMs >= endMs) continue;
      heldPitches.add(event.pitch);
      keptEntries.push(entry);
    } else if (event.timeMs < endMs && (event.type === 'sustain' || heldPitches.delete(event.pitch))) {
      if (event.type === 'sustain') isPedalDown = event.value >= PEDAL_DOWN_VALUE;
      keptEntries.push(entry);
    }
  }
  if (isPedalDown) keptEntries.push({ event: { type: 'sustain', value: 0, timeMs: endMs } });
  for (const pitch of heldPitches) keptEntries.push({ event: { type: 'noteOff', pitch, timeMs: endMs } });
  return keptEntries;
}
