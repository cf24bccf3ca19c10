import { FINGERS, listCandidates } from '@/engine/fingering/candidates';
import { listNoteTerms, type NoteTerm } from '@/engine/fingering/noteTerms';
import { computePairCosts, computeStepCosts } from '@/engine/fingering/optimizeSteps';
import {
  getPairIndex,
  listChordTerms,
  listMoveTerms,
  listShiftTerms,
  type PairTerm,
} from '@/engine/fingering/pairTerms';
import type { Step } from '@/engine/fingering/steps';
import { computeSum } from '@/engine/math/statistics';
import type { Finger } from '@/types/score';

import { computeEffort } from './priorWeights';

/** The weight of a candidate that contradicts a written finger, which may be a misprint. */
const CONTRADICTION_WEIGHT = 0.003;
const OMISSION_COST = 0.15;
const NO_STEP: Finger[][] = [[]];

export interface TrainingStep {
  candidates: Finger[][];
  /** For each candidate, 1 if it has the written fingers. */
  labelWeights: number[];
  /** For each pair of candidates, the likelihood of leaving this step without a written finger. */
  omissionWeights?: number[];
  noteTerms: NoteTerm[];
  chordTerms: PairTerm[];
  moveTerms: PairTerm[];
  shiftTerms: PairTerm[];
}

export type AddGradient = (row: number[], column: number, amount: number) => void;

function listUnwrittenCandidates({ notes }: Step): Finger[][] {
  return listCandidates(notes.map((note) => ({ ...note, writtenFinger: undefined })));
}

/** Editors write a finger where the hand moves, so a note without one probably follows in position. */
function computeOmissionWeights(previousStep: Step, step: Step): number[] | undefined {
  if (previousStep.notes.length > 1 || step.notes.length > 1 || step.notes[0].writtenFinger) return undefined;
  const distance = step.notes[0].position - previousStep.notes[0].position;
  return FINGERS.flatMap((previous) =>
    FINGERS.map((finger) => {
      const effort =
        distance < 0 ? computeEffort(finger, previous, -distance) : computeEffort(previous, finger, distance);
      return Math.exp(-OMISSION_COST * Math.min(effort, 1));
    }),
  );
}

/** The steps from `startIndex` up to `endIndex` as one training sequence. */
export function createSequence(steps: Step[], startIndex: number, endIndex: number): TrainingStep[] {
  return steps.slice(startIndex, endIndex).map((step, offset) => {
    const index = startIndex + offset;
    const candidates = listUnwrittenCandidates(step);
    return {
      candidates,
      labelWeights: candidates.map((fingers) =>
        step.notes.every(
          ({ writtenFinger }, noteIndex) => !writtenFinger || writtenFinger === fingers[noteIndex],
        )
          ? 1
          : CONTRADICTION_WEIGHT,
      ),
      omissionWeights: offset >= 1 ? computeOmissionWeights(steps[index - 1], step) : undefined,
      noteTerms: listNoteTerms(steps, index),
      chordTerms: listChordTerms(step),
      moveTerms: offset >= 1 ? listMoveTerms(steps[index - 1], step) : [],
      shiftTerms: offset >= 2 ? listShiftTerms(steps[index - 2], step) : [],
    };
  });
}

function normalizeValues(values: number[]): number[] {
  const sum = computeSum(values);
  return values.map((value) => value / sum);
}

function addPairGradient(
  terms: PairTerm[],
  earlier: Finger[][],
  later: Finger[][],
  amounts: number[],
  addGradient: AddGradient,
): void {
  for (const term of terms) {
    amounts.forEach((amount, index) =>
      addGradient(
        term.costs,
        getPairIndex(term, earlier[Math.floor(index / later.length)], later[index % later.length]),
        amount,
      ),
    );
  }
}

/** Adds `scale` times the expected use of each cost, by the forward-backward algorithm. */
function addExpectedCounts(
  sequence: TrainingStep[],
  isLabeled: boolean,
  scale: number,
  addGradient: AddGradient,
): void {
  const getCandidates = (index: number): Finger[][] => sequence[index]?.candidates ?? NO_STEP;
  const convertToFactors = (costs: number[]): number[] => costs.map((cost) => Math.exp(-cost));
  const factors = sequence.map(
    ({ candidates, labelWeights, omissionWeights, noteTerms, chordTerms, moveTerms, shiftTerms }, index) => {
      const stepFactors = convertToFactors(computeStepCosts(noteTerms, chordTerms, candidates));
      const move = convertToFactors(computePairCosts(moveTerms, getCandidates(index - 1), candidates)).map(
        (factor, pair) => {
          const current = pair % candidates.length;
          return (
            factor *
            stepFactors[current] *
            (isLabeled ? labelWeights[current] * (omissionWeights?.[pair] ?? 1) : 1)
          );
        },
      );
      return {
        move,
        shift: convertToFactors(computePairCosts(shiftTerms, getCandidates(index - 2), candidates)),
      };
    },
  );

  /** Visits each triple of candidates as its pairs: the first two, the last two and the outer two. */
  function visitTriples(
    index: number,
    visit: (source: number, move: number, shift: number, factor: number) => void,
  ): void {
    const [firstCount, secondCount, count] = [2, 1, 0].map((lag) => getCandidates(index - lag).length);
    for (let source = 0; source < firstCount * secondCount; source++) {
      for (let current = 0; current < count; current++) {
        const move = (source % secondCount) * count + current;
        const shift = Math.floor(source / secondCount) * count + current;
        visit(source, move, shift, factors[index].move[move] * factors[index].shift[shift]);
      }
    }
  }

  const forward = [[1]];
  factors.forEach((factor, index) => {
    const values = factor.move.map(() => 0);
    visitTriples(index, (source, move, _, weight) => (values[move] += forward[index][source] * weight));
    forward.push(normalizeValues(values));
  });

  let backward = forward[sequence.length].map(() => 1);
  for (let index = sequence.length - 1; index >= 0; index--) {
    const { candidates, noteTerms, chordTerms, moveTerms, shiftTerms } = sequence[index];
    const earlierBackward = forward[index].map(() => 0);
    const moveProbabilities = factors[index].move.map(() => 0);
    const shiftProbabilities = factors[index].shift.map(() => 0);
    visitTriples(index, (source, move, shift, weight) => {
      earlierBackward[source] += weight * backward[move];
      moveProbabilities[move] += forward[index][source] * weight * backward[move];
      shiftProbabilities[shift] += forward[index][source] * weight * backward[move];
    });
    const [moveAmounts, shiftAmounts] = [moveProbabilities, shiftProbabilities].map((probabilities) =>
      normalizeValues(probabilities).map((probability) => probability * scale),
    );
    addPairGradient(moveTerms, getCandidates(index - 1), candidates, moveAmounts, addGradient);
    addPairGradient(shiftTerms, getCandidates(index - 2), candidates, shiftAmounts, addGradient);
    candidates.forEach((fingers, current) => {
      const amount = computeSum(moveAmounts.filter((_, pair) => pair % candidates.length === current));
      for (const { costs, noteIndex } of noteTerms) addGradient(costs, fingers[noteIndex] - 1, amount);
      for (const term of chordTerms) addGradient(term.costs, getPairIndex(term, fingers, fingers), amount);
    });
    backward = normalizeValues(earlierBackward);
  }
}

/** Adds the gradient of the negative log-likelihood of the written fingers, summed over the unwritten ones. */
export function addLikelihoodGradient(sequence: TrainingStep[], addGradient: AddGradient): void {
  addExpectedCounts(sequence, true, 1, addGradient);
  addExpectedCounts(sequence, false, -1, addGradient);
}
