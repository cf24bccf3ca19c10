import { findLowerBound } from '@/engine/math/search';
import type { SoundEvent } from '@/types/audio';
import type { DynamicLevel } from '@/types/score';
import type { ExpectedNote, ExpectedPedal } from '@/types/timeline';

import { GRACE_NOTE_MS } from './expectedNotes';
import { TIME_EPSILON_MS } from './timeConversion';

const VELOCITIES: Record<DynamicLevel, number> = {
  ppp: 28,
  pp: 38,
  p: 50,
  mp: 62,
  mf: 74,
  f: 88,
  ff: 102,
  fff: 114,
};
const STACCATO_FRACTION = 0.5;

export type NoteEvent = Extract<SoundEvent, { kind: 'note' }>;

export function getNoteVelocity(note: ExpectedNote): number {
  return VELOCITIES[note.dynamic ?? 'mf'];
}

function createNoteEvent(note: ExpectedNote, pedals: ExpectedPedal[]): NoteEvent {
  const event = { kind: 'note', pitch: note.pitch, velocity: getNoteVelocity(note) } as const;
  if (note.role === 'grace')
    return { ...event, timeMs: note.onsetMs - note.durationMs, durationMs: GRACE_NOTE_MS };
  const keyReleaseMs = note.onsetMs + note.durationMs * (note.isStaccato ? STACCATO_FRACTION : 1);
  const pedal = pedals[findLowerBound(pedals, keyReleaseMs - TIME_EPSILON_MS, ({ pressMs }) => pressMs) - 1];
  const endMs = Math.max(keyReleaseMs, pedal?.releaseMs ?? 0);
  return { ...event, timeMs: note.onsetMs, durationMs: endMs - note.onsetMs };
}

/** The sound of `notes` as written, sustained by `pedals`. Cue and hidden notes are silent. */
export function getNoteEvents(notes: ExpectedNote[], pedals: ExpectedPedal[]): NoteEvent[] {
  return notes
    .filter((note) => note.role !== 'optional' || note.ornamentPitches)
    .map((note) => createNoteEvent(note, pedals));
}
