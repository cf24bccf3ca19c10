import { gradeRun } from '@/engine/grading/gradeRun';
import { compileAt60, createGradingInput, listOutcomes } from '@/test/fixtures/gradingFixture';

import { simulateLearnerRun } from './simulateLearnerRun';

const { timeline } = compileAt60(`R: ${'C5/8 D E F G F E D | '.repeat(16)}\nL: ${'C3/2 G | '.repeat(16)}`);

it('repeats a performance for the same seed', () => {
  expect(simulateLearnerRun(timeline, { seed: 3 })).toEqual(simulateLearnerRun(timeline, { seed: 3 }));
});

it('varies the performance with the seed', () => {
  expect(simulateLearnerRun(timeline, { seed: 3 })).not.toEqual(simulateLearnerRun(timeline, { seed: 4 }));
});

it('makes every kind of fault', () => {
  const grade = gradeRun(createGradingInput(timeline, simulateLearnerRun(timeline, { seed: 3 })));
  expect(new Set(listOutcomes(grade))).toEqual(new Set(['right', 'early', 'late', 'missed', 'wrong']));
});

it('plays only the given hands', () => {
  const events = simulateLearnerRun(timeline, { seed: 3, hands: ['L'] });
  expect(events.filter(({ pitch }) => pitch > 60)).toEqual([]);
});
