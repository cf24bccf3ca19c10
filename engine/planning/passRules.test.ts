import { DEFAULT_TOOLS } from '@/engine/playback/tools';

import { isPassingAttempt, listUnmetConditions } from './passRules';

const AS_WRITTEN = { job: 'as_written', tempoPct: 100 };
const LEFT_DRILL = { job: 'hands_separate', hand: 'L', tempoPct: 70 };
const LOOP = { firstBarIndex: 0, lastBarIndex: 1 };

function createAttempt(overall, tools = {}, isComplete = true) {
  return { grade: { overall }, tools: { ...DEFAULT_TOOLS, ...tools }, isComplete };
}

it.each([
  [84, false],
  [85, true],
])('an as-written run of %i passes: %s', (overall, expected) => {
  expect(isPassingAttempt(AS_WRITTEN, createAttempt(overall))).toBe(expected);
});

it.each([
  [69, false],
  [70, true],
])('a drill run of %i is done: %s', (overall, expected) => {
  expect(isPassingAttempt(LEFT_DRILL, createAttempt(overall, { hands: ['L'], tempoPct: 70 }))).toBe(expected);
});

it('does not pass a perfect run with an unmet condition', () => {
  expect(isPassingAttempt(AS_WRITTEN, createAttempt(100, { tempoPct: 95 }))).toBe(false);
});

it.each([
  [{ tempoPct: 105 }, true, []],
  [{ isClickOn: false }, true, []],
  [{ tempoPct: 95 }, true, ['tempo']],
  [{ pacing: 'wait' }, true, ['wait']],
  [{ pacing: 'follow' }, true, ['follow']],
  [{ hands: ['R'] }, true, ['hands']],
  [{ loop: LOOP }, false, ['loop']],
  [{}, false, ['incomplete']],
])('as written, with the tools %j and isComplete %s, leaves %j unmet', (tools, isComplete, expected) => {
  expect(listUnmetConditions(AS_WRITTEN, createAttempt(100, tools, isComplete))).toEqual(expected);
});

it("requires a drill's own hand", () => {
  expect(listUnmetConditions(LEFT_DRILL, createAttempt(100, { hands: ['R'] }))).toEqual(['hands']);
});
