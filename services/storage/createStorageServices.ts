import { createReportQueue, type DownstreamSink } from '@/services/reports/reportQueue';
import type { Clock } from '@/types/clock';
import type { ReportSink } from '@/types/reports';
import type { AppStorage } from '@/types/storage';

import { createFeatureStorage } from './featureStorage';
import { guardStores, suppressStorageError, type Stores } from './guardedStores';
import { createPendingOperations } from './pendingOperations';
import { createPieceStorage } from './pieceStorage';
import { createRecordStore } from './recordStore';
import { createRunStorage } from './runStorage';
import { createSerialQueue } from './serialQueue';
import type { StorageContext } from './storageContext';

interface StorageOptions extends Stores {
  clock: Pick<Clock, 'getDate'>;
  /** Without one, reports stay on the device. */
  downstreamSink?: DownstreamSink;
}

export interface StorageServices {
  storage: AppStorage;
  reportSink: ReportSink;
}

/** The two are created together because each uses the other: reports are stored, and storage reports faults. */
export function createStorageServices({ clock, downstreamSink, ...stores }: StorageOptions): StorageServices {
  const reportedFaults = new Set<string>();

  /** Once per launch, because queueing the report can meet the same fault. */
  function reportFault(code: string, source: string = code): void {
    if (reportedFaults.has(source)) return;
    reportedFaults.add(source);
    reportQueue.send({ area: 'storage', code });
  }

  const reportCorruption = (source: string): void => reportFault('corrupt_record', source);
  const { keyValueStore, fileStore } = guardStores(stores, ({ code }) => reportFault(code));
  const recordStore = createRecordStore(keyValueStore, reportCorruption);
  const reportQueue = createReportQueue(recordStore, downstreamSink);
  const context: StorageContext = {
    recordStore,
    fileStore,
    pendingOperations: createPendingOperations(recordStore, fileStore),
    enqueueFileTask: createSerialQueue(),
    getDate: () => clock.getDate(),
    reportCorruption,
  };

  return {
    reportSink: reportQueue,
    storage: {
      ...createFeatureStorage(context),
      ...createPieceStorage(context),
      ...createRunStorage(context),
      onChange: recordStore.onChange,
      async recoverOnLaunch() {
        await suppressStorageError(
          context.enqueueFileTask(() => context.pendingOperations.cleanUpOperations()),
        );
        await reportQueue.drainQueue();
      },
    },
  };
}
