import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useInlineIconSize } from './useLayout';

const VARIANTS = {
  primary: { fill: Colors.primary, pressedFill: Colors.primaryPressed, foreground: Colors.inverseText },
  secondary: { fill: Colors.primaryTint, pressedFill: Colors.primaryTintPressed, foreground: Colors.primary },
  text: { fill: Colors.transparent, pressedFill: Colors.primaryTint, foreground: Colors.primary },
  danger: { fill: Colors.missed, pressedFill: Colors.missedPressed, foreground: Colors.inverseText },
  hero: { fill: Colors.card, pressedFill: Colors.primaryTintPressed, foreground: Colors.primaryPressed },
  heroSecondary: {
    fill: Colors.heroOverlay,
    pressedFill: Colors.heroOverlayPressed,
    foreground: Colors.inverseText,
  },
};
const DISABLED_VARIANT = {
  fill: Colors.neutralTint,
  pressedFill: Colors.neutralTint,
  foreground: Colors.mutedText,
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { fill, pressedFill, foreground } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const iconSize = useInlineIconSize(18);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        (variant === 'text' || isDisabled) && styles.compact,
        { backgroundColor: pressed ? pressedFill : fill },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={foreground} />
      )}
      <AppText
        variant={isDisabled ? 'captionStrong' : 'label'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.control,
  },
  compact: { minWidth: MIN_TARGET_SIZE, paddingHorizontal: Spacing.sm },
  label: { flexShrink: 1 },
});
