import type { ChordType } from '@/engine/theory/noteNames';
import type { Trainer, TrainerItem } from '@/types/trainers';

import { CHORD_TYPES, INVERSION_NAMES, listVoicings, type Voicing } from './chordVoicings';
import { defineLevel, TREBLE_KEYS } from './defineLevel';

const ROOTS = 'C D Eb E F G A Bb';
const TRIAD_INVERSIONS = [0, 1, 2];

function createItem({ notes, name }: Voicing, isBrokenFirst: boolean): TrainerItem {
  const chordBar = `[${notes.join(' ')}]/1`;
  return {
    id: `${isBrokenFirst ? 'broken' : 'blocked'} ${notes.join(' ')}`,
    name,
    prompt: 'Which chord?',
    instruction: 'Tap its name, or play it upwards from the lit key.',
    notation: `R: ${chordBar}`,
    soundNotation: `tempo: 150\nR: ${isBrokenFirst ? `${notes.join('/4 ')} r | ` : ''}${chordBar}`,
    keyRange: TREBLE_KEYS,
  };
}

function listTypeItems(chordTypes: ChordType[], isBrokenFirst: boolean): TrainerItem[] {
  return listVoicings(ROOTS, chordTypes, [0]).map((voicing) => ({
    ...createItem(voicing, isBrokenFirst),
    choices: chordTypes.map((chordType) => CHORD_TYPES[chordType].name),
    rightChoice: CHORD_TYPES[voicing.chordType].name,
  }));
}

function listInversionItems(): TrainerItem[] {
  return listVoicings(ROOTS, ['M', 'm'], TRIAD_INVERSIONS).map((voicing) => ({
    ...createItem(voicing, false),
    id: `inversion ${voicing.notes.join(' ')}`,
    name: voicing.symbol,
    prompt: 'Which position?',
    choices: TRIAD_INVERSIONS.map((inversion) => INVERSION_NAMES[inversion]),
    rightChoice: INVERSION_NAMES[voicing.inversion],
  }));
}

export const CHORD_HEARING_TRAINER: Trainer = {
  id: 'chord_hearing',
  title: 'Chord hearing',
  summary: 'Hear a chord and name it',
  levels: [
    defineLevel('Major or minor, note by note first', () => listTypeItems(['M', 'm'], true)),
    defineLevel('Major, minor or diminished', () => listTypeItems(['M', 'm', 'dim'], true)),
    defineLevel('All four triads, notes together', () => listTypeItems(['M', 'm', 'dim', 'aug'], false)),
    defineLevel('Inversions of major and minor triads', listInversionItems),
    defineLevel('Four kinds of seventh chord', () => listTypeItems(['maj7', '7', 'm7', 'm7b5'], false)),
  ],
};
