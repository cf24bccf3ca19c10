import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { getWeekStart } from '@/engine/progress/week';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import type { PlayingWeek, RecentScore, Run, StoredRun } from '@/types/runs';

import { readPiece } from './pieceSource';

/** Newest first. */
export function useRuns(pieceId: string): UseQueryResult<Run[]> {
  const { storage } = useServices();
  return useQuery({ queryKey: ['run', pieceId], queryFn: () => storage.listRuns(pieceId) });
}

/** The data is `null` when the piece has no run with `runId`. */
export function useStoredRun(pieceId: string, runId: string): UseQueryResult<StoredRun | null> {
  const { storage } = useServices();
  return useQuery({
    queryKey: ['run', pieceId, runId],
    queryFn: async () => (await storage.getRun(pieceId, runId)) ?? null,
  });
}

/** Moves on to the new week when the app returns to the foreground in one. */
export function useCurrentWeek(): UseQueryResult<PlayingWeek> {
  const { storage } = useServices();
  const weekStart = getWeekStart(useCurrentHour());
  return useQuery({ queryKey: ['week', weekStart], queryFn: () => storage.getWeek(weekStart) });
}

/** Newest first, each with the current title of its piece. */
export function useRecentScores(): UseQueryResult<(RecentScore & { title: string })[]> {
  const { storage } = useServices();
  return useQuery({
    queryKey: ['recentScores'],
    async queryFn() {
      const scores = await storage.getRecentScores();
      const pieces = await Promise.all(scores.map(({ pieceId }) => readPiece(storage, pieceId)));
      return scores.flatMap((score, index) =>
        pieces[index] ? [{ ...score, title: pieces[index].title }] : [],
      );
    },
  });
}
