import { getBeatDurations } from '@/engine/score/meter';
import { addSpan } from '@/engine/score/spans';
import { getDiatonicIndex } from '@/engine/theory/pitch';
import type { ImportTask } from '@/types/importing';
import type { Bar, BarPosition, Chord, Clef, StaffIndex } from '@/types/score';

import { findLowestCostPath } from './lowestCostPath';

/** A way to write one staff. `middleIndex` is the diatonic index of the note on the middle line. */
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
const CHANGE_COSTS = { atBarLine: 3, withinBar: 5 };
/** The staff steps from the middle line that are read without effort: up to the first ledger line. */
const EASY_STEP_COUNT = 6;

/** The chords of one staff from a point at which its register may change to the next such point. */
interface Segment {
  start: BarPosition;
  end: BarPosition;
  /** The fraction of its bar's length. */
  barFraction: number;
  chords: Chord[];
}

/** Divides a bar at each beat on which the staff has a new chord. */
function listSegments(bar: Bar, staff: StaffIndex): Segment[] {
  const chords = bar.voices
    .flatMap((voice) => voice.chords)
    .filter((chord) => chord.staff === staff && chord.notes.length > 0);
  const [beatTicks] = getBeatDurations(bar.meter);
  const strikeTicks = chords.filter((chord) => !chord.notes[0].isTieStop).map((chord) => chord.tick);
  const startTicks = [...new Set([0, ...strikeTicks.filter((tick) => tick % beatTicks === 0)])].sort(
    (first, second) => first - second,
  );
  return startTicks.map((startTick, index) => {
    const endTick = startTicks[index + 1] ?? bar.durationTicks;
    return {
      start: { barIndex: bar.index, tick: startTick },
      end: { barIndex: bar.index, tick: endTick },
      barFraction: (endTick - startTick) / bar.durationTicks,
      chords: chords.filter(({ tick }) => tick >= startTick && tick < endTick),
    };
  });
}

/** Grows with the mean squared number of further ledger lines. */
function getRegisterCost({ chords, barFraction }: Segment, { middleIndex, barCost }: Register): number {
  let ledgerCost = 0;
  for (const { notes } of chords) {
    const stepsAbove = getDiatonicIndex(notes[notes.length - 1].spelling) - middleIndex;
    const stepsBelow = middleIndex - getDiatonicIndex(notes[0].spelling);
    ledgerCost +=
      Math.max(0, stepsAbove - EASY_STEP_COUNT, stepsBelow - EASY_STEP_COUNT) ** 2 / 2 / chords.length;
  }
  return barFraction * (barCost + ledgerCost);
}

/** Chooses the clefs and 8va lines of `bars`, trading ledger lines against changes. */
export function* assignClefs(bars: Bar[]): ImportTask<void> {
  for (const staff of [0, 1] as const) {
    const segments: Segment[] = [];
    const costs: number[][] = [];
    for (const bar of bars) {
      for (const segment of listSegments(bar, staff)) {
        segments.push(segment);
        costs.push(REGISTERS[staff].map((register) => getRegisterCost(segment, register)));
      }
      yield (staff + bar.index / bars.length) / 2;
    }
    const states = findLowestCostPath(costs, (_previous, _next, index) =>
      segments[index].start.tick === 0 ? CHANGE_COSTS.atBarLine : CHANGE_COSTS.withinBar,
    );
    let runStart = segments[0].start;
    segments.forEach(({ start, end }, index) => {
      const { clef, octaveShift } = REGISTERS[staff][states[index]];
      const bar = bars[start.barIndex];
      if (start.tick === 0) bar.clefs[staff] = clef;
      else if (clef !== REGISTERS[staff][states[index - 1]].clef) {
        bar.clefChanges = [...(bar.clefChanges ?? []), { tick: start.tick, staff, clef }].sort(
          (first, second) => first.tick - second.tick,
        );
      }
      if (states[index] !== states[index - 1]) runStart = start;
      if (octaveShift !== 0 && states[index] !== states[index + 1])
        addSpan(bars, { kind: 'ottava', start: runStart, end, staff, octaveShift });
    });
  }
}
