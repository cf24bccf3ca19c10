import type { Task } from '@/types/task';

/** Runs `task` to its end without pausing. */
export function drainTask<Result>(task: Task<Result, unknown>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs one step of `task`, and more until it ends or `durationMs` has passed. Returns the last step. */
export function runSlice<Result, Progress>(
  task: Task<Result, Progress>,
  durationMs: number,
  getTimeMs: () => number,
): IteratorResult<Progress, Result> {
  const deadlineMs = getTimeMs() + durationMs;
  let step = task.next();
  while (!step.done && getTimeMs() < deadlineMs) step = task.next();
  return step;
}
