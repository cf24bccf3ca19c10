import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { AccessibilityInfo } from 'react-native';

import { gradeRun } from '@/engine/grading/gradeRun';
import { DEFAULT_TOOLS } from '@/engine/playback/tools';
import { convertToEvents, createKeystrokes } from '@/engine/simulation/keystrokes';
import { DISK_FULL_MESSAGE } from '@/test/fakes/stores';
import { compileAt60, createGradingInput } from '@/test/fixtures/gradingFixture';
import { advanceTime, advanceUntil, pressControl, renderApp } from '@/test/harness/renderApp';

const STUDY = `title: Study
meter: 2/4
R: C5/4 D | [C5 E G]/2 | [D5 F A]/2 | C5/2 |
L: C3/2   | C          | D          | C    |`;

function playExactly() {
  return {};
}

function missRightHandOfFirstBar({ note }) {
  return note.barIndex === 0 && note.hand === 'R' ? [] : {};
}

function splitChordOfThirdBar({ note, pitch, timeMs }) {
  return note.barIndex === 2 && note.hand === 'R'
    ? { timeMs: timeMs + { 74: -45, 77: 0, 81: 45 }[pitch] }
    : {};
}

function makeBothFaults(keystroke) {
  return keystroke.note.barIndex === 0 ? missRightHandOfFirstBar(keystroke) : splitChordOfThirdBar(keystroke);
}

function createEvents(timeline, edit) {
  const keystrokes = createKeystrokes(timeline).flatMap((keystroke) =>
    [edit(keystroke)].flat().map((changes) => ({ ...keystroke, ...changes })),
  );
  return convertToEvents(keystrokes, []);
}

/** Opens the app with one imported piece, which has one stored Grade run for each of `storedEdits`. */
async function renderWithPiece({ notation = STUDY, storedEdits = [], ...options } = {}) {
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

async function openStoredReport(edit, options) {
  const app = await renderWithPiece({ storedEdits: [edit], ...options });
  await app.navigateTo('Report', { pieceId: app.pieceId, runId: app.runIds[0] });
  return app;
}

/** Starts Grade and schedules the performance, without waiting for it. */
async function startGrade(app, edit) {
  await app.navigateTo('Player', { pieceId: app.pieceId, mode: 'grade' });
  await pressControl('Start playing');
  const { timeline, originMs } = app.pianist.getExpectation();
  app.midi.replayEvents(
    createEvents(timeline, edit).map((event) => ({ ...event, timeMs: originMs + event.timeMs })),
  );
  return (timeMs) => advanceTime(originMs + timeMs - app.services.clock.getTimeMs());
}

async function waitForReport(app) {
  await advanceUntil(() => app.getRouteName() === 'Report');
  await advanceTime();
}

async function getTrend(app) {
  const [summary] = await app.services.storage.getPieceSummaries([app.pieceId]);
  return summary.gradeSeries.flatMap(({ trend }) => trend);
}

function listBarLabels(pattern) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

describe('after a Grade run', () => {
  it('acceptance check 4: a run with no notes says that nothing was heard and leaves the trend unchanged', async () => {
    const app = await renderWithPiece({ storedEdits: [playExactly] });
    const advanceTo = await startGrade(app, () => []);
    await advanceTo(3000);
    await pressControl('Stop');
    await waitForReport(app);

    expect(screen.getByText('Nothing was heard')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/out of 100/)).toBeNull();
    expect(await getTrend(app)).toEqual([100]);
    expect(await app.services.storage.listRuns(app.pieceId)).toHaveLength(1);
  });

  it('announces a new best with the change from the last run', async () => {
    const app = await renderWithPiece({ storedEdits: [makeBothFaults] });
    await startGrade(app, splitChordOfThirdBar);
    await waitForReport(app);

    expect(screen.getByLabelText('Score 87 out of 100')).toBeOnTheScreen();
    expect(screen.getByText('New best')).toBeOnTheScreen();
    expect(screen.getByText('Up 14 on last run')).toBeOnTheScreen();
  });

  it('labels an early Stop and keeps the run out of the trend', async () => {
    const app = await renderWithPiece();
    const advanceTo = await startGrade(app, playExactly);
    await advanceTo(3500);
    await pressControl('Stop');
    await waitForReport(app);

    expect(screen.getByText('Stopped at bar 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bar 3, not reached')).toBeOnTheScreen();
    expect(await getTrend(app)).toEqual([]);
    expect(await app.services.storage.listRuns(app.pieceId)).toHaveLength(1);
  });

  it('keeps the report on screen when saving fails, and saves on Retry', async () => {
    const app = await renderWithPiece();
    await startGrade(app, playExactly);
    app.stores.faults.failWrites({ message: DISK_FULL_MESSAGE });
    await waitForReport(app);
    expect(screen.getByText('This device is out of space. Free some, then try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score 100 out of 100')).toBeOnTheScreen();

    app.stores.faults.clear();
    await pressControl('Retry saving');
    expect(screen.queryByText('This run is not saved yet')).toBeNull();
    expect(await getTrend(app)).toEqual([100]);
  });

  it('saves a run that could not be saved together with the next run', async () => {
    const app = await renderWithPiece();
    await startGrade(app, splitChordOfThirdBar);
    app.stores.faults.failWrites();
    await waitForReport(app);
    app.stores.faults.clear();
    await pressControl('Back');
    await startGrade(app, playExactly);
    await waitForReport(app);

    expect(await getTrend(app)).toEqual([87, 100]);
  });

  it('offers calibration when every note is late by the same amount', async () => {
    const app = await renderWithPiece();
    await startGrade(app, ({ timeMs }) => ({ timeMs: timeMs + 90 }));
    await waitForReport(app);
    expect(screen.getByText(/A steady 90 ms late/)).toBeOnTheScreen();

    await pressControl('Calibrate');
    expect(app.getRouteName()).toBe('Calibration');
  });
});

describe('a stored report', () => {
  it('acceptance check 7: tapping Chords recolours the bars by chord score only', async () => {
    await openStoredReport(makeBothFaults);
    expect(screen.getByLabelText('Bar 1, weak')).toBeOnTheScreen();

    await pressControl('Breakdown', 'tab');
    await pressControl('Chords, 50', 'radio');
    expect(listBarLabels(/^Bar \d, (no score|score)/)).toEqual([
      'Bar 1, no score',
      'Bar 2, score 100',
      'Bar 3, score 0',
      'Bar 4, no score',
    ]);
    expect(listBarLabels(/^Bar \d, (good|fair|weak)/)).toEqual(['Bar 2, good', 'Bar 3, weak']);
  });

  it('says why a component was not measured', async () => {
    await openStoredReport(playExactly, { deviceName: 'tablet' });
    await pressControl('Pedal, Not marked', 'radio');
    expect(screen.getByText(/not measured, because these bars have no pedal marks/)).toBeOnTheScreen();
  });

  it('calls a perfect run flawless and offers no loop', async () => {
    await openStoredReport(playExactly);
    expect(screen.getByText('Flawless')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Loop worst bars' })).toBeNull();
  });

  it('loops the worst bars at a reduced tempo', async () => {
    const app = await openStoredReport(splitChordOfThirdBar);
    await pressControl('Loop worst bars');
    await pressControl('Start playing');
    expect(app.pianist.getExpectation().timeline).toMatchObject({
      bars: [{ barIndex: 2 }],
      durationMs: expect.closeTo(2000 / 0.7),
    });
  });

  it('loops the worst bars in time and with both hands, whatever Play last used', async () => {
    const app = await openStoredReport(splitChordOfThirdBar);
    const tools = { ...DEFAULT_TOOLS, pacing: 'follow', hands: ['L'] };
    await app.services.storage.updateRecord({ name: 'playerTools', id: app.pieceId }, () => tools);
    await pressControl('Loop worst bars');
    await pressControl('Start playing');
    expect(app.pianist.getExpectation()).toMatchObject({ kind: 'timed', hands: ['L', 'R'] });
  });

  it('has closed the replay on return from a loop', async () => {
    await openStoredReport(splitChordOfThirdBar);
    await pressControl('Hear my run');
    await pressControl('Loop worst bars');
    await pressControl('Stop');
    expect(screen.getByRole('button', { name: 'Hear my run' })).toBeOnTheScreen();
  });

  it('announces the score to a screen reader', async () => {
    await openStoredReport(playExactly);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Score 100 out of 100/),
    );
  });

  it('lists the notes of a bar with their offsets, wrong keys included', async () => {
    await openStoredReport(
      ({ pitch, timeMs }) =>
        ({ 48: { timeMs: timeMs + 84 }, 74: { pitch: 75, timeMs: timeMs - 12 } })[pitch] ?? {},
    );
    await pressControl(/^Bar 1, score/);
    expect(listBarLabels(/^[A-G]\S*\d, /)).toEqual([
      'C3, Left hand, Late +84 ms',
      'C5, Right hand, Right 0 ms',
      'D5, Right hand, Missed',
      'E♭5, Not written, Wrong −12 ms',
    ]);
  });

  it('lists both passes of a repeated bar', async () => {
    await openStoredReport(playExactly, { notation: 'title: Repeat\nR: |: C4/1 :|' });
    await pressControl(/^Bar 1, score/);
    expect(screen.getAllByText(/^(First|Second) time$/)).toHaveLength(2);
  });

  it('reaches any bar of 990 through the heat strip', async () => {
    const notation = `title: Long\nR: ${'C4/1 | '.repeat(990)}`;
    await openStoredReport(({ note }) => (note.barIndex === 699 ? [] : {}), { notation });
    await pressControl('Bars 694 to 714, average 95, lowest 0');
    await pressControl('Bar 700, score 0');
    expect(screen.getByLabelText('C4, Right hand, Missed')).toBeOnTheScreen();
  });

  it('replays one bar as played and then as written', async () => {
    const app = await openStoredReport(missRightHandOfFirstBar);
    const listHeardPitches = () => app.services.audioOutput.getHeardEvents().map(({ pitch }) => pitch);
    await pressControl(/^Bar 1, score/);
    await pressControl('Hear this bar');
    await advanceTime(3000);
    expect(listHeardPitches()).toEqual([48]);

    await pressControl('As written', 'radio');
    await advanceTime(3000);
    expect(listHeardPitches()).toEqual([48, 48, 72, 74]);
  });

  it('resumes a paused replay from the start of its bar', async () => {
    const app = await openStoredReport(playExactly);
    await pressControl('Hear my run');
    await advanceTime(5000);
    await pressControl('Pause');
    await pressControl('Play');
    const { program } = app.services.audioOutput.playbacks.at(-1);
    expect(program.getEvents(0, 1000).map(({ pitch }) => pitch)).toEqual([50, 74, 77, 81]);
  });

  it('links to the scoring guide', async () => {
    await openStoredReport(playExactly);
    await pressControl('How scoring works');
    expect(screen.getByText('The seven parts')).toBeOnTheScreen();
  });

  it('says so when the run no longer exists', async () => {
    const app = await renderWithPiece();
    await app.navigateTo('Report', { pieceId: app.pieceId, runId: 'unknown' });
    expect(screen.getByText('This report is gone')).toBeOnTheScreen();
  });
});
