import type { EngravedSystem } from '@/types/engraving';

import { fitSystem, type Frame, type PositionedBar } from './scoreGeometry';

/** Fits a system into `frame`, centred. `idPrefix` distinguishes it from the other mounted systems. */
export function positionSystem(system: EngravedSystem, frame: Frame, idPrefix: string): PositionedBar[] {
  const { y, scale, staffTops } = fitSystem(system.bounds, system.staffTops, system.scale, frame.height);
  const left = frame.left + (system.width * (system.scale - scale)) / 2;
  return system.bars.map(({ x, bar }, index) => ({
    id: `${idPrefix}:${bar.barIndex}`,
    x: left + x * scale,
    y: frame.top + y,
    scale,
    staffTops,
    bar,
    header: index === 0 ? system.header : undefined,
  }));
}
