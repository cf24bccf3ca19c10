/**
 * VexFlow takes about 0.3 ms to build one note without a JIT. Its results do not depend on where a chord or beam
 * stands, so each request is reduced to what does matter, and VexFlow runs once per distinct shape.
 */
import { getOrCreate } from '@/engine/collections/getOrCreate';
import type { NoteValue } from '@/types/score';

import { type Direction, MIDDLE_POSITION, UP } from '../units';
import {
  type BeamedValue,
  type BeamSlant,
  type BeamStem,
  type BeamStroke,
  layOutBeamSlant,
  layOutBeamStrokes,
  type NotePool,
} from './beamShapes';
import {
  type AccidentalRequest,
  type ChordShape,
  layOutAccidentals,
  layOutChord,
  layOutDots,
  layOutRest,
  type RestShape,
} from './chordShapes';
import type { NoteRequest } from './notes';

/** The intervals, in staff positions, from which heads, dots and accidentals no longer affect each other. */
const INDEPENDENT_HEAD_INTERVAL = 2;
const INDEPENDENT_DOT_INTERVAL = 4;
const INDEPENDENT_ACCIDENTAL_INTERVAL = 6;

export interface ShapeCache {
  getChordShape(request: NoteRequest): ChordShape;
  getRestShape(value: NoteValue): RestShape;
  getDotSteps(positions: readonly number[]): number[];
  getAccidentalXs(requests: readonly AccidentalRequest[]): number[];
  getBeamSlant(stems: readonly BeamStem[], direction: Direction, maximumSlope: number): BeamSlant;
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

export function createShapeCache(): ShapeCache {
  const notePool: NotePool = new Map();
  const chordShapes = new Map<string, ChordShape>();
  const restShapes = new Map<NoteValue, RestShape>();
  const dotSteps = new Map<string, number[]>();
  const accidentalXs = new Map<string, number[]>();
  const beamSlants = new Map<string, BeamSlant>();
  const beamStrokes = new Map<string, BeamStroke[]>();

  return {
    getChordShape({ positions, value, direction, isSmall }) {
      const reduced = reducePositions(positions, 0, reduceHeadInterval);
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
    getRestShape: (value) => getOrCreate(restShapes, value, layOutRest),
    getDotSteps(positions) {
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
    getBeamSlant(stems, direction, maximumSlope) {
      const key = `${direction} ${maximumSlope} ${stems.map(({ x, position, length }) => `${x} ${position} ${length}`).join()}`;
      return getOrCreate(beamSlants, key, () => layOutBeamSlant(stems, direction, maximumSlope, notePool));
    },
    getBeamStrokes(values) {
      const key = values
        .map(({ value, isBreakAfter, isHookForward }) => `${value} ${isBreakAfter} ${isHookForward}`)
        .join();
      return getOrCreate(beamStrokes, key, () => layOutBeamStrokes(values, notePool));
    },
  };
}
