import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { requestPlan } from '@/engine/planning/requestPlan';
import { getRenewalDate } from '@/engine/progress/planQuota';
import { getNextWeekStart } from '@/engine/progress/week';
import { describeStorageError, StorageError } from '@/engine/store/StorageError';
import { usePiece, usePieceScore } from '@/hooks/storage/usePieces';
import { useRecord } from '@/hooks/storage/useRecord';
import type { Plan, PlanFailureReason } from '@/types/plan';
import type { Score } from '@/types/score';

import { usePlanRequest } from './usePlanRequest';

type PlanContent =
  | { status: 'loading' }
  | { status: 'not_found' }
  | { status: 'read_failed' }
  | { status: 'failed'; failureReason: PlanFailureReason; renewalDate: Date }
  /** A `draft` is the plan that `savePlan` would make. It has not spent the quota. */
  | { status: 'draft' | 'ready'; plan: Plan; score: Score; renewalDate: Date };

interface PlanState {
  title: string | undefined;
  content: PlanContent;
  isSaving: boolean;
  retry(): void;
  /** Makes the draft, or regenerates a ready plan. */
  savePlan(successMessage?: string): void;
}

export function usePlan(pieceId: string): PlanState {
  const { clock } = useServices();
  const { showToast } = useToast();
  const piece = usePiece(pieceId);
  const score = usePieceScore(pieceId);
  const stored = useRecord({ name: 'plan', id: pieceId });
  const quota = useRecord({ name: 'weeklyQuota' });
  const readyPlan = stored.record?.failureReason ? undefined : stored.record;
  // A stored failure is worked out afresh, since the week may have ended or the file may have been replaced.
  const isDraftNeeded =
    stored.status === 'success' && quota.status === 'success' && !!piece.data && !readyPlan;
  const { outline, outlineError, refetchOutline, submitRequest, isSubmitting } = usePlanRequest(
    pieceId,
    isDraftNeeded,
  );
  const draft = useMemo(
    () =>
      isDraftNeeded && outline
        ? requestPlan({ pieceId, outline, quota: quota.record, date: clock.getDate() }).plan
        : undefined,
    [isDraftNeeded, outline, pieceId, quota.record, clock],
  );

  // The Library shows a failure as the piece's plan status.
  const isFailureUnsaved =
    draft?.failureReason !== undefined && draft.failureReason !== stored.record?.failureReason;
  const { mutate: saveFailure } = useMutation({
    mutationFn: (failedPlan: Plan) =>
      stored.update((current) => (current && !current.failureReason ? current : failedPlan)),
  });
  useEffect(() => {
    if (isFailureUnsaved) saveFailure(draft);
  }, [isFailureUnsaved, draft, saveFailure]);

  function getContent(): PlanContent {
    const isLimited = draft?.failureReason === 'weekly_limit';
    const renewalDate =
      isLimited && quota.record ? getRenewalDate(quota.record) : getNextWeekStart(clock.getDate());
    const isUnreadable = score.error instanceof StorageError && score.error.code === 'unreadable';
    const failureReason = isUnreadable ? 'unreadable' : draft?.failureReason;
    const plan = readyPlan ?? draft;
    if (piece.data === null) return { status: 'not_found' };
    if (failureReason) return { status: 'failed', failureReason, renewalDate };
    if (piece.error ?? score.error ?? stored.error ?? quota.error ?? outlineError)
      return { status: 'read_failed' };
    if (!plan || !score.data) return { status: 'loading' };
    return { status: readyPlan ? 'ready' : 'draft', plan, score: score.data, renewalDate };
  }

  return {
    title: piece.data?.title,
    content: getContent(),
    isSaving: isSubmitting,
    retry() {
      [piece, score, stored, quota].forEach(({ refetch }) => refetch());
      if (outlineError) refetchOutline();
    },
    savePlan: (successMessage) =>
      submitRequest({
        onSuccess: () => successMessage && showToast(successMessage, 'success'),
        onError: (error) => showToast(describeStorageError(error), 'error'),
      }),
  };
}
