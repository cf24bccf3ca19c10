import { findLowerBound } from '@/engine/math/search';

import { COSTS } from './costs';
import { createHypothesis, type Hypothesis, startChord, type TimedKey } from './hypothesis';
import type { ScoreIndex } from './scoreIndex';

/** How many occurrences of a pitch are tried on each side. It bounds the cost of a key in a long piece. */
const EARLIER_OCCURRENCE_COUNT = 300;
const LATER_OCCURRENCE_COUNT = 20;
const MAX_JUMP_COUNT = 16;
const PAUSE_MS = 700;

function computeJumpCost(
  { chords }: ScoreIndex,
  source: Hypothesis,
  chordIndex: number,
  key: TimedKey,
): number {
  const isAfterPause = source.chordTimeMs === undefined || key.timeMs - source.chordTimeMs >= PAUSE_MS;
  const distance = chordIndex === 0 ? 0 : chordIndex - source.chordIndex;
  return (
    COSTS.jump +
    COSTS.jumpDistance * Math.log(1 + Math.abs(distance)) +
    (chords[chordIndex].isBarStart ? 0 : COSTS.jumpInsideBar) +
    (distance > 0 ? COSTS.jumpForward : 0) +
    (isAfterPause ? 0 : COSTS.jumpWithoutPause)
  );
}

/** The likeliest hypotheses in which the player left `source` and played `key` elsewhere, and `nextPitch` fits there too. */
export function listJumps(
  index: ScoreIndex,
  source: Hypothesis,
  key: TimedKey,
  nextPitch: number,
): Hypothesis[] {
  const { chords, chordIndexesByPitch } = index;
  const occurrences = chordIndexesByPitch.get(key.pitch) ?? [];
  const currentIndex = findLowerBound(occurrences, source.chordIndex, (chordIndex) => chordIndex);
  const firstIndex = Math.max(0, currentIndex - EARLIER_OCCURRENCE_COUNT);
  const chordIndexes = occurrences.slice(firstIndex, currentIndex + LATER_OCCURRENCE_COUNT);
  // The first occurrence is always tried, so that a restart from the beginning is found.
  if (firstIndex > 0) chordIndexes.push(occurrences[0]);
  const hasNextPitch = (chordIndex: number): boolean => chords[chordIndex]?.pitches.includes(nextPitch);
  return chordIndexes
    .filter(
      (chordIndex) => hasNextPitch(chordIndex + 1) || (nextPitch !== key.pitch && hasNextPitch(chordIndex)),
    )
    .map((chordIndex) => ({
      chordIndex,
      cost: source.cost + computeJumpCost(index, source, chordIndex, key),
    }))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_JUMP_COUNT)
    .map(({ chordIndex, cost }) =>
      startChord(index, createHypothesis(chordIndex, cost, source.tempoRatio), key, chordIndex),
    );
}
