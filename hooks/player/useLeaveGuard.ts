import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Player, PracticeMode } from '@/types/player';

interface LeaveGuard {
  isConfirming: boolean;
  leaveSession(): void;
  cancelLeaving(): void;
}

/** Turns Android's back button into `onLeave`, after asking when a scored attempt is under way. */
export function useLeaveGuard(player: Player, mode: PracticeMode, onLeave: () => void): LeaveGuard {
  const navigation = useNavigation();
  const { clock } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveSession(): void {
    setIsConfirming(false);
    player.close();
    onLeave();
  }

  function cancelLeaving(): void {
    setIsConfirming(false);
    player.start(clock.getTimeMs());
  }

  const handleBack = useEffectEvent(() => {
    if (mode === 'play' || player.getState().status === 'ready') return leaveSession();
    player.pause();
    setIsConfirming(true);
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

  return { isConfirming, leaveSession, cancelLeaving };
}
