import { getPreviewRange } from '@/engine/planning/exercises';
import { findLatestEntry } from '@/engine/progress/findLatestEntry';
import { getBestGrade } from '@/engine/progress/gradeSeries';
import { type SuggestionInput, suggestMode } from '@/engine/progress/suggestMode';
import { readLibraryEntries } from '@/hooks/storage/pieceSource';
import type { NextStep } from '@/types/activity';
import type { LibraryEntry } from '@/types/pieces';
import type { ScoreExcerpt } from '@/types/score';
import type { AppStorage } from '@/types/storage';

import { readPreviewExcerpt } from './readPreviewExcerpt';

const MODE_LABELS = { play: 'Play', coach: 'Coach', grade: 'Grade' } as const;

interface LatestPiece extends LibraryEntry {
  excerpt: ScoreExcerpt | undefined;
}

/** The piece that was played or imported most recently, with its opening bars. */
export async function readLatestPiece(storage: AppStorage): Promise<LatestPiece | undefined> {
  const entry = findLatestEntry(await readLibraryEntries(storage));
  if (!entry) return undefined;
  const range = getPreviewRange({ startBar: 1, endBar: entry.piece.barCount });
  return { ...entry, excerpt: await readPreviewExcerpt(storage, entry.piece.id, range) };
}

/** Opens the piece's own screen, with the mode that it suggests. */
export function createPieceStep(
  { piece, summary, excerpt }: LatestPiece,
  availability: Omit<SuggestionInput, 'summary'>,
): NextStep {
  const { mode, reason = 'Continue its plan.' } = suggestMode({ summary, ...availability });
  const bestGrade = getBestGrade(summary);
  return {
    label: MODE_LABELS[mode],
    title: piece.title,
    detail: reason,
    progress:
      bestGrade === undefined ? undefined : { fraction: bestGrade / 100, text: `Best grade ${bestGrade}` },
    excerpt,
    route: { name: 'PieceDetail', params: { pieceId: piece.id } },
  };
}
