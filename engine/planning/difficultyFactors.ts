/** Finds what makes a bar hard. A weight of 1 is about as hard as three notes a second or an octave leap. */
import { type Beat, getBeats } from '@/engine/playback/beats';
import { getDiatonicIndex, getKeyAlter } from '@/engine/theory/pitch';
import type { Bar, Hand, Spelling, Tuplet } from '@/types/score';

import {
  type BarOnsets,
  getHighestPitch,
  getLowestPitch,
  HANDS_RIGHT_FIRST,
  listHandChords,
  type Onset,
} from './onsets';

type FactorDetail =
  | { kind: 'leap' | 'stretch'; stepCount: number }
  | { kind: 'accidentals'; spellings: Spelling[] }
  | { kind: 'tuplet'; actualCount: number }
  | { kind: 'density'; onsetsPerSecond: number; isRepeatedNote: boolean }
  | { kind: 'chords' | 'syncopation' | 'dotted_rhythm' | 'ornament' | 'held_notes' }
  | { kind: 'cross_rhythm' | 'independence' | 'alternation' | 'alignment' };

type WeightedDetail = FactorDetail & { weight: number };

export type DifficultyFactor = WeightedDetail & {
  barIndex: number;
  /** Absent when the difficulty lies between the hands. */
  hand?: Hand;
  /** Set on a leap that starts in the bar before. */
  isEntry?: boolean;
};

const MIN_LEAP_SEMITONES = 8;
/** A leap with more time than this is proportionally easier. */
const FAST_LEAP_MS = 600;
const MAX_LEAP_MS = 1500;
const OCTAVE_SEMITONES = 12;
/** Note ends are computed in floating point, so a legato pair can overlap by a rounding error. */
const OVERLAP_TOLERANCE_MS = 30;

function countSteps(first: Spelling, second: Spelling): number {
  return Math.abs(getDiatonicIndex(first) - getDiatonicIndex(second));
}

/** A hand has leapt only as far as the nearer of its two outer notes has moved. */
function measureLeap(from: Onset, to: Onset): WeightedDetail | undefined {
  const lowDistance = Math.abs(getLowestPitch(to) - getLowestPitch(from));
  const highDistance = Math.abs(getHighestPitch(to) - getHighestPitch(from));
  const semitoneCount = Math.min(lowDistance, highDistance);
  const intervalMs = to.timeMs - from.timeMs;
  const isHeld = from.endMs > to.timeMs + OVERLAP_TOLERANCE_MS;
  if (semitoneCount < MIN_LEAP_SEMITONES || intervalMs > MAX_LEAP_MS || isHeld) return undefined;
  const [start, end] = [from, to].map(
    ({ notes }) => notes[lowDistance <= highDistance ? 0 : notes.length - 1],
  );
  const weight = Math.min(2, (semitoneCount - 6) / 6) * Math.min(1, FAST_LEAP_MS / intervalMs);
  return { kind: 'leap', stepCount: countSteps(start.spelling, end.spelling), weight };
}

function findLargestLeap(onsets: Onset[], previousOnset: Onset | undefined): WeightedDetail | undefined {
  let largest: (WeightedDetail & { isEntry: boolean }) | undefined;
  onsets.forEach((onset, index) => {
    const from = index === 0 ? previousOnset : onsets[index - 1];
    const leap = from && measureLeap(from, onset);
    if (leap && leap.weight >= (largest?.weight ?? 0)) largest = { ...leap, isEntry: index === 0 };
  });
  return largest;
}

function findStretch(onsets: Onset[]): WeightedDetail | undefined {
  const getSpan = (onset: Onset): number => getHighestPitch(onset) - getLowestPitch(onset);
  const widest = onsets.reduce((best, onset) => (getSpan(onset) > getSpan(best) ? onset : best));
  if (getSpan(widest) < OCTAVE_SEMITONES) return undefined;
  const { notes } = widest;
  return {
    kind: 'stretch',
    stepCount: countSteps(notes[0].spelling, notes[notes.length - 1].spelling),
    weight: Math.min(1.4, 0.5 + (getSpan(widest) - OCTAVE_SEMITONES) * 0.2),
  };
}

function findChordChanges(onsets: Onset[]): WeightedDetail | undefined {
  const chords = onsets.filter(({ notes }) => notes.length >= 2);
  const shapes = new Map(chords.map(({ notes }) => [notes.map(({ pitch }) => pitch).join(), notes.length]));
  let weight = 0;
  shapes.forEach((noteCount) => (weight += 0.15 * (noteCount - 1)));
  return weight > 0 ? { kind: 'chords', weight: Math.min(1.5, weight) } : undefined;
}

function findAccidentals(onsets: Onset[], { key }: Bar): WeightedDetail | undefined {
  const spellings: Spelling[] = [];
  for (const { notes } of onsets) {
    for (const { spelling } of notes) {
      if (spelling.alter === getKeyAlter(spelling.step, key.fifths)) continue;
      if (!spellings.some(({ step }) => step === spelling.step)) spellings.push(spelling);
    }
  }
  if (spellings.length === 0) return undefined;
  return { kind: 'accidentals', spellings, weight: 0.2 + 0.25 * spellings.length };
}

/** An onset off the beat that is held over the next beat, on which the hand plays nothing. */
function isSyncopated(onsets: Onset[], beats: Beat[]): boolean {
  return onsets.some(({ tick, endMs }, index) => {
    const next = onsets[index + 1];
    if (!next || endMs < next.timeMs - OVERLAP_TOLERANCE_MS) return false;
    const isOnBeat = beats.some((beat) => beat.tick === tick);
    return !isOnBeat && beats.some((beat) => beat.tick > tick && beat.tick < next.tick);
  });
}

function findTuplet(bar: Bar, hand: Hand): Tuplet | undefined {
  return listHandChords(bar, hand).find((chord) => chord.tuplet && chord.notes.length > 0)?.tuplet;
}

function findRhythm(onsets: Onset[], bar: Bar, hand: Hand, beats: Beat[]): WeightedDetail | undefined {
  const chords = listHandChords(bar, hand);
  const tuplet = findTuplet(bar, hand);
  if (tuplet) {
    const { actualCount } = tuplet;
    return { kind: 'tuplet', actualCount, weight: actualCount % 3 === 0 ? 0.5 : 1.2 };
  }
  if (isSyncopated(onsets, beats)) return { kind: 'syncopation', weight: 0.7 };
  const isDotted = chords.some(({ dotCount, durationTicks, notes }, index) => {
    const isAcrossBeat = durationTicks % beats[0].durationTicks !== 0;
    return dotCount && isAcrossBeat && notes.length > 0 && !notes[0].isTieStart && index < chords.length - 1;
  });
  return isDotted ? { kind: 'dotted_rhythm', weight: 0.45 } : undefined;
}

function findOrnament(onsets: Onset[]): WeightedDetail | undefined {
  const hasOrnament = onsets.some(({ notes }) =>
    notes.some((note) => note.ornamentPitches ?? note.graceCount),
  );
  return hasOrnament ? { kind: 'ornament', weight: 0.7 } : undefined;
}

function findHeldNotes(onsets: Onset[]): WeightedDetail | undefined {
  const hasOverlap = onsets.some(
    ({ endMs }, index) =>
      index + 1 < onsets.length && endMs > onsets[index + 1].timeMs + OVERLAP_TOLERANCE_MS,
  );
  return hasOverlap ? { kind: 'held_notes', weight: 0.55 } : undefined;
}

/** Only one hand has a tuplet, and within a beat each hand plays a note between the other's. */
function hasCrossRhythm({ bar, onsets }: BarOnsets, beats: Beat[]): boolean {
  if ((findTuplet(bar, 'R') === undefined) === (findTuplet(bar, 'L') === undefined)) return false;
  return beats.some(({ tick: startTick, durationTicks }) => {
    const [right, left] = HANDS_RIGHT_FIRST.map((hand) =>
      onsets[hand]
        .map(({ tick }) => tick)
        .filter((tick) => tick > startTick && tick < startTick + durationTicks),
    );
    return right.some((tick) => !left.includes(tick)) && left.some((tick) => !right.includes(tick));
  });
}

function findCoordination(barOnsets: BarOnsets, beats: Beat[]): WeightedDetail | undefined {
  const { onsets, durationMs } = barOnsets;
  const slowerCount = Math.min(onsets.R.length, onsets.L.length);
  if (slowerCount < 2) return undefined;
  if (hasCrossRhythm(barOnsets, beats)) return { kind: 'cross_rhythm', weight: 1.6 };
  const leftTicks = new Set(onsets.L.map(({ tick }) => tick));
  const sharedCount = onsets.R.filter(({ tick }) => leftTicks.has(tick)).length;
  const weight = Math.min(1.2, (0.25 * slowerCount * 1000) / durationMs);
  if (sharedCount === slowerCount) return { kind: 'alignment', weight: weight * 0.8 };
  const [right, left] = HANDS_RIGHT_FIRST.map((hand) => onsets[hand].filter(({ tick }) => tick > 0));
  const startsAfter = (first: Onset[], second: Onset[]): boolean =>
    first[0].tick > second[second.length - 1].tick;
  const isAlternating = startsAfter(right, left) || startsAfter(left, right);
  return { kind: isAlternating ? 'alternation' : 'independence', weight };
}

function measureDensity(onsets: Onset[], durationMs: number): WeightedDetail {
  const onsetsPerSecond = (onsets.length * 1000) / Math.max(durationMs, 1000);
  const isRepeatedNote = onsets.every((onset) => getLowestPitch(onset) === getLowestPitch(onsets[0]));
  return { kind: 'density', onsetsPerSecond, isRepeatedNote, weight: onsetsPerSecond / 3 };
}

export function findDifficultyFactors(
  barOnsets: BarOnsets,
  previousBar: BarOnsets | undefined,
): DifficultyFactor[] {
  const { bar, durationMs } = barOnsets;
  if (!barOnsets.hasNotes || durationMs === 0) return [];
  const beats = getBeats(bar);
  const factors: DifficultyFactor[] = [];
  for (const hand of HANDS_RIGHT_FIRST) {
    const onsets = barOnsets.onsets[hand];
    if (onsets.length === 0) continue;
    const details: (WeightedDetail | undefined)[] = [
      measureDensity(onsets, durationMs),
      findLargestLeap(onsets, previousBar?.onsets[hand].at(-1)),
      findStretch(onsets),
      findChordChanges(onsets),
      findAccidentals(onsets, bar),
      findRhythm(onsets, bar, hand, beats),
      findOrnament(onsets),
      findHeldNotes(onsets),
    ];
    for (const detail of details) if (detail) factors.push({ ...detail, barIndex: bar.index, hand });
  }
  const coordination = findCoordination(barOnsets, beats);
  if (coordination) factors.push({ ...coordination, barIndex: bar.index });
  return factors;
}
