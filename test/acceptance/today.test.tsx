import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { EMPTY_PROGRESS, passUnit, skipToUnit } from '@/engine/path/progress';
import { TRAINERS_BY_ID } from '@/engine/trainers/catalog';
import { STUDY_XML } from '@/test/fixtures/musicXmlFile';
import { openNewPlan, playPassage } from '@/test/harness/coach';
import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';
import { createNewRun } from '@/test/storage/sampleData';

const EMPTY_MESSAGE = 'Start the path or import a piece.';

async function openToday(app) {
  await app.navigateTo('Tabs', { screen: 'Today' });
  await advanceTime(500);
}

async function storePathActivity({ storage }) {
  await storage.updateRecord({ name: 'pathProgress' }, () => ({
    units: [{ unitId: 1, status: 'passed' }],
    lastUnitId: 1,
  }));
  await storage.updateRecord({ name: 'lastActivity' }, () => ({ kind: 'path' }));
}

describe('with nothing to continue', () => {
  it('starts the path', async () => {
    const app = await renderApp();
    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    await pressControl('Start the path');
    expect(app.getRouteName()).toBe('PathMap');
  });

  it('leads to the Library once the path is finished', async () => {
    const progress = passUnit(skipToUnit(EMPTY_PROGRESS, 51), 51, 90);
    const app = await renderApp({
      prepare: ({ storage }) => storage.updateRecord({ name: 'pathProgress' }, () => progress),
    });
    await pressControl('Choose a piece');
    expect(app.getRouteName()).toBe('Library');
  });

  it('imports a piece and opens it', async () => {
    const app = await renderApp();
    app.queuePickedFile('study.xml', strToU8(STUDY_XML));
    await pressControl('Import a piece');
    await advanceTime(500);
    expect(app.getRouteName()).toBe('PieceDetail');
  });
});

describe('the next step', () => {
  it("starts the plan's next passage with one tap", async () => {
    const { app } = await openNewPlan();
    await openToday(app);
    expect(screen.getByText('Bars 1–4 · right hand alone')).toBeOnTheScreen();
    await pressControl('Start');
    expect(app.getRouteName()).toBe('CoachPlayer');
  });

  it('is the unit when the path was practised after the plan', async () => {
    const { app } = await openNewPlan();
    await storePathActivity(app.services);
    await openToday(app);
    expect(screen.getByText(/^Unit 2 · /)).toBeOnTheScreen();
    await pressControl('Start');
    expect(app.getRouteName()).toBe('Unit');
  });

  it('is the weak bars of a Grade run', async () => {
    const { app, pieceId } = await openNewPlan();
    const { storage } = app.services;
    await storage.saveRun(
      createNewRun(storage, pieceId, { practiceRange: { firstBarIndex: 5, lastBarIndex: 6 } }),
    );
    await openToday(app);
    expect(screen.getByText('Weak bars 6–7 · hands together, slowly')).toBeOnTheScreen();
  });

  it('is the piece that was graded when there is no plan', async () => {
    const app = await renderApp({
      prepare: ({ storage }) => storage.saveRun(createNewRun(storage, 'ode-to-joy', { overall: 67 })),
    });
    expect(await screen.findByText('Last grade 67. A plan takes it a few bars at a time.')).toBeOnTheScreen();
    await pressControl('Open piece');
    expect(app.getRouteName()).toBe('PieceDetail');
  });

  it('has a shortcut to the path beside it when it is a piece', async () => {
    const app = await renderApp({
      prepare: ({ storage }) => storage.saveRun(createNewRun(storage, 'ode-to-joy')),
    });
    await pressControl(/Start the path/);
    expect(app.getRouteName()).toBe('PathMap');
  });

  it('is gone when its piece is deleted', async () => {
    const { app, pieceId } = await openNewPlan();
    await app.services.storage.deletePiece(pieceId);
    await openToday(app);
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

it('offers a chapter for review a week after it was passed', async () => {
  const { app } = await openNewPlan();
  await pressControl('Try now: As written');
  await playPassage(app);
  const relaunchedApp = await app.relaunchApp({ date: new Date(2027, 0, 20, 9) });
  await pressControl(/Review bars 1–4/);
  expect(relaunchedApp.getRouteName()).toBe('CoachPlayer');
});

it('offers a trainer review after three misses', async () => {
  const { app } = await openNewPlan();
  const missedItems = TRAINERS_BY_ID.notes.levels[0]
    .listItems()
    .slice(0, 3)
    .map(({ id }) => id);
  await app.services.storage.updateRecord({ name: 'trainerProgress', id: 'notes' }, () => ({
    trainerId: 'notes',
    level: 1,
    cleanRounds: 0,
    missedItems,
  }));
  await openToday(app);
  await pressControl(/Review 3 misses/);
  expect(app.getRouteName()).toBe('Trainer');
});

describe('after a graded run', () => {
  const prepare = ({ storage }) =>
    storage.saveRun(createNewRun(storage, 'ode-to-joy', { overall: 91 }, { playingMs: 300_000 }));

  it("shows the week's minutes", async () => {
    await renderApp({ prepare });
    expect(await screen.findByText('5 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday, 5 minutes')).toBeOnTheScreen();
  });

  it('opens its report from the recent scores', async () => {
    const app = await renderApp({ prepare });
    await pressControl('Ode to Joy, Grade · today, score 91');
    expect(app.getRouteName()).toBe('Report');
  });
});

it('names the bars of a Coach run in the recent scores', async () => {
  const { app } = await openNewPlan();
  await pressControl('Continue');
  await playPassage(app);
  await openToday(app);
  expect(screen.getByRole('button', { name: 'Study, Bars 1–4 · today, score 100' })).toBeOnTheScreen();
});

it('lists only the latest Coach run of the same bars', async () => {
  const { app } = await openNewPlan();
  await pressControl('Continue');
  await playPassage(app);
  await pressControl('Try again');
  await playPassage(app);
  await openToday(app);
  expect(screen.getAllByRole('button', { name: /^Study, Bars 1–4/ })).toHaveLength(1);
});

it('opens a passed unit from the recent scores', async () => {
  const app = await renderApp({
    prepare: ({ storage }) =>
      storage.updateRecord({ name: 'pathProgress' }, (progress) => passUnit(progress, 1, 93)),
  });
  await pressControl('Middle C, Unit 1 · passed, score 93');
  expect(app.getRouteName()).toBe('Unit');
});

it.each([
  [9, 'Good morning'],
  [12, 'Good afternoon'],
  [18, 'Good evening'],
])('at %i o’clock greets with "%s"', async (hour, expected) => {
  await renderApp({ date: new Date(2027, 0, 13, hour) });
  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});
