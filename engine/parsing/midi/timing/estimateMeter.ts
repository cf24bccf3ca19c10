import type { ImportTask } from '@/types/importing';
import type { Meter } from '@/types/score';

import type { HandNote, Onset } from '../types';
import { decodeRhythm, POSITIONS_PER_BEAT, type RhythmModel } from './decodeRhythm';
import { createPeriodicityMeasure, type MeasurePeriodicity } from './periodicity';
import { createAccentModel } from './rhythmModels';

const MIN_PULSE_MS = 90;
const MAX_PULSE_MS = 1500;
const PULSE_SEARCH_RATIO = 1.02;
const PULSE_TOLERANCE = 0.12;
const MAX_ANALYZED_ONSET_COUNT = 600;
const TYPICAL_BEAT_MS = 560;
const BEAT_PRIOR_WEIGHT = 0.025;
/** With four notes to a beat slower than this, two beats make a bar. */
const SLOW_BEAT_MS = 600;

const MIN_BEAT_MS = 290;
const MAX_BEAT_MS = 1000;
const PULSES_PER_BEAT = [1, 2, 3, 4, 6];

interface Grouping {
  pulsesPerBeat: number;
  isTriple: boolean;
}

interface MeterEstimate {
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
  const candidates = PULSES_PER_BEAT.flatMap((pulsesPerBeat) =>
    [false, true].map((isTriple) => {
      const grouping = { pulsesPerBeat, isTriple };
      const tempoPenalty =
        BEAT_PRIOR_WEIGHT * Math.log2((grouping.pulsesPerBeat * pulseMs) / TYPICAL_BEAT_MS) ** 2;
      return { grouping, score: scoreGrouping(measurePeriodicity, grouping) - tempoPenalty };
    }),
  );
  return candidates.sort((first, second) => second.score - first.score)[0].grouping;
}

/** Moves the beat one metrical level up or down when it is too fast or too slow to count. */
function chooseCountableBeat(grouping: Grouping, pulseMs: number): Grouping {
  const { pulsesPerBeat, isTriple } = grouping;
  const beatMs = pulsesPerBeat * pulseMs;
  if (beatMs < MIN_BEAT_MS && pulsesPerBeat <= 2)
    return { pulsesPerBeat: pulsesPerBeat * (isTriple ? 3 : 2), isTriple: false };
  if (beatMs <= MAX_BEAT_MS || isTriple || pulsesPerBeat === 1) return grouping;
  const isCompound = pulsesPerBeat % 3 === 0;
  return { pulsesPerBeat: pulsesPerBeat / (isCompound ? 3 : 2), isTriple: isCompound };
}

/** Finds the meter and the tempo of a free recording: it counts pulses, then groups them as the music repeats. */
export function* estimateMeter(onsets: Onset<HandNote>[], accents: number[]): ImportTask<MeterEstimate> {
  const timesMs = onsets.slice(0, MAX_ANALYZED_ONSET_COUNT).map((onset) => onset.timeMs);
  const pulseMs = estimatePulseMs(timesMs);
  const pulseModel = createAccentModel({ beatMs: pulseMs, beatCount: 1, pulsesPerBeat: 1 }, accents);
  const anchors = yield* decodeRhythm(timesMs, pulseModel);
  const measurePeriodicity = createPeriodicityMeasure(
    anchors.map(({ onsetIndex, position }) => ({
      pulse: position / POSITIONS_PER_BEAT,
      onset: onsets[onsetIndex],
      accent: accents[onsetIndex],
    })),
  );

  const { pulsesPerBeat, isTriple } = chooseCountableBeat(
    chooseGrouping(measurePeriodicity, pulseMs),
    pulseMs,
  );
  const beatMs = pulsesPerBeat * pulseMs;
  const isCompound = pulsesPerBeat % 3 === 0;
  const dupleBeatCount = isCompound || (pulsesPerBeat === 4 && beatMs > SLOW_BEAT_MS) ? 2 : 4;
  const beatCount = isTriple ? 3 : dupleBeatCount;
  return {
    meter: isCompound ? { beatCount: 3 * beatCount, beatValue: 8 } : { beatCount, beatValue: 4 },
    model: createAccentModel({ beatMs, beatCount, pulsesPerBeat }, accents),
  };
}
