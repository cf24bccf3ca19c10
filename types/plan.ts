import type { Hand } from './score';

export type PassageJob = 'hands_separate' | 'slow' | 'blocked_chords' | 'as_written';
type PlanFailureReason = 'unreadable' | 'no_notes' | 'too_complex' | 'weekly_limit';
/** The failures that are caused by the piece. */
export type OutlineFailureReason = Exclude<PlanFailureReason, 'weekly_limit'>;

/** What a passage asks the player to do. */
export interface Exercise {
  /** One-based written bar indexes, inclusive. */
  startBar: number;
  endBar: number;
  job: PassageJob;
  /** Absent for both hands. */
  hand?: Hand;
  tempoPct: number;
  /** Why the exercise is in the plan, in the user's words. */
  reason: string;
  /** Set on an `as_written` exercise that combines earlier chapters. `whole_piece` takes the repeats. */
  scope?: 'joining' | 'whole_piece';
}

export interface Passage extends Exercise {
  /** The same exercise has the same id after the plan is regenerated. */
  id: string;
  planId: string;
  /** One-based. Chapter 0 holds the weak bars of the last Grade run. */
  chapter: number;
  order: number;
  status: 'locked' | 'open' | 'passed';
  bestScore?: number;
  /** When an `as_written` passage was last passed. */
  passedAt?: string;
}

/** The exercises of each chapter, of which the last is `as_written`, or the reason that there are none. */
export type PlanOutline =
  { chapters: Exercise[][]; failureReason?: undefined } | { failureReason: OutlineFailureReason };

/** A view of the consecutive passages that have one chapter number. */
export interface Chapter {
  number: number;
  passages: Passage[];
  /** The last of `passages`, which is `as_written` and completes the chapter. */
  finalPassage: Passage;
}

export interface Plan {
  id: string;
  pieceId: string;
  createdAt: string;
  failureReason?: PlanFailureReason;
  passages: Passage[];
  /** The passage that the player has reached. Without it, the first one that is not passed. */
  currentPassageId?: string;
}

export interface WeeklyQuota {
  /** The local date of the week's Monday, as YYYY-MM-DD. */
  weekStart: string;
  plansUsed: number;
}
