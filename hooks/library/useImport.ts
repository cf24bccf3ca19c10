import { useEffect, useRef, useState } from 'react';

import type { ToastEdge } from '@/components/ui/Toast';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { IMPORT_ERROR_TITLE, ImportError } from '@/engine/parsing/importError';
import { describeStorageError } from '@/engine/store/StorageError';
import type { ImportState, ScorePart, ScoreSource } from '@/types/importing';
import type { ImportedPiece } from '@/types/pieces';

import { importFile, pickFile } from './importFile';

interface ImportOptions {
  /** The edge that has no button on the screen that `onImported` shows. */
  toastEdge: ToastEdge;
  onImported(pieceId: string): void;
  /** Opens the piece that has the same bytes as the file. Its mode buttons line the bottom edge. */
  onDuplicate(pieceId: string): void;
}

interface ImportController {
  importState: ImportState;
  startImport(): void;
  chooseParts(partIds: string[]): void;
  /** Cancels the import, or dismisses its result. */
  closeImport(): void;
}

const IDLE: ImportState = { status: 'idle' };

export function useImport({ toastEdge, onImported, onDuplicate }: ImportOptions): ImportController {
  const services = useServices();
  const { showToast } = useToast();
  const [importState, setImportState] = useState<ImportState>(IDLE);
  const controllerRef = useRef<AbortController>(undefined);
  const resolvePartIdsRef = useRef<(partIds?: string[]) => void>(undefined);
  const isPickingRef = useRef(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function requestPartIds({ parts, preselectedPartIds }: ScoreSource): Promise<string[] | undefined> {
    const getRank = ({ id }: ScorePart): number => (preselectedPartIds.includes(id) ? 0 : 1);
    const rankedParts = [...parts].sort((first, second) => getRank(first) - getRank(second));
    setImportState({ status: 'choosing_parts', parts: rankedParts, preselectedPartIds });
    return new Promise((resolve) => (resolvePartIdsRef.current = resolve));
  }

  function showPiece({ id, title, notices }: ImportedPiece, isDuplicate: boolean): void {
    if (isDuplicate) {
      showToast('This piece is already in your library.', 'info', 'top');
      setImportState(IDLE);
      return onDuplicate(id);
    }
    services.haptics.notifySuccess();
    if (notices.length === 0) showToast('Added to your library.', 'success', toastEdge);
    setImportState(notices.length === 0 ? IDLE : { status: 'imported_with_notices', title, notices });
    onImported(id);
  }

  function showFailure(error: unknown): void {
    services.haptics.notifyFailure();
    if (error instanceof ImportError) {
      services.reportSink.send({ area: 'import', code: error.reason });
      setImportState({ status: 'failed', title: IMPORT_ERROR_TITLE, detail: error.detail });
    } else {
      setImportState({
        status: 'failed',
        title: 'The piece was not added.',
        detail: describeStorageError(error),
      });
    }
  }

  async function runImport(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    setImportState(IDLE);
    const { signal } = (controllerRef.current = new AbortController());
    try {
      const file = await pickFile(services).finally(() => (isPickingRef.current = false));
      const outcome =
        file && (await importFile(file, services, { signal, onStateChange: setImportState, requestPartIds }));
      if (outcome) showPiece(outcome.piece, outcome.isDuplicate);
    } catch (error) {
      if (!signal.aborted) showFailure(error);
    }
  }

  function closeImport(): void {
    if (importState.status === 'saving') return;
    controllerRef.current?.abort();
    resolvePartIdsRef.current?.();
    setImportState(IDLE);
  }

  return {
    importState,
    startImport: () => void runImport(),
    chooseParts: (partIds) => resolvePartIdsRef.current?.(partIds),
    closeImport,
  };
}
