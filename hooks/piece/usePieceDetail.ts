import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startBackgroundTask } from '@/components/ui/startBackgroundTask';
import { useServices } from '@/context/ServicesContext';
import { prepareTimeline } from '@/engine/playback/buildTimeline';
import { isPlanAvailable } from '@/engine/progress/planQuota';
import { StorageError } from '@/engine/store/StorageError';
import { getScoreQuery, usePiece, usePieceExcerpt, usePieceSummary } from '@/hooks/storage/usePieces';
import { useRecord } from '@/hooks/storage/useRecord';
import type { Piece, PieceSummary } from '@/types/pieces';
import type { Score, ScoreExcerpt } from '@/types/score';

const OPENING_RANGE = { firstBarIndex: 0, lastBarIndex: 7 };

export interface LoadedPiece {
  status: 'ready';
  piece: Piece;
  summary: PieceSummary;
  isPlanAvailable: boolean;
  /** These two arrive after the rest, in this order. */
  openingBars: ScoreExcerpt | undefined;
  score: Score | undefined;
}

interface UnavailablePiece {
  status: 'loading' | 'not_found' | 'unreadable' | 'read_failed';
  title: string | undefined;
  retry(): void;
}

export function usePieceDetail(pieceId: string): LoadedPiece | UnavailablePiece {
  const { storage, clock } = useServices();
  const piece = usePiece(pieceId);
  const summary = usePieceSummary(pieceId);
  const quota = useRecord({ name: 'weeklyQuota' });
  const openingBars = usePieceExcerpt(pieceId, OPENING_RANGE);
  // The whole score and its timeline load once the opening bars are drawn, so that the Player opens without waiting.
  const score = useQuery({ ...getScoreQuery(storage, pieceId), enabled: openingBars.isSuccess });
  useEffect(() => score.data && startBackgroundTask(prepareTimeline(score.data)), [score.data]);

  const failedQueries = [piece, summary, quota, openingBars, score].filter(({ error }) => error !== null);
  const unavailable = {
    title: piece.data?.title,
    retry: () => failedQueries.forEach(({ refetch }) => refetch()),
  };

  if (piece.data === null) return { ...unavailable, status: 'not_found' };
  if (failedQueries.length > 0) {
    const isUnreadable = failedQueries.some(
      ({ error }) => error instanceof StorageError && error.code === 'unreadable',
    );
    return { ...unavailable, status: isUnreadable ? 'unreadable' : 'read_failed' };
  }
  if (!piece.data || !summary.data || quota.status === 'pending')
    return { ...unavailable, status: 'loading' };
  return {
    status: 'ready',
    piece: piece.data,
    summary: summary.data,
    isPlanAvailable: isPlanAvailable(quota.record, clock.getDate()),
    openingBars: openingBars.data,
    score: score.data,
  };
}
