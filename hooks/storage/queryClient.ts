import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { AppStorage, RecordKey } from '@/types/storage';

/** The queries that show the record at `key`. A query for one record has the key `[name, id]`. */
function listAffectedQueries({ name, id }: RecordKey): QueryKey[] {
  switch (name) {
    case 'piece':
      return [[name, id], ['score', id], ['run'], ['library'], ['recentScores']];
    case 'pieceSummary':
      return [[name, id], ['library']];
    case 'run':
      return [[name]];
    default:
      return [id === undefined ? [name] : [name, id]];
  }
}

/** A client whose queries stay fresh until `storage` announces a change to what they show. */
export function createStorageQueryClient(storage: AppStorage): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Structural sharing would walk a whole score or run on each refresh.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
      mutations: { networkMode: 'always' },
    },
  });
  storage.onChange((keys) => {
    const queryKeys = new Map(
      keys.flatMap(listAffectedQueries).map((queryKey) => [queryKey.join(), queryKey]),
    );
    queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
  });
  return queryClient;
}
