import { PITCH_COUNT } from '@/engine/input/midiValues';

/** Identifies a notehead within its bar. The noteheads of a unison share a key, as they share a piano key. */
export function getNoteKey(tick: number, pitch: number): number {
  return tick * PITCH_COUNT + pitch;
}
