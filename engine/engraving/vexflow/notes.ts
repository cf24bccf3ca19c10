/** Builds VexFlow notes without a DOM. */
import VexFlow, { Element, GraceNote, ModifierContext, Stave, StaveNote, TickContext } from 'vexflow/core';

import { NOTE_CODE_POINTS, NOTE_GLYPHS, SMALL_NOTE_GLYPHS } from '@/assets/generated/noteGlyphs';
import { STEPS } from '@/engine/theory/pitch';
import type { Glyph } from '@/types/engraving';
import type { NoteValue } from '@/types/score';

import { joinGlyphs } from '../glyphRuns';
import { TOP_LINE_INDEXES } from '../staffPositions';
import { type Direction, STAFF_SPACE, STEM_THICKNESS } from '../units';

/** VexFlow's staff space is 10 pixels. */
export const UNITS_PER_PIXEL = STAFF_SPACE / 10;
const FULL_FONT_SIZE_PT = 30;
/** The diatonic index of the top line of the treble staff, on which every note is built. */
const TOP_LINE_INDEX = TOP_LINE_INDEXES.treble;

const GLYPH_NAMES = new Map(
  Object.entries(NOTE_CODE_POINTS).map(([name, codePoint]) => [String.fromCodePoint(codePoint), name]),
);

const measurementContext = {
  font: '',
  measureText(text: string): Partial<TextMetrics> {
    const isSmall = Number(/([\d.]+)pt/.exec(this.font)?.[1]) < FULL_FONT_SIZE_PT;
    const font: Record<string, Glyph> = isSmall ? SMALL_NOTE_GLYPHS : NOTE_GLYPHS;
    const run = joinGlyphs([...text].flatMap((character) => font[GLYPH_NAMES.get(character) ?? ''] ?? []));
    return {
      width: run.advance / UNITS_PER_PIXEL,
      actualBoundingBoxLeft: -run.left / UNITS_PER_PIXEL,
      actualBoundingBoxRight: run.right / UNITS_PER_PIXEL,
      actualBoundingBoxAscent: -run.top / UNITS_PER_PIXEL,
      actualBoundingBoxDescent: run.bottom / UNITS_PER_PIXEL,
    };
  },
};

// VexFlow uses only `font` and `measureText` of the canvas's context.
Element.setTextMeasurementCanvas({ getContext: () => measurementContext } as unknown as HTMLCanvasElement);
VexFlow.STEM_WIDTH = STEM_THICKNESS / UNITS_PER_PIXEL;

/** Its top line is at y = 0. */
const SHARED_STAVE = new Stave(0, 0, 0, { spaceAboveStaffLn: 0 });

export interface NoteRequest {
  /** Staff positions from top to bottom. Empty for a rest. */
  positions: readonly number[];
  value: NoteValue;
  direction: Direction;
  isSmall: boolean;
}

export function convertFromPixels(pixels: number): number {
  return Math.round(pixels * UNITS_PER_PIXEL);
}

function formatVexFlowKey(position: number): string {
  const octave = Math.floor((TOP_LINE_INDEX - position) / STEPS.length);
  return `${STEPS[TOP_LINE_INDEX - position - octave * STEPS.length]}/${octave}`;
}

/** The note's key indexes follow `positions`. */
export function createNote({ positions, value, direction, isSmall }: NoteRequest): StaveNote {
  const isRest = positions.length === 0;
  const note = new (isSmall ? GraceNote : StaveNote)({
    keys: isRest ? ['r/4'] : positions.map(formatVexFlowKey),
    duration: `${value === 0.5 ? '1/2' : value}`,
    type: isRest ? 'r' : 'n',
    stemDirection: -direction,
  });
  note.setTickContext(new TickContext());
  return note.setStave(SHARED_STAVE);
}

/** Runs VexFlow's layout of the accidentals and dots that have been added to `note`. */
export function formatModifiers(note: StaveNote): void {
  note.addToModifierContext(new ModifierContext());
  note.preFormat();
}
