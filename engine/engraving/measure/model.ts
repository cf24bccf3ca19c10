/** The layout of a bar that is independent of its width and of the distance between the staves. */
import type { Glyph } from '@/types/engraving';
import type { Bar, Chord, ClefChange, Hand, ScoreNote, StaffIndex } from '@/types/score';

import type { Direction } from '../units';
import type { ChordShape } from '../vexflow/chordShapes';
import type { ShapeCache } from '../vexflow/shapeCache';

export interface HeadLayout {
  note: ScoreNote;
  staff: StaffIndex;
  position: number;
  /** `position`, offset by staff, so that heads on different staves compare as far apart. */
  rank: number;
  glyph: Glyph;
  /** From the chord's x. Not 0 for the displaced head of a second. */
  offsetX: number;
  accidental: Glyph | undefined;
  /** From the chord's x. */
  accidentalX: number;
  /** Absent when the head has no dots of its own. */
  dotPosition: number | undefined;
}

export interface ChordLayout {
  chord: Chord;
  voiceId: number;
  hand: Hand;
  chordIndex: number;
  isSmall: boolean;
  /** The visible heads from top to bottom. Empty for a rest. */
  heads: HeadLayout[];
  /** Of one notehead, or of the rest. */
  headWidth: number;
  /** Of the stem. A stemless chord has the direction that its stem would take. */
  direction: Direction;
  /** Whether this is the upper or the lower voice. Absent when no other voice is on the chord's staff. */
  side: Direction | undefined;
  hasStem: boolean;
  isBeamed: boolean;
  /** VexFlow's layout of the heads, stem and flag. */
  shape: ChordShape;
  columnIndex: number;
  /** From the column's x. */
  offsetX: number;
  /** From the chord's x. */
  dotX: number;
}

/** The chords that start at one tick, with the grace notes and clef changes before them. */
export interface Column {
  tick: number;
  chords: ChordLayout[];
  /** How far the elements of each staff reach from the column's x. `-Infinity` for an empty staff. */
  leftExtents: number[];
  rightExtents: number[];
  clefs: { change: ClefChange; offsetX: number }[];
  arpeggios: { heads: HeadLayout[]; hand: Hand; offsetX: number }[];
}

/** A horizontal distance of `max(minimum, natural * stretch)`. */
export interface Spring {
  natural: number;
  minimum: number;
}

export interface MeasuredBar {
  bar: Bar;
  /** By voice, then in each voice's order. */
  chords: ChordLayout[];
  beamGroups: ChordLayout[][];
  columns: Column[];
  /** One before each column and one after the last. */
  springs: Spring[];
  shapes: ShapeCache;
  isFallback: boolean;
}
