import { launchStorage } from './launchStorage';
import { createNewRun, createPlan, SAMPLE_WEEK_START, savePlanWithQuota } from './sampleData';

const QUOTA_KEY = { name: 'weeklyQuota' };
const EMPTY_QUOTA = { weekStart: SAMPLE_WEEK_START, plansUsed: 0 };

it('reads a record that was never stored as undefined', async () => {
  const { storage } = await launchStorage();

  expect(await storage.getRecord(QUOTA_KEY)).toBeUndefined();
});

it('keeps a record across a relaunch', async () => {
  const { storage, stores } = await launchStorage();
  await storage.updateRecord(QUOTA_KEY, () => EMPTY_QUOTA);

  expect(await (await launchStorage(stores)).storage.getRecord(QUOTA_KEY)).toEqual(EMPTY_QUOTA);
});

it('loses none of 50 concurrent updates', async () => {
  const { storage } = await launchStorage();
  const incrementQuota = (quota = EMPTY_QUOTA) => ({ ...quota, plansUsed: quota.plansUsed + 1 });

  await Promise.all(Array.from({ length: 50 }, () => storage.updateRecord(QUOTA_KEY, incrementQuota)));

  expect((await storage.getRecord(QUOTA_KEY)).plansUsed).toBe(50);
});

it('loses no index update when runs, playing time and a plan are saved at once', async () => {
  const { storage } = await launchStorage();

  await Promise.all([
    storage.saveRun(createNewRun(storage, 'ode', { overall: 70 })),
    storage.addPlayingTime(5000),
    savePlanWithQuota(storage, 'ode'),
    storage.saveRun(createNewRun(storage, 'ode', { overall: 90 })),
  ]);

  expect(await storage.getPieceSummaries(['ode'])).toMatchObject([
    { gradeSeries: [{ trend: [70, 90] }], plan: { status: 'ready' } },
  ]);
  expect((await storage.getWeek(SAMPLE_WEEK_START)).dailyPlayingMs).toEqual([0, 0, 125_000, 0, 0, 0, 0]);
});

it('refuses a record that could not be read back, and names the property', async () => {
  const { storage } = await launchStorage();
  await storage.updateRecord(QUOTA_KEY, () => EMPTY_QUOTA);

  await expect(storage.updateRecord(QUOTA_KEY, (quota) => ({ ...quota, plansUsed: NaN }))).rejects.toThrow(
    'v1:weeklyQuota/plansUsed must be number',
  );
  expect(await storage.getRecord(QUOTA_KEY)).toEqual(EMPTY_QUOTA);
});

it('refuses a value that Android could not read back', async () => {
  const { storage } = await launchStorage();
  const hugeQuota = { ...EMPTY_QUOTA, weekStart: 'x'.repeat(1_000_000) };

  await expect(storage.updateRecord(QUOTA_KEY, () => hugeQuota)).rejects.toThrow('exceeds MAX_VALUE_LENGTH');
});

it('stores nothing of a transaction that throws', async () => {
  const { storage, stores } = await launchStorage();

  const result = storage.runTransaction(async (transaction) => {
    await transaction.setRecord(QUOTA_KEY, EMPTY_QUOTA);
    throw new Error('abandoned');
  });

  await expect(result).rejects.toThrow('abandoned');
  expect(stores.values.size).toBe(0);
});

it('announces the records that a write changed', async () => {
  const { storage } = await launchStorage();
  const listener = jest.fn();
  storage.onChange(listener);

  await storage.updateRecord({ name: 'plan', id: 'ode' }, () => createPlan('ode'));

  expect(listener).toHaveBeenCalledTimes(1);
  expect(listener).toHaveBeenCalledWith(
    expect.arrayContaining([
      { name: 'plan', id: 'ode' },
      { name: 'pieceSummary', id: 'ode' },
    ]),
  );
});

it("summarises a plan's progress", async () => {
  const { storage } = await launchStorage();
  await savePlanWithQuota(storage, 'ode');

  const [{ plan }] = await storage.getPieceSummaries(['ode']);

  expect(plan).toMatchObject({ status: 'ready', passedCount: 1, passageCount: 3, nextPassage: { id: 'p2' } });
});

it.each([
  ['weekly_limit', 'locked'],
  ['too_complex', 'failed'],
])('gives a plan that failed with %s the status %s', async (failureReason, status) => {
  const { storage } = await launchStorage();
  await storage.updateRecord({ name: 'plan', id: 'ode' }, () => ({
    ...createPlan('ode'),
    passages: [],
    failureReason,
  }));

  expect((await storage.getPieceSummaries(['ode']))[0].plan.status).toBe(status);
});
