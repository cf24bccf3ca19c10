import { keepPreviousData, type QueryStatus, useQuery } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useServices } from '@/context/ServicesContext';
import { isPlanAvailable } from '@/engine/progress/planQuota';
import { formatReviewTitle } from '@/engine/trainers/reviewText';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import { useRecord } from '@/hooks/storage/useRecord';
import { useTrainerReview } from '@/hooks/trainers/useTrainerReview';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import type { NextStep } from '@/types/activity';
import type { PathSummary } from '@/types/path';
import type { TrainerReview } from '@/types/trainers';

import { createPieceStep, readLatestPiece } from './pieceStep';
import { readPlanSteps } from './readPlanSteps';

interface NextSteps {
  status: QueryStatus;
  /** What was practised last comes first, then the reviews, then a piece that has no passage to continue. */
  steps: NextStep[];
  refetch(): void;
}

function createUnitStep({
  isStarted,
  currentUnit: unit,
  passedCount,
  unitCount,
}: PathSummary): NextStep | undefined {
  if (!isStarted || !unit) return undefined;
  return {
    label: 'Path',
    title: unit.title,
    detail: `Unit ${unit.id} · ${unit.chapterTitle}`,
    progress: { fraction: passedCount / unitCount, text: `${passedCount} of ${unitCount} units passed` },
    unit,
    route: { name: 'Unit', params: { unitId: unit.id } },
  };
}

function createTrainerStep({ trainerId, trainerTitle, missCount, missNames }: TrainerReview): NextStep {
  return {
    label: 'Review',
    title: trainerTitle,
    detail: formatReviewTitle({ missCount }),
    missNames,
    route: { name: 'Trainer', params: { trainerId, isReview: true } },
  };
}

export function useNextSteps(): NextSteps {
  const { storage } = useServices();
  const day = startOfDay(useCurrentHour());
  const lastActivity = useRecord({ name: 'lastActivity' });
  const recentPlans = useRecord({ name: 'recentPlans' });
  const quota = useRecord({ name: 'weeklyQuota' });
  const isKeyboardConnected = useDevice().device !== undefined;
  const path = usePathSummary();
  const trainers = useTrainerReview();

  const pieceIds = recentPlans.record ?? [];
  const pieceSteps = useQuery({
    // Under the Library's key, so that any change to a piece or its summary refreshes it.
    queryKey: ['library', 'pieceSteps', pieceIds, day.getTime()],
    async queryFn() {
      const { passageStep, reviewStep } = await readPlanSteps(storage, pieceIds, day);
      return {
        passageStep,
        reviewStep,
        latestPiece: passageStep ? undefined : await readLatestPiece(storage),
      };
    },
    enabled: recentPlans.status === 'success',
    placeholderData: keepPreviousData,
  });

  const isPathLast = lastActivity.record?.kind === 'path';
  const isQuotaAvailable = isPlanAvailable(quota.record, day);
  const steps = useMemo(() => {
    const { passageStep, reviewStep, latestPiece } = pieceSteps.data ?? {};
    const unitStep = path.summary && createUnitStep(path.summary);
    const continuations = isPathLast ? [unitStep, passageStep] : [passageStep, unitStep];
    const trainerStep = trainers.review && createTrainerStep(trainers.review);
    const pieceStep =
      latestPiece && createPieceStep(latestPiece, { isKeyboardConnected, isPlanAvailable: isQuotaAvailable });
    return [...continuations, trainerStep, reviewStep, pieceStep].filter((step) => step !== undefined);
  }, [pieceSteps.data, path.summary, trainers.review, isPathLast, isKeyboardConnected, isQuotaAvailable]);

  const queries = [lastActivity, recentPlans, quota, trainers, pieceSteps];
  const hasFailed = path.error !== null || queries.some(({ status }) => status === 'error');
  const isLoaded = path.summary !== undefined && queries.every(({ status }) => status === 'success');
  const loadStatus = isLoaded ? 'success' : 'pending';
  return {
    status: hasFailed ? 'error' : loadStatus,
    steps,
    refetch: () => [path, ...queries].forEach((source) => source.refetch()),
  };
}
