import { pickItem, type Random, sampleGaussian } from '@/engine/math/random';
import { clampValue } from '@/engine/math/statistics';
import { PIANO_RANGE } from '@/engine/theory/pitch';

import type { Keystroke } from './keystrokes';

const NEIGHBOR_INTERVALS = [-2, -1, 1, 2];

export function moveToNeighbor(keystroke: Keystroke, random: Random): Keystroke {
  const pitch = keystroke.pitch + pickItem(random, NEIGHBOR_INTERVALS);
  return { ...keystroke, pitch: clampValue(pitch, PIANO_RANGE.lowestPitch, PIANO_RANGE.highestPitch) };
}

export function addOnsetJitter(keystrokes: Keystroke[], deviationMs: number, random: Random): Keystroke[] {
  return keystrokes.map((keystroke) => ({
    ...keystroke,
    timeMs: keystroke.timeMs + deviationMs * sampleGaussian(random),
  }));
}

/** `share` is the probability for each keystroke, from 0 to 1. */
export function replaceWithNeighbors(keystrokes: Keystroke[], share: number, random: Random): Keystroke[] {
  return keystrokes.map((keystroke) => (random() < share ? moveToNeighbor(keystroke, random) : keystroke));
}

/** Presses a neighbouring key together with `share` of the keystrokes. */
export function addExtraKeys(keystrokes: Keystroke[], share: number, random: Random): Keystroke[] {
  return keystrokes.flatMap((keystroke) =>
    random() < share ? [keystroke, moveToNeighbor(keystroke, random)] : [keystroke],
  );
}

/** Leaves out `share` of the played bars that have keystrokes. */
export function skipBars(keystrokes: Keystroke[], share: number, random: Random): Keystroke[] {
  const keptBarIndexes = [...new Set(keystrokes.map(({ note }) => note.playedBarIndex))];
  const skippedCount = Math.round(share * keptBarIndexes.length);
  for (let count = 0; count < skippedCount; count++) {
    keptBarIndexes.splice(Math.floor(random() * keptBarIndexes.length), 1);
  }
  const keptBars = new Set(keptBarIndexes);
  return keystrokes.filter(({ note }) => keptBars.has(note.playedBarIndex));
}
