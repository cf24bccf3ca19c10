import type { Expectation } from './expectation';
import type { RunGrade } from './grading';
import type { InputCapabilities, InputEvent, InputKind } from './input';
import type { BarRange, Finger, Hand } from './score';
import type { BarMarks, CursorMotion, KeyState } from './scoreView';
import type { ReadonlyKeyedStore, Unsubscribe } from './store';
import type { ExpectedNote, Timeline } from './timeline';

export type PracticeMode = 'play' | 'coach' | 'grade';

/** `timed` follows the clock, `wait` stops for each chord and `follow` tracks the player's own tempo. */
export type Pacing = 'timed' | 'wait' | 'follow';

/** The toolbar's settings, remembered per piece. */
export interface PlayerTools {
  pacing: Pacing;
  loop?: BarRange;
  isAdaptive: boolean;
  hands: Hand[];
  tempoPct: number;
  isClickOn: boolean;
}

export type ToolName = keyof PlayerTools;

export interface PlayerInput {
  kind: InputKind;
  capabilities: InputCapabilities;
  /** How long after its own `timeMs` an event arrives. */
  latencyMs: number;
}

/** `ended` is the end of the piece in Play. `closed` follows Stop, or the end of a scored attempt. */
export type PlayerStatus = 'ready' | 'playing' | 'paused' | 'ended' | 'closed';

export type Interruption = 'keyboard_lost' | 'backgrounded' | 'audio_interrupted';

/** What adaptive tempo made of a pass. */
export interface TempoAdaptation {
  passScore: number;
  previousTempoPct: number;
  tempoPct: number;
}

/** What the Player shows, apart from the colours of notes and keys. */
export interface PlayerState {
  status: PlayerStatus;
  tools: PlayerTools;
  timeline: Timeline;
  playedBarIndex: number;
  motion: CursorMotion;
  /** The beat being counted; 0 before the first click, and undefined outside a count-in. */
  countInBeat?: number;
  /** What paused the music, if the player did not. */
  interruption?: Interruption;
  /** Present from the end of a pass until the player next stops or changes something. */
  adaptation?: TempoAdaptation;
  expectation: Expectation;
}

/** `keyboard_lost` and `backgrounded` are voided Grade runs. */
export type AttemptEnding = 'completed' | 'stopped' | 'keyboard_lost' | 'backgrounded';

/** One pass under one set of tools. Of a loop it is the last whole pass, if there was one. */
export interface Attempt {
  ending: AttemptEnding;
  /** Played from the first bar of the passage to its last. */
  isComplete: boolean;
  tools: PlayerTools;
  input: InputKind;
  capabilities: InputCapabilities;
  /** When the Player opened. */
  startedAt: string;
  /** Time spent playing, discarded passes included, that has not been added to the week yet. */
  playingMs: number;
  timeline: Timeline;
  /** On the time of `timeline`, with the input's latency subtracted. */
  events: InputEvent[];
  /** Absent when nothing was heard or the run was voided. */
  grade?: RunGrade;
}

export interface FinishedSession {
  /** The attempt is graded, unless nothing was heard. */
  isScored: boolean;
  /** Grades the attempt, in time proportional to its note count. */
  getAttempt(): Attempt;
}

export type FingerLookup = (note: ExpectedNote) => Finger | undefined;

/** The playback state machine. It reads no clock: each `nowMs` is the caller's time on `Clock`. */
export interface Player {
  /** Keyed by `barIndex`. */
  marks: ReadonlyKeyedStore<BarMarks>;
  /** Keyed by pitch. */
  keyStates: ReadonlyKeyedStore<KeyState>;
  /** The same object until something in it changes. */
  getState(): PlayerState;
  subscribe(listener: () => void): Unsubscribe;
  onFinish(listener: (session: FinishedSession) => void): Unsubscribe;
  /** The time spent playing since the last call, which the `Attempt` then leaves out. */
  takePlayingMs(): number;
  /** Call it about once a frame while the status is `playing`. */
  advance(nowMs: number): void;
  handleInput(event: InputEvent, nowMs: number): void;
  /** Starts, resumes, or plays again after the end. */
  start(nowMs: number): void;
  pause(): void;
  /** Discards the attempt and returns to the ready state at the first bar. */
  restart(): void;
  seekToBar(barIndex: number, nowMs: number): void;
  /** Changes to locked tools are ignored. */
  changeTools(changes: Partial<PlayerTools>, nowMs: number): void;
  setInput(input: PlayerInput): void;
  /** Without a lookup the keys show no finger numbers. */
  setFingerLookup(lookup: FingerLookup | undefined): void;
  interrupt(interruption: Interruption): void;
  /** Ends the session with an `Attempt`. */
  stop(): void;
  /** Ends the session without one. */
  close(): void;
}

/** The commands of `Player` that the screen offers, bound to the clock. */
export interface PlayerControls {
  start(): void;
  pause(): void;
  restart(): void;
  stop(): void;
  seekToBar(barIndex: number): void;
  changeTools(changes: Partial<PlayerTools>): void;
  setLoop(loop: BarRange): void;
}
