export type InputKind = 'midi' | 'screen';

/** A key or pedal event. From an input `timeMs` is on `Clock`; in a run it is on the run's `Timeline`. */
export type InputEvent =
  | { type: 'noteOn'; timeMs: number; pitch: number; velocity: number }
  | { type: 'noteOff'; timeMs: number; pitch: number }
  | { type: 'sustain'; timeMs: number; value: number };

/** MIDI pitches, inclusive. */
export interface PitchRange {
  lowestPitch: number;
  highestPitch: number;
}

/** What an input can supply. An undefined capability is inferred from the events of the run. */
export interface InputCapabilities {
  pitchRange: PitchRange;
  hasTouchSensitivity?: boolean;
  hasPedal?: boolean;
}
