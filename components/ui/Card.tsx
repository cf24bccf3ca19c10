import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Colors } from '@/constants/colors';
import { Radius, Shadows, Spacing } from '@/constants/layout';

interface CardProps {
  children: ReactNode;
  /** `score` is the paper behind notation. */
  variant?: 'plain' | 'score' | 'tint';
  isSelected?: boolean;
  /** Makes the whole card one button. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'plain',
  isSelected,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[variant], isSelected && styles.selected, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        cardStyle,
        pressed && (variant === 'tint' ? styles.pressedTint : styles.pressed),
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: Spacing.md, borderRadius: Radius.card, borderWidth: 1 },
  plain: { backgroundColor: Colors.card, borderColor: Colors.border, boxShadow: Shadows.card },
  score: { backgroundColor: Colors.scoreBackground, borderColor: Colors.scoreBorder, overflow: 'hidden' },
  tint: { backgroundColor: Colors.primaryTint, borderColor: Colors.transparent },
  // The inset shadow thickens the border without moving the content.
  selected: {
    borderColor: Colors.primary,
    boxShadow: `inset 0 0 0 1px ${Colors.primary}, ${Shadows.raised}`,
  },
  pressed: { backgroundColor: Colors.primaryTint },
  pressedTint: { backgroundColor: Colors.primaryTintPressed },
});
