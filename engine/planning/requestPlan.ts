import { isPlanAvailable, consumeQuota } from '@/engine/progress/planQuota';
import type { Exercise, Passage, Plan, PlanOutline, WeeklyQuota } from '@/types/plan';

import { createPassages } from './createPassages';
import { containsExercise } from './exercises';
import { listChapters, unlockPassages, WEAK_BARS_CHAPTER } from './planProgress';

interface PlanRequest {
  pieceId: string;
  outline: PlanOutline;
  previousPlan?: Plan;
  quota?: WeeklyQuota;
  date: Date;
}

interface PlanResponse {
  plan: Plan;
  /** Present when the request consumes the week's plan. */
  updatedQuota?: WeeklyQuota;
}

/** An item of `passes` that covers the bars of `finalPassage`, whose chapter may have different bounds. */
function findCoveringPass(finalPassage: Passage, passes: Passage[]): Passage | undefined {
  const containing = passes.find((pass) => containsExercise(pass, finalPassage));
  if (containing || finalPassage.scope) return containing;
  let coveringPass: Passage | undefined;
  for (let bar = finalPassage.startBar; bar <= finalPassage.endBar; bar++) {
    coveringPass = passes.find(({ startBar, endBar }) => startBar <= bar && bar <= endBar);
    if (!coveringPass) return undefined;
  }
  return coveringPass;
}

function regeneratePlan(previousPlan: Plan, chapters: Exercise[][]): Plan {
  const previousById = new Map(previousPlan.passages.map((passage) => [passage.id, passage]));
  const weakBars = previousPlan.passages.filter(({ chapter }) => chapter === WEAK_BARS_CHAPTER);
  const passes = previousPlan.passages.filter(
    ({ passedAt, chapter }) => passedAt && chapter !== WEAK_BARS_CHAPTER,
  );
  const newPlan = { ...previousPlan, passages: createPassages(previousPlan.id, chapters, 1) };
  const passages = listChapters(newPlan).flatMap((chapter) => {
    const { finalPassage } = chapter;
    const pass = previousById.has(finalPassage.id) ? undefined : findCoveringPass(finalPassage, passes);
    const passedAt = (previousById.get(finalPassage.id) ?? pass)?.passedAt;
    return chapter.passages.map((passage): Passage => {
      const previous = previousById.get(passage.id);
      const status = passedAt ? 'passed' : (previous?.status ?? 'locked');
      return {
        ...passage,
        status,
        bestScore: previous?.bestScore,
        ...(passage === finalPassage && { passedAt }),
      };
    });
  });
  return unlockPassages({ ...previousPlan, passages: [...weakBars, ...passages] });
}

/** Only a piece's first successful plan consumes the quota. A failure never replaces a working plan. */
export function requestPlan({ pieceId, outline, previousPlan, quota, date }: PlanRequest): PlanResponse {
  if (previousPlan && !previousPlan.failureReason) {
    return { plan: outline.failureReason ? previousPlan : regeneratePlan(previousPlan, outline.chapters) };
  }
  const emptyPlan = { id: date.getTime().toString(36), pieceId, createdAt: date.toISOString(), passages: [] };
  if (outline.failureReason) return { plan: { ...emptyPlan, failureReason: outline.failureReason } };
  if (!isPlanAvailable(quota, date)) return { plan: { ...emptyPlan, failureReason: 'weekly_limit' } };
  return {
    plan: unlockPassages({ ...emptyPlan, passages: createPassages(emptyPlan.id, outline.chapters, 1) }),
    updatedQuota: consumeQuota(quota, date),
  };
}
