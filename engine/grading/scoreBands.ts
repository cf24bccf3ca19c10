export const GOOD_SCORE = 85;
const FAIR_SCORE = 70;

export type ScoreBand = 'good' | 'fair' | 'weak';

export function getScoreBand(score: number): ScoreBand {
  if (score >= GOOD_SCORE) return 'good';
  return score >= FAIR_SCORE ? 'fair' : 'weak';
}
