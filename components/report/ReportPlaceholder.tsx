import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface ReportPlaceholderProps {
  title?: string;
  status: 'loading' | 'failed' | 'missing';
  onReload(): void;
  onBack(): void;
}

/** A stored report that is not on screen yet, or cannot be. */
export function ReportPlaceholder({
  title = 'Report',
  status,
  onReload,
  onBack,
}: ReportPlaceholderProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} onBack={onBack} />}>
      {status === 'loading' && <LoadingState label="Opening the report" />}
      {status === 'failed' && <LoadErrorState subject="This report" onRetry={onReload} />}
      {status === 'missing' && (
        <EmptyState icon="history" title="Report not found" message="Its notes are no longer on this device.">
          <Button label="Go back" onPress={onBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
