import { useEffect, useMemo } from 'react';

import { startBackgroundTask } from '@/components/ui/startBackgroundTask';
import { createFingering } from '@/engine/fingering/createFingerLookup';
import type { Player } from '@/types/player';
import type { Score } from '@/types/score';
import type { Task } from '@/types/task';

/** The keys show fingers as far as the next bar, so the one after it is the first that may be unsolved. */
const PREFETCH_BAR_DISTANCE = 2;
const PREFETCH_DELAY_MS = 60;

/**
 * Gives the player the finger numbers for its keys while `isEnabled`. Solving a few bars can take a frame, so it is
 * done after the first render, and then in short steps ahead of the cursor instead of inside a key event.
 */
export function useFingering(player: Player, score: Score, isEnabled: boolean): void {
  const fingering = useMemo(() => createFingering(score), [score]);
  useEffect(() => {
    if (!isEnabled) return;
    let lastPlayedBarIndex: number | undefined;
    let cancelPrefetch: (() => void) | undefined;

    function* prefetchBars(): Task {
      const { timeline, playedBarIndex } = player.getState();
      for (const { barIndex } of timeline.bars.slice(
        playedBarIndex,
        playedBarIndex + PREFETCH_BAR_DISTANCE + 1,
      )) {
        yield* fingering.prepareBar(barIndex);
      }
    }

    player.setFingerLookup(fingering.findFinger);
    const unsubscribe = player.subscribe(() => {
      const { playedBarIndex } = player.getState();
      if (playedBarIndex === lastPlayedBarIndex) return;
      lastPlayedBarIndex = playedBarIndex;
      cancelPrefetch?.();
      cancelPrefetch = startBackgroundTask(prefetchBars(), undefined, PREFETCH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      cancelPrefetch?.();
      player.setFingerLookup(undefined);
    };
  }, [player, fingering, isEnabled]);
}
