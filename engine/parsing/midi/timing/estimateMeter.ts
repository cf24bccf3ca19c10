import type { ImportTask } from '@/types/importing';
import type { Meter } from '@/types/score';

import type { HandNote, Onset } from '../types';
import { decodeRhythm, POSITIONS_PER_BEAT, type RhythmModel } from './decodeRhythm';
import { createPeriodicityMeasure, type MeasurePeriodicity } from './periodicity';

const MIN_PULSE_MS = 90;
const MAX_PULSE_MS = 1500;
const PULSE_SEARCH_RATIO = 1.02;
const PULSE_TOLERANCE = 0.12;
const MAX_ANALYSED_ONSET_COUNT = 600;
const TYPICAL_BEAT_MS = 560;
const BEAT_PRIOR_WEIGHT = 0.06;
/** With four notes to a beat slower than this, two beats make a bar. */
const SLOW_BEAT_MS = 600;

const X = Infinity;
/** Position costs by the number of pulses in a beat. Divisions finer than the pulse are less likely. */
const POSITION_COSTS: Record<number, number[]> = {
  1: [0, X, 4, 2.8, 2.4, X, 1.2, X, 2.4, 2.4, 4, X],
  2: [0, X, 3.2, 1.8, 2.2, X, 0.3, X, 2.2, 1.5, 3.2, X],
  3: [0, X, 2, 4, 0.3, X, 1.8, X, 0.3, 3, 1.8, X],
  4: [0, X, 2.6, 0.4, 2.4, X, 0.2, X, 2.4, 0.4, 2.6, X],
  6: [0, X, 0.4, X, 0.2, X, 0.4, X, 0.2, X, 0.4, X],
};
const BEAT_STRENGTHS: Record<number, number[]> = { 2: [1, 0.55], 3: [1, 0.35, 0.35], 4: [1, 0.4, 0.7, 0.4] };

interface Grouping {
  pulsesPerBeat: number;
  isTriple: boolean;
}

export interface MeterEstimate {
  meter: Meter;
  model: RhythmModel;
}

/** The most common interval between onsets. */
function estimatePulseMs(timesMs: number[]): number {
  const logIntervals = timesMs.slice(1).map((timeMs, index) => Math.log(timeMs - timesMs[index]));
  let best = { pulseMs: TYPICAL_BEAT_MS, density: 0 };
  for (let pulseMs = MIN_PULSE_MS; pulseMs <= MAX_PULSE_MS; pulseMs *= PULSE_SEARCH_RATIO) {
    const logPulse = Math.log(pulseMs);
    let density = 0;
    for (const logInterval of logIntervals)
      density += Math.max(0, PULSE_TOLERANCE ** 2 - (logInterval - logPulse) ** 2);
    if (density > best.density) best = { pulseMs, density };
  }
  return best.pulseMs;
}

/** Scores repetition at the beat and at one, two and four groups of beats. */
function scoreGrouping(
  measurePeriodicity: MeasurePeriodicity,
  { pulsesPerBeat, isTriple }: Grouping,
): number {
  const beatCounts = isTriple ? [1, 3, 6, 12] : [1, 2, 4, 8];
  const lags = beatCounts.map((beatCount) => beatCount * pulsesPerBeat);
  // Six pulses to a beat are three pairs. Without this lag, pairs of triplets would score as well.
  return measurePeriodicity(pulsesPerBeat === 6 ? [2, ...lags] : lags);
}

function chooseGrouping(measurePeriodicity: MeasurePeriodicity, pulseMs: number): Grouping {
  const candidates = Object.keys(POSITION_COSTS).flatMap((key) =>
    [false, true].map((isTriple) => {
      const grouping = { pulsesPerBeat: Number(key), isTriple };
      const tempoPenalty =
        BEAT_PRIOR_WEIGHT * Math.log2((grouping.pulsesPerBeat * pulseMs) / TYPICAL_BEAT_MS) ** 2;
      return { grouping, score: scoreGrouping(measurePeriodicity, grouping) - tempoPenalty };
    }),
  );
  return candidates.sort((first, second) => second.score - first.score)[0].grouping;
}

/** Finds the meter and the tempo of a free recording: it counts pulses, then groups them as the music repeats. */
export function* estimateMeter(onsets: Onset<HandNote>[], accents: number[]): ImportTask<MeterEstimate> {
  const timesMs = onsets.slice(0, MAX_ANALYSED_ONSET_COUNT).map((onset) => onset.timeMs);
  const pulseMs = estimatePulseMs(timesMs);
  const pulseModel = { beatMs: pulseMs, beatStrengths: [0], positionCosts: POSITION_COSTS[1] };
  const anchors = yield* decodeRhythm(timesMs, accents, pulseModel);
  const measurePeriodicity = createPeriodicityMeasure(
    anchors.map(({ onsetIndex, position }) => ({
      pulse: position / POSITIONS_PER_BEAT,
      onset: onsets[onsetIndex],
      accent: accents[onsetIndex],
    })),
  );

  const { pulsesPerBeat, isTriple } = chooseGrouping(measurePeriodicity, pulseMs);
  const beatMs = pulsesPerBeat * pulseMs;
  const isCompound = pulsesPerBeat % 3 === 0;
  const dupleBeatCount = isCompound || (pulsesPerBeat === 4 && beatMs > SLOW_BEAT_MS) ? 2 : 4;
  const beatCount = isTriple ? 3 : dupleBeatCount;
  return {
    meter: isCompound ? { beatCount: 3 * beatCount, beatValue: 8 } : { beatCount, beatValue: 4 },
    model: { beatMs, beatStrengths: BEAT_STRENGTHS[beatCount], positionCosts: POSITION_COSTS[pulsesPerBeat] },
  };
}
