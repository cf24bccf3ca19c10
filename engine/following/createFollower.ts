import type { MatcherOptions } from '@/engine/grading/createMatcher';
import { findLowerBound } from '@/engine/math/search';
import type { KeyMatch } from '@/types/grading';

import {
  createHypothesis,
  estimatePositionMs,
  extendHypothesis,
  type Hypothesis,
  type TimedKey,
} from './hypothesis';
import { listJumps } from './jumps';
import { indexScore, type ScoreIndex } from './scoreIndex';

const BEAM_SIZE = 24;
/** A hypothesis that costs this much more than the best one is dropped. */
const BEAM_COST_RANGE = 18;
/** Jumps are tried only when the last two keys together cost more than this. */
const JUMP_SEARCH_COST = 4;
/** A move back by this many chords or fewer corrects the follower's own estimate, and is no restart. */
const MAX_CORRECTION_CHORD_COUNT = 1;

export interface FollowedKey extends Pick<KeyMatch, 'kind' | 'noteIndex'> {
  /** The onset of the chord that the player is at, or `startMs` before the first one. */
  playedMs: number;
  /** The onset of the next scored chord. Undefined at the last one. */
  nextMs: number | undefined;
  /** The player's speed divided by the timeline's. */
  tempoRatio: number;
  /** This key moved the position back. */
  isRestart: boolean;
}

export interface Follower {
  /** The result is final. `key.timeMs` may be on any monotonic clock. */
  addKey(key: TimedKey): FollowedKey;
  /** Whether `pitch` is in the chord to start at. */
  isFirstKey(pitch: number): boolean;
}

/** Keeps the cheapest hypotheses, in ascending cost, and only one of those that are in the same state. */
function pruneHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  hypotheses.sort((first, second) => first.cost - second.cost);
  const beam: Hypothesis[] = [];
  const states = new Set<string>();
  for (const hypothesis of hypotheses) {
    if (beam.length === BEAM_SIZE || hypothesis.cost > hypotheses[0].cost + BEAM_COST_RANGE) break;
    const state = `${hypothesis.chordIndex} ${hypothesis.pendingCount} ${hypothesis.noteIndex}`;
    if (!states.has(state)) beam.push(hypothesis);
    states.add(state);
  }
  return beam;
}

/** The note that a wrong key was meant for: the nearest in pitch, in the chord that is nearest in time. */
function findIntendedNoteIndex(
  index: ScoreIndex,
  hypothesis: Hypothesis,
  { timeMs, pitch }: TimedKey,
): number {
  const positionMs = estimatePositionMs(index, hypothesis, timeMs);
  const [chord, nextChord] = [index.chords[hypothesis.chordIndex], index.chords[hypothesis.chordIndex + 1]];
  const isNextNearer = !chord || (nextChord && nextChord.onsetMs - positionMs < positionMs - chord.onsetMs);
  const { noteIndexes, pitches } = isNextNearer ? nextChord : chord;
  const distances = pitches.map((chordPitch) => Math.abs(chordPitch - pitch));
  return noteIndexes[distances.indexOf(Math.min(...distances))];
}

/** Follows a player through a timeline at the player's own tempo, by beam search over alignments of the keys. */
export function createFollower(options: MatcherOptions): Follower {
  const { startMs = 0 } = options;
  const index = indexScore(options);
  const { chords } = index;
  const startChordIndex = findLowerBound(chords, startMs, (chord) => chord.onsetMs);
  let beam = [createHypothesis(startChordIndex, 0, 1)];
  /** The latest key, and the best hypothesis before it. */
  let previous: { key: TimedKey; source: Hypothesis } | undefined;

  function searchKey(key: TimedKey): Hypothesis[] {
    const extendHypotheses = (sources: Hypothesis[]): Hypothesis[] =>
      sources.flatMap((source) => extendHypothesis(index, source, key));
    const continued = pruneHypotheses(extendHypotheses(beam));
    if (!previous || continued[0].cost - previous.source.cost <= JUMP_SEARCH_COST) return continued;
    const jumps = listJumps(index, previous.source, previous.key, key.pitch);
    return pruneHypotheses([...continued, ...extendHypotheses(jumps)]);
  }

  return {
    addKey(key) {
      if (chords.length === 0) {
        return {
          kind: 'ignored',
          noteIndex: -1,
          playedMs: startMs,
          nextMs: undefined,
          tempoRatio: 1,
          isRestart: false,
        };
      }
      const [source] = beam;
      beam = searchKey(key);
      previous = { key, source };
      const [best] = beam;
      return {
        kind: best.kind,
        noteIndex: best.kind === 'wrong' ? findIntendedNoteIndex(index, best, key) : best.noteIndex,
        playedMs: best.chordTimeMs === undefined ? startMs : chords[best.chordIndex].onsetMs,
        nextMs: chords[best.chordIndex + 1]?.onsetMs,
        tempoRatio: best.tempoRatio,
        isRestart: best.chordIndex < source.chordIndex - MAX_CORRECTION_CHORD_COUNT,
      };
    },
    isFirstKey: (pitch) => chords[startChordIndex]?.pitches.includes(pitch) ?? false,
  };
}
