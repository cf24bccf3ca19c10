import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';

const TITLE = 'No imported pieces yet';

interface ImportPromptProps {
  /** A row above the built-in pieces, in place of a whole screen. */
  isInline?: boolean;
  onImport(): void;
}

/** The empty state for imported pieces. */
export function ImportPrompt({ isInline, onImport }: ImportPromptProps): ReactElement {
  if (isInline) {
    return (
      <Card variant="tint" onPress={onImport} style={styles.row}>
        <ListRow
          title={TITLE}
          subtitle="Add your own music from a MusicXML or MIDI file."
          leading={<IconWell icon="file" tone="solid" />}
          hasChevron
        />
      </Card>
    );
  }
  return (
    <EmptyState
      icon="file"
      title={TITLE}
      message="Add your own music from a MusicXML (.musicxml, .mxl) or MIDI (.mid) file. It stays on this device."
    >
      <Button label="Choose a file" variant="secondary" onPress={onImport} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 2,
    paddingLeft: 10,
    borderRadius: Radius.row,
    borderStyle: 'dashed',
    borderColor: Colors.primaryLight,
  },
});
