import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface RebuildDialogProps {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function RebuildDialog({ isVisible, onConfirm, onCancel }: RebuildDialogProps): ReactElement {
  return (
    <Dialog
      isVisible={isVisible}
      icon="restart"
      title="Rebuild this plan?"
      message="The piece is read again at its current tempo. What you have passed is kept, and it does not use this week’s new plan."
      onClose={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="text" onPress={onCancel} />
          <Button label="Rebuild" onPress={onConfirm} />
        </>
      }
    />
  );
}
