import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius } from '@/constants/layout';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  card: {
    fill: Colors.card,
    pressedFill: Colors.primaryTint,
    border: Colors.border,
    foreground: Colors.secondaryText,
  },
  tint: {
    fill: Colors.primaryTint,
    pressedFill: Colors.primaryTintPressed,
    border: Colors.transparent,
    foreground: Colors.primary,
  },
  plain: {
    fill: Colors.transparent,
    pressedFill: Colors.primaryTintPressed,
    border: Colors.transparent,
    foreground: Colors.secondaryText,
  },
  hero: {
    fill: Colors.heroOverlay,
    pressedFill: Colors.heroOverlayPressed,
    border: Colors.transparent,
    foreground: Colors.inverseText,
  },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { fill, pressedFill, border, foreground } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? pressedFill : fill, borderColor: border },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.round,
    borderWidth: 1,
  },
  disabled: { opacity: 0.35 },
});
