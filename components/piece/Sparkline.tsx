import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useMeasuredSize, type Size } from '@/components/ui/useMeasuredSize';
import { Colors } from '@/constants/colors';

const DOT_RADIUS = 4.5;
/** The minimum range of the y axis, so that a change of one or two points is not exaggerated. */
const MIN_SCORE_SPAN = 20;
/** The share of the height that stays filled under the lowest score. */
const BASE_FRACTION = 0.25;

function computePoints(scores: number[], { width, height }: Size): { x: number; y: number }[] {
  const lowestScore = Math.min(...scores);
  const scoreSpan = Math.max(Math.max(...scores) - lowestScore, MIN_SCORE_SPAN);
  const lowestY = height * (1 - BASE_FRACTION);
  return scores.map((score, index) => ({
    x: DOT_RADIUS + (index / (scores.length - 1)) * (width - 2 * DOT_RADIUS),
    y: lowestY - ((score - lowestScore) / scoreSpan) * (lowestY - DOT_RADIUS),
  }));
}

function SparklineDrawing({ scores, size }: { scores: number[]; size: Size }): ReactElement {
  const points = computePoints(scores, size);
  const lastPoint = points[points.length - 1];
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <Svg aria-hidden width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Path d={`${line}V${size.height}H${points[0].x}Z`} fill={Colors.heroOverlay} />
      <Path
        d={line}
        fill="none"
        stroke={Colors.heroAccent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={Colors.inverseText} />
    </Svg>
  );
}

/** `scores` holds at least two, oldest first. */
export function Sparkline({ scores }: { scores: number[] }): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  return (
    <View
      {...measurementProps}
      accessible
      role="img"
      aria-label={`Last ${scores.length} grades: ${scores.join(', ')}`}
      style={styles.sparkline}
    >
      {size && <SparklineDrawing scores={scores} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { flex: 1, minWidth: 48, minHeight: 48, maxHeight: 110 },
});
