import type { RunGrade } from './grading';
import type { InputEvent } from './input';
import type { ScoreCursor } from './scoreView';

/** What the Report shows of a run, whether it has just ended or was stored earlier. */
export interface GradedRun {
  grade: RunGrade;
  events: InputEvent[];
  tempoPct: number;
}

export type ReplaySource = 'played' | 'written';

export interface ReplayState {
  source: ReplaySource;
  isPlaying: boolean;
  cursor: ScoreCursor;
}

/** "Hear my run". `state` is absent until the replay is opened. */
export interface ReplayControls {
  state?: ReplayState;
  /** Plays the run as it was played, or the weakest pass of one bar. */
  open(barIndex?: number): void;
  /** Plays from the start of the current bar. */
  play(source: ReplaySource): void;
  pause(): void;
  close(): void;
}
