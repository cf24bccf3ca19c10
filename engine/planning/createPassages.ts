import type { Exercise, Passage } from '@/types/plan';

import { WEAK_BARS_CHAPTER } from './planProgress';

function formatPassageId({ startBar, endBar, job, hand, scope }: Exercise, chapter: number): string {
  const isWeakBars = chapter === WEAK_BARS_CHAPTER;
  return [isWeakBars && 'weak', startBar, endBar, scope ?? job, hand].filter(Boolean).join('-');
}

/** Locked passages, with chapters numbered from `firstChapter` and `order` from 1. */
export function createPassages(planId: string, chapters: Exercise[][], firstChapter: number): Passage[] {
  let order = 0;
  return chapters.flatMap((exercises, chapterIndex) => {
    const chapter = firstChapter + chapterIndex;
    return exercises.map((exercise): Passage => {
      const id = formatPassageId(exercise, chapter);
      return { ...exercise, id, planId, chapter, order: ++order, status: 'locked' };
    });
  });
}
