import { RECORD_VALIDATORS, type Validator } from '@/assets/generated/validators';
import { parseJson } from '@/engine/store/parseJson';
import type { RecordKey, RecordName, StoredRecords } from '@/types/storage';

import type { JournaledStore, Writes } from './journaledStore';
import { formatKey } from './layout';
import { serializeJson } from './serializeJson';

/** Reads records and collects writes. A record that fails validation reads as `undefined` and is removed. */
export interface Transaction {
  getRecord<Name extends RecordName>(key: RecordKey<Name>): Promise<StoredRecords[Name] | undefined>;
  getRecords<Name extends RecordName>(keys: RecordKey<Name>[]): Promise<(StoredRecords[Name] | undefined)[]>;
  /** Whether this transaction found the record to be corrupt. */
  isCorrupt(key: RecordKey): boolean;
  /** Scans every key of the store, so it is for repairs only. */
  listKeys<Name extends RecordName>(name: Name): Promise<RecordKey<Name>[]>;
  setRecord<Name extends RecordName>(key: RecordKey<Name>, record: StoredRecords[Name]): void;
  removeRecord(key: RecordKey): void;
}

export interface OpenTransaction extends Transaction {
  writes: Writes;
  changedKeys: RecordKey[];
}

function getValidator<Name extends RecordName>(name: Name): Validator<StoredRecords[Name]> {
  return RECORD_VALIDATORS[name];
}

export function openTransaction(store: JournaledStore, onCorrupt: (key: string) => void): OpenTransaction {
  const writes: Writes = {};
  const changedKeys: RecordKey[] = [];
  const corruptKeys = new Set<string>();

  function stageWrite(key: RecordKey, text: string | null): void {
    writes[formatKey(key)] = text;
    changedKeys.push(key);
  }

  async function getRecords<Name extends RecordName>(
    keys: RecordKey<Name>[],
  ): Promise<(StoredRecords[Name] | undefined)[]> {
    const storageKeys = keys.map(formatKey);
    const storedTexts = await store.getValues(storageKeys);
    return storageKeys.map((storageKey, index) => {
      const text = storageKey in writes ? writes[storageKey] : storedTexts[index];
      if (text === null) return undefined;
      const record = parseJson(text, getValidator(keys[index].name));
      if (record === undefined) {
        corruptKeys.add(storageKey);
        stageWrite(keys[index], null);
        onCorrupt(storageKey);
      }
      return record;
    });
  }

  return {
    writes,
    changedKeys,
    getRecords,
    getRecord: async (key) => (await getRecords([key]))[0],
    isCorrupt: (key) => corruptKeys.has(formatKey(key)),
    async listKeys(name) {
      const prefix = formatKey({ name, id: '' });
      return (await store.listKeys(prefix)).map((key) => ({ name, id: key.slice(prefix.length) }));
    },
    setRecord: (key, record) =>
      stageWrite(key, serializeJson(formatKey(key), record, getValidator(key.name))),
    removeRecord: (key) => stageWrite(key, null),
  };
}
