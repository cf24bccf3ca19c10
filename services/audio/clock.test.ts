import { createClock } from './clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies an adjustment gradually', () => {
  const clock = createClock();
  clock.adjustTime(20, 0.05);
  jest.advanceTimersByTime(100);
  expect(clock.getTimeMs()).toBe(105);
});

it('runs at normal speed once an adjustment is complete', () => {
  const clock = createClock();
  clock.adjustTime(20, 0.05);
  jest.advanceTimersByTime(1000);
  expect(clock.getTimeMs()).toBe(1020);
});

it('pauses instead of running backwards', () => {
  const clock = createClock();
  jest.advanceTimersByTime(500);
  clock.adjustTime(-200, 20);
  jest.advanceTimersByTime(100);
  expect(clock.getTimeMs()).toBe(500);
});

it('converts a late timestamp to the time that the clock showed then', () => {
  const clock = createClock();
  clock.adjustTime(20, 0.05);
  jest.advanceTimersByTime(300);
  clock.adjustTime(-50, 1);
  jest.advanceTimersByTime(300);
  expect(clock.convertSystemTime(100)).toBe(105);
});
