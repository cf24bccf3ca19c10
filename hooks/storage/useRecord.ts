import { useQuery, useQueryClient, type QueryStatus } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { FeatureKey, FeatureRecord, RecordUpdate } from '@/types/storage';

interface RecordState<Key extends FeatureKey> {
  /** `undefined` until `status` is "success", and afterwards when the record was never stored. */
  record: FeatureRecord<Key> | undefined;
  status: QueryStatus;
  error: Error | null;
  refetch(): void;
  /** Rejects with a `StorageError` when the record could not be saved. */
  update(update: RecordUpdate<Key>): Promise<FeatureRecord<Key>>;
}

export function useRecord<Key extends FeatureKey>({ name, id }: Key): RecordState<Key> {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const key = useMemo(() => ({ name, id }) as Key, [name, id]);
  const { data, status, error, refetch } = useQuery({
    queryKey: [name, id],
    queryFn: async () => ({ record: await storage.getRecord(key) }),
    structuralSharing: true,
  });

  const update = useCallback(
    async (updateRecord: RecordUpdate<Key>) => {
      const record = await storage.updateRecord(key, updateRecord);
      queryClient.setQueryData([key.name, key.id], { record });
      return record;
    },
    [storage, queryClient, key],
  );

  return { record: data?.record, status, error, refetch, update };
}
