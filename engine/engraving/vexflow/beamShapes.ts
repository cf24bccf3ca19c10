/** VexFlow's layout of a beam whose stems all point one way, in engraving units. */
import { Beam, type StaveNote, Stem } from 'vexflow/core';

import { getOrCreate } from '@/engine/collections/getOrCreate';
import { findLowerBound } from '@/engine/math/search';
import type { NoteValue } from '@/types/score';

import { getBeamCount } from '../noteGlyphs';
import { type Direction, DOWN, STAFF_SPACE, UP } from '../units';
import { convertFromPixels, createNote, UNITS_PER_PIXEL } from './notes';

/** VexFlow tries this many slopes besides the first. Its default of 20 costs three times as much. */
const SLOPE_STEP_COUNT = 6;

export interface BeamStem {
  /** From the first stem. */
  x: number;
  /** The least distance of the centre of the primary beam from y = 0, along the stem's direction. */
  tipDistance: number;
}

export interface BeamedValue {
  value: NoteValue;
  /** Whether the secondary beams end on this stem. */
  isBreakAfter: boolean;
  isHookForward: boolean;
}

/** The centre line of the primary beam. */
export interface BeamSlant {
  startY: number;
  rise: number;
}

/** One beam between two stems, or a hook on one stem. */
export interface BeamStroke {
  /** 0 for the primary beam. */
  level: number;
  firstIndex: number;
  lastIndex: number;
  isHookForward: boolean;
}

/** Notes to reuse from one beam to the next. Building a note costs more than laying out a beam. */
export type NotePool = Record<Direction, Map<NoteValue, StaveNote[]>>;

export function createNotePool(): NotePool {
  return { [UP]: new Map(), [DOWN]: new Map() };
}

/** One distinct note for each of `values`, with its head at y = 0 and its stem at the same index of `xs`. */
function acquireNotes(
  pool: NotePool,
  direction: Direction,
  values: readonly NoteValue[],
  xs: readonly number[],
): StaveNote[] {
  const usedCounts = new Map<NoteValue, number>();
  return values.map((value, index) => {
    const notes = getOrCreate(pool[direction], value, () => []);
    const usedCount = usedCounts.get(value) ?? 0;
    usedCounts.set(value, usedCount + 1);
    const note = (notes[usedCount] ??= createNote({ positions: [0], value, direction, isSmall: false }));
    note.checkTickContext().setX(xs[index] / UNITS_PER_PIXEL);
    return note;
  });
}

/** The slope is between 0 and `slopeLimit`, which is negative for a beam that rises. */
export function layOutBeamSlant(
  stems: readonly BeamStem[],
  direction: Direction,
  slopeLimit: number,
  pool: NotePool,
): BeamSlant {
  const notes = acquireNotes(
    pool,
    direction,
    stems.map(() => 8),
    stems.map(({ x }) => x),
  );
  notes.forEach((note, index) => note.setStemLength(stems[index].tipDistance / UNITS_PER_PIXEL));
  const beam = new Beam(notes);
  beam.renderOptions.minSlope = Math.min(0, slopeLimit);
  beam.renderOptions.maxSlope = Math.max(0, slopeLimit);
  beam.renderOptions.slopeIterations = SLOPE_STEP_COUNT;
  beam.calculateSlope();
  return {
    startY: convertFromPixels(beam.getBeamYToDraw() + beam.getYShift()),
    rise: beam.slope * stems[stems.length - 1].x,
  };
}

export function layOutBeamStrokes(values: readonly BeamedValue[], pool: NotePool): BeamStroke[] {
  // Stems this far apart cannot be confused with the end of a hook.
  const stemDistance = 5 * STAFF_SPACE;
  const notes = acquireNotes(
    pool,
    DOWN,
    values.map(({ value }) => value),
    values.map((_, index) => index * stemDistance),
  );
  const beam = new Beam(notes);
  beam.breakSecondaryAt(values.flatMap(({ isBreakAfter }, index) => (isBreakAfter ? [index] : [])));
  values.forEach(({ isHookForward }, index) => beam.setPartialBeamSideAt(index, isHookForward ? 'R' : 'L'));

  const stemXs = notes.map((note) => note.getStemX() - Stem.WIDTH / 2);
  const findStemIndex = (x: number): number =>
    findLowerBound(stemXs, x - stemDistance / UNITS_PER_PIXEL / 2, Number);
  const levelCount = Math.max(...values.map(({ value }) => getBeamCount(value)));
  return Array.from({ length: levelCount }, (_, level) =>
    beam.getBeamLines(String(4 * 2 ** level)).map(({ start, end = start }) => ({
      level,
      firstIndex: findStemIndex(start),
      lastIndex: findStemIndex(end),
      isHookForward: end > start,
    })),
  ).flat();
}
