import { getMeterTicks, TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { Bar, Clef, ClefChange, KeySignature } from '@/types/score';

import { ImportError } from '../importError';
import type { OutlineBar } from './outline';
import type { PartBar } from './partBar';
import { limitFifths, UNMETERED } from './readAttributes';
import { getStaffTarget, type MappedPart } from './staffLayout';

const MAX_BAR_TICKS = 4_096 * TICKS_PER_QUARTER;
const DEFAULT_CLEFS: readonly Clef[] = ['treble', 'bass'];

/** The length of the bar's content. A whole-bar rest counts only where nothing else gives a length. */
function measureDurationTicks(partBars: PartBar[], meterTicks: number): number {
  let endTick = 0;
  let barRestEndTick = 0;
  for (const { notes, forwardEndTick } of partBars) {
    endTick = Math.max(endTick, Math.min(forwardEndTick, meterTicks));
    for (const { event, tick, durationTicks } of notes) {
      if (event.chordDetails.isBarRest) barRestEndTick = Math.max(barRestEndTick, tick + durationTicks);
      else endTick = Math.max(endTick, tick + durationTicks);
    }
  }
  if (!(endTick + barRestEndTick <= MAX_BAR_TICKS)) {
    throw new ImportError(
      'damaged',
      `endTick ${Math.max(endTick, barRestEndTick)} exceeds MAX_BAR_TICKS ${MAX_BAR_TICKS}`,
    );
  }
  return endTick || barRestEndTick || meterTicks;
}

function getSoundingKey(key: KeySignature, { transposition }: PartBar): KeySignature {
  if (!transposition) return key;
  return {
    ...key,
    fifths: limitFifths(key.fifths + 7 * transposition.semitoneCount - 12 * transposition.stepCount),
  };
}

function listClefChanges(parts: MappedPart[], barIndex: number): ClefChange[] {
  const changes: ClefChange[] = [];
  for (const part of parts) {
    for (const { event, tick } of part.bars[barIndex].attributes) {
      for (const { staff, clef } of event.clefs) {
        const target = getStaffTarget(part, staff);
        if (target.isPrimary && staff < part.staffCount) changes.push({ tick, staff: target.staff, clef });
      }
    }
  }
  return changes.sort((first, second) => first.tick - second.tick);
}

/** Sets the bar's clefs, and leaves in `clefs` those in force at the start of the next bar. */
function applyClefChanges(bar: Bar, changes: ClefChange[], clefs: Clef[]): void {
  for (const change of changes) {
    if (change.clef === clefs[change.staff]) continue;
    clefs[change.staff] = change.clef;
    if (change.tick === 0) bar.clefs[change.staff] = change.clef;
    else if (change.tick < bar.durationTicks) (bar.clefChanges ??= []).push(change);
  }
}

/** Exporters label an uncounted bar "X1" or the like: it shares the number of the bar before it. */
function getBarNumber(
  { number = '', implicit }: OutlineBar['attributes'],
  previousBar: Bar | undefined,
): number {
  if (implicit === 'yes' && !previousBar) return 0;
  const printedNumber = /^\s*\d{1,6}/.exec(number)?.[0];
  if (printedNumber) return Number(printedNumber);
  const isUncounted = implicit === 'yes' || number.startsWith('X');
  return (previousBar?.number ?? 0) + (isUncounted ? 0 : 1);
}

function isPickup(bar: Bar, previousBar: Bar | undefined): boolean {
  const meterTicks = getMeterTicks(bar.meter);
  if (bar.durationTicks >= meterTicks || bar.meter === UNMETERED) return false;
  if (!previousBar || bar.number === 0) return true;
  return !previousBar.isPickup && previousBar.durationTicks + bar.durationTicks === meterTicks;
}

/** Some files count a pickup as bar 1. A short bar that no full bar follows is a fragment and keeps its number. */
function isCountedPickup([firstBar, secondBar]: Bar[]): boolean {
  if (!firstBar.isPickup || firstBar.number !== 1 || !secondBar) return false;
  return secondBar.durationTicks === getMeterTicks(secondBar.meter);
}

/** Creates the bars with their number, length, key, meter and clefs. Voices and tempo are added later. */
export function createBars(parts: MappedPart[], outlineBars: OutlineBar[], staffCount: number): Bar[] {
  const bars: Bar[] = [];
  const clefs = DEFAULT_CLEFS.slice(0, staffCount);
  let meter = UNMETERED;
  let key: KeySignature = { fifths: 0 };
  outlineBars.forEach(({ attributes }, index) => {
    const partBars = parts.map((part) => part.bars[index]);
    const changes = partBars[0].attributes;
    meter = changes.find(({ event }) => event.meter)?.event.meter ?? meter;
    const keyChanges = changes.flatMap(({ event, tick }) =>
      event.key ? [{ tick, key: getSoundingKey(event.key, partBars[0]) }] : [],
    );
    const bar: Bar = {
      index,
      number: getBarNumber(attributes, bars[index - 1]),
      durationTicks: measureDurationTicks(partBars, getMeterTicks(meter)),
      key: keyChanges.find(({ tick }) => tick === 0)?.key ?? key,
      meter,
      clefs: [...clefs],
      quarterBpm: 0,
      voices: [],
    };
    // A bar has one key, so a change within it is shown from the next bar.
    key = keyChanges.filter(({ tick }) => tick > 0).pop()?.key ?? bar.key;
    applyClefChanges(bar, listClefChanges(parts, index), clefs);
    if (isPickup(bar, bars[index - 1])) bar.isPickup = true;
    bars.push(bar);
  });
  if (isCountedPickup(bars)) bars[0].number = 0;
  // Music without bar lines may have every bar uncounted, which would leave nothing to tell them apart by.
  if (bars.length > 2 && bars.every(({ number }) => number === bars[0].number)) {
    for (const bar of bars) bar.number = bar.index + 1;
  }
  return bars;
}
