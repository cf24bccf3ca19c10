import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Colors } from '@/constants/colors';
import { MAX_PHONE_TITLE_SCALE, Radius, Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useScreenPadding } from './Screen';
import { useEntranceStyle } from './useEntranceStyle';
import { useLayout } from './useLayout';

const PHONE_CONTENT_WIDTH = 364;
const TABLET_CONTENT_WIDTH = 424;

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Shown after the title, such as a pill. */
  badge?: ReactNode;
  /** Controls before the close button. */
  actions?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A panel that slides in from the right. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Overlay label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  badge,
  actions,
  isScrollable = true,
  onClose,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const padding = useScreenPadding();
  const { fontScale, isTablet } = useLayout();
  const baseWidth = isTablet ? TABLET_CONTENT_WIDTH : PHONE_CONTENT_WIDTH;
  const width = baseWidth * Math.max(1, Math.sqrt(fontScale)) + padding.right;
  const entranceStyle = useEntranceStyle(width, 0);
  const contentPadding = { paddingLeft: 20, paddingRight: padding.right };
  return (
    <Animated.View style={[styles.panel, { width, paddingTop: padding.top }, entranceStyle]}>
      <View style={contentPadding}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={2}
              maxScale={isTablet ? undefined : MAX_PHONE_TITLE_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {badge}
          </View>
          {actions}
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentPadding, { paddingBottom: padding.bottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, contentPadding]}>{children}</View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignSelf: 'flex-end',
    maxWidth: '94%',
    borderTopLeftRadius: Radius.sheet,
    borderBottomLeftRadius: Radius.sheet,
    backgroundColor: Colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingBottom: Spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: Colors.border,
  },
  titleRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
  content: { flex: 1 },
});
