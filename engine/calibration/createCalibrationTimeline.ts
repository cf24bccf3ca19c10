import { MS_PER_MINUTE } from '@/engine/math/time';
import { compileNotation } from '@/engine/notation/compileNotation';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import type { Timeline } from '@/types/timeline';

import { BEATS_PER_BAR, CALIBRATION_BEAT_MS, MEASURED_BEAT_COUNT } from './calibration';

/** The presses that calibration asks for, written as middle Cs. Time 0 is the end of the count-in. */
export function createCalibrationTimeline(): Timeline {
  const bar = `${'C4/4 '.repeat(BEATS_PER_BAR)}| `;
  const header = `meter: ${BEATS_PER_BAR}/4\ntempo: ${MS_PER_MINUTE / CALIBRATION_BEAT_MS}`;
  return buildTimeline(compileNotation(`${header}\nR: ${bar.repeat(MEASURED_BEAT_COUNT / BEATS_PER_BAR)}`));
}
