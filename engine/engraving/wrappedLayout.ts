import { getOrCreate } from '@/engine/collections/getOrCreate';
import { findLowerBound } from '@/engine/math/search';
import { drainTask } from '@/engine/tasks/runTask';
import type { EngravedSystem, EngravingOptions, WrappedLayout } from '@/types/engraving';
import type { ScoreExcerpt } from '@/types/score';
import type { Task } from '@/types/task';

import { createBarSource } from './barSource';
import { engraveSystem } from './justifiedSystem';
import { fillSystem, findSystemRanges } from './systemBreaks';
import { STAFF_SPACE } from './units';

const MAX_LAST_SYSTEM_STRETCH = 2.2;

function convertToUnits(widthPt: number, { staffSpace }: EngravingOptions): number {
  return Math.max(STAFF_SPACE, Math.floor((widthPt * STAFF_SPACE) / staffSpace));
}

export function createWrappedLayout(
  excerpt: ScoreExcerpt,
  widthPt: number,
  options: EngravingOptions,
): WrappedLayout {
  const source = createBarSource(excerpt);
  const width = convertToUnits(widthPt, options);
  const systemRanges = findSystemRanges(source, width);
  const lastSystemIndex = systemRanges.length - 1;
  const systems = new Map<number, EngravedSystem>();

  function createSystem(systemIndex: number): Task<EngravedSystem> {
    const range = systemRanges[systemIndex];
    if (!range) throw new RangeError(`systemIndex ${systemIndex} is outside 0 to ${lastSystemIndex}`);
    const maximumStretch = systemIndex === lastSystemIndex ? MAX_LAST_SYSTEM_STRETCH : Infinity;
    return engraveSystem({ source, range, width, maximumStretch, options });
  }

  function* prepareSystem(systemIndex: number): Task<EngravedSystem> {
    const system = systems.get(systemIndex) ?? (yield* createSystem(systemIndex));
    // Another caller may have finished the same system in the meantime.
    return getOrCreate(systems, systemIndex, () => system);
  }

  return {
    scale: options.staffSpace / STAFF_SPACE,
    systemRanges,
    getSystemIndex: (barIndex) =>
      Math.min(
        lastSystemIndex,
        findLowerBound(systemRanges, barIndex, (range) => range.lastBarIndex),
      ),
    getSystem: (systemIndex) => drainTask(prepareSystem(systemIndex)),
    prepareSystem,
  };
}

/** The first bars that fit `widthPt`, at least one, stretched to fill it. No later bar is measured. */
export function engravePreview(
  excerpt: ScoreExcerpt,
  widthPt: number,
  options: EngravingOptions,
): EngravedSystem {
  const source = createBarSource(excerpt);
  const width = convertToUnits(widthPt, options);
  const range = fillSystem(source, source.range.firstBarIndex, width);
  return drainTask(engraveSystem({ source, range, width, maximumStretch: Infinity, options }));
}
