import { CHAPTER_TEST_PASS_SCORE, getUnitPassScore } from '@/engine/path/judgeAttempt';
import type { AttemptVerdict, Exercise, PathChapter, PathUnit, UnitStatus } from '@/types/path';

export interface ResultNotice {
  title: string;
  message: string;
}

/** A score this close to the pass score is called a near miss. */
const NEAR_MISS_MARGIN = 10;

const STATUS_LABELS: Record<UnitStatus, string> = {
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
  return `Unit ${id}, ${title}, ${STATUS_LABELS[status]}`;
}

export function formatChapterTitle({ index, title }: PathChapter): string {
  return `Chapter ${index + 1} · ${title}`;
}

export function describePassRule(exercise: Exercise): string {
  const pacingText = exercise.pacing === 'timed' ? 'with the beat' : 'at any speed';
  return `Score ${getUnitPassScore(exercise)} to pass, ${pacingText}`;
}

function describeShortfall(score: number, passScore: number, advice: string): ResultNotice {
  return {
    title: passScore - score <= NEAR_MISS_MARGIN ? 'Nearly there' : 'Not there yet',
    message: `Score ${passScore} to pass. ${advice}`,
  };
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
      return describeShortfall(score, getUnitPassScore(unit.exercise), 'Most units take a few tries.');
    case 'practice':
      return { title: 'Good practice', message: 'To pass, play it all with the beat, at full speed.' };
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
  return describeShortfall(score, CHAPTER_TEST_PASS_SCORE, 'Try again, or take the units one by one.');
}
