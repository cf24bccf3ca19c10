import type { ImportTask } from '@/types/importing';

/** Runs `task` as the part of a larger task that lies between two progress values. */
export function* scaleProgress<Result>(
  task: ImportTask<Result>,
  start: number,
  end: number,
): ImportTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
