import { validateRunDetail } from '@/assets/generated/validators';
import { applyGradeRun } from '@/engine/planning/weakBars';
import { compareWithSeries, isCountedRun } from '@/engine/progress/gradeSeries';
import { addRunToSummary, summarizePlan } from '@/engine/progress/pieceSummary';
import { parseJson } from '@/engine/store/parseJson';
import { StorageError } from '@/engine/store/StorageError';
import type { PieceSummary, PlanSummary } from '@/types/pieces';
import type { NewRun, Run, Session } from '@/types/runs';
import type { AppStorage } from '@/types/storage';

import { createIdSequence } from './identifiers';
import {
  addRecentPlan,
  addRecentScore,
  addTimeToWeek,
  readRecentScores,
  readRuns,
  readSummaries,
  readWeek,
} from './indexRecords';
import { getOwnedKey, getRunPath } from './layout';
import { checkPieceExists } from './pieceRecords';
import { serializeJson } from './serializeJson';
import type { StorageContext } from './storageContext';
import type { Transaction } from './transaction';

type RunStorage = Pick<
  AppStorage,
  | 'getPieceSummaries'
  | 'createRunId'
  | 'saveRun'
  | 'saveSession'
  | 'addPlayingTime'
  | 'listRuns'
  | 'getRun'
  | 'getWeek'
  | 'getRecentScores'
>;

function describeRun({ id, session, grade }: NewRun, summary: PieceSummary): Run {
  const { pieceId, mode, barNumbers, startedAt } = session;
  const { notesHeard, overall, components, conditions } = grade;
  const isComplete = grade.stoppedAtBarIndex === undefined;
  return {
    id,
    sessionId: id,
    pieceId,
    mode,
    barNumbers,
    startedAt,
    isComplete,
    notesHeard,
    overall,
    components,
    conditions,
    comparison: isCountedRun({ mode, isComplete })
      ? compareWithSeries(summary.gradeSeries, conditions)
      : undefined,
  };
}

/** Lets the piece's plan respond to a Grade run. Returns the plan's new summary if it has one. */
async function updatePlan(
  transaction: Transaction,
  { session, grade }: NewRun,
): Promise<PlanSummary | undefined> {
  const key = { name: 'plan', id: session.pieceId } as const;
  const plan = session.mode === 'grade' ? await transaction.getRecord(key) : undefined;
  if (!plan || plan.failureReason) return undefined;
  const updatedPlan = applyGradeRun(plan, grade);
  transaction.setRecord(key, updatedPlan);
  await addRecentPlan(transaction, session.pieceId);
  transaction.setRecord({ name: 'lastActivity' }, { kind: 'plan', pieceId: session.pieceId });
  return summarizePlan(updatedPlan);
}

export function createRunStorage(context: StorageContext): RunStorage {
  const { recordStore, fileStore, pendingOperations, enqueueFileTask, getDate } = context;
  const createId = createIdSequence(getDate);

  /** Returns the summary of the session's piece as it was before. */
  async function addSessionRecords(transaction: Transaction, session: Session): Promise<PieceSummary> {
    await checkPieceExists(transaction, session.pieceId);
    await addTimeToWeek(transaction, new Date(session.startedAt), session.playingMs);
    transaction.setRecord(getOwnedKey('session', session.pieceId, session.id), session);
    const [summary] = await readSummaries(transaction, fileStore, [session.pieceId]);
    transaction.setRecord(
      { name: 'pieceSummary', id: session.pieceId },
      { ...summary, lastPlayedAt: session.startedAt },
    );
    return summary;
  }

  async function addRunRecords(transaction: Transaction, newRun: NewRun): Promise<Run> {
    const summary = await addSessionRecords(transaction, { ...newRun.session, id: newRun.id });
    const run = describeRun(newRun, summary);
    await addRecentScore(transaction, run);
    transaction.setRecord(getOwnedKey('run', run.pieceId, run.id), run);
    const plan = (await updatePlan(transaction, newRun)) ?? summary.plan;
    transaction.setRecord(
      { name: 'pieceSummary', id: run.pieceId },
      { ...addRunToSummary(summary, run), plan },
    );
    return run;
  }

  function readRun(pieceId: string, runId: string): Promise<Run | undefined> {
    return recordStore.runRead((transaction) => transaction.getRecord(getOwnedKey('run', pieceId, runId)));
  }

  return {
    createRunId: createId,

    saveRun: (newRun) =>
      enqueueFileTask(async () => {
        const { id: runId, session, grade, events } = newRun;
        if (grade.notesHeard === 0) throw new RangeError(`notesHeard of run ${runId} is 0`);
        const savedRun = await readRun(session.pieceId, runId);
        if (savedRun) return savedRun;
        const path = getRunPath(session.pieceId, runId);
        const text = serializeJson(path, { grade, events }, validateRunDetail);
        return pendingOperations.runOperation(
          { kind: 'run', pieceId: session.pieceId, runId },
          () => fileStore.writeFile(path, text),
          (transaction) => addRunRecords(transaction, newRun),
        );
      }),

    async saveSession(newSession) {
      await recordStore.runWrite((transaction) =>
        addSessionRecords(transaction, { ...newSession, id: createId() }),
      );
    },

    addPlayingTime: (playingMs) =>
      recordStore.runWrite((transaction) => addTimeToWeek(transaction, getDate(), playingMs)),

    listRuns: (pieceId) =>
      recordStore.runRead(async (transaction) => (await readRuns(transaction, fileStore, pieceId)).reverse()),

    async getRun(pieceId, runId) {
      const run = await readRun(pieceId, runId);
      if (!run) return undefined;
      const path = getRunPath(pieceId, runId);
      const detail = parseJson((await fileStore.readText(path)) ?? '', validateRunDetail);
      if (!detail) {
        context.reportCorruption(path);
        throw new StorageError('unreadable', `${path} is missing or fails validation`);
      }
      const sessionKey = getOwnedKey('session', pieceId, run.sessionId);
      return {
        ...detail,
        run,
        session: await recordStore.runRead((transaction) => transaction.getRecord(sessionKey)),
      };
    },

    getPieceSummaries: (pieceIds) =>
      recordStore.runRead((transaction) => readSummaries(transaction, fileStore, pieceIds)),
    getWeek: (weekStart) => recordStore.runRead((transaction) => readWeek(transaction, weekStart)),
    getRecentScores: () => recordStore.runRead(readRecentScores),
  };
}
