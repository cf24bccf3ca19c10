import type { PathUnit } from './path';
import type { ScoreExcerpt } from './score';
import type { TrainerId } from './trainers';

/** What was practised last, from which Today chooses the next step. */
export type LastActivity = { kind: 'path' } | { kind: 'plan'; pieceId: string };

export type NextStepRoute =
  | { name: 'CoachPlayer'; params: { pieceId: string; passageId: string } }
  | { name: 'PieceDetail'; params: { pieceId: string } }
  | { name: 'Unit'; params: { unitId: number } }
  | { name: 'Trainer'; params: { trainerId: TrainerId; isReview: true } };

/** Something to practise now, in the user's words. */
export interface NextStep {
  label: 'Play' | 'Coach' | 'Grade' | 'Path' | 'Review';
  title: string;
  detail: string;
  /** Why a passage is in its plan. */
  reason?: string;
  progress?: { fraction: number; text: string };
  /** The first bars of a passage or a piece. */
  excerpt?: ScoreExcerpt;
  unit?: PathUnit;
  /** The items of a trainer review. */
  missNames?: string[];
  route: NextStepRoute;
}
