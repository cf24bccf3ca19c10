import { createEmitter } from '@/engine/store/createEmitter';
import type { KeyValueStore, RecordKey } from '@/types/storage';
import type { Unsubscribe } from '@/types/store';

import { suppressStorageError } from './guardedStores';
import { createJournaledStore } from './journaledStore';
import { formatKey } from './layout';
import { createSerialQueue } from './serialQueue';
import { openTransaction, type Transaction } from './transaction';

type Work<Result> = (transaction: Transaction) => Promise<Result>;

/** Runs one transaction at a time, so that no update is lost. */
export interface RecordStore {
  /** Writes that `work` makes are repairs: the read succeeds even when they cannot be stored. */
  runRead<Result>(work: Work<Result>): Promise<Result>;
  runWrite<Result>(work: Work<Result>): Promise<Result>;
  /** Removes every record whose key starts with that of one of `prefixes`. */
  removeByPrefix(prefixes: RecordKey[]): Promise<void>;
  onChange(listener: (keys: RecordKey[]) => void): Unsubscribe;
}

export function createRecordStore(
  keyValueStore: KeyValueStore,
  onCorrupt: (key: string) => void,
): RecordStore {
  const store = createJournaledStore(keyValueStore, onCorrupt);
  const enqueueTask = createSerialQueue();
  const changes = createEmitter<[RecordKey[]]>();

  return {
    runRead: (work) =>
      enqueueTask(async () => {
        const transaction = openTransaction(store, onCorrupt);
        const result = await work(transaction);
        await suppressStorageError(store.commitWrites(transaction.writes));
        return result;
      }),

    runWrite: (work) =>
      enqueueTask(async () => {
        const transaction = openTransaction(store, onCorrupt);
        const result = await work(transaction);
        await store.commitWrites(transaction.writes);
        if (transaction.changedKeys.length > 0) changes.emit(transaction.changedKeys);
        return result;
      }),

    removeByPrefix: (prefixes) =>
      enqueueTask(async () => {
        for (const prefix of prefixes) await store.removeValues(await store.listKeys(formatKey(prefix)));
      }),

    onChange: changes.subscribe,
  };
}
