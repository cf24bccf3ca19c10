import type { PitchRange } from './input';
import type { Score } from './score';
import type { KeyState } from './scoreView';
import type { Timeline } from './timeline';

export type TrainerId = 'notes' | 'chords' | 'scales' | 'rhythm' | 'intervals' | 'chord_hearing' | 'echo';

export interface MissSchedule {
  /** Right answers since the item was last missed. */
  rightCount: number;
  /** The other items still to be asked before it returns. */
  waitCount: number;
}

export interface TrainerProgress {
  trainerId: TrainerId;
  /** The highest open level, from 1. */
  level: number;
  /** Item ids, the least recently asked first. */
  missedItems: string[];
  /** Keyed by item id. A missed item without a schedule is due. */
  missSchedules?: Record<string, MissSchedule>;
  /** Clean rounds at `level`. */
  cleanRounds: number;
}

export interface SightReadingProgress {
  /** The level last chosen. */
  level: number;
}

/** One small task. Its texts are in the user's words. */
export interface TrainerItem {
  /** Stored in `TrainerProgress.missedItems`, so it must not change between releases. */
  id: string;
  /** Short enough for a pill. It names the answer. */
  name: string;
  prompt: string;
  instruction: string;
  /** One bar of text notation: the answer. */
  notation: string;
  /** The on-screen keys. Many items share a range, so that it does not reveal the answer. */
  keyRange: PitchRange;
  /** Shown in place of the staff until the item is answered. */
  symbol?: string;
  /** The chord may be played in any octave, over the written bass note. */
  isOctaveFree?: boolean;
  /** What an ear item plays. Its staff is hidden until it is answered. */
  soundNotation?: string;
  /** Answers that can be tapped instead of played. One of them is `rightChoice`. */
  choices?: string[];
  rightChoice?: string;
  /** Present on a rhythm item: the largest offset of a tap that is right. */
  toleranceMs?: number;
}

export interface TrainerLevel {
  summary: string;
  listItems(): TrainerItem[];
}

export interface Trainer {
  id: TrainerId;
  title: string;
  summary: string;
  /** This many consecutive items of a level stay together when it is shuffled. The default is 1. */
  groupSize?: number;
  levels: TrainerLevel[];
}

export interface RoundOptions {
  level: number;
  /** Asks only the missed items, and does not count towards the next level. */
  isReview: boolean;
  seed: number;
}

export interface Round extends RoundOptions {
  trainer: Trainer;
  /** Up to date with every answer so far. */
  progress: TrainerProgress;
  /** Shuffled items of the level that have not been asked yet. */
  queuedItems: TrainerItem[];
  /** Undefined once the round is over. */
  item: TrainerItem | undefined;
  itemIndex: number;
  /** One per answered item: whether it was right at the first attempt. */
  results: boolean[];
  hasOpenedLevel: boolean;
}

/** The keys that are pressed together, in any order. */
export interface AnswerStep {
  /** In ascending tick, then pitch. */
  notes: { tick: number; pitch: number; fingering?: KeyState['fingering'] }[];
}

/** An item, compiled for asking. */
export interface Question {
  item: TrainerItem;
  score: Score;
  timeline: Timeline;
  steps: AnswerStep[];
}

/** The state of an answer in progress. */
export interface PlayedAnswer {
  /** `steps.length` once the whole answer has been played. */
  stepIndex: number;
  /** The right keys so far of the current step, or of the last one when the answer is complete. */
  stepPitches: number[];
  /** The first mistake: a wrong key or a wrong choice. */
  miss?: { stepIndex: number; pitch?: number; choice?: string };
}

/** How the taps of a rhythm item compare with its notes. */
export interface TapJudgement {
  /** One per note of the timeline. */
  outcomes: ('right' | 'early' | 'late' | 'missed')[];
  /** The times of the taps that match no note. */
  extraTapTimesMs: number[];
  isRight: boolean;
}

export interface RhythmState {
  phase: 'ready' | 'counting' | 'tapping' | 'judged';
  beatCount: number;
  /** The beat of the bar or the count-in that was last heard, or -1. */
  beatIndex: number;
  /** Of the taps so far. */
  judgement: TapJudgement;
}

export interface TrainerReview {
  trainerId: TrainerId;
  trainerTitle: string;
  missCount: number;
  missNames: string[];
}
