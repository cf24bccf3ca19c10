import type { PathUnit } from './path';
import type { ScoreExcerpt } from './score';
import type { TrainerId } from './trainers';

/** What was practised last, from which Today chooses the next step. */
export type LastActivity = { kind: 'path' } | { kind: 'plan'; pieceId: string };

export type NextStepRoute =
  | { name: 'CoachPlayer'; params: { pieceId: string; passageId: string } }
  | { name: 'Unit'; params: { unitId: number } }
  | { name: 'Trainer'; params: { trainerId: TrainerId; isReview: true } };

/** Something to practise now, in the user's words. */
export interface NextStep {
  label: 'Coach' | 'Path' | 'Review';
  title: string;
  detail: string;
  progress?: { fraction: number; text: string };
  /** The first bars of a passage. */
  excerpt?: ScoreExcerpt;
  unit?: PathUnit;
  /** The items of a trainer review. */
  missNames?: string[];
  route: NextStepRoute;
}
