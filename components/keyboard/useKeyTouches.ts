import { useCallback, useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import { findPitchAt, type KeyFrame } from '@/engine/keyboard/keyLayout';
import { createTouchTracker } from '@/engine/keyboard/touchTracker';
import { createKeyedStore } from '@/engine/store/createKeyedStore';
import type { KeyListener } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';

interface KeyTouches {
  touchedKeys: ReadonlyKeyedStore<true>;
  responderHandlers: GestureResponderHandlers;
  /** Presses a key and releases it after `ACTIVATION_DURATION_MS`. */
  activateKey: (pitch: number) => void;
}

const ACTIVATION_DURATION_MS = 300;

/**
 * Hit-tests the touches of one surface against `keys`. Android sends every finger to the view that was
 * touched first, so the keys cannot handle their own touches.
 */
export function useKeyTouches(
  keys: readonly KeyFrame[],
  onKeyDown?: KeyListener,
  onKeyUp?: KeyListener,
): KeyTouches {
  const [touchedKeys] = useState(() => createKeyedStore<true>());
  const [tracker] = useState(createTouchTracker);
  const surfaceOrigin = useRef({ x: 0, y: 0 });

  useEffect(() => () => tracker.releaseAll(performance.now()), [tracker]);

  useEffect(
    () =>
      tracker.onKeyChange((pitch, isDown, timeMs) => {
        touchedKeys.set(pitch, isDown || undefined);
        (isDown ? onKeyDown : onKeyUp)?.(pitch, timeMs);
      }),
    [tracker, touchedKeys, onKeyDown, onKeyUp],
  );

  const activateKey = useCallback(
    (pitch: number) => {
      const touchId = `activation ${pitch}`;
      tracker.setTouchPitch(touchId, pitch, performance.now());
      setTimeout(() => tracker.setTouchPitch(touchId, undefined, performance.now()), ACTIVATION_DURATION_MS);
    },
    [tracker],
  );

  // Page coordinates are used because, on iOS, the location of a touch is relative to its own target.
  function updateTouches({ nativeEvent }: GestureResponderEvent): void {
    const { x, y } = surfaceOrigin.current;
    for (const { identifier, pageX, pageY, timestamp } of nativeEvent.changedTouches) {
      tracker.setTouchPitch(identifier, findPitchAt(keys, pageX - x, pageY - y), timestamp);
    }
  }

  function endTouches({ nativeEvent }: GestureResponderEvent): void {
    for (const { identifier, timestamp } of nativeEvent.changedTouches) {
      tracker.setTouchPitch(identifier, undefined, timestamp);
    }
  }

  const responderHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => onKeyDown !== undefined,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      surfaceOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    },
    onResponderStart: updateTouches,
    onResponderMove: updateTouches,
    onResponderEnd: endTouches,
    onResponderRelease: ({ nativeEvent }) => tracker.releaseAll(nativeEvent.timestamp),
    onResponderTerminate: () => tracker.releaseAll(performance.now()),
  };

  return { touchedKeys, responderHandlers, activateKey };
}
