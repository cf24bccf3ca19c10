import { roundToMultiple } from '@/engine/math/rounding';
import { computeMean } from '@/engine/math/statistics';
import { TICKS_PER_EIGHTH } from '@/engine/score/ticks';

import { isOnGrid } from '../timing/fileGrid';
import type { Onset } from '../types';

const MAX_GRACE_INTERVAL_MS = 75;
/** In an exact file, a short note off the grid is a grace note even at a slow tempo. */
const MAX_UNMEASURED_INTERVAL_MS = 160;
const MAX_GRACE_COUNT = 3;
/** A grace note is released within this time of the next note. */
const MAX_GRACE_OVERLAP_MS = 60;
const MIN_PRINCIPAL_INTERVAL_MS = 110;

/** An onset with the grace notes that lead into it. `tick` is not yet quantised. */
export interface OrnamentedOnset extends Onset {
  tick: number;
  gracePitches: number[][];
}

function getOnsetTick({ notes }: Onset): number {
  return computeMean(notes.map((note) => note.startTick));
}

function getPitches({ notes }: Onset): number[] {
  return [...new Set(notes.map((note) => note.pitch))];
}

function isReleasedBy({ notes }: Onset, timeMs: number): boolean {
  return notes.every((note) => note.endMs <= timeMs + MAX_GRACE_OVERLAP_MS);
}

function getDistanceToEighth(tick: number): number {
  return Math.abs(tick - roundToMultiple(tick, TICKS_PER_EIGHTH));
}

function isHeldThrough({ notes }: Onset, timeMs: number): boolean {
  return notes.every((note) => note.endMs >= timeMs + MIN_PRINCIPAL_INTERVAL_MS);
}

/** `run` is a series of onsets in quick succession: grace notes and their principal, a rolled chord or a scale. */
function readRun(run: Onset[], nextTimeMs: number): OrnamentedOnset[] {
  const leadingOnsets = run.slice(0, -1);
  const principal = run[run.length - 1];
  // An ornament is played either before the beat or on it, delaying its last note.
  const [firstTick, principalTick] = [run[0], principal].map(getOnsetTick);
  const tick =
    getDistanceToEighth(firstTick) < getDistanceToEighth(principalTick) ? firstTick : principalTick;

  if (nextTimeMs - principal.timeMs >= MIN_PRINCIPAL_INTERVAL_MS) {
    if (
      leadingOnsets.length <= MAX_GRACE_COUNT &&
      leadingOnsets.every((onset) => isReleasedBy(onset, principal.timeMs))
    ) {
      return [{ ...principal, tick, gracePitches: leadingOnsets.map(getPitches) }];
    }
    if (run.every((onset) => isHeldThrough(onset, principal.timeMs))) {
      return [{ ...principal, tick, notes: run.flatMap((onset) => onset.notes), gracePitches: [] }];
    }
  }
  return run.map((onset) => ({ ...onset, tick: getOnsetTick(onset), gracePitches: [] }));
}

/** Finds the grace notes and rolled chords among the onsets of one hand. */
export function attachGraceNotes(onsets: Onset[], isPerformed: boolean): OrnamentedOnset[] {
  let runStartIndex = 0;
  return onsets.flatMap((onset, index) => {
    const nextTimeMs = onsets[index + 1]?.timeMs ?? Infinity;
    const isUnmeasured = !isPerformed && !isOnGrid(onset.notes[0].startTick);
    if (nextTimeMs - onset.timeMs <= (isUnmeasured ? MAX_UNMEASURED_INTERVAL_MS : MAX_GRACE_INTERVAL_MS))
      return [];
    const run = onsets.slice(runStartIndex, index + 1);
    runStartIndex = index + 1;
    return readRun(run, nextTimeMs);
  });
}

/** Combines two onsets that quantise to one tick: as a chord when they sound together, else as a grace note. */
export function mergeOnsets(earlier: OrnamentedOnset, later: OrnamentedOnset): OrnamentedOnset {
  const laterPitches = getPitches(later);
  const isGrace =
    isReleasedBy(earlier, later.timeMs) || earlier.notes.some((note) => laterPitches.includes(note.pitch));
  return {
    ...later,
    notes: isGrace ? later.notes : [...earlier.notes, ...later.notes],
    gracePitches: [...earlier.gracePitches, ...(isGrace ? [getPitches(earlier)] : []), ...later.gracePitches],
  };
}
