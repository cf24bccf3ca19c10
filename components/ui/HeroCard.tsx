import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Colors } from '@/constants/colors';
import { Radius, Shadows, Spacing } from '@/constants/layout';

interface HeroCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The one dark card of a screen. */
export function HeroCard({ children, style }: HeroCardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      <View style={styles.backdrop}>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: Spacing.lg,
    borderRadius: Radius.hero,
    backgroundColor: Colors.hero,
    boxShadow: Shadows.raised,
  },
  backdrop: {
    ...StyleSheet.absoluteFill,
    borderRadius: Radius.hero,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  circle: { position: 'absolute', borderRadius: Radius.round },
  largeCircle: { top: -90, right: -50, width: 190, height: 190, backgroundColor: Colors.heroCircle },
  smallCircle: { top: -52, right: 110, width: 90, height: 90, backgroundColor: Colors.heroCircleFaint },
});
