import { type QueryStatus, useQueries, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { TRAINERS } from '@/engine/trainers/catalog';
import { resolveProgress } from '@/engine/trainers/progress';
import type { TrainerProgress } from '@/types/trainers';

interface AllTrainerProgress {
  /** In the order of `TRAINERS`. A record that has not been read is at level 1. */
  progressRecords: TrainerProgress[];
  status: QueryStatus;
  refetch(): void;
}

function combineResults(
  results: UseQueryResult<{ record: TrainerProgress | undefined }>[],
): AllTrainerProgress {
  return {
    progressRecords: TRAINERS.map((trainer, index) => resolveProgress(trainer, results[index].data?.record)),
    status:
      (results.find(({ isError }) => isError) ?? results.find(({ isPending }) => isPending))?.status ??
      'success',
    refetch: () => results.forEach((result) => void result.refetch()),
  };
}

/** It shares its queries with `useRecord`. */
export function useAllTrainerProgress(): AllTrainerProgress {
  const { storage } = useServices();
  return useQueries({
    queries: TRAINERS.map(({ id }) => ({
      queryKey: ['trainerProgress', id],
      queryFn: async () => ({ record: await storage.getRecord({ name: 'trainerProgress', id }) }),
    })),
    combine: combineResults,
  });
}
