import { StorageError } from '@/engine/store/StorageError';
import type { FileStore, KeyValueStore } from '@/types/storage';

/** Neither native module has an error code for a full disk: this matches the text of POSIX, SQLite and Cocoa. */
const DISK_FULL_PATTERN =
  /ENOSPC|no space left|SQLITE_FULL|disk is full|out of space|enough space|NSCocoaErrorDomain Code=640/i;

export interface Stores {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
}

/** Wraps the stores so that every failure is a `StorageError`, which is also passed to `onFailure`. */
export function guardStores(
  { keyValueStore, fileStore }: Stores,
  onFailure: (error: StorageError) => void,
): Stores {
  async function guardCall<Result>(
    defaultCode: 'read_failed' | 'write_failed',
    description: string,
    call: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await call();
    } catch (cause) {
      const isDiskFull = defaultCode === 'write_failed' && DISK_FULL_PATTERN.test(String(cause));
      const code = isDiskFull ? 'disk_full' : defaultCode;
      const error = new StorageError(code, `${description} failed: ${String(cause)}`, { cause });
      onFailure(error);
      throw error;
    }
  }

  return {
    keyValueStore: {
      getValues: (keys) =>
        guardCall('read_failed', `getValues ${keys[0]}`, () => keyValueStore.getValues(keys)),
      listKeys: () => guardCall('read_failed', 'listKeys', () => keyValueStore.listKeys()),
      setValue: (key, value) =>
        guardCall('write_failed', `setValue ${key}`, () => keyValueStore.setValue(key, value)),
      removeValues: (keys) =>
        guardCall('write_failed', `removeValues ${keys[0]}`, () => keyValueStore.removeValues(keys)),
    },
    fileStore: {
      readBytes: (path) => guardCall('read_failed', `readBytes ${path}`, () => fileStore.readBytes(path)),
      readText: (path) => guardCall('read_failed', `readText ${path}`, () => fileStore.readText(path)),
      listFiles: (path) => guardCall('read_failed', `listFiles ${path}`, () => fileStore.listFiles(path)),
      writeFile: (path, content) =>
        guardCall('write_failed', `writeFile ${path}`, () => fileStore.writeFile(path, content)),
      deleteFile: (path) => guardCall('write_failed', `deleteFile ${path}`, () => fileStore.deleteFile(path)),
      deleteDirectory: (path) =>
        guardCall('write_failed', `deleteDirectory ${path}`, () => fileStore.deleteDirectory(path)),
    },
  };
}

/** For work that a later operation or launch repeats. The guarded stores have reported the failure. */
export async function suppressStorageError(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
  }
}
