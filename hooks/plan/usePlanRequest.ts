import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { preparePlanOutline } from '@/engine/planning/outlinePlan';
import { requestPlan } from '@/engine/planning/requestPlan';
import { StorageError } from '@/engine/store/StorageError';
import { runInSlices } from '@/hooks/runInSlices';
import { getScoreQuery } from '@/hooks/storage/usePieces';
import type { Plan, PlanOutline } from '@/types/plan';
import type { AppStorage } from '@/types/storage';

interface PlanRequestState {
  /** Loaded while `isOutlineNeeded`. */
  outline: PlanOutline | undefined;
  outlineError: Error | null;
  refetchOutline(): void;
  /** Stores a new plan, or regenerates the stored one. */
  submitRequest(callbacks: { onSuccess(): void; onError(error: Error): void }): void;
  isSubmitting: boolean;
}

/** The quota is read inside the transaction, so two requests cannot both spend it. */
function storePlan(storage: AppStorage, pieceId: string, outline: PlanOutline, date: Date): Promise<Plan> {
  return storage.runTransaction(async (transaction) => {
    const previousPlan = await transaction.getRecord({ name: 'plan', id: pieceId });
    const quota = await transaction.getRecord({ name: 'weeklyQuota' });
    const { plan, updatedQuota } = requestPlan({ pieceId, outline, previousPlan, quota, date });
    await transaction.setRecord({ name: 'plan', id: pieceId }, plan);
    if (updatedQuota) {
      await transaction.setRecord({ name: 'weeklyQuota' }, updatedQuota);
      await transaction.setRecord({ name: 'lastActivity' }, { kind: 'plan', pieceId });
    }
    return plan;
  });
}

export function usePlanRequest(pieceId: string, isOutlineNeeded: boolean): PlanRequestState {
  const { storage, clock } = useServices();
  const queryClient = useQueryClient();
  const outlineQuery = {
    // Under the score's key, so that a change of tempo discards the outline too.
    queryKey: ['score', pieceId, 'outline'],
    async queryFn({ signal }: { signal: AbortSignal }): Promise<PlanOutline> {
      try {
        const score = await queryClient.fetchQuery(getScoreQuery(storage, pieceId));
        const outline = await runInSlices(preparePlanOutline(score), clock, signal);
        if (!outline) throw new Error(`the outline of pieceId ${pieceId} was aborted`);
        return outline;
      } catch (error) {
        if (error instanceof StorageError && error.code === 'unreadable')
          return { failureReason: 'unreadable' };
        throw error;
      }
    },
  };
  const { data, error, refetch } = useQuery({ ...outlineQuery, enabled: isOutlineNeeded });
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      storePlan(storage, pieceId, await queryClient.fetchQuery(outlineQuery), clock.getDate()),
    onSuccess: (plan) => queryClient.setQueryData(['plan', pieceId], { record: plan }),
  });
  return {
    outline: data,
    outlineError: error,
    refetchOutline: refetch,
    submitRequest: (callbacks) => mutate(undefined, callbacks),
    isSubmitting: isPending,
  };
}
