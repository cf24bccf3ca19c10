import { useEffect, useEffectEvent, useMemo, useState, useSyncExternalStore } from 'react';

import { useInput } from '@/context/InputContext';
import { useServices } from '@/context/ServicesContext';
import { createPlayer } from '@/engine/playback/createPlayer';
import type { PlayerSetup } from '@/engine/playback/setup';
import type { Attempt, Player, PlayerControls, PlayerTools } from '@/types/player';

import { useFinishedAttempt } from './useFinishedAttempt';

const ADVANCE_INTERVAL_MS = 20;

export type PlayerOptions = Pick<
  PlayerSetup,
  'score' | 'barRange' | 'mode' | 'initialTools' | 'lockedTools' | 'hasKeyHints'
>;

export interface PlayerListeners {
  onToolsChange?(tools: PlayerTools): void;
  onFinish(attempt: Attempt): void;
}

function useToolsListener(player: Player, onToolsChange: PlayerListeners['onToolsChange']): void {
  const handleToolsChange = useEffectEvent((tools: PlayerTools) => onToolsChange?.(tools));
  useEffect(() => {
    let { tools } = player.getState();
    return player.subscribe(() => {
      if (player.getState().tools === tools) return;
      tools = player.getState().tools;
      handleToolsChange(tools);
    });
  }, [player]);
}

/** Creates the state machine from the first `options`, and drives it from the clock and the current input. */
export function usePlayer(
  options: PlayerOptions,
  listeners: PlayerListeners,
): { player: Player; controls: PlayerControls; isScoring: boolean } {
  const { clock, audioOutput } = useServices();
  const { inputKind, capabilities, profile } = useInput();
  const input = useMemo(
    () => ({ kind: inputKind, capabilities, latencyMs: profile.latencyMs ?? 0 }),
    [inputKind, capabilities, profile],
  );
  const [player] = useState(() =>
    createPlayer({ ...options, input, audioOutput, startedAt: clock.getDate().toISOString() }),
  );
  const isPlaying = useSyncExternalStore(player.subscribe, () => player.getState().status === 'playing');

  const isScoring = useFinishedAttempt(player, listeners.onFinish);
  useToolsListener(player, listeners.onToolsChange);
  useEffect(() => player.setInput(input), [player, input]);
  useEffect(() => {
    if (!isPlaying) return;
    const interval = setInterval(() => player.advance(clock.getTimeMs()), ADVANCE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [player, clock, isPlaying]);

  const controls = useMemo<PlayerControls>(
    () => ({
      start: () => player.start(clock.getTimeMs()),
      pause: player.pause,
      restart: player.restart,
      stop: player.stop,
      seekToBar: (barIndex) => player.seekToBar(barIndex, clock.getTimeMs()),
      changeTools: (changes) => player.changeTools(changes, clock.getTimeMs()),
      setLoop: (loop) => player.changeTools({ loop }, clock.getTimeMs()),
    }),
    [player, clock],
  );
  return { player, controls, isScoring };
}
