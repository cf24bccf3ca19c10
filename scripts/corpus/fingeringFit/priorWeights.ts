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
/** The cost of a change of hand position, which no stretch exceeds by much. */
const SHIFT_COST = 4;

/** The effort of playing two keys `distance` apart, with finger `inner` on the thumb side. */
function computeEffort(inner: number, outer: number, distance: number): number {
  if (distance === 0) return inner === outer ? 0 : 1.5;
  if (inner === outer) return SHIFT_COST;
  if (inner > outer)
    return outer === 1 && inner < 5 ? Math.min(SHIFT_COST, 1 + distance / 4) : SHIFT_COST + 1;
  const [minimum, maximum] = RELAXED_SPANS[`${inner}${outer}`];
  const stretchCost = (distance - maximum) * (inner === 1 ? 0.35 : 0.6);
  return Math.min(SHIFT_COST, Math.max(0, (minimum - distance) * 0.5, stretchCost));
}

function createEffortTable(distances: number[], scale: number): number[][] {
  return distances.map((distance) =>
    Array.from(
      { length: 25 },
      (_, index) => scale * computeEffort(1 + Math.floor(index / 5), 1 + (index % 5), distance),
    ),
  );
}

function createZeroTable(rowCount: number, columnCount: number): number[][] {
  return Array.from({ length: rowCount }, () => new Array<number>(columnCount).fill(0));
}

/** Ergonomic costs, which the fit starts from and keeps wherever the scores say nothing. */
export function createPriorWeights(): Record<TableName, number[][]> {
  const createKeyTable = (blackThumbCost: number): number[][] =>
    [0, 1, 0, 1].map((isBlack) => [isBlack * blackThumbCost, 0, 0, 0, (isBlack * blackThumbCost) / 2]);
  return {
    melodyKey: createKeyTable(1.5),
    chordKey: createKeyTable(0.5),
    contour: createZeroTable(64, 5),
    runBefore: createZeroTable(11, 5),
    runAfter: createZeroTable(11, 5),
    extentBefore: createZeroTable(36, 5),
    extentAfter: createZeroTable(36, 5),
    extentAround: createZeroTable(36, 5),
    chordExtent: createZeroTable(36, 5),
    chord: createEffortTable(ROW_DISTANCES, 1),
    chordSpan: createEffortTable(ROW_DISTANCES, 0.5),
    move: createEffortTable(ROW_DISTANCES, 1),
    slowMove: createZeroTable(ROW_INTERVALS.length, 25),
    keyColors: createZeroTable(8, 25),
    moveAfterRest: createEffortTable(ROW_INTERVALS, 0.2),
    mixedMove: createEffortTable(ROW_DISTANCES, 0.4),
    chordMove: createEffortTable(ROW_DISTANCES, 0.25),
    heldKey: createEffortTable(ROW_INTERVALS, 1),
    shift: createEffortTable(ROW_DISTANCES, 0.3),
    chordShift: createEffortTable(ROW_INTERVALS, 0.15),
  };
}
