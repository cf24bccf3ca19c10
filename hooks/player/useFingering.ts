import { useEffect, useMemo } from 'react';

import { createFingerLookup } from '@/engine/fingering/createFingerLookup';
import { findLowerBound } from '@/engine/math/search';
import type { FingerLookup, Player, PlayerState } from '@/types/player';
import type { Score } from '@/types/score';

/** The keys show fingers as far as the next bar, so the one after it is the first that may be unsolved. */
const PREFETCH_BAR_DISTANCE = 2;
const PREFETCH_DELAY_MS = 60;

function prefetchFingers({ timeline, playedBarIndex }: PlayerState, lookup: FingerLookup): void {
  const findBarStart = (index: number): number =>
    findLowerBound(timeline.notes, index, (note) => note.playedBarIndex);
  const targetIndex = playedBarIndex + PREFETCH_BAR_DISTANCE;
  timeline.notes
    .slice(findBarStart(targetIndex), findBarStart(targetIndex + 1))
    .forEach((note) => lookup(note));
}

/**
 * Gives the player the finger numbers for its keys while `isEnabled`. Solving a few bars can take a frame, so it is
 * done after the first render, and then ahead of the cursor instead of inside a key event.
 */
export function useFingering(player: Player, score: Score, isEnabled: boolean): void {
  const lookup = useMemo(() => createFingerLookup(score), [score]);
  useEffect(() => {
    if (!isEnabled) return;
    player.setFingerLookup(lookup);
    let playedBarIndex: number | undefined;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = player.subscribe(() => {
      const state = player.getState();
      if (state.playedBarIndex === playedBarIndex) return;
      playedBarIndex = state.playedBarIndex;
      clearTimeout(timeout);
      timeout = setTimeout(() => prefetchFingers(state, lookup), PREFETCH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
      player.setFingerLookup(undefined);
    };
  }, [player, lookup, isEnabled]);
}
