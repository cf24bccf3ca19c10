import { StorageError } from '@/engine/store/StorageError';
import { readPieceExcerpt } from '@/hooks/storage/pieceSource';
import type { BarRange, ScoreExcerpt } from '@/types/score';
import type { AppStorage } from '@/types/storage';

/** `undefined` for an unreadable file, whose error is shown when the step is opened. */
export async function readPreviewExcerpt(
  storage: AppStorage,
  pieceId: string,
  range: BarRange,
): Promise<ScoreExcerpt | undefined> {
  try {
    return await readPieceExcerpt(storage, pieceId, range);
  } catch (error) {
    if (error instanceof StorageError && error.code === 'unreadable') return undefined;
    throw error;
  }
}
