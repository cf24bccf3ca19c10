import { hasDoubleAccidental, type NoteName, transposeNote } from '@/engine/theory/noteNames';
import type { Trainer, TrainerItem } from '@/types/trainers';

import { defineLevel, TREBLE_KEYS } from './defineLevel';

const INTERVAL_NAMES = {
  '2m': 'Minor 2nd',
  '2M': 'Major 2nd',
  '3m': 'Minor 3rd',
  '3M': 'Major 3rd',
  '4P': 'Perfect 4th',
  '4A': 'Tritone',
  '5P': 'Perfect 5th',
  '6m': 'Minor 6th',
  '6M': 'Major 6th',
  '7m': 'Minor 7th',
  '7M': 'Major 7th',
  '8P': 'Octave',
};
type Interval = keyof typeof INTERVAL_NAMES;
type Direction = 'rising' | 'falling' | 'together';

/** An item offers the four intervals of its set as choices. */
const ALL_CHOICE_SETS: Interval[][] = [
  ['2m', '2M', '3m', '3M'],
  ['4P', '4A', '5P', '6m'],
  ['6M', '7m', '7M', '8P'],
];
const LOWER_NOTES = ['C4', 'D4', 'E4', 'F4', 'G4', 'A4'];
const UPPER_NOTES = ['G4', 'A4', 'B4', 'C5', 'D5', 'E5'];

function getSecondNote(firstNote: NoteName, interval: Interval, direction: Direction): NoteName {
  return transposeNote(firstNote, direction === 'falling' ? `-${interval}` : interval);
}

function createItem(
  firstNote: NoteName,
  interval: Interval,
  direction: Direction,
  choiceSet: Interval[],
): TrainerItem {
  const secondNote = getSecondNote(firstNote, interval, direction);
  const bar = direction === 'together' ? `[${firstNote} ${secondNote}]/1` : `${firstNote}/2 ${secondNote}`;
  const notation = `tempo: 160\nR: ${bar}`;
  return {
    id: `${direction} ${firstNote} ${interval}`,
    name: INTERVAL_NAMES[interval],
    prompt: 'Which interval?',
    instruction: 'Tap its name, or play it from the lit key.',
    notation,
    soundNotation: notation,
    keyRange: TREBLE_KEYS,
    choices: choiceSet.map((choice) => INTERVAL_NAMES[choice]),
    rightChoice: INTERVAL_NAMES[interval],
  };
}

function listItems(choiceSets: Interval[][], direction: Direction): TrainerItem[] {
  const firstNotes = direction === 'falling' ? UPPER_NOTES : LOWER_NOTES;
  return choiceSets.flatMap((choiceSet) =>
    choiceSet.flatMap((interval) =>
      firstNotes
        .filter((note) => !hasDoubleAccidental(getSecondNote(note, interval, direction)))
        .map((note) => createItem(note, interval, direction, choiceSet)),
    ),
  );
}

export const INTERVALS_TRAINER: Trainer = {
  id: 'intervals',
  title: 'Interval hearing',
  summary: 'Hear two notes and name the gap',
  levels: [
    defineLevel('Four well-spaced intervals, rising', () => listItems([['2M', '3M', '5P', '8P']], 'rising')),
    defineLevel('Major or minor, fourth or fifth', () =>
      listItems([ALL_CHOICE_SETS[0], ['4P', '5P', '6M', '8P']], 'rising'),
    ),
    defineLevel('All twelve intervals, rising', () => listItems(ALL_CHOICE_SETS, 'rising')),
    defineLevel('All twelve intervals, falling', () => listItems(ALL_CHOICE_SETS, 'falling')),
    defineLevel('Both notes together', () => listItems(ALL_CHOICE_SETS, 'together')),
  ],
};
