import { TRAINERS } from '@/engine/trainers/catalog';
import { readPlanSteps } from '@/hooks/today/readPlanSteps';
import type { MemoryStores } from '@/test/fakes/stores';

import { launchStorage } from './launchStorage';
import {
  createNewPiece,
  createNewRun,
  SAMPLE_DATE,
  SAMPLE_WEEK_START,
  savePlanWithQuota,
} from './sampleData';

/** Imports `pieceCount` pieces and saves `runCount` runs across them. The last piece has the active plan. */
export async function createLibrary(pieceCount: number, runCount: number): Promise<MemoryStores> {
  const { storage, stores } = await launchStorage();
  const runsPerPiece = runCount / pieceCount;
  for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex++) {
    const { id } = await storage.importPiece(createNewPiece(`Piece ${pieceIndex}`));
    for (let runIndex = 0; runIndex < runsPerPiece; runIndex++) {
      await storage.saveRun(createNewRun(storage, id, { overall: 60 + runIndex }));
    }
    await savePlanWithQuota(storage, id);
    await storage.updateRecord({ name: 'lastActivity' }, () => ({ kind: 'plan', pieceId: id }));
  }
  return stores;
}

/** Launches, and reads what Today shows: the next step with its bars, the week and the recent scores. */
export async function readToday(stores: MemoryStores): Promise<void> {
  const { storage } = await launchStorage(stores);
  await storage.getRecord({ name: 'settings' });
  await storage.getRecord({ name: 'pathProgress' });
  for (const { id } of TRAINERS) await storage.getRecord({ name: 'trainerProgress', id });
  await storage.getWeek(SAMPLE_WEEK_START);
  for (const { pieceId } of await storage.getRecentScores()) await storage.getImportedPiece(pieceId);
  await storage.getRecord({ name: 'lastActivity' });
  const pieceIds = (await storage.getRecord({ name: 'recentPlans' })) ?? [];
  const { passageStep } = await readPlanSteps(storage, pieceIds, SAMPLE_DATE);
  if (!passageStep) throw new Error(`no passageStep among pieceIds ${pieceIds.join()}`);
}
