import type { Clock } from '@/types/clock';

export interface AdjustableClock extends Clock {
  /**
   * Moves the clock by `deltaMs` without a jump, at `slewRate` milliseconds per millisecond. It may pause
   * but never runs backwards. An adjustment replaces any that is incomplete.
   */
  adjustTime(deltaMs: number, slewRate: number): void;
}

interface Adjustment {
  systemTimeMs: number;
  /** Clock time minus system time at `systemTimeMs`. */
  initialOffsetMs: number;
  deltaMs: number;
  slewRate: number;
}

/** Adjustments are kept so that an event delivered late converts as it would have when it happened. */
const MAX_ADJUSTMENT_COUNT = 64;

export function createClock(): AdjustableClock {
  const adjustments: Adjustment[] = [];

  function getOffsetMs(systemTimeMs: number): number {
    if (adjustments.length === 0) return 0;
    let index = adjustments.length - 1;
    while (index > 0 && adjustments[index].systemTimeMs > systemTimeMs) index--;
    const { initialOffsetMs, deltaMs, slewRate, systemTimeMs: startMs } = adjustments[index];
    const appliedMs = Math.min(Math.abs(deltaMs), Math.max(0, systemTimeMs - startMs) * slewRate);
    return initialOffsetMs + Math.sign(deltaMs) * appliedMs;
  }

  function convertSystemTime(systemTimeMs: number): number {
    return systemTimeMs + getOffsetMs(systemTimeMs);
  }

  // While the clock is paused, rounding could otherwise step it backwards.
  let latestTimeMs = 0;

  return {
    getTimeMs() {
      latestTimeMs = Math.max(latestTimeMs, convertSystemTime(performance.now()));
      return latestTimeMs;
    },
    convertSystemTime,
    getDate: () => new Date(),
    adjustTime(deltaMs, slewRate) {
      const systemTimeMs = performance.now();
      adjustments.push({
        systemTimeMs,
        initialOffsetMs: getOffsetMs(systemTimeMs),
        deltaMs,
        slewRate: deltaMs < 0 ? Math.min(1, slewRate) : slewRate,
      });
      if (adjustments.length > MAX_ADJUSTMENT_COUNT) adjustments.shift();
    },
  };
}
