import type { RunGrade } from './grading';
import type { InputCapabilities, InputEvent, InputKind } from './input';
import type { BarRange, Hand } from './score';
import type { Timeline } from './timeline';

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

/** `keyboard_lost` and `backgrounded` are voided Grade runs. */
export type AttemptEnding = 'completed' | 'stopped' | 'keyboard_lost' | 'backgrounded';

/** One pass under one set of tools. Of a loop it is the last whole pass, if there was one. */
export interface Attempt {
  ending: AttemptEnding;
  /** Played from the first bar of the passage to its last. */
  isComplete: boolean;
  tools: PlayerTools;
  /** The pacing, hands, tempo or loop differ from those that the Player opened with. */
  haveToolsChanged: boolean;
  input: InputKind;
  capabilities: InputCapabilities;
  startedAt: string;
  /** Time spent playing since the Player opened, including discarded passes. */
  playingMs: number;
  timeline: Timeline;
  /** On the time of `timeline`, with the input's latency subtracted. */
  events: InputEvent[];
  /** Absent when nothing was heard or the run was voided. */
  grade?: RunGrade;
}
