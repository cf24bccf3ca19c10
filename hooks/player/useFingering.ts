import { useEffect } from 'react';

import { createFingerLookup } from '@/engine/playback/writtenFingers';
import type { Player } from '@/types/player';
import type { Score } from '@/types/score';

/** Gives the player the finger numbers for its keys while `isOn`. */
export function useFingering(player: Player, score: Score, isOn: boolean): void {
  useEffect(
    () => player.setFingerLookup(isOn ? createFingerLookup(score) : undefined),
    [player, score, isOn],
  );
}
