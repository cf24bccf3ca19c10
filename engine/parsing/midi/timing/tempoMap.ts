import { findLowerBound } from '@/engine/math/search';
import { convertTicksToMs } from '@/engine/score/ticks';

import type { MidiNote, TempoEvent, TimedNote } from '../types';

/** The tempo of a MIDI file until its first tempo event. */
export const DEFAULT_QUARTER_BPM = 120;

export type ConvertTickToMs = (tick: number) => number;

export function createTickConverter(tempos: TempoEvent[]): ConvertTickToMs {
  const segments = [{ tick: 0, quarterBpm: DEFAULT_QUARTER_BPM, timeMs: 0 }];
  const getTimeMs = (segment: (typeof segments)[number], tick: number): number =>
    segment.timeMs + convertTicksToMs(tick - segment.tick, segment.quarterBpm);
  for (const { tick, quarterBpm } of tempos) {
    segments.push({ tick, quarterBpm, timeMs: getTimeMs(segments[segments.length - 1], tick) });
  }
  return (tick) => {
    const nextIndex = findLowerBound(segments, tick, (segment) => segment.tick);
    return getTimeMs(segments[Math.max(0, nextIndex - 1)], tick);
  };
}

export function addNoteTimes(
  { pitch, velocity, startTick, endTick }: MidiNote,
  convertTickToMs: ConvertTickToMs,
): TimedNote {
  return {
    pitch,
    velocity,
    startTick,
    endTick,
    startMs: convertTickToMs(startTick),
    endMs: convertTickToMs(endTick),
  };
}
