import type { ReactElement } from 'react';

import { useDialogAction } from '@/components/piece/useDialogAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface DeleteDialogProps {
  title: string;
  onDelete(): Promise<void>;
  onClose(): void;
}

export function DeleteDialog({ title, onDelete, onClose }: DeleteDialogProps): ReactElement {
  const { isBusy, errorText, runAction } = useDialogAction(onClose);
  return (
    <Dialog
      isVisible
      icon="trash"
      tone="danger"
      title={`Delete “${title}”?`}
      message="Its plan, grades and reports are deleted with it. This cannot be undone."
      onClose={onClose}
      actions={
        <>
          <Button label="Keep" variant="text" onPress={onClose} />
          <Button label="Delete" variant="danger" isBusy={isBusy} onPress={() => runAction(onDelete)} />
        </>
      }
    >
      {errorText !== undefined && <Banner icon="alert" tone="danger" message={errorText} />}
    </Dialog>
  );
}
