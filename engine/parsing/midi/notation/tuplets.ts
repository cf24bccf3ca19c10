import { findLowerBound } from '@/engine/math/search';

import type { TupletSpan } from '../types';

/** The tuplet that starts before `tick` and ends after it. `tuplets` is in ascending tick. */
export function findEnclosingTuplet(tuplets: TupletSpan[], tick: number): TupletSpan | undefined {
  const tuplet = tuplets[findLowerBound(tuplets, tick, ({ startTick }) => startTick) - 1];
  return tuplet && tick < tuplet.endTick ? tuplet : undefined;
}
