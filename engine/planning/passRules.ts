import { GOOD_SCORE } from '@/engine/grading/scoreBands';
import type { Exercise } from '@/types/plan';
import type { Attempt } from '@/types/player';

import { getExerciseHands } from './exercises';

const DRILL_PASS_SCORE = 70;

/** What keeps a run from counting, whatever its score. */
export type UnmetCondition = 'wait' | 'follow' | 'loop' | 'hands' | 'tempo' | 'incomplete';

export function getPassScore({ job }: Exercise): number {
  return job === 'as_written' ? GOOD_SCORE : DRILL_PASS_SCORE;
}

export function listUnmetConditions(
  exercise: Exercise,
  { tools, isComplete }: Pick<Attempt, 'tools' | 'isComplete'>,
): UnmetCondition[] {
  const hands = getExerciseHands(exercise);
  const conditions: UnmetCondition[] = [];
  if (tools.pacing !== 'timed') conditions.push(tools.pacing);
  if (tools.hands.length !== hands.length || !hands.every((hand) => tools.hands.includes(hand)))
    conditions.push('hands');
  if (tools.pacing === 'timed' && tools.tempoPct < exercise.tempoPct) conditions.push('tempo');
  if (!isComplete) conditions.push(tools.loop ? 'loop' : 'incomplete');
  return conditions;
}

export function isPassingAttempt(
  exercise: Exercise,
  attempt: Pick<Attempt, 'tools' | 'isComplete' | 'grade'>,
): boolean {
  const overall = attempt.grade?.overall ?? 0;
  return overall >= getPassScore(exercise) && listUnmetConditions(exercise, attempt).length === 0;
}
