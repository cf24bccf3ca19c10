import {
  type ChordType,
  formatLetter,
  getNamedPitch,
  hasDoubleAccidental,
  type NoteName,
  shiftOctaves,
  spellChord,
} from '@/engine/theory/noteNames';

import { TREBLE_KEYS } from './defineLevel';

export const CHORD_TYPES: Record<ChordType, { name: string; suffix: string }> = {
  M: { name: 'Major', suffix: '' },
  m: { name: 'Minor', suffix: 'm' },
  dim: { name: 'Diminished', suffix: 'dim' },
  aug: { name: 'Augmented', suffix: 'aug' },
  '7': { name: 'Dominant 7th', suffix: '7' },
  maj7: { name: 'Major 7th', suffix: 'maj7' },
  m7: { name: 'Minor 7th', suffix: 'm7' },
  m7b5: { name: 'Half-diminished', suffix: 'm7♭5' },
};

export const INVERSION_NAMES = ['Root position', 'First inversion', 'Second inversion', 'Third inversion'];

export interface Voicing {
  chordType: ChordType;
  inversion: number;
  /** In ascending pitch, within `TREBLE_KEYS`. */
  notes: NoteName[];
  /** Such as "F♯ minor". */
  name: string;
  /** Such as "F♯m/A". */
  symbol: string;
}

function createVoicing(root: NoteName, chordType: ChordType, inversion: number): Voicing {
  const spelledNotes = spellChord(root, chordType, inversion);
  const isTooHigh = spelledNotes.some((note) => getNamedPitch(note) > TREBLE_KEYS.highestPitch - 2);
  const notes = spelledNotes.map((note) => shiftOctaves(note, isTooHigh ? -1 : 0));
  const { name, suffix } = CHORD_TYPES[chordType];
  return {
    chordType,
    inversion,
    notes,
    name: `${formatLetter(root)} ${name.toLowerCase()}`,
    symbol: `${formatLetter(root)}${suffix}${inversion > 0 ? `/${formatLetter(notes[0])}` : ''}`,
  };
}

/** Every combination that is spelled without a double accidental. `roots` is a list such as "C F# Bb". */
export function listVoicings(roots: string, chordTypes: ChordType[], inversions: number[]): Voicing[] {
  return roots
    .split(' ')
    .flatMap((root) =>
      chordTypes.flatMap((chordType) =>
        inversions.map((inversion) => createVoicing(`${root}4`, chordType, inversion)),
      ),
    )
    .filter(({ notes }) => !notes.some(hasDoubleAccidental));
}
