import { addSpan } from '@/engine/score/spans';
import { getDiatonicIndex } from '@/engine/theory/pitch';
import type { Bar, Clef, StaffIndex } from '@/types/score';

import { findCheapestPath } from './cheapestPath';

/** A way to write a bar of one staff. `middleIndex` is the diatonic index of the note on the middle line. */
interface Register {
  clef: Clef;
  octaveShift: number;
  middleIndex: number;
  /** The cost for each bar, which returns the staff to its usual clef. */
  barCost: number;
}

const REGISTERS: Register[][] = [
  [
    { clef: 'treble', octaveShift: 0, middleIndex: 34, barCost: 0 },
    { clef: 'bass', octaveShift: 0, middleIndex: 22, barCost: 2 },
    { clef: 'treble', octaveShift: 1, middleIndex: 41, barCost: 4 },
  ],
  [
    { clef: 'bass', octaveShift: 0, middleIndex: 22, barCost: 0 },
    { clef: 'treble', octaveShift: 0, middleIndex: 34, barCost: 0.8 },
  ],
];
const CHANGE_COST = 3;
/** The staff steps from the middle line that are read without effort: up to the first ledger line. */
const EASY_STEP_COUNT = 6;

/** The mean squared number of further ledger lines, over the chords of one staff. */
function getLedgerCost(diatonicRanges: number[][], { middleIndex }: Register): number {
  let cost = 0;
  for (const [lowestIndex, highestIndex] of diatonicRanges) {
    const stepCount = Math.max(highestIndex - middleIndex, middleIndex - lowestIndex);
    cost += (Math.max(0, stepCount - EASY_STEP_COUNT) / 2) ** 2;
  }
  return (2 * cost) / Math.max(1, diatonicRanges.length);
}

function getRegisterCosts(bar: Bar, staff: StaffIndex): number[] {
  const diatonicRanges = bar.voices
    .flatMap((voice) => voice.chords)
    .filter((chord) => chord.staff === staff && chord.notes.length > 0)
    .map(({ notes }) => [notes[0], notes[notes.length - 1]].map((note) => getDiatonicIndex(note.spelling)));
  return REGISTERS[staff].map((register) => register.barCost + getLedgerCost(diatonicRanges, register));
}

/** Chooses the clefs and 8va lines of `bars`, trading ledger lines against changes. */
export function assignClefs(bars: Bar[]): void {
  for (const staff of [0, 1] as const) {
    const costs = bars.map((bar) => getRegisterCosts(bar, staff));
    const registers = findCheapestPath(costs, () => CHANGE_COST).map((state) => REGISTERS[staff][state]);
    let startIndex = 0;
    registers.forEach((register, barIndex) => {
      const { clef, octaveShift } = register;
      bars[barIndex].clefs[staff] = clef;
      if (register === registers[barIndex + 1]) return;
      const end = { barIndex, tick: bars[barIndex].durationTicks };
      if (octaveShift !== 0)
        addSpan(bars, { kind: 'ottava', start: { barIndex: startIndex, tick: 0 }, end, staff, octaveShift });
      startIndex = barIndex + 1;
    });
  }
}
