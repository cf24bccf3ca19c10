/** Reads a piece from the built-in content or from storage, whichever has it. */
import { BUILT_IN_PIECES } from '@/content/pieces';
import { sliceExcerpt } from '@/engine/score/barRange';
import type { LibraryEntry, Piece } from '@/types/pieces';
import type { BarRange, Score, ScoreExcerpt } from '@/types/score';
import type { AppStorage } from '@/types/storage';

type BuiltInPiece = (typeof BUILT_IN_PIECES)[number];

function findBuiltInPiece(pieceId: string): BuiltInPiece | undefined {
  return BUILT_IN_PIECES.find(({ id }) => id === pieceId);
}

function describeBuiltInPiece({ id, title, composer, barCount, meter }: BuiltInPiece): Piece {
  return { id, title, composer, barCount, meter, source: 'builtin' };
}

export async function readPiece(storage: AppStorage, pieceId: string): Promise<Piece | undefined> {
  const builtInPiece = findBuiltInPiece(pieceId);
  return builtInPiece ? describeBuiltInPiece(builtInPiece) : storage.getImportedPiece(pieceId);
}

export async function readPieceScore(storage: AppStorage, pieceId: string): Promise<Score> {
  return findBuiltInPiece(pieceId)?.getScore() ?? storage.getScore(pieceId);
}

export async function readPieceExcerpt(
  storage: AppStorage,
  pieceId: string,
  range: BarRange,
): Promise<ScoreExcerpt> {
  const builtInPiece = findBuiltInPiece(pieceId);
  return builtInPiece ? sliceExcerpt(builtInPiece.getScore(), range) : storage.getExcerpt(pieceId, range);
}

export async function readLibraryEntries(storage: AppStorage): Promise<LibraryEntry[]> {
  const pieces = [...(await storage.listImportedPieces()), ...BUILT_IN_PIECES.map(describeBuiltInPiece)];
  const summaries = await storage.getPieceSummaries(pieces.map(({ id }) => id));
  return pieces.map((piece, index) => ({ piece, summary: summaries[index] }));
}
