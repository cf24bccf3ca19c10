import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconWell } from '@/components/ui/IconWell';
import { Toggle } from '@/components/ui/Toggle';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

import { SettingRow } from './SettingRows';

export interface AidEditorProps {
  /** The title of the aid whose dialog is open. */
  editedTitle: string | undefined;
  onEdit(title: string | undefined): void;
}

interface PracticeAidProps extends AidEditorProps {
  title: string;
  icon: IconName;
  summary: string;
  explanation: string;
  isEnabled: boolean;
  onToggle(isEnabled: boolean): void;
  /** The aid's figures: below its row on a tablet, and in a dialog on a phone. */
  children: ReactNode;
}

export function PracticeAid({
  title,
  icon,
  summary,
  explanation,
  isEnabled,
  editedTitle,
  onEdit,
  onToggle,
  children,
}: PracticeAidProps): ReactElement {
  const { isTablet } = useLayout();
  const toggle = <Toggle label={title} isOn={isEnabled} onChange={onToggle} />;

  if (isTablet) {
    return (
      <Card style={styles.card}>
        <SettingRow
          title={title}
          subtitle={explanation}
          hasDivider={false}
          leading={<IconWell icon={icon} />}
          trailing={toggle}
        />
        <View style={styles.inlineFigures}>{children}</View>
      </Card>
    );
  }
  return (
    <>
      <SettingRow
        title={title}
        subtitle={summary}
        trailing={
          <View style={styles.controls}>
            <IconButton
              variant="plain"
              icon="edit"
              label={`Edit ${title.toLowerCase()}`}
              onPress={() => onEdit(title)}
            />
            {toggle}
          </View>
        }
      />
      <Dialog
        isVisible={editedTitle === title}
        icon={icon}
        title={title}
        message={explanation}
        onClose={() => onEdit(undefined)}
        actions={<Button label="Done" onPress={() => onEdit(undefined)} />}
      >
        <View style={styles.dialogFigures}>{children}</View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  card: { flexGrow: 1, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.xs },
  inlineFigures: { borderTopWidth: 1, borderTopColor: Colors.border, paddingVertical: Spacing.xs },
  dialogFigures: { gap: Spacing.xs },
});
