/** Plans each score of a corpus directory, and prints every way in which a plan is invalid. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createScrollingLayout } from '@/engine/engraving/scrollingLayout';
import { getExerciseHands, getExerciseMusic, getExerciseRange } from '@/engine/planning/exercises';
import { collectBarOnsets } from '@/engine/planning/onsets';
import { outlinePlan } from '@/engine/planning/outlinePlan';
import { listChapters } from '@/engine/planning/planProgress';
import { requestPlan } from '@/engine/planning/requestPlan';
import { getBarOrder } from '@/engine/playback/barOrder';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { drainTask } from '@/engine/tasks/runTask';
import { readScoreFile } from '@/scripts/inspect/scoreFiles';
import type { Passage, Plan } from '@/types/plan';
import type { Score } from '@/types/score';

import { getCorpusDirectory } from './corpusFiles';

function listPassageFaults(score: Score, passage: Passage): string[] {
  const music = getExerciseMusic(score, passage);
  const barRange = getExerciseRange(passage);
  const hands = getExerciseHands(passage);
  const { notes } = buildTimeline(music, { barRange });
  const isSilent = !notes.some(({ role, hand }) => role === 'required' && hands.includes(hand));
  const layout =
    passage.job === 'blocked_chords' ? createScrollingLayout(music, { staffSpace: 8 }) : undefined;
  const hasFallback = getBarOrder(music, barRange).some((barIndex) => layout?.getBar(barIndex).isFallback);
  return [
    ...(isSilent ? [`${passage.id} has no notes`] : []),
    ...(hasFallback ? [`${passage.id} cannot be engraved`] : []),
  ];
}

function listPlanFaults(score: Score, plan: Plan): string[] {
  const { passages } = plan;
  const finalPassages = listChapters(plan).map(({ finalPassage }) => finalPassage);
  const coveredIndexes = new Set(
    finalPassages.flatMap((passage) => (passage.scope ? [] : getBarOrder(score, getExerciseRange(passage)))),
  );
  const uncoveredBars = drainTask(collectBarOnsets(score.bars)).filter(
    ({ bar, hasNotes }) => hasNotes && !coveredIndexes.has(bar.index),
  );
  return [
    ...(new Set(passages.map(({ id }) => id)).size < passages.length ? ['passage ids repeat'] : []),
    ...finalPassages.filter(({ job }) => job !== 'as_written').map(({ id }) => `${id} ends a chapter`),
    ...uncoveredBars.map(({ bar }) => `barIndex ${bar.index} is in no as_written passage`),
    ...passages.flatMap((passage) => listPassageFaults(score, passage)),
  ];
}

function checkPlans(scoresDirectory: string): void {
  const counts: Record<string, number> = {};
  for (const fileName of readdirSync(scoresDirectory).filter((name) => !name.endsWith('.json'))) {
    const { score } = readScoreFile(path.join(scoresDirectory, fileName));
    const { plan } = requestPlan({ pieceId: fileName, outline: outlinePlan(score), date: new Date() });
    const faults = plan.failureReason ? [] : listPlanFaults(score, plan);
    const outcome = plan.failureReason ?? (faults.length > 0 ? 'invalid' : 'valid');
    if (outcome !== 'valid') console.log(fileName, outcome, faults.join('; '));
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  console.log(counts);
  process.exitCode = counts.invalid || counts.too_complex ? 1 : 0;
}

checkPlans(path.join(getCorpusDirectory(), 'scores'));
