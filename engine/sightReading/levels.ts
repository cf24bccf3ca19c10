import type { MeterName, MeterRhythms, SightReadingLevel } from '@/types/sightReading';

/** Each argument is bars separated by "|". */
function defineRhythms(motifs: string, answers: string, cadences: string): MeterRhythms {
  return { motifs: motifs.split(' | '), answers: answers.split(' | '), cadences: cadences.split(' | ') };
}

/** Four bars of 2/4 in halves and quarters hold few tunes, so level 1 seldom uses it. */
const FIRST_LEVEL_METERS: MeterName[] = [...new Array<MeterName>(19).fill('4/4'), '2/4'];

export const SIGHT_READING_LEVELS: SightReadingLevel[] = [
  {
    title: 'First steps',
    summary: 'Treble or bass clef, from C to G, in crotchets and minims.',
    keys: ['C'],
    meters: FIRST_LEVEL_METERS,
    rhythms: {
      '4/4': defineRhythms(
        '4 4 4 4 | 4 4 4 4 | 4 4 4 4 | 4 4 2 | 2 4 4',
        '4 4 2 | 4 4 2 | 2 2 | 4 4 4 4 | 4 4 4 4 | 2 4 4',
        '2 2 | 4 4 2 | 4 4 2',
      ),
      '2/4': defineRhythms('4 4', '4 4 | 4 4 | 2', '2'),
    },
    hands: 'single',
    range: 'tonic',
    quarterBpm: 72,
  },
  {
    title: 'Hands take turns',
    summary: 'Any five-finger position. Adds 3/4, dotted minims, paired quavers and rests.',
    keys: ['G', 'F', 'Am'],
    meters: ['4/4', '4/4', '3/4', '3/4', '2/4'],
    rhythms: {
      '4/4': defineRhythms(
        '4 8 8 4 4 | 8 8 4 4 4 | 4 4 8 8 4 | 2 8 8 4 | 4 r4 4 4 | 8 8 8 8 4 4',
        '4 4 2 | 2. r4 | 4 4 4 r4 | 8 8 4 2',
        '2. r4 | 4 4 2 | 2 2',
      ),
      '3/4': defineRhythms(
        '4 4 4 | 4 8 8 4 | 8 8 4 4 | 2 8 8 | 4 4 8 8',
        '2. | 2 r4 | 4 4 r4 | 4 2 | 8 8 2',
        '2. | 2 r4',
      ),
      '2/4': defineRhythms('8 8 4 | 4 8 8 | 8 8 8 8', '4 4 | 4 r4 | 8 8 4', '2 | 4 4'),
    },
    hands: 'alternating',
    range: 'fiveFinger',
    quarterBpm: 72,
  },
  {
    title: 'Hands together',
    summary: 'Both hands in five-finger position. Adds dotted crotchets and ties.',
    keys: ['D', 'Dm', 'Em'],
    meters: ['4/4', '4/4', '4/4', '3/4', '3/4', '2/4'],
    rhythms: {
      '4/4': defineRhythms(
        '4. 8 4 4 | 4 4 4. 8 | 4. 8 4. 8 | 8 8 4 4. 8 | 2~8 8 4 | 4. 8 8 8 4',
        '4 4 2 | 4. 8 2 | 4 4 4 r4 | 8 8 4 2 | 2~8 8 4',
        '2. r4 | 4. 8 2 | 4 4 2',
      ),
      '3/4': defineRhythms(
        '4. 8 4 | 4. 8 8 8 | 8 8 4. 8 | 4 8 8 4',
        '2. | 2 4 | 4. 8 4 | 4 4 r4 | 2~8 8',
        '2. | 2 r4',
      ),
      '2/4': defineRhythms('4. 8 | 8 8 8 8 | 4~8 8', '4. 8 | 8 8 4', '2 | 8 8 4'),
    },
    hands: 'together',
    range: 'tonic',
    quarterBpm: 66,
  },
  {
    title: 'On the move',
    summary: 'The hand shifts position. Adds 3/8, semiquavers and two-note chords.',
    keys: ['A', 'Bb', 'Gm'],
    meters: ['4/4', '4/4', '3/4', '3/4', '2/4', '3/8', '3/8'],
    rhythms: {
      '4/4': defineRhythms(
        '4 8 16 16 4 4 | 8. 16 4 8 8 4 | 4 16 16 16 16 4 4',
        '4. 8 2 | 8 8 4 4 r4',
        '2. r4 | 4. 8 2',
      ),
      '3/4': defineRhythms(
        '4 8 16 16 4 | 8. 16 4 4 | 4 16 16 16 16 4',
        '2 4 | 4. 8 4 | 8 8 4 r4',
        '2. | 2 r4',
      ),
      '2/4': defineRhythms(
        '8 16 16 8 8 | 16 16 16 16 4 | 8. 16 8 8',
        '8 8 4 | 4. 8 | 8 16 16 4',
        '2 | 8 8 4',
      ),
      '3/8': defineRhythms(
        '8 16 16 8 | 16 16 8 8 | 8 8 16 16 | 16 16 16 16 8',
        '4 8 | 8 8 8 | 16 16 4 | 8 8 r8',
        '4. | 4 r8',
      ),
    },
    hands: 'together',
    range: 'shifting',
    quarterBpm: 56,
    hasChords: true,
  },
  {
    title: 'The wide keyboard',
    summary: 'From C2 to C6. Adds 6/8, chromatic notes and syncopation.',
    keys: ['C', 'G', 'D', 'A', 'F', 'Bb', 'Eb', 'Am', 'Em', 'Bm', 'F#m', 'Dm', 'Gm', 'Cm'],
    meters: ['4/4', '4/4', '3/4', '2/4', '6/8', '6/8', '6/8'],
    rhythms: {
      '4/4': defineRhythms(
        '8 4 8 8 8 4 | 8 8 8 8~8 8 4 | 8 4 8 8 16 16 4 | 4. 8~8 8 8 8',
        '8 4 8 2 | 8 8 8 8 4 r4 | 4 8 16 16 2',
        '2. r4 | 8 4 8 2',
      ),
      '3/4': defineRhythms(
        '8 4 8 8 8 | 8 16 16 8 4 8 | 8 4 8 4',
        '8 8 4 4 | 8 4 8 r4 | 8 16 16 2',
        '2. | 2 r4',
      ),
      '2/4': defineRhythms('8 4 8 | 16 8 16 8 8 | 8 4 16 16', '16 16 16 16 4 | 8 16 16 4', '2 | 8 16 16 4'),
      '6/8': defineRhythms(
        '8 8 8 4 8 | 4 8 8 8 8 | 8. 16 8 4 8 | 8 16 16 8 8 8 8',
        '8 8 8 4. | 4 8 4 r8 | 8. 16 8 4.',
        '2. | 4 8 4. | 8 8 8 4.',
      ),
    },
    hands: 'together',
    range: 'wide',
    quarterBpm: 66,
    hasChords: true,
    hasChromaticNotes: true,
  },
];
