import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCORE_BAND_FILLS } from '@/components/ui/scoreBands';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { HeatColumn } from '@/engine/grading/heatColumns';
import { getScoreBand } from '@/engine/grading/scoreBands';

export const COLUMN_HEIGHT = 32;
const MIN_COLUMN_HEIGHT = 5;
const LABEL_WIDTH = 64;

export type LabelAlignment = 'left' | 'center' | 'right';

interface HeatStripColumnProps {
  column: HeatColumn;
  description: string;
  label?: string;
  labelAlignment: LabelAlignment;
  onPress(): void;
}

/** The height repeats the colour, so that the score does not rest on colour alone. */
function getFill(score: number | null): ViewStyle {
  return {
    height: MIN_COLUMN_HEIGHT + ((COLUMN_HEIGHT - MIN_COLUMN_HEIGHT) * (score ?? 0)) / 100,
    backgroundColor: score === null ? Colors.switchTrack : SCORE_BAND_FILLS[getScoreBand(score)],
  };
}

export function HeatStripColumn({
  column,
  description,
  label,
  labelAlignment,
  onPress,
}: HeatStripColumnProps): ReactElement {
  const { meanScore, lowestScore } = column;
  const isWeak = (score: number | null): boolean => score !== null && getScoreBand(score) === 'weak';
  return (
    <Pressable
      role="button"
      aria-label={description}
      onPress={onPress}
      style={({ pressed }) => [styles.column, pressed && styles.pressed]}
    >
      <View style={styles.track}>
        <View style={[styles.fill, getFill(meanScore)]}>
          {isWeak(lowestScore) && !isWeak(meanScore) && <View style={styles.weakBarMark} />}
        </View>
      </View>
      {label !== undefined && (
        <AppText
          aria-hidden
          variant="small"
          color={Colors.mutedText}
          maxScale={1.2}
          numberOfLines={1}
          style={[styles.label, styles[labelAlignment]]}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, height: 62, paddingTop: Spacing.sm },
  pressed: { opacity: 0.6 },
  track: { height: COLUMN_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: 1 },
  fill: { borderRadius: 3, justifyContent: 'flex-end', overflow: 'hidden' },
  // A foot on a column of several bars, for a weak bar that their mean would hide.
  weakBarMark: {
    height: 7,
    borderTopWidth: 1.5,
    borderTopColor: Colors.card,
    backgroundColor: Colors.missed,
  },
  label: { position: 'absolute', top: 43, width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, pointerEvents: 'none' },
  left: { left: 1 },
  center: { alignSelf: 'center', textAlign: 'center' },
  right: { right: 1, textAlign: 'right' },
});
