import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';

export function SaveErrorBanner({ message, onRetry }: { message: string; onRetry(): void }): ReactElement {
  return (
    <Banner icon="alert" tone="danger" title="This run is not saved yet" message={message}>
      <Button label="Save" accessibilityLabel="Save this run" variant="text" onPress={onRetry} />
    </Banner>
  );
}

interface SteadyOffsetBannerProps {
  offsetMs: number;
  onCalibrate(): void;
  onDismiss(): void;
}

export function SteadyOffsetBanner({
  offsetMs,
  onCalibrate,
  onDismiss,
}: SteadyOffsetBannerProps): ReactElement {
  const message = `A steady ${Math.abs(offsetMs)} ms ${offsetMs < 0 ? 'early' : 'late'} may be the device, not you.`;
  return (
    <Banner icon="clock" message={message}>
      <Button label="Calibrate" variant="text" onPress={onCalibrate} />
      <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
    </Banner>
  );
}
