import type { Hand } from '@/types/score';

import { isEmbellished } from '../noteTiming';
import type { PerformedBar } from '../performedBars';

/** The notes of one hand that start together, and the keys that are matched to them. */
export interface Onset {
  hand: Hand;
  onsetMs: number;
  noteCount: number;
  keyCount: number;
  keyTimeSumMs: number;
  earliestKeyMs: number;
  latestKeyMs: number;
}

/** In ascending time. Embellished notes are left out. */
export function listOnsets(bar: PerformedBar): Onset[] {
  const onsets: Onset[] = [];
  const lastOnsetByHand: Record<Hand, Onset | undefined> = { L: undefined, R: undefined };
  for (const { note, key } of bar.notes) {
    if (isEmbellished(note)) continue;
    const { hand, onsetMs } = note;
    let onset = lastOnsetByHand[hand];
    if (onset?.onsetMs !== onsetMs) {
      onset = {
        hand,
        onsetMs,
        noteCount: 0,
        keyCount: 0,
        keyTimeSumMs: 0,
        earliestKeyMs: Infinity,
        latestKeyMs: -Infinity,
      };
      onsets.push(onset);
      lastOnsetByHand[hand] = onset;
    }
    onset.noteCount++;
    if (!key) continue;
    onset.keyCount++;
    onset.keyTimeSumMs += key.timeMs;
    if (key.timeMs < onset.earliestKeyMs) onset.earliestKeyMs = key.timeMs;
    if (key.timeMs > onset.latestKeyMs) onset.latestKeyMs = key.timeMs;
  }
  return onsets;
}
