import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface CalibrationOfferDialogProps {
  isVisible: boolean;
  onCalibrate(): void;
  onDecline(): void;
}

export function CalibrationOfferDialog({
  isVisible,
  onCalibrate,
  onDecline,
}: CalibrationOfferDialogProps): ReactElement {
  return (
    <Dialog
      isVisible={isVisible}
      icon="clock"
      title="Calibrate your timing first?"
      message="Keys and speakers add a delay that can make good notes count as late. Play along with a click for 12 seconds to measure it, now or later in Settings."
      onClose={onDecline}
      actions={
        <>
          <Button variant="text" label="Not now" onPress={onDecline} />
          <Button label="Calibrate" onPress={onCalibrate} />
        </>
      }
    />
  );
}
