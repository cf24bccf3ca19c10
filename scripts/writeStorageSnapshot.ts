/**
 * Writes what this release stores, for test/storage/snapshot.test.ts. Once a snapshot has shipped it is never
 * written again: every later release has to read it as it is.
 */
import { strFromU8 } from 'fflate';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { DEFAULT_METRONOME_SETTINGS } from '@/engine/metronome/settings';
import { flushPromises, launchStorage } from '@/test/storage/launchStorage';
import { createNewPiece, createNewRun, createPlan, SAMPLE_WEEK_START } from '@/test/storage/sampleData';
import type { FeatureKey, FeatureRecords } from '@/types/storage';

const SNAPSHOT_PATH = path.join(__dirname, '../test/storage/snapshots/v1.json');

/** One of each record. The type makes a new or extended record fail to compile until it is listed here. */
function createFeatureRecords(pieceId: string): FeatureRecords {
  return {
    settings: {
      ...DEFAULT_SETTINGS,
      isFirstSessionComplete: true,
      deviceId: 'usb-piano',
      inputProfiles: { 'usb-piano': { latencyMs: 24, keyCount: 88 } },
    },
    playerTools: { pacing: 'wait', isAdaptive: false, hands: ['R'], tempoPct: 80, isClickOn: true },
    plan: createPlan(pieceId),
    weeklyQuota: { weekStart: SAMPLE_WEEK_START, plansUsed: 1 },
    pathProgress: { units: [{ unitId: 1, status: 'passed', bestScore: 92 }] },
    trainerProgress: { trainerId: 'notes', level: 2, missedItems: [], cleanRounds: 1 },
    sightReadingProgress: { level: 3 },
    metronomeSettings: { ...DEFAULT_METRONOME_SETTINGS, bpm: 72 },
    lastActivity: { kind: 'plan', pieceId },
    recentPlans: [pieceId],
  };
}

async function writeSnapshot(): Promise<void> {
  const { storage, reportSink, stores } = await launchStorage();
  const { id: pieceId } = await storage.importPiece(createNewPiece('Study'));
  await storage.updatePiece(pieceId, { title: 'Étude', tempoRatio: 0.5 });
  const idsByName: Record<string, string> = { playerTools: pieceId, plan: pieceId, trainerProgress: 'notes' };
  for (const [name, record] of Object.entries(createFeatureRecords(pieceId))) {
    await storage.updateRecord({ name, id: idsByName[name] } as FeatureKey, () => record);
  }
  await storage.saveRun(createNewRun(storage, pieceId, { overall: 78 }));
  await storage.saveRun(createNewRun(storage, pieceId, { overall: 86 }));
  reportSink.send({ area: 'audio', code: 'load_failed' });
  await flushPromises();

  // The last run is interrupted after its mark, file and journal, so that the snapshot holds those too.
  stores.faults.failWrites({ afterCount: 3 });
  await storage.saveRun(createNewRun(storage, pieceId, { overall: 82 }));

  const files = [...stores.files].map(([name, content]) => [
    name,
    typeof content === 'string' ? content : strFromU8(content),
  ]);
  const snapshot = { values: Object.fromEntries(stores.values), files: Object.fromEntries(files) };
  writeFileSync(SNAPSHOT_PATH, `${JSON.stringify(snapshot, null, 2)}\n`);
}

void writeSnapshot();
