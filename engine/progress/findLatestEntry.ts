import type { LibraryEntry } from '@/types/pieces';

/** The ISO time of the last session, or else of the import. Empty for a built-in piece that has no session. */
function getActivityTime({ piece, summary }: LibraryEntry): string {
  return summary.lastPlayedAt ?? (piece.source === 'imported' ? piece.importedAt : '');
}

/** The entry that was played or imported most recently. */
export function findLatestEntry(entries: LibraryEntry[]): LibraryEntry | undefined {
  let latestEntry: LibraryEntry | undefined;
  for (const entry of entries) {
    if (getActivityTime(entry) > (latestEntry ? getActivityTime(latestEntry) : '')) latestEntry = entry;
  }
  return latestEntry;
}
