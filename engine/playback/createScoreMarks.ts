import { getNoteKey } from '@/engine/score/noteKey';
import { createKeyedStore } from '@/engine/store/createKeyedStore';
import type { BarMarks, NoteMark } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';
import type { ExpectedNote, PlayedBar } from '@/types/timeline';

const LOOKAHEAD_BAR_COUNT = 2;
const MAX_WRONG_KEYS_PER_BAR = 24;
const NO_MARKS: BarMarks = { notes: new Map() };

export interface ScoreMarks {
  /** Keyed by `barIndex`. */
  store: ReadonlyKeyedStore<BarMarks>;
  getMark(note: ExpectedNote): NoteMark | undefined;
  setMark(note: ExpectedNote, mark: NoteMark | undefined): void;
  /** Draws `pitch` beside `note`, and returns the function that removes it. */
  addWrongKey(note: ExpectedNote, pitch: number): () => void;
  /** Clears the marks of an earlier pass from the bars that a repeat brings back. */
  enterBar(playedBars: PlayedBar[], playedBarIndex: number): void;
  clearFrom(playedBarIndex: number): void;
}

/** The live colours of the score. A written bar shows its latest pass. */
export function createScoreMarks(): ScoreMarks {
  const store = createKeyedStore<BarMarks>();
  /** The `playedBarIndex` whose marks each written bar shows. */
  const shownPlayedBarIndexes = new Map<number, number>();

  function updateBar(barIndex: number, playedBarIndex: number, update: (marks: BarMarks) => BarMarks): void {
    const shownPlayedBarIndex = shownPlayedBarIndexes.get(barIndex) ?? playedBarIndex;
    if (shownPlayedBarIndex > playedBarIndex) return;
    shownPlayedBarIndexes.set(barIndex, playedBarIndex);
    store.set(barIndex, update((shownPlayedBarIndex === playedBarIndex && store.get(barIndex)) || NO_MARKS));
  }

  function clearBars(shouldClear: (barIndex: number, shownPlayedBarIndex: number) => boolean): void {
    shownPlayedBarIndexes.forEach((shownPlayedBarIndex, barIndex) => {
      if (shouldClear(barIndex, shownPlayedBarIndex)) clearBar(barIndex);
    });
  }

  function clearBar(barIndex: number): void {
    shownPlayedBarIndexes.delete(barIndex);
    store.set(barIndex, undefined);
  }

  return {
    store,
    getMark: ({ barIndex, playedBarIndex, tick, pitch }) =>
      shownPlayedBarIndexes.get(barIndex) === playedBarIndex
        ? store.get(barIndex)?.notes.get(getNoteKey(tick, pitch))
        : undefined,
    setMark(note, mark) {
      let playedBarIndex = note.playedBarIndex;
      let previousBarIndex = note.barIndex;
      const tiedPositions = mark === 'next' ? [] : (note.tiedPositions ?? []);
      for (const { barIndex, tick } of [note, ...tiedPositions]) {
        if (barIndex !== previousBarIndex) playedBarIndex++;
        previousBarIndex = barIndex;
        updateBar(barIndex, playedBarIndex, (marks) => {
          const noteKey = getNoteKey(tick, note.pitch);
          if (marks.notes.get(noteKey) === mark) return marks;
          const notes = new Map(marks.notes);
          if (mark) notes.set(noteKey, mark);
          else notes.delete(noteKey);
          return { ...marks, notes };
        });
      }
    },
    addWrongKey({ barIndex, playedBarIndex, tick }, pitch) {
      const wrongKey = { tick, pitch };
      updateBar(barIndex, playedBarIndex, (marks) => ({
        ...marks,
        wrongKeys: [...(marks.wrongKeys ?? []), wrongKey].slice(-MAX_WRONG_KEYS_PER_BAR),
      }));
      return () =>
        updateBar(barIndex, playedBarIndex, (marks) => ({
          ...marks,
          wrongKeys: marks.wrongKeys?.filter((other) => other !== wrongKey),
        }));
    },
    enterBar(playedBars, playedBarIndex) {
      const enteredBarIndex = playedBars[playedBarIndex].barIndex;
      if (playedBarIndex > 0 && playedBars[playedBarIndex - 1].barIndex >= enteredBarIndex) {
        clearBars(
          (barIndex, shownPlayedBarIndex) =>
            barIndex >= enteredBarIndex && shownPlayedBarIndex < playedBarIndex,
        );
      }
      for (const { barIndex } of playedBars.slice(playedBarIndex, playedBarIndex + LOOKAHEAD_BAR_COUNT + 1)) {
        if ((shownPlayedBarIndexes.get(barIndex) ?? Infinity) < playedBarIndex - 1) clearBar(barIndex);
      }
    },
    clearFrom: (playedBarIndex) =>
      clearBars((_, shownPlayedBarIndex) => shownPlayedBarIndex >= playedBarIndex),
  };
}
