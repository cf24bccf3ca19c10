import { describeStorageError } from '@/engine/store/StorageError';
import { createFakeReportSink } from '@/test/fakes/reportSink';
import { createMemoryStores, DISK_FULL_MESSAGE } from '@/test/fakes/stores';

import { flushPromises, launchStorage } from './launchStorage';
import { createNewPiece, createNewRun, SAMPLE_WEEK_START, savePlanWithQuota } from './sampleData';

async function launchWithHistory() {
  const downstreamSink = createFakeReportSink();
  const { storage, stores } = await launchStorage(createMemoryStores(), downstreamSink);
  const { id: pieceId } = await storage.importPiece(createNewPiece('Study', 20));
  const firstRun = await storage.saveRun(createNewRun(storage, pieceId, { overall: 80 }));
  await storage.saveRun(createNewRun(storage, pieceId, { overall: 75 }));
  await savePlanWithQuota(storage, pieceId);
  return { storage, stores, downstreamSink, pieceId, runId: firstRun.id };
}

describe('a corrupt record', () => {
  it.each([
    ['truncated JSON', '{"id":"0'],
    ['the wrong shape', '{"overall":"eighty"}'],
    ['null', 'null'],
  ])('with %s is dropped alone', async (_kind, text) => {
    const { storage, stores, pieceId, runId } = await launchWithHistory();
    const corruptKey = `v1:run:${pieceId}:${runId}`;
    const otherValues = [...stores.values].filter(([key]) => key !== corruptKey);
    stores.values.set(corruptKey, text);

    const runs = await storage.listRuns(pieceId);

    expect(runs.map((run) => run.overall)).toEqual([75]);
    expect([...stores.values].filter(([key]) => key !== 'v1:reportQueue')).toEqual(otherValues);
  });

  it('is reported by a code alone', async () => {
    const { storage, stores, downstreamSink } = await launchWithHistory();
    stores.values.set('v1:weeklyQuota', '[]');

    await storage.getRecord({ name: 'weeklyQuota' });
    await flushPromises();

    expect(downstreamSink.events).toEqual([{ area: 'storage', code: 'corrupt_record' }]);
  });

  it('that is a plan is no longer counted in the summary of its piece', async () => {
    const { storage, stores, pieceId } = await launchWithHistory();
    stores.values.set(`v1:plan:${pieceId}`, '{');

    await storage.getRecord({ name: 'plan', id: pieceId });

    expect(await storage.getPieceSummaries([pieceId])).toMatchObject([{ plan: { status: 'none' } }]);
  });

  it('does not stop a read on a full disk', async () => {
    const { storage, stores } = await launchWithHistory();
    stores.values.set('v1:settings', '{');
    stores.faults.failWrites({ message: DISK_FULL_MESSAGE });

    expect(await storage.getRecord({ name: 'settings' })).toBeUndefined();
  });
});

describe('a corrupt index', () => {
  it.each([
    [
      'piece summary',
      (pieceId) => `v1:pieceSummary:${pieceId}`,
      (storage, pieceId) => storage.getPieceSummaries([pieceId]),
    ],
    ['week', () => `v1:week:${SAMPLE_WEEK_START}`, (storage) => storage.getWeek(SAMPLE_WEEK_START)],
    ['list of recent scores', () => 'v1:recentScores', (storage) => storage.getRecentScores()],
    ['list of pieces', () => 'v1:pieceIds', (storage) => storage.listImportedPieces()],
  ])('is rebuilt: the %s', async (_name, getKey, readIndex) => {
    const { storage, stores, pieceId } = await launchWithHistory();
    const expected = await readIndex(storage, pieceId);
    stores.values.set(getKey(pieceId), '{');

    expect(await readIndex(storage, pieceId)).toEqual(expected);
    expect(await readIndex((await launchStorage(stores)).storage, pieceId)).toEqual(expected);
  });
});

describe('a score file whose record was lost', () => {
  it('gets a new record and keeps its runs', async () => {
    const { stores, pieceId } = await launchWithHistory();
    stores.values.set(`v1:piece:${pieceId}`, '{');

    const { storage } = await launchStorage(stores);

    expect(await storage.listImportedPieces()).toMatchObject([{ id: pieceId, title: 'Study', barCount: 20 }]);
    expect(await storage.listRuns(pieceId)).toHaveLength(2);
  });

  it('is found when every record was lost', async () => {
    const { stores } = await launchWithHistory();
    stores.values.clear();

    const { storage } = await launchStorage(stores);

    expect(await storage.listImportedPieces()).toMatchObject([{ title: 'Study' }]);
  });
});

describe('a lost file', () => {
  it('makes a piece unreadable when its cache is lost too', async () => {
    const { storage, stores, pieceId } = await launchWithHistory();
    stores.files.clear();

    await expect(storage.getScore(pieceId)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('is replaced by importing the same bytes again', async () => {
    const { storage, stores, pieceId } = await launchWithHistory();
    stores.files.clear();

    await storage.findPieceByContent(createNewPiece('Study', 20).bytes);

    expect((await storage.getScore(pieceId)).bars).toHaveLength(20);
  });

  it('keeps its grades when it is imported again after its record was lost too', async () => {
    const { storage, stores, pieceId } = await launchWithHistory();
    const expectedSummaries = await storage.getPieceSummaries([pieceId]);
    stores.files.delete(`scores/${pieceId}`);
    stores.values.delete(`v1:piece:${pieceId}`);

    await storage.importPiece(createNewPiece('Study', 20));

    expect(await storage.getPieceSummaries([pieceId])).toEqual(expectedSummaries);
  });

  it('makes only its own run unreadable', async () => {
    const { storage, stores, pieceId, runId } = await launchWithHistory();
    stores.files.set(`runs/${pieceId}/${runId}`, '{"grade":');
    const [otherRun] = await storage.listRuns(pieceId);

    await expect(storage.getRun(pieceId, runId)).rejects.toMatchObject({ code: 'unreadable' });
    expect((await storage.getRun(pieceId, otherRun.id)).grade.overall).toBe(75);
  });
});

describe('a failed read', () => {
  it.each([
    ['a record', (storage) => storage.getRecord({ name: 'weeklyQuota' })],
    ['the pieces', (storage) => storage.listImportedPieces()],
    ['a score', (storage, pieceId) => storage.getScore(pieceId)],
    ['the runs', (storage, pieceId) => storage.listRuns(pieceId)],
    ['the week', (storage) => storage.getWeek(SAMPLE_WEEK_START)],
  ])('of %s rejects rather than looking empty', async (_name, read) => {
    const { storage, stores, pieceId } = await launchWithHistory();
    stores.faults.failReads();

    await expect(read(storage, pieceId)).rejects.toMatchObject({ code: 'read_failed' });
  });

  it('does not let an update overwrite the record', async () => {
    const { storage, stores } = await launchWithHistory();
    const valuesBefore = new Map(stores.values);
    stores.faults.failReads();

    await expect(storage.addPlayingTime(1000)).rejects.toMatchObject({ code: 'read_failed' });
    expect(stores.values).toEqual(valuesBefore);
  });

  it('at launch deletes nothing', async () => {
    const { stores } = await launchWithHistory();
    const filesBefore = new Map(stores.files);
    stores.faults.failReads();

    await launchStorage(stores);

    expect(stores.files).toEqual(filesBefore);
  });
});

it.each([
  DISK_FULL_MESSAGE,
  'database or disk is full (code 13 SQLITE_FULL)',
  'You can’t save the file “run” because the volume “User” is out of space.',
])('names a full disk when a write fails with: %s', async (message) => {
  const { storage, stores, pieceId } = await launchWithHistory();
  stores.faults.failWrites({ message });

  const error = await storage.saveRun(createNewRun(storage, pieceId)).catch((reason) => reason);

  expect(describeStorageError(error)).toBe('This device is out of space. Free some, then try again.');
});

it('leaves the keys of an unknown version untouched', async () => {
  const { stores, pieceId } = await launchWithHistory();
  stores.values.set(`v2:run:${pieceId}:a`, 'not JSON');

  await (await launchStorage(stores)).storage.deletePiece(pieceId);

  expect(stores.values.get(`v2:run:${pieceId}:a`)).toBe('not JSON');
});
