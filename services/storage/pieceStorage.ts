import { countPrintedBars } from '@/engine/library/countPrintedBars';
import { sliceExcerpt } from '@/engine/score/barRange';
import { scaleTempo } from '@/engine/score/scaleTempo';
import { StorageError } from '@/engine/store/StorageError';
import type { ImportedPiece, NewPiece } from '@/types/pieces';
import type { Score } from '@/types/score';
import type { AppStorage } from '@/types/storage';

import { suppressStorageError } from './guardedStores';
import { computePieceId } from './identifiers';
import { readSummaries } from './indexRecords';
import { getScorePath, SCORE_DIRECTORY } from './layout';
import { getPendingOperations, markPending } from './pendingOperations';
import {
  addPieceRecords,
  describePiece,
  readPieceIds,
  removePieceRecords,
  requirePiece,
} from './pieceRecords';
import { parseScoreFile, readCachedExcerpt, readCachedScore, writeCache } from './scoreCache';
import type { StorageContext } from './storageContext';

type PieceStorage = Pick<
  AppStorage,
  | 'listImportedPieces'
  | 'getImportedPiece'
  | 'findPieceByContent'
  | 'importPiece'
  | 'updatePiece'
  | 'deletePiece'
  | 'getScore'
  | 'getExcerpt'
>;

export function createPieceStorage(context: StorageContext): PieceStorage {
  const { recordStore, fileStore, pendingOperations, enqueueFileTask, getDate } = context;
  // An import looks its bytes up and then stores them, and hashing a large file is slow.
  const pieceIdsByBytes = new WeakMap<Uint8Array, string>();

  function getPieceId(bytes: Uint8Array): string {
    const pieceId = pieceIdsByBytes.get(bytes) ?? computePieceId(bytes);
    pieceIdsByBytes.set(bytes, pieceId);
    return pieceId;
  }

  function readPiece(pieceId: string): Promise<ImportedPiece | undefined> {
    return recordStore.runRead((transaction) => transaction.getRecord({ name: 'piece', id: pieceId }));
  }

  /** Gives a score file whose record was lost a new one. It must be called from the file queue. */
  async function readOrRestorePiece(pieceId: string): Promise<ImportedPiece | undefined> {
    const storedPiece = await readPiece(pieceId);
    if (storedPiece) return storedPiece;
    const operations = await recordStore.runRead(getPendingOperations);
    if (operations.some((operation) => operation.pieceId === pieceId && operation.kind !== 'run'))
      return undefined;
    const parsedPiece = await parseScoreFile(fileStore, pieceId);
    if (!parsedPiece) return undefined;

    // The cache still reflects the parts that the user chose.
    const score = (await readCachedScore(fileStore, pieceId)) ?? parsedPiece.score;
    const piece = describePiece(pieceId, { ...parsedPiece, score }, getDate());
    await suppressStorageError(recordStore.runWrite((transaction) => addPieceRecords(transaction, piece)));
    return piece;
  }

  /** A stored copy that is missing or damaged is replaced by `bytes`. It must be called from the file queue. */
  async function findAndRepairPiece(pieceId: string, bytes: Uint8Array): Promise<ImportedPiece | undefined> {
    const piece = await readOrRestorePiece(pieceId);
    if (!piece) return undefined;
    const storedBytes = await fileStore.readBytes(piece.filePath);
    if (!storedBytes || computePieceId(storedBytes) !== pieceId) {
      await fileStore.writeFile(piece.filePath, bytes);
      await recordStore.runWrite((transaction) => addPieceRecords(transaction, piece));
    }
    return piece;
  }

  async function getImportedPiece(pieceId: string): Promise<ImportedPiece | undefined> {
    return (await readPiece(pieceId)) ?? enqueueFileTask(() => readOrRestorePiece(pieceId));
  }

  async function requireImportedPiece(pieceId: string): Promise<ImportedPiece> {
    const piece = await getImportedPiece(pieceId);
    if (!piece) throw new StorageError('not_found', `pieceId ${pieceId} has no record or file`);
    return piece;
  }

  function rebuildCache({ id, partIds }: ImportedPiece): Promise<Score> {
    return enqueueFileTask(async () => {
      // An earlier task in the queue may have rebuilt it.
      const cachedScore = await readCachedScore(fileStore, id);
      if (cachedScore) return cachedScore;
      const parsedPiece = await parseScoreFile(fileStore, id, partIds);
      if (!parsedPiece) {
        context.reportCorruption(getScorePath(id));
        throw new StorageError('unreadable', `${getScorePath(id)} is missing or is not a score`);
      }
      await suppressStorageError(writeCache(fileStore, id, parsedPiece.score));
      return parsedPiece.score;
    });
  }

  function updatePiece(pieceId: string, changes: Partial<ImportedPiece>): Promise<void> {
    return recordStore.runWrite(async (transaction) => {
      const piece = await requirePiece(transaction, pieceId);
      transaction.setRecord({ name: 'piece', id: pieceId }, { ...piece, ...changes });
    });
  }

  function addPiece(pieceId: string, newPiece: NewPiece): Promise<ImportedPiece> {
    return pendingOperations.runOperation(
      { kind: 'import', pieceId },
      async () => {
        await fileStore.writeFile(getScorePath(pieceId), newPiece.bytes);
        await writeCache(fileStore, pieceId, newPiece.score);
      },
      async (transaction) => {
        const piece = describePiece(pieceId, newPiece, getDate());
        await addPieceRecords(transaction, piece);
        // A piece whose record and file were both lost still has its history.
        const [summary] = await readSummaries(transaction, fileStore, [pieceId]);
        transaction.setRecord({ name: 'pieceSummary', id: pieceId }, summary);
        return piece;
      },
    );
  }

  return {
    getImportedPiece,
    updatePiece,
    findPieceByContent: (bytes) => enqueueFileTask(() => findAndRepairPiece(getPieceId(bytes), bytes)),

    async listImportedPieces() {
      const fileIds = await fileStore.listFiles(SCORE_DIRECTORY);
      const pieceIds = [...new Set([...(await recordStore.runRead(readPieceIds)), ...fileIds])].reverse();
      const storedPieces = await recordStore.runRead((transaction) =>
        transaction.getRecords(pieceIds.map((id) => ({ name: 'piece' as const, id }))),
      );
      const pieces = await Promise.all(
        storedPieces.map((piece, index) => piece ?? getImportedPiece(pieceIds[index])),
      );
      return pieces
        .filter((piece) => piece !== undefined)
        .sort((first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt));
    },

    importPiece: (newPiece) =>
      enqueueFileTask(async () => {
        const pieceId = getPieceId(newPiece.bytes);
        return (await findAndRepairPiece(pieceId, newPiece.bytes)) ?? addPiece(pieceId, newPiece);
      }),

    deletePiece: (pieceId) =>
      enqueueFileTask(async () => {
        await pendingOperations.cleanUpOperations(pieceId);
        await recordStore.runWrite(async (transaction) => {
          await requirePiece(transaction, pieceId);
          await markPending(transaction, { kind: 'delete', pieceId });
          await removePieceRecords(transaction, pieceId);
        });
        await suppressStorageError(pendingOperations.cleanUpOperations(pieceId));
      }),

    async getScore(pieceId) {
      const piece = await requireImportedPiece(pieceId);
      const score = (await readCachedScore(fileStore, pieceId)) ?? (await rebuildCache(piece));
      // A stored record may have a barCount that includes the pickup.
      const barCount = countPrintedBars(score.bars);
      if (barCount !== piece.barCount) await suppressStorageError(updatePiece(pieceId, { barCount }));
      return scaleTempo({ ...score, title: piece.title }, piece.tempoRatio);
    },

    async getExcerpt(pieceId, range) {
      const piece = await requireImportedPiece(pieceId);
      const excerpt =
        (await readCachedExcerpt(fileStore, pieceId, range)) ??
        sliceExcerpt(await rebuildCache(piece), range);
      return scaleTempo(excerpt, piece.tempoRatio);
    },
  };
}
