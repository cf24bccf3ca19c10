import { FINGERS } from '@/engine/fingering/candidates';
import type weights from '@/engine/fingering/weights.json';

type TableName = keyof typeof weights;

/** The distance, in half white keys, that each row of a distance table or an interval table stands for. */
const ROW_DISTANCES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20];
const ROW_INTERVALS = [0, 2, 4, 7, 12, 20];
/** The relaxed range of distances between two fingers, keyed by both fingers with the lower one first. */
const RELAXED_SPANS: Record<string, [number, number]> = {
  12: [2, 5],
  13: [4, 8],
  14: [6, 11],
  15: [8, 14],
  23: [1, 3],
  24: [4, 5],
  25: [6, 8],
  34: [1, 2],
  35: [4, 5],
  45: [1, 2],
};

const FINGER_CHANGE_COST = 0.7;
/** The cost of moving the hand to another position. No stretch costs more. */
const SHIFT_COST = 4;
const FORBIDDEN_CROSSING_COST = 5;
/** For the thumb passing under fingers 2, 3 and 4. */
const THUMB_CROSSING_COSTS = [1.8, 1, 2.2];
/** Per half white key of a thumb crossing, and of a distance other than one key for each finger. */
const CROSSING_RATE = 0.45;
const DISPLACEMENT_RATE = 0.03;
/** Per half white key outside the relaxed range. */
const THUMB_RATES = { squeeze: 1.3, stretch: 0.2 };
const FINGER_RATES = { squeeze: 0.3, stretch: 0.6 };
const WEAK_FINGER_COST = 0.2;
const CROSSING_COLOR_COST = 0.3;

/** The effort of playing two keys `distance` apart, with finger `inner` on the thumb side. */
export function computeEffort(inner: number, outer: number, distance: number): number {
  if (distance === 0) return inner === outer ? 0 : FINGER_CHANGE_COST;
  if (inner === outer) return SHIFT_COST;
  if (inner > outer) {
    if (outer > 1 || inner === 5) return FORBIDDEN_CROSSING_COST;
    return Math.min(SHIFT_COST, THUMB_CROSSING_COSTS[inner - 2] + distance * CROSSING_RATE);
  }
  const [minimum, maximum] = RELAXED_SPANS[`${inner}${outer}`];
  const { squeeze, stretch } = inner === 1 ? THUMB_RATES : FINGER_RATES;
  const spanCost = Math.max(0, (minimum - distance) * squeeze, (distance - maximum) * stretch);
  return Math.min(SHIFT_COST, spanCost + DISPLACEMENT_RATE * Math.abs(distance - 2 * (outer - inner)));
}

function createEffortTable(distances: number[], scale: number): number[][] {
  return distances.map((distance) =>
    FINGERS.flatMap((inner) => FINGERS.map((outer) => scale * computeEffort(inner, outer, distance))),
  );
}

function createZeroTable(rowCount: number, columnCount: number): number[][] {
  return Array.from({ length: rowCount }, () => new Array<number>(columnCount).fill(0));
}

/** Charges a finger for each key around it that the fingers on that side cannot cover. */
function createExtentTable(scale: number): number[][] {
  const extents = [0, 1, 2, 3, 4, 5];
  return extents.flatMap((inward) =>
    extents.map((outward) =>
      FINGERS.map(
        (finger) => scale * (Math.max(0, inward - (finger - 1)) + Math.max(0, outward - (5 - finger))),
      ),
    ),
  );
}

/** White and black keys, for each hand. The short fingers avoid black keys. */
function createKeyTable(blackThumbCost: number): number[][] {
  return [0, blackThumbCost, 0, blackThumbCost].map((cost) => [
    cost,
    0,
    0,
    WEAK_FINGER_COST,
    WEAK_FINGER_COST + cost / 2,
  ]);
}

/** Crossing is easiest with the thumb on a white key and the finger on a black one. */
function createColorTable(): number[][] {
  const rows = [0, CROSSING_COLOR_COST, -CROSSING_COLOR_COST, 0].map((cost) =>
    FINGERS.flatMap((inner) => FINGERS.map((outer) => (outer === 1 && inner > 1 ? cost : 0))),
  );
  return [...rows, ...rows.map((row) => [...row])];
}

/** Ergonomic costs, which the fit starts from and keeps wherever the scores say nothing. */
export function createPriorWeights(): Record<TableName, number[][]> {
  return {
    melodyKey: createKeyTable(1.5),
    chordKey: createKeyTable(0.7),
    fiveFingerPosition: FINGERS.map((degree) => FINGERS.map((finger) => (finger === degree ? 0 : 3))),
    contour: createZeroTable(64, 5),
    runBefore: createZeroTable(11, 5),
    runAfter: createZeroTable(11, 5),
    extentBefore: createExtentTable(0.1),
    extentAfter: createExtentTable(0.1),
    extentAround: createExtentTable(0.15),
    chordExtent: createExtentTable(0.1),
    chord: createEffortTable(ROW_DISTANCES, 1),
    chordSpan: createEffortTable(ROW_DISTANCES, 0.5),
    move: createEffortTable(ROW_DISTANCES, 1),
    slowMove: createZeroTable(ROW_INTERVALS.length, 25),
    keyColors: createColorTable(),
    moveAfterRest: createEffortTable(ROW_INTERVALS, 0.2),
    mixedMove: createEffortTable(ROW_DISTANCES, 0.4),
    chordMove: createEffortTable(ROW_DISTANCES, 0.25),
    heldKey: createEffortTable(ROW_INTERVALS, 1),
    shift: createEffortTable(ROW_DISTANCES, 0.3),
    chordShift: createEffortTable(ROW_INTERVALS, 0.15),
  };
}
