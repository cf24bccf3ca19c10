import { getOrCreate } from '@/engine/collections/getOrCreate';
import { computeSum } from '@/engine/math/statistics';
import { drainTask } from '@/engine/tasks/runTask';
import type { Bar, Finger, Hand } from '@/types/score';
import type { Task } from '@/types/task';

import { optimizeSteps } from './optimizeSteps';
import { findScaleFingers } from './scales';
import { joinBarSteps, listBarSteps, type Step } from './steps';

const BLOCK_BAR_COUNT = 2;
/** The context on each side of a block is long enough to hold a scale of four octaves. */
const CONTEXT_STEP_COUNT = 30;
const MAX_CONTEXT_BAR_COUNT = 16;
const BOUNDARY_STEP_COUNT = 6;

interface FingeredStep {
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

interface HandFingering {
  getFingeredSteps(barIndex: number): FingeredStep[];
  /** Does the work of `getFingeredSteps` in short steps. */
  prepareBar(barIndex: number): Task;
}

/**
 * Bars are optimised on demand in blocks. The first step of each block is decided from the steps around it and
 * then fixed for both adjacent blocks, so the blocks are continuous and the order of the calls has no effect.
 */
export function createHandFingering(bars: Bar[], hand: Hand): HandFingering {
  const stepsByBar = new Map<Bar, Step[]>();
  const blocks = new Map<number, Block>();
  const fingeredStepsByBar = new Map<number, FingeredStep[]>();
  const getBarSteps = (bar: Bar): Step[] => getOrCreate(stepsByBar, bar, () => listBarSteps(bar, hand));
  const countSteps = (barList: Bar[]): number => computeSum(barList.map((bar) => getBarSteps(bar).length));
  const getBlockBars = (blockIndex: number): Bar[] =>
    bars.slice(blockIndex * BLOCK_BAR_COUNT, (blockIndex + 1) * BLOCK_BAR_COUNT);

  function listContextBars(firstBarIndex: number, direction: 1 | -1): Bar[] {
    const contextBars: Bar[] = [];
    for (let barIndex = firstBarIndex; bars[barIndex]; barIndex += direction) {
      contextBars.push(bars[barIndex]);
      if (contextBars.length === MAX_CONTEXT_BAR_COUNT || countSteps(contextBars) >= CONTEXT_STEP_COUNT)
        break;
    }
    return contextBars;
  }

  function* createBlock(blockIndex: number): Task<Block> {
    const blockBars = getBlockBars(blockIndex);
    const barsBefore = listContextBars(blockIndex * BLOCK_BAR_COUNT - 1, -1).reverse();
    const barsAfter = listContextBars((blockIndex + 1) * BLOCK_BAR_COUNT, 1);
    yield;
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
    const path = yield* optimizeSteps(steps, firstIndex, lastIndex + 1, new Map(scaleFingers));
    return { steps, startIndex, endIndex, scaleFingers, boundaryFingers: path[startIndex - firstIndex] };
  }

  function* prepareBlock(blockIndex: number): Task<Block> {
    const block = blocks.get(blockIndex) ?? (yield* createBlock(blockIndex));
    blocks.set(blockIndex, block);
    return block;
  }

  function* optimizeBlock(blockIndex: number): Task<FingeredStep[][]> {
    const { steps, startIndex, endIndex, scaleFingers, boundaryFingers } = yield* prepareBlock(blockIndex);
    const { boundaryFingers: nextFingers } = yield* prepareBlock(blockIndex + 1);
    const fixedFingers = new Map(scaleFingers);
    if (boundaryFingers) fixedFingers.set(startIndex, boundaryFingers);
    if (nextFingers) fixedFingers.set(endIndex, nextFingers);
    const path = yield* optimizeSteps(steps, startIndex, nextFingers ? endIndex + 1 : endIndex, fixedFingers);
    let pathIndex = 0;
    return getBlockBars(blockIndex).map((bar) =>
      getBarSteps(bar).map((step) => ({ step, fingers: path[pathIndex++] })),
    );
  }

  function* prepareBar(barIndex: number): Task {
    if (fingeredStepsByBar.has(barIndex)) return;
    const blockIndex = Math.floor(barIndex / BLOCK_BAR_COUNT);
    const stepLists = yield* optimizeBlock(blockIndex);
    stepLists.forEach((steps, offset) =>
      fingeredStepsByBar.set(blockIndex * BLOCK_BAR_COUNT + offset, steps),
    );
  }

  return {
    prepareBar,
    getFingeredSteps(barIndex) {
      if (!fingeredStepsByBar.has(barIndex)) drainTask(prepareBar(barIndex));
      return fingeredStepsByBar.get(barIndex) ?? [];
    },
  };
}
