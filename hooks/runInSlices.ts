import { runSlice } from '@/engine/tasks/runTask';
import type { Clock } from '@/types/clock';
import type { Task } from '@/types/task';

const SLICE_DURATION_MS = 24;

/** Runs `task` with a pause for touches and drawing before each slice. Resolves to `undefined` once aborted. */
export async function runInSlices<Result, Progress>(
  task: Task<Result, Progress>,
  clock: Clock,
  signal: AbortSignal,
  onProgress?: (progress: Progress) => void,
): Promise<Result | undefined> {
  while (true) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) return undefined;
    const step = runSlice(task, SLICE_DURATION_MS, clock.getTimeMs);
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}
