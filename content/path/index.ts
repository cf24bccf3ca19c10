import type { PathChapter, PathUnit } from '@/types/path';

import { NOTES } from './notes';

export const PATH_CHAPTERS: readonly PathChapter[] = [NOTES];

/** `PATH_UNITS[i].id` is `i + 1`. Progress is stored by id, so the order never changes. */
export const PATH_UNITS: readonly PathUnit[] = PATH_CHAPTERS.flatMap((chapter) => chapter.units);

export function findUnit(unitId: number): PathUnit | undefined {
  return PATH_UNITS.find(({ id }) => id === unitId);
}
