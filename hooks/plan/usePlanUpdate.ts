import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { Plan } from '@/types/plan';

type PlanUpdate = (plan: Plan) => Plan;

/** Changes the stored plan and makes it the one that Today continues. */
export function usePlanUpdate(pieceId: string): UseMutationResult<void, Error, PlanUpdate> {
  const { storage } = useServices();
  return useMutation({
    mutationFn: (updatePlan) =>
      storage.runTransaction(async (transaction) => {
        const plan = await transaction.getRecord({ name: 'plan', id: pieceId });
        if (!plan) return;
        await transaction.setRecord({ name: 'plan', id: pieceId }, updatePlan(plan));
        await transaction.setRecord({ name: 'lastActivity' }, { kind: 'plan', pieceId });
      }),
  });
}
