import { roundToMultiple } from '@/engine/math/rounding';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';

import type { MidiNote } from '../types';

/** 32nd notes and triplet 16ths are multiples of this. */
const FINEST_GRID_TICKS = TICKS_PER_QUARTER / 24;
const MIN_EXACT_FRACTION = 0.75;
const DIVISION_COUNTS = [1, 2, 3, 4, 6];
const MIN_CONCENTRATION = 0.4;
/** Fewer notes than this carry too little evidence for a beat of their own. */
const MIN_TRACKED_NOTE_COUNT = 8;

/**
 * How notes relate to the file's quarter notes: `exact` from a notation program or a quantised sequence,
 * `approximate` when played to the file's click, and `free` when played without it.
 */
interface FileGrid {
  kind: 'exact' | 'approximate' | 'free';
  /** How late the notes are on average. */
  delayTicks: number;
}

export function isOnGrid(tick: number): boolean {
  return Math.abs(tick - roundToMultiple(tick, FINEST_GRID_TICKS)) < 1;
}

/** The circular mean of the onsets' phases: `concentration` is 0 when scattered and 1 when identical. */
function measurePhase(notes: MidiNote[], gridTicks: number): { concentration: number; delayTicks: number } {
  const radiansPerTick = (2 * Math.PI) / gridTicks;
  let cosineSum = 0;
  let sineSum = 0;
  for (const { startTick } of notes) {
    cosineSum += Math.cos(startTick * radiansPerTick);
    sineSum += Math.sin(startTick * radiansPerTick);
  }
  return {
    concentration: Math.hypot(cosineSum, sineSum) / notes.length,
    delayTicks: Math.atan2(sineSum, cosineSum) / radiansPerTick,
  };
}

export function classifyFileGrid(notes: MidiNote[]): FileGrid {
  const exactCount = notes.filter((note) => isOnGrid(note.startTick)).length;
  if (exactCount >= MIN_EXACT_FRACTION * notes.length) return { kind: 'exact', delayTicks: 0 };
  if (notes.length < MIN_TRACKED_NOTE_COUNT) return { kind: 'approximate', delayTicks: 0 };

  const [{ concentration, delayTicks }] = DIVISION_COUNTS.map((divisionCount) =>
    measurePhase(notes, TICKS_PER_QUARTER / divisionCount),
  ).sort((first, second) => second.concentration - first.concentration);
  // Scattered phases reach a concentration of about 1 / √n by chance.
  const threshold = Math.min(0.9, MIN_CONCENTRATION + 2 / Math.sqrt(notes.length));
  return concentration >= threshold ? { kind: 'approximate', delayTicks } : { kind: 'free', delayTicks: 0 };
}
