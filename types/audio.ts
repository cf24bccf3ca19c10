import type { Unsubscribe } from './store';

export type ClickAccent = 'downbeat' | 'beat' | 'subdivision';

export type SoundEvent =
  | { kind: 'click'; timeMs: number; accent: ClickAccent }
  | { kind: 'note'; timeMs: number; pitch: number; durationMs: number; velocity: number };

/** Timed sound, read ahead in windows. Time 0 is the start of playback. */
export interface SoundProgram {
  /** `Infinity` for a program that runs until it is stopped. */
  durationMs: number;
  /** Its events can still change while it plays, so it is read as late as possible. */
  isLive?: boolean;
  /** The events that start in `[fromMs, toMs)`, in ascending time. */
  getEvents(fromMs: number, toMs: number): SoundEvent[];
}

export interface SoundPlayback {
  /** The `Clock` time at which time 0 of the program is heard. */
  startTimeMs: number;
  stop(): void;
}

export interface AudioOutput {
  /** Starts a program and stops any other. It never throws: on failure the clock runs unanchored. */
  play(program: SoundProgram): SoundPlayback;
  /** Prepares the pitches that `startNote` is about to be given. */
  preloadPitches(pitches: number[]): void;
  startNote(pitch: number, velocity: number): void;
  stopNote(pitch: number): void;
  onFailure(listener: () => void): Unsubscribe;
  /** The system stopped timed sound, as for a phone call. */
  onInterruption(listener: () => void): Unsubscribe;
}
