import { listIntegers } from '@/engine/math/integers';
import { clampValue } from '@/engine/math/statistics';
import { isBlackKey, isInRange, PIANO_RANGE } from '@/engine/theory/pitch';
import type { PitchRange } from '@/types/input';

const MIN_PLAYABLE_WHITE_KEY_WIDTH = 34;
const PREFERRED_WHITE_KEY_WIDTH = 44;

export function listPitches({ lowestPitch, highestPitch }: PitchRange): number[] {
  return listIntegers(lowestPitch, highestPitch);
}

const PIANO_WHITE_PITCHES = listPitches(PIANO_RANGE).filter((pitch) => !isBlackKey(pitch));

/** `undefined` for no pitches. */
export function getPitchRange(pitches: readonly number[]): PitchRange | undefined {
  if (pitches.length === 0) return undefined;
  return {
    lowestPitch: pitches.reduce((lowest, pitch) => Math.min(lowest, pitch)),
    highestPitch: pitches.reduce((highest, pitch) => Math.max(highest, pitch)),
  };
}

/** The white keys that show `range`. A black key at either end needs the white key beyond it. */
export function listWhitePitches({ lowestPitch, highestPitch }: PitchRange): number[] {
  const whiteRange = {
    lowestPitch: isBlackKey(lowestPitch) ? lowestPitch - 1 : lowestPitch,
    highestPitch: isBlackKey(highestPitch) ? highestPitch + 1 : highestPitch,
  };
  return PIANO_WHITE_PITCHES.filter((pitch) => isInRange(pitch, whiteRange));
}

/** Whether the white keys of `range` are wide enough for a finger on a keyboard of `width` points. */
export function isRangePlayable(range: PitchRange, width: number): boolean {
  return width / listWhitePitches(range).length >= MIN_PLAYABLE_WHITE_KEY_WIDTH;
}

/** Extends `range` evenly on both sides until its white keys, at the preferred size, fill `width` points. */
export function fitRange(range: PitchRange, width: number): PitchRange {
  const requiredPitches = listWhitePitches(range);
  const whiteKeyCount = clampValue(
    Math.floor(width / PREFERRED_WHITE_KEY_WIDTH),
    Math.max(1, requiredPitches.length),
    PIANO_WHITE_PITCHES.length,
  );
  const extraKeyCount = whiteKeyCount - requiredPitches.length;
  const firstIndex = clampValue(
    PIANO_WHITE_PITCHES.indexOf(requiredPitches[0]) - Math.floor(extraKeyCount / 2),
    0,
    PIANO_WHITE_PITCHES.length - whiteKeyCount,
  );
  return {
    lowestPitch: PIANO_WHITE_PITCHES[firstIndex],
    highestPitch: PIANO_WHITE_PITCHES[firstIndex + whiteKeyCount - 1],
  };
}
