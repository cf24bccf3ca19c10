import { startBackgroundTask } from './startBackgroundTask';

/** Each step takes 2 ms of the fake clock. */
function* recordSteps(steps) {
  for (let step = 1; step <= 5; step++) {
    steps.push(step);
    jest.spyOn(performance, 'now').mockReturnValue(2 * step);
    yield;
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('pauses once a slice has used its time', () => {
  const steps = [];
  startBackgroundTask(recordSteps(steps));

  jest.runOnlyPendingTimers();

  expect(steps).toEqual([1, 2]);
});

it('calls onDone after the last step', () => {
  const steps = [];
  startBackgroundTask(recordSteps(steps), () => steps.push('done'));

  jest.runAllTimers();

  expect(steps).toEqual([1, 2, 3, 4, 5, 'done']);
});

it('runs no further step once cancelled', () => {
  const steps = [];
  const cancelTask = startBackgroundTask(recordSteps(steps));
  jest.runOnlyPendingTimers();

  cancelTask();
  jest.runAllTimers();

  expect(steps).toEqual([1, 2]);
});
