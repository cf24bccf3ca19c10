import { GOOD_SCORE } from '@/engine/grading/scoreBands';
import type { PieceSummary } from '@/types/pieces';
import type { PracticeMode } from '@/types/player';

export interface SuggestionInput {
  summary: PieceSummary;
  isKeyboardConnected: boolean;
  /** Whether this week's new plan is still unspent. */
  isPlanAvailable: boolean;
}

export interface ModeSuggestion {
  mode: PracticeMode;
  /** In the user's words. Absent when the reason is the plan's next passage, which its card names. */
  reason?: string;
}

export function suggestMode({
  summary,
  isKeyboardConnected,
  isPlanAvailable,
}: SuggestionInput): ModeSuggestion {
  const { plan, lastPlayedAt } = summary;
  const series = summary.gradeSeries.at(0);
  const lastGrade = series?.trend.at(-1);
  const canMakePlan = isPlanAvailable && (plan.status === 'none' || plan.status === 'locked');

  if (plan.nextPassage) return { mode: 'coach' };
  if (lastPlayedAt === undefined)
    return { mode: 'play', reason: 'New piece? Get to know it at your own pace.' };
  if (lastGrade !== undefined && lastGrade < GOOD_SCORE) {
    return canMakePlan
      ? { mode: 'coach', reason: `Last grade ${lastGrade}. A plan takes it a few bars at a time.` }
      : { mode: 'play', reason: `Last grade ${lastGrade}. Loop the hard bars, slowly.` };
  }
  if (isKeyboardConnected) {
    if (!series) return { mode: 'grade', reason: 'You have practised it. Set your first grade.' };
    return {
      mode: 'grade',
      reason:
        series.best < 100
          ? `It is going well. Try to beat ${series.best}.`
          : 'Flawless once. Can you do it again?',
    };
  }
  return canMakePlan && !series
    ? { mode: 'coach', reason: 'You have tried it. Now learn it a few bars at a time.' }
    : { mode: 'play', reason: 'Play it through to keep it fresh.' };
}
