import { getExerciseMusic, getPreviewRange } from '@/engine/planning/exercises';
import { isReviewDue, WEAK_BARS_CHAPTER } from '@/engine/planning/planProgress';
import { describePassageJob, describePlanProgress } from '@/engine/progress/progressText';
import { formatBarNumbers } from '@/engine/text/barText';
import { capitalizeText } from '@/engine/text/capitalizeText';
import { readPiece } from '@/hooks/storage/pieceSource';
import type { NextStep } from '@/types/activity';
import type { PlanSummary } from '@/types/pieces';
import type { Passage } from '@/types/plan';
import type { AppStorage } from '@/types/storage';

import { readPreviewExcerpt } from './readPreviewExcerpt';

interface PlanSteps {
  passageStep?: NextStep;
  reviewStep?: NextStep;
}

async function readStep(
  storage: AppStorage,
  pieceId: string,
  { passedCount, passageCount }: PlanSummary,
  passage: Passage,
): Promise<NextStep | undefined> {
  const piece = await readPiece(storage, pieceId);
  if (!piece) return undefined;
  const { startBar, endBar, scope, chapter } = passage;
  const excerpt = await readPreviewExcerpt(storage, pieceId, getPreviewRange(passage));
  const lastBar =
    excerpt?.bars.find(({ index }) => index === endBar - 1) ??
    (await readPreviewExcerpt(storage, pieceId, { firstBarIndex: endBar - 1, lastBarIndex: endBar - 1 }))
      ?.bars[0];
  const barText = formatBarNumbers(excerpt?.bars[0]?.number ?? startBar, lastBar?.number ?? endBar);
  const subject =
    scope === 'whole_piece' ? 'the whole piece' : `${chapter === WEAK_BARS_CHAPTER ? 'weak ' : ''}${barText}`;
  const isReview = passage.status === 'passed';
  return {
    label: isReview ? 'Review' : 'Coach',
    title: piece.title,
    detail: isReview ? `Review ${subject}` : `${capitalizeText(subject)} · ${describePassageJob(passage)}`,
    reason: isReview ? undefined : passage.reason,
    progress: { fraction: passedCount / passageCount, text: describePlanProgress(passedCount, passageCount) },
    excerpt: excerpt && getExerciseMusic(excerpt, passage),
    route: { name: 'CoachPlayer', params: { pieceId, passageId: passage.id } },
  };
}

/** The first passage to continue, and the first to review, among `pieceIds`. */
export async function readPlanSteps(storage: AppStorage, pieceIds: string[], date: Date): Promise<PlanSteps> {
  const summaries = await storage.getPieceSummaries(pieceIds);
  const steps: PlanSteps = {};
  for (const [index, { plan }] of summaries.entries()) {
    const { nextPassage, oldestPass } = plan;
    if (nextPassage) steps.passageStep ??= await readStep(storage, pieceIds[index], plan, nextPassage);
    if (oldestPass && isReviewDue(oldestPass, date))
      steps.reviewStep ??= await readStep(storage, pieceIds[index], plan, oldestPass);
  }
  return steps;
}
