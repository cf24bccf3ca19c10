import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useToast } from '@/context/ToastContext';
import { requestPlan } from '@/engine/planning/requestPlan';
import { getRenewalDate, isPlanAvailable } from '@/engine/progress/planQuota';
import { getNextWeekStart } from '@/engine/progress/week';
import { describeStorageError, StorageError } from '@/engine/store/StorageError';
import { usePiece, usePieceScore } from '@/hooks/storage/usePieces';
import { useRecord } from '@/hooks/storage/useRecord';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import type { OutlineFailureReason, Plan } from '@/types/plan';
import type { Score } from '@/types/score';

import { usePlanRequest } from './usePlanRequest';

type PlanContent =
  | { status: 'loading' }
  | { status: 'not_found' }
  | { status: 'read_failed' }
  | { status: 'failed'; failureReason: OutlineFailureReason }
  | { status: 'ready'; plan: Plan; score: Score }
  /** The plan that `savePlan` would store. It is locked until `renewalDate` when the quota is consumed. */
  | { status: 'draft'; plan: Plan; score: Score; isLocked: boolean; renewalDate: Date };

interface PlanState {
  title: string | undefined;
  content: PlanContent;
  isSaving: boolean;
  retry(): void;
  /** Makes the draft, or regenerates a ready plan. */
  savePlan(successMessage?: string): void;
}

export function usePlan(pieceId: string): PlanState {
  const date = useCurrentHour();
  const { showToast } = useToast();
  const piece = usePiece(pieceId);
  const score = usePieceScore(pieceId);
  const storedPlan = useRecord({ name: 'plan', id: pieceId });
  const quota = useRecord({ name: 'weeklyQuota' });
  const readyPlan = storedPlan.record?.failureReason ? undefined : storedPlan.record;
  // A stored failure is recomputed, since the week may have ended or the file may have been replaced.
  const isDraftNeeded =
    storedPlan.status === 'success' && quota.status === 'success' && !!piece.data && !readyPlan;
  const { outline, outlineError, refetchOutline, submitRequest, isSubmitting } = usePlanRequest(
    pieceId,
    isDraftNeeded,
  );
  // Requested without the quota, so that a locked plan can be previewed.
  const draft = useMemo(
    () => (isDraftNeeded && outline ? requestPlan({ pieceId, outline, date }).plan : undefined),
    [isDraftNeeded, outline, pieceId, date],
  );
  const isLocked = !isPlanAvailable(quota.record, date);

  // The Library shows a failure as the piece's plan status.
  const failedPlan = useMemo(() => {
    const plan = draft && outline && requestPlan({ pieceId, outline, quota: quota.record, date }).plan;
    return plan?.failureReason ? plan : undefined;
  }, [draft, outline, pieceId, quota.record, date]);
  const isFailureUnsaved =
    failedPlan !== undefined && failedPlan.failureReason !== storedPlan.record?.failureReason;
  const { mutate: saveFailure } = useMutation({
    mutationFn: (plan: Plan) =>
      storedPlan.update((current) => (current && !current.failureReason ? current : plan)),
  });
  useEffect(() => {
    if (isFailureUnsaved) saveFailure(failedPlan);
  }, [isFailureUnsaved, failedPlan, saveFailure]);

  function getContent(): PlanContent {
    const isUnreadable = score.error instanceof StorageError && score.error.code === 'unreadable';
    const failureReason = isUnreadable ? 'unreadable' : draft && outline?.failureReason;
    const plan = readyPlan ?? draft;
    if (piece.data === null) return { status: 'not_found' };
    if (failureReason) return { status: 'failed', failureReason };
    if (piece.error ?? score.error ?? storedPlan.error ?? quota.error ?? outlineError)
      return { status: 'read_failed' };
    if (!plan || !score.data) return { status: 'loading' };
    if (readyPlan) return { status: 'ready', plan, score: score.data };
    const renewalDate = isLocked && quota.record ? getRenewalDate(quota.record) : getNextWeekStart(date);
    return { status: 'draft', plan, score: score.data, isLocked, renewalDate };
  }

  return {
    title: piece.data?.title,
    content: getContent(),
    isSaving: isSubmitting,
    retry() {
      [piece, score, storedPlan, quota].forEach(({ refetch }) => refetch());
      if (outlineError) refetchOutline();
    },
    savePlan: (successMessage) =>
      submitRequest({
        onSuccess: () => successMessage && showToast(successMessage, 'success'),
        onError: (error) => showToast(describeStorageError(error), 'error'),
      }),
  };
}
