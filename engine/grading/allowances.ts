import { getOrCreate } from '@/engine/collections/getOrCreate';
import { findLowerBound } from '@/engine/math/search';
import type { KeyPress } from '@/types/grading';
import type { ExpectedNote } from '@/types/timeline';

import { EMBELLISHMENT_MS, getLatestDueMs, MATCH_WINDOW_MS } from './noteTiming';
import { isTiedOver } from './scoredNotes';

const ORNAMENT_OVERRUN_MS = 50;

/** An interval in which a key that matches no scored note is not wrong. */
export interface Allowance {
  noteIndex: number;
  fromMs: number;
  toMs: number;
  /** `Infinity` for an ornament. */
  remainingKeyCount: number;
}

interface PitchAllowances {
  /** In ascending `toMs`. */
  allowances: Allowance[];
  longestMs: number;
}

export type AllowanceIndex = Map<number, PitchAllowances>;

function addAllowance(index: AllowanceIndex, pitch: number, allowance: Allowance): void {
  const entry = getOrCreate(index, pitch, () => ({ allowances: [], longestMs: 0 }));
  entry.allowances.push(allowance);
  entry.longestMs = Math.max(entry.longestMs, allowance.toMs - allowance.fromMs);
}

function getRadiusMs(note: ExpectedNote): number {
  const extraMs =
    note.role === 'grace' ? EMBELLISHMENT_MS * (note.graceCount ?? 1) : getLatestDueMs(note) - note.onsetMs;
  return MATCH_WINDOW_MS + extraMs;
}

/** Allows one key for each note that is not scored, and any number of keys for each ornament. */
export function indexAllowances(
  notes: ExpectedNote[],
  isScored: boolean[],
  startMs: number = 0,
): AllowanceIndex {
  const index: AllowanceIndex = new Map();
  notes.forEach((note, noteIndex) => {
    if (!isScored[noteIndex]) {
      const radiusMs = getRadiusMs(note);
      const dueMs = isTiedOver(note, startMs) ? startMs : note.onsetMs;
      const [fromMs, toMs] = [dueMs - radiusMs, dueMs + radiusMs];
      addAllowance(index, note.pitch, { noteIndex, fromMs, toMs, remainingKeyCount: 1 });
    }
    note.ornamentPitches?.forEach((pitch) => {
      const fromMs = note.onsetMs - MATCH_WINDOW_MS;
      const toMs = note.onsetMs + note.durationMs + ORNAMENT_OVERRUN_MS;
      addAllowance(index, pitch, { noteIndex, fromMs, toMs, remainingKeyCount: Infinity });
    });
  });
  index.forEach(({ allowances }) => allowances.sort((first, second) => first.toMs - second.toMs));
  return index;
}

/** The free allowance for `key` that ends first. One for a written note is preferred to an ornament's. */
export function findAllowance(
  index: AllowanceIndex,
  { pitch, timeMs }: Pick<KeyPress, 'pitch' | 'timeMs'>,
): Allowance | undefined {
  const entry = index.get(pitch);
  if (!entry) return undefined;
  const { allowances, longestMs } = entry;
  let ornamentAllowance: Allowance | undefined;
  let allowanceIndex = findLowerBound(allowances, timeMs, ({ toMs }) => toMs);
  for (
    ;
    allowanceIndex < allowances.length && allowances[allowanceIndex].toMs <= timeMs + longestMs;
    allowanceIndex++
  ) {
    const allowance = allowances[allowanceIndex];
    if (allowance.fromMs > timeMs || allowance.remainingKeyCount === 0) continue;
    if (allowance.remainingKeyCount !== Infinity) return allowance;
    ornamentAllowance ??= allowance;
  }
  return ornamentAllowance;
}
