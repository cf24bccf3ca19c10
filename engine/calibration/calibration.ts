import { createEventProgram } from '@/engine/audio/createEventProgram';
import { computeMedian, computeQuantile } from '@/engine/math/statistics';
import type { SoundProgram } from '@/types/audio';

export type CalibrationResult =
  { kind: 'measured'; latencyMs: number } | { kind: 'nothing_heard' | 'too_few_presses' | 'erratic' };

export const CALIBRATION_BEAT_MS = 600;
export const BEATS_PER_BAR = 4;
export const MEASURED_BEAT_COUNT = 16;
/** Time 0 of the program is the first of one bar of count-in clicks. */
export const COUNT_IN_MS = BEATS_PER_BAR * CALIBRATION_BEAT_MS;

/** A press belongs to a click from this long before it. The rest of the beat allows for wireless headphones. */
const EARLY_WINDOW_MS = 150;
/** Keys pressed within this time are one chord. */
const CHORD_WINDOW_MS = 80;
const MIN_PLAYED_BEAT_COUNT = 12;
const MAX_EXTRA_PRESS_COUNT = 3;
const MAX_INTERQUARTILE_RANGE_MS = 70;

export function createCalibrationProgram(): SoundProgram {
  const clickCount = BEATS_PER_BAR + MEASURED_BEAT_COUNT;
  return createEventProgram(
    Array.from({ length: clickCount }, (_, index) => ({
      kind: 'click',
      timeMs: index * CALIBRATION_BEAT_MS,
      accent: index % BEATS_PER_BAR === 0 ? 'downbeat' : 'beat',
    })),
    clickCount * CALIBRATION_BEAT_MS,
  );
}

/** The measured beat that a press at program time `timeMs` belongs to, if any. */
export function findBeatIndex(timeMs: number): number | undefined {
  const beatIndex = Math.floor((timeMs - COUNT_IN_MS + EARLY_WINDOW_MS) / CALIBRATION_BEAT_MS);
  return beatIndex >= 0 && beatIndex < MEASURED_BEAT_COUNT ? beatIndex : undefined;
}

/** `pressTimesMs` are ascending program times, with no earlier calibration subtracted. */
export function measureLatency(pressTimesMs: readonly number[]): CalibrationResult {
  if (pressTimesMs.length === 0) return { kind: 'nothing_heard' };

  const offsetsByBeat = new Map<number, number>();
  let extraPressCount = 0;
  for (const timeMs of pressTimesMs) {
    const beatIndex = findBeatIndex(timeMs);
    if (beatIndex === undefined) continue;
    const offsetMs = timeMs - COUNT_IN_MS - beatIndex * CALIBRATION_BEAT_MS;
    const firstOffsetMs = offsetsByBeat.get(beatIndex);
    if (firstOffsetMs === undefined) offsetsByBeat.set(beatIndex, offsetMs);
    else if (offsetMs - firstOffsetMs > CHORD_WINDOW_MS) extraPressCount++;
  }

  const offsetsMs = [...offsetsByBeat.values()];
  if (offsetsMs.length < MIN_PLAYED_BEAT_COUNT) return { kind: 'too_few_presses' };
  const interquartileRangeMs = computeQuantile(offsetsMs, 0.75) - computeQuantile(offsetsMs, 0.25);
  if (extraPressCount > MAX_EXTRA_PRESS_COUNT || interquartileRangeMs > MAX_INTERQUARTILE_RANGE_MS) {
    return { kind: 'erratic' };
  }
  return { kind: 'measured', latencyMs: Math.round(computeMedian(offsetsMs)) };
}
