import { addDays } from 'date-fns/addDays';

import { createTestPlan, PLAN_DATE } from '@/test/fixtures/planFixture';

import {
  findNextPassage,
  findOldestPass,
  findPassage,
  findPassageAfter,
  isReviewDue,
  recordResult,
  skipToPassage,
} from './planProgress';
import { applyGradeRun } from './weakBars';

const PLAN = createTestPlan(
  [1, 4, 'L', 'slow', 'as_written'],
  [5, 8, 'slow', 'as_written'],
  [1, 8, 'joining'],
);

function recordPasses(plan, passageIds, date = PLAN_DATE) {
  return passageIds.reduce(
    (current, passageId) => recordResult(current, { passageId, score: 90, isPassed: true }, date),
    plan,
  );
}

const listStatuses = (plan) => plan.passages.map(({ status }) => status).join(' ');
const getNextId = (plan) => findNextPassage(plan)?.id;

describe('unlocking', () => {
  it("opens the first passage and its chapter's as-written passage", () => {
    expect(listStatuses(PLAN)).toBe('open locked open locked locked locked');
  });

  it('opens the next passage after a drill', () => {
    expect(listStatuses(recordPasses(PLAN, ['1-4-hands_separate-L']))).toBe(
      'passed open open locked locked locked',
    );
  });

  it('completes a chapter with its as-written passage', () => {
    expect(listStatuses(recordPasses(PLAN, ['1-4-as_written']))).toBe(
      'passed passed passed open open locked',
    );
  });

  it('completes the chapters that a joining chapter holds', () => {
    expect(getNextId(recordPasses(skipToPassage(PLAN, '1-8-joining'), ['1-8-joining']))).toBeUndefined();
  });

  it('keeps the best score of attempts that did not pass', () => {
    const passageId = '1-4-as_written';
    const plan = [80, 62].reduce(
      (current, score) => recordResult(current, { passageId, score, isPassed: false }, PLAN_DATE),
      PLAN,
    );
    expect(findPassage(plan, passageId)).toMatchObject({ status: 'open', bestScore: 80 });
  });
});

describe('skipping', () => {
  it('moves on without passing what was skipped', () => {
    const plan = skipToPassage(PLAN, '5-8-slow');
    expect([getNextId(plan), listStatuses(plan)]).toEqual(['5-8-slow', 'open open open open open locked']);
  });

  it('returns to what was skipped at the end', () => {
    const plan = createTestPlan([1, 4, 'as_written'], [5, 8, 'as_written']);
    expect(getNextId(recordPasses(skipToPassage(plan, '5-8-as_written'), ['5-8-as_written']))).toBe(
      '1-4-as_written',
    );
  });

  it('finds no target from the only remaining passage', () => {
    const plan = createTestPlan([1, 4, 'as_written']);
    expect(findPassageAfter(plan, plan.passages[0])).toBeUndefined();
  });
});

describe('reviews', () => {
  const passedPlan = recordPasses(PLAN, ['1-4-as_written']);

  it.each([
    [6, false],
    [7, true],
  ])('%i days after a pass, a review is due: %s', (dayCount, expected) => {
    expect(isReviewDue(findOldestPass(passedPlan), addDays(PLAN_DATE, dayCount))).toBe(expected);
  });

  it('is no longer due once it is passed again', () => {
    const date = addDays(PLAN_DATE, 8);
    expect(isReviewDue(findOldestPass(recordPasses(passedPlan, ['1-4-as_written'], date)), date)).toBe(false);
  });

  it("leaves the player's position as it was", () => {
    const plan = skipToPassage(passedPlan, '1-8-joining');
    expect(getNextId(recordPasses(plan, ['1-4-as_written']))).toBe('1-8-joining');
  });

  it('offers the joined passage rather than each of its parts', () => {
    expect(findOldestPass(recordPasses(passedPlan, ['5-8-as_written', '1-8-joining'])).id).toBe(
      '1-8-joining',
    );
  });
});

describe('a Grade run', () => {
  function createGrade(barIndex, results = { L: 'late', R: 'missed' }) {
    const noteResults = Object.entries(results).map(([hand, result]) => ({ hand, result }));
    return {
      practiceRange: { firstBarIndex: barIndex, lastBarIndex: barIndex },
      passes: [{ barIndex, noteResults }],
    };
  }
  const weakPlan = applyGradeRun(PLAN, createGrade(6));

  it('puts its weak bars next', () => {
    expect(findNextPassage(weakPlan)).toMatchObject({ startBar: 7, endBar: 7, job: 'slow', status: 'open' });
  });

  it('starts with the hand that made the errors', () => {
    expect(getNextId(applyGradeRun(PLAN, createGrade(6, { L: 'missed', R: 'right' })))).toBe(
      'weak-7-7-hands_separate-L',
    );
  });

  it('returns to the current passage once its bars are passed', () => {
    expect(getNextId(recordPasses(weakPlan, ['weak-7-7-as_written']))).toBe('1-4-hands_separate-L');
  });

  it('replaces the weak bars of an earlier run', () => {
    const { passages } = applyGradeRun(weakPlan, createGrade(2));
    expect(passages.filter(({ chapter }) => chapter === 0).map(({ startBar }) => startBar)).toEqual([3, 3]);
  });

  it('clears the weak bars when it has none', () => {
    expect(applyGradeRun(weakPlan, {})).toEqual(PLAN);
  });

  it('keeps the weak bars when it stopped early with none', () => {
    expect(applyGradeRun(weakPlan, { stoppedAtBarIndex: 1 })).toEqual(weakPlan);
  });
});
