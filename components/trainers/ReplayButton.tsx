import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconWell } from '@/components/ui/IconWell';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

interface ReplayButtonProps {
  label: string;
  isSounding: boolean;
  onPress(): void;
}

/** Fills the area of the hidden staff of an ear item on a tablet. */
export function ReplayButton({ label, isSounding, onPress }: ReplayButtonProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View style={styles.area}>
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [styles.button, isLargeText && styles.row, pressed && styles.pressed]}
      >
        <IconWell
          icon="speaker"
          tone={isSounding ? 'solid' : 'primary'}
          size={isLargeText ? 80 : 120}
          isRound
        />
        <AppText variant="section" color={Colors.primary}>
          {label}
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  button: { alignItems: 'center', gap: Spacing.md },
  row: { flexDirection: 'row' },
  pressed: { opacity: 0.7 },
});
