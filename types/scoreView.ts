import type { BarRange, Finger, Hand, ScoreExcerpt } from './score';
import type { NotationSize } from './settings';
import type { ReadonlyKeyedStore } from './store';
import type { PlayedBar } from './timeline';

/** `next` is a note that is due and has not been played yet. */
export type NoteMark = 'right' | 'early' | 'late' | 'missed' | 'next';

export interface WrongKeyMark {
  tick: number;
  pitch: number;
}

/** The marks of one written bar. Replace the object to change it. */
export interface BarMarks {
  /** Keyed by `getNoteKey(tick, pitch)`. */
  notes: ReadonlyMap<number, NoteMark>;
  wrongKeys?: readonly WrongKeyMark[];
}

/** `good`, `fair` and `weak` are the score bands. `unreached` fades the bar. */
export type BarTint = 'loop' | 'good' | 'fair' | 'weak' | 'unreached';

/** A position in timeline milliseconds. Replace the object only when the motion changes. */
export type CursorMotion =
  | { kind: 'resting'; timeMs: number }
  /** The position is `getClockTimeMs() - originMs`, held within `fromMs` and `untilMs`. */
  | { kind: 'moving'; originMs: number; fromMs?: number; untilMs?: number };

export interface ScoreCursor {
  /** `Timeline.bars`: the playing order, and the time of each bar. */
  playedBars: PlayedBar[];
  motion: CursorMotion;
  getClockTimeMs: () => number;
  /** The first played bar follows the last one. */
  isLooping?: boolean;
}

/** The props that `ScrollingScore` and `WrappedScore` share. Both fill their parent. */
export interface ScoreViewProps {
  /** A whole piece or consecutive bars of one. A new object discards the layout. */
  score: ScoreExcerpt;
  notationSize?: NotationSize;
  isFingeringVisible?: boolean;
  dimmedHand?: Hand;
  /** Keyed by `barIndex`. */
  marks?: ReadonlyKeyedStore<BarMarks>;
  getBarTint?: (barIndex: number) => BarTint | undefined;
  cursor?: ScoreCursor;
  /** While true the view follows the cursor and ignores panning and loop selection. */
  isPlaying?: boolean;
  /** The bar that the view opens at. A new value scrolls to that bar. */
  focusBarIndex?: number;
  /** Tinted, and given handles when `onLoopChange` is set. */
  loop?: BarRange;
  onLoopChange?: (loop: BarRange) => void;
  onBarPress?: (barIndex: number) => void;
  /** Called once for each bar that the engraver drew in a simpler form. */
  onFallbackBar?: (barIndex: number) => void;
}

export type KeyHighlight = 'pressed' | 'right' | 'early' | 'late' | 'missed' | 'wrong' | 'next';

export interface KeyFingering {
  finger: Finger;
  hand: Hand;
}

/** What one piano key shows. Replace the object to change it. */
export interface KeyState {
  /** `next` is a light tint; the others fill the key. */
  highlight?: KeyHighlight;
  fingering?: KeyFingering;
}

/** `octaves` names only the Cs, and `all` names every white key. */
export type KeyLabels = 'octaves' | 'all';

/** `systemTimeMs` is the time of the touch on the `performance.now()` clock. */
export type KeyListener = (pitch: number, systemTimeMs: number) => void;
