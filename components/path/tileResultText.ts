/** The result of an exercise in letter tiles, in words for a learner who has not met bars yet. */
import type { Advice } from '@/engine/grading/advice';
import { countOutcomes, countScoredNotes, isTimedRun } from '@/engine/grading/runOutcomes';
import { formatCount } from '@/engine/text/formatCount';
import type { RunGrade } from '@/types/grading';

/** An estimate, from the score for note lengths. */
function countWrongLengths({ components, notesHeard }: RunGrade): number {
  return (notesHeard * (100 - (components.length ?? 100))) / 100;
}

export function describeKeyCounts(grade: RunGrade): string {
  const wrongCount = countOutcomes(grade, 'wrong');
  const noteCount = countScoredNotes(grade);
  const rightText = `${countOutcomes(grade, 'right')} of ${noteCount} ${isTimedRun(grade) ? 'on time' : 'played'}`;
  return wrongCount === 0 ? rightText : `${rightText}\n${formatCount(wrongCount, 'wrong key')}`;
}

/** The advice for the most frequent kind of fault. */
export function getTileAdvice(grade: RunGrade): Advice {
  const faults = [
    {
      count: countOutcomes(grade, 'wrong'),
      title: 'Look before you press',
      message: 'The next key to play is the one lit in violet.',
    },
    {
      // In wait mode, a note is missed only by stopping before it.
      count: isTimedRun(grade) ? countOutcomes(grade, 'missed') : 0,
      title: 'Some notes slipped by',
      message: 'Look one tile ahead, so that the finger is ready.',
    },
    {
      count: countOutcomes(grade, 'early'),
      title: 'A little early',
      message: 'Let the click come to you. Counting aloud helps.',
    },
    {
      count: countOutcomes(grade, 'late'),
      title: 'A little late',
      message: 'Play with the click instead of waiting to hear it.',
    },
    {
      count: countWrongLengths(grade),
      title: 'Hold each key',
      message: 'Keep it down until the next note begins, and then let go.',
    },
  ];
  const [{ count, title, message }] = faults.sort((first, second) => second.count - first.count);
  return count > 0
    ? { title, message }
    : { title: 'Nothing to fix', message: 'Every note that you played was right.' };
}
