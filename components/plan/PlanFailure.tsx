import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { OutlineFailureReason } from '@/types/plan';

import { LOOP_FALLBACK } from './planText';

interface PlanFailureProps {
  reason: OutlineFailureReason;
  onPlayWithLoop(): void;
  onOpenLibrary(): void;
}

export function PlanFailure({ reason, onPlayWithLoop, onOpenLibrary }: PlanFailureProps): ReactElement {
  const libraryButton = <Button label="Open the Library" icon="library" onPress={onOpenLibrary} />;
  switch (reason) {
    case 'too_complex':
      return (
        <EmptyState
          icon="chord"
          title="This needs more than two hands"
          message={`Over a quarter of its bars have chords too wide or too full for one player. ${LOOP_FALLBACK}`}
        >
          <Button label="Play with loop" icon="loop" onPress={onPlayWithLoop} />
        </EmptyState>
      );
    case 'no_notes':
      return (
        <EmptyState
          icon="note"
          title="There are no notes to practise"
          message="Import a version that has a piano part, or choose another piece."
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
