import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { FontScaleContext, useFontScale } from './useLayout';

/** A header stays on screen while the content scrolls, so its text grows less than the content's. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Controls at the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactElement {
  const fontScale = Math.min(useFontScale(), MAX_HEADER_FONT_SCALE);
  return (
    <FontScaleContext value={fontScale}>
      <View style={styles.header}>
        {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
        <View style={styles.titles}>
          {title !== '' && (
            <AppText role="heading" variant={onBack || subtitle ? 'heading' : 'title'} numberOfLines={1}>
              {title}
            </AppText>
          )}
          {subtitle !== undefined && (
            <AppText variant="caption" color={Colors.mutedText} numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </FontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1, marginRight: Spacing.xs },
});
