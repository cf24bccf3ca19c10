import type { NoteOutcome, RunGrade } from '@/types/grading';

/** False for a self-paced run, which has no timing score. */
export function isTimedRun({ components }: Pick<RunGrade, 'components'>): boolean {
  return components.timing !== null;
}

export function countOutcomes({ passes }: RunGrade, outcome: NoteOutcome): number {
  return passes.flatMap(({ noteResults }) => noteResults).filter(({ result }) => result === outcome).length;
}

/** The written notes that the run reached, which leaves out wrong keys. */
export function countScoredNotes({ passes }: RunGrade): number {
  return passes.flatMap(({ noteResults }) => noteResults).filter(({ result }) => result !== 'wrong').length;
}
