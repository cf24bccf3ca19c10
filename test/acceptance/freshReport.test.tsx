/** The report that follows a Grade run. */
import { fireEvent, screen } from '@testing-library/react-native';

import { DISK_FULL_MESSAGE } from '@/test/fakes/stores';
import {
  createEvents,
  makeBothFaults,
  playExactly,
  renderWithPiece,
  splitChordOfThirdBar,
} from '@/test/harness/gradedRuns';
import { advanceTime, advanceUntil, pressControl } from '@/test/harness/renderApp';

/** Starts Grade and schedules the performance. Returns a function that advances to a time of the run. */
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

it('says that it is scoring before the report opens', async () => {
  const app = await renderWithPiece();
  const advanceTo = await startGrade(app, playExactly);
  await advanceTo(3500);

  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

  expect(screen.getByText('Scoring your run')).toBeOnTheScreen();
  await waitForReport(app);
});

it('announces a new best with the change from the last run', async () => {
  const app = await renderWithPiece({ storedEdits: [makeBothFaults] });
  await startGrade(app, splitChordOfThirdBar);
  await waitForReport(app);

  expect(screen.getByLabelText('Score 87 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('New best')).toBeOnTheScreen();
  expect(screen.getByText('Up 14 on last run')).toBeOnTheScreen();
});

describe('an early Stop', () => {
  async function stopInSecondBar() {
    const app = await renderWithPiece();
    const advanceTo = await startGrade(app, playExactly);
    await advanceTo(3500);
    await pressControl('Stop');
    await waitForReport(app);
    return app;
  }

  it('shows how far the run got', async () => {
    await stopInSecondBar();

    expect(screen.getByText('Stopped at bar 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bar 3, not reached')).toBeOnTheScreen();
  });

  it('stores the run outside the trend', async () => {
    const app = await stopInSecondBar();

    expect(await app.services.storage.listRuns(app.pieceId)).toHaveLength(1);
    expect(await getTrend(app)).toEqual([]);
  });
});

describe('on a full disk', () => {
  async function finishRunOnFullDisk() {
    const app = await renderWithPiece();
    await startGrade(app, playExactly);
    app.stores.faults.failWrites({ message: DISK_FULL_MESSAGE });
    await waitForReport(app);
    return app;
  }

  it('shows the score with the cause', async () => {
    await finishRunOnFullDisk();

    expect(screen.getByText('This device is out of space. Free some, then try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score 100 out of 100')).toBeOnTheScreen();
  });

  it('keeps the failed save in view on Breakdown', async () => {
    await finishRunOnFullDisk();

    await pressControl('Breakdown', 'tab');

    expect(screen.getByText('This run is not saved yet')).toBeOnTheScreen();
  });

  it('saves the run on Save', async () => {
    const app = await finishRunOnFullDisk();
    app.stores.faults.clear();

    await pressControl('Save this run');

    expect(screen.queryByText('This run is not saved yet')).toBeNull();
    expect(await getTrend(app)).toEqual([100]);
  });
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
