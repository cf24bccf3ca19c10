import { useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { filterEntries, type SourceFilter } from '@/engine/library/filterEntries';
import { useLibraryEntries } from '@/hooks/storage/usePieces';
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

export function useLibrary(): Library {
  const { storage } = useServices();
  const { showToast } = useToast();
  const { data, isError, refetch } = useLibraryEntries();
  const [source, setSource] = useState<SourceFilter>('all');
  const [query, setQuery] = useState<string>();
  // The search field takes the place of the filter, so a search covers the whole library.
  const entries = useMemo(
    () => data && filterEntries(data, query === undefined ? source : 'all', query ?? ''),
    [data, source, query],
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
