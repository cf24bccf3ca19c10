import { findLowerBound } from '@/engine/math/search';
import type { TickPoint } from '@/types/engraving';

/** Interpolates between onsets. A tick outside the bar gives the nearest end. */
export function getTickX(tickPoints: readonly TickPoint[], tick: number): number {
  const index = findLowerBound(tickPoints, tick, (point) => point.tick);
  if (index === 0) return tickPoints[0].x;
  if (index === tickPoints.length) return tickPoints[index - 1].x;
  const previous = tickPoints[index - 1];
  const next = tickPoints[index];
  return previous.x + ((next.x - previous.x) * (tick - previous.tick)) / (next.tick - previous.tick);
}
