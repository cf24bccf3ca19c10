import { summarizePlan } from '@/engine/progress/pieceSummary';
import type { AppStorage, FeatureKey, FeatureTransaction } from '@/types/storage';

import { addRecentPlan, readSummaries } from './indexRecords';
import { checkPieceExists } from './pieceRecords';
import type { StorageContext } from './storageContext';
import type { Transaction } from './transaction';

type FeatureStorage = Pick<AppStorage, 'getRecord' | 'updateRecord' | 'runTransaction'>;

export function createFeatureStorage({ recordStore, fileStore }: StorageContext): FeatureStorage {
  async function updatePlanSummary(transaction: Transaction, pieceId: string): Promise<void> {
    const [summary] = await readSummaries(transaction, fileStore, [pieceId]);
    const plan = await transaction.getRecord({ name: 'plan', id: pieceId });
    transaction.setRecord({ name: 'pieceSummary', id: pieceId }, { ...summary, plan: summarizePlan(plan) });
    if (plan && !plan.failureReason) await addRecentPlan(transaction, pieceId);
  }

  /** Updates the records that follow from the one at `key`, in the same transaction. */
  async function updateDependents(transaction: Transaction, key: FeatureKey): Promise<void> {
    if (key.name === 'plan' || key.name === 'playerTools') await checkPieceExists(transaction, key.id);
    if (key.name === 'plan') await updatePlanSummary(transaction, key.id);
    if (key.name === 'settings') {
      const settings = await transaction.getRecord({ name: 'settings' });
      if (!settings?.reportsEnabled) transaction.removeRecord({ name: 'reportQueue' });
    }
  }

  function restrictTransaction(transaction: Transaction): FeatureTransaction {
    return {
      async getRecord(key) {
        const record = await transaction.getRecord<(typeof key)['name']>(key);
        if (key.name === 'plan' && transaction.isCorrupt(key)) await updatePlanSummary(transaction, key.id);
        return record;
      },
      async setRecord(key, record) {
        transaction.setRecord<(typeof key)['name']>(key, record);
        await updateDependents(transaction, key);
      },
    };
  }

  const runTransaction: AppStorage['runTransaction'] = (work) =>
    recordStore.runWrite((transaction) => work(restrictTransaction(transaction)));

  return {
    runTransaction,
    getRecord: (key) => recordStore.runRead((transaction) => restrictTransaction(transaction).getRecord(key)),
    updateRecord: (key, update) =>
      runTransaction(async (transaction) => {
        const record = update(await transaction.getRecord(key));
        await transaction.setRecord(key, record);
        return record;
      }),
  };
}
