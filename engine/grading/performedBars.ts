import { findPlayedBarIndex } from '@/engine/playback/timeConversion';
import type { GradingInput, KeyMatch } from '@/types/grading';
import type { Hand } from '@/types/score';
import type { ExpectedNote } from '@/types/timeline';

import { getLatestDueMs, isEmbellished, MATCH_WINDOW_MS } from './noteTiming';
import { isScoredNote } from './scoredNotes';

interface PerformedNote {
  note: ExpectedNote;
  noteIndex: number;
  /** Absent for a missed note. */
  key: KeyMatch | undefined;
  keyIndex: number;
}

/** The notes of one hand that start together, without embellished notes. */
interface Onset {
  hand: Hand;
  onsetMs: number;
  noteCount: number;
  keyTimesMs: number[];
}

/** What was asked for and what was played in one `PlayedBar`. */
export interface PerformedBar {
  barIndex: number;
  notes: PerformedNote[];
  onsets: Onset[];
  wrongKeys: KeyMatch[];
}

export interface PerformedRun {
  /** Indexed as `Timeline.bars`, up to the last bar reached. */
  bars: PerformedBar[];
  firstPlayedBarIndex: number;
  isStoppedEarly: boolean;
}

function addToOnsets(onsets: Onset[], { note, key }: PerformedNote): void {
  if (isEmbellished(note)) return;
  // The notes of the two hands interleave, so a hand's onset is one of the last two.
  const isSameOnset = (other?: Onset): boolean => other?.hand === note.hand && other.onsetMs === note.onsetMs;
  let onset = onsets[onsets.length - 1];
  if (!isSameOnset(onset)) onset = onsets[onsets.length - 2];
  if (!isSameOnset(onset)) {
    onset = { hand: note.hand, onsetMs: note.onsetMs, noteCount: 0, keyTimesMs: [] };
    onsets.push(onset);
  }
  onset.noteCount++;
  if (key) onset.keyTimesMs.push(key.timeMs);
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

  const scoredNotes: PerformedNote[] = [];
  timeline.notes.forEach((note, noteIndex) => {
    if (!isScoredNote(note, scope)) return;
    const keyIndex = keyIndexes[noteIndex];
    scoredNotes.push({ note, noteIndex, keyIndex, key: keyIndex < 0 ? undefined : keys[keyIndex] });
  });
  const firstScoredBarIndex = scoredNotes[0]?.note.playedBarIndex ?? 0;
  const lastScoredBarIndex = scoredNotes[scoredNotes.length - 1]?.note.playedBarIndex ?? 0;
  const stopBarIndex = Math.max(findPlayedBarIndex(timeline, stopMs), firstScoredBarIndex);
  const isStoppedEarly = stopBarIndex < lastScoredBarIndex;

  const bars = timeline.bars
    .slice(0, isStoppedEarly ? stopBarIndex + 1 : undefined)
    .map(({ barIndex }): PerformedBar => ({ barIndex, notes: [], onsets: [], wrongKeys: [] }));
  for (const performedNote of scoredNotes) {
    const { note, key } = performedNote;
    const bar = bars[note.playedBarIndex];
    if (!bar) break;
    const isPending = isStoppedEarly && !key && getLatestDueMs(note) + MATCH_WINDOW_MS >= stopMs;
    if (isPending && note.playedBarIndex > firstScoredBarIndex) continue;
    bar.notes.push(performedNote);
    addToOnsets(bar.onsets, performedNote);
  }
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
