import type { Hand } from '@/types/score';

import { SECOND_WIDTH, type Step } from './steps';
import weights from './weights.json';

/** The number of steps on each side of a note over which its extents are measured. */
const NEIGHBOR_STEP_COUNT = 6;
const NEAR_STEP_COUNT = 3;
const FIVE_FINGER_STEP_COUNT = 12;
/** The row for each extent in half white keys: none, a second, a third, a fourth, a fifth, and more. */
const EXTENT_ROWS = [0, 1, 1, 2, 2, 3, 3, 4, 4, 5];
const EXTENT_ROW_COUNT = 6;
/** A key further away than this, in half white keys, is played from another hand position. */
const MAX_REACH = 16;
const FIFTH_WIDTH = 8;
const MOTION_COUNT = 8;
const MAX_RUN_LENGTH = 5;

/** A cost that depends on the finger of one note. */
export interface NoteTerm {
  /** One entry per finger. */
  costs: number[];
  noteIndex: number;
}

/** How far the keys within reach extend from a position towards the thumb and towards the little finger. */
interface Extent {
  inward: number;
  outward: number;
}

function measureExtent(steps: Step[], stepIndex: number, offset: number, position: number): Extent {
  const extent = { inward: 0, outward: 0 };
  const direction = Math.sign(offset);
  for (let index = stepIndex; index !== stepIndex + offset + direction && steps[index]; index += direction) {
    const { notes } = steps[index];
    const inward = Math.max(extent.inward, position - notes[0].position);
    const outward = Math.max(extent.outward, notes[notes.length - 1].position - position);
    if (inward + outward > MAX_REACH && index !== stepIndex) break;
    extent.inward = inward;
    extent.outward = outward;
  }
  return extent;
}

function getExtentRow(table: number[][], inward: number, outward: number): number[] {
  const lastRow = EXTENT_ROW_COUNT - 1;
  return table[(EXTENT_ROWS[inward] ?? lastRow) * EXTENT_ROW_COUNT + (EXTENT_ROWS[outward] ?? lastRow)];
}

/** The distance to the inner or outer edge of `step`, whichever is further. 0 without a step. */
function getOffset(step: Step | undefined, position: number): number {
  if (!step) return 0;
  const innerOffset = step.notes[0].position - position;
  const outerOffset = step.notes[step.notes.length - 1].position - position;
  return -innerOffset > outerOffset ? innerOffset : outerOffset;
}

/** 0 without a step, 1 for the same key, then a second, a skip and a leap, outwards and inwards. */
function classifyMotion(step: Step | undefined, position: number): number {
  const offset = getOffset(step, position);
  if (offset === 0) return step ? 1 : 0;
  const distance = Math.abs(offset);
  return (offset > 0 ? 2 : 5) + Number(distance > SECOND_WIDTH) + Number(distance > FIFTH_WIDTH);
}

/** The row for the number of steps that continue in one direction: inward runs first, then outward ones. */
function classifyRun(steps: Step[], stepIndex: number, direction: 1 | -1): number {
  const getSign = (index: number): number =>
    Math.sign(getOffset(steps[index + direction], steps[index].notes[0].position));
  const sign = getSign(stepIndex);
  let length = 1;
  while (sign !== 0 && length < MAX_RUN_LENGTH && getSign(stepIndex + length * direction) === sign) length++;
  return MAX_RUN_LENGTH + sign * length;
}

/** The degree of a note in a passage that lies within a fifth. No row for a wider passage. */
function listFiveFingerRows(steps: Step[], stepIndex: number, position: number): number[][] {
  let inward = 0;
  let outward = 0;
  const endIndex = Math.min(steps.length, stepIndex + FIVE_FINGER_STEP_COUNT + 1);
  for (let index = Math.max(0, stepIndex - FIVE_FINGER_STEP_COUNT); index < endIndex; index++) {
    const { notes } = steps[index];
    inward = Math.max(inward, position - notes[0].position);
    outward = Math.max(outward, notes[notes.length - 1].position - position);
    if (inward + outward > FIFTH_WIDTH) return [];
  }
  return inward + outward >= FIFTH_WIDTH - 1 ? [weights.fiveFingerPosition[EXTENT_ROWS[inward]]] : [];
}

/** The rows are white and black for the right hand, then white and black for the left. */
function getKeyRowIndex(hand: Hand, isBlack: boolean): number {
  return (hand === 'L' ? 2 : 0) + Number(isBlack);
}

function listMelodyRows(steps: Step[], stepIndex: number): number[][] {
  const [{ position, isBlack }] = steps[stepIndex].notes;
  const before = measureExtent(steps, stepIndex, -NEAR_STEP_COUNT, position);
  const after = measureExtent(steps, stepIndex, NEAR_STEP_COUNT, position);
  const farBefore = measureExtent(steps, stepIndex, -NEIGHBOR_STEP_COUNT, position);
  const farAfter = measureExtent(steps, stepIndex, NEIGHBOR_STEP_COUNT, position);
  const previousMotion = classifyMotion(steps[stepIndex - 1], position);
  const nextMotion = classifyMotion(steps[stepIndex + 1], position);
  return [
    weights.melodyKey[getKeyRowIndex(steps[stepIndex].hand, isBlack)],
    ...listFiveFingerRows(steps, stepIndex, position),
    weights.contour[previousMotion * MOTION_COUNT + nextMotion],
    weights.runBefore[classifyRun(steps, stepIndex, -1)],
    weights.runAfter[classifyRun(steps, stepIndex, 1)],
    getExtentRow(weights.extentBefore, before.inward, before.outward),
    getExtentRow(weights.extentAfter, after.inward, after.outward),
    getExtentRow(
      weights.extentAround,
      Math.max(farBefore.inward, farAfter.inward),
      Math.max(farBefore.outward, farAfter.outward),
    ),
  ];
}

/** The colour of each key of a step, and where it lies among the keys around it. */
export function listNoteTerms(steps: Step[], stepIndex: number): NoteTerm[] {
  const { notes, hand } = steps[stepIndex];
  if (notes.length === 1) return listMelodyRows(steps, stepIndex).map((costs) => ({ costs, noteIndex: 0 }));
  return notes.flatMap(({ position, isBlack }, noteIndex) => {
    const before = measureExtent(steps, stepIndex, -1, position);
    const after = measureExtent(steps, stepIndex, 2, position);
    const inward = Math.max(before.inward, after.inward);
    const outward = Math.max(before.outward, after.outward);
    return [
      { costs: weights.chordKey[getKeyRowIndex(hand, isBlack)], noteIndex },
      { costs: getExtentRow(weights.chordExtent, inward, outward), noteIndex },
    ];
  });
}
