import { STAFF_SPACE } from '@/engine/engraving/units';
import { clampValue } from '@/engine/math/statistics';
import { getTimeAtTick, TIME_EPSILON_MS } from '@/engine/playback/timeConversion';

import { type CursorPosition, getPassDurationMs, getPlayedBar } from './cursorPosition';
import { getBarFrame, type PositionedBar } from './scoreGeometry';

/** Where the cursor is at `timeMs`, in points. */
export interface TrackPoint {
  timeMs: number;
  x: number;
  /** The position that a scrolling view follows: near `x`, and at a steadier speed. */
  followX: number;
  top: number;
  height: number;
}

/** The cursor stands left of the centre of a notehead, so that it never hides the note. */
const NOTEHEAD_CLEARANCE = 1.1 * STAFF_SPACE;
const MAX_FOLLOW_DISTANCE = 5 * STAFF_SPACE;
const BAR_COUNT_BEHIND = 1;
const BAR_COUNT_AHEAD = 2;

function getOnsetX({ x, scale, bar }: PositionedBar, pointIndex: number): number {
  return x + (bar.tickPoints[pointIndex].x - NOTEHEAD_CLEARANCE) * scale;
}

function listBarPoints(
  { cursor }: CursorPosition,
  ordinal: number,
  positionedBar: PositionedBar,
  nextBar: PositionedBar | undefined,
): TrackPoint[] {
  const playedBar = cursor.playedBars[ordinal % cursor.playedBars.length];
  const passStartMs = Math.floor(ordinal / cursor.playedBars.length) * getPassDurationMs(cursor);
  const { left, top, width, height } = getBarFrame(positionedBar);
  const startX = getOnsetX(positionedBar, 0);
  const isContinuous = nextBar !== undefined && nextBar.y === positionedBar.y && nextBar.x > positionedBar.x;
  const endX = isContinuous ? getOnsetX(nextBar, 0) : left + width;
  const maxDistance = MAX_FOLLOW_DISTANCE * positionedBar.scale;

  const onsets = positionedBar.bar.tickPoints.slice(0, -1).map(({ tick }, pointIndex) => {
    const timeMs = getTimeAtTick(playedBar, tick);
    const x = getOnsetX(positionedBar, pointIndex);
    const steadyX = startX + ((endX - startX) * (timeMs - playedBar.startMs)) / playedBar.durationMs;
    const followX = clampValue(steadyX, x - maxDistance, x + maxDistance);
    return { timeMs: passStartMs + timeMs, x, followX, top, height };
  });
  const endMs = passStartMs + playedBar.startMs + playedBar.durationMs;
  return [...onsets, { timeMs: endMs, x: endX, followX: endX, top, height }];
}

/** The path of the cursor through the bars around `position`. It is empty when its own bar is not mounted. */
export function buildCursorTrack(
  position: CursorPosition | undefined,
  findPositionedBar: (ordinal: number, barIndex: number) => PositionedBar | undefined,
): TrackPoint[] {
  if (!position) return [];
  const findBar = (ordinal: number): PositionedBar | undefined => {
    const playedBar = getPlayedBar(position.cursor, ordinal);
    return playedBar && findPositionedBar(ordinal, playedBar.barIndex);
  };
  if (!findBar(position.ordinal)) return [];

  const points: TrackPoint[] = [];
  for (
    let ordinal = position.ordinal - BAR_COUNT_BEHIND;
    ordinal <= position.ordinal + BAR_COUNT_AHEAD;
    ordinal++
  ) {
    const positionedBar = findBar(ordinal);
    if (positionedBar) points.push(...listBarPoints(position, ordinal, positionedBar, findBar(ordinal + 1)));
    else if (ordinal > position.ordinal) break;
  }
  return points;
}

/** The point of a non-empty `track` at `timeMs`. With `isStepped` it stays on each note until the next. */
export function sampleTrack(track: readonly TrackPoint[], timeMs: number, isStepped: boolean): TrackPoint {
  'worklet';
  let index = 0;
  while (index + 1 < track.length && track[index + 1].timeMs <= timeMs + TIME_EPSILON_MS) index++;
  const start = track[index];
  const end = track[index + 1];
  if (isStepped || end === undefined || end.top !== start.top || timeMs <= start.timeMs) return start;
  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  return {
    timeMs,
    x: start.x + (end.x - start.x) * fraction,
    followX: start.followX + (end.followX - start.followX) * fraction,
    top: start.top,
    height: start.height,
  };
}
