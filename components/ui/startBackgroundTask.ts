import { runSlice } from '@/engine/tasks/runTask';
import type { Task } from '@/types/task';

/** Leaves most of a frame for key presses and drawing. */
const SLICE_DURATION_MS = 3;

/** Runs `task` in slices, the first after `delayMs`. Returns the function that cancels it. */
export function startBackgroundTask(
  task: Task<unknown>,
  onDone?: () => void,
  delayMs: number = 0,
): () => void {
  let timeout = setTimeout(resumeTask, delayMs);

  function resumeTask(): void {
    if (runSlice(task, SLICE_DURATION_MS, () => performance.now()).done) onDone?.();
    else timeout = setTimeout(resumeTask);
  }

  return () => clearTimeout(timeout);
}
