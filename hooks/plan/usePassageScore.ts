import { useMemo } from 'react';

import { getExerciseMusic } from '@/engine/planning/exercises';
import { findPassage } from '@/engine/planning/planProgress';
import { useRecord } from '@/hooks/storage/useRecord';
import type { Score } from '@/types/score';

/** The music of a stored run as it was played, which for a blocked-chords passage is not as written. */
export function usePassageScore(pieceId: string, score: Score, passageId: string | undefined): Score {
  const { record: plan } = useRecord({ name: 'plan', id: pieceId });
  const passage = plan && findPassage(plan, passageId);
  return useMemo(() => (passage ? getExerciseMusic(score, passage) : score), [score, passage]);
}
