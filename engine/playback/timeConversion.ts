import { findLowerBound } from '@/engine/math/search';
import { clampValue } from '@/engine/math/statistics';
import type { BarPosition } from '@/types/score';
import type { PlayedBar, Timeline } from '@/types/timeline';

interface PlayedPosition extends BarPosition {
  playedBarIndex: number;
}

/** Absorbs the rounding of a time that was converted between tempos or clocks. */
export const TIME_EPSILON_MS = 0.001;

type Axis = 'tick' | 'timeMs';

/** A value outside the bar extends its first or last segment. */
function interpolatePoints(
  points: PlayedBar['timePoints'],
  inputAxis: Axis,
  outputAxis: Axis,
  value: number,
): number {
  let index = 1;
  while (index < points.length - 1 && points[index][inputAxis] <= value) index++;
  const start = points[index - 1];
  const end = points[index];
  if (end[inputAxis] === start[inputAxis]) return start[outputAxis];
  return (
    start[outputAxis] +
    ((value - start[inputAxis]) * (end[outputAxis] - start[outputAxis])) / (end[inputAxis] - start[inputAxis])
  );
}

export function getTimeAtTick(playedBar: PlayedBar, tick: number): number {
  return interpolatePoints(playedBar.timePoints, 'tick', 'timeMs', tick);
}

/** A time outside the timeline gives its first or last bar. */
export function findPlayedBarIndex(timeline: { bars: readonly PlayedBar[] }, timeMs: number): number {
  const nextIndex = findLowerBound(timeline.bars, timeMs + TIME_EPSILON_MS, (bar) => bar.startMs);
  return Math.max(0, nextIndex - 1);
}

/** A time outside the timeline gives its start or end. The tick may be fractional. */
export function getPositionAtTime(timeline: Pick<Timeline, 'bars'>, timeMs: number): PlayedPosition {
  const playedBarIndex = findPlayedBarIndex(timeline, timeMs);
  const { barIndex, startMs, durationMs, timePoints } = timeline.bars[playedBarIndex];
  const clampedMs = clampValue(timeMs, startMs, startMs + durationMs);
  return { playedBarIndex, barIndex, tick: interpolatePoints(timePoints, 'timeMs', 'tick', clampedMs) };
}
