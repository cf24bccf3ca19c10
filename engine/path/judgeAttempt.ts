import type { AttemptVerdict, Exercise } from '@/types/path';
import type { Attempt } from '@/types/player';

export const CHAPTER_TEST_PASS_SCORE = 85;
const UNIT_PASS_SCORES: Record<Exercise['pacing'], number> = { timed: 70, wait: 85 };
const FULL_TEMPO_PCT = 100;

export function getUnitPassScore({ pacing }: Pick<Exercise, 'pacing'>): number {
  return UNIT_PASS_SCORES[pacing];
}

/** An attempt counts when it uses the exercise's pacing and hands and, if it is timed, its full tempo. */
export function judgeAttempt(
  { pacing, hands }: Pick<Exercise, 'pacing' | 'hands'>,
  { tools, grade, isComplete }: Attempt,
  passScore: number,
): AttemptVerdict {
  if (!grade || !isComplete) return 'incomplete';
  const hasFullTempo = pacing === 'wait' || tools.tempoPct >= FULL_TEMPO_PCT;
  const hasEveryHand = hands.every((hand) => tools.hands.includes(hand));
  if (tools.pacing !== pacing || !hasFullTempo || !hasEveryHand) return 'practice';
  return grade.overall >= passScore ? 'passed' : 'below_pass_score';
}
