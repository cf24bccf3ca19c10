import { get as getChord } from '@tonaljs/chord';
import { get as getNote, transpose } from '@tonaljs/note';
import { get as getScale } from '@tonaljs/scale';

import type { Spelling, Step } from '@/types/score';

import { formatNoteName, formatSpelling, getPitch } from './pitch';

/** A note as the text notation writes it, such as "F#4" or "Bb3". */
export type NoteName = string;

type ScaleType = 'major' | 'minor' | 'harmonic minor';
export type ChordType = 'M' | 'm' | 'dim' | 'aug' | '7' | 'maj7' | 'm7' | 'm7b5';

function parseNoteName(name: NoteName): Spelling {
  const { empty, letter, alt, oct } = getNote(name);
  if (empty || oct === undefined) throw new Error(`name "${name}" is not a note with an octave`);
  return { step: letter as Step, alter: alt, octave: oct };
}

export function getNamedPitch(name: NoteName): number {
  return getPitch(parseNoteName(name));
}

/** "F♯" for "F#4". */
export function formatLetter(name: NoteName): string {
  return formatNoteName(parseNoteName(name));
}

/** "F♯4" for "F#4". */
export function formatNote(name: NoteName): string {
  return formatSpelling(parseNoteName(name));
}

export function hasDoubleAccidental(name: NoteName): boolean {
  return Math.abs(parseNoteName(name).alter) > 1;
}

/** `interval` is a number and a quality, such as "3m", with a minus sign for a falling interval. */
export function transposeNote(name: NoteName, interval: string): NoteName {
  return transpose(name, interval);
}

export function shiftOctaves(name: NoteName, octaveCount: number): NoteName {
  const { pc } = getNote(name);
  return `${pc}${parseNoteName(name).octave + octaveCount}`;
}

/** The note `degree` steps of the scale above `tonic`. Degree 0 is the tonic, and -1 the note below it. */
export function getScaleNote(tonic: NoteName, scaleType: ScaleType, degree: number): NoteName {
  const { intervals } = getScale(scaleType);
  const octaveCount = Math.floor(degree / intervals.length);
  return shiftOctaves(transpose(tonic, intervals[degree - octaveCount * intervals.length]), octaveCount);
}

/** The chord in close position, in ascending pitch. `inversion` 0 is root position. */
export function spellChord(root: NoteName, chordType: ChordType, inversion: number): NoteName[] {
  const notes = getChord(`C${chordType}`).intervals.map((interval) => transpose(root, interval));
  return [...notes.slice(inversion), ...notes.slice(0, inversion).map((name) => shiftOctaves(name, 1))];
}

/** The tonic in `octave` of a key that is written as in the text notation: "Bb" or "F#m". */
export function getTonic(key: string, octave: number): NoteName {
  return `${key.replace('m', '')}${octave}`;
}

export function isMinorKey(key: string): boolean {
  return key.endsWith('m');
}

/** "B♭ major" for "Bb". */
export function formatKey(key: string): string {
  return `${formatLetter(getTonic(key, 4))} ${isMinorKey(key) ? 'minor' : 'major'}`;
}
