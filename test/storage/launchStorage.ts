import type { DownstreamSink } from '@/services/reports/reportQueue';
import { createStorageServices, type StorageServices } from '@/services/storage/createStorageServices';
import { createMemoryStores, type MemoryStores } from '@/test/fakes/stores';

import { SAMPLE_DATE } from './sampleData';

/** Opens storage as a launch of the app does. Pass the `stores` of an earlier launch to relaunch. */
export async function launchStorage(
  stores: MemoryStores = createMemoryStores(),
  downstreamSink?: DownstreamSink,
): Promise<StorageServices & { stores: MemoryStores }> {
  const services = createStorageServices({
    ...stores,
    clock: { getDate: () => SAMPLE_DATE },
    downstreamSink,
  });
  await services.storage.recoverOnLaunch();
  return { ...services, stores };
}

/** Lets work that nobody awaits, such as queueing a report, finish. The memory stores need no timer. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
