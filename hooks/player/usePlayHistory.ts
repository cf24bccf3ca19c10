import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { describeStorageError } from '@/engine/store/StorageError';
import { useRecord } from '@/hooks/storage/useRecord';
import type { Attempt, PlayerTools } from '@/types/player';

interface PlayHistory {
  isLoading: boolean;
  /** Undefined for a piece that was never played, and when the record cannot be read. */
  storedTools: PlayerTools | undefined;
  saveTools(tools: PlayerTools): void;
  saveSession(attempt: Attempt): void;
}

/** What Play keeps of a piece: its tools, and the time spent on it. */
export function usePlayHistory(pieceId: string): PlayHistory {
  const { storage } = useServices();
  const { showToast } = useToast();
  const { record, status, update } = useRecord({ name: 'playerTools', id: pieceId });
  const createErrorHandler = (message: string) => (error: unknown) =>
    showToast(`${message} ${describeStorageError(error)}`, 'error');

  return {
    isLoading: status === 'pending',
    storedTools: record,
    saveTools(tools) {
      update(() => tools).catch(createErrorHandler('These tools will not be remembered.'));
    },
    saveSession({ startedAt, input, tools, playingMs, events }) {
      // `playingMs` leaves out the time that was stored when the app went to the background.
      if (playingMs === 0 && events.length === 0) return;
      storage
        .saveSession({ pieceId, mode: 'play', startedAt, input, tempoPct: tools.tempoPct, playingMs })
        .catch(createErrorHandler('Your practice time was not saved.'));
    },
  };
}
