import { formatNote, getNamedPitch, getScaleNote, type NoteName } from '@/engine/theory/noteNames';
import { isBlackKey } from '@/engine/theory/pitch';
import type { Trainer, TrainerItem } from '@/types/trainers';

import { createKeyRange, defineLevel, TREBLE_KEYS } from './defineLevel';

const STAVES = {
  treble: { hand: 'R', keyRange: TREBLE_KEYS, lowestNote: 'C4', highestNote: 'G5' },
  bass: { hand: 'L', keyRange: createKeyRange('C2', 'F4'), lowestNote: 'F2', highestNote: 'C4' },
};
type StaffName = keyof typeof STAVES;
const STAFF_NAMES: StaffName[] = ['treble', 'bass'];
const SIGNATURE_KEYS = ['G', 'D', 'A', 'E', 'F', 'Bb', 'Eb', 'Ab'];
const SEARCHED_DEGREE_COUNT = 7 * 5;

function createItem(staffName: StaffName, note: NoteName, key: string = 'C'): TrainerItem {
  const { hand, keyRange } = STAVES[staffName];
  return {
    id: `${staffName} ${key} ${note}`,
    name: formatNote(note),
    prompt: 'Play this note',
    instruction: key === 'C' ? 'In the octave shown.' : 'Mind the key signature.',
    notation: `key: ${key}\n${hand}: ${note}/1`,
    keyRange,
  };
}

function listScaleNotes(key: string, lowestNote: NoteName, highestNote: NoteName): NoteName[] {
  const { lowestPitch, highestPitch } = createKeyRange(lowestNote, highestNote);
  return Array.from({ length: SEARCHED_DEGREE_COUNT }, (_, degree) =>
    getScaleNote(`${key}1`, 'major', degree),
  ).filter((note) => getNamedPitch(note) >= lowestPitch && getNamedPitch(note) <= highestPitch);
}

function listNaturals(staffName: StaffName, lowestNote: NoteName, highestNote: NoteName): TrainerItem[] {
  return listScaleNotes('C', lowestNote, highestNote).map((note) => createItem(staffName, note));
}

function listStaffNotes(staffName: StaffName, key: string): NoteName[] {
  return listScaleNotes(key, STAVES[staffName].lowestNote, STAVES[staffName].highestNote);
}

/** B major has the five black keys as sharps, and D♭ major has them as flats. */
function listAccidentals(staffName: StaffName): TrainerItem[] {
  return ['B', 'Db']
    .flatMap((key) => listStaffNotes(staffName, key))
    .filter((note) => isBlackKey(getNamedPitch(note)))
    .map((note) => createItem(staffName, note));
}

function listSignatureNotes(staffName: StaffName): TrainerItem[] {
  return SIGNATURE_KEYS.flatMap((key) =>
    listStaffNotes(staffName, key).map((note) => createItem(staffName, note, key)),
  );
}

export const NOTES_TRAINER: Trainer = {
  id: 'notes',
  title: 'Note reading',
  summary: 'See a note and play it',
  levels: [
    defineLevel('Treble clef, the octave from middle C', () => listNaturals('treble', 'C4', 'C5')),
    defineLevel('Both clefs, around middle C', () => [
      ...listNaturals('treble', 'C4', 'C5'),
      ...listNaturals('bass', 'C3', 'C4'),
    ]),
    defineLevel('Every line and space of both staves', () => [
      ...listNaturals('treble', 'C4', 'G5'),
      ...listNaturals('bass', 'F2', 'C4'),
    ]),
    defineLevel('Ledger lines above and below', () => [
      ...listNaturals('treble', 'G3', 'C6'),
      ...listNaturals('bass', 'C2', 'F4'),
    ]),
    defineLevel('Sharps and flats', () => STAFF_NAMES.flatMap(listAccidentals)),
    defineLevel('Key signatures', () => STAFF_NAMES.flatMap(listSignatureNotes)),
  ],
};
