import type { FileStore } from '@/types/storage';

import type { PendingOperations } from './pendingOperations';
import type { RecordStore } from './recordStore';
import type { SerialQueue } from './serialQueue';

/** What the parts of `AppStorage` share. */
export interface StorageContext {
  recordStore: RecordStore;
  fileStore: FileStore;
  pendingOperations: PendingOperations;
  /** The file queue: operations that write files run one at a time. Its tasks may use `recordStore`. */
  enqueueFileTask: SerialQueue;
  getDate(): Date;
  /** `source` is a key or path. It stays out of the report. */
  reportCorruption(source: string): void;
}
