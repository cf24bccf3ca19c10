/** VexFlow's layout of a beam whose stems all point one way, in engraving units. */
import { Beam, type StaveNote, Stem } from 'vexflow/core';

import { getOrCreate } from '@/engine/collections/getOrCreate';
import { findLowerBound } from '@/engine/math/search';
import type { NoteValue } from '@/types/score';

import { getBeamCount } from '../noteGlyphs';
import { type Direction, DOWN, MIDDLE_POSITION, POSITION_HEIGHT, STAFF_SPACE } from '../units';
import { convertFromPixels, createNote, createStave, UNITS_PER_PIXEL } from './notes';

/** VexFlow tries this many slopes besides the first. Its default of 20 costs three times as much. */
const SLOPE_STEP_COUNT = 6;

export interface BeamStem {
  /** From the first stem. */
  x: number;
  /** Of the head nearest the beam, from any reference that the stems share. */
  position: number;
  /** The least distance from that head to the centre of the primary beam. */
  length: number;
}

export interface BeamedValue {
  value: NoteValue;
  /** Whether the secondary beams end on this stem. */
  isBreakAfter: boolean;
  isHookForward: boolean;
}

/** The centre line of the primary beam, with y = 0 at position 0. */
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
export type NotePool = Map<string, StaveNote>;

/** The pooled note for stem `index` of a beam. Each has a staff of its own, and is moved by moving that staff. */
function getPositionedNote(
  pool: NotePool,
  index: number,
  value: NoteValue,
  direction: Direction,
  { x, position, length }: BeamStem,
): StaveNote {
  const note = getOrCreate(pool, `${index} ${value} ${direction}`, () =>
    createNote({ positions: [MIDDLE_POSITION], value, direction, isSmall: false }).setStave(createStave()),
  );
  const stave = note.checkStave().setY(((position - MIDDLE_POSITION) * POSITION_HEIGHT) / UNITS_PER_PIXEL);
  note.checkTickContext().setX(x / UNITS_PER_PIXEL);
  return note.setStave(stave).setStemLength(length / UNITS_PER_PIXEL);
}

/** `maximumSlope` is a magnitude. */
export function layOutBeamSlant(
  stems: readonly BeamStem[],
  direction: Direction,
  maximumSlope: number,
  pool: NotePool,
): BeamSlant {
  const notes = stems.map((stem, index) => getPositionedNote(pool, index, 8, direction, stem));
  const beam = new Beam(notes);
  const limit = Math.sign(stems[stems.length - 1].position - stems[0].position) * maximumSlope;
  beam.renderOptions.minSlope = Math.min(0, limit);
  beam.renderOptions.maxSlope = Math.max(0, limit);
  beam.renderOptions.slopeIterations = limit === 0 ? 1 : SLOPE_STEP_COUNT;
  beam.postFormat();
  return {
    startY: convertFromPixels(beam.getBeamYToDraw()),
    rise: beam.slope * stems[stems.length - 1].x,
  };
}

export function layOutBeamStrokes(values: readonly BeamedValue[], pool: NotePool): BeamStroke[] {
  // Stems this far apart cannot be confused with the end of a hook.
  const stemDistance = 5 * STAFF_SPACE;
  const notes = values.map(({ value }, index) =>
    getPositionedNote(pool, index, value, DOWN, {
      x: index * stemDistance,
      position: 0,
      length: stemDistance,
    }),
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
