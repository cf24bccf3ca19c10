import { strToU8 } from 'fflate';

import { readScore } from '@/engine/parsing/readScore';
import { writeMusicXml, writeNote } from '@/test/fixtures/musicXmlFile';

import { flushPromises, launchStorage } from './launchStorage';
import { createNewPiece, createNewRun, SAMPLE_WEEK_START, savePlanWithQuota } from './sampleData';

const NEW_PIECE = createNewPiece('Study', 40);

async function launchWithPiece() {
  const { storage, stores } = await launchStorage();
  const { id: pieceId } = await storage.importPiece(NEW_PIECE);
  return { storage, stores, pieceId };
}

describe('importing', () => {
  it('lists the newest piece first', async () => {
    const { storage } = await launchWithPiece();
    await storage.importPiece(createNewPiece('Waltz'));

    expect(await storage.listImportedPieces()).toMatchObject([
      { title: 'Waltz', barCount: 4, meter: '2/4', format: 'musicxml' },
      { title: 'Study', barCount: 40 },
    ]);
  });

  it('leaves a pickup out of barCount', async () => {
    const { storage } = await launchStorage();
    const bytes = strToU8(writeMusicXml([{ bars: [writeNote('C4', 1), ['number="1"', writeNote('D4')]] }]));

    const piece = await storage.importPiece({ ...readScore(bytes, 'pickup.xml'), bytes });

    expect(piece.barCount).toBe(1);
  });

  it('adds one piece when the same bytes are imported twice at once', async () => {
    const { storage } = await launchStorage();

    await Promise.all([storage.importPiece(NEW_PIECE), storage.importPiece(NEW_PIECE)]);

    expect(await storage.listImportedPieces()).toHaveLength(1);
  });

  it('finds a piece by its bytes', async () => {
    const { storage, pieceId } = await launchWithPiece();

    expect((await storage.findPieceByContent(NEW_PIECE.bytes.slice())).id).toBe(pieceId);
  });

  it('does not find a file that differs in one letter', async () => {
    const { storage } = await launchWithPiece();

    expect(await storage.findPieceByContent(createNewPiece('Stady', 40).bytes)).toBeUndefined();
  });
});

describe('the score cache', () => {
  it('returns the imported score without reading the score file', async () => {
    const { storage, stores, pieceId } = await launchWithPiece();
    stores.readLog.length = 0;

    expect(await storage.getScore(pieceId)).toEqual(NEW_PIECE.score);
    expect(stores.readLog).not.toContain(`scores/${pieceId}`);
  });

  it('reads one segment for the opening bars', async () => {
    const { storage, stores, pieceId } = await launchWithPiece();
    stores.readLog.length = 0;

    await storage.getExcerpt(pieceId, { firstBarIndex: 0, lastBarIndex: 7 });

    expect(stores.readLog).toEqual([`v1:piece:${pieceId}`, `cache/${pieceId}/0.json`]);
  });

  it.each([
    [14, 17, [14, 15, 16, 17]],
    [38, 99, [38, 39]],
    [90, 99, []],
  ])('returns the bars from %i to %i', async (firstBarIndex, lastBarIndex, expectedIndexes) => {
    const { storage, pieceId } = await launchWithPiece();

    const { bars } = await storage.getExcerpt(pieceId, { firstBarIndex, lastBarIndex });

    expect(bars.map((bar) => bar.index)).toEqual(expectedIndexes);
  });

  it.each([
    ['missing', (files, path) => files.delete(path)],
    ['truncated', (files, path) => files.set(path, files.get(path).slice(0, 50))],
    [
      'of another version',
      (files, path) => files.set(path, files.get(path).replace(/"version":\d+/, '"version":0')),
    ],
  ])('is rebuilt when a segment is %s', async (_state, damageFile) => {
    const { storage, stores, pieceId } = await launchWithPiece();
    const filesBefore = new Map(stores.files);
    damageFile(stores.files, `cache/${pieceId}/1.json`);

    expect(await storage.getScore(pieceId)).toEqual(NEW_PIECE.score);
    expect(stores.files).toEqual(filesBefore);
  });

  it('returns the score when the rebuilt cache cannot be written', async () => {
    const { storage, stores, pieceId } = await launchWithPiece();
    stores.files.delete(`cache/${pieceId}/header.json`);
    stores.faults.failWrites();

    expect(await storage.getScore(pieceId)).toEqual(NEW_PIECE.score);
  });
});

it('corrects a stored barCount when the score is read', async () => {
  const { storage, stores, pieceId } = await launchWithPiece();
  const key = `v1:piece:${pieceId}`;
  stores.values.set(key, stores.values.get(key).replace('"barCount":40', '"barCount":41'));

  await storage.getScore(pieceId);

  expect((await storage.getImportedPiece(pieceId)).barCount).toBe(40);
});

describe('changing a piece', () => {
  it('gives the score the new title', async () => {
    const { storage, pieceId } = await launchWithPiece();

    await storage.updatePiece(pieceId, { title: 'Étude "No. 1"' });

    expect((await storage.getScore(pieceId)).title).toBe('Étude "No. 1"');
  });

  it.each([
    ['the score', (storage, pieceId) => storage.getScore(pieceId)],
    [
      'an excerpt',
      (storage, pieceId) => storage.getExcerpt(pieceId, { firstBarIndex: 20, lastBarIndex: 21 }),
    ],
  ])('scales the tempo of %s', async (_name, readMusic) => {
    const { storage, pieceId } = await launchWithPiece();

    await storage.updatePiece(pieceId, { tempoRatio: 0.5 });

    expect((await readMusic(storage, pieceId)).bars.at(-1).quarterBpm).toBe(50);
  });
});

describe('deleting', () => {
  async function launchAfterDeletion() {
    const { storage, stores, pieceId } = await launchWithPiece();
    await storage.saveRun(createNewRun(storage, pieceId));
    await savePlanWithQuota(storage, pieceId);
    await storage.updateRecord({ name: 'lastActivity' }, () => ({ kind: 'plan', pieceId }));
    await storage.deletePiece(pieceId);
    return { storage, stores, pieceId };
  }

  it('leaves no file and no mention of the piece', async () => {
    const { stores, pieceId } = await launchAfterDeletion();

    expect(stores.files.size).toBe(0);
    expect(JSON.stringify([...stores.values])).not.toContain(pieceId);
  });

  it("keeps the week's playing time", async () => {
    const { storage } = await launchAfterDeletion();

    expect((await storage.getWeek(SAMPLE_WEEK_START)).dailyPlayingMs[2]).toBe(60_000);
  });

  it("leaves the week's plan quota used", async () => {
    const { storage } = await launchAfterDeletion();

    expect((await storage.getRecord({ name: 'weeklyQuota' })).plansUsed).toBe(1);
  });

  it.each([
    ['run', (storage, pieceId) => storage.saveRun(createNewRun(storage, pieceId))],
    ['plan', savePlanWithQuota],
  ])('refuses a %s that arrives afterwards', async (_name, saveLate) => {
    const { storage, stores, pieceId } = await launchAfterDeletion();

    await expect(saveLate(storage, pieceId)).rejects.toMatchObject({ code: 'not_found' });
    await flushPromises();
    expect(JSON.stringify([...stores.values, ...stores.files])).not.toContain(pieceId);
  });
});
