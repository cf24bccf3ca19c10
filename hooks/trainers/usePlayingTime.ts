import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { createPlayingTimer } from '@/engine/playback/createPlayingTimer';
import { usePlayingTimeSaver } from '@/hooks/storage/usePlayingTimeSaver';
import { useInputEvents } from '@/hooks/useInputEvents';

interface PlayingTime {
  /** Counts something other than a key, such as a tapped answer, as playing. */
  markActivity(): void;
  savePlayingTime(): void;
}

/** Times the playing on a screen, and adds it to the week when the screen or the app is left. */
export function usePlayingTime(): PlayingTime {
  const { clock } = useServices();
  const addPlayingTime = usePlayingTimeSaver();
  const [timer] = useState(createPlayingTimer);
  const markActivity = (): void => timer.addKeyEvent(clock.getTimeMs());
  const savePlayingTime = useCallback(() => addPlayingTime(timer.takePlayingMs()), [addPlayingTime, timer]);

  useInputEvents(markActivity);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') savePlayingTime();
    });
    return () => {
      subscription.remove();
      savePlayingTime();
    };
  }, [savePlayingTime]);

  return { markActivity, savePlayingTime };
}
