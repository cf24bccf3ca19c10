import type { AudioOutput } from '@/types/audio';
import type { Expectation } from '@/types/expectation';
import type { NoteOutcome } from '@/types/grading';
import type { InputEvent } from '@/types/input';
import type { CursorMotion } from '@/types/scoreView';

import type { ScoreMarks } from './createScoreMarks';
import type { Pass } from './pass';
import type { Recording } from './recording';

export interface PacerOptions {
  pass: Pass;
  /** The bar of `pass.timeline` to start at. */
  playedBarIndex: number;
  audioOutput: AudioOutput;
  marks: ScoreMarks;
}

export interface PacerProgress {
  /** The cursor's time on the timeline. */
  positionMs: number;
  /** The notes from this time on are still to be played. */
  pendingFromMs: number;
  /** The same object until the motion changes. */
  motion: CursorMotion;
  /** The beat being counted; 0 before the first click, and undefined after the count-in. */
  countInBeat?: number;
  isEnded: boolean;
}

/** Moves through a pass under one kind of pacing, from its creation until `stop`. Times are on `Clock`. */
export interface Pacer {
  expectation: Expectation;
  /** Whether a press of `pitch` that starts the pass is also its first note. */
  isFirstKey(pitch: number): boolean;
  /** Whether the player has nothing left to play, so that a key may start the next pass of a loop. */
  isExhausted(): boolean;
  /** Returns the result of a pressed key, if it has one. */
  handleEvent(event: InputEvent, nowMs: number): NoteOutcome | undefined;
  advance(nowMs: number): PacerProgress;
  stop(): Recording;
}
