/**
 * The engraver's output. Coordinates and paths are in engraving units, 100 to a staff space, with y down and
 * y = 0 on the top line of the upper staff. A layout's `scale` converts units to points. Every path is SVG
 * path data to be filled with the nonzero rule and no stroke, and paths may be joined by concatenation.
 */

import type { BarRange, Hand, StaffIndex } from './score';
import type { Task } from './task';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface EngravingOptions {
  /** The distance between two staff lines, in points. */
  staffSpace: number;
  isMeterHidden?: boolean;
  areBarNumbersHidden?: boolean;
  /** Leaves `fingeringPaths` empty, so that fingering takes no space. */
  isFingeringHidden?: boolean;
  /** In points. A taller wrapped system or preview is engraved smaller, over the same width. */
  maxSystemHeight?: number;
  /** In points, with the header. A narrower scrolling system is stretched towards it, by at most 5 times. */
  minWidth?: number;
}

export interface EngravedNotehead {
  /** `getNoteKey(tick, pitch)`. The noteheads of a unison share it. */
  noteKey: number;
  tick: number;
  pitch: number;
  hand: Hand;
  /** A grace or cue notehead, which is not graded. Its key can equal that of a full-size notehead. */
  isSmall: boolean;
  path: string;
  centerX: number;
  centerY: number;
}

export interface TickPoint {
  tick: number;
  x: number;
}

export interface PitchPosition {
  x: number;
  y: number;
  staff: StaffIndex;
  /** The y of each ledger line that a note at this position needs. */
  ledgerLineYs: number[];
}

export type ElementKind =
  | 'notehead'
  | 'accidental'
  | 'dot'
  | 'rest'
  | 'ledgerLine'
  | 'stem'
  | 'flag'
  | 'beam'
  | 'tremolo'
  | 'arpeggio'
  | 'tie'
  | 'slur'
  | 'glissando'
  | 'articulation'
  | 'ornament'
  | 'fermata'
  | 'tuplet'
  | 'fingering'
  | 'dynamic'
  | 'hairpin'
  | 'ottava'
  | 'pedal'
  | 'text'
  | 'volta'
  | 'barNumber'
  | 'clef'
  | 'key'
  | 'meter'
  | 'repeatDot';

/** Shared by the boxes of one chord or one mark. */
export interface ElementSource {
  /** Absent for a mark between the staves and for an element that crosses from one staff to the other. */
  staff?: StaffIndex;
  voiceId?: number;
}

/** The bounding box of a glyph, or of one slice of a curve or sloped line. */
export interface ElementBox extends Bounds {
  kind: ElementKind;
  source: ElementSource;
}

/** One bar, with x = 0 at its left bar line. */
export interface EngravedBar {
  barIndex: number;
  /** The distance to the next bar. */
  width: number;
  /** Encloses every element. Text and ties can reach left of 0 and right of `width`. */
  bounds: Bounds;
  /** Staff lines, bar lines, signatures, text and every other mark that belongs to neither hand. */
  staffPath: string;
  /** To be drawn muted, so that it is not read as a finger. Empty in a wrapped system, whose header has it. */
  barNumberPath: string;
  /** Stems, beams, rests, accidentals, ties, slurs and articulations. Noteheads are separate. */
  handPaths: Record<Hand, string>;
  fingeringPaths: Record<Hand, string>;
  noteheads: EngravedNotehead[];
  /** Everything drawn except staff lines and bar lines. */
  elementBoxes: ElementBox[];
  /** The notehead centre of each onset, ascending. The last point is `durationTicks` at `width`. */
  tickPoints: TickPoint[];
  /** Where a key pressed at `tick` would be written, under the clef and ottava in force. */
  getPitchPosition(tick: number, pitch: number, hand?: Hand): PitchPosition;
  /** Set when the layout failed and the bar is drawn in a simpler form. */
  isFallback: boolean;
}

/** The brace, clefs and key signature that open a system, with x = 0 at the left of the brace. */
export interface EngravedHeader {
  width: number;
  bounds: Bounds;
  path: string;
}

/** One endless system. Each result is computed on first use and then returned by identity. */
export interface ScrollingLayout {
  /** Points per engraving unit. */
  scale: number;
  /** The y of each staff's top line, the same in every bar. A staff is 400 units high. */
  staffTops: number[];
  /** Equals `getBar(barIndex).width`, without drawing the bar. */
  getBarWidth(barIndex: number): number;
  getBar(barIndex: number): EngravedBar;
  /** Does the work of `getBar` in steps that are short enough to run between frames. */
  prepareBar(barIndex: number): Task;
  /** The clefs and key in force at `tick` (default 0) of the bar. The meter is part of the bars. */
  getHeader(barIndex: number, tick?: number): EngravedHeader;
}

export interface PositionedBar {
  /** From the left of the system. */
  x: number;
  bar: EngravedBar;
}

/** One line of music: the header at x = 0, then its bars. */
export interface EngravedSystem {
  width: number;
  bounds: Bounds;
  staffTops: number[];
  header: EngravedHeader;
  bars: PositionedBar[];
  /** Points per engraving unit. Smaller than the layout's when the system is too dense or too tall. */
  scale: number;
}

/** Justified systems of one width. Each system is computed on first use and then returned by identity. */
export interface WrappedLayout {
  /** Points per engraving unit. */
  scale: number;
  /** The bars of each system. */
  systemRanges: BarRange[];
  getSystemIndex(barIndex: number): number;
  getSystem(systemIndex: number): EngravedSystem;
  /** `getSystem` in steps that are short enough to run between frames. */
  prepareSystem(systemIndex: number): Task<EngravedSystem>;
}

/**
 * An outline as relative path data. It starts at the glyph's origin and ends `advance` to the right of it, so
 * concatenated paths form a run of glyphs.
 */
export interface Glyph extends Bounds {
  advance: number;
  path: string;
}
