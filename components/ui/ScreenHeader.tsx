import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import { MAX_PHONE_TITLE_SCALE, MIN_TARGET_SIZE, Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { FontScaleContext, useLayout } from './useLayout';

/** The largest text scales at which a phone's header holds its title and controls in one row. */
const MAX_ROW_SCALE = 1.5;
const MAX_NARROW_ROW_SCALE = 1.3;
/** With large text on a tablet, controls wrap to a second row before the title gets narrower than this. */
const MIN_WRAPPING_TITLE_WIDTH = 260;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Controls at the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactElement {
  const { fontScale, isTablet, isNarrow, isLargeText } = useLayout();
  const maxRowScale = isNarrow ? MAX_NARROW_ROW_SCALE : MAX_ROW_SCALE;
  const isRowFull = onBack !== undefined && Children.toArray(children).length > 0;
  const maxTitleScale = isRowFull ? maxRowScale : MAX_PHONE_TITLE_SCALE;
  const isWrapping = isTablet && isLargeText;
  return (
    <View style={[styles.header, isWrapping && styles.wrappingHeader]}>
      {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
      <FontScaleContext value={isTablet ? fontScale : Math.min(fontScale, maxTitleScale)}>
        <View style={[styles.titles, isWrapping && styles.wrappingTitles]}>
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
      </FontScaleContext>
      <FontScaleContext value={isTablet ? fontScale : Math.min(fontScale, maxRowScale)}>
        {children}
      </FontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  wrappingHeader: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0, marginRight: Spacing.xs },
  wrappingTitles: { flexBasis: MIN_WRAPPING_TITLE_WIDTH },
});
