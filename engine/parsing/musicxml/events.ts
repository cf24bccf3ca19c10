/** The children of a `<measure>`, as typed values. Durations are in the file's divisions; staves count from 0. */
import type {
  Bar,
  Chord,
  Clef,
  DynamicMark,
  Finger,
  Jump,
  KeySignature,
  Meter,
  Placement,
  ScoreNote,
  Spelling,
  TextMark,
} from '@/types/score';

/** One end of a span. Ends of the same `group` and `number` belong together. */
export interface SpanEnd {
  group: 'slur' | 'glissando' | 'hairpin' | 'ottava' | 'pedal';
  number: number;
  isStart: boolean;
  placement?: Placement;
  isDiminuendo?: boolean;
  octaveShift?: number;
  isLine?: boolean;
  /** A pedal change, which ends one press and starts the next. */
  isChange?: boolean;
}

export type ChordDetails = Omit<Chord, 'tick' | 'durationTicks' | 'value' | 'staff' | 'notes'>;

export interface NoteEvent {
  kind: 'note';
  duration?: number;
  voiceNumber: number;
  staff: number;
  isChordMember: boolean;
  /** Absent for a rest or an unpitched note. */
  spelling?: Spelling;
  value?: Chord['value'];
  chordDetails: ChordDetails;
  noteDetails: Omit<ScoreNote, 'pitch' | 'spelling' | 'staff'>;
  /** More than one when the fingers of a whole chord are written on this note. */
  fingers: Finger[];
  dynamics?: UnpositionedMark[];
  spanEnds: SpanEnd[];
}

/** `<forward>`, or `<backup>` with a negative duration. */
interface MoveEvent {
  kind: 'move';
  duration: number;
}

export interface Transposition {
  stepCount: number;
  semitoneCount: number;
}

export interface AttributesEvent {
  kind: 'attributes';
  divisions?: number;
  key?: KeySignature;
  meter?: Meter;
  clefs: { staff: number; clef: Clef }[];
  transposition?: Transposition;
}

export type NavigationSign =
  | { kind: 'segno' | 'fine' | 'to_coda' | 'coda' }
  /** A coda symbol whose role depends on whether it comes before or after the jump. */
  | { kind: 'coda_symbol' }
  | { kind: 'jump'; jump: Jump };

export type UnpositionedMark = Omit<DynamicMark, 'tick' | 'staff'> | Omit<TextMark, 'tick' | 'staff'>;

export interface DirectionEvent {
  kind: 'direction';
  staff: number;
  offset: number;
  marks: UnpositionedMark[];
  quarterBpm?: number;
  /** The usual tempo of a tempo word, in beats per minute. */
  wordBpm?: number;
  signs: NavigationSign[];
  spanEnds: SpanEnd[];
}

export interface BarlineEvent {
  kind: 'barline';
  isLeft: boolean;
  style?: Bar['endBarline'];
  isRepeatStart: boolean;
  repeatCount?: number;
  ending?: { type: string; passes: number[] };
  signs: NavigationSign[];
}

export type BarEvent = NoteEvent | MoveEvent | AttributesEvent | DirectionEvent | BarlineEvent;
