import { gradeNotation } from '@/test/fixtures/gradingFixture';

import { describeKeyCounts, getTileAdvice } from './tileResultText';

const FOUR_NOTES = 'R: C4/4 D E F |';

it('has nothing to fix after an exact run', () => {
  expect(getTileAdvice(gradeNotation(FOUR_NOTES)).title).toBe('Nothing to fix');
});

it('asks for longer notes when every key was tapped and one was late', () => {
  const grade = gradeNotation(FOUR_NOTES, ({ timeMs }, index) => ({
    timeMs: index === 1 ? timeMs + 90 : timeMs,
    durationMs: 100,
  }));
  expect(getTileAdvice(grade).title).toBe('Hold each key');
});

it('counts a late note as not on time', () => {
  const grade = gradeNotation(FOUR_NOTES, ({ timeMs }, index) => ({
    timeMs: index === 1 ? timeMs + 90 : timeMs,
  }));
  expect(describeKeyCounts(grade)).toBe('3 of 4 on time');
});
