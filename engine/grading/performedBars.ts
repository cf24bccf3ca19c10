import { findPlayedBarIndex } from '@/engine/playback/timeConversion';
import type { GradingInput, KeyMatch } from '@/types/grading';
import type { Hand } from '@/types/score';
import type { ExpectedNote } from '@/types/timeline';

import { getLatestDueMs, MATCH_WINDOW_MS } from './noteTiming';
import { isScoredNote } from './scoredNotes';

interface PerformedNote {
  note: ExpectedNote;
  noteIndex: number;
  /** Absent for a missed note. */
  key: KeyMatch | undefined;
  keyIndex: number;
}

/** The scored notes and the keys of one `PlayedBar`. */
export interface PerformedBar {
  barIndex: number;
  notes: PerformedNote[];
  wrongKeys: KeyMatch[];
}

export interface PerformedRun {
  /** Indexed as `Timeline.bars`, up to the last bar reached. */
  bars: PerformedBar[];
  firstPlayedBarIndex: number;
  isStoppedEarly: boolean;
}

/**
 * Groups the scored notes and the wrong keys by bar. After an early Stop, notes that were not yet due are
 * left out, except in the first bar, so that a run is never shorter than one bar.
 */
export function buildPerformedRun(input: GradingInput, keys: KeyMatch[]): PerformedRun {
  const { timeline, hands, capabilities, startMs = 0, stopMs = Infinity } = input;
  const scope = { hands, pitchRange: capabilities.pitchRange, startMs };
  const keyIndexes = new Int32Array(timeline.notes.length).fill(-1);
  keys.forEach((key, keyIndex) => {
    if (key.kind === 'matched') keyIndexes[key.noteIndex] = keyIndex;
  });

  const isScored = (note: ExpectedNote): boolean => isScoredNote(note, scope);
  const firstScoredBarIndex = timeline.notes.find(isScored)?.playedBarIndex ?? 0;
  const lastScoredBarIndex = timeline.notes.findLast(isScored)?.playedBarIndex ?? 0;
  const stopBarIndex = Math.max(findPlayedBarIndex(timeline, stopMs), firstScoredBarIndex);
  const isStoppedEarly = stopBarIndex < lastScoredBarIndex;

  const bars = timeline.bars
    .slice(0, isStoppedEarly ? stopBarIndex + 1 : undefined)
    .map(({ barIndex }): PerformedBar => ({ barIndex, notes: [], wrongKeys: [] }));
  timeline.notes.forEach((note, noteIndex) => {
    const bar = bars[note.playedBarIndex];
    if (!bar || !isScoredNote(note, scope)) return;
    const keyIndex = keyIndexes[noteIndex];
    const key = keyIndex < 0 ? undefined : keys[keyIndex];
    const isPending = isStoppedEarly && !key && getLatestDueMs(note) + MATCH_WINDOW_MS >= stopMs;
    if (isPending && note.playedBarIndex > firstScoredBarIndex) return;
    bar.notes.push({ note, noteIndex, keyIndex, key });
  });
  for (const key of keys) {
    if (key.kind === 'wrong') bars[timeline.notes[key.noteIndex].playedBarIndex]?.wrongKeys.push(key);
  }
  return { bars, firstPlayedBarIndex: findPlayedBarIndex(timeline, startMs), isStoppedEarly };
}

/** The share of the bar that was played, which scales every component but Notes and Timing. */
export function computeMatchRatio({ notes, wrongKeys }: PerformedBar): number {
  const expectedCounts = { L: 0, R: 0 };
  const matchedCounts = { L: 0, R: 0 };
  for (const { note, key } of notes) {
    expectedCounts[note.hand]++;
    if (key) matchedCounts[note.hand]++;
  }
  const isHandSilent = (hand: Hand): boolean => expectedCounts[hand] > 0 && matchedCounts[hand] === 0;
  if (notes.length === 0 || isHandSilent('L') || isHandSilent('R')) return 0;
  return Math.max(0, (matchedCounts.L + matchedCounts.R - wrongKeys.length) / notes.length);
}
