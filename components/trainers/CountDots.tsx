import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Tone, TONES } from '@/components/ui/tones';
import { Radius } from '@/constants/layout';

interface CountDotsProps {
  dots: { text: string; tone: Tone }[];
  /** The diameter of a dot, in points. Its text and the gaps are in proportion. */
  size: number;
  label: string;
}

/** A row of labelled circles: the beats of a bar, or the notes of an echo. */
export function CountDots({ dots, size, label }: CountDotsProps): ReactElement {
  const textStyle = { fontSize: size * 0.46, lineHeight: size * 0.7 };
  return (
    <View accessible role="img" aria-label={label} style={[styles.row, { gap: size * 0.18 }]}>
      {dots.map(({ text, tone }, index) => (
        <View
          key={index}
          style={[styles.dot, { width: size, height: size, backgroundColor: TONES[tone].fill }]}
        >
          <AppText variant="label" color={TONES[tone].foreground} style={textStyle}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.round },
});
