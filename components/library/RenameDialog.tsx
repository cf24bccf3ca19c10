import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useDialogAction } from '@/components/piece/useDialogAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { MAX_TITLE_LENGTH } from '@/engine/parsing/limits';

interface RenameDialogProps {
  title: string;
  onSave(title: string): Promise<void>;
  onClose(): void;
}

export function RenameDialog({ title, onSave, onClose }: RenameDialogProps): ReactElement {
  const [text, setText] = useState(title);
  const { isBusy, errorText, runAction } = useDialogAction(onClose);
  const newTitle = text.trim();

  function saveTitle(): void {
    if (newTitle !== '') runAction(() => onSave(newTitle));
  }

  return (
    <Dialog
      isVisible
      isWide
      title="Rename piece"
      // Once the title is edited, only Cancel discards it.
      onClose={text === title ? onClose : Keyboard.dismiss}
      actions={
        <>
          <TextField
            label="Title"
            placeholder="Enter a title"
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            maxLength={MAX_TITLE_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={saveTitle}
            style={styles.field}
          />
          <Button label="Cancel" variant="text" onPress={onClose} />
          <Button label="Save" isBusy={isBusy} isDisabled={newTitle === ''} onPress={saveTitle} />
        </>
      }
    >
      {errorText !== undefined && <Banner icon="alert" tone="danger" message={errorText} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 240, minWidth: 0 },
});
