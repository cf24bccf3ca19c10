import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface LeaveDialogProps {
  isVisible: boolean;
  onLeave(): void;
  onStay(): void;
}

export function LeaveDialog({ isVisible, onLeave, onStay }: LeaveDialogProps): ReactElement {
  return (
    <Dialog
      isVisible={isVisible}
      icon="alert"
      title="Leave this run?"
      message="It will not be scored. Use Stop for a report on the bars you have played."
      onClose={onStay}
      actions={
        <>
          <Button label="Leave" variant="text" onPress={onLeave} />
          <Button label="Keep playing" onPress={onStay} />
        </>
      }
    />
  );
}
