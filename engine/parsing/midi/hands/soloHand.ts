import { computeMean } from '@/engine/math/statistics';
import type { Hand } from '@/types/score';

import type { Onset } from '../types';

const MAX_POLYPHONIC_FRACTION = 0.05;
/** Three octaves. A wider single line is passage work that the hands share. */
const MAX_MELODY_RANGE = 36;
const MIN_RIGHT_HAND_MEAN_PITCH = 55;

/** The hand that plays all of `onsets`, when they are one unaccompanied line. */
export function findSoloHand(onsets: Onset[]): Hand | undefined {
  // A note that rings past the next onset may be legato, but one that rings past two is held.
  const polyphonicOnsets = onsets.filter(
    ({ notes }, index) => notes.length > 1 || notes[0].endMs > (onsets[index + 2]?.timeMs ?? Infinity),
  );
  if (polyphonicOnsets.length > MAX_POLYPHONIC_FRACTION * onsets.length) return undefined;
  const pitches = onsets.map(({ notes }) => notes[0].pitch);
  const distinctPitches = [...new Set(pitches)];
  if (Math.max(...distinctPitches) - Math.min(...distinctPitches) > MAX_MELODY_RANGE) return undefined;
  return computeMean(pitches) < MIN_RIGHT_HAND_MEAN_PITCH ? 'L' : 'R';
}
