import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useInlineIconSize, useLayout } from './useLayout';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Draws a line above the row. */
  hasDivider?: boolean;
  /** Truncates the title and the subtitle to one line each, or two when the text is enlarged. */
  isSingleLine?: boolean;
  /** Makes the whole row one button, so `trailing` must not hold a control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A title and subtitle between two slots. It has no surface: put it in a `Card` or a `Sheet`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  hasChevron,
  hasDivider,
  isSingleLine,
  onPress,
  accessibilityLabel,
  style,
}: ListRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const chevronSize = useInlineIconSize(18);
  const maxLineCount = isLargeText ? 2 : 1;
  const lineCount = isSingleLine ? maxLineCount : undefined;
  const rowStyle = [styles.row, hasDivider && styles.divider, style];
  const content = (
    <>
      {leading}
      <View style={[styles.body, isLargeText && styles.wrappingBody]}>
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <AppText variant="label" numberOfLines={lineCount}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color={Colors.mutedText} numberOfLines={lineCount}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevronRight" size={chevronSize} />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  divider: { borderTopWidth: 1, borderTopColor: Colors.border },
  pressed: { opacity: 0.6 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: Spacing.sm, rowGap: Spacing.xs },
  wrappingBody: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  largeText: { flexBasis: 200 },
});
