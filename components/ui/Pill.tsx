import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Spacing } from '@/constants/layout';
import { getScoreBand } from '@/engine/grading/scoreBands';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SCORE_BAND_TONES } from './scoreBands';
import { type Tone, TONES } from './tones';
import { useInlineIconSize } from './useLayout';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'primary', icon, isLarge, style }: PillProps): ReactElement {
  const { fill, foreground } = TONES[tone];
  const iconSize = useInlineIconSize(13);
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={isLarge ? 'bodyStrong' : 'smallStrong'}
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** A score from 0 to 100 in the colour of its band. */
export function ScorePill({ score }: { score: number }): ReactElement {
  return <Pill label={String(score)} tone={SCORE_BAND_TONES[getScoreBand(score)]} isLarge />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: 10,
    borderRadius: 10,
  },
  label: { flexShrink: 1 },
});
