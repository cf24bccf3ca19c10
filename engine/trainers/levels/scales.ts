import {
  formatKey,
  formatLetter,
  getScaleNote,
  getTonic,
  isMinorKey,
  type NoteName,
  shiftOctaves,
} from '@/engine/theory/noteNames';
import type { Trainer, TrainerItem } from '@/types/trainers';

import { createKeyRange, defineLevel } from './defineLevel';

type Motion = 'similar' | 'contrary';

/** The fingers of one rising octave, right hand first. Keys that are not listed use those of C major. */
const FINGERINGS: Record<string, [string, string]> = {
  C: ['12312345', '54321321'],
  F: ['12341234', '54321321'],
  Fm: ['12341234', '54321321'],
  B: ['12312345', '43214321'],
  Bm: ['12312345', '43214321'],
  Bb: ['21231234', '32143213'],
  Eb: ['21234123', '32143213'],
  Ab: ['23123123', '32143213'],
  'F#': ['23412312', '43213214'],
  'F#m': ['23123123', '43213214'],
  'C#m': ['23123123', '32143213'],
};
const RISING_DEGREES = [0, 1, 2, 3, 4, 5, 6, 7];
const OCTAVE_DEGREE = 7;
/** A scale is split where the right thumb last passes under, up to this degree. */
const LAST_SPLIT_DEGREE = 5;
const GROUPS_PER_SCALE = 4;

const GROUP_NAMES: Record<Motion, string[]> = {
  similar: ['Up, first group', 'Up to the top', 'Down, first group', 'Down to the keynote'],
  contrary: ['Outwards, first group', 'Out to the ends', 'Inwards, first group', 'In to the keynote'],
};

/** On G, A and B the right hand starts below middle C, to stay near the staves. */
function getRightTonic(key: string): NoteName {
  return getTonic(key, /^[GAB]/.test(key) ? 3 : 4);
}

function listScaleItems(key: string, motion: Motion): TrainerItem[] {
  const isMinor = isMinorKey(key);
  const tonic = getRightTonic(key);
  const [rightFingers, leftFingers] = FINGERINGS[key] ?? FINGERINGS.C;
  const getNote = (degree: number): NoteName =>
    getScaleNote(tonic, isMinor ? 'harmonic minor' : 'major', degree);
  const formatRightNote = (degree: number): string => `${getNote(degree)}-${rightFingers[degree]}/4`;
  const formatLeftNote = (degree: number): string => {
    const leftDegree = motion === 'similar' ? degree : OCTAVE_DEGREE - degree;
    return `${getNote(leftDegree - OCTAVE_DEGREE)}-${leftFingers[leftDegree]}/4`;
  };

  const splitDegree = rightFingers.lastIndexOf('1', LAST_SPLIT_DEGREE);
  const lowerGroup = RISING_DEGREES.slice(0, splitDegree);
  const upperGroup = RISING_DEGREES.slice(splitDegree);
  const groups = [lowerGroup, upperGroup, [...upperGroup].reverse(), [...lowerGroup].reverse()];
  const scaleName = formatKey(key);
  return groups.map((degrees, groupIndex) => ({
    id: `${key} ${motion} ${groupIndex}`,
    name: `${scaleName}, ${formatLetter(getNote(degrees[0]))} to ${formatLetter(getNote(degrees[degrees.length - 1]))}`,
    prompt: isMinor ? `${formatLetter(tonic)} harmonic minor` : scaleName,
    instruction: `${GROUP_NAMES[motion][groupIndex]}. Both hands.`,
    notation: [
      `key: ${key}`,
      `meter: ${degrees.length}/4`,
      `R: ${degrees.map(formatRightNote).join(' ')}`,
      `L: ${degrees.map(formatLeftNote).join(' ')}`,
    ].join('\n'),
    keyRange: createKeyRange(shiftOctaves(tonic, -1), shiftOctaves(tonic, 1)),
  }));
}

function listItems(keys: string, motion: Motion): TrainerItem[] {
  return keys.split(' ').flatMap((key) => listScaleItems(key, motion));
}

export const SCALES_TRAINER: Trainer = {
  id: 'scales',
  title: 'Scales',
  summary: 'Both hands, one finger group at a time',
  groupSize: GROUPS_PER_SCALE,
  levels: [
    defineLevel('C and G major, in contrary motion', () => listItems('C G', 'contrary')),
    defineLevel('C, G, D and F major, in similar motion', () => listItems('C G D F', 'similar')),
    defineLevel('A, E, B, B♭ and E♭ major', () => listItems('A E B Bb Eb', 'similar')),
    defineLevel('A, E, D, G and C harmonic minor', () => listItems('Am Em Dm Gm Cm', 'similar')),
    defineLevel('A♭ and F♯ major; B, F, F♯ and C♯ minor', () => listItems('Ab F# Bm Fm F#m C#m', 'similar')),
  ],
};
