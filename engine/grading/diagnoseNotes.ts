import { computeMean, computeSum } from '@/engine/math/statistics';
import type { Diagnosis, KeyMatch } from '@/types/grading';
import type { Hand } from '@/types/score';
import type { ExpectedNote } from '@/types/timeline';

import { ONSET_TOLERANCE_MS } from './noteTiming';
import type { PerformedBar } from './performedBars';

/** A wrong key this close to a missed note of its own pitch is that note, played out of time. */
const MISTIMED_WINDOW_MS = 500;
/** The share of mistimed notes that must lie on one side of the beat for a diagnosis of rushing or dragging. */
const MIN_DIRECTION_SHARE = 0.7;
/** A missed or wrong note lowers about five components, and a mistimed one about one and a half. */
const PITCH_FAULT_COST = 500;
const TIMING_FAULT_COST = 150;

export interface RankedDiagnosis {
  diagnosis: Diagnosis;
  /** The points lost, summed over components. */
  cost: number;
  occurrenceCount: number;
}

interface Substitution {
  note: ExpectedNote;
  playedPitch: number;
}

interface NoteFaults {
  missedNotes: ExpectedNote[];
  mistimedNotes: { hand: Hand; offsetMs: number }[];
  substitutions: Substitution[];
  extraKeyCount: number;
}

/** The `hand` property that all of `items` share, or no property. */
export function getSharedHand(items: { hand?: Hand }[]): { hand?: Hand } {
  const { hand } = items[0];
  return hand && items.every((item) => item.hand === hand) ? { hand } : {};
}

function collectNoteFaults(bars: PerformedBar[]): NoteFaults {
  const faults: NoteFaults = { missedNotes: [], mistimedNotes: [], substitutions: [], extraKeyCount: 0 };
  for (const bar of bars) {
    const unexplainedKeys = [...bar.wrongKeys];
    const removeKey = (isExplained: (key: KeyMatch) => boolean): KeyMatch | undefined => {
      const index = unexplainedKeys.findIndex(isExplained);
      return index < 0 ? undefined : unexplainedKeys.splice(index, 1)[0];
    };
    const unplayedNotes = bar.notes.filter(({ note, key }) => {
      const mistimedKey =
        key ??
        removeKey(
          ({ pitch, timeMs }) =>
            pitch === note.pitch && Math.abs(timeMs - note.onsetMs) <= MISTIMED_WINDOW_MS,
        );
      if (!mistimedKey) return true;
      const offsetMs = key ? key.offsetMs : mistimedKey.timeMs - note.onsetMs;
      if (Math.abs(offsetMs) > ONSET_TOLERANCE_MS) faults.mistimedNotes.push({ hand: note.hand, offsetMs });
      return false;
    });
    for (const { note, noteIndex } of unplayedNotes) {
      const wrongKey = removeKey((key) => key.noteIndex === noteIndex);
      if (wrongKey) faults.substitutions.push({ note, playedPitch: wrongKey.pitch });
      else faults.missedNotes.push(note);
    }
    faults.extraKeyCount += unexplainedKeys.length;
  }
  return faults;
}

function getSubstitutionKey({ note, playedPitch }: Substitution): string {
  return `${note.hand} ${note.pitch} ${playedPitch}`;
}

/** The substitution in `candidates` that the whole run has most often, if it has it more than once. */
function findRepeatedSubstitution(
  candidates: Substitution[],
  allBars: PerformedBar[],
): Substitution | undefined {
  if (candidates.length === 0) return undefined;
  const counts = new Map<string, number>();
  const { substitutions } = collectNoteFaults(allBars.filter(({ wrongKeys }) => wrongKeys.length > 0));
  for (const key of substitutions.map(getSubstitutionKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  const getCount = (substitution: Substitution): number => counts.get(getSubstitutionKey(substitution)) ?? 0;
  const mostFrequent = candidates.reduce((most, other) => (getCount(other) > getCount(most) ? other : most));
  return getCount(mostFrequent) > 1 ? mostFrequent : undefined;
}

function diagnoseTiming(mistimedNotes: NoteFaults['mistimedNotes']): Diagnosis {
  for (const kind of ['rushing', 'dragging'] as const) {
    const notes = mistimedNotes.filter(({ offsetMs }) => (kind === 'rushing' ? offsetMs < 0 : offsetMs > 0));
    if (notes.length < MIN_DIRECTION_SHARE * mistimedNotes.length) continue;
    const meanOffsetMs = Math.round(computeMean(notes.map(({ offsetMs }) => offsetMs)));
    return { kind, ...getSharedHand(notes), meanOffsetMs };
  }
  return { kind: 'unsteady', ...getSharedHand(mistimedNotes) };
}

/** A substitution is both a missed note and a wrong key, so it costs twice what an extra key does. */
function diagnoseWrongKeys(
  { substitutions, extraKeyCount }: NoteFaults,
  allBars: PerformedBar[],
): RankedDiagnosis[] {
  const repeatedSubstitution = findRepeatedSubstitution(substitutions, allBars);
  const repeatedKey = repeatedSubstitution && getSubstitutionKey(repeatedSubstitution);
  const repeatedCount = substitutions.filter((other) => getSubstitutionKey(other) === repeatedKey).length;
  const otherCount = substitutions.length - repeatedCount;
  const count = otherCount + extraKeyCount;
  const cost = (2 * otherCount + extraKeyCount) * PITCH_FAULT_COST;
  const diagnoses: RankedDiagnosis[] = [
    { diagnosis: { kind: 'wrong_keys', count }, occurrenceCount: count, cost },
  ];
  if (repeatedSubstitution) {
    const { note, playedPitch } = repeatedSubstitution;
    diagnoses.unshift({
      diagnosis: { kind: 'repeated_wrong_key', hand: note.hand, playedPitch, expectedPitch: note.pitch },
      occurrenceCount: repeatedCount,
      cost: 2 * repeatedCount * PITCH_FAULT_COST,
    });
  }
  return diagnoses.filter(({ occurrenceCount }) => occurrenceCount > 0);
}

function diagnoseMissedNotes(notes: ExpectedNote[]): Diagnosis {
  const { pitch } = notes[0];
  const sharedPitch = notes.every((note) => note.pitch === pitch) ? { pitch } : {};
  return { kind: 'missed_notes', count: notes.length, ...getSharedHand(notes), ...sharedPitch };
}

/** The faults of pitch and timing in `bars`, which are some of `allBars`. */
export function diagnoseNotes(bars: PerformedBar[], allBars: PerformedBar[]): RankedDiagnosis[] {
  const faults = collectNoteFaults(bars);
  const diagnoses = diagnoseWrongKeys(faults, allBars);
  function addDiagnosis(diagnosis: Diagnosis, occurrenceCount: number, unitCost: number): void {
    diagnoses.push({ diagnosis, occurrenceCount, cost: occurrenceCount * unitCost });
  }

  const { missedNotes, mistimedNotes } = faults;
  if (missedNotes.length > 0) {
    addDiagnosis(diagnoseMissedNotes(missedNotes), missedNotes.length, PITCH_FAULT_COST);
  }
  if (mistimedNotes.length > 0) {
    addDiagnosis(diagnoseTiming(mistimedNotes), mistimedNotes.length, TIMING_FAULT_COST);
  }
  const noteCount = Math.max(1, computeSum(bars.map(({ notes }) => notes.length)));
  return diagnoses.map((ranked) => ({ ...ranked, cost: ranked.cost / noteCount }));
}
