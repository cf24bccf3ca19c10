import type { Trainer, TrainerItem } from '@/types/trainers';

import { INVERSION_NAMES, listVoicings, type Voicing } from './chordVoicings';
import { defineLevel, TREBLE_KEYS } from './defineLevel';

const MAJOR_ROOTS = 'C Db D Eb E F F# G Ab A Bb B';
const MINOR_ROOTS = 'C C# D Eb E F F# G G# A Bb B';

function createWrittenItem({ notes, name, symbol, inversion }: Voicing): TrainerItem {
  return {
    id: `written ${notes.join(' ')}`,
    name: symbol,
    prompt: `Play ${name}`,
    instruction: `${INVERSION_NAMES[inversion]}, in any octave.`,
    notation: `R: [${notes.join(' ')}]/1`,
    keyRange: TREBLE_KEYS,
    isOctaveFree: true,
  };
}

function createNamedItem(voicing: Voicing): TrainerItem {
  return { ...createWrittenItem(voicing), id: `named ${voicing.symbol}`, symbol: voicing.symbol };
}

function listTriads(majorRoots: string, minorRoots: string, inversions: number[]): Voicing[] {
  return [...listVoicings(majorRoots, ['M'], inversions), ...listVoicings(minorRoots, ['m'], inversions)];
}

export const CHORDS_TRAINER: Trainer = {
  id: 'chords',
  title: 'Chords',
  summary: 'Play triads, sevenths and inversions',
  levels: [
    defineLevel('White-key triads, from the staff', () =>
      listTriads('C F G', 'D E A', [0]).map(createWrittenItem),
    ),
    defineLevel('White-key inversions, from the staff', () =>
      listTriads('C F G', 'D E A', [0, 1, 2]).map(createWrittenItem),
    ),
    defineLevel('Every major and minor triad, by name', () =>
      listTriads(MAJOR_ROOTS, MINOR_ROOTS, [0]).map(createNamedItem),
    ),
    defineLevel('Inversions of every triad, by name', () =>
      listTriads(MAJOR_ROOTS, MINOR_ROOTS, [1, 2]).map(createNamedItem),
    ),
    defineLevel('Sevenths and their inversions, by name', () =>
      listVoicings('C D Eb E F G A Bb', ['7', 'maj7', 'm7'], [0, 1, 2, 3]).map(createNamedItem),
    ),
  ],
};
