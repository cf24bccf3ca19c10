import type { Advice } from '@/engine/grading/advice';
import { CHAPTER_TEST_PASS_SCORE, getUnitPassScore } from '@/engine/path/judgeAttempt';
import type { NoteOutcome, RunGrade } from '@/types/grading';
import type { AttemptVerdict, Exercise, PathChapter, PathUnit, UnitStatus } from '@/types/path';

export interface ResultNotice {
  title: string;
  message: string;
}

/** A score this close to the pass score is called a near miss. */
const NEAR_MISS_MARGIN = 10;

const STATUS_WORDS: Record<UnitStatus, string> = {
  locked: 'locked',
  open: 'ready to play',
  passed: 'passed',
  skipped: 'skipped',
};

const INCOMPLETE_NOTICE: ResultNotice = {
  title: 'Stopped part of the way',
  message: 'To pass, play from the first note to the last.',
};

export function describeUnit({ id, title }: PathUnit, status: UnitStatus): string {
  return `Unit ${id}, ${title}, ${STATUS_WORDS[status]}`;
}

export function formatChapterTitle({ index, title }: PathChapter): string {
  return `Chapter ${index + 1} · ${title}`;
}

export function describePassRule(exercise: Exercise): string {
  const pacingText = exercise.pacing === 'timed' ? 'with the beat' : 'in your own time';
  return `Passes at ${getUnitPassScore(exercise)}, ${pacingText}`;
}

function describeShortfall(score: number, passScore: number): string {
  return `${passScore - score <= NEAR_MISS_MARGIN ? 'Nearly there' : 'Not yet'}: ${passScore} passes`;
}

export function describeUnitResult(
  verdict: AttemptVerdict,
  score: number,
  { unit, nextUnit }: { unit: PathUnit; nextUnit?: PathUnit },
): ResultNotice {
  switch (verdict) {
    case 'passed':
      if (!nextUnit)
        return { title: `Unit ${unit.id} passed`, message: 'You have played your first real piece.' };
      return {
        title: `Unit ${unit.id} passed`,
        message:
          nextUnit.chapterIndex === unit.chapterIndex
            ? `Next: ${nextUnit.title}`
            : `Next, a new chapter: ${nextUnit.chapterTitle}`,
      };
    case 'below_pass_score':
      return {
        title: describeShortfall(score, getUnitPassScore(unit.exercise)),
        message: 'Most units take a few tries, and each one helps.',
      };
    case 'practice':
      return { title: 'Good practice', message: 'When the notes feel familiar, play to pass.' };
    case 'incomplete':
      return INCOMPLETE_NOTICE;
  }
}

export function describeTestResult(
  verdict: AttemptVerdict,
  score: number,
  chapter: PathChapter,
): ResultNotice {
  if (verdict === 'incomplete') return INCOMPLETE_NOTICE;
  if (verdict === 'passed') {
    return {
      title: `Chapter ${chapter.index + 1} passed`,
      message: `All ${chapter.units.length} units are marked as passed.`,
    };
  }
  return {
    title: describeShortfall(score, CHAPTER_TEST_PASS_SCORE),
    message: 'Nothing is lost. Try again, or take the units one by one.',
  };
}

function countOutcomes({ passes }: RunGrade, outcome: NoteOutcome): number {
  return passes.flatMap(({ noteResults }) => noteResults).filter(({ result }) => result === outcome).length;
}

export function describeKeyCounts(grade: RunGrade): string {
  const wrongCount = countOutcomes(grade, 'wrong');
  const wrongText = wrongCount === 1 ? '1 wrong key' : `${wrongCount || 'no'} wrong keys`;
  return `${countOutcomes(grade, 'right')} right, ${wrongText}`;
}

/** Advice for a learner who has not met bars yet: it names the commonest slip. */
export function getTileAdvice(grade: RunGrade): Advice {
  const slips = [
    {
      count: countOutcomes(grade, 'wrong'),
      title: 'Mind the neighbours',
      message: 'Rest your fingers on their keys, and look for the violet one.',
    },
    {
      count: countOutcomes(grade, 'missed'),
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
  ];
  const [commonestSlip] = slips.sort((first, second) => second.count - first.count);
  if (commonestSlip.count > 0) return commonestSlip;
  return (grade.components.length ?? 100) < 100
    ? { title: 'The right keys', message: 'Now hold each one until the next begins.' }
    : { title: 'Nothing to fix', message: 'Every note that you played was right.' };
}
