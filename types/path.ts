import type { Finger, Hand, Score } from './score';
import type { ScoreCursor } from './scoreView';
import type { ExpectedNote } from './timeline';

export type UnitStatus = 'locked' | 'open' | 'passed' | 'skipped';

export interface UnitProgress {
  unitId: number;
  status: UnitStatus;
  bestScore?: number;
}

export interface PathProgress {
  /** Only the units that were played, skipped or tested out of. */
  units: UnitProgress[];
  /** The unit last played, skipped to or tested out of. The path continues from here. */
  lastUnitId?: number;
}

export interface Exercise {
  title: string;
  /** Shown in the Player until playing starts. */
  hint: string;
  /** The pacing in which the exercise is passed. */
  pacing: 'timed' | 'wait';
  /** The learner's hands. In a duet the app plays the other one. */
  hands: Hand[];
  /** False before the staff is taught: the music is then shown as letter tiles. */
  isNotated: boolean;
  getScore(): Score;
}

/** A few notes that illustrate a unit's idea, and that can be heard. */
export interface UnitPicture {
  /** `both` is the staff above the keys, and `tiles` is letter tiles above the keys. */
  view: 'keyboard' | 'tiles' | 'staff' | 'both';
  caption: string;
  isMeterVisible: boolean;
  getScore(): Score;
}

export interface PathUnit {
  /** One-based position in the path. */
  id: number;
  title: string;
  summary: string;
  chapterIndex: number;
  chapterTitle: string;
  paragraphs: string[];
  picture: UnitPicture;
  exercise: Exercise;
}

export interface PathChapter {
  index: number;
  title: string;
  summary: string;
  units: PathUnit[];
  test: Exercise;
}

export interface PathSummary {
  isStarted: boolean;
  /** Every unit is passed or skipped. */
  isFinished: boolean;
  passedCount: number;
  unitCount: number;
  /** Absent when the path is finished. */
  currentUnit?: PathUnit;
}

/** `practice` is a complete attempt with easier tools than a pass needs. */
export type AttemptVerdict = 'passed' | 'below_pass_score' | 'incomplete' | 'practice';

export interface LetterTile {
  letter: string;
  hand: Hand;
  finger?: Finger;
  barIndex: number;
  tick: number;
  noteKey: number;
  beatCount: number;
}

/** Music that the app is playing for the learner to hear. */
export interface Demonstration {
  score: Score;
  cursor: ScoreCursor;
  soundingNotes: ExpectedNote[];
}
