import type { IconName } from '@/components/ui/iconPaths';
import { findUnitProgress } from '@/engine/path/progress';
import { formatDay } from '@/engine/progress/progressText';
import { formatBarNumbers } from '@/engine/text/barText';
import { capitalizeText } from '@/engine/text/capitalizeText';
import type { PathProgress, PathUnit } from '@/types/path';
import type { RecentScore } from '@/types/runs';

/** One line of Today's recent scores. */
export interface ScoreRow {
  icon: IconName;
  title: string;
  subtitle: string;
  overall: number;
  route:
    | { name: 'Report'; params: { pieceId: string; runId: string } }
    | { name: 'Unit'; params: { unitId: number } };
}

function isSameSubject(first: RecentScore, second: RecentScore): boolean {
  return first.pieceId === second.pieceId && first.barNumbers?.join() === second.barNumbers?.join();
}

/** `scores` is newest first. Every Grade run is listed, and only the latest Coach run of each range of bars. */
export function listRunRows(scores: (RecentScore & { title: string })[], currentDate: Date): ScoreRow[] {
  const listedScores = scores.filter(
    (score) => score.mode === 'grade' || score === scores.find((other) => isSameSubject(other, score)),
  );
  return listedScores.map(({ runId, pieceId, title, mode, barNumbers, startedAt, overall }) => {
    const subject = barNumbers ? formatBarNumbers(...barNumbers) : mode;
    return {
      icon: mode === 'grade' ? 'award' : 'route',
      title,
      subtitle: `${capitalizeText(subject)} · ${formatDay(new Date(startedAt), currentDate)}`,
      overall,
      route: { name: 'Report', params: { pieceId, runId } },
    };
  });
}

/** The units that were passed by playing them, the furthest first. */
export function listUnitRows(units: readonly PathUnit[], progress: PathProgress | undefined): ScoreRow[] {
  return [...units].reverse().flatMap(({ id, title }): ScoreRow | [] => {
    const overall = findUnitProgress(progress, id)?.bestScore;
    if (overall === undefined) return [];
    const route = { name: 'Unit', params: { unitId: id } } as const;
    return { icon: 'stairs', title, subtitle: `Unit ${id} · passed`, overall, route };
  });
}
