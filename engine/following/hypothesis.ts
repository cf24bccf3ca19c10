import { findAllowance } from '@/engine/grading/allowances';
import { clampValue } from '@/engine/math/statistics';
import type { KeyMatch, KeyPress } from '@/types/grading';

import { computeIntervalCost, computeLateness, computeSpreadCost, COSTS } from './costs';
import type { ScoreIndex } from './scoreIndex';

/** How many chords on each side of the current one a key may belong to without a jump. */
const SEARCH_CHORD_COUNT = 5;
/** More than the notes of the chords within `SEARCH_CHORD_COUNT`. */
const NOTE_HISTORY_LENGTH = 32;
/** A later chord than this is a hesitation, which changes the tempo only if the next chord is as late. */
const MAX_LATENESS = 0.5;
/** An interval of this length moves the tempo half of the way to its own. */
const TEMPO_SMOOTHING_MS = 1000;
const MIN_TEMPO_RATIO = 0.1;
const MAX_TEMPO_RATIO = 4;

export type TimedKey = Pick<KeyPress, 'timeMs' | 'pitch'>;

interface PlayedNote {
  noteIndex: number;
  previous: PlayedNote | undefined;
}

/** One alignment of the keys so far with the score. */
export interface Hypothesis {
  cost: number;
  /** The latest chord that has been started; before the first key, the one before the chord to start at. */
  chordIndex: number;
  /** When that chord was started, on the keys' clock. Undefined before the first chord. */
  chordTimeMs: number | undefined;
  /** The notes of that chord that have not been played. */
  pendingCount: number;
  tempoRatio: number;
  /** That chord was started after a hesitation. */
  hasHesitated: boolean;
  /** Latest first. */
  playedNotes: PlayedNote | undefined;
  /** The classification of the latest key. `noteIndex` is -1 for a wrong key. */
  kind: KeyMatch['kind'];
  noteIndex: number;
}

/** A hypothesis that is about to play the chord at `chordIndex`, at any time. */
export function createHypothesis(chordIndex: number, cost: number, tempoRatio: number): Hypothesis {
  return {
    cost,
    chordIndex: chordIndex - 1,
    chordTimeMs: undefined,
    pendingCount: 0,
    tempoRatio,
    hasHesitated: false,
    playedNotes: undefined,
    kind: 'ignored',
    noteIndex: -1,
  };
}

function isPlayed({ playedNotes }: Hypothesis, noteIndex: number): boolean {
  let note = playedNotes;
  for (let count = 0; note && count < NOTE_HISTORY_LENGTH; count++, note = note.previous) {
    if (note.noteIndex === noteIndex) return true;
  }
  return false;
}

function addKey(source: Hypothesis, kind: KeyMatch['kind'], noteIndex: number, cost: number): Hypothesis {
  const { chordIndex, chordTimeMs, pendingCount, tempoRatio, hasHesitated, playedNotes } = source;
  return {
    cost: source.cost + cost,
    chordIndex,
    chordTimeMs,
    pendingCount,
    tempoRatio,
    hasHesitated,
    playedNotes,
    kind,
    noteIndex,
  };
}

function addNote(source: Hypothesis, kind: KeyMatch['kind'], noteIndex: number, cost: number): Hypothesis {
  const hypothesis = addKey(source, kind, noteIndex, cost);
  hypothesis.playedNotes = { noteIndex, previous: source.playedNotes };
  return hypothesis;
}

function adjustTempo(tempoRatio: number, lateness: number, expectedMs: number): number {
  const weight = expectedMs / (expectedMs + TEMPO_SMOOTHING_MS);
  const correction = weight * clampValue(lateness, -MAX_LATENESS, MAX_LATENESS);
  return clampValue(tempoRatio * Math.exp(-correction), MIN_TEMPO_RATIO, MAX_TEMPO_RATIO);
}

/** The key starts the later chord at `chordIndex`, and every note before that chord is missed. */
export function startChord(
  { chords }: ScoreIndex,
  source: Hypothesis,
  key: TimedKey,
  chordIndex: number,
): Hypothesis {
  const { noteIndexes, pitches, earlierNoteCount, onsetMs } = chords[chordIndex];
  const missedCount = source.pendingCount + earlierNoteCount - chords[source.chordIndex + 1].earlierNoteCount;
  const hypothesis = addNote(
    source,
    'matched',
    noteIndexes[pitches.indexOf(key.pitch)],
    missedCount * COSTS.missedNote,
  );
  if (chordIndex > source.chordIndex + 1 && source.kind !== 'wrong') hypothesis.cost += COSTS.skippedChord;
  hypothesis.chordIndex = chordIndex;
  hypothesis.chordTimeMs = key.timeMs;
  hypothesis.pendingCount = pitches.length - 1;
  if (source.chordTimeMs === undefined) return hypothesis;

  const isEmbellished = chords[chordIndex].isEmbellished || chords[source.chordIndex].isEmbellished;
  const expectedMs = (onsetMs - chords[source.chordIndex].onsetMs) / source.tempoRatio;
  const lateness = computeLateness(Math.max(0, key.timeMs - source.chordTimeMs), expectedMs, isEmbellished);
  hypothesis.cost += computeIntervalCost(lateness, isEmbellished);
  hypothesis.hasHesitated = lateness > MAX_LATENESS;
  if (!hypothesis.hasHesitated || source.hasHesitated) {
    hypothesis.tempoRatio = adjustTempo(source.tempoRatio, lateness, expectedMs);
  }
  return hypothesis;
}

/** The key is a note of the chord at `chordIndex`, which has been started or passed. */
function continueChord(
  { chords }: ScoreIndex,
  source: Hypothesis,
  elapsedMs: number,
  chordIndex: number,
  noteIndex: number,
): Hypothesis {
  const passedCount = source.chordIndex - chordIndex;
  const cost =
    computeSpreadCost(elapsedMs, chords[chordIndex].isEmbellished) +
    Math.max(0, passedCount - 1) * COSTS.lateNote;
  const hypothesis = addNote(source, 'matched', noteIndex, cost);
  if (passedCount === 0) hypothesis.pendingCount--;
  return hypothesis;
}

/** The time on the timeline that `source` has reached at `timeMs`. It waits at the next chord. */
export function estimatePositionMs({ chords }: ScoreIndex, source: Hypothesis, timeMs: number): number {
  const nextMs = chords[source.chordIndex + 1]?.onsetMs ?? Infinity;
  if (source.chordTimeMs === undefined) return nextMs;
  return Math.min(
    nextMs,
    chords[source.chordIndex].onsetMs + (timeMs - source.chordTimeMs) * source.tempoRatio,
  );
}

/** The key is no scored note: a grace note, part of an ornament, a note of the app's hand, or wrong. */
function insertKey(index: ScoreIndex, source: Hypothesis, { timeMs, pitch }: TimedKey): Hypothesis {
  const allowance = findAllowance(index.allowances, {
    pitch,
    timeMs: estimatePositionMs(index, source, timeMs),
  });
  if (!allowance) return addKey(source, 'wrong', -1, COSTS.wrongKey);
  const { noteIndex, remainingKeyCount } = allowance;
  if (remainingKeyCount === Infinity) {
    const cost = source.kind === 'optional' ? COSTS.continuedOrnamentKey : COSTS.ornamentKey;
    return addKey(source, 'optional', noteIndex, cost);
  }
  return addNote(
    source,
    'optional',
    noteIndex,
    isPlayed(source, noteIndex) ? COSTS.repeatedUnscoredNote : COSTS.unscoredNote,
  );
}

/** Every alignment of `key` that continues `source` without a jump. */
export function extendHypothesis(index: ScoreIndex, source: Hypothesis, key: TimedKey): Hypothesis[] {
  const hypotheses = [insertKey(index, source, key)];
  const lastIndex = Math.min(index.chords.length - 1, source.chordIndex + SEARCH_CHORD_COUNT);
  for (
    let chordIndex = Math.max(0, source.chordIndex - SEARCH_CHORD_COUNT);
    chordIndex <= lastIndex;
    chordIndex++
  ) {
    const { noteIndexes, pitches } = index.chords[chordIndex];
    const noteIndex = noteIndexes[pitches.indexOf(key.pitch)];
    if (noteIndex === undefined) continue;
    if (chordIndex > source.chordIndex) {
      hypotheses.push(startChord(index, source, key, chordIndex));
    } else if (source.chordTimeMs !== undefined && !isPlayed(source, noteIndex)) {
      hypotheses.push(continueChord(index, source, key.timeMs - source.chordTimeMs, chordIndex, noteIndex));
    }
  }
  return hypotheses;
}
