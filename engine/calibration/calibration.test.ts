import { createRandom, sampleGaussian } from '@/engine/math/random';

import { createCalibrationProgram, measureLatency } from './calibration';

const createPresses = (getOffsetMs, count = 16) =>
  Array.from({ length: count }, (_, index) => 2400 + index * 600 + getOffsetMs(index));

it('plays a bar of count-in and sixteen clicks', () => {
  expect(createCalibrationProgram().getEvents(0, Infinity)).toHaveLength(20);
});

it.each([-40, 0, 85, 320])('measures a steady offset of %d ms', (latencyMs) => {
  expect(measureLatency(createPresses(() => latencyMs))).toEqual({ kind: 'measured', latencyMs });
});

it('is not moved by two outliers', () => {
  const presses = createPresses((index) => (index < 2 ? 300 : 60));
  expect(measureLatency(presses)).toEqual({ kind: 'measured', latencyMs: 60 });
});

it('ignores presses during the count-in', () => {
  expect(measureLatency([0, 600, 1200, 1800, ...createPresses(() => 60)])).toEqual({
    kind: 'measured',
    latencyMs: 60,
  });
});

it('counts a chord as one press', () => {
  const presses = createPresses(() => 60).flatMap((timeMs) => [timeMs, timeMs + 10, timeMs + 25]);
  expect(measureLatency(presses)).toEqual({ kind: 'measured', latencyMs: 60 });
});

it('accepts at least 95 of 100 attempts with a standard deviation of 30 ms', () => {
  const random = createRandom(1);
  const results = Array.from({ length: 100 }, () =>
    measureLatency(createPresses(() => 80 + 30 * sampleGaussian(random))),
  );
  expect(results.filter(({ kind }) => kind === 'measured').length).toBeGreaterThanOrEqual(95);
});

it('rejects presses that alternate between early and late', () => {
  expect(measureLatency(createPresses((index) => (index % 2) * 150 - 50))).toEqual({ kind: 'erratic' });
});

it('rejects two presses to every click', () => {
  const presses = createPresses(() => 0).flatMap((timeMs) => [timeMs, timeMs + 300]);
  expect(measureLatency(presses)).toEqual({ kind: 'erratic' });
});

it('rejects an attempt with eleven presses', () => {
  expect(measureLatency(createPresses(() => 0, 11))).toEqual({ kind: 'too_few_presses' });
});

it('reports an attempt with no presses', () => {
  expect(measureLatency([])).toEqual({ kind: 'nothing_heard' });
});
