import { getBeatDurations } from '@/engine/score/meter';
import { getMeterTicks, TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { Bar } from '@/types/score';

import type { ChordLayout } from './model';

function isBeamable(layout: ChordLayout): boolean {
  return layout.hasStem && layout.chord.value >= 8;
}

function groupAsWritten(layouts: ChordLayout[]): ChordLayout[][] {
  const groups: ChordLayout[][] = [[]];
  for (const layout of layouts) {
    const state = layout.chord.beams?.[0];
    const isRest = layout.heads.length === 0;
    if (state === 'begin' || (!state && !isRest)) groups.push([]);
    if (state && isBeamable(layout)) groups[groups.length - 1].push(layout);
    if (state === 'end') groups.push([]);
  }
  return groups;
}

function getBeamUnits({ meter }: Bar): number[] {
  if (meter.beatValue >= 8 && meter.beatCount <= 3) return [getMeterTicks(meter)];
  return meter.beatValue <= 4 && meter.beatCount % 3 !== 0 ? [TICKS_PER_QUARTER] : getBeatDurations(meter);
}

function getUnitIndex(units: number[], tick: number): number {
  let index = 0;
  for (let end = units[0]; end <= tick; end += units[index % units.length]) index++;
  return index;
}

function isEighthPair(group: ChordLayout[]): boolean {
  return group.length === 2 && group.every(({ chord }) => chord.durationTicks === TICKS_PER_QUARTER / 2);
}

function isAdjacent(previous: ChordLayout, next: ChordLayout): boolean {
  return previous.chord.tick + previous.chord.durationTicks === next.chord.tick;
}

/** One group per beat. Beats of plain eighths join, except across the middle of a bar of four or more beats. */
function groupByMeter(bar: Bar, layouts: ChordLayout[]): ChordLayout[][] {
  const units = getBeamUnits(bar);
  const pickupTicks = bar.isPickup ? Math.max(0, getMeterTicks(bar.meter) - bar.durationTicks) : 0;
  const beats: { unitIndex: number; group: ChordLayout[] }[] = [];
  for (const layout of layouts.filter(isBeamable)) {
    const unitIndex = getUnitIndex(units, layout.chord.tick + pickupTicks);
    const beat = beats.at(-1);
    const isSameBeat = beat?.unitIndex === unitIndex && isAdjacent(beat.group[beat.group.length - 1], layout);
    if (isSameBeat) beat.group.push(layout);
    else beats.push({ unitIndex, group: [layout] });
  }

  const isTripleTime = bar.meter.beatCount === 3 && bar.meter.beatValue === 4;
  const groups: ChordLayout[][] = [];
  beats.forEach(({ unitIndex, group }, index) => {
    const previous = beats[index - 1]?.group;
    const canJoin = index > 0 && units[0] === TICKS_PER_QUARTER && (isTripleTime || unitIndex % 2 === 1);
    if (canJoin && isEighthPair(previous) && isEighthPair(group) && isAdjacent(previous[1], group[0])) {
      groups[groups.length - 1].push(...group);
    } else {
      groups.push([...group]);
    }
  });
  return groups;
}

function groupGraceChords(layouts: ChordLayout[]): ChordLayout[][] {
  if (layouts.some(({ chord }) => chord.beams)) return groupAsWritten(layouts);
  const ticks = new Set(layouts.map(({ chord }) => chord.tick));
  return [...ticks].map((tick) =>
    layouts.filter((layout) => layout.chord.tick === tick && isBeamable(layout)),
  );
}

/** Follows the file's beaming, or the meter in a bar that has none, and sets `isBeamed`. */
export function createBeamGroups(bar: Bar, voices: ChordLayout[][]): ChordLayout[][] {
  const hasWrittenBeams = voices.some((layouts) => layouts.some(({ chord }) => chord.beams && !chord.grace));
  const groups: ChordLayout[][] = [];
  for (const layouts of voices) {
    const principals = layouts.filter(({ chord }) => !chord.grace);
    groups.push(...(hasWrittenBeams ? groupAsWritten(principals) : groupByMeter(bar, principals)));
    if (principals.length < layouts.length) {
      groups.push(...groupGraceChords(layouts.filter(({ chord }) => chord.grace)));
    }
  }
  const beamGroups = groups.filter((group) => group.length > 1);
  for (const group of beamGroups) {
    for (const layout of group) layout.isBeamed = true;
  }
  return beamGroups;
}
