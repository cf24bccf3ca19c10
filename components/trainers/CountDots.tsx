import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconWell } from '@/components/ui/IconWell';
import type { Tone } from '@/components/ui/tones';
import { Spacing } from '@/constants/layout';

interface CountDotsProps {
  dots: { text: string; tone: Tone }[];
  size: number;
  label: string;
}

/** A row of labelled circles: the beats of a bar, or the notes of an echo. */
export function CountDots({ dots, size, label }: CountDotsProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {dots.map(({ text, tone }, index) => (
        <IconWell key={index} text={text} tone={tone} size={size} isRound />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: Spacing.sm },
});
