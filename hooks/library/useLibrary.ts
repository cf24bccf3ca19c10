import { useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { filterEntries, type SourceFilter } from '@/engine/library/filterEntries';
import { isPlanAvailable } from '@/engine/progress/planQuota';
import { useLibraryEntries } from '@/hooks/storage/usePieces';
import { useRecord } from '@/hooks/storage/useRecord';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import type { LibraryEntry } from '@/types/pieces';

interface Library {
  /** The entries that pass the filter and the search. `undefined` until they have loaded. */
  entries: LibraryEntry[] | undefined;
  hasImportedPieces: boolean;
  hasFailed: boolean;
  reload(): void;
  source: SourceFilter;
  setSource(source: SourceFilter): void;
  /** `undefined` while the search field is closed. */
  query: string | undefined;
  setQuery(query: string | undefined): void;
  renamePiece(pieceId: string, title: string): Promise<void>;
  deletePiece(pieceId: string): Promise<void>;
}

/** Maps the plan status `locked` to `none`, for a week whose quota is unused. */
function unlockEntry(entry: LibraryEntry): LibraryEntry {
  const { summary } = entry;
  if (summary.plan.status !== 'locked') return entry;
  return { ...entry, summary: { ...summary, plan: { ...summary.plan, status: 'none' } } };
}

export function useLibrary(): Library {
  const { storage } = useServices();
  const { showToast } = useToast();
  const { data, isError, refetch } = useLibraryEntries();
  const isQuotaAvailable = isPlanAvailable(useRecord({ name: 'weeklyQuota' }).record, useCurrentHour());
  const [source, setSource] = useState<SourceFilter>('all');
  const [query, setQuery] = useState<string>();
  // The search field replaces the source filter, so a search covers the whole library.
  const entries = useMemo(
    () =>
      data &&
      filterEntries(
        isQuotaAvailable ? data.map(unlockEntry) : data,
        query === undefined ? source : 'all',
        query ?? '',
      ),
    [data, isQuotaAvailable, source, query],
  );

  return {
    entries,
    hasImportedPieces: data?.some(({ piece }) => piece.source === 'imported') ?? false,
    hasFailed: isError && !data,
    reload: () => void refetch(),
    source,
    setSource,
    query,
    setQuery,
    renamePiece: (pieceId, title) => storage.updatePiece(pieceId, { title }),
    deletePiece: (pieceId) => storage.deletePiece(pieceId).then(() => showToast('Piece deleted.')),
  };
}
