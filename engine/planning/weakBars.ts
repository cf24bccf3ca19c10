import { getPracticeTempo } from '@/engine/grading/practiceRange';
import { isBarInRange } from '@/engine/score/barRange';
import { HAND_NAMES } from '@/engine/score/hands';
import type { RunGrade } from '@/types/grading';
import type { Exercise, Plan } from '@/types/plan';
import type { BarRange } from '@/types/score';

import { createPassages } from './createPassages';
import { createExercise } from './exercises';
import { HANDS_RIGHT_FIRST } from './onsets';
import { removeWeakBars, unlockPassages, WEAK_BARS_CHAPTER } from './planProgress';

/** One hand is drilled alone when it made at least this share of the errors. */
const MIN_HAND_ERROR_RATIO = 0.75;

type RunOutcome = Pick<RunGrade, 'passes' | 'practiceRange' | 'stoppedAtBarIndex'>;

function createWeakBarsChapter(grade: RunOutcome, range: BarRange): Exercise[] {
  const results = grade.passes.flatMap(({ barIndex, noteResults }) =>
    isBarInRange(barIndex, range) ? noteResults : [],
  );
  const playingHands = HANDS_RIGHT_FIRST.filter((hand) => results.some((result) => result.hand === hand));
  const errors = results.filter(({ result }) => result !== 'right');
  const weakHand = HANDS_RIGHT_FIRST.find(
    (hand) =>
      errors.filter((error) => error.hand === hand).length >=
      Math.max(1, errors.length * MIN_HAND_ERROR_RATIO),
  );
  const soloHand = playingHands.length === 1 ? playingHands[0] : undefined;
  const tempoPct = getPracticeTempo(100);
  const exercises = [
    createExercise(range, 'slow', 'This was the weakest part of your last graded run.', {
      hand: soloHand,
      tempoPct,
    }),
    createExercise(range, 'as_written', 'Now bring it back up to full tempo.'),
  ];
  if (!weakHand || soloHand) return exercises;
  const reason = `The ${HAND_NAMES[weakHand]} slipped here in your last graded run.`;
  return [createExercise(range, 'hands_separate', reason, { hand: weakHand, tempoPct }), ...exercises];
}

/** Puts the run's weak bars next, in place of those of an earlier run. */
export function applyGradeRun(plan: Plan, grade: RunOutcome): Plan {
  if (!grade.practiceRange) return grade.stoppedAtBarIndex === undefined ? removeWeakBars(plan) : plan;
  const chapter = createWeakBarsChapter(grade, grade.practiceRange);
  const passages = [
    ...createPassages(plan.id, [chapter], WEAK_BARS_CHAPTER),
    ...removeWeakBars(plan).passages,
  ];
  return unlockPassages({ ...plan, passages });
}
