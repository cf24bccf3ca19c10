import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PlanFailureReason } from '@/types/plan';

import { RENEWAL_DATE_FORMAT } from './planText';

const LOOP_FALLBACK = 'Practise in Play mode with loop.';

interface PlanFailureProps {
  reason: PlanFailureReason;
  renewalDate: Date;
  onPlayWithLoop(): void;
  onOpenLibrary(): void;
}

export function PlanFailure({
  reason,
  renewalDate,
  onPlayWithLoop,
  onOpenLibrary,
}: PlanFailureProps): ReactElement {
  const loopButton = <Button label="Play with loop" icon="loop" onPress={onPlayWithLoop} />;
  const libraryButton = <Button label="Open the Library" icon="library" onPress={onOpenLibrary} />;
  switch (reason) {
    case 'weekly_limit':
      return (
        <EmptyState
          icon="calendar"
          title="This week’s plan is used"
          message={`You get one new plan a week, and the next comes on ${format(renewalDate, RENEWAL_DATE_FORMAT)}. Play and Grade stay open. ${LOOP_FALLBACK}`}
        >
          {loopButton}
        </EmptyState>
      );
    case 'too_complex':
      return (
        <EmptyState
          icon="chord"
          title="This needs more than two hands"
          message={`Over a quarter of its bars have more than ten notes at once, or notes that two hands reaching a tenth cannot cover. ${LOOP_FALLBACK}`}
        >
          {loopButton}
        </EmptyState>
      );
    case 'no_notes':
      return (
        <EmptyState
          icon="note"
          title="There are no notes to practise"
          message="This file has no piano notes. Import a version that has a piano part, or choose another piece."
        >
          {libraryButton}
        </EmptyState>
      );
    case 'unreadable':
      return (
        <EmptyState
          icon="alert"
          tone="danger"
          title="This file could not be read."
          message="The saved copy is missing or damaged. Import the same file again: your progress is kept."
        >
          {libraryButton}
        </EmptyState>
      );
  }
}
