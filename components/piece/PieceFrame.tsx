import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Spacing } from '@/constants/layout';

interface PieceFrameProps {
  title: string;
  subtitle?: string;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** Absent in a pane, which sits inside another screen. */
  onBack?(): void;
  children: ReactNode;
}

/** A header over scrolling content, as a whole screen or as a pane. */
export function PieceFrame({ actions, children, ...headerProps }: PieceFrameProps): ReactElement {
  const header = <ScreenHeader {...headerProps}>{actions}</ScreenHeader>;
  if (headerProps.onBack) {
    return (
      <Screen header={header} isScrollable>
        {children}
      </Screen>
    );
  }
  return (
    <View style={styles.pane}>
      {header}
      <ScrollView alwaysBounceVertical={false} style={styles.scroller} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: Spacing.md },
  // The scroller is wider than the pane, so that it does not clip the shadows of the cards.
  scroller: { marginHorizontal: -Spacing.md },
  content: { flexGrow: 1, paddingHorizontal: Spacing.md },
});
