import { computeSum } from '@/engine/math/statistics';
import { isBarInRange } from '@/engine/score/barRange';
import type { Diagnosis } from '@/types/grading';
import type { BarRange } from '@/types/score';

import type { Fault, Measurement } from './components/measurement';
import { diagnoseNotes, getSharedHand, type RankedDiagnosis } from './diagnoseNotes';
import type { MeasuredComponent } from './measureComponents';
import type { PerformedBar } from './performedBars';

const MAX_DIAGNOSIS_COUNT = 2;
/** A second fault is mentioned only when it costs at least this share of the first. */
const MIN_COST_SHARE = 0.25;
const TIMING_KINDS: readonly Diagnosis['kind'][] = ['rushing', 'dragging', 'unsteady'];

function getFaultKey({ diagnosis }: Fault): string {
  return diagnosis.kind === 'ignored_dynamic' ? `${diagnosis.level} ${diagnosis.isTooLoud}` : diagnosis.kind;
}

function diagnoseComponent(measurements: Measurement[]): RankedDiagnosis[] {
  const itemCount = computeSum(measurements.map((measurement) => measurement.itemCount));
  const faults = measurements.flatMap((measurement) => measurement.faults);
  return [...new Set(faults.map(getFaultKey))].map((faultKey) => {
    const sameFaults = faults.filter((fault) => getFaultKey(fault) === faultKey);
    const { diagnosis } = sameFaults[0];
    const hands = sameFaults.map((fault) => ('hand' in fault.diagnosis ? fault.diagnosis : {}));
    const isInBothHands = 'hand' in diagnosis && !getSharedHand(hands).hand;
    return {
      diagnosis: isInBothHands ? ({ kind: diagnosis.kind } as Diagnosis) : diagnosis,
      occurrenceCount: sameFaults.length,
      cost: computeSum(sameFaults.map(({ score }) => 100 - score)) / itemCount,
    };
  });
}

/** The costliest faults in `range`. Without a range, those that occur more than once in the whole run. */
export function diagnoseRun(
  bars: PerformedBar[],
  components: MeasuredComponent[],
  range?: BarRange,
): Diagnosis[] {
  const isDiagnosedBar = (_: unknown, index: number): boolean =>
    !range || isBarInRange(bars[index].barIndex, range);
  const noteDiagnoses = diagnoseNotes(bars.filter(isDiagnosedBar), bars);
  const hasTimingFault = noteDiagnoses.some(({ diagnosis }) => TIMING_KINDS.includes(diagnosis.kind));
  const componentDiagnoses = components
    // Uneven intervals follow from mistimed notes, whose diagnosis is more specific.
    .filter(({ name }) => name !== 'evenness' || !hasTimingFault)
    .flatMap(({ measurements }) => diagnoseComponent(measurements.filter(isDiagnosedBar)));
  const ranked = [...noteDiagnoses, ...componentDiagnoses]
    .filter(({ occurrenceCount }) => range || occurrenceCount > 1)
    .sort((first, second) => second.cost - first.cost);
  return ranked
    .filter(({ cost }) => cost >= MIN_COST_SHARE * ranked[0].cost)
    .slice(0, MAX_DIAGNOSIS_COUNT)
    .map(({ diagnosis }) => diagnosis);
}
