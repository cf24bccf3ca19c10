import { BOTH_HANDS } from '@/engine/score/hands';
import type { Exercise, PassageJob } from '@/types/plan';
import type { BarRange, Hand, ScoreExcerpt } from '@/types/score';

import { blockChords } from './blockChords';

const MAX_PREVIEW_BAR_COUNT = 8;

type ExerciseBars = Pick<Exercise, 'startBar' | 'endBar'>;

export function createExercise(
  range: BarRange,
  job: PassageJob,
  reason: string,
  options: Partial<Pick<Exercise, 'hand' | 'tempoPct' | 'scope'>> = {},
): Exercise {
  return {
    startBar: range.firstBarIndex + 1,
    endBar: range.lastBarIndex + 1,
    job,
    tempoPct: 100,
    reason,
    ...options,
  };
}

export function getExerciseRange({ startBar, endBar }: ExerciseBars): BarRange {
  return { firstBarIndex: startBar - 1, lastBarIndex: endBar - 1 };
}

export function getExerciseHands({ hand }: Exercise): Hand[] {
  return hand ? [hand] : BOTH_HANDS;
}

/** The music that the Player shows and expects. */
export function getExerciseMusic<Music extends ScoreExcerpt>(music: Music, exercise: Exercise): Music {
  if (exercise.job !== 'blocked_chords') return music;
  return blockChords(music, getExerciseRange(exercise), getExerciseHands(exercise));
}

export function containsExercise(outer: Exercise, inner: Exercise): boolean {
  return outer.startBar <= inner.startBar && inner.endBar <= outer.endBar;
}

/** As many of the first bars as a preview has room for. */
export function getPreviewRange(exercise: ExerciseBars): BarRange {
  const { firstBarIndex, lastBarIndex } = getExerciseRange(exercise);
  return { firstBarIndex, lastBarIndex: Math.min(lastBarIndex, firstBarIndex + MAX_PREVIEW_BAR_COUNT - 1) };
}
