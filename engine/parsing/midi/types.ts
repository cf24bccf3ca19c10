import type { Hand, Meter } from '@/types/score';

/** Ticks in this directory count from the start of the piece, at `TICKS_PER_QUARTER`. */
export interface TickSpan {
  startTick: number;
  endTick: number;
}

/** A note as the file times it, so its ticks may be fractional. */
export interface MidiNote extends TickSpan {
  pitch: number;
  velocity: number;
}

/** The notes of one channel of one track. */
export interface MidiPart {
  id: string;
  trackIndex: number;
  channel: number;
  trackName: string;
  /** The zero-based General MIDI program at the first note. */
  program: number;
  notes: MidiNote[];
}

export interface TempoEvent {
  tick: number;
  quarterBpm: number;
}

export interface MeterEvent {
  tick: number;
  meter: Meter;
}

export interface KeyEvent {
  tick: number;
  trackIndex: number;
  fifths: number;
}

/** The musical content of a file. Each event list is in ascending tick. */
export interface MidiSequence {
  format: number;
  trackCount: number;
  title: string;
  parts: MidiPart[];
  tempos: TempoEvent[];
  meters: MeterEvent[];
  keys: KeyEvent[];
}

export interface TimedNote extends MidiNote {
  startMs: number;
  endMs: number;
}

export interface HandNote extends TimedNote {
  hand: Hand;
}

/** Notes that are struck together, in ascending pitch. */
export interface Onset<Note extends TimedNote = TimedNote> {
  timeMs: number;
  notes: Note[];
}

/** A full bar. A pickup is shortened only when the score is assembled. */
export interface BarFrame extends TickSpan {
  meter: Meter;
}

/** Notes whose ticks are metrical, with the maps that apply to those ticks. */
export interface MetricalPiece {
  /** In ascending start. */
  notes: HandNote[];
  tempos: TempoEvent[];
  meters: MeterEvent[];
  keys: KeyEvent[];
  /** Set when a person played the notes, so that their timing is approximate. */
  isPerformed: boolean;
  /** Set when the silence at the start of the first bar is known to be no part of the music. */
  hasPickup?: boolean;
}

export interface TupletSpan extends TickSpan {
  actualCount: number;
  normalCount: number;
}

/** A chord on the rhythmic grid, before it is divided into written values. */
export interface GridChord extends TickSpan {
  pitches: number[];
  /** The grace chords that lead into it, in playing order. */
  gracePitches: number[][];
}
