import { computeSum } from '@/engine/math/statistics';
import { readSequence } from '@/engine/parsing/midi/file/readSequence';
import { drainTask } from '@/engine/tasks/runTask';

/** The values that the corpus lists for a MIDI file, over every part. */
export function measureMidi(
  bytes: Uint8Array,
): Record<'format' | 'trackCount' | 'noteCount' | 'pitchSum', number> {
  const { format, trackCount, parts } = drainTask(readSequence(bytes));
  const pitches = parts.flatMap((part) => part.notes.map((note) => note.pitch));
  return { format, trackCount, noteCount: pitches.length, pitchSum: computeSum(pitches) };
}
