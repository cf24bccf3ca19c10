import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';

import { describeStorageError } from '@/engine/store/StorageError';
import type { Attempt, PracticeMode } from '@/types/player';
import type { BarNumbers, Run } from '@/types/runs';

import { useServices } from './ServicesContext';

interface RunSubmission {
  pieceId: string;
  mode: PracticeMode;
  passageId?: string;
  barNumbers?: BarNumbers;
  attempt: Attempt;
}

/** An attempt that has just ended, kept in memory so that its report does not wait for storage. */
interface SubmittedRun extends RunSubmission {
  id: string;
  /** Present once the run is stored. An attempt without a grade is never stored. */
  savedRun?: Run;
  /** The user's sentence for the last failure to store the run. */
  saveError?: string;
}

interface RunContextValue {
  submittedRuns: SubmittedRun[];
  /** Returns the run's id at once and stores the run in the background, after any that failed before. */
  submitRun(submission: RunSubmission): string;
  retrySave(): void;
}

const RunContext = createContext<RunContextValue | undefined>(undefined);

export function RunProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage } = useServices();
  const [submittedRuns, setSubmittedRuns] = useState<SubmittedRun[]>([]);
  const unsavedRuns = submittedRuns.filter(({ attempt, savedRun }) => attempt.grade && !savedRun);

  function updateRun(id: string, changes: Pick<SubmittedRun, 'savedRun' | 'saveError'>): void {
    setSubmittedRuns((runs) => runs.map((run) => (run.id === id ? { ...run, ...changes } : run)));
  }

  async function saveRuns(runs: SubmittedRun[]): Promise<void> {
    for (const { id, pieceId, mode, passageId, barNumbers, attempt } of runs) {
      const { grade, events, startedAt, input, tools, playingMs } = attempt;
      if (!grade) continue;
      const session = {
        pieceId,
        mode,
        passageId,
        barNumbers,
        startedAt,
        input,
        tempoPct: tools.tempoPct,
        playingMs,
      };
      try {
        updateRun(id, {
          savedRun: await storage.saveRun({ id, session, grade, events }),
          saveError: undefined,
        });
      } catch (error) {
        updateRun(id, { saveError: describeStorageError(error) });
      }
    }
  }

  function submitRun(submission: RunSubmission): string {
    const runs = [...unsavedRuns, { ...submission, id: storage.createRunId() }];
    setSubmittedRuns(runs);
    // Serialising a long run takes several frames, so the report is drawn first.
    setTimeout(() => void saveRuns(runs), 0);
    return runs[runs.length - 1].id;
  }

  return (
    <RunContext value={{ submittedRuns, submitRun, retrySave: () => void saveRuns(unsavedRuns) }}>
      {children}
    </RunContext>
  );
}

export function useSubmittedRuns(): RunContextValue {
  const value = useContext(RunContext);
  if (!value) throw new Error('useSubmittedRuns must be called inside RunProvider');
  return value;
}
