import { createRandom, pickItem, type Random } from '@/engine/math/random';
import {
  formatLetter,
  getNamedPitch,
  getScaleNote,
  getTonic,
  isMinorKey,
  type NoteName,
} from '@/engine/theory/noteNames';
import type { Trainer, TrainerItem } from '@/types/trainers';

import { defineLevel, TREBLE_KEYS } from './defineLevel';

interface EchoRules {
  /** As in the text notation: "G" or "Dm". */
  keys: string[];
  noteCount: number;
  /** In scale steps above the tonic. */
  highestDegree: number;
  /** The sizes of a move in scale steps. A size that is listed twice is twice as likely. */
  moveSizes: number[];
}

const MELODIES_PER_KEY = 40;
const FIRST_DEGREES = [0, 0, 2, 4];
const TRITONE_SEMITONES = 6;

function createMelody(
  random: Random,
  key: string,
  { noteCount, highestDegree, moveSizes }: EchoRules,
): NoteName[] {
  const getNote = (degree: number): NoteName =>
    getScaleNote(getTonic(key, 4), isMinorKey(key) ? 'minor' : 'major', degree);
  const getSemitones = (from: number, to: number): number =>
    Math.abs(getNamedPitch(getNote(to)) - getNamedPitch(getNote(from)));
  const degrees = [pickItem(random, FIRST_DEGREES)];
  while (degrees.length < noteCount) {
    const degree = degrees[degrees.length - 1];
    const candidates = moveSizes
      .flatMap((size) => [degree - size, degree + size])
      .filter(
        (next) => next >= 0 && next <= highestDegree && getSemitones(degree, next) !== TRITONE_SEMITONES,
      );
    degrees.push(pickItem(random, candidates));
  }
  return degrees.map(getNote);
}

function createItem(key: string, notes: NoteName[]): TrainerItem {
  const notation = `key: ${key}\nmeter: ${notes.length}/4\nR: ${notes.map((note) => `${note}/4`).join(' ')}`;
  return {
    id: notes.join(' '),
    name: notes.map(formatLetter).join('–'),
    prompt: 'Play it back',
    instruction: `${notes.length} notes, starting on the lit key.`,
    notation,
    soundNotation: notation,
    keyRange: TREBLE_KEYS,
  };
}

/** The seed is fixed, so that a stored miss is found again. */
function listItems(rules: EchoRules): TrainerItem[] {
  const random = createRandom(rules.noteCount);
  const items = rules.keys.flatMap((key) =>
    Array.from({ length: MELODIES_PER_KEY }, () => createItem(key, createMelody(random, key, rules))),
  );
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export const ECHO_TRAINER: Trainer = {
  id: 'echo',
  title: 'Echo',
  summary: 'Hear a short tune and play it back',
  levels: [
    defineLevel('Three notes by step, from C to G', () =>
      listItems({ keys: ['C'], noteCount: 3, highestDegree: 4, moveSizes: [1, 1, 0] }),
    ),
    defineLevel('Four notes with skips, in C and G', () =>
      listItems({ keys: ['C', 'G'], noteCount: 4, highestDegree: 4, moveSizes: [1, 1, 2] }),
    ),
    defineLevel('Four notes with leaps and black keys', () =>
      listItems({ keys: ['F', 'D', 'G'], noteCount: 4, highestDegree: 5, moveSizes: [1, 1, 2, 3] }),
    ),
    defineLevel('Five notes in minor keys', () =>
      listItems({ keys: ['Am', 'Dm', 'Em'], noteCount: 5, highestDegree: 5, moveSizes: [1, 1, 1, 2, 3] }),
    ),
    defineLevel('Six notes across an octave', () =>
      listItems({
        keys: ['A', 'Eb', 'Gm', 'Cm'],
        noteCount: 6,
        highestDegree: 7,
        moveSizes: [1, 1, 1, 2, 3, 4],
      }),
    ),
  ],
};
