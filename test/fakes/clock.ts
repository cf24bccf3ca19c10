import type { Clock } from '@/types/clock';

/** Follows Jest's fake timers: move it with `jest.advanceTimersByTime` and `jest.setSystemTime`. */
export function createFakeClock(): Clock {
  return {
    getTimeMs: () => performance.now(),
    convertSystemTime: (systemTimeMs) => systemTimeMs,
    getDate: () => new Date(),
  };
}
