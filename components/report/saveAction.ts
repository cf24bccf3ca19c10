import type { ReportAction } from './SummaryCard';

/** The main action while a pass is unsaved, because moving on would discard the pass. */
export function createSaveAction(retrySave: () => void): ReportAction {
  return { label: 'Save my pass', icon: 'restart', onPress: retrySave };
}
