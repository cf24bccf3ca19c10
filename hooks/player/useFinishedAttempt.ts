import { useEffect, useEffectEvent, useState } from 'react';

import type { Attempt, FinishedSession, Player } from '@/types/player';

/**
 * Calls `onFinish` once the Player has rendered as closed, and returns whether the attempt is being scored. Grading
 * a long run and rendering its report block the JavaScript thread, so they start after a frame has shown that state.
 */
export function useFinishedAttempt(player: Player, onFinish: (attempt: Attempt) => void): boolean {
  const [session, setSession] = useState<FinishedSession>();
  const deliverAttempt = useEffectEvent(({ getAttempt }: FinishedSession) => onFinish(getAttempt()));

  useEffect(() => player.onFinish(setSession), [player]);
  useEffect(() => {
    if (!session) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timeout = setTimeout(() => deliverAttempt(session), 0)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, [session]);

  return session?.isScored ?? false;
}
