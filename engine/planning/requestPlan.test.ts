import { addDays } from 'date-fns/addDays';

import { createRandom, pickItem } from '@/engine/math/random';
import { compileNotation } from '@/engine/notation/compileNotation';
import { createTestPlan, PLAN_DATE } from '@/test/fixtures/planFixture';

import { outlinePlan } from './outlinePlan';
import { findNextPassage, listChapters, recordResult } from './planProgress';
import { requestPlan } from './requestPlan';

const CONSUMED_QUOTA = { weekStart: '2027-01-11', plansUsed: 1 };
const PLAN = createTestPlan([1, 4, 'slow', 'as_written'], [5, 8, 'slow', 'as_written']);
const PASSED_PLAN = recordResult(PLAN, { passageId: '1-4-as_written', score: 91, isPassed: true }, PLAN_DATE);

function getOutline(plan) {
  return {
    chapters: listChapters(plan).map(({ passages }) =>
      passages.map(({ startBar, endBar, job, tempoPct, reason }) => ({
        startBar,
        endBar,
        job,
        tempoPct,
        reason,
      })),
    ),
  };
}

function requestPlanWith(changes) {
  return requestPlan({ pieceId: 'piece', outline: getOutline(PLAN), date: PLAN_DATE, ...changes });
}

describe('the quota', () => {
  it('is consumed by a new plan', () => {
    expect(requestPlanWith({}).updatedQuota).toEqual(CONSUMED_QUOTA);
  });

  it('refuses a second new plan in the week', () => {
    expect(requestPlanWith({ quota: CONSUMED_QUOTA }).plan).toMatchObject({
      failureReason: 'weekly_limit',
      passages: [],
    });
  });

  it('allows the refused plan on Monday', () => {
    const previousPlan = requestPlanWith({ quota: CONSUMED_QUOTA }).plan;
    const { updatedQuota } = requestPlanWith({
      previousPlan,
      quota: CONSUMED_QUOTA,
      date: addDays(PLAN_DATE, 5),
    });
    expect(updatedQuota).toEqual({ weekStart: '2027-01-18', plansUsed: 1 });
  });

  it('is not consumed by a failure', () => {
    expect(requestPlanWith({ outline: { failureReason: 'no_notes' } }).updatedQuota).toBeUndefined();
  });

  it('does not hide a permanent failure', () => {
    expect(
      requestPlanWith({ outline: { failureReason: 'too_complex' }, quota: CONSUMED_QUOTA }).plan
        .failureReason,
    ).toBe('too_complex');
  });

  it('neither limits nor counts regeneration', () => {
    expect(requestPlanWith({ previousPlan: PLAN, quota: CONSUMED_QUOTA })).toEqual({ plan: PLAN });
  });
});

describe('regeneration', () => {
  it('keeps passes, scores and the position', () => {
    expect(requestPlanWith({ previousPlan: PASSED_PLAN }).plan).toEqual(PASSED_PLAN);
  });

  it('keeps bars passed when the chapters are cut differently', () => {
    const outline = getOutline(createTestPlan([1, 2, 'slow', 'as_written'], [3, 6, 'slow', 'as_written']));
    expect(findNextPassage(requestPlanWith({ previousPlan: PASSED_PLAN, outline }).plan).id).toBe('3-6-slow');
  });

  it('keeps the plan when the piece can no longer be read', () => {
    expect(
      requestPlanWith({ previousPlan: PASSED_PLAN, outline: { failureReason: 'unreadable' } }).plan,
    ).toBe(PASSED_PLAN);
  });
});

it('keeps the finished plan of 5,000 hard bars within one storage transaction', () => {
  const random = createRandom(1);
  const writeBars = (octaves) =>
    Array.from({ length: 5000 }, () =>
      Array.from(
        { length: 8 },
        () => `${pickItem(random, [...'CDEFGAB'])}#${pickItem(random, octaves)}/8`,
      ).join(' '),
    ).join(' | ');
  const score = compileNotation(`tempo: 50\nR: ${writeBars([4, 5])} |\nL: ${writeBars([2, 3])} |`);
  const { plan } = requestPlanWith({ outline: outlinePlan(score) });
  const passages = plan.passages.map((passage) => ({ ...passage, bestScore: 100, passedAt: plan.createdAt }));

  // A transaction holds each record as a JSON string within JSON.
  expect(JSON.stringify(JSON.stringify({ ...plan, passages })).length).toBeLessThan(950_000);
});
