import type { QueryStatus } from '@tanstack/react-query';
import { useMemo } from 'react';

import { findDueReview } from '@/engine/trainers/review';
import type { TrainerReview } from '@/types/trainers';

import { useAllTrainerProgress } from './useAllTrainerProgress';

interface TrainerReviewState {
  /** `undefined` unless a trainer has enough misses for a review. */
  review: TrainerReview | undefined;
  status: QueryStatus;
  refetch(): void;
}

export function useTrainerReview(): TrainerReviewState {
  const { progressRecords, status, refetch } = useAllTrainerProgress();
  const review = useMemo(() => findDueReview(progressRecords), [progressRecords]);
  return { review, status, refetch };
}
