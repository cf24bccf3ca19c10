import { createFollower } from '@/engine/following/createFollower';
import type { Random } from '@/engine/math/random';
import { BOTH_HANDS } from '@/engine/score/hands';
import { PIANO_RANGE } from '@/engine/theory/pitch';

import type { Performance } from '../inspect/performanceFiles';
import type { PerformanceTimeline } from '../inspect/performanceTimeline';

const KEY_COUNT_AFTER_JUMP = 40;
/** The follower has recovered from the first of this many consecutive keys that are matched in their bar. */
const CONFIRMING_KEY_COUNT = 3;

export interface Jump {
  /** Bars from the one that is left to the one that is played instead: negative for a restart. */
  barOffset: number;
  pauseMs: number;
}

/**
 * Cuts a recorded performance at a random bar line and continues it elsewhere. Returns the number of keys
 * before the follower recovers. A bar with the same notes counts as the right one, since no
 * follower can tell them apart.
 */
export function measureRecovery(
  performance: Performance,
  timeline: PerformanceTimeline,
  { barOffset, pauseMs }: Jump,
  random: Random,
): number {
  const barIndexesById = new Map(performance.scoreNotes.map(({ id, bar }) => [id, bar - 1]));
  const keys = performance.events
    .filter((event) => event.type === 'noteOn')
    .map(({ timeMs, pitch, scoreNoteId }) => ({
      timeMs,
      pitch,
      barIndex: barIndexesById.get(scoreNoteId ?? ''),
    }));
  const findBarStart = (barIndex: number): number =>
    keys.findIndex((key) => (key.barIndex ?? -1) >= barIndex);
  const cutBarIndex =
    Math.max(1, -barOffset) + Math.floor(random() * (timeline.bars.length - Math.abs(barOffset) - 4));
  const [cutIndex, resumeIndex] = [findBarStart(cutBarIndex), findBarStart(cutBarIndex + barOffset)];
  const shiftMs = keys[cutIndex].timeMs + pauseMs - keys[resumeIndex].timeMs;

  const follower = createFollower({ timeline, hands: BOTH_HANDS, pitchRange: PIANO_RANGE });
  keys.slice(0, cutIndex).forEach(follower.addKey);
  const getBarContent = (barIndex: number): string =>
    timeline.notes.flatMap((note) => (note.barIndex === barIndex ? `${note.tick} ${note.pitch}` : [])).join();
  const results = keys
    .slice(resumeIndex, resumeIndex + KEY_COUNT_AFTER_JUMP)
    .map(({ timeMs, pitch, barIndex }) => {
      const { kind, noteIndex } = follower.addKey({ timeMs: timeMs + shiftMs, pitch });
      if (barIndex === undefined) return true;
      return (
        kind !== 'wrong' && getBarContent(timeline.notes[noteIndex].barIndex) === getBarContent(barIndex)
      );
    });
  const foundIndex = results.findIndex((_, index) =>
    results.slice(index, index + CONFIRMING_KEY_COUNT).every(Boolean),
  );
  return foundIndex < 0 ? KEY_COUNT_AFTER_JUMP : foundIndex;
}
