import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { describeStorageError } from '@/engine/store/StorageError';

/** Returns a function that adds to today's playing time, and tells the user when that fails. */
export function usePlayingTimeSaver(): (playingMs: number) => void {
  const { storage } = useServices();
  const { showToast } = useToast();
  return useCallback(
    (playingMs) => {
      if (playingMs === 0) return;
      storage
        .addPlayingTime(playingMs)
        .catch((error: unknown) =>
          showToast(`Your practice time was not saved. ${describeStorageError(error)}`, 'error'),
        );
    },
    [storage, showToast],
  );
}
