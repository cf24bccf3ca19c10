import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCORE_BAND_FILLS } from '@/components/ui/scoreBands';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { TextStyles } from '@/constants/typography';
import type { HeatColumn } from '@/engine/grading/heatColumns';
import { getScoreBand } from '@/engine/grading/scoreBands';

const MIN_FILL_HEIGHT = 5;
const LABEL_GAP = 3;
/** At the normal text size. */
const LABEL_WIDTH = 64;
/** The labels are the axis of a chart. On a phone they would overlap beyond this scale. */
const MAX_PHONE_LABEL_SCALE = 1.5;

export type LabelAlignment = 'left' | 'center' | 'right';

interface HeatStripColumnProps {
  column: HeatColumn;
  trackHeight: number;
  description: string;
  label?: string;
  labelAlignment: LabelAlignment;
  onPress(): void;
}

/** The height repeats the colour, so that the score is not shown by colour alone. */
function getFillStyle(score: number | null, trackHeight: number): ViewStyle {
  return {
    height: MIN_FILL_HEIGHT + ((trackHeight - MIN_FILL_HEIGHT) * (score ?? 0)) / 100,
    backgroundColor: score === null ? Colors.switchTrack : SCORE_BAND_FILLS[getScoreBand(score)],
  };
}

export function HeatStripColumn({
  column,
  trackHeight,
  description,
  label,
  labelAlignment,
  onPress,
}: HeatStripColumnProps): ReactElement {
  const { isTablet, fontScale } = useLayout();
  const { meanScore, lowestScore } = column;
  const labelScale = isTablet ? fontScale : Math.min(fontScale, MAX_PHONE_LABEL_SCALE);
  const labelWidth = LABEL_WIDTH * labelScale;
  const paddingBottom = TextStyles.small.lineHeight * labelScale + 2 * LABEL_GAP;
  const isWeak = (score: number | null): boolean => score !== null && getScoreBand(score) === 'weak';
  return (
    <Pressable
      role="button"
      aria-label={description}
      onPress={onPress}
      style={({ pressed }) => [styles.column, { paddingBottom }, pressed && styles.pressed]}
    >
      <View style={[styles.track, { height: trackHeight }]}>
        <View style={[styles.fill, getFillStyle(meanScore, trackHeight)]}>
          {isWeak(lowestScore) && !isWeak(meanScore) && <View style={styles.weakBarMark} />}
        </View>
      </View>
      {label !== undefined && (
        <AppText
          aria-hidden
          variant="small"
          color={Colors.mutedText}
          maxScale={labelScale}
          numberOfLines={1}
          style={[styles.label, styles[labelAlignment], { width: labelWidth, maxWidth: labelWidth }]}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingTop: Spacing.sm },
  pressed: { opacity: 0.6 },
  track: { justifyContent: 'flex-end', paddingHorizontal: 1 },
  fill: { borderRadius: 3, justifyContent: 'flex-end', overflow: 'hidden' },
  // Marks a column of several bars whose mean score hides a weak bar.
  weakBarMark: {
    height: 7,
    borderTopWidth: 1.5,
    borderTopColor: Colors.card,
    backgroundColor: Colors.missed,
  },
  label: { position: 'absolute', bottom: LABEL_GAP, pointerEvents: 'none' },
  left: { left: 1 },
  center: { alignSelf: 'center', textAlign: 'center' },
  right: { right: 1, textAlign: 'right' },
});
