import { computeMedian } from '@/engine/math/statistics';

import type { AdjustableClock } from './clock';

/** Before time 0 nothing is drawn or graded, so the clock may pause and catch up quickly. */
const LEAD_IN_SLEW_RATE = 20;
/** A change of speed too small to see in the cursor. */
const PLAYING_SLEW_RATE = 0.05;
/** Positions are reported coarsely, so corrections follow the median of this many. */
const MEDIAN_WINDOW_SIZE = 5;

interface ClockAnchor {
  /** Steers the clock towards the audio position, and returns how far the audio is ahead of it. */
  followPosition(positionMs: number): number;
  /** Waits for audio that has not started, until the next position or `timeoutMs`. */
  pauseClock(timeoutMs: number): void;
  releaseClock(): void;
}

/** Keeps `clock` at `startTimeMs` plus the audio position. */
export function createClockAnchor(clock: AdjustableClock, startTimeMs: number): ClockAnchor {
  let systemOffsetsMs: number[] = [];

  return {
    followPosition(positionMs) {
      const clockPositionMs = clock.getTimeMs() - startTimeMs;
      const systemTimeMs = performance.now();
      const isLeadIn = clockPositionMs < 0;
      const earlierOffsetsMs = isLeadIn ? [] : systemOffsetsMs;
      systemOffsetsMs = [...earlierOffsetsMs, positionMs - systemTimeMs].slice(-MEDIAN_WINDOW_SIZE);

      const errorMs = systemTimeMs + computeMedian(systemOffsetsMs) - clockPositionMs;
      clock.adjustTime(errorMs, isLeadIn ? LEAD_IN_SLEW_RATE : PLAYING_SLEW_RATE);
      return errorMs;
    },
    pauseClock: (timeoutMs) => clock.adjustTime(-timeoutMs, 1),
    releaseClock: () => clock.adjustTime(0, 0),
  };
}
