import type { ComponentScores, RunConditions, RunGrade } from './grading';
import type { InputEvent, InputKind } from './input';
import type { PracticeMode } from './player';

/** The printed numbers of the first and last bar of a passage. */
export type BarNumbers = [first: number, last: number];

export interface NewSession {
  pieceId: string;
  mode: PracticeMode;
  passageId?: string;
  barNumbers?: BarNumbers;
  startedAt: string;
  input: InputKind;
  tempoPct: number;
  /** Time spent playing, which is added to the week. */
  playingMs: number;
}

export interface Session extends NewSession {
  id: string;
}

/** The large part of a run, which is kept in a file. */
export interface RunDetail {
  grade: RunGrade;
  events: InputEvent[];
}

export interface NewRun extends RunDetail {
  /** From `AppStorage.createRunId`. Saving the same id again changes nothing, so a retry is safe. */
  id: string;
  session: NewSession;
}

/** The earlier comparable runs that a run is measured against. */
export interface RunComparison {
  previousOverall: number;
  previousBest: number;
}

export interface Run {
  id: string;
  sessionId: string;
  pieceId: string;
  mode: PracticeMode;
  barNumbers?: BarNumbers;
  startedAt: string;
  /** False when the player stopped before the last bar. */
  isComplete: boolean;
  notesHeard: number;
  overall: number;
  components: ComponentScores;
  conditions: RunConditions;
  /** Absent for a first run, and for one that does not count towards the trend. */
  comparison?: RunComparison;
}

export interface StoredRun extends RunDetail {
  run: Run;
  /** Absent when the session's record was lost. */
  session?: Session;
}

export interface RecentScore {
  runId: string;
  pieceId: string;
  mode: PracticeMode;
  barNumbers?: BarNumbers;
  startedAt: string;
  overall: number;
}

export interface PlayingWeek {
  /** The local date of the week's Monday, as YYYY-MM-DD. */
  weekStart: string;
  /**
   * Monday first.
   * @minItems 7
   * @maxItems 7
   */
  dailyPlayingMs: number[];
}
