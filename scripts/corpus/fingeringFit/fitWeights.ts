import { joinBarSteps, listBarSteps } from '@/engine/fingering/steps';
import weights from '@/engine/fingering/weights.json';
import { createRandom, shuffleItems } from '@/engine/math/random';
import type { Hand, Score } from '@/types/score';

import { createExamples } from './examples';
import { addLikelihoodGradient, createSequence, type TrainingStep } from './likelihood';
import { createPriorWeights } from './priorWeights';

const SEQUENCE_STEP_COUNT = 32;
const EPOCH_COUNT = 12;
const LEARNING_RATE = 0.018;
/** The precision of the Gaussian prior on each cost. */
const PRIOR_PRECISION = 6;

function listSequences({ bars }: Score, hand: Hand): TrainingStep[][] {
  const steps = joinBarSteps(bars, (bar) => listBarSteps(bar, hand));
  const sequences: TrainingStep[][] = [];
  for (let startIndex = 0; startIndex < steps.length; startIndex += SEQUENCE_STEP_COUNT) {
    sequences.push(createSequence(steps, startIndex, startIndex + SEQUENCE_STEP_COUNT));
  }
  return sequences.filter((sequence) =>
    sequence.some((step) => step.labelWeights.some((weight) => weight < 1)),
  );
}

/** Fits the optimiser's own tables in place, as a conditional random field, by stochastic gradient descent. */
export function fitWeights(scores: Score[]): void {
  Object.assign(weights, createPriorWeights());
  const rows = Object.values(weights).flat();
  const priorRows = rows.map((row) => [...row]);
  const sequences = [...scores, ...createExamples()].flatMap((score) => [
    ...listSequences(score, 'R'),
    ...listSequences(score, 'L'),
  ]);
  const random = createRandom(1);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const rate = LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    const decay = (rate * PRIOR_PRECISION) / sequences.length;
    for (const sequence of shuffleItems(random, sequences)) {
      const gradients = new Map(rows.map((row) => [row, row.map(() => 0)]));
      addLikelihoodGradient(sequence, (row, column, amount) => {
        const gradient = gradients.get(row);
        if (gradient) gradient[column] += amount;
      });
      [...gradients].forEach(([row, gradient], rowIndex) =>
        gradient.forEach((slope, column) => {
          row[column] -= rate * slope + decay * (row[column] - priorRows[rowIndex][column]);
        }),
      );
    }
  }
}
