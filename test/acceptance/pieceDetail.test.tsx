import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';
import { createNewPiece, createNewRun, PERFECT_RUN, savePlanWithQuota } from '@/test/storage/sampleData';

const MINUET_ID = 'minuet-in-g';

async function openMinuet(options = {}) {
  const app = await renderApp(options);
  await app.navigateTo('PieceDetail', { pieceId: MINUET_ID });
  return app;
}

async function openImportedPiece(newPiece) {
  const app = await renderApp({ prepare: ({ storage }) => storage.importPiece(newPiece) });
  const [{ id: pieceId }] = await app.services.storage.listImportedPieces();
  await app.navigateTo('PieceDetail', { pieceId });
  return { ...app, pieceId };
}

function saveGrades(...grades) {
  return async ({ storage }) => {
    for (const grade of grades) await storage.saveRun(createNewRun(storage, MINUET_ID, grade));
  };
}

it('acceptance check 3: without a keyboard, the Grade card is disabled with the connect message', async () => {
  await openMinuet();

  expect(await screen.findByRole('button', { name: 'Connect a keyboard to grade' })).toBeDisabled();
});

it('enables Grade as soon as a keyboard is plugged in', async () => {
  const app = await openMinuet();

  act(() => app.midi.plugIn());
  await advanceTime();

  expect(await screen.findByRole('button', { name: 'Start graded run' })).toBeEnabled();
});

it.each(['Play freely', 'Start graded run'])('opens the Player from "%s"', async (label) => {
  const app = await openMinuet({ hasKeyboard: true });

  await pressControl(label);

  expect(app.getRouteName()).toBe('Player');
});

it("states the piece's key, meter, length and tempo", async () => {
  await openMinuet();

  expect(await screen.findByText(/G major · 3\/4 · 32 bars · 108 bpm$/)).toBeOnTheScreen();
});

it('shows the best score and the trend', async () => {
  await openMinuet({ prepare: saveGrades({ overall: 63 }, { overall: 88 }, { overall: 82 }) });

  expect(await screen.findByText('88')).toBeOnTheScreen();
  expect(screen.getByText('Up 19 in 3 runs')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 3 grades: 63, 88, 82')).toBeOnTheScreen();
});

it('labels a higher best that was set under other conditions', async () => {
  const conditions = { ...PERFECT_RUN.grade.conditions, baseQuarterBpm: 60 };

  await openMinuet({ prepare: saveGrades({ overall: 95, conditions }, { overall: 70 }) });

  expect(await screen.findByText('Best 95 at a slower tempo')).toBeOnTheScreen();
});

it('shows a run that is saved while the screen is open', async () => {
  const app = await openMinuet();

  await act(() => saveGrades({ overall: 77 })(app.services));

  expect(await screen.findByText('77')).toBeOnTheScreen();
});

it("names the plan's next passage", async () => {
  await openMinuet({ prepare: ({ storage }) => savePlanWithQuota(storage, MINUET_ID) });

  expect(await screen.findByText('Next: bars 1–4, hands together, slowly.')).toBeOnTheScreen();
});

it("says when the next plan is available once the week's is spent", async () => {
  await openMinuet({ prepare: ({ storage }) => savePlanWithQuota(storage, 'ode-to-joy') });

  expect(await screen.findByText('You can make your next plan on Monday.')).toBeOnTheScreen();
});

it('reopens the report of an earlier run from the history', async () => {
  const app = await openMinuet({
    prepare: saveGrades({ overall: 63, stoppedAtBarIndex: 2 }, { overall: 82 }),
  });

  await pressControl('History');
  await pressControl('Grade · stopped early, Today, 18:00, score 63');

  expect(app.getRouteName()).toBe('Report');
  expect(await screen.findByText('63')).toBeOnTheScreen();
});

it("names a Coach run's bars in the history", async () => {
  const session = { mode: 'coach', barNumbers: [5, 8] };
  await openMinuet({
    prepare: ({ storage }) => storage.saveRun(createNewRun(storage, MINUET_ID, {}, session)),
  });

  await pressControl('History');

  expect(screen.getByText('Coach · bars 5–8')).toBeOnTheScreen();
});

it('shows the whole score on a tablet', async () => {
  await openMinuet({ deviceName: 'tablet' });

  expect(await screen.findByLabelText('Score')).toBeOnTheScreen();
});

it('plays the piece on Listen until it is stopped', async () => {
  const { services } = await openMinuet();

  await pressControl('Listen');
  await pressControl('Stop listening');

  const [playback] = services.audioOutput.playbacks;
  expect(playback.program.getEvents(0, 1).map((event) => event.pitch)).toEqual([55, 59, 62, 74]);
  expect(playback.stopTimeMs).toBeDefined();
});

it('keeps the screen awake during Listen', async () => {
  const { services } = await openMinuet();

  await pressControl('Listen');

  expect(services.screenLock.keepAwake).toHaveBeenCalledTimes(1);
});

describe('an inferred tempo', () => {
  async function lowerTempoByTen() {
    await pressControl('Change tempo');
    await pressControl('Decrease tempo by 10');
    await pressControl('Save');
  }

  it('can be changed, and stays changed after a relaunch', async () => {
    const app = await openImportedPiece(createNewPiece('Study'));
    await lowerTempoByTen();

    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.navigateTo('PieceDetail', { pieceId: app.pieceId });

    expect(await screen.findByText(/ 90 bpm$/)).toBeOnTheScreen();
  });

  it('can be reset', async () => {
    await openImportedPiece(createNewPiece('Study'));
    await lowerTempoByTen();

    await pressControl('Change tempo');
    await pressControl('Reset to 100');

    expect(await screen.findByText(/ 100 bpm$/)).toBeOnTheScreen();
  });

  it('stays in its dialog, with the cause, when the disk is full', async () => {
    const app = await openImportedPiece(createNewPiece('Study'));
    app.stores.faults.failWrites({ message: 'ENOSPC' });

    await lowerTempoByTen();

    expect(
      await screen.findByText('This device is out of space. Free some, then try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('90 bpm')).toBeOnTheScreen();
  });

  it('is not offered for a piece that states its tempo', async () => {
    await openMinuet();

    expect(screen.queryByRole('button', { name: 'Change tempo' })).toBeNull();
  });
});

it('says how many notes were left out on import', async () => {
  await openImportedPiece({
    ...createNewPiece('Study'),
    notices: [{ kind: 'notes_out_of_range', noteCount: 3 }],
  });

  expect(await screen.findByText(/^3 notes lie outside/)).toBeOnTheScreen();
});

it('offers no mode for a piece without notes', async () => {
  await openImportedPiece(createNewPiece('Silence', 2, '<note><rest/><duration>2</duration></note>'));

  expect(await screen.findByText('No notes to play')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play freely' })).toBeNull();
});

it('says that a deleted piece is no longer in the library', async () => {
  const app = await renderApp();

  await app.navigateTo('PieceDetail', { pieceId: 'file-deleted' });

  expect(await screen.findByText('This piece is no longer in your library.')).toBeOnTheScreen();
});

it('shows a failed read as an error with a retry, not as a piece without grades', async () => {
  const app = await renderApp({ prepare: saveGrades({ overall: 82 }) });
  app.stores.faults.failReads();
  await app.navigateTo('PieceDetail', { pieceId: MINUET_ID });
  expect(await screen.findByText('This piece could not be opened')).toBeOnTheScreen();

  app.stores.faults.clear();
  await pressControl('Try again');

  expect(await screen.findByText('From 1 run')).toBeOnTheScreen();
});
