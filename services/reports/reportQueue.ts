import { suppressStorageError } from '@/services/storage/guardedStores';
import type { RecordStore } from '@/services/storage/recordStore';
import { createSerialQueue } from '@/services/storage/serialQueue';
import type { Transaction } from '@/services/storage/transaction';
import type { ReportEvent, ReportSink } from '@/types/reports';

const MAX_QUEUED_EVENTS = 200;
const QUEUE_KEY = { name: 'reportQueue' } as const;

/** Where queued reports are delivered. `send` rejects when it is unreachable. */
export interface DownstreamSink {
  send(event: ReportEvent): Promise<void>;
}

export interface ReportQueue extends ReportSink {
  /** Delivers the queued events, oldest first, until the downstream sink is unreachable. */
  drainQueue(): Promise<void>;
}

/** `undefined` when the user has turned reports off. */
async function readQueue(transaction: Transaction): Promise<ReportEvent[] | undefined> {
  const settings = await transaction.getRecord({ name: 'settings' });
  if (settings?.reportsEnabled === false) return undefined;
  return (await transaction.getRecord(QUEUE_KEY)) ?? [];
}

export function createReportQueue(recordStore: RecordStore, downstreamSink?: DownstreamSink): ReportQueue {
  const enqueueTask = createSerialQueue();
  let isReachable = true;

  function updateQueue(update: (events: ReportEvent[]) => ReportEvent[]): Promise<void> {
    return recordStore.runWrite(async (transaction) => {
      const events = await readQueue(transaction);
      if (events) transaction.setRecord(QUEUE_KEY, update(events));
    });
  }

  async function deliverEvents(): Promise<void> {
    while (downstreamSink && isReachable) {
      const [oldestEvent] = (await recordStore.runRead(readQueue)) ?? [];
      if (!oldestEvent) return;
      const [delivery] = await Promise.allSettled([downstreamSink.send(oldestEvent)]);
      isReachable = delivery.status === 'fulfilled';
      if (isReachable) await updateQueue((events) => events.slice(1));
    }
  }

  return {
    drainQueue: () => suppressStorageError(enqueueTask(deliverEvents)),
    send({ area, code }) {
      const queued = enqueueTask(async () => {
        await updateQueue((events) => [...events, { area, code }].slice(-MAX_QUEUED_EVENTS));
        await deliverEvents();
      });
      void suppressStorageError(queued);
    },
  };
}
