import { getMeterTicks } from '@/engine/score/ticks';

import type { PartBar, TimedPart } from './partBar';

/** A bar whose two staves have lengths of exactly 3 to 2, one of which is the meter's. */
interface UnequalBar {
  bar: PartBar;
  /** The staff that does not match the meter. */
  staff: number;
  isOverfull: boolean;
}

function findUnequalBar(bar: PartBar, meterTicks: number): UnequalBar | undefined {
  const endTicks = [0, 0];
  for (const { event, tick, durationTicks } of bar.notes) {
    if (event.staff > 1 || event.chordDetails.isBarRest) return undefined;
    endTicks[event.staff] = Math.max(endTicks[event.staff], tick + durationTicks);
  }
  if (!endTicks.includes(meterTicks) || 2 * Math.max(...endTicks) !== 3 * Math.min(...endTicks))
    return undefined;
  const staff = endTicks[0] === meterTicks ? 1 : 0;
  return { bar, staff, isOverfull: endTicks[staff] > meterTicks };
}

function scaleStaff({ bar, staff, isOverfull }: UnequalBar): void {
  const tuplet = isOverfull ? { actualCount: 3, normalCount: 2 } : { actualCount: 2, normalCount: 3 };
  const scaleTicks = (ticks: number): number => Math.round((ticks * tuplet.normalCount) / tuplet.actualCount);
  for (const note of bar.notes.filter(({ event }) => event.staff === staff)) {
    note.durationTicks = scaleTicks(note.tick + note.durationTicks) - scaleTicks(note.tick);
    note.tick = scaleTicks(note.tick);
    note.event = { ...note.event, chordDetails: { tuplet, ...note.event.chordDetails } };
  }
  for (const direction of bar.directions.filter(({ event }) => event.staff === staff)) {
    direction.tick = scaleTicks(direction.tick);
    direction.printedTick = scaleTicks(direction.printedTick);
  }
  for (const change of bar.attributes.filter(({ event }) => event.clefs[0]?.staff === staff)) {
    change.tick = scaleTicks(change.tick);
  }
}

/**
 * Fits a staff in compound time against one in simple time, such as 18/16 against 3/4, whose values exporters
 * write unscaled. A short staff may only lack a rest, so none is stretched unless the part has an overfull one.
 */
export function alignStaves({ bars }: TimedPart): void {
  const unequalBars: UnequalBar[] = [];
  let meterTicks = 0;
  for (const bar of bars) {
    const meter = bar.attributes.find(({ event }) => event.meter)?.event.meter;
    if (meter) meterTicks = getMeterTicks(meter);
    const unequalBar = meterTicks > 0 && bar.forwardEndTick <= meterTicks && findUnequalBar(bar, meterTicks);
    if (unequalBar) unequalBars.push(unequalBar);
  }
  if (unequalBars.some(({ isOverfull }) => isOverfull)) unequalBars.forEach(scaleStaff);
}
