import type { LibraryEntry, Piece } from '@/types/pieces';

export type SourceFilter = 'all' | Piece['source'];

/** Removes case and accents, so that "fur elise" finds "Für Elise". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** The entries from `source` whose title and composer contain every word of `query`. */
export function filterEntries(entries: LibraryEntry[], source: SourceFilter, query: string): LibraryEntry[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return entries.filter(({ piece }) => {
    if (source !== 'all' && piece.source !== source) return false;
    const text = normalizeText(`${piece.title} ${piece.composer ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
