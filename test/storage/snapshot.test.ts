import { strToU8 } from 'fflate';

import { RECORD_VALIDATORS } from '@/assets/generated/validators';
import { createFakeReportSink } from '@/test/fakes/reportSink';
import { createMemoryStores } from '@/test/fakes/stores';

import { launchStorage } from './launchStorage';
import snapshot from './snapshots/v1.json';

async function openSnapshot() {
  const stores = createMemoryStores({
    values: new Map(Object.entries(snapshot.values)),
    files: new Map(Object.entries(snapshot.files)),
  });
  const downstreamSink = createFakeReportSink();
  const { storage } = await launchStorage(stores, downstreamSink);
  const [piece] = await storage.listImportedPieces();
  return { storage, downstreamSink, piece };
}

describe('the version 1 snapshot', () => {
  it('has only records that pass validation', () => {
    const invalidKeys = Object.entries(snapshot.values)
      .filter(([key, text]) => !RECORD_VALIDATORS[key.split(':')[1]](JSON.parse(text)))
      .map(([key]) => key);

    expect(invalidKeys).toEqual([]);
  });

  it("opens its piece with the user's title and tempo", async () => {
    const { storage, piece } = await openSnapshot();

    expect(piece).toMatchObject({ title: 'Étude', barCount: 4, tempoRatio: 0.5 });
    expect((await storage.getScore(piece.id)).bars).toHaveLength(4);
  });

  it('recognises its score file when it is imported again', async () => {
    const { storage, piece } = await openSnapshot();

    expect(await storage.findPieceByContent(strToU8(snapshot.files[piece.filePath]))).toEqual(piece);
  });

  it('opens every run, including the one that was still in the journal', async () => {
    const { storage, piece } = await openSnapshot();

    const runs = await storage.listRuns(piece.id);
    const storedRuns = await Promise.all(runs.map((run) => storage.getRun(piece.id, run.id)));

    expect(storedRuns.map(({ grade }) => grade.overall)).toEqual([82, 86, 78]);
  });

  it('has its best score, trend and plan progress', async () => {
    const { storage, piece } = await openSnapshot();

    expect(await storage.getPieceSummaries([piece.id])).toMatchObject([
      { gradeSeries: [{ best: 86, trend: [78, 86, 82] }], plan: { passedCount: 1, passageCount: 3 } },
    ]);
  });

  it('has its playing time', async () => {
    const { storage } = await openSnapshot();

    expect((await storage.getWeek('2027-01-11')).dailyPlayingMs).toEqual([0, 0, 180_000, 0, 0, 0, 0]);
  });

  it.each([
    [{ name: 'settings' }, { deviceId: 'usb-piano' }],
    [{ name: 'weeklyQuota' }, { plansUsed: 1 }],
    [{ name: 'pathProgress' }, { units: [{ unitId: 1, status: 'passed' }] }],
    [{ name: 'trainerProgress', id: 'notes' }, { level: 2 }],
    [{ name: 'sightReadingProgress' }, { level: 3 }],
    [{ name: 'metronomeSettings' }, { bpm: 72 }],
    [{ name: 'lastActivity' }, { kind: 'plan' }],
  ])('has the record %j', async (key, expected) => {
    const { storage } = await openSnapshot();

    expect(await storage.getRecord(key)).toMatchObject(expected);
  });

  it('delivers its queued report', async () => {
    const { downstreamSink } = await openSnapshot();

    expect(downstreamSink.events).toEqual([{ area: 'audio', code: 'load_failed' }]);
  });
});
