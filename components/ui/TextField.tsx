import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';
import { Fonts, TextStyles } from '@/constants/typography';

import { useFontScale } from './useLayout';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  style?: StyleProp<TextStyle>;
}

export function TextField({ label, style, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = TextStyles.label.fontSize * useFontScale();
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      // In landscape Android would otherwise replace the screen with a full-screen editor.
      disableFullscreenUI
      placeholderTextColor={Colors.mutedText}
      selectionColor={Colors.primaryLight}
      {...inputProps}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.field, { fontSize }, isFocused && styles.focused, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.control,
    borderWidth: 1,
    borderColor: Colors.switchTrack,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: Colors.card,
    color: Colors.text,
    fontFamily: Fonts.regular,
    // Android's font padding sets Poppins off centre.
    includeFontPadding: false,
  },
  focused: { borderColor: Colors.primary, boxShadow: `0 0 0 3px ${Colors.primaryHalo}` },
});
