import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Player, PracticeMode } from '@/types/player';

interface LeaveGuard {
  isConfirmationVisible: boolean;
  leaveSession(): void;
  cancelLeaving(): void;
}

/** Handles Android's back button: Stop in Play, and otherwise `onLeave`, confirmed once an attempt has started. */
export function useLeaveGuard(player: Player, mode: PracticeMode, onLeave: () => void): LeaveGuard {
  const navigation = useNavigation();
  const { clock } = useServices();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const wasPlayingRef = useRef(false);

  function leaveSession(): void {
    setIsConfirmationVisible(false);
    player.close();
    onLeave();
  }

  function cancelLeaving(): void {
    setIsConfirmationVisible(false);
    if (wasPlayingRef.current) player.start(clock.getTimeMs());
  }

  const handleBack = useEffectEvent(() => {
    const { status } = player.getState();
    if (mode === 'play') return player.stop();
    if (status === 'ready') return leaveSession();
    wasPlayingRef.current = status === 'playing';
    player.pause();
    setIsConfirmationVisible(true);
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK' || player.getState().status === 'closed') return;
        event.preventDefault();
        // The navigator is still handling this action, and `onLeave` dispatches another.
        queueMicrotask(() => handleBack());
      }),
    [navigation, player],
  );

  return { isConfirmationVisible, leaveSession, cancelLeaving };
}
