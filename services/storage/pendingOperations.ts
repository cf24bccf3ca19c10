import type { FileStore, PendingOperation } from '@/types/storage';

import { suppressStorageError } from './guardedStores';
import { getCacheDirectory, getOwnedKey, getRunDirectory, getRunPath, getScorePath } from './layout';
import type { RecordStore } from './recordStore';
import type { Transaction } from './transaction';

const PENDING_KEY = { name: 'pendingOperations' } as const;

export async function getPendingOperations(transaction: Transaction): Promise<PendingOperation[]> {
  return (await transaction.getRecord(PENDING_KEY)) ?? [];
}

/** A piece has at most one pending operation: call `cleanUpOperations` for it first. */
export async function markPending(transaction: Transaction, operation: PendingOperation): Promise<void> {
  transaction.setRecord(PENDING_KEY, [...(await getPendingOperations(transaction)), operation]);
}

async function clearPending(transaction: Transaction, pieceId: string): Promise<void> {
  const remaining = (await getPendingOperations(transaction)).filter((other) => other.pieceId !== pieceId);
  if (remaining.length > 0) transaction.setRecord(PENDING_KEY, remaining);
  else transaction.removeRecord(PENDING_KEY);
}

/** Its methods must be called from the file queue. */
export interface PendingOperations {
  /** Undoes interrupted imports and run saves and finishes deletions, for one piece or for all. */
  cleanUpOperations(pieceId?: string): Promise<void>;
  /** Marks `operation`, writes its files, then stores its records and clears the mark in one transaction. */
  runOperation<Result>(
    operation: PendingOperation,
    writeFiles: () => Promise<void>,
    writeRecords: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

export function createPendingOperations(recordStore: RecordStore, fileStore: FileStore): PendingOperations {
  async function deleteOperationData(operation: PendingOperation): Promise<void> {
    const { pieceId } = operation;
    if (operation.kind === 'run') return fileStore.deleteFile(getRunPath(pieceId, operation.runId));
    await fileStore.deleteFile(getScorePath(pieceId));
    await fileStore.deleteDirectory(getCacheDirectory(pieceId));
    if (operation.kind === 'import') return;
    await fileStore.deleteDirectory(getRunDirectory(pieceId));
    await recordStore.removeByPrefix([getOwnedKey('run', pieceId, ''), getOwnedKey('session', pieceId, '')]);
  }

  async function cleanUpOperations(pieceId?: string): Promise<void> {
    for (const operation of await recordStore.runRead(getPendingOperations)) {
      if (pieceId !== undefined && operation.pieceId !== pieceId) continue;
      await deleteOperationData(operation);
      await recordStore.runWrite((transaction) => clearPending(transaction, operation.pieceId));
    }
  }

  return {
    cleanUpOperations,
    async runOperation(operation, writeFiles, writeRecords) {
      await cleanUpOperations(operation.pieceId);
      await recordStore.runWrite((transaction) => markPending(transaction, operation));
      try {
        await writeFiles();
        return await recordStore.runWrite(async (transaction) => {
          await clearPending(transaction, operation.pieceId);
          return writeRecords(transaction);
        });
      } catch (error) {
        await suppressStorageError(cleanUpOperations(operation.pieceId));
        throw error;
      }
    },
  };
}
