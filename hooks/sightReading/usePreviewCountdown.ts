import { useEffect, useEffectEvent, useState } from 'react';

import { useExpectation } from '@/hooks/useExpectation';
import { useInputEvents } from '@/hooks/useInputEvents';
import type { Expectation } from '@/types/expectation';

const READY_EXPECTATION: Expectation = { kind: 'ready' };
const SECOND_MS = 1000;

/** The seconds left of a preview. The pedal ends it early; keys do not, so that the hands can find their position. */
export function usePreviewCountdown(durationSeconds: number, onEnd: () => void): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const handleSecond = useEffectEvent(() =>
    remainingSeconds > 1 ? setRemainingSeconds(remainingSeconds - 1) : onEnd(),
  );

  useEffect(() => {
    const timer = setInterval(() => handleSecond(), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  useExpectation(READY_EXPECTATION);
  useInputEvents((event) => {
    // On release, so that the same press does not also start the Player's count-in.
    if (event.type === 'sustain' && event.value === 0) onEnd();
  });
  return remainingSeconds;
}
