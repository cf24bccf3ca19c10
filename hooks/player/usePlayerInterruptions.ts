import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { usePlayingTimeSaver } from '@/hooks/storage/usePlayingTimeSaver';
import type { Player } from '@/types/player';

/** Halts playback on an audio interruption, a disconnect, backgrounding or loss of focus, and stores the playing time. */
export function usePlayerInterruptions(player: Player): void {
  const { audioOutput, midiInput } = useServices();
  const addPlayingTime = usePlayingTimeSaver();

  const savePlayingTime = useCallback(() => addPlayingTime(player.takePlayingMs()), [player, addPlayingTime]);

  useEffect(
    () => audioOutput.onInterruption(() => player.interrupt('audio_interrupted')),
    [audioOutput, player],
  );
  useEffect(() => midiInput.onDisconnect(() => player.interrupt('keyboard_lost')), [midiInput, player]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'background') return;
      savePlayingTime();
      player.interrupt('backgrounded');
    });
    return () => subscription.remove();
  }, [player, savePlayingTime]);

  useFocusEffect(
    useCallback(
      () => () => {
        savePlayingTime();
        player.pause();
        // Grade has no pause, so its attempt is discarded.
        if (player.getState().status === 'playing') player.restart();
      },
      [player, savePlayingTime],
    ),
  );
}
