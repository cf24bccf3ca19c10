import { validateJournal } from '@/assets/generated/validators';
import { parseJson } from '@/engine/store/parseJson';
import { StorageError } from '@/engine/store/StorageError';
import type { KeyValueStore, StoredRecords } from '@/types/storage';

import { suppressStorageError } from './guardedStores';
import { formatKey } from './layout';

/** Android cannot read back a value of about 2 MB. */
const MAX_VALUE_LENGTH = 1_000_000;
const JOURNAL_KEY = formatKey({ name: 'journal' });

export type Writes = StoredRecords['journal'];

/** Its methods must not be called concurrently. */
export interface JournaledStore {
  getValues(keys: string[]): Promise<(string | null)[]>;
  listKeys(prefix: string): Promise<string[]>;
  /** Stores all of `writes` or none, even across a crash. */
  commitWrites(writes: Writes): Promise<void>;
  /** Removes many keys in no particular order. A failure may leave some of them. */
  removeValues(keys: string[]): Promise<void>;
}

/**
 * AsyncStorage has no transaction on iOS, so several writes are first stored as one journal value. From then on
 * they are committed: reads see them, and they are applied before any later write.
 */
export function createJournaledStore(store: KeyValueStore, onCorrupt: (key: string) => void): JournaledStore {
  /** The stored journal: `null` when there is none, and `undefined` until it has been read. */
  let journal: Writes | null | undefined;

  async function loadJournal(): Promise<Writes | null> {
    if (journal !== undefined) return journal;
    const [text] = await store.getValues([JOURNAL_KEY]);
    const writes = text === null ? null : parseJson(text, validateJournal);
    if (writes === undefined) onCorrupt(JOURNAL_KEY);
    journal = writes === undefined ? {} : writes;
    await suppressStorageError(applyJournal());
    return journal;
  }

  async function applyWrites(writes: Writes): Promise<void> {
    const removedKeys = Object.keys(writes).filter((key) => writes[key] === null);
    if (removedKeys.length > 0) await store.removeValues(removedKeys);
    for (const [key, value] of Object.entries(writes)) {
      if (value !== null) await store.setValue(key, value);
    }
  }

  async function applyJournal(): Promise<void> {
    const writes = await loadJournal();
    if (!writes) return;
    await applyWrites(writes);
    await store.removeValues([JOURNAL_KEY]);
    journal = null;
  }

  return {
    async getValues(keys) {
      const writes = (await loadJournal()) ?? {};
      const values = keys.length > 0 ? await store.getValues(keys) : [];
      return keys.map((key, index) => (key in writes ? writes[key] : values[index]));
    },

    async listKeys(prefix) {
      const writes = (await loadJournal()) ?? {};
      const keys = new Set([...(await store.listKeys()), ...Object.keys(writes)]);
      return [...keys].filter((key) => key.startsWith(prefix) && writes[key] !== null);
    },

    async commitWrites(writes) {
      const keys = Object.keys(writes);
      if (keys.length === 0) return;
      const text = JSON.stringify(writes);
      if (text.length > MAX_VALUE_LENGTH) {
        const message = `length ${text.length} of ${keys.join(', ')} exceeds MAX_VALUE_LENGTH ${MAX_VALUE_LENGTH}`;
        throw new StorageError('write_failed', message);
      }
      await applyJournal();
      if (keys.length === 1) return applyWrites(writes);

      // If this write rejects, only the store knows whether the journal was kept.
      journal = undefined;
      await store.setValue(JOURNAL_KEY, text);
      journal = writes;
      await suppressStorageError(applyJournal());
    },

    async removeValues(keys) {
      await applyJournal();
      if (keys.length > 0) await store.removeValues(keys);
    },
  };
}
