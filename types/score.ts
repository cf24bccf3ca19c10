/**
 * The one notation model. Every importer and generator produces it, and it is plain JSON.
 *
 * Times are integer ticks (`TICKS_PER_QUARTER`) from the start of the bar. A bar is self-contained, so any
 * range of bars can be read and engraved without the bars before it. Optional properties are omitted when
 * they do not apply.
 */

export type Hand = 'L' | 'R';
export type Finger = 1 | 2 | 3 | 4 | 5;
/** 0 is the upper staff. */
export type StaffIndex = 0 | 1;
export type Placement = 'above' | 'below';
export type Step = 'C' | 'D' | 'E' | 'F' | 'G' | 'A' | 'B';

/** A pitch as named, in its sounding octave. Middle C is C4; `alter` is in semitones. */
export interface Spelling {
  step: Step;
  alter: number;
  octave: number;
}

/** The denominator of the written value: 4 is a quarter note and 0.5 is a breve. */
export type NoteValue = 0.5 | 1 | 2 | 4 | 8 | 16 | 32 | 64 | 128 | 256;

export interface ScoreNote {
  /** Sounding MIDI pitch, 21 to 108. */
  pitch: number;
  spelling: Spelling;
  /** Present when the note is on another staff than its chord. */
  staff?: StaffIndex;
  finger?: Finger;
  isTieStart?: boolean;
  isTieStop?: boolean;
  /** Forces an accidental. Without it the engraver derives accidentals from the key and the bar. */
  accidental?: 'plain' | 'parenthesized';
  isHidden?: boolean;
}

export type Articulation = 'staccato' | 'staccatissimo' | 'tenuto' | 'accent' | 'marcato' | 'portato';
export type Ornament = 'trill' | 'mordent' | 'inverted_mordent' | 'turn' | 'inverted_turn';
export type BeamState = 'begin' | 'continue' | 'end' | 'forward_hook' | 'backward_hook';

export interface Tuplet {
  /** `actualCount` notes take the time of `normalCount`: 3 and 2 for a triplet. */
  actualCount: number;
  normalCount: number;
  isStart?: boolean;
  isStop?: boolean;
  isNumberHidden?: boolean;
  hasBracket?: boolean;
}

interface Tremolo {
  /** `start` and `stop` are the two chords of an alternating tremolo. */
  kind: 'single' | 'start' | 'stop';
  strokeCount: number;
}

/** The notes that share one stem. A chord without notes is a rest. */
export interface Chord {
  tick: number;
  /** Sounding length, with dots and tuplets applied. 0 for a grace chord. */
  durationTicks: number;
  value: NoteValue;
  dotCount?: number;
  staff: StaffIndex;
  /** In ascending pitch. */
  notes: ScoreNote[];
  isBarRest?: boolean;
  isHidden?: boolean;
  /** A small note that is shown but not part of the performance. */
  isCue?: boolean;
  /** A grace chord precedes its principal chord in the voice and has the same `tick`. */
  grace?: 'slashed' | 'plain';
  stem?: 'up' | 'down' | 'none';
  /** One state per beam level, primary first. */
  beams?: BeamState[];
  tuplet?: Tuplet;
  articulations?: Articulation[];
  ornament?: Ornament;
  hasFermata?: boolean;
  isArpeggiated?: boolean;
  tremolo?: Tremolo;
}

export interface Voice {
  /** Identifies the same voice from bar to bar. */
  id: number;
  hand: Hand;
  /** In ascending tick. Gaps are allowed and are drawn as empty space. */
  chords: Chord[];
}

export type Clef =
  'treble' | 'bass' | 'alto' | 'tenor' | 'treble_8vb' | 'treble_8va' | 'bass_8vb' | 'percussion';

export interface ClefChange {
  tick: number;
  staff: StaffIndex;
  clef: Clef;
}

export interface KeySignature {
  /** Sharps when positive, flats when negative. */
  fifths: number;
  mode?: 'major' | 'minor';
}

export interface Meter {
  beatCount: number;
  beatValue: number;
  symbol?: 'common' | 'cut';
  isHidden?: boolean;
}

export interface TempoChange {
  tick: number;
  quarterBpm: number;
}

export type DynamicLevel = 'ppp' | 'pp' | 'p' | 'mp' | 'mf' | 'f' | 'ff' | 'fff';

export interface DynamicMark {
  kind: 'dynamic';
  tick: number;
  staff: StaffIndex;
  placement?: Placement;
  /** The letters as printed, such as "mf" or "sfz". */
  text: string;
  /** The level in force from this mark on. Absent for an accent such as "sfz". */
  level?: DynamicLevel;
}

export interface TextMark {
  kind: 'tempo' | 'expression';
  tick: number;
  staff: StaffIndex;
  placement?: Placement;
  /** May be empty when a tempo mark has only a metronome value. */
  text: string;
  metronome?: { value: NoteValue; dotCount: number; bpm: number };
}

export type Mark = DynamicMark | TextMark;

export interface BarPosition {
  barIndex: number;
  tick: number;
}

/** Written bar indexes, zero-based and inclusive. */
export interface BarRange {
  firstBarIndex: number;
  lastBarIndex: number;
}

/** A chord: `chordIndex` indexes `chords` of the voice with `voiceId` in that bar. */
export interface ChordPosition extends BarPosition {
  voiceId: number;
  chordIndex: number;
}

export interface ChordSpan {
  kind: 'slur' | 'glissando';
  start: ChordPosition;
  end: ChordPosition;
  placement?: Placement;
}

export interface HairpinSpan {
  kind: 'crescendo' | 'diminuendo';
  start: BarPosition;
  end: BarPosition;
  staff: StaffIndex;
  placement?: Placement;
}

/** Covers the chords from `start` up to, but not including, `end`. */
export interface OttavaSpan {
  kind: 'ottava';
  start: BarPosition;
  end: BarPosition;
  staff: StaffIndex;
  /** Sounding octave minus written octave: 1 for 8va, -1 for 8vb. */
  octaveShift: number;
}

/** One press of the sustain pedal. A pedal change is one span ending where the next starts. */
export interface PedalSpan {
  kind: 'pedal';
  start: BarPosition;
  end: BarPosition;
  style: 'sign' | 'line';
}

export type Span = ChordSpan | HairpinSpan | OttavaSpan | PedalSpan;

interface Volta {
  /** The one-based passes on which the bar is played. */
  passes: number[];
  isStart?: boolean;
  /** Set on the last bar of the bracket: `closed` draws the final hook. */
  end?: 'closed' | 'open';
}

export interface Jump {
  to: 'start' | 'segno';
  /** The words as printed, such as "D.C. al Fine". */
  text: string;
}

export interface Bar {
  /** Zero-based position in the whole piece. */
  index: number;
  /** The printed bar number. A pickup is 0, and both halves of a split bar have the same number. */
  number: number;
  /** Actual length, which differs from the meter in a pickup, a split bar or a cadenza. */
  durationTicks: number;
  /** Set when the bar lacks its first beats: a pickup, or the second half of a split bar. */
  isPickup?: boolean;
  key: KeySignature;
  meter: Meter;
  /** The clef of each staff at tick 0. */
  clefs: Clef[];
  /** Changes after tick 0. */
  clefChanges?: ClefChange[];
  /** The tempo at tick 0. */
  quarterBpm: number;
  /** Changes after tick 0. */
  tempoChanges?: TempoChange[];
  voices: Voice[];
  marks?: Mark[];
  /** Every span that touches the bar, so a span over three bars is listed in all three. */
  spans?: Span[];
  endBarline?: 'double' | 'final' | 'dashed' | 'none';
  isRepeatStart?: boolean;
  /** Set on a bar with an end-repeat sign: the total number of times that the section is played. */
  repeatCount?: number;
  volta?: Volta;
  /** Signs at the start of the bar. */
  hasSegno?: boolean;
  hasCoda?: boolean;
  /** Instructions at the end of the bar. */
  hasToCoda?: boolean;
  hasFine?: boolean;
  jump?: Jump;
}

/** Consecutive bars of a piece: all that the engraver needs. */
export interface ScoreExcerpt {
  staffCount: 1 | 2;
  bars: Bar[];
}

/** `marked` is written in the file; the others are inferred. */
export type TempoSource = 'marked' | 'word' | 'estimated' | 'default';

/** A whole piece, in which `bars[i].index` is `i`. */
export interface Score extends ScoreExcerpt {
  title: string;
  composer?: string;
  tempoSource: TempoSource;
  /** Bar indexes in playing order, with repeats and jumps expanded. */
  playOrder: number[];
}
