import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStateStore, type StateStore } from '@/engine/store/createStateStore';

/** The scroll position on the JavaScript thread. It is outside React's state, so that scrolling renders nothing. */
export type ScrollStore = StateStore<{ left: number }>;

/** The stored position is rounded down to a multiple of this, in points. */
export const SCROLL_STEP = 24;

export function createScrollStore(left: number): ScrollStore {
  return createStateStore({ left });
}

/** Copies `scrollX` from the UI thread to `store`. */
export function useScrollPublisher(scrollX: DerivedValue<number>, { setState }: ScrollStore): void {
  useAnimatedReaction(
    () => Math.floor(scrollX.get() / SCROLL_STEP) * SCROLL_STEP,
    (left, previousLeft) => {
      if (left !== previousLeft) scheduleOnRN(setState, { left });
    },
  );
}
