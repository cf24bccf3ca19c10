import { clampValue, computeMean, computeStandardDeviation } from '@/engine/math/statistics';

import type { HandNote, Onset } from '../types';

const CUE_WEIGHTS = { length: 1, bass: 1, noteCount: 0.4, harmony: 1, velocity: 0.3 };
const MIN_LENGTH_MS = 100;
const NEIGHBOURHOOD_MS = 900;
const MAX_NEIGHBOUR_COUNT = 8;
const MAX_ACCENT = 2.5;

type HandOnset = Onset<HandNote>;

/** Rescales to a mean of 0 and a standard deviation of 1. */
export function standardiseValues(values: number[]): number[] {
  const mean = computeMean(values);
  const deviation = computeStandardDeviation(values);
  return values.map((value) => (deviation < 1e-9 ? 0 : (value - mean) / deviation));
}

/** The onsets just before (`direction` -1) or just after (1) the one at `index`, nearest first. */
function getNeighbours(onsets: HandOnset[], index: number, direction: -1 | 1): HandOnset[] {
  const neighbours: HandOnset[] = [];
  for (let distance = 1; distance <= MAX_NEIGHBOUR_COUNT; distance++) {
    const onset = onsets[index + direction * distance];
    if (!onset || (distance > 1 && Math.abs(onset.timeMs - onsets[index].timeMs) > NEIGHBOURHOOD_MS)) break;
    neighbours.push(onset);
  }
  return neighbours;
}

function getLengthCue({ notes }: HandOnset): number {
  return Math.log(
    notes.reduce((lengthMs, note) => Math.max(lengthMs, note.endMs - note.startMs), MIN_LENGTH_MS),
  );
}

/** 1 for each side on which the onset has the lowest note. */
function getBassCue({ notes: [bassNote] }: HandOnset, sides: HandOnset[][]): number {
  return sides.filter((side) => side.every(({ notes }) => notes[0].pitch > bassNote.pitch)).length;
}

function getPitchClassMask(onsets: HandOnset[]): number {
  let mask = 0;
  for (const { notes } of onsets) for (const { pitch } of notes) mask |= 1 << (pitch % 12);
  return mask;
}

function countBits(mask: number): number {
  return mask === 0 ? 0 : 1 + countBits(mask & (mask - 1));
}

/** The share of pitch classes that are heard on only one side of the onset. */
function getHarmonyCue(onset: HandOnset, [before, after]: HandOnset[][]): number {
  const previousMask = getPitchClassMask(before);
  const nextMask = getPitchClassMask([onset, ...after.slice(0, -1)]);
  return countBits(previousMask ^ nextMask) / countBits(previousMask | nextMask);
}

/** How much each onset sounds like a strong beat, in standard deviations from the mean. */
export function computeAccents(onsets: HandOnset[]): number[] {
  const sides = onsets.map((_, index) => [getNeighbours(onsets, index, -1), getNeighbours(onsets, index, 1)]);
  const lengths = standardiseValues(onsets.map(getLengthCue));
  const basses = standardiseValues(onsets.map((onset, index) => getBassCue(onset, sides[index])));
  const noteCounts = standardiseValues(onsets.map(({ notes }) => Math.log(notes.length)));
  const harmonies = standardiseValues(onsets.map((onset, index) => getHarmonyCue(onset, sides[index])));
  const velocities = standardiseValues(onsets.map(({ notes }) => notes[notes.length - 1].velocity));
  const accents = onsets.map(
    (_, index) =>
      CUE_WEIGHTS.length * lengths[index] +
      CUE_WEIGHTS.bass * basses[index] +
      CUE_WEIGHTS.noteCount * noteCounts[index] +
      CUE_WEIGHTS.harmony * harmonies[index] +
      CUE_WEIGHTS.velocity * velocities[index],
  );
  return standardiseValues(accents).map((accent) => clampValue(accent, -MAX_ACCENT, MAX_ACCENT));
}
