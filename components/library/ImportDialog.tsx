import { type ComponentProps, type ReactElement, useState } from 'react';

import { describeNotice } from '@/components/piece/pieceText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ImportState } from '@/types/importing';

import { PartList } from './PartList';

type DialogContent = Omit<ComponentProps<typeof Dialog>, 'isVisible' | 'onClose'>;

interface ImportDialogProps {
  state: ImportState;
  onChooseParts(partIds: string[]): void;
  onClose(): void;
}

/** One dialog shows every step, because iOS cannot present a modal while another is being dismissed. */
function OpenImportDialog({
  state,
  onChooseParts,
  onClose,
}: ImportDialogProps & { state: Exclude<ImportState, { status: 'idle' }> }): ReactElement {
  const [changedPartIds, setChangedPartIds] = useState<string[]>();
  const dismissButton = <Button label="OK" onPress={onClose} />;
  const cancelButton = (
    <Button label="Cancel" variant="text" isDisabled={state.status === 'saving'} onPress={onClose} />
  );

  function getContent(): DialogContent {
    switch (state.status) {
      case 'reading':
      case 'saving':
        return {
          icon: 'file',
          title: state.status === 'reading' ? 'Reading the score' : 'Adding to your library',
          message: state.fileName,
          children: (
            <ProgressBar label="Import progress" fraction={state.status === 'reading' ? state.progress : 1} />
          ),
          actions: cancelButton,
        };
      case 'choosing_parts': {
        const partIds = changedPartIds ?? state.preselectedPartIds;
        return {
          icon: 'keyboard',
          title: 'Which parts will you play?',
          message: `This file has ${state.parts.length} parts. Those you choose are joined into one piano score.`,
          children: <PartList parts={state.parts} selectedPartIds={partIds} onChange={setChangedPartIds} />,
          actions: (
            <>
              {cancelButton}
              <Button
                label="Add piece"
                isDisabled={partIds.length === 0}
                onPress={() => onChooseParts(partIds)}
              />
            </>
          ),
        };
      }
      case 'imported_with_notices':
        return {
          icon: 'info',
          title: `“${state.title}” was added`,
          message: state.notices.map(describeNotice).join(' '),
          actions: dismissButton,
        };
      case 'failed':
        return {
          icon: 'alert',
          tone: 'danger',
          title: state.title,
          message: state.detail,
          actions: dismissButton,
        };
    }
  }

  return <Dialog isVisible onClose={onClose} {...getContent()} />;
}

export function ImportDialog({ state, ...callbacks }: ImportDialogProps): ReactElement | null {
  return state.status === 'idle' ? null : <OpenImportDialog state={state} {...callbacks} />;
}
