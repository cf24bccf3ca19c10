import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

import { useLayout } from './useLayout';

/** The space between the window's edges and a screen's content, safe areas included. */
export function useScreenPadding(isBesideRail?: boolean): EdgeInsets {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const margin = isTablet ? Spacing.xl : Spacing.md;
  return {
    top: insets.top + (isTablet ? Spacing.sm : 10),
    bottom: Math.max(insets.bottom, margin),
    left: isBesideRail ? margin + 2 : Math.max(insets.left, margin),
    right: Math.max(insets.right, margin),
  };
}

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Spans the full width below the content, and handles its own insets: the piano keyboard. */
  footer?: ReactNode;
  /** For a tab, whose left inset is taken by the rail. */
  isBesideRail?: boolean;
  /** The content fills the screen and scrolls when it is taller. Children then grow with `flexGrow`. */
  isScrollable?: boolean;
  /** Lets a list run to the bottom edge. The list pads its own end with `useScreenPadding`. */
  isBottomFlush?: boolean;
  /** For a screen with a text field: its content ends above the software keyboard. */
  isKeyboardAvoiding?: boolean;
}

export function Screen({
  header,
  children,
  footer,
  isBesideRail,
  isScrollable,
  isBottomFlush,
  isKeyboardAvoiding,
}: ScreenProps): ReactElement {
  const padding = useScreenPadding(isBesideRail);
  const { isTablet } = useLayout();
  const sides = { paddingLeft: padding.left, paddingRight: padding.right };
  const bottomPadding = footer ? 10 : padding.bottom;
  const contentPadding = {
    ...sides,
    paddingTop: header ? 0 : padding.top,
    paddingBottom: isBottomFlush ? 0 : bottomPadding,
  };
  const screen = (
    <View style={styles.screen}>
      {header && (
        <View style={[sides, { paddingTop: padding.top, paddingBottom: isTablet ? Spacing.lg : 10 }]}>
          {header}
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, contentPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, contentPadding]}>{children}</View>
      )}
      {footer}
    </View>
  );
  if (!isKeyboardAvoiding) return screen;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {screen}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1 },
});
