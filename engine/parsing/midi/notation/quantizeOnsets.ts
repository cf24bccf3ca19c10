import { getBeatDurations } from '@/engine/score/meter';
import { convertTicksToMs, TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { ImportTask } from '@/types/importing';

import { groupOnsets } from '../onsets';
import type { BarFrame, TimedNote, TupletSpan } from '../types';
import { divideBeat } from './divideBeat';
import { attachGraceNotes, mergeOnsets, type OrnamentedOnset } from './graceNotes';

/** The expected timing error of an onset. */
const EXACT_TOLERANCE_MS = 12;
const PERFORMED_TOLERANCE_MS = 35;
const MAX_TOLERANCE_TICKS = TICKS_PER_QUARTER / 12;
const BARS_PER_SLICE = 4;

export interface QuantizedOnsets {
  /** Each has its own `tick`, in ascending order. */
  onsets: OrnamentedOnset[];
  tuplets: TupletSpan[];
}

function appendOnset(onsets: OrnamentedOnset[], onset: OrnamentedOnset): void {
  const previous = onsets[onsets.length - 1];
  if (previous?.tick === onset.tick) onsets[onsets.length - 1] = mergeOnsets(previous, onset);
  else onsets.push(onset);
}

/** Moves the onsets of one hand to written positions. `quarterBpms` has the tempo of each frame. */
export function* quantizeOnsets(
  notes: TimedNote[],
  frames: BarFrame[],
  quarterBpms: number[],
  isPerformed: boolean,
): ImportTask<QuantizedOnsets> {
  const chordOnsets = groupOnsets(notes);
  yield 0;
  const playedOnsets = attachGraceNotes(chordOnsets, isPerformed).sort(
    (first, second) => first.tick - second.tick,
  );
  yield 0;
  const toleranceMs = isPerformed ? PERFORMED_TOLERANCE_MS : EXACT_TOLERANCE_MS;
  const result: QuantizedOnsets = { onsets: [], tuplets: [] };
  let onsetIndex = 0;
  for (const [barIndex, frame] of frames.entries()) {
    const toleranceTicks = Math.min(
      MAX_TOLERANCE_TICKS,
      toleranceMs / convertTicksToMs(1, quarterBpms[barIndex]),
    );
    let beatTick = frame.startTick;
    for (const beatTicks of getBeatDurations(frame.meter)) {
      const firstIndex = onsetIndex;
      while (playedOnsets[onsetIndex]?.tick < beatTick + beatTicks) onsetIndex++;
      const beatOnsets = playedOnsets.slice(firstIndex, onsetIndex);
      const playedTicks = beatOnsets.map((onset) => onset.tick);
      const { ticks, tuplets } = divideBeat(beatTick, beatTicks, playedTicks, toleranceTicks);
      beatOnsets.forEach((onset, index) => appendOnset(result.onsets, { ...onset, tick: ticks[index] }));
      result.tuplets.push(...tuplets);
      beatTick += beatTicks;
    }
    if (barIndex % BARS_PER_SLICE === 0) yield barIndex / frames.length;
  }
  return result;
}
