import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadErrorState, LoadingState } from '@/components/ui/EmptyState';

import { PieceFrame } from './PieceFrame';

interface PieceStatusViewProps {
  status: 'loading' | 'not_found' | 'unreadable' | 'read_failed';
  title: string | undefined;
  onRetry(): void;
  onBack?(): void;
}

const EMPTY_STATES = {
  not_found: {
    icon: 'search',
    title: 'Piece not found',
    message: 'This piece is no longer in your library.',
  },
  unreadable: {
    icon: 'alert',
    tone: 'danger',
    title: 'This file could not be read.',
    message: 'The saved copy is missing or damaged. Import the same file again: your scores are kept.',
  },
} as const;

/** Piece Detail while there is no piece to show. */
export function PieceStatusView({ status, title, onRetry, onBack }: PieceStatusViewProps): ReactElement {
  return (
    <PieceFrame title={title ?? (status === 'loading' ? '' : 'Piece')} onBack={onBack}>
      {status === 'loading' && <LoadingState label="Opening the piece" />}
      {status === 'read_failed' && <LoadErrorState subject="This piece" onRetry={onRetry} />}
      {(status === 'not_found' || status === 'unreadable') && (
        <EmptyState {...EMPTY_STATES[status]}>
          {onBack && <Button label="Go back" onPress={onBack} />}
        </EmptyState>
      )}
    </PieceFrame>
  );
}
