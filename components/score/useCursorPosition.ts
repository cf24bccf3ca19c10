import { useEffect, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { ScoreCursor } from '@/types/scoreView';

import {
  type CursorPosition,
  getMotionRange,
  getPassDurationMs,
  isSameBar,
  isSameCursor,
  locateCursor,
  readCursorTimeMs,
} from './cursorPosition';
import { useDerivedState } from './useDerivedState';

export interface AnimatedCursor {
  /** Where the cursor entered its bar. It is the same object for every step within that bar. */
  position?: CursorPosition;
  /** Animated on the UI thread. It includes the earlier passes of a loop. */
  timeMs: SharedValue<number>;
}

const GLIDE_DURATION_MS = 150;
const MAX_DRIFT_MS = 40;
const MIN_TIMEOUT_MS = 16;

/** True during a count-in, in which the clock can still be re-anchored to the audio. */
function isWaitingToStart(cursor: ScoreCursor): boolean {
  const { motion, getClockTimeMs } = cursor;
  return motion.kind === 'moving' && getClockTimeMs() - motion.originMs < getMotionRange(cursor).fromMs;
}

/** Starts the animation of `timeMs` from the position that the clock gives. */
function startMotion(
  timeMs: SharedValue<number>,
  { cursor, passIndex, isNearPrevious }: CursorPosition,
): void {
  const passStartMs = passIndex * getPassDurationMs(cursor);
  const currentMs = readCursorTimeMs(cursor);
  if (cursor.motion.kind === 'resting') {
    const targetMs = passStartMs + currentMs;
    timeMs.set(isNearPrevious ? withTiming(targetMs, { duration: GLIDE_DURATION_MS }) : targetMs);
    return;
  }
  timeMs.set(passStartMs + currentMs);
  if (isWaitingToStart(cursor)) return;
  const { untilMs } = getMotionRange(cursor);
  // This animation is the passing of time, so it also runs under reduced motion.
  const timing = { duration: untilMs - currentMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
  timeMs.set(withTiming(passStartMs + untilMs, timing));
}

/** The time until the cursor starts moving or enters another bar. `undefined` when it will do neither. */
function getUpdateDelayMs({ cursor, ordinal }: CursorPosition): number | undefined {
  if (cursor.motion.kind === 'resting') return undefined;
  const { fromMs, untilMs } = getMotionRange(cursor);
  const elapsedMs = cursor.getClockTimeMs() - cursor.motion.originMs;
  const nextBarMs = cursor.playedBars[(ordinal % cursor.playedBars.length) + 1]?.startMs ?? Infinity;
  const updateMs = elapsedMs < fromMs ? fromMs : nextBarMs;
  return updateMs > untilMs ? undefined : Math.max(MIN_TIMEOUT_MS, updateMs - elapsedMs);
}

/** Follows `cursor` with one render per bar, at which it also corrects any drift from the clock. */
export function useCursorPosition(cursor: ScoreCursor | undefined): AnimatedCursor {
  const [position, setPosition] = useDerivedState<CursorPosition | undefined>((previous) => {
    if (!cursor || cursor.playedBars.length === 0) return undefined;
    return previous && isSameCursor(previous.cursor, cursor) ? previous : locateCursor(cursor, previous);
  });
  const [entryPosition] = useDerivedState<CursorPosition | undefined>((previous) =>
    previous && position && isSameBar(previous, position) ? previous : position,
  );
  const timeMs = useSharedValue(position ? getMotionRange(position.cursor).fromMs : 0);
  const animatedCursor = useRef<ScoreCursor>(undefined);

  useEffect(() => {
    if (!position) {
      cancelAnimation(timeMs);
      return;
    }
    const delayMs = getUpdateDelayMs(position);
    const expectedMs =
      position.passIndex * getPassDurationMs(position.cursor) + readCursorTimeMs(position.cursor);
    if (animatedCursor.current !== position.cursor || Math.abs(timeMs.get() - expectedMs) > MAX_DRIFT_MS) {
      animatedCursor.current = isWaitingToStart(position.cursor) ? undefined : position.cursor;
      startMotion(timeMs, position);
    }
    if (delayMs === undefined) return;
    const timeout = setTimeout(() => setPosition(locateCursor(position.cursor, position)), delayMs);
    return () => clearTimeout(timeout);
  }, [position, setPosition, timeMs]);

  return { position: entryPosition, timeMs };
}
