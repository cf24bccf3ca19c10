import { findLowerBound } from '@/engine/math/search';
import { computeSum } from '@/engine/math/statistics';
import type { KeySignature } from '@/types/score';

import type { BarFrame, GridChord, KeyEvent } from '../types';
import { findLowestCostPath } from './lowestCostPath';

/** In order of preference between equally good keys. */
const SIGNATURES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, -6];
/** The accidentals that each semitone above the major tonic needs. The minor leading note counts as half. */
const ACCIDENTAL_COSTS = [0, 1, 0, 1, 0, 0, 1, 0, 0.5, 0, 1, 0];
/** A new signature must save this many accidentals, and lie this far from the old one. */
const CHANGE_COST = 16;
const MIN_CHANGE_FIFTHS = 3;
/** The weight of each semitone above the tonic: the tonic chord, then the scale, then the rest. */
const PROFILES = {
  major: [5, 0, 3, 0, 4, 3, 0, 4.6, 0, 2.6, 0, 2.8],
  minor: [5, 0, 3, 4, 0, 3, 0, 4.6, 2.8, 0.8, 1.4, 2.2],
};
/** The score of a tonic in the bass of the last bar, and of the first, relative to the profile's mean. */
const FINAL_BASS_BONUS = 0.1;
const OPENING_BASS_BONUS = 0.15;
/** Sequencers write C major by default, so it is believed only up to this ratio of accidentals. */
const MAX_DEFAULT_KEY_COST_RATIO = 1.5;

interface BarPitches {
  pitchClasses: Set<number>;
  lowestPitch: number;
}

function getBarPitches(chords: GridChord[], frames: BarFrame[]): BarPitches[] {
  const bars = frames.map(() => ({ pitchClasses: new Set<number>(), lowestPitch: Infinity }));
  for (const { startTick, pitches } of chords) {
    const bar = bars[findLowerBound(frames, startTick + 1, (frame) => frame.endTick)];
    for (const pitch of pitches) bar.pitchClasses.add(pitch % 12);
    bar.lowestPitch = Math.min(bar.lowestPitch, pitches[0]);
  }
  return bars;
}

/** The semitones from the tonic up to `pitch`, from 0 to 11. */
function getDegree(pitch: number, fifths: number, mode: KeySignature['mode'] = 'major'): number {
  return (((pitch - 7 * fifths + (mode === 'minor' ? 3 : 0)) % 12) + 12) % 12;
}

function countAccidentals(bars: BarPitches[], fifths: number): number {
  let count = 0;
  for (const bar of bars)
    for (const pitchClass of bar.pitchClasses) count += ACCIDENTAL_COSTS[getDegree(pitchClass, fifths)];
  return count;
}

/** The best fit to a section among the major and minor keys with one of `signatures`. */
function chooseKey(section: BarPitches[], signatures: number[]): KeySignature {
  const bars = section.filter((bar) => bar.pitchClasses.size > 0);
  if (bars.length === 0) return { fifths: signatures[0] };
  const counts = new Array<number>(12).fill(0);
  for (const bar of bars) for (const pitchClass of bar.pitchClasses) counts[pitchClass]++;
  const candidates = signatures.flatMap((fifths) =>
    (['major', 'minor'] as const).map((mode) => {
      const fit = computeSum(
        counts.map((count, pitchClass) => count * PROFILES[mode][getDegree(pitchClass, fifths, mode)]),
      );
      const getBassBonus = (bar: BarPitches, bonus: number): number =>
        getDegree(bar.lowestPitch, fifths, mode) === 0 ? bonus : 0;
      const score =
        fit / computeSum(counts) +
        getBassBonus(bars[bars.length - 1], FINAL_BASS_BONUS) +
        getBassBonus(bars[0], OPENING_BASS_BONUS);
      return { key: { fifths, mode }, score };
    }),
  );
  return candidates.sort((first, second) => second.score - first.score)[0].key;
}

function detectSignatures(bars: BarPitches[]): number[] {
  const costs = bars.map((bar) => SIGNATURES.map((fifths) => countAccidentals([bar], fifths)));
  const getChangeCost = (previous: number, next: number): number =>
    Math.abs(SIGNATURES[previous] - SIGNATURES[next]) >= MIN_CHANGE_FIFTHS ? CHANGE_COST : Infinity;
  return findLowestCostPath(costs, getChangeCost).map((state) => SIGNATURES[state]);
}

/** An event in the first half of a bar applies to that bar. Before the first event the key is C major. */
function getDeclaredSignatures(events: KeyEvent[], frames: BarFrame[]): number[] {
  const openingFifths = events[0].tick < frames[0].endTick ? events[0].fifths : 0;
  return frames.map(({ startTick, endTick }) => {
    const nextIndex = findLowerBound(events, (startTick + endTick) / 2, (event) => event.tick);
    return events[nextIndex - 1]?.fifths ?? openingFifths;
  });
}

function detectKey(section: BarPitches[], isCMajorDeclared: boolean): KeySignature {
  const key = chooseKey(section, SIGNATURES);
  const keepsDeclaredKey =
    isCMajorDeclared &&
    countAccidentals(section, 0) <= MAX_DEFAULT_KEY_COST_RATIO * countAccidentals(section, key.fifths);
  return keepsDeclaredKey ? chooseKey(section, [0]) : key;
}

/** The key of each bar: the file's signatures, or detected ones. The mode is always detected. */
export function findBarKeys(chords: GridChord[], frames: BarFrame[], events: KeyEvent[]): KeySignature[] {
  const bars = getBarPitches(chords, frames);
  const isDeclared = events.some((event) => event.fifths !== 0);
  const signatures = isDeclared ? getDeclaredSignatures(events, frames) : detectSignatures(bars);
  const sectionStarts = signatures.flatMap((fifths, index) =>
    fifths === signatures[index - 1] ? [] : [index],
  );
  return sectionStarts.flatMap((startIndex, index) => {
    const section = bars.slice(startIndex, sectionStarts[index + 1]);
    const key = isDeclared
      ? chooseKey(section, [signatures[startIndex]])
      : detectKey(section, events.length > 0);
    return section.map(() => key);
  });
}
