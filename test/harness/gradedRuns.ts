import { strToU8 } from 'fflate';

import { gradeRun } from '@/engine/grading/gradeRun';
import { convertToEvents, createKeystrokes } from '@/engine/simulation/keystrokes';
import { compileAt60, createGradingInput } from '@/test/fixtures/gradingFixture';

import { renderApp } from './renderApp';

const STUDY_NOTATION = `title: Study
meter: 2/4
R: C5/4 D | [C5 E G]/2 | [D5 F A]/2 | C5/2 |
L: C3/2   | C          | D          | C    |`;

export function playExactly() {
  return {};
}

export function missRightHandOfFirstBar({ note }) {
  return note.barIndex === 0 && note.hand === 'R' ? [] : {};
}

export function splitChordOfThirdBar({ note, pitch, timeMs }) {
  return note.barIndex === 2 && note.hand === 'R'
    ? { timeMs: timeMs + { 74: -45, 77: 0, 81: 45 }[pitch] }
    : {};
}

export function makeBothFaults(keystroke) {
  return keystroke.note.barIndex === 0 ? missRightHandOfFirstBar(keystroke) : splitChordOfThirdBar(keystroke);
}

/** `edit` returns the changes to one keystroke of a perfect run, or `[]` to leave it out. */
export function createEvents(timeline, edit) {
  const keystrokes = createKeystrokes(timeline).flatMap((keystroke) =>
    [edit(keystroke)].flat().map((changes) => ({ ...keystroke, ...changes })),
  );
  return convertToEvents(keystrokes, []);
}

/** Opens the app with one imported piece, which has one stored Grade run for each of `storedEdits`. */
export async function renderWithPiece({ notation = STUDY_NOTATION, storedEdits = [], ...options } = {}) {
  const { score, timeline } = compileAt60(notation);
  const ids = { runIds: [] };
  async function prepare({ storage, clock }) {
    const piece = await storage.importPiece({
      bytes: strToU8(notation),
      format: 'musicxml',
      score,
      notices: [],
    });
    ids.pieceId = piece.id;
    for (const edit of storedEdits) {
      const events = createEvents(timeline, edit);
      const startedAt = clock.getDate().toISOString();
      const session = {
        pieceId: piece.id,
        mode: 'grade',
        startedAt,
        input: 'midi',
        tempoPct: 100,
        playingMs: 8000,
      };
      const grade = gradeRun(createGradingInput(timeline, events));
      ids.runIds.push((await storage.saveRun({ id: storage.createRunId(), session, grade, events })).id);
    }
  }
  return { ...(await renderApp({ hasKeyboard: true, prepare, ...options })), ...ids };
}
