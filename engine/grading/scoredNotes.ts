import { TIME_EPSILON_MS } from '@/engine/playback/timeConversion';
import { isInRange } from '@/engine/theory/pitch';
import type { PitchRange } from '@/types/input';
import type { Hand } from '@/types/score';
import type { ExpectedNote } from '@/types/timeline';

/** The part of a timeline that is scored. */
export interface ScoringScope {
  hands: Hand[];
  pitchRange: PitchRange;
  startMs?: number;
}

export function isScoredNote(note: ExpectedNote, { hands, pitchRange, startMs = 0 }: ScoringScope): boolean {
  return (
    note.role === 'required' &&
    note.onsetMs >= startMs &&
    hands.includes(note.hand) &&
    isInRange(note.pitch, pitchRange)
  );
}

/** Whether `note` is tied over the bar line at `startMs`. A player who starts there may strike it or not. */
export function isTiedOver({ onsetMs, durationMs, tiedPositions }: ExpectedNote, startMs: number): boolean {
  return tiedPositions !== undefined && onsetMs < startMs && onsetMs + durationMs > startMs + TIME_EPSILON_MS;
}
