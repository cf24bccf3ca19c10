import { findLowerBound } from '@/engine/math/search';
import type { KeyMatch, KeyPress, NoteOutcome } from '@/types/grading';
import type { InputEvent } from '@/types/input';
import type { Timeline } from '@/types/timeline';

import { type Allowance, findAllowance, indexAllowances } from './allowances';
import { classifyOffset, getLatestDueMs, MATCH_WINDOW_MS } from './noteTiming';
import {
  type AlignedPair,
  alignKey,
  compareAlignments,
  getBestPair,
  type PitchAlignment,
} from './pitchAlignment';
import { isScoredNote, type ScoringScope } from './scoredNotes';

export interface MatcherOptions extends ScoringScope {
  timeline: Timeline;
}

export interface MatchListener {
  /** `outcome` is undefined when a note loses its key before its window has closed. */
  onNoteChange(noteIndex: number, outcome: NoteOutcome | undefined): void;
  /** `key` is undefined when the key is no longer wrong. */
  onWrongKeyChange(keyIndex: number, key: KeyMatch | undefined): void;
}

export interface Matcher {
  /** A later key of the same pitch can change the returned match. */
  addKey(key: KeyPress): KeyMatch;
  /** Reports the notes that are missed by `timeMs`. It has no effect on matching. */
  advanceTo(timeMs: number): void;
  /** The current match of every key, in order of arrival. */
  getKeys(): KeyMatch[];
}

/** Matches keys to notes as they arrive. Both the live colours and the Report come from it. */
export function createMatcher(options: MatcherOptions, listener?: MatchListener): Matcher {
  const { notes } = options.timeline;
  const isScored = notes.map((note) => isScoredNote(note, options));
  const allowanceIndex = indexAllowances(notes, isScored, options.startMs);
  const scoredIndexes: number[] = [];
  const alignmentsByPitch = new Map<number, PitchAlignment>();
  notes.forEach(({ pitch }, noteIndex) => {
    if (!isScored[noteIndex]) return;
    scoredIndexes.push(noteIndex);
    const alignment = alignmentsByPitch.get(pitch);
    if (alignment) alignment.noteIndexes.push(noteIndex);
    else alignmentsByPitch.set(pitch, { noteIndexes: [noteIndex], bestPairs: [undefined] });
  });
  const firstCountedMs = scoredIndexes.length ? notes[scoredIndexes[0]].onsetMs - MATCH_WINDOW_MS : Infinity;

  const keys: KeyMatch[] = [];
  const allowancesByKeyIndex = new Map<number, Allowance>();
  const isMatched = new Uint8Array(notes.length);
  let closedCount = 0;

  function setKey(keyIndex: number, kind: KeyMatch['kind'], noteIndex: number, offsetMs: number): void {
    const key = keys[keyIndex];
    const previousKind = key.kind;
    key.kind = kind;
    key.noteIndex = noteIndex;
    key.offsetMs = offsetMs;
    if (kind === 'wrong') listener?.onWrongKeyChange(keyIndex, key);
    else if (previousKind === 'wrong') listener?.onWrongKeyChange(keyIndex, undefined);
  }

  /** The nearest scored note in time and, of the notes at that onset, in pitch. */
  function findNearestNoteIndex({ timeMs, pitch }: KeyPress): number {
    const getOnsetMs = (noteIndex: number): number => notes[noteIndex].onsetMs;
    const nextIndex = findLowerBound(scoredIndexes, timeMs, getOnsetMs);
    const nextMs = getOnsetMs(scoredIndexes[Math.min(nextIndex, scoredIndexes.length - 1)]);
    const previousMs = getOnsetMs(scoredIndexes[Math.max(nextIndex - 1, 0)]);
    const onsetMs = nextMs - timeMs < timeMs - previousMs ? nextMs : previousMs;
    const getDistance = (noteIndex: number): number => Math.abs(notes[noteIndex].pitch - pitch);
    let index = findLowerBound(scoredIndexes, onsetMs, getOnsetMs);
    let nearestNoteIndex = scoredIndexes[index];
    for (; index < scoredIndexes.length && getOnsetMs(scoredIndexes[index]) === onsetMs; index++) {
      if (getDistance(scoredIndexes[index]) < getDistance(nearestNoteIndex))
        nearestNoteIndex = scoredIndexes[index];
    }
    return nearestNoteIndex;
  }

  function classifyUnmatchedKey(keyIndex: number): void {
    const key = keys[keyIndex];
    const allowance = findAllowance(allowanceIndex, key);
    if (allowance) {
      allowance.remainingKeyCount--;
      allowancesByKeyIndex.set(keyIndex, allowance);
      setKey(keyIndex, 'optional', allowance.noteIndex, 0);
    } else if (key.timeMs < firstCountedMs) {
      setKey(keyIndex, 'ignored', -1, 0);
    } else {
      const noteIndex = findNearestNoteIndex(key);
      setKey(keyIndex, 'wrong', noteIndex, Math.round(key.timeMs - notes[noteIndex].onsetMs) || 0);
    }
  }

  function addPair({ keyIndex, noteIndex, offsetMs }: AlignedPair): void {
    const allowance = allowancesByKeyIndex.get(keyIndex);
    if (allowance) {
      allowance.remainingKeyCount++;
      allowancesByKeyIndex.delete(keyIndex);
    }
    isMatched[noteIndex] = 1;
    setKey(keyIndex, 'matched', noteIndex, offsetMs);
    listener?.onNoteChange(noteIndex, classifyOffset(offsetMs));
  }

  function replaceAlignment(oldPair: AlignedPair | undefined, newPair: AlignedPair | undefined): void {
    // Nearly every key only extends the alignment.
    if (newPair && newPair.previous === oldPair) {
      addPair(newPair);
      return;
    }
    const { removedPairs, addedPairs } = compareAlignments(oldPair, newPair);
    for (const { noteIndex } of removedPairs) isMatched[noteIndex] = 0;
    addedPairs.forEach(addPair);
    for (const { keyIndex, noteIndex } of removedPairs) {
      if (!addedPairs.some((pair) => pair.keyIndex === keyIndex)) classifyUnmatchedKey(keyIndex);
      if (isMatched[noteIndex]) continue;
      const isClosed = closedCount > 0 && noteIndex <= scoredIndexes[closedCount - 1];
      listener?.onNoteChange(noteIndex, isClosed ? 'missed' : undefined);
    }
  }

  return {
    addKey({ timeMs, pitch, velocity }) {
      const keyIndex = keys.length;
      keys.push({ timeMs, pitch, velocity, kind: 'ignored', noteIndex: -1, offsetMs: 0 });
      const alignment = alignmentsByPitch.get(pitch);
      if (alignment) {
        const oldPair = getBestPair(alignment);
        alignKey(alignment, notes, keyIndex, timeMs);
        replaceAlignment(oldPair, getBestPair(alignment));
      }
      if (keys[keyIndex].kind !== 'matched') classifyUnmatchedKey(keyIndex);
      return keys[keyIndex];
    },
    advanceTo(timeMs) {
      for (; closedCount < scoredIndexes.length; closedCount++) {
        const noteIndex = scoredIndexes[closedCount];
        if (isMatched[noteIndex]) continue;
        if (getLatestDueMs(notes[noteIndex]) + MATCH_WINDOW_MS >= timeMs) break;
        listener?.onNoteChange(noteIndex, 'missed');
      }
    },
    getKeys: () => keys,
  };
}

/** The final match of each `noteOn` event, in order. */
export function matchEvents(options: MatcherOptions, events: InputEvent[]): KeyMatch[] {
  const matcher = createMatcher(options);
  for (const event of events) {
    if (event.type === 'noteOn') matcher.addKey(event);
  }
  return matcher.getKeys();
}
