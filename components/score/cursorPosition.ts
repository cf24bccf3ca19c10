import { clampValue } from '@/engine/math/statistics';
import { findPlayedBarIndex } from '@/engine/playback/timeConversion';
import type { CursorMotion, ScoreCursor } from '@/types/scoreView';
import type { PlayedBar } from '@/types/timeline';

/** The bar that the cursor is in. Times and ordinals keep increasing through the passes of a loop. */
export interface CursorPosition {
  cursor: ScoreCursor;
  passIndex: number;
  /** The number of played bars before this one, earlier passes included. */
  ordinal: number;
  barIndex: number;
  /** False when the cursor has moved too far to glide. */
  isNearPrevious: boolean;
}

export function getPassDurationMs({ playedBars }: ScoreCursor): number {
  const lastBar = playedBars[playedBars.length - 1];
  return lastBar.startMs + lastBar.durationMs;
}

/** The bounds of the motion within one pass. */
export function getMotionRange(cursor: ScoreCursor): { fromMs: number; untilMs: number } {
  const { motion } = cursor;
  if (motion.kind === 'resting') return { fromMs: motion.timeMs, untilMs: motion.timeMs };
  return {
    fromMs: motion.fromMs ?? 0,
    untilMs: Math.min(motion.untilMs ?? Infinity, getPassDurationMs(cursor)),
  };
}

/** The time of the cursor within its pass, read from the clock. */
export function readCursorTimeMs(cursor: ScoreCursor): number {
  const { motion, getClockTimeMs } = cursor;
  if (motion.kind === 'resting') return motion.timeMs;
  const { fromMs, untilMs } = getMotionRange(cursor);
  return clampValue(getClockTimeMs() - motion.originMs, fromMs, untilMs);
}

/** `undefined` before the first bar, and after the last unless the cursor loops. */
export function getPlayedBar(
  { playedBars, isLooping }: Pick<ScoreCursor, 'playedBars' | 'isLooping'>,
  ordinal: number,
): PlayedBar | undefined {
  return playedBars[isLooping ? ordinal % playedBars.length : ordinal];
}

function isSameMotion(first: CursorMotion, second: CursorMotion): boolean {
  if (first.kind === 'resting') return second.kind === 'resting' && first.timeMs === second.timeMs;
  return (
    second.kind === 'moving' &&
    first.originMs === second.originMs &&
    first.fromMs === second.fromMs &&
    first.untilMs === second.untilMs
  );
}

export function isSameCursor(first: ScoreCursor, second: ScoreCursor): boolean {
  return (
    first.playedBars === second.playedBars &&
    first.isLooping === second.isLooping &&
    isSameMotion(first.motion, second.motion)
  );
}

export function isSameBar(first: CursorPosition, second: CursorPosition): boolean {
  return (
    first.ordinal === second.ordinal &&
    first.cursor.playedBars === second.cursor.playedBars &&
    first.cursor.isLooping === second.cursor.isLooping
  );
}

function getPassIndex(cursor: ScoreCursor, previous?: CursorPosition): number {
  if (!cursor.isLooping || !previous?.cursor.isLooping) return 0;
  if (previous.cursor.playedBars.length !== cursor.playedBars.length) return 0;
  const readProgress = (source: ScoreCursor): number => readCursorTimeMs(source) / getPassDurationMs(source);
  const hasWrapped = readProgress(cursor) < readProgress(previous.cursor) / 2;
  return previous.passIndex + (hasWrapped ? 1 : 0);
}

export function locateCursor(cursor: ScoreCursor, previous?: CursorPosition): CursorPosition {
  const { playedBars } = cursor;
  const playedBarIndex = findPlayedBarIndex({ bars: playedBars }, readCursorTimeMs(cursor));
  const passIndex = getPassIndex(cursor, previous);
  const ordinal = passIndex * playedBars.length + playedBarIndex;
  const isNearPrevious =
    previous?.cursor.playedBars === playedBars && Math.abs(ordinal - previous.ordinal) <= 1;
  return { cursor, passIndex, ordinal, barIndex: playedBars[playedBarIndex].barIndex, isNearPrevious };
}
