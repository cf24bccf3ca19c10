import { createMemoryStores } from '@/test/fakes/stores';

import { flushPromises, launchStorage } from './launchStorage';
import { createNewPiece, createNewRun, createNewSession, savePlanWithQuota } from './sampleData';

const FIRST_PIECE = createNewPiece('First');
const SECOND_PIECE = createNewPiece('Second', 20);
const RUN_ID = 'zzzzzzzzz-test';

/** Each takes the storage and the id of a piece that has a run. */
const OPERATIONS = {
  import: (storage) => storage.importPiece(SECOND_PIECE),
  'run saving': (storage, pieceId) =>
    storage.saveRun({ ...createNewRun(storage, pieceId, { overall: 91 }), id: RUN_ID }),
  'session saving': (storage, pieceId) => storage.saveSession(createNewSession(pieceId, { mode: 'play' })),
  'plan creation': (storage, pieceId) => savePlanWithQuota(storage, pieceId),
  deletion: (storage, pieceId) => storage.deletePiece(pieceId),
};

async function launchWithHistory() {
  const { storage, stores } = await launchStorage();
  await storage.saveRun(createNewRun(storage, 'ode-to-joy', { overall: 70 }));
  const { id: pieceId } = await storage.importPiece(FIRST_PIECE);
  await storage.saveRun(createNewRun(storage, pieceId, { overall: 80 }));
  return { storage, stores, pieceId };
}

/** Every key and file with its content, apart from the reports of the injected failures. */
function dumpStores({ values, files }) {
  const entries = [...values, ...files].filter(([key]) => key !== 'v1:reportQueue');
  return Object.fromEntries(entries);
}

/** The stores before and after the operation when nothing fails, and the number of writes that it makes. */
async function runWithoutFault(runOperation) {
  const { storage, stores, pieceId } = await launchWithHistory();
  const before = dumpStores(stores);
  const earlierWriteCount = stores.faults.getWriteCount();
  await runOperation(storage, pieceId);
  return { before, after: dumpStores(stores), writeCount: stores.faults.getWriteCount() - earlierWriteCount };
}

async function runWithFault(runOperation, fault) {
  const launch = await launchWithHistory();
  launch.stores.faults.failWrites(fault);
  const [{ status }] = await Promise.allSettled([runOperation(launch.storage, launch.pieceId)]);
  await flushPromises();
  launch.stores.faults.clear();
  return { ...launch, hasSucceeded: status === 'fulfilled' };
}

// Equal ids in every launch let whole stores be compared.
beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0.5));
afterEach(() => jest.restoreAllMocks());

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  it.each([
    ['one write fails', 1],
    ['the app crashes at a write', Infinity],
  ])('is whole if it resolved and absent if it rejected, when %s', async (_fault, count) => {
    const { before, after, writeCount } = await runWithoutFault(runOperation);
    expect(writeCount).toBeGreaterThan(3);

    for (let afterCount = 0; afterCount < writeCount; afterCount++) {
      const { stores, hasSucceeded } = await runWithFault(runOperation, { afterCount, count });
      await launchStorage(stores);
      expect({ afterCount, ...dumpStores(stores) }).toEqual({
        afterCount,
        ...(hasSucceeded ? after : before),
      });
    }
  });

  it('is whole or absent when the recovery at the next launch crashes too', async () => {
    const { before, after, writeCount } = await runWithoutFault(runOperation);

    for (let afterCount = 0; afterCount < writeCount; afterCount++) {
      const { stores: crashedStores, hasSucceeded } = await runWithFault(runOperation, { afterCount });
      for (let recoveredCount = 0; recoveredCount < writeCount; recoveredCount++) {
        const stores = createMemoryStores(crashedStores);
        stores.faults.failWrites({ afterCount: recoveredCount });
        await launchStorage(stores);
        stores.faults.clear();
        await launchStorage(stores);
        expect(dumpStores(stores)).toEqual(hasSucceeded ? after : before);
      }
    }
  });
});

describe.each(['import', 'run saving', 'plan creation', 'deletion'])('a retry of %s', (name) => {
  it('gives the same stores as an attempt that never failed', async () => {
    const runOperation = OPERATIONS[name];
    const { after, writeCount } = await runWithoutFault(runOperation);

    for (let afterCount = 0; afterCount < writeCount; afterCount++) {
      const { storage, stores, pieceId, hasSucceeded } = await runWithFault(runOperation, { afterCount });
      if (!hasSucceeded) await runOperation(storage, pieceId);
      await launchStorage(stores);
      expect(dumpStores(stores)).toEqual(after);
    }
  });
});

it('does not list a piece whose deletion is unfinished', async () => {
  const { storage } = await runWithFault(OPERATIONS.deletion, { afterCount: 1 });

  expect(await storage.listImportedPieces()).toEqual([]);
});

it('keeps a piece that is imported again while its deletion is unfinished', async () => {
  const { storage, stores, pieceId } = await runWithFault(OPERATIONS.deletion, { afterCount: 1 });
  await storage.importPiece(FIRST_PIECE);

  const relaunch = await launchStorage(stores);

  expect((await relaunch.storage.getScore(pieceId)).title).toBe('First');
  expect(await relaunch.storage.listRuns(pieceId)).toEqual([]);
});

it('shows a committed run while the disk still refuses its records', async () => {
  const { storage, stores, pieceId } = await launchWithHistory();
  // The mark, the run's file and the journal are written.
  stores.faults.failWrites({ afterCount: 3 });
  await OPERATIONS['run saving'](storage, pieceId);

  const relaunch = await launchStorage(stores);

  expect((await relaunch.storage.listRuns(pieceId)).map((run) => run.overall)).toEqual([91, 80]);
});
