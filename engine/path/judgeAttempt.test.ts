import { DEFAULT_TOOLS } from '@/engine/playback/tools';

import { CHAPTER_TEST_PASS_SCORE, getUnitPassScore, judgeAttempt } from './judgeAttempt';

const TIMED_EXERCISE = { pacing: 'timed', hands: ['L', 'R'] };
const UNTIMED_EXERCISE = { pacing: 'wait', hands: ['R'] };

function createAttempt(overall, tools = {}) {
  return { isComplete: true, grade: { overall }, tools: { ...DEFAULT_TOOLS, ...tools } };
}

function judgeUnit(exercise, attempt) {
  return judgeAttempt(exercise, attempt, getUnitPassScore(exercise));
}

it.each([
  [70, 'passed'],
  [69, 'below_pass_score'],
])('judges %i on a timed unit as %s', (overall, verdict) => {
  expect(judgeUnit(TIMED_EXERCISE, createAttempt(overall))).toBe(verdict);
});

it.each([
  [85, 'passed'],
  [84, 'below_pass_score'],
])('judges %i on an untimed unit as %s', (overall, verdict) => {
  expect(judgeUnit(UNTIMED_EXERCISE, createAttempt(overall, { pacing: 'wait', hands: ['R'] }))).toBe(verdict);
});

it.each([
  [85, 'passed'],
  [84, 'below_pass_score'],
])('judges %i on a chapter test as %s', (overall, verdict) => {
  expect(judgeAttempt(TIMED_EXERCISE, createAttempt(overall), CHAPTER_TEST_PASS_SCORE)).toBe(verdict);
});

it.each([{ pacing: 'wait' }, { tempoPct: 95 }, { hands: ['R'] }])(
  'judges a timed unit played with %j as practice',
  (tools) => {
    expect(judgeUnit(TIMED_EXERCISE, createAttempt(100, tools))).toBe('practice');
  },
);

it('judges a stopped attempt as incomplete, whatever its score', () => {
  expect(judgeUnit(TIMED_EXERCISE, { ...createAttempt(100), isComplete: false })).toBe('incomplete');
});

it('judges an attempt in which nothing was heard as incomplete', () => {
  expect(judgeUnit(TIMED_EXERCISE, { ...createAttempt(0), grade: undefined })).toBe('incomplete');
});
