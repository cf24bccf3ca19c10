import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { Colors } from '@/constants/colors';
import { Fonts, TextStyles, type TextVariant } from '@/constants/typography';

import { useFontScale } from './useLayout';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Limits enlargement where the text must fit a fixed shape, such as a piano key. */
  maxScale?: number;
}

/** Display figures are already large, so they grow less. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  poster: 1,
  display: 1.1,
  figure: 1.3,
};

const ACCIDENTAL_PATTERN = /([♯♭♮]+)/;

/** Poppins has no accidentals, so they are set in the music font. */
function styleAccidentals(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !ACCIDENTAL_PATTERN.test(child)) return child;
  return child.split(ACCIDENTAL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.accidental}>
        {part}
      </Text>
    ),
  );
}

export function AppText({
  variant = 'body',
  color = Colors.text,
  isCentered,
  maxScale = MAX_SCALE_BY_VARIANT[variant] ?? Infinity,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const scale = Math.min(useFontScale(), maxScale);
  const textStyle = TextStyles[variant];
  const scaledStyle = {
    color,
    fontSize: textStyle.fontSize * scale,
    lineHeight: textStyle.lineHeight * scale,
  };
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[textStyle, scaledStyle, isCentered && styles.centered, style]}
    >
      {Children.map(children, styleAccidentals)}
    </Text>
  );
}

const styles = StyleSheet.create({
  accidental: { fontFamily: Fonts.accidentals },
  centered: { textAlign: 'center' },
});
