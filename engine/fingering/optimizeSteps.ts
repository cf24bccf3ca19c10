import type { Finger } from '@/types/score';
import type { Task } from '@/types/task';

import { listCandidates } from './candidates';
import { listNoteTerms, type NoteTerm } from './noteTerms';
import { getPairIndex, listChordTerms, listMoveTerms, listShiftTerms, type PairTerm } from './pairTerms';
import type { Step } from './steps';

/** A chord keeps only its cheapest fingerings, so that it takes no longer to search than a single note. */
const MAX_CANDIDATE_COUNT = 5;
/** A path that costs this much more than the best one is dropped. A shift of the hand costs about 40. */
const BEAM_COST_RANGE = 60;

/** The candidate fingerings of a step, and the cost of each one on its own. */
interface Column {
  candidates: Finger[][];
  costs: number[];
}

export function computeStepCosts(
  noteTerms: NoteTerm[],
  chordTerms: PairTerm[],
  candidates: Finger[][],
): number[] {
  return candidates.map((fingers) => {
    let cost = 0;
    for (const { costs, noteIndex } of noteTerms) cost += costs[fingers[noteIndex] - 1];
    for (const term of chordTerms) cost += term.costs[getPairIndex(term, fingers, fingers)];
    return cost;
  });
}

/** The cost of each pair of candidates, at `earlierIndex * later.length + laterIndex`. */
export function computePairCosts(terms: PairTerm[], earlier: Finger[][], later: Finger[][]): number[] {
  const costs = new Array<number>(earlier.length * later.length).fill(0);
  for (const term of terms) {
    const { costs: termCosts, firstIndex, secondIndex, firstStride, secondStride } = term;
    let index = 0;
    for (const firstFingers of earlier) {
      const offset = (firstFingers[firstIndex] - 1) * firstStride - secondStride;
      for (let second = 0; second < later.length; second++) {
        costs[index++] += termCosts[offset + later[second][secondIndex] * secondStride];
      }
    }
  }
  return costs;
}

function createColumn(steps: Step[], stepIndex: number, fixedFingers: Finger[] | undefined): Column {
  if (fixedFingers) return { candidates: [fixedFingers], costs: [0] };
  const step = steps[stepIndex];
  const candidates = listCandidates(step.notes);
  const costs = computeStepCosts(listNoteTerms(steps, stepIndex), listChordTerms(step), candidates);
  if (candidates.length <= MAX_CANDIDATE_COUNT) return { candidates, costs };
  const keptIndexes = costs
    .map((_, index) => index)
    .sort((first, second) => costs[first] - costs[second])
    .slice(0, MAX_CANDIDATE_COUNT);
  return {
    candidates: keptIndexes.map((index) => candidates[index]),
    costs: keptIndexes.map((index) => costs[index]),
  };
}

/** One entry per pair of candidates of a step and the step before it, indexed as in `computePairCosts`. */
interface Layer {
  /** The cost of the cheapest path that ends in the pair. */
  totals: number[];
  /** The entry of the previous layer that this path passes through. */
  sources: number[];
}

function extendLayer(
  { totals }: Layer,
  stepCosts: number[],
  moveCosts: number[],
  shiftCosts: number[],
): Layer {
  const count = stepCosts.length;
  const previousCount = moveCosts.length / count;
  const layer: Layer = {
    totals: new Array<number>(moveCosts.length).fill(Infinity),
    sources: new Array<number>(moveCosts.length).fill(0),
  };
  const maximumTotal = Math.min(...totals) + BEAM_COST_RANGE;
  for (let source = 0; source < totals.length; source++) {
    if (totals[source] > maximumTotal) continue;
    const moveOffset = (source % previousCount) * count;
    const shiftOffset = Math.floor(source / previousCount) * count;
    for (let current = 0; current < count; current++) {
      const entry = moveOffset + current;
      const total =
        totals[source] + moveCosts[entry] + shiftCosts[shiftOffset + current] + stepCosts[current];
      if (total >= layer.totals[entry]) continue;
      layer.totals[entry] = total;
      layer.sources[entry] = source;
    }
  }
  return layer;
}

/**
 * The cheapest fingering of the steps from `startIndex` up to `endIndex`, by second-order Viterbi search.
 * `fixedFingers` is keyed by index into `steps`. It yields after each step.
 */
export function* optimizeSteps(
  steps: Step[],
  startIndex: number,
  endIndex: number,
  fixedFingers: Map<number, Finger[]>,
): Task<Finger[][]> {
  const columns: Column[] = [];
  const layers: Layer[] = [];
  let layer: Layer = { totals: [0], sources: [] };
  for (let stepIndex = startIndex; stepIndex < endIndex; stepIndex++) {
    const column = createColumn(steps, stepIndex, fixedFingers.get(stepIndex));
    const computeCosts = (lag: number, listTerms: typeof listMoveTerms): number[] => {
      const earlier = columns[columns.length - lag];
      if (!earlier) return column.costs.map(() => 0);
      return computePairCosts(
        listTerms(steps[stepIndex - lag], steps[stepIndex]),
        earlier.candidates,
        column.candidates,
      );
    };
    layer = extendLayer(layer, column.costs, computeCosts(1, listMoveTerms), computeCosts(2, listShiftTerms));
    columns.push(column);
    layers.push(layer);
    yield;
  }

  const path: Finger[][] = [];
  let entry = layer.totals.indexOf(Math.min(...layer.totals));
  for (let index = columns.length - 1; index >= 0; index--) {
    const { candidates } = columns[index];
    path.push(candidates[entry % candidates.length]);
    entry = layers[index].sources[entry];
  }
  return path.reverse();
}
