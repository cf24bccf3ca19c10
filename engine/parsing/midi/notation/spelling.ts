import { roundToMultiple } from '@/engine/math/rounding';
import { findLowerBound } from '@/engine/math/search';
import { getNoteKey } from '@/engine/score/noteKey';
import { getKeyAlter, spellPitch } from '@/engine/theory/pitch';
import type { ImportTask } from '@/types/importing';
import type { KeySignature, Spelling } from '@/types/score';

import type { BarFrame, GridChord } from '../types';
import type { SpellNote } from './writeStaff';

const CHORDS_PER_SLICE = 128;
/** The number of chords on each side that make up a note's harmonic context. */
const CONTEXT_CHORD_COUNT = 10;
const NEARBY_CHORD_COUNT = 2;
const RESOLUTION_CHORD_COUNT = 3;
/** Preferences between two names, in steps on the line of fifths. */
const RESOLUTION_WEIGHT = 4;
const NEIGHBOR_NOTE_WEIGHT = 14;
const LEADING_NOTE_WEIGHT = 3;
const CHORD_WEIGHT = 0.4;
const NEARBY_WEIGHT = 0.12;
const DOUBLE_ACCIDENTAL_COST = 2;
/** The mean position of a key's notes lies this far above its signature. */
const KEY_CENTERS = { major: 2, minor: 2.8 };
/** Notes further apart on the line of fifths make an interval rarer than a tritone. */
const TRITONE_FIFTHS = 6;
/** The position of a minor key's leading note above its signature. */
const LEADING_NOTE_FIFTHS = 8;
const KEY_CENTER_WEIGHT = 0.5;

/** A chord with each pitch's name as a position on the line of fifths, where C is 0 and G is 1. */
interface NamedChord {
  tick: number;
  key: KeySignature;
  pitches: number[];
  positions: number[];
}

function getKeyCenter({ fifths, mode = 'major' }: KeySignature): number {
  return fifths + KEY_CENTERS[mode];
}

/** The position of the name of `pitch` that is nearest to `center`. */
function getNearestPosition(pitch: number, center: number): number {
  // Seven fifths make one semitone modulo 12.
  return 7 * pitch + roundToMultiple(center - 7 * pitch, 12);
}

/** `spellPitch` names the twelve positions from `fifths - 3`, so this one is in the middle of them. */
function getSpelling(pitch: number, position: number): Spelling {
  return spellPitch(pitch, position - 2);
}

function getContextCenter(chords: NamedChord[], index: number): number {
  const { key } = chords[index];
  let sum = 0;
  let count = 0;
  for (const chord of chords.slice(
    Math.max(0, index - CONTEXT_CHORD_COUNT),
    index + CONTEXT_CHORD_COUNT + 1,
  )) {
    if (chord.key.fifths !== key.fifths) continue;
    for (const position of chord.positions) sum += position;
    count += chord.positions.length;
  }
  return KEY_CENTER_WEIGHT * getKeyCenter(key) + ((1 - KEY_CENTER_WEIGHT) * sum) / count;
}

/** 1 when the nearest of `chords` to have a semitone neighbour of `pitch` has the upper one, -1 when the lower. */
function findSemitoneDirection(chords: NamedChord[], pitch: number): number {
  for (const { pitches } of chords) {
    const direction = Number(pitches.includes(pitch + 1)) - Number(pitches.includes(pitch - 1));
    if (direction !== 0) return direction;
  }
  return 0;
}

function getClashCost(chords: NamedChord[], pitch: number, position: number): number {
  let cost = 0;
  for (const { pitches, positions } of chords) {
    positions.forEach((otherPosition, index) => {
      if ((pitches[index] - pitch) % 12 !== 0)
        cost += Math.max(0, Math.abs(position - otherPosition) - TRITONE_FIFTHS);
    });
  }
  return cost;
}

/** A rising note takes the sharper name and a falling note the flatter, unless the harmony says otherwise. */
function choosePosition(chords: NamedChord[], index: number, noteIndex: number): number {
  const { key, pitches, positions } = chords[index];
  const pitch = pitches[noteIndex];
  const { step, alter } = getSpelling(pitch, positions[noteIndex]);
  if (alter === getKeyAlter(step, key.fifths)) return positions[noteIndex];

  const center = getContextCenter(chords, index);
  const resolution = findSemitoneDirection(
    chords.slice(index + 1, index + 1 + RESOLUTION_CHORD_COUNT),
    pitch,
  );
  // A neighbour note, which returns to the note that it came from, never shares that note's letter.
  const approach = findSemitoneDirection(chords.slice(Math.max(0, index - 2), index).reverse(), pitch);
  const resolutionWeight = approach === resolution ? NEIGHBOR_NOTE_WEIGHT : RESOLUTION_WEIGHT;
  const leadingNotePosition = key.mode === 'minor' ? key.fifths + LEADING_NOTE_FIFTHS : undefined;
  const nearbyChords = chords.slice(Math.max(0, index - NEARBY_CHORD_COUNT), index + NEARBY_CHORD_COUNT + 1);
  const flatPosition = getNearestPosition(pitch, key.fifths - 4);
  const getCost = (position: number, direction: number): number => {
    const accidentalCount = Math.abs(getSpelling(pitch, position).alter);
    if (accidentalCount > 2) return Infinity;
    return (
      Math.abs(position - center) +
      CHORD_WEIGHT * getClashCost([chords[index]], pitch, position) +
      NEARBY_WEIGHT * getClashCost(nearbyChords, pitch, position) +
      (accidentalCount === 2 ? DOUBLE_ACCIDENTAL_COST : 0) -
      (direction === resolution ? resolutionWeight : 0) -
      (position === leadingNotePosition ? LEADING_NOTE_WEIGHT : 0)
    );
  };
  return getCost(flatPosition, -1) <= getCost(flatPosition + 12, 1) ? flatPosition : flatPosition + 12;
}

/** Everything that starts at one tick, in either hand, with the grace notes before it. */
function listNamedChords(chords: GridChord[], frames: BarFrame[], keys: KeySignature[]): NamedChord[] {
  const pitchesByTick = new Map<number, number[]>();
  for (const { startTick, pitches, gracePitches } of chords) {
    pitchesByTick.set(startTick, (pitchesByTick.get(startTick) ?? []).concat(pitches, gracePitches.flat()));
  }
  return [...pitchesByTick]
    .sort(([firstTick], [secondTick]) => firstTick - secondTick)
    .map(([tick, allPitches]) => {
      const key = keys[findLowerBound(frames, tick + 1, (frame) => frame.endTick)];
      const pitches = [...new Set(allPitches)];
      return {
        tick,
        key,
        pitches,
        positions: pitches.map((pitch) => getNearestPosition(pitch, getKeyCenter(key))),
      };
    });
}

/** Names every note from its key, its neighbours and its resolution. `keys` has the key of each frame. */
export function* createNoteSpeller(
  gridChords: GridChord[],
  frames: BarFrame[],
  keys: KeySignature[],
): ImportTask<SpellNote> {
  const chords = listNamedChords(gridChords, frames, keys);
  const positions = new Map<number, number>();
  for (const [index, chord] of chords.entries()) {
    chord.pitches.forEach((pitch, noteIndex) => {
      chord.positions[noteIndex] = choosePosition(chords, index, noteIndex);
      positions.set(getNoteKey(chord.tick, pitch), chord.positions[noteIndex]);
    });
    if (index % CHORDS_PER_SLICE === 0) yield index / chords.length;
  }
  return (pitch, tick) =>
    getSpelling(pitch, positions.get(getNoteKey(tick, pitch)) ?? getNearestPosition(pitch, 0));
}
