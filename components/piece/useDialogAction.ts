import { useState } from 'react';

import { describeStorageError } from '@/engine/store/StorageError';

interface DialogAction {
  isBusy: boolean;
  errorText?: string;
  runAction(action: () => Promise<void>): void;
}

/** Closes a dialog once its action has been stored, and keeps it open with the cause when that fails. */
export function useDialogAction(onClose: () => void): DialogAction {
  const [status, setStatus] = useState<Omit<DialogAction, 'runAction'>>({ isBusy: false });
  function runAction(action: () => Promise<void>): void {
    setStatus({ isBusy: true });
    action().then(onClose, (error: unknown) =>
      setStatus({ isBusy: false, errorText: describeStorageError(error) }),
    );
  }
  return { ...status, runAction };
}
