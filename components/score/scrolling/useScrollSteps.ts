import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Calls `onChange` on the JavaScript thread with `scrollX` rounded down to a multiple of `step`. */
export function useScrollSteps(
  scrollX: DerivedValue<number>,
  step: number,
  onChange: (left: number) => void,
): void {
  useAnimatedReaction(
    () => Math.floor(scrollX.get() / step) * step,
    (left, previousLeft) => {
      if (left !== previousLeft) scheduleOnRN(onChange, left);
    },
  );
}
