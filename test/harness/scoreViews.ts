import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { compileNotation } from '@/engine/notation/compileNotation';
import { buildTimeline } from '@/engine/playback/buildTimeline';

const FRAME_DURATION_MS = 16;

/** Bars of 2 seconds each. */
export function createScaleScore(barCount) {
  const repeatBar = (notes) => new Array(barCount).fill(notes).join(' | ');
  return compileNotation(`R: ${repeatBar('C5-1/4 D E F')} |\nL: ${repeatBar('C3/1')} |`);
}

/** A cursor that starts moving now, on Jest's fake clock. */
export function createMovingCursor(score, barRange?) {
  return {
    playedBars: buildTimeline(score, { barRange }).bars,
    motion: { kind: 'moving', originMs: performance.now() },
    getClockTimeMs: () => performance.now(),
    isLooping: barRange !== undefined,
  };
}

/** Advances fake timers frame by frame, rendering in between. */
export function advanceFrames(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
    act(() => jest.advanceTimersByTime(FRAME_DURATION_MS));
  }
}

export function listMountedBarNumbers() {
  return screen.getAllByLabelText(/^Bar \d/).map((bar) => parseInt(bar.props['aria-label'].slice(4), 10));
}

export function listPaths() {
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props);
}

/** The frame of the first mounted copy of a bar, in the coordinates of the scrolled content. */
export function getBarFrame(barNumber) {
  return screen.getAllByLabelText(new RegExp(`^Bar ${barNumber}(,|$)`))[0].props.style[1];
}

export function getCursorX() {
  return getAnimatedStyle(screen.getByTestId('score-cursor')).transform[0].translateX;
}

export function fireGesture(testId, event, startEvent = {}) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...event },
      { state: State.END, ...event },
    ]),
  );
}
