/** VexFlow's layout of one chord or rest, as offsets in engraving units. */
import { Accidental, Dot, type StaveNote } from 'vexflow/core';

import type { NoteValue } from '@/types/score';

import { POSITION_HEIGHT, STEM_THICKNESS, UP } from '../units';
import { convertFromPixels, createNote, formatModifiers, type NoteRequest, UNITS_PER_PIXEL } from './notes';

const ACCIDENTAL_TYPES = ['bb', 'b', 'n', '#', '##'];

export interface ChordShape {
  /** The x of each head, from top to bottom. Not 0 for the displaced head of a second. */
  headOffsets: number[];
  /** The left edge of the stem. */
  stemX: number;
  /** From the head nearest the tip. */
  stemLength: number;
  /** From the tip of the stem to the top of the flag. */
  flagOffsetY: number;
}

export interface AccidentalRequest {
  position: number;
  alter: number;
  width: number;
}

export function layOutChord(request: NoteRequest): ChordShape {
  const note = createNote(request);
  const stem = note.getStemSegment();
  const flag = note.getFlagInk();
  const ys = note.getYs();
  const nearHeadY = request.direction === UP ? ys[0] : ys[ys.length - 1];
  const tipY = stem?.tipY ?? nearHeadY;
  return {
    headOffsets: note.noteHeads.map((head) => convertFromPixels(head.getDisplacementX())),
    stemX: convertFromPixels(note.getStemX() - note.getAbsoluteX()) - STEM_THICKNESS / 2,
    stemLength: convertFromPixels(Math.abs(tipY - nearHeadY)),
    flagOffsetY: flag ? convertFromPixels(flag.getY() - tipY) : 0,
  };
}

function getDotCenterY(dot: Dot): number {
  const bounds = dot.getInkBounds();
  return convertFromPixels(bounds.getY() + bounds.getH() / 2);
}

function createRest(value: NoteValue): StaveNote {
  return createNote({ positions: [], value, direction: UP, isSmall: false });
}

/** The staff position of a rest when no other voice is on its staff. */
export function layOutRest(value: NoteValue): number {
  return convertFromPixels(createRest(value).getYs()[0]) / POSITION_HEIGHT;
}

/** The distance from a rest down to its dot. */
export function layOutRestDot(value: NoteValue): number {
  const rest = createRest(value);
  const dot = new Dot();
  rest.addModifier(dot, 0);
  formatModifiers(rest);
  return getDotCenterY(dot) - convertFromPixels(rest.getYs()[0]);
}

/** The number of positions from each head down to its dot. */
export function layOutDots(positions: readonly number[]): number[] {
  const note = createNote({ positions, value: 4, direction: UP, isSmall: false });
  Dot.buildAndAttach([note], { all: true });
  formatModifiers(note);
  return Dot.getDots(note).map(
    (dot, index) => Math.round(getDotCenterY(dot) / POSITION_HEIGHT) - positions[index],
  );
}

/** The left edge of each accidental, from the left edge of the noteheads. */
export function layOutAccidentals(requests: readonly AccidentalRequest[]): number[] {
  const positions = requests.map(({ position }) => position);
  const note = createNote({ positions, value: 4, direction: UP, isSmall: false });
  const accidentals = requests.map(({ alter, width }, index) => {
    const accidental = new Accidental(ACCIDENTAL_TYPES[alter + 2] ?? '#');
    note.addModifier(accidental, index);
    return accidental.setWidth(width / UNITS_PER_PIXEL);
  });
  formatModifiers(note);
  return accidentals.map((accidental) =>
    convertFromPixels(accidental.getInkBounds().getX() - note.getAbsoluteX()),
  );
}
