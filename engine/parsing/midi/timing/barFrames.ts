import { roundToMultiple } from '@/engine/math/rounding';
import { getMeterTicks, TICKS_PER_WHOLE } from '@/engine/score/ticks';
import type { Meter } from '@/types/score';

import { checkLimit } from '../../limits';
import type { BarFrame, MeterEvent } from '../types';

const SHORTEST_BAR_TICKS = TICKS_PER_WHOLE / 32;
/** The bar in which the last note is released, and the one after it, may both stay empty. */
const MAX_TRAILING_EMPTY_BAR_COUNT = 2;

/** The meter of a bar that a meter event cuts short. */
function getShortenedMeter(durationTicks: number, meter: Meter): Meter {
  let { beatValue } = meter;
  while (durationTicks % (TICKS_PER_WHOLE / beatValue) !== 0) beatValue *= 2;
  return { beatCount: durationTicks / (TICKS_PER_WHOLE / beatValue), beatValue };
}

/** Joins the two short bars that a notation program writes where a repeat sign divides a bar. */
function appendFrame(frames: BarFrame[], frame: BarFrame): void {
  const [fullFrame, shortFrame] = frames.slice(-2);
  if (shortFrame && frame.endTick - shortFrame.startTick === getMeterTicks(fullFrame.meter)) {
    frames[frames.length - 1] = { ...frame, startTick: shortFrame.startTick, meter: fullFrame.meter };
  } else {
    frames.push(frame);
  }
}

/**
 * Divides the ticks from 0 to `endTick` into bars, with one more for a note that is quantised forwards.
 * The first of `meters` is at tick 0.
 */
export function createBarFrames(meters: MeterEvent[], endTick: number): BarFrame[] {
  const frames: BarFrame[] = [];
  const getEventTick = (index: number): number =>
    roundToMultiple(meters[index]?.tick ?? Infinity, SHORTEST_BAR_TICKS);
  let meterIndex = 0;
  let startTick = 0;
  while (frames.length === 0 || frames[frames.length - 1].startTick < endTick + 1) {
    checkLimit('barCount', frames.length - MAX_TRAILING_EMPTY_BAR_COUNT);
    while (getEventTick(meterIndex + 1) <= startTick) meterIndex++;
    const { meter } = meters[meterIndex];
    const fullTicks = getMeterTicks(meter);
    const durationTicks = Math.min(fullTicks, getEventTick(meterIndex + 1) - startTick);
    appendFrame(frames, {
      startTick,
      endTick: startTick + durationTicks,
      meter: durationTicks === fullTicks ? meter : getShortenedMeter(durationTicks, meter),
    });
    startTick += durationTicks;
  }
  return frames;
}
