import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { describeStorageError } from '@/engine/store/StorageError';
import type { Player } from '@/types/player';

/** Halts the music when the sound, keyboard, app or screen goes away, and stores the playing time that could be lost then. */
export function usePlayerInterruptions(player: Player): void {
  const { audioOutput, midiInput, storage } = useServices();
  const { showToast } = useToast();

  const savePlayingTime = useCallback(() => {
    const playingMs = player.takePlayingMs();
    if (playingMs === 0) return;
    storage
      .addPlayingTime(playingMs)
      .catch((error: unknown) =>
        showToast(`Your practice time was not saved. ${describeStorageError(error)}`, 'error'),
      );
  }, [player, storage, showToast]);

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
