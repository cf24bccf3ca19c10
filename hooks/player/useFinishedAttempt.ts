import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Attempt, FinishedSession, Player } from '@/types/player';

/**
 * Calls `onFinish` once the Player has rendered as closed, and returns whether the attempt is being scored. Grading
 * a long run and rendering its report block the JavaScript thread, so they start after a frame has shown that state.
 */
export function useFinishedAttempt(player: Player, onFinish: (attempt: Attempt) => void): boolean {
  const navigation = useNavigation();
  const [session, setSession] = useState<FinishedSession>();
  const isPendingRef = useRef(false);
  const deliverAttempt = useEffectEvent(({ getAttempt }: FinishedSession) => {
    isPendingRef.current = false;
    onFinish(getAttempt());
  });

  useEffect(
    () =>
      player.onFinish((finishedSession) => {
        isPendingRef.current = true;
        setSession(finishedSession);
      }),
    [player],
  );

  // Going back would unmount the Player and discard the pending attempt.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (isPendingRef.current && event.data.action.type === 'GO_BACK') event.preventDefault();
      }),
    [navigation],
  );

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
