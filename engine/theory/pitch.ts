import type { PitchRange } from '@/types/input';
import type { Spelling, Step } from '@/types/score';

export const MIDDLE_C_PITCH = 60;
export const PIANO_RANGE: PitchRange = { lowestPitch: 21, highestPitch: 108 };
/** The most sharps or flats that a key signature has. */
export const MAX_FIFTHS = 7;
export const STEPS: readonly Step[] = ['C', 'D', 'E', 'F', 'G', 'A', 'B'];

const STEP_SEMITONES: Record<Step, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const STEPS_BY_FIFTHS: readonly Step[] = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];

export function getPitch({ step, alter, octave }: Spelling): number {
  return (octave + 1) * 12 + STEP_SEMITONES[step] + alter;
}

/** Counts letter names up from C0, so that consecutive staff positions differ by 1. */
export function getDiatonicIndex({ step, octave }: Spelling): number {
  return octave * 7 + STEPS.indexOf(step);
}

export function isBlackKey(pitch: number): boolean {
  return BLACK_PITCH_CLASSES.includes(pitch % 12);
}

export function isInRange(pitch: number, range: PitchRange): boolean {
  return pitch >= range.lowestPitch && pitch <= range.highestPitch;
}

/** The alteration that a key signature gives to a letter name. */
export function getKeyAlter(step: Step, fifths: number): number {
  return Math.floor((fifths + 6 - STEPS_BY_FIFTHS.indexOf(step)) / 7);
}

/** Spells `pitch` with the name nearest to the key on the line of fifths: E♭ to G♯ in C major. */
export function spellPitch(pitch: number, fifths: number = 0): Spelling {
  // Positions on the line of fifths count from F = 0, and seven fifths make one semitone modulo 12.
  const flattestPosition = fifths - 2;
  const position = flattestPosition + ((((pitch * 7 + 1 - flattestPosition) % 12) + 12) % 12);
  const alter = Math.floor(position / 7);
  const step = STEPS_BY_FIFTHS[position - alter * 7];
  return { step, alter, octave: (pitch - alter - STEP_SEMITONES[step]) / 12 - 1 };
}

/** The letter name with its accidental, such as "F♯". */
export function formatNoteName({ step, alter }: Pick<Spelling, 'step' | 'alter'>): string {
  return step + (alter > 0 ? '♯' : '♭').repeat(Math.abs(alter));
}

/** The name with its octave, such as "F♯4". */
export function formatSpelling(spelling: Spelling): string {
  return `${formatNoteName(spelling)}${spelling.octave}`;
}

export function formatPitch(pitch: number, fifths: number = 0): string {
  return formatSpelling(spellPitch(pitch, fifths));
}
