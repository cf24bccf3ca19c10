import type { Bar, DynamicLevel } from '@/types/score';

/** The level in force at `tick`, given the level in force before the bar. */
export function getDynamicLevel(bar: Bar, tick: number, entryLevel?: DynamicLevel): DynamicLevel | undefined {
  let level = entryLevel;
  let levelTick = -1;
  for (const mark of bar.marks ?? []) {
    if (mark.kind !== 'dynamic' || !mark.level || mark.tick > tick || mark.tick <= levelTick) continue;
    level = mark.level;
    levelTick = mark.tick;
  }
  return level;
}

/** The level in force before each bar of `barOrder`. A repeated bar has the level of its first pass. */
export function getEntryLevels(bars: Bar[], barOrder: number[]): (DynamicLevel | undefined)[] {
  let level: DynamicLevel | undefined;
  for (let barIndex = barOrder[0] - 1; barIndex >= 0 && !level; barIndex--) {
    level = getDynamicLevel(bars[barIndex], Infinity);
  }
  const firstPassLevels = new Map<number, DynamicLevel | undefined>();
  return barOrder.map((barIndex) => {
    if (!firstPassLevels.has(barIndex)) firstPassLevels.set(barIndex, level);
    const entryLevel = firstPassLevels.get(barIndex);
    level = getDynamicLevel(bars[barIndex], Infinity, entryLevel);
    return entryLevel;
  });
}

export function isInHairpin(bar: Bar, tick: number): boolean {
  return (bar.spans ?? []).some(
    ({ kind, start, end }) =>
      (kind === 'crescendo' || kind === 'diminuendo') &&
      (start.barIndex < bar.index || start.tick <= tick) &&
      (end.barIndex > bar.index || tick < end.tick),
  );
}
