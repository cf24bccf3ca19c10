import { useMemo } from 'react';

import { PATH_CHAPTERS } from '@/content/path';
import { summarizePath } from '@/engine/path/progress';
import { useRecord } from '@/hooks/storage/useRecord';
import type { PathProgress, PathSummary } from '@/types/path';

interface PathSummaryState {
  /** `undefined` while loading and after a failed read. */
  summary: PathSummary | undefined;
  progress: PathProgress | undefined;
  error: Error | null;
  refetch(): void;
}

export function usePathSummary(): PathSummaryState {
  const { record, status, error, refetch } = useRecord({ name: 'pathProgress' });
  const summary = useMemo(
    () => (status === 'success' ? summarizePath(PATH_CHAPTERS, record) : undefined),
    [status, record],
  );
  return { summary, progress: record, error, refetch };
}
