import { useToast } from '@/context/ToastContext';
import { skipToPassage } from '@/engine/planning/planProgress';
import { describeStorageError } from '@/engine/store/StorageError';

import { usePlanUpdate } from './usePlanUpdate';

/** Returns a function that makes a passage the next one. A failed write shows a toast, even after unmounting. */
export function usePassageSkip(pieceId: string): (passageId: string) => void {
  const { showToast } = useToast();
  const { mutateAsync } = usePlanUpdate(pieceId);
  return (passageId) => {
    mutateAsync((plan) => skipToPassage(plan, passageId)).catch((error: unknown) =>
      showToast(describeStorageError(error), 'error'),
    );
  };
}
