/**
 * VexFlow takes about 0.3 ms to build one note without a JIT. Its results do not depend on the position of a chord or
 * beam, so each request is normalised, and VexFlow runs once per distinct shape.
 */
import { getOrCreate } from '@/engine/collections/getOrCreate';
import { listIntegers } from '@/engine/math/integers';
import type { NoteValue } from '@/types/score';

import { getBeamCount } from '../noteGlyphs';
import { type Direction, MIDDLE_POSITION, UP } from '../units';
import {
  type BeamedValue,
  type BeamSlant,
  type BeamStem,
  type BeamStroke,
  createNotePool,
  layOutBeamSlant,
  layOutBeamStrokes,
} from './beamShapes';
import {
  type AccidentalRequest,
  type ChordShape,
  layOutAccidentals,
  layOutChord,
  layOutDots,
  layOutRest,
  layOutRestDot,
} from './chordShapes';
import type { NoteRequest } from './notes';

/** The intervals, in staff positions, from which heads, dots and accidentals no longer affect each other. */
const INDEPENDENT_HEAD_INTERVAL = 2;
const INDEPENDENT_DOT_INTERVAL = 4;
const INDEPENDENT_ACCIDENTAL_INTERVAL = 6;

export interface ShapeCache {
  /** `headOffsets` has only its first entry for a chord in which no head is displaced. */
  getChordShape(request: NoteRequest): ChordShape;
  getRestPosition(value: NoteValue): number;
  getRestDotOffsetY(value: NoteValue): number;
  getDotSteps(positions: readonly number[]): number[];
  getAccidentalXs(requests: readonly AccidentalRequest[]): number[];
  getBeamSlant(stems: readonly BeamStem[], direction: Direction, slopeLimit: number): BeamSlant;
  getBeamStrokes(values: readonly BeamedValue[]): BeamStroke[];
}

/** Moves ascending positions to start at `first`, with each interval replaced by `reduceInterval`. */
function reducePositions(
  positions: readonly number[],
  first: number,
  reduceInterval: (interval: number) => number,
): number[] {
  const reduced = [first];
  for (let index = 1; index < positions.length; index++) {
    reduced.push(reduced[index - 1] + reduceInterval(positions[index] - positions[index - 1]));
  }
  return reduced;
}

function hasSecond(positions: readonly number[]): boolean {
  return positions.some(
    (position, index) => index > 0 && position - positions[index - 1] < INDEPENDENT_HEAD_INTERVAL,
  );
}

function reduceHeadInterval(interval: number): number {
  return Math.min(interval, INDEPENDENT_HEAD_INTERVAL);
}

/** Keeps whether each head is on a line. */
function reduceDotInterval(interval: number): number {
  return Math.min(interval, INDEPENDENT_DOT_INTERVAL + (interval % 2));
}

function reduceAccidentalInterval(interval: number): number {
  return Math.min(interval, INDEPENDENT_ACCIDENTAL_INTERVAL);
}

/** Every level spans the whole group when its notes have one value and no break. */
function listUnbrokenStrokes(values: readonly BeamedValue[]): BeamStroke[] | undefined {
  const [{ value }] = values;
  if (values.some((other) => other.value !== value || other.isBreakAfter)) return undefined;
  const lastIndex = values.length - 1;
  return listIntegers(0, getBeamCount(value) - 1).map((level) => ({
    level,
    firstIndex: 0,
    lastIndex,
    isHookForward: true,
  }));
}

export function createShapeCache(): ShapeCache {
  const notePool = createNotePool();
  const chordShapes = new Map<string, ChordShape>();
  const restPositions = new Map<NoteValue, number>();
  const restDotOffsets = new Map<NoteValue, number>();
  const dotSteps = new Map<string, number[]>();
  const accidentalXs = new Map<string, number[]>();
  const beamSlants = new Map<string, BeamSlant>();
  const beamStrokes = new Map<string, BeamStroke[]>();

  return {
    getChordShape({ positions, value, direction, isSmall }) {
      const reduced = hasSecond(positions) ? reducePositions(positions, 0, reduceHeadInterval) : [0];
      return getOrCreate(chordShapes, `${value} ${direction} ${isSmall} ${reduced.join()}`, () => {
        // With the head nearest the tip on the middle line, the stem has its plain length.
        const shift = MIDDLE_POSITION - (direction === UP ? 0 : reduced[reduced.length - 1]);
        return layOutChord({
          positions: reduced.map((position) => position + shift),
          value,
          direction,
          isSmall,
        });
      });
    },
    getRestPosition: (value) => getOrCreate(restPositions, value, layOutRest),
    getRestDotOffsetY: (value) => getOrCreate(restDotOffsets, value, layOutRestDot),
    getDotSteps(positions) {
      if (positions.length === 1) return [positions[0] % 2 === 0 ? UP : 0];
      const reduced = reducePositions(positions, Math.abs(positions[0] % 2), reduceDotInterval);
      return getOrCreate(dotSteps, reduced.join(), () => layOutDots(reduced));
    },
    getAccidentalXs(requests) {
      const positions = reducePositions(
        requests.map(({ position }) => position),
        0,
        reduceAccidentalInterval,
      );
      const key = requests.map(({ alter, width }, index) => `${positions[index]} ${alter} ${width}`).join();
      return getOrCreate(accidentalXs, key, () =>
        layOutAccidentals(requests.map((request, index) => ({ ...request, position: positions[index] }))),
      );
    },
    getBeamSlant(stems, direction, slopeLimit) {
      if (slopeLimit === 0)
        return {
          startY: Math.round(direction * Math.max(...stems.map(({ tipDistance }) => tipDistance))),
          rise: 0,
        };
      const key = `${direction} ${slopeLimit} ${stems.map(({ x, tipDistance }) => `${x} ${tipDistance}`).join()}`;
      return getOrCreate(beamSlants, key, () => layOutBeamSlant(stems, direction, slopeLimit, notePool));
    },
    getBeamStrokes(values) {
      const unbrokenStrokes = listUnbrokenStrokes(values);
      if (unbrokenStrokes) return unbrokenStrokes;
      const key = values
        .map(({ value, isBreakAfter, isHookForward }) => `${value} ${isBreakAfter} ${isHookForward}`)
        .join();
      return getOrCreate(beamStrokes, key, () => layOutBeamStrokes(values, notePool));
    },
  };
}
