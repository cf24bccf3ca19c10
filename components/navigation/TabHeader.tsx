import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';

interface TabHeaderProps {
  title: string;
  /** Undefined while the on-screen keys are the input. */
  deviceName: string | undefined;
  onOpenInput(): void;
  onOpenSettings(): void;
}

export function TabHeader({ title, deviceName, onOpenInput, onOpenSettings }: TabHeaderProps): ReactElement {
  return (
    <ScreenHeader title={title}>
      <Pressable
        role="button"
        aria-label={
          deviceName ? `${deviceName}, connected. Change input` : 'On-screen keys. Connect a keyboard'
        }
        onPress={() => onOpenInput()}
        style={({ pressed }) => [styles.chip, pressed && styles.pressedChip]}
      >
        <Icon name="keyboard" size={18} />
        <AppText variant="captionStrong" color={Colors.secondaryText} numberOfLines={1} style={styles.name}>
          {deviceName ?? 'On-screen keys'}
        </AppText>
        {deviceName !== undefined && <View style={styles.connectedDot} />}
      </Pressable>
      <IconButton icon="settings" label="Settings" onPress={onOpenSettings} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: 14,
    borderRadius: Radius.round,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  pressedChip: { backgroundColor: Colors.primaryTint },
  name: { flexShrink: 1 },
  connectedDot: { width: 8, height: 8, borderRadius: Radius.round, backgroundColor: Colors.right },
});
