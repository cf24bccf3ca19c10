/** The report of an earlier run, read from storage. */
import { screen } from '@testing-library/react-native';

import { DEFAULT_TOOLS } from '@/engine/playback/tools';
import {
  makeBothFaults,
  missRightHandOfFirstBar,
  playExactly,
  renderWithPiece,
  splitChordOfThirdBar,
} from '@/test/harness/gradedRuns';
import { advanceTime, pressControl } from '@/test/harness/renderApp';
import { getLastAnnouncement } from '@/test/harness/system';

async function openStoredReport(edit, options) {
  const app = await renderWithPiece({ storedEdits: [edit], ...options });
  await app.navigateTo('Report', { pieceId: app.pieceId, runId: app.runIds[0] });
  return app;
}

function listLabels(pattern) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

it('acceptance check 7: tapping Chords recolours the bars by chord score only', async () => {
  await openStoredReport(makeBothFaults);
  expect(screen.getByLabelText('Bar 1, weak')).toBeOnTheScreen();

  await pressControl('Breakdown', 'tab');
  await pressControl('Chords, 50', 'radio');
  expect(listLabels(/^Bar \d, (no score|score)/)).toEqual([
    'Bar 1, no score',
    'Bar 2, score 100',
    'Bar 3, score 0',
    'Bar 4, no score',
  ]);
  expect(listLabels(/^Bar \d, (good|fair|weak)/)).toEqual(['Bar 2, good', 'Bar 3, weak']);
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
  expect(getLastAnnouncement()).toMatch(/^Score 100 out of 100/);
});

it('lists the notes of a bar with their offsets, wrong keys included', async () => {
  await openStoredReport(
    ({ pitch, timeMs }) =>
      ({ 48: { timeMs: timeMs + 84 }, 74: { pitch: 75, timeMs: timeMs - 12 } })[pitch] ?? {},
  );
  await pressControl(/^Bar 1, score/);
  expect(listLabels(/^[A-G]\S*\d, /)).toEqual([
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

it('names the pickup in the heat strip', async () => {
  await openStoredReport(playExactly, { notation: 'title: Upbeat\nR: G4/4 | C5/1 |' });
  expect(listLabels(/, score \d+$/)).toEqual(['Pickup, score 100', 'Bar 1, score 100']);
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
  expect(screen.getByText('Report not found')).toBeOnTheScreen();
});
