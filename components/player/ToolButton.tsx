import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useInlineIconSize, useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';

import { useToolbarLayout } from './useToolbarLayout';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  /** The tool's full name, which starts with `label`. */
  accessibilityLabel: string;
  isOn: boolean;
  isDisabled?: boolean;
  /** The button opens a list of choices, and is not a switch. */
  hasMenu?: boolean;
  onPress(): void;
}

const REGULAR_WIDTH = 48;
const ICON_SIZE = 18;

export function ToolButton({
  icon,
  label,
  accessibilityLabel,
  isOn,
  isDisabled,
  hasMenu,
  onPress,
}: ToolButtonProps): ReactElement {
  const { isNarrow, isTablet, isLargeText } = useLayout();
  const { textScale, hasOwnRow } = useToolbarLayout();
  const scaledIconSize = useInlineIconSize(ICON_SIZE);
  const activeColor = isDisabled ? Colors.secondaryText : Colors.primary;
  const idleColor = isDisabled ? Colors.mutedText : Colors.secondaryText;
  const foreground = isOn ? activeColor : idleColor;
  return (
    <Pressable
      {...(hasMenu ? { role: 'button' } : { role: 'switch', 'aria-checked': isOn })}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { minWidth: isNarrow ? MIN_TARGET_SIZE : REGULAR_WIDTH },
        isLargeText && styles.largeTextButton,
        hasOwnRow && styles.stretched,
        isOn && (isDisabled ? styles.lockedOn : styles.on),
        !isOn && isDisabled && styles.lockedOff,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={isTablet ? scaledIconSize : ICON_SIZE} color={foreground} />
      <AppText variant="smallStrong" color={foreground} maxScale={textScale} numberOfLines={1}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    paddingHorizontal: 2,
    borderRadius: Radius.control,
  },
  largeTextButton: { paddingHorizontal: Spacing.sm },
  stretched: { flexGrow: 1 },
  on: { backgroundColor: Colors.primaryTint },
  lockedOn: { backgroundColor: Colors.neutralTint },
  lockedOff: { opacity: 0.5 },
  pressed: { backgroundColor: Colors.primaryTintPressed },
});
