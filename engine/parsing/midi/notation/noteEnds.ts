import { roundToMultiple } from '@/engine/math/rounding';
import { findLowerBound } from '@/engine/math/search';
import { getBeatDurations } from '@/engine/score/meter';
import { TICKS_PER_EIGHTH, TICKS_PER_QUARTER } from '@/engine/score/ticks';

import type { BarFrame, TimedNote } from '../types';
import type { QuantizedOnsets } from './quantizeOnsets';
import { findEnclosingTuplet } from './tuplets';

const MIN_LONG_NOTE_TICKS = 0.8 * TICKS_PER_QUARTER;
const MAX_LENGTH_ERROR = 0.06;

/**
 * `overlapFraction` is how far into the next interval a note may ring and still end before it, and `gapFraction`
 * is how much of the time to the next onset may be silent without a rest.
 */
const EXACT_ARTICULATION = { overlapFraction: 0.3, gapFraction: 0.2 };
const PERFORMED_ARTICULATION = { overlapFraction: 0.5, gapFraction: 0.45 };
/** A played note that outlasts the next onset by less than this is legato, not a second voice. */
const MIN_PERFORMED_HOLD_TICKS = TICKS_PER_QUARTER;

/** The written end of `note`, which belongs to the onset at `onsetIndex`. */
export type FindEndTick = (note: TimedNote, onsetIndex: number) => number;

/** The ticks at which a note may end: the hand's onsets and the beats, divided into `stepTicks` if possible. */
function listEndTicks({ onsets, tuplets }: QuantizedOnsets, frames: BarFrame[], stepTicks: number): number[] {
  const ticks = onsets.map((onset) => onset.tick);
  for (const frame of frames) {
    let tick = frame.startTick;
    for (const beatTicks of getBeatDurations(frame.meter)) {
      const stepCount = beatTicks % stepTicks === 0 ? beatTicks / stepTicks : 1;
      for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
        tick += beatTicks / stepCount;
        if (!findEnclosingTuplet(tuplets, tick)) ticks.push(tick);
      }
    }
  }
  return [...new Set(ticks)].sort((first, second) => first - second);
}

/** Notes last until the next onset or the end of a beat, so detached playing does not become short rests. */
export function createEndTickFinder(
  quantized: QuantizedOnsets,
  frames: BarFrame[],
  isPerformed: boolean,
): FindEndTick {
  const { overlapFraction, gapFraction } = isPerformed ? PERFORMED_ARTICULATION : EXACT_ARTICULATION;
  const beatEndTicks = listEndTicks(quantized, frames, TICKS_PER_QUARTER);
  const eighthEndTicks = new Set(isPerformed ? [] : listEndTicks(quantized, frames, TICKS_PER_EIGHTH));

  const getBarEndTick = (tick: number): number =>
    frames[findLowerBound(frames, tick, (frame) => frame.endTick)].endTick;

  return (note, onsetIndex) => {
    const startTick = quantized.onsets[onsetIndex].tick;
    const nextTick =
      quantized.onsets[onsetIndex + 1]?.tick ?? getBarEndTick(Math.max(note.endTick, startTick + 1));
    const gapTicks = nextTick - note.endTick;
    const isLegato =
      gapTicks >= 0
        ? gapTicks < gapFraction * (nextTick - startTick)
        : isPerformed && -gapTicks < MIN_PERFORMED_HOLD_TICKS;
    if (isLegato) return nextTick;

    // A long note that fills its value to the eighth, such as a dotted quarter before a rest, is as written.
    const lengthTicks = note.endTick - startTick;
    const eighthTick = roundToMultiple(note.endTick, TICKS_PER_EIGHTH);
    const isFullLength =
      lengthTicks >= MIN_LONG_NOTE_TICKS &&
      Math.abs(eighthTick - note.endTick) < MAX_LENGTH_ERROR * lengthTicks;
    if (isFullLength && eighthEndTicks.has(eighthTick)) return eighthTick;

    const laterIndex = findLowerBound(beatEndTicks, Math.max(note.endTick, startTick + 1), (tick) => tick);
    const [earlierTick, laterTick] = [beatEndTicks[laterIndex - 1], beatEndTicks[laterIndex]];
    const isOverlap =
      earlierTick > startTick && note.endTick - earlierTick < overlapFraction * (laterTick - earlierTick);
    return isOverlap ? earlierTick : laterTick;
  };
}
