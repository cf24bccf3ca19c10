import { strFromU8, strToU8 } from 'fflate';

import type { FileStore, KeyValueStore } from '@/types/storage';

export const DISK_FULL_MESSAGE = 'ENOSPC (No space left on device)';

interface WriteFault {
  /** The number of writes that succeed first. */
  afterCount?: number;
  /** The number of writes that fail. By default all do, as after a crash or on a full disk. */
  count?: number;
  message?: string;
}

export interface MemoryStores {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  values: Map<string, string>;
  files: Map<string, string | Uint8Array>;
  /** Every key and path read so far. A listing is logged as "list" and what it listed. */
  readLog: string[];
  faults: {
    failWrites(fault?: WriteFault): void;
    failReads(): void;
    clear(): void;
    getWriteCount(): number;
  };
}

/** In-memory stores with fault injection. A failed file write leaves half of the file, as a real one may. */
export function createMemoryStores(initialContent?: Pick<MemoryStores, 'values' | 'files'>): MemoryStores {
  const values = new Map(initialContent?.values);
  const files = new Map(initialContent?.files);
  const readLog: string[] = [];
  let writeCount = 0;
  let failingWrites: { startIndex: number; endIndex: number; message: string } | undefined;
  let areReadsFailing = false;

  function beginRead(sources: string[]): void {
    if (areReadsFailing) throw new Error('injected read failure');
    sources.forEach((source) => readLog.push(source));
  }

  function beginWrite(onFailure?: () => void): void {
    const writeIndex = writeCount++;
    if (!failingWrites || writeIndex < failingWrites.startIndex || writeIndex >= failingWrites.endIndex)
      return;
    onFailure?.();
    throw new Error(failingWrites.message);
  }

  function listPaths(directoryPath: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const keyValueStore: KeyValueStore = {
    async getValues(keys) {
      beginRead(keys);
      return keys.map((key) => values.get(key) ?? null);
    },
    async listKeys() {
      beginRead(['list keys']);
      return [...values.keys()];
    },
    async setValue(key, value) {
      beginWrite();
      values.set(key, value);
    },
    async removeValues(keys) {
      beginWrite(() => keys.slice(0, keys.length / 2).forEach((key) => values.delete(key)));
      keys.forEach((key) => values.delete(key));
    },
  };

  const fileStore: FileStore = {
    async readBytes(path) {
      beginRead([path]);
      const content = files.get(path);
      return typeof content === 'string' ? strToU8(content) : content;
    },
    async readText(path) {
      beginRead([path]);
      const content = files.get(path);
      return typeof content === 'object' ? strFromU8(content) : content;
    },
    async listFiles(directoryPath) {
      beginRead([`list ${directoryPath}`]);
      return listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1));
    },
    async writeFile(path, content) {
      beginWrite(() => files.set(path, content.slice(0, content.length / 2)));
      files.set(path, content);
    },
    async deleteFile(path) {
      beginWrite();
      files.delete(path);
    },
    async deleteDirectory(directoryPath) {
      beginWrite();
      listPaths(directoryPath).forEach((path) => files.delete(path));
    },
  };

  return {
    keyValueStore,
    fileStore,
    values,
    files,
    readLog,
    faults: {
      failWrites({ afterCount = 0, count = Infinity, message = 'injected write failure' } = {}) {
        const startIndex = writeCount + afterCount;
        failingWrites = { startIndex, endIndex: startIndex + count, message };
      },
      failReads() {
        areReadsFailing = true;
      },
      clear() {
        failingWrites = undefined;
        areReadsFailing = false;
      },
      getWriteCount: () => writeCount,
    },
  };
}
