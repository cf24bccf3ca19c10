import { createLibrary, readToday } from './largeLibrary';
import { launchStorage } from './launchStorage';
import { createNewRun, createNewSession, PERFECT_RUN, SAMPLE_WEEK_START } from './sampleData';

async function saveGrades(storage, overalls) {
  const runs = [];
  for (const overall of overalls) runs.push(await storage.saveRun(createNewRun(storage, 'ode', { overall })));
  return runs;
}

async function readGradeSeries(storage) {
  return (await storage.getPieceSummaries(['ode']))[0].gradeSeries;
}

it('reopens a run with its grade, events and session after a relaunch', async () => {
  const { storage, stores } = await launchStorage();
  const run = await storage.saveRun(createNewRun(storage, 'ode'));

  const storedRun = await (await launchStorage(stores)).storage.getRun('ode', run.id);

  expect(storedRun).toEqual({
    ...PERFECT_RUN,
    run,
    session: { ...createNewSession('ode'), id: run.sessionId },
  });
});

it('lists runs newest first', async () => {
  const { storage } = await launchStorage();
  await saveGrades(storage, [60, 90, 70]);

  expect((await storage.listRuns('ode')).map((run) => run.overall)).toEqual([70, 90, 60]);
});

it('gives a first run no comparison', async () => {
  const { storage } = await launchStorage();

  const [run] = await saveGrades(storage, [90]);

  expect(run.comparison).toBeUndefined();
});

it('compares a run with the last and the best before it', async () => {
  const { storage } = await launchStorage();

  const runs = await saveGrades(storage, [90, 60, 70]);

  expect(runs[2].comparison).toEqual({ previousOverall: 60, previousBest: 90 });
});

it.each([
  ['a run that was stopped early', { stoppedAtBarIndex: 1 }, {}],
  ['a Coach run', {}, { mode: 'coach' }],
])('keeps %s in the history but out of the best score and the trend', async (_name, grade, session) => {
  const { storage } = await launchStorage();
  await saveGrades(storage, [60]);

  await storage.saveRun(createNewRun(storage, 'ode', grade, session));

  expect(await storage.listRuns('ode')).toHaveLength(2);
  expect(await readGradeSeries(storage)).toMatchObject([{ best: 60, trend: [60] }]);
});

it('counts a run once when it is saved twice', async () => {
  const { storage } = await launchStorage();
  const newRun = createNewRun(storage, 'ode', { overall: 60 });

  await Promise.all([storage.saveRun(newRun), storage.saveRun(newRun)]);

  expect(await readGradeSeries(storage)).toMatchObject([{ trend: [60] }]);
});

it('refuses a run in which nothing was heard', async () => {
  const { storage } = await launchStorage();

  await expect(storage.saveRun(createNewRun(storage, 'ode', { notesHeard: 0 }))).rejects.toThrow(
    'notesHeard',
  );
});

it('keeps the ten latest scores', async () => {
  const { storage } = await launchStorage();
  await saveGrades(storage, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);

  expect((await storage.getRecentScores()).map((score) => score.overall)).toEqual([
    11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
  ]);
});

it('leaves a run without a timing score out of the latest scores', async () => {
  const { storage } = await launchStorage();
  const components = { ...PERFECT_RUN.grade.components, timing: null };

  await storage.saveRun(createNewRun(storage, 'ode', { components }, { mode: 'coach' }));

  expect(await storage.getRecentScores()).toEqual([]);
});

it('adds a session to the week and day on which it started', async () => {
  const { storage } = await launchStorage();
  const startedAt = new Date(2027, 0, 10, 23, 58).toISOString();

  await storage.saveSession(createNewSession('ode', { mode: 'play', startedAt }));

  expect((await storage.getWeek('2027-01-04')).dailyPlayingMs).toEqual([0, 0, 0, 0, 0, 0, 60_000]);
  expect((await storage.getWeek(SAMPLE_WEEK_START)).dailyPlayingMs).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

describe('with 500 pieces and 10,000 runs', () => {
  let largeStores;
  beforeAll(async () => {
    largeStores = await createLibrary(500, 10_000);
  });

  async function listTodayReads(stores) {
    stores.readLog.length = 0;
    await readToday(stores);
    return stores.readLog.map((source) => source.replace(/file-[\w-]+/, 'PIECE'));
  }

  it('launch and Today make the same reads as with 20 pieces and 100 runs', async () => {
    expect(await listTodayReads(largeStores)).toEqual(await listTodayReads(await createLibrary(20, 100)));
  });

  it('launch and Today list no keys or files and read no run', async () => {
    const reads = await listTodayReads(largeStores);

    expect(reads.filter((source) => /^(list |runs\/|v1:run:|v1:session:)/.test(source))).toEqual([]);
  });

  it('no value is longer than 20,000 characters', () => {
    expect([...largeStores.values].filter(([, value]) => value.length > 20_000)).toEqual([]);
  });
});
