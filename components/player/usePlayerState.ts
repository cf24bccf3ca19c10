import { useSyncExternalStore } from 'react';

import type { Player, PlayerState } from '@/types/player';

/** The component re-renders only when the selected value changes, so `select` must not build a new object. */
export function usePlayerState<Value>(player: Player, select: (state: PlayerState) => Value): Value {
  return useSyncExternalStore(player.subscribe, () => select(player.getState()));
}

export function getBarIndex({ timeline, playedBarIndex }: PlayerState): number {
  return timeline.bars[playedBarIndex].barIndex;
}
