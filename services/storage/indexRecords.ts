/** The index records that let Today and Library load without reading runs, and how each is rebuilt. */
import { isTimedRun } from '@/engine/grading/runOutcomes';
import { summarizePiece } from '@/engine/progress/pieceSummary';
import { addToWeek, createEmptyWeek, getWeekStart } from '@/engine/progress/week';
import type { PieceSummary } from '@/types/pieces';
import type { PlayingWeek, RecentScore, Run } from '@/types/runs';
import type { FileStore } from '@/types/storage';

import { isImportedId } from './identifiers';
import { getOwnedKey, getRunDirectory } from './layout';
import type { Transaction } from './transaction';

const RECENT_SCORES_KEY = { name: 'recentScores' } as const;
const RECENT_SCORE_COUNT = 10;
const RECENT_PLANS_KEY = { name: 'recentPlans' } as const;
const RECENT_PLAN_COUNT = 10;

/** Oldest first. The piece's run files name its records, which saves a scan of every key. */
export async function readRuns(
  transaction: Transaction,
  fileStore: FileStore,
  pieceId: string,
): Promise<Run[]> {
  const runIds = (await fileStore.listFiles(getRunDirectory(pieceId))).sort();
  const runs = await transaction.getRecords(runIds.map((runId) => getOwnedKey('run', pieceId, runId)));
  return runs.filter((run) => run !== undefined);
}

export async function readSummaries(
  transaction: Transaction,
  fileStore: FileStore,
  pieceIds: string[],
): Promise<PieceSummary[]> {
  async function rebuildSummary(pieceId: string): Promise<PieceSummary> {
    const runs = await readRuns(transaction, fileStore, pieceId);
    const plan = await transaction.getRecord({ name: 'plan', id: pieceId });
    const summary = summarizePiece(runs, plan);
    // The runs of a piece outlive its record while it is being deleted.
    const isDeleted = isImportedId(pieceId) && !(await transaction.getRecord({ name: 'piece', id: pieceId }));
    if (!isDeleted && (runs.length > 0 || plan))
      transaction.setRecord({ name: 'pieceSummary', id: pieceId }, summary);
    return summary;
  }

  const summaries = await transaction.getRecords(
    pieceIds.map((id) => ({ name: 'pieceSummary' as const, id })),
  );
  return Promise.all(summaries.map((summary, index) => summary ?? rebuildSummary(pieceIds[index])));
}

export async function readWeek(transaction: Transaction, weekStart: string): Promise<PlayingWeek> {
  const key = { name: 'week', id: weekStart } as const;
  let week = (await transaction.getRecord(key)) ?? createEmptyWeek(weekStart);
  if (!transaction.isCorrupt(key)) return week;

  for (const session of await transaction.getRecords(await transaction.listKeys('session'))) {
    if (!session) continue;
    const date = new Date(session.startedAt);
    if (getWeekStart(date) === weekStart) week = addToWeek(week, date, session.playingMs);
  }
  transaction.setRecord(key, week);
  return week;
}

export async function addTimeToWeek(transaction: Transaction, date: Date, playingMs: number): Promise<void> {
  const week = await readWeek(transaction, getWeekStart(date));
  transaction.setRecord({ name: 'week', id: week.weekStart }, addToWeek(week, date, playingMs));
}

/** A run in Wait mode has no timing, so its overall score does not compare with the others. */
function isRecentScore(run: Run): boolean {
  return run.isComplete && isTimedRun(run);
}

function mergeRecentScores(recentScores: RecentScore[], runs: Run[]): RecentScore[] {
  const addedScores = runs
    .filter(isRecentScore)
    .map(({ id, pieceId, mode, barNumbers, startedAt, overall }) => ({
      runId: id,
      pieceId,
      mode,
      barNumbers,
      startedAt,
      overall,
    }));
  return [...addedScores, ...recentScores]
    .sort((first, second) => (first.runId < second.runId ? 1 : -1))
    .slice(0, RECENT_SCORE_COUNT);
}

export async function readRecentScores(transaction: Transaction): Promise<RecentScore[]> {
  const storedScores = await transaction.getRecord(RECENT_SCORES_KEY);
  if (!transaction.isCorrupt(RECENT_SCORES_KEY)) return storedScores ?? [];

  const runs = await transaction.getRecords(await transaction.listKeys('run'));
  const rebuiltScores = mergeRecentScores(
    [],
    runs.filter((run) => run !== undefined),
  );
  transaction.setRecord(RECENT_SCORES_KEY, rebuiltScores);
  return rebuiltScores;
}

export async function addRecentScore(transaction: Transaction, run: Run): Promise<void> {
  transaction.setRecord(RECENT_SCORES_KEY, mergeRecentScores(await readRecentScores(transaction), [run]));
}

export async function removeRecentScores(transaction: Transaction, pieceId: string): Promise<void> {
  const recentScores = await readRecentScores(transaction);
  transaction.setRecord(
    RECENT_SCORES_KEY,
    recentScores.filter((score) => score.pieceId !== pieceId),
  );
}

export async function addRecentPlan(transaction: Transaction, pieceId: string): Promise<void> {
  const pieceIds = (await transaction.getRecord(RECENT_PLANS_KEY)) ?? [];
  transaction.setRecord(RECENT_PLANS_KEY, [...new Set([pieceId, ...pieceIds])].slice(0, RECENT_PLAN_COUNT));
}

export async function removeRecentPlan(transaction: Transaction, pieceId: string): Promise<void> {
  const pieceIds = await transaction.getRecord(RECENT_PLANS_KEY);
  if (pieceIds)
    transaction.setRecord(
      RECENT_PLANS_KEY,
      pieceIds.filter((id) => id !== pieceId),
    );
}
