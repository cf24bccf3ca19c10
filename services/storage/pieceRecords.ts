import { countPrintedBars } from '@/engine/library/countPrintedBars';
import { formatMeter } from '@/engine/score/meter';
import { StorageError } from '@/engine/store/StorageError';
import type { ImportedPiece, NewPiece } from '@/types/pieces';

import { isImportedId } from './identifiers';
import { removeRecentPlan, removeRecentScores } from './indexRecords';
import { getScorePath } from './layout';
import type { Transaction } from './transaction';

const PIECE_IDS_KEY = { name: 'pieceIds' } as const;

export function describePiece(id: string, newPiece: NewPiece, importDate: Date): ImportedPiece {
  const { format, score, partIds, notices } = newPiece;
  return {
    id,
    title: score.title,
    composer: score.composer,
    source: 'imported',
    format,
    filePath: getScorePath(id),
    importedAt: importDate.toISOString(),
    barCount: countPrintedBars(score.bars),
    meter: formatMeter(score.bars[0].meter),
    partIds,
    notices,
  };
}

export async function readPieceIds(transaction: Transaction): Promise<string[]> {
  return (await transaction.getRecord(PIECE_IDS_KEY)) ?? [];
}

export async function requirePiece(transaction: Transaction, pieceId: string): Promise<ImportedPiece> {
  const piece = await transaction.getRecord({ name: 'piece', id: pieceId });
  if (!piece) throw new StorageError('not_found', `pieceId ${pieceId} has no record`);
  return piece;
}

/** Stops a late write from leaving records of a deleted piece. A built-in piece always exists. */
export async function checkPieceExists(transaction: Transaction, pieceId: string): Promise<void> {
  if (isImportedId(pieceId)) await requirePiece(transaction, pieceId);
}

export async function addPieceRecords(transaction: Transaction, piece: ImportedPiece): Promise<void> {
  transaction.setRecord({ name: 'piece', id: piece.id }, piece);
  transaction.setRecord(PIECE_IDS_KEY, [...new Set([...(await readPieceIds(transaction)), piece.id])]);
}

/** Removes all but the runs and sessions, which can be too many for one transaction. */
export async function removePieceRecords(transaction: Transaction, pieceId: string): Promise<void> {
  for (const name of ['piece', 'pieceSummary', 'plan', 'playerTools'] as const) {
    transaction.removeRecord({ name, id: pieceId });
  }
  const pieceIds = await readPieceIds(transaction);
  transaction.setRecord(
    PIECE_IDS_KEY,
    pieceIds.filter((id) => id !== pieceId),
  );
  await removeRecentScores(transaction, pieceId);
  await removeRecentPlan(transaction, pieceId);
  const lastActivity = await transaction.getRecord({ name: 'lastActivity' });
  if (lastActivity?.kind === 'plan' && lastActivity.pieceId === pieceId) {
    transaction.removeRecord({ name: 'lastActivity' });
  }
}
