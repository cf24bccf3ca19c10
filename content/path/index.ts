import type { PathChapter, PathUnit } from '@/types/path';

import { CHORDS } from './chords';
import { FIRST_PIECES } from './firstPieces';
import { FIVE_FINGER_POSITION } from './fiveFingerPosition';
import { KEY_SIGNATURES } from './keySignatures';
import { NOTES } from './notes';
import { READING } from './reading';
import { SCALES } from './scales';

export const PATH_CHAPTERS: readonly PathChapter[] = [
  NOTES,
  FIVE_FINGER_POSITION,
  CHORDS,
  SCALES,
  READING,
  KEY_SIGNATURES,
  FIRST_PIECES,
];

/** `PATH_UNITS[i].id` is `i + 1`. Progress is stored by id, so the order never changes. */
export const PATH_UNITS: readonly PathUnit[] = PATH_CHAPTERS.flatMap((chapter) => chapter.units);

export function findUnit(unitId: number): PathUnit | undefined {
  return PATH_UNITS.find(({ id }) => id === unitId);
}
