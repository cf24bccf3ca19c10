import { getOrCreate } from '@/engine/collections/getOrCreate';
import { computeSum } from '@/engine/math/statistics';
import type { Bar, Finger, Hand } from '@/types/score';

import { optimizeSteps } from './optimizeSteps';
import { findScaleFingers } from './scales';
import { joinBarSteps, listBarSteps, type Step } from './steps';

const BLOCK_BAR_COUNT = 2;
/** The context on each side of a block is long enough to hold a scale of four octaves. */
const CONTEXT_STEP_COUNT = 30;
const MAXIMUM_CONTEXT_BAR_COUNT = 16;
const BOUNDARY_STEP_COUNT = 6;

export interface FingeredStep {
  step: Step;
  /** One for each of `step.notes`. */
  fingers: Finger[];
}

/** The steps of a block, from `startIndex` up to `endIndex`, with their context. */
interface Block {
  steps: Step[];
  startIndex: number;
  endIndex: number;
  scaleFingers: [stepIndex: number, fingers: Finger[]][];
  /** The fingers of the step at `startIndex`. Undefined in a block without steps. */
  boundaryFingers?: Finger[];
}

/**
 * Returns the function that gives the fingered steps of a bar. Bars are optimised on demand in blocks. The
 * first step of each block is decided from the steps around it and then fixed for both adjacent blocks, so
 * the blocks join up and the result does not depend on the order of the calls.
 */
export function createHandFingering(bars: Bar[], hand: Hand): (barIndex: number) => FingeredStep[] {
  const stepsByBar = new Map<Bar, Step[]>();
  const blocks = new Map<number, Block>();
  const fingeredStepsByBlock = new Map<number, FingeredStep[][]>();
  const getBarSteps = (bar: Bar): Step[] => getOrCreate(stepsByBar, bar, () => listBarSteps(bar, hand));
  const countSteps = (someBars: Bar[]): number => computeSum(someBars.map((bar) => getBarSteps(bar).length));
  const getBlockBars = (blockIndex: number): Bar[] =>
    bars.slice(blockIndex * BLOCK_BAR_COUNT, (blockIndex + 1) * BLOCK_BAR_COUNT);

  function listContextBars(firstBarIndex: number, direction: 1 | -1): Bar[] {
    const contextBars: Bar[] = [];
    for (let barIndex = firstBarIndex; bars[barIndex]; barIndex += direction) {
      contextBars.push(bars[barIndex]);
      if (contextBars.length === MAXIMUM_CONTEXT_BAR_COUNT || countSteps(contextBars) >= CONTEXT_STEP_COUNT)
        break;
    }
    return contextBars;
  }

  function createBlock(blockIndex: number): Block {
    const blockBars = getBlockBars(blockIndex);
    const barsBefore = listContextBars(blockIndex * BLOCK_BAR_COUNT - 1, -1).reverse();
    const barsAfter = listContextBars((blockIndex + 1) * BLOCK_BAR_COUNT, 1);
    const steps = joinBarSteps([...barsBefore, ...blockBars, ...barsAfter], getBarSteps);
    const startIndex = countSteps(barsBefore);
    const endIndex = startIndex + countSteps(blockBars);
    const scaleFingers = [...findScaleFingers(steps)].map(([index, finger]): [number, Finger[]] => [
      index,
      [finger],
    ]);
    if (startIndex === endIndex) return { steps, startIndex, endIndex, scaleFingers };
    const firstIndex = Math.max(0, startIndex - BOUNDARY_STEP_COUNT);
    const lastIndex = Math.min(steps.length - 1, startIndex + BOUNDARY_STEP_COUNT);
    const path = optimizeSteps(steps, firstIndex, lastIndex + 1, new Map(scaleFingers));
    return { steps, startIndex, endIndex, scaleFingers, boundaryFingers: path[startIndex - firstIndex] };
  }

  const getBlock = (blockIndex: number): Block =>
    getOrCreate(blocks, blockIndex, () => createBlock(blockIndex));

  function optimizeBlock(blockIndex: number): FingeredStep[][] {
    const { steps, startIndex, endIndex, scaleFingers, boundaryFingers } = getBlock(blockIndex);
    const nextFingers = getBlock(blockIndex + 1).boundaryFingers;
    const fixedFingers = new Map(scaleFingers);
    if (boundaryFingers) fixedFingers.set(startIndex, boundaryFingers);
    if (nextFingers) fixedFingers.set(endIndex, nextFingers);
    const path = optimizeSteps(steps, startIndex, nextFingers ? endIndex + 1 : endIndex, fixedFingers);
    let pathIndex = 0;
    return getBlockBars(blockIndex).map((bar) =>
      getBarSteps(bar).map((step) => ({ step, fingers: path[pathIndex++] })),
    );
  }

  return (barIndex) => {
    const blockIndex = Math.floor(barIndex / BLOCK_BAR_COUNT);
    return getOrCreate(fingeredStepsByBlock, blockIndex, () => optimizeBlock(blockIndex))[
      barIndex % BLOCK_BAR_COUNT
    ];
  };
}
