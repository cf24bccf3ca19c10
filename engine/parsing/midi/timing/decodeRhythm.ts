import { clampValue } from '@/engine/math/statistics';
import type { ImportTask } from '@/types/importing';

/** A position counts twelfths of a beat from the first bar line. */
export const POSITIONS_PER_BEAT = 12;

const BEAM_WIDTH = 16;
const BEAM_MARGIN = 9;
const ONSETS_PER_SLICE = 32;
/** The timing error of an interval has a part in proportion to it and a fixed part. Players hesitate more than they rush. */
const RELATIVE_DEVIATIONS = { early: 0.13, late: 0.2 };
const FIXED_DEVIATION_MS = 22;
/** The deviation of the logarithm of the local tempo from that of the whole section. */
const TEMPO_DEVIATION = 0.25;
const TEMPO_GAIN_PER_BEAT = 0.25;
const MAX_TEMPO_ERROR = 0.3;
const MAX_STRETCH = 2;
const COSTS = { ornament: 2.5, tiedOverBeat: 1.3, mixedDivision: 3, pickup: 1 };
/** An onset this near to another may be an ornament, which has no position of its own. */
const ORNAMENT_INTERVAL_MS = 110;
const MAX_ORNAMENT_INTERVAL_MS = 2 * ORNAMENT_INTERVAL_MS;

export interface RhythmModel {
  beatMs: number;
  beatCount: number;
  /** The cost of an onset at `phase`, its position within the bar. `Infinity` where none is written. */
  getOnsetCost(onsetIndex: number, phase: number): number;
}

/** An onset with a known position. */
export interface Anchor {
  onsetIndex: number;
  timeMs: number;
  position: number;
}

interface Path extends Anchor {
  cost: number;
  beatMs: number;
  previous?: Path;
}

/** The negative log-likelihood of Student's t-distribution, whose tails allow a fermata. */
function getTimingCost(logRatio: number, intervalMs: number): number {
  const relativeDeviation = logRatio < 0 ? RELATIVE_DEVIATIONS.early : RELATIVE_DEVIATIONS.late;
  const variance = relativeDeviation ** 2 + (FIXED_DEVIATION_MS / intervalMs) ** 2;
  return 2.5 * Math.log(1 + logRatio ** 2 / (4 * variance));
}

function getStepCost(startPosition: number, endPosition: number): number {
  const startPhase = startPosition % POSITIONS_PER_BEAT;
  const endPhase = endPosition % POSITIONS_PER_BEAT;
  if (startPhase + endPosition - startPosition > POSITIONS_PER_BEAT) {
    return COSTS.tiedOverBeat * (Math.sign(startPhase) + Math.sign(endPhase));
  }
  const isDuple = startPhase % 3 === 0 && endPhase % 3 === 0;
  const isTriple = startPhase % 2 === 0 && endPhase % 2 === 0;
  return isDuple || isTriple ? 0 : COSTS.mixedDivision;
}

/** Keeps only the lowest-cost path to each position in the bar. */
function extendPaths(paths: Path[], model: RhythmModel, onsetIndex: number, timeMs: number): Path[] {
  const barLength = POSITIONS_PER_BEAT * model.beatCount;
  const pathsByPhase: Path[] = [];
  const onsetCosts: number[] = [];
  let lowestCost = Infinity;
  for (const path of paths) {
    const intervalMs = timeMs - path.timeMs;
    const playedStep = (intervalMs / path.beatMs) * POSITIONS_PER_BEAT;
    const minStep = Math.ceil(Math.max(playedStep / MAX_STRETCH, playedStep - barLength));
    const maxStep = Math.min(playedStep * MAX_STRETCH, playedStep + barLength / 2);
    const tempoCost = (Math.log(path.beatMs / model.beatMs) / TEMPO_DEVIATION) ** 2 / 2;
    const beatFraction = Math.min(1, playedStep / POSITIONS_PER_BEAT);
    for (let step = minStep; step <= maxStep; step++) {
      const position = path.position + step;
      const phase = position % barLength;
      const priorCost =
        path.cost + tempoCost * beatFraction + (onsetCosts[phase] ??= model.getOnsetCost(onsetIndex, phase));
      const costLimit = Math.min(lowestCost + BEAM_MARGIN, pathsByPhase[phase]?.cost ?? Infinity);
      if (priorCost >= costLimit) continue;
      const logRatio = Math.log(playedStep / step);
      const cost = priorCost + getStepCost(path.position, position) + getTimingCost(logRatio, intervalMs);
      if (cost >= costLimit) continue;
      lowestCost = Math.min(lowestCost, cost);
      const beatMs =
        path.beatMs *
        Math.exp(
          TEMPO_GAIN_PER_BEAT * beatFraction * clampValue(logRatio, -MAX_TEMPO_ERROR, MAX_TEMPO_ERROR),
        );
      pathsByPhase[phase] = { onsetIndex, timeMs, position, cost, beatMs, previous: path };
    }
  }
  return pathsByPhase.filter(Boolean);
}

/** Finds the most likely written position of each onset, following the player's tempo, by a beam search. */
export function* decodeRhythm(timesMs: number[], model: RhythmModel): ImportTask<Anchor[]> {
  let paths = Array.from({ length: POSITIONS_PER_BEAT * model.beatCount }, (_, position): Path => {
    const cost = model.getOnsetCost(0, position) + COSTS.pickup * Math.sign(position);
    return { onsetIndex: 0, timeMs: timesMs[0], position, cost, beatMs: model.beatMs };
  }).filter((path) => path.cost < Infinity);

  for (let index = 1; index < timesMs.length; index++) {
    const timeMs = timesMs[index];
    const nearestMs = Math.min(timeMs - timesMs[index - 1], (timesMs[index + 1] ?? Infinity) - timeMs);
    const skipCost = COSTS.ornament * Math.max(1, nearestMs / ORNAMENT_INTERVAL_MS) ** 2;
    const skippingPaths = (nearestMs < MAX_ORNAMENT_INTERVAL_MS ? paths : paths.slice(0, 1)).map((path) => ({
      ...path,
      cost: path.cost + skipCost,
    }));
    const candidates = extendPaths(paths, model, index, timeMs)
      .concat(skippingPaths)
      .sort((first, second) => first.cost - second.cost);
    paths = candidates.slice(0, BEAM_WIDTH).filter((path) => path.cost <= candidates[0].cost + BEAM_MARGIN);
    if (index % ONSETS_PER_SLICE === 0) yield index / timesMs.length;
  }

  const anchors: Anchor[] = [];
  for (let path: Path | undefined = paths[0]; path; path = path.previous) anchors.push(path);
  return anchors.reverse();
}
