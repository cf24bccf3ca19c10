import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';

export function ScoreRing({ score, size }: { score: number; size: number }): ReactElement {
  const strokeWidth = size / 10;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const fontSize = size * (score === 100 ? 0.33 : 0.39);
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} out of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={Colors.heroOverlay} />
          {score > 0 && (
            <Circle
              {...circle}
              stroke={Colors.heroAccent}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="figure" color={Colors.inverseText} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // The arc starts at the top.
  arc: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
