import { useEffect, useMemo } from 'react';

import { createFingerLookup } from '@/engine/fingering/createFingerLookup';
import type { Player } from '@/types/player';
import type { Score } from '@/types/score';

/** Gives the player the finger numbers for its keys while `isOn`, once the first screen has been drawn. */
export function useFingering(player: Player, score: Score, isOn: boolean): void {
  const lookup = useMemo(() => createFingerLookup(score), [score]);
  useEffect(() => player.setFingerLookup(isOn ? lookup : undefined), [player, lookup, isOn]);
}
