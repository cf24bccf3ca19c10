import type { Finger } from '@/types/score';

import { listCandidates } from './candidates';
import { listNoteTerms, type NoteTerm } from './noteTerms';
import { getPairIndex, listChordTerms, listMoveTerms, listShiftTerms, type PairTerm } from './pairTerms';
import type { Step } from './steps';

/** A chord keeps only its most comfortable fingerings, so that it costs no more than a single note. */
const MAXIMUM_CANDIDATE_COUNT = 5;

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
    let index = 0;
    for (let first = 0; first < earlier.length; first++) {
      for (let second = 0; second < later.length; second++) {
        costs[index++] += term.costs[getPairIndex(term, earlier[first], later[second])];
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
  if (candidates.length <= MAXIMUM_CANDIDATE_COUNT) return { candidates, costs };
  const keptIndexes = costs
    .map((_, index) => index)
    .sort((first, second) => costs[first] - costs[second])
    .slice(0, MAXIMUM_CANDIDATE_COUNT);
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
  const layer: Layer = { totals: [], sources: [] };
  for (let previous = 0; previous < previousCount; previous++) {
    for (let current = 0; current < count; current++) {
      let bestTotal = Infinity;
      let bestSource = 0;
      for (
        let source = previous, shift = current;
        source < totals.length;
        source += previousCount, shift += count
      ) {
        const total = totals[source] + shiftCosts[shift];
        if (total < bestTotal) {
          bestTotal = total;
          bestSource = source;
        }
      }
      layer.totals.push(bestTotal + moveCosts[previous * count + current] + stepCosts[current]);
      layer.sources.push(bestSource);
    }
  }
  return layer;
}

/**
 * The cheapest fingering of the steps from `startIndex` up to `endIndex`, by second-order Viterbi search.
 * `fixedFingers` is keyed by index into `steps`.
 */
export function optimizeSteps(
  steps: Step[],
  startIndex: number,
  endIndex: number,
  fixedFingers: Map<number, Finger[]>,
): Finger[][] {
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
