import { getNoteKey } from '@/engine/score/noteKey';
import { createKeyedStore } from '@/engine/store/createKeyedStore';
import type { BarPass, NoteOutcome } from '@/types/grading';
import type { BarMarks, WrongKeyMark } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';

type NoteheadOutcome = Exclude<NoteOutcome, 'wrong'>;

interface ResultMarks {
  notes: Map<number, NoteheadOutcome>;
  wrongKeys: WrongKeyMark[];
}

const SEVERITIES: Record<NoteheadOutcome, number> = { right: 0, early: 1, late: 1, missed: 2 };

/** The marks of each written bar. A note that was played more than once shows its worst result. */
export function buildResultMarks(passes: BarPass[]): ReadonlyKeyedStore<BarMarks> {
  const store = createKeyedStore<ResultMarks>();

  function getMarks(barIndex: number): ResultMarks {
    const marks = store.get(barIndex) ?? { notes: new Map(), wrongKeys: [] };
    store.set(barIndex, marks);
    return marks;
  }

  function markNote(notes: Map<number, NoteheadOutcome>, noteKey: number, outcome: NoteheadOutcome): void {
    const previous = notes.get(noteKey);
    if (!previous || SEVERITIES[outcome] >= SEVERITIES[previous]) notes.set(noteKey, outcome);
  }

  for (const { barIndex, noteResults } of passes) {
    const { notes, wrongKeys } = getMarks(barIndex);
    for (const { result, tick, pitch, tiedPositions } of noteResults) {
      if (result === 'wrong') {
        wrongKeys.push({ tick, pitch });
        continue;
      }
      markNote(notes, getNoteKey(tick, pitch), result);
      tiedPositions?.forEach((tied) =>
        markNote(getMarks(tied.barIndex).notes, getNoteKey(tied.tick, pitch), result),
      );
    }
  }
  return store;
}
