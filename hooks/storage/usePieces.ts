import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { LibraryEntry, Piece, PieceSummary } from '@/types/pieces';
import type { BarRange, Score, ScoreExcerpt } from '@/types/score';
import type { AppStorage } from '@/types/storage';

import { readLibraryEntries, readPiece, readPieceExcerpt, readPieceScore } from './pieceSource';

/** Imported pieces, newest first, and then the built-in ones. */
export function useLibraryEntries(): UseQueryResult<LibraryEntry[]> {
  const { storage } = useServices();
  return useQuery({
    queryKey: ['library'],
    queryFn: () => readLibraryEntries(storage),
    structuralSharing: true,
  });
}

/** The data is `null` when no piece has `pieceId`. */
export function usePiece(pieceId: string): UseQueryResult<Piece | null> {
  const { storage } = useServices();
  return useQuery({
    queryKey: ['piece', pieceId],
    queryFn: async () => (await readPiece(storage, pieceId)) ?? null,
  });
}

export function usePieceSummary(pieceId: string): UseQueryResult<PieceSummary> {
  const { storage } = useServices();
  return useQuery({
    queryKey: ['pieceSummary', pieceId],
    queryFn: async () => (await storage.getPieceSummaries([pieceId]))[0],
  });
}

export function getScoreQuery(
  storage: AppStorage,
  pieceId: string,
): { queryKey: string[]; queryFn: () => Promise<Score> } {
  return { queryKey: ['score', pieceId], queryFn: () => readPieceScore(storage, pieceId) };
}

/** The whole score, at the tempo that the user chose. */
export function usePieceScore(pieceId: string): UseQueryResult<Score> {
  return useQuery(getScoreQuery(useServices().storage, pieceId));
}

export function usePieceExcerpt(pieceId: string, range: BarRange): UseQueryResult<ScoreExcerpt> {
  const { storage } = useServices();
  return useQuery({
    queryKey: ['score', pieceId, range.firstBarIndex, range.lastBarIndex],
    queryFn: () => readPieceExcerpt(storage, pieceId, range),
  });
}
