import type { Hand } from './score';

export type PassageJob = 'hands_separate' | 'slow' | 'blocked_chords' | 'as_written';
export type PlanFailureReason = 'unreadable' | 'no_notes' | 'too_complex' | 'weekly_limit';

export interface Passage {
  id: string;
  planId: string;
  chapter: number;
  order: number;
  /** One-based written bar indexes, inclusive. */
  startBar: number;
  endBar: number;
  job: PassageJob;
  /** Absent for both hands. */
  hand?: Hand;
  tempoPct: number;
  status: 'locked' | 'open' | 'passed';
  bestScore?: number;
}

export interface Plan {
  id: string;
  pieceId: string;
  createdAt: string;
  failureReason?: PlanFailureReason;
  passages: Passage[];
}

export interface WeeklyQuota {
  /** The local date of the week's Monday, as YYYY-MM-DD. */
  weekStart: string;
  plansUsed: number;
}
