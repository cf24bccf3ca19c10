/** The current position in a plan, and its update by a result or a skip. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Chapter, Passage, Plan } from '@/types/plan';

import { containsExercise } from './exercises';

export const WEAK_BARS_CHAPTER = 0;
const REVIEW_AFTER_DAY_COUNT = 7;

function isUnpassed({ status }: Passage): boolean {
  return status !== 'passed';
}

function isWeakBarsPassage({ chapter }: Passage): boolean {
  return chapter === WEAK_BARS_CHAPTER;
}

export function listChapters({ passages }: Plan): Chapter[] {
  const chapters: Chapter[] = [];
  for (const passage of passages) {
    const chapter = chapters.at(-1);
    if (chapter?.number === passage.chapter) {
      chapter.passages.push(passage);
      chapter.finalPassage = passage;
    } else {
      chapters.push({ number: passage.chapter, passages: [passage], finalPassage: passage });
    }
  }
  return chapters;
}

export function findPassage({ passages }: Plan, passageId: string | undefined): Passage | undefined {
  return passages.find(({ id }) => id === passageId);
}

/** The first unpassed passage from `startIndex` on, and otherwise the first one that was skipped. */
function findUnpassedFrom(passages: Passage[], startIndex: number): Passage | undefined {
  const isCandidate = (passage: Passage): boolean => isUnpassed(passage) && !isWeakBarsPassage(passage);
  return passages.slice(Math.max(0, startIndex)).find(isCandidate) ?? passages.find(isCandidate);
}

function findCurrentPassage({ passages, currentPassageId }: Plan): Passage | undefined {
  return findUnpassedFrom(
    passages,
    passages.findIndex(({ id }) => id === currentPassageId),
  );
}

/** The weak bars of the last Grade run come before the passage that the player has reached. */
export function findNextPassage(plan: Plan): Passage | undefined {
  return (
    plan.passages.find((passage) => isWeakBarsPassage(passage) && isUnpassed(passage)) ??
    findCurrentPassage(plan)
  );
}

/** Opens the next passage and the current one, each with the `as_written` passage of its chapter. */
export function unlockPassages(plan: Plan): Plan {
  const targets = [findNextPassage(plan), findCurrentPassage(plan)];
  const isReached = ({ id, chapter, job }: Passage): boolean =>
    targets.some((target) => target?.id === id || (target?.chapter === chapter && job === 'as_written'));
  return {
    ...plan,
    currentPassageId: targets[1]?.id,
    passages: plan.passages.map((passage) =>
      passage.status === 'locked' && isReached(passage) ? { ...passage, status: 'open' } : passage,
    ),
  };
}

export function removeWeakBars(plan: Plan): Plan {
  return { ...plan, passages: plan.passages.filter((passage) => !isWeakBarsPassage(passage)) };
}

/** Makes `passageId` the next passage. What lies before it stays open and comes back at the end. */
export function skipToPassage(plan: Plan, passageId: string): Plan {
  const { passages } = removeWeakBars(plan);
  const targetIndex = passages.findIndex(({ id }) => id === passageId);
  return unlockPassages({
    ...plan,
    currentPassageId: passageId,
    passages: passages.map((passage, index) =>
      index < targetIndex && passage.status === 'locked' ? { ...passage, status: 'open' } : passage,
    ),
  });
}

/** Where skipping `passage` leads. `undefined` when no other passage is left. */
export function findPassageAfter(plan: Plan, passage: Passage): Passage | undefined {
  if (isWeakBarsPassage(passage)) return findCurrentPassage(plan);
  const target = findUnpassedFrom(plan.passages, plan.passages.findIndex(({ id }) => id === passage.id) + 1);
  return target?.id === passage.id ? undefined : target;
}

/** An `as_written` pass completes its chapter, and a joining chapter completes the chapters that it joins. */
function isCompletedBy(passage: Passage, passed: Passage): boolean {
  if (passed.job !== 'as_written') return passage.id === passed.id;
  return (
    passage.chapter === passed.chapter || (passed.scope !== undefined && containsExercise(passed, passage))
  );
}

export interface PassageResult {
  passageId: string;
  /** The overall score of a run that met the passage's conditions. */
  score: number;
  isPassed: boolean;
}

export function recordResult(plan: Plan, { passageId, score, isPassed }: PassageResult, date: Date): Plan {
  const played = findPassage(plan, passageId);
  if (!played) return plan;
  const passages = plan.passages.map((passage): Passage => {
    const scored =
      passage === played ? { ...passage, bestScore: Math.max(score, passage.bestScore ?? 0) } : passage;
    if (!isPassed || !isCompletedBy(passage, played)) return scored;
    return {
      ...scored,
      status: 'passed',
      ...(passage.job === 'as_written' && { passedAt: date.toISOString() }),
    };
  });
  // A review or a weak-bars passage leaves the player's position as it was.
  const isAdvance = isPassed && isUnpassed(played) && !isWeakBarsPassage(played);
  return unlockPassages({
    ...plan,
    passages,
    currentPassageId: isAdvance ? passageId : plan.currentPassageId,
  });
}

/** Of passages that were passed at the same moment, the one that joins the others. */
export function findOldestPass({ passages }: Plan): Passage | undefined {
  let oldest: Passage | undefined;
  for (const passage of passages) {
    if (passage.passedAt === undefined || isWeakBarsPassage(passage)) continue;
    if (passage.passedAt <= (oldest?.passedAt ?? passage.passedAt)) oldest = passage;
  }
  return oldest;
}

export function isReviewDue({ passedAt }: Passage, date: Date): boolean {
  return (
    passedAt !== undefined && differenceInCalendarDays(date, new Date(passedAt)) >= REVIEW_AFTER_DAY_COUNT
  );
}
