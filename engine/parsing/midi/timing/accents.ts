import { clampValue, computeMean, computeStandardDeviation } from '@/engine/math/statistics';
import type { ImportTask } from '@/types/importing';

import type { HandNote, Onset } from '../types';

/** How much each cue says that an onset is on a strong beat. */
const ACCENT_WEIGHTS = {
  duration: 1.8,
  gap: 0.2,
  bass: 1,
  leftHand: 0.3,
  rightHand: 0.35,
  noteCount: 0.4,
  harmony: 1,
  velocity: 0.3,
};
const CUE_NAMES = Object.keys(ACCENT_WEIGHTS) as (keyof Cues)[];
const ONSETS_PER_SLICE = 128;
const MIN_LENGTH_MS = 100;
const NEIGHBORHOOD_MS = 900;
const MAX_NEIGHBOR_COUNT = 8;
const MAX_ACCENT = 2.5;

/** The standardised value of each cue at each onset. */
export type Cues = Record<keyof typeof ACCENT_WEIGHTS, number[]>;

type HandOnset = Onset<HandNote>;

/** Rescales to a mean of 0 and a standard deviation of 1. */
export function standardizeValues(values: number[]): number[] {
  const mean = computeMean(values);
  const deviation = computeStandardDeviation(values);
  return values.map((value) => (deviation < 1e-9 ? 0 : (value - mean) / deviation));
}

/** The onsets just before (`direction` -1) or just after (1) the one at `index`, nearest first. */
function getNeighbors(onsets: HandOnset[], index: number, direction: -1 | 1): HandOnset[] {
  const neighbors: HandOnset[] = [];
  for (let distance = 1; distance <= MAX_NEIGHBOR_COUNT; distance++) {
    const onset = onsets[index + direction * distance];
    if (!onset || (distance > 1 && Math.abs(onset.timeMs - onsets[index].timeMs) > NEIGHBORHOOD_MS)) break;
    neighbors.push(onset);
  }
  return neighbors;
}

function getDurationCue({ notes }: HandOnset): number {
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

/** The fraction of pitch classes that are heard on only one side of the onset. */
function getHarmonyCue(onset: HandOnset, [before, after]: HandOnset[][]): number {
  const previousMask = getPitchClassMask(before);
  const nextMask = getPitchClassMask([onset, ...after.slice(0, -1)]);
  return countBits(previousMask ^ nextMask) / countBits(previousMask | nextMask);
}

/** Positive when the onset is nearer to the previous onset than to the next, as after a dotted rhythm. */
function getGapCue({ timeMs }: HandOnset, [[previous], [next]]: HandOnset[][]): number {
  return previous && next ? Math.tanh(Math.log((next.timeMs - timeMs) / (timeMs - previous.timeMs))) : 0;
}

export function* computeCues(onsets: HandOnset[]): ImportTask<Cues> {
  const cues: Cues = {
    duration: [],
    gap: [],
    bass: [],
    leftHand: [],
    rightHand: [],
    noteCount: [],
    harmony: [],
    velocity: [],
  };
  for (const [index, onset] of onsets.entries()) {
    const { notes } = onset;
    const sides = [getNeighbors(onsets, index, -1), getNeighbors(onsets, index, 1)];
    cues.duration.push(getDurationCue(onset));
    cues.gap.push(getGapCue(onset, sides));
    cues.bass.push(getBassCue(onset, sides));
    cues.leftHand.push(Number(notes.some((note) => note.hand === 'L')));
    cues.rightHand.push(Number(notes.some((note) => note.hand === 'R')));
    cues.noteCount.push(Math.log(notes.length));
    cues.harmony.push(getHarmonyCue(onset, sides));
    cues.velocity.push(notes[notes.length - 1].velocity);
    if (index % ONSETS_PER_SLICE === 0) yield index / onsets.length;
  }
  for (const name of CUE_NAMES) {
    cues[name] = standardizeValues(cues[name]);
    yield 1;
  }
  return cues;
}

/** How much each onset sounds like a strong beat, in standard deviations from the mean. */
export function computeAccents(cues: Cues): number[] {
  const accents = cues.bass.map((_, index) =>
    CUE_NAMES.reduce((sum, name) => sum + ACCENT_WEIGHTS[name] * cues[name][index], 0),
  );
  return standardizeValues(accents).map((accent) => clampValue(accent, -MAX_ACCENT, MAX_ACCENT));
}
