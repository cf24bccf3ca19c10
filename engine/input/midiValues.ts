/** The limits of MIDI's 7-bit values. */
export const PITCH_COUNT = 128;
export const MAX_VELOCITY = 127;
export const FULL_PEDAL_VALUE = 127;

/** The sustain pedal (CC64) is down from this value on. */
export const PEDAL_DOWN_VALUE = 64;
