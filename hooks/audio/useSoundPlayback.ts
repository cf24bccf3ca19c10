import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { SoundPlayback, SoundProgram } from '@/types/audio';

interface SoundPlaybackApi {
  isPlaying: boolean;
  /** The `Clock` time of the program's time 0, while it plays. */
  startTimeMs: number | undefined;
  /** `onEnd` runs only if the program reaches its end. */
  play(program: SoundProgram, onEnd?: () => void): SoundPlayback;
  stop(): void;
}

/** Plays one program at a time. It stops on blur, in the background and on an audio interruption. */
export function useSoundPlayback(): SoundPlaybackApi {
  const { audioOutput, clock } = useServices();
  const [startTimeMs, setStartTimeMs] = useState<number>();
  const playbackRef = useRef<SoundPlayback>(undefined);
  const endTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  // The screen's timeout would send the app to the background, and so stop the sound.
  useKeepAwake(startTimeMs !== undefined);

  const stop = useCallback(() => {
    clearTimeout(endTimerRef.current);
    playbackRef.current?.stop();
    playbackRef.current = undefined;
    setStartTimeMs(undefined);
  }, []);

  const play = useCallback(
    (program: SoundProgram, onEnd?: () => void) => {
      stop();
      const playback = audioOutput.play(program);
      const getRemainingMs = (): number => playback.startTimeMs + program.durationMs - clock.getTimeMs();

      // The clock pauses while audio starts, so a timer can fire before the end.
      function checkEnd(): void {
        if (getRemainingMs() > 0) {
          endTimerRef.current = setTimeout(checkEnd, Math.ceil(getRemainingMs()));
          return;
        }
        setStartTimeMs(undefined);
        onEnd?.();
      }

      playbackRef.current = playback;
      setStartTimeMs(playback.startTimeMs);
      if (Number.isFinite(program.durationMs)) endTimerRef.current = setTimeout(checkEnd, getRemainingMs());
      return playback;
    },
    [audioOutput, clock, stop],
  );

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = audioOutput.onInterruption(stop);
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') stop();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
        stop();
      };
    }, [audioOutput, stop]),
  );

  return { isPlaying: startTimeMs !== undefined, startTimeMs, play, stop };
}
