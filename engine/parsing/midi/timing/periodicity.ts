import { computeMean } from '@/engine/math/statistics';
import type { Hand } from '@/types/score';

import type { HandNote, Onset } from '../types';
import { standardizeValues } from './accents';

/** The opening of a piece is enough to find its meter, and bounds the work on a long one. */
const MAX_PULSE_COUNT = 1024;

export interface PulseOnset {
  /** The number of pulses since the first onset. An onset between two pulses has a fraction. */
  pulse: number;
  onset: Onset<HandNote>;
  accent: number;
}

/** Scores from -1 to 1 how strongly the music repeats after each of `lags` pulses, on average. */
export type MeasurePeriodicity = (lags: number[]) => number;

/** For each pulse: whether the hand plays, and whether its line rises or falls. */
function getHandSeries(pulseOnsets: PulseOnset[], hand: Hand, pulseCount: number): number[][] {
  const strikes = new Array<number>(pulseCount).fill(0);
  const directions = new Array<number>(pulseCount).fill(0);
  let previousPitch: number | undefined;
  for (const { pulse, onset } of pulseOnsets) {
    const notes = onset.notes.filter((note) => note.hand === hand);
    if (notes.length === 0) continue;
    const { pitch } = notes[hand === 'L' ? 0 : notes.length - 1];
    strikes[Math.floor(pulse)]++;
    if (Number.isInteger(pulse)) directions[pulse] = Math.sign(pitch - (previousPitch ?? pitch));
    previousPitch = pitch;
  }
  return [strikes, directions];
}

function computeAutocorrelation(series: number[], lag: number): number {
  let sum = 0;
  for (let index = lag; index < series.length; index++) sum += series[index] * series[index - lag];
  return sum / series.length;
}

export function createPeriodicityMeasure(allPulseOnsets: PulseOnset[]): MeasurePeriodicity {
  const pulseOnsets = allPulseOnsets.filter(({ pulse }) => pulse < MAX_PULSE_COUNT);
  const pulseCount = Math.floor(pulseOnsets[pulseOnsets.length - 1].pulse) + 1;
  const accents = new Array<number>(pulseCount).fill(-1);
  for (const { pulse, accent } of pulseOnsets) if (Number.isInteger(pulse)) accents[pulse] = accent;
  const allSeries = [
    accents,
    ...getHandSeries(pulseOnsets, 'L', pulseCount),
    ...getHandSeries(pulseOnsets, 'R', pulseCount),
  ].map(standardizeValues);
  return (lags) =>
    computeMean(lags.flatMap((lag) => allSeries.map((series) => computeAutocorrelation(series, lag))));
}
