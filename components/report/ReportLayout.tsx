import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';

const PHONE_GAP = 10;
const PHONE_SIDE_WIDTH = 236;
const LARGE_TEXT_PHONE_SIDE_WIDTH = 270;
/** These two are for the normal text size, and grow with the square root of the text scale. */
const TABLET_SIDE_WIDTH = 310;
const TOP_PANEL_HEIGHT = 360;

interface ReportLayoutProps {
  header: ReactNode;
  summary: ReactNode;
  breakdown: ReactNode;
  banner: ReactNode;
  /** The score card and the heat strip. */
  music: ReactNode;
  /** On a phone, `breakdown` replaces `summary`. A tablet shows both. */
  isBreakdownSelected: boolean;
}

function TabletLayout({ header, summary, breakdown, banner, music }: ReportLayoutProps): ReactElement {
  const { isPortrait, fontScale } = useLayout();
  const panelScale = Math.sqrt(Math.max(1, fontScale));
  const panelStyle = isPortrait
    ? [styles.row, { height: TOP_PANEL_HEIGHT * panelScale }]
    : { width: TABLET_SIDE_WIDTH * panelScale };
  return (
    <Screen header={header}>
      <View style={[styles.fill, styles.tabletGap, !isPortrait && styles.row]}>
        <View style={[styles.tabletGap, panelStyle]}>
          <View style={isPortrait ? styles.fill : styles.sideSummary}>{summary}</View>
          <View style={styles.fill}>{breakdown}</View>
        </View>
        <View style={[styles.fill, styles.tabletGap]}>
          {banner}
          {music}
        </View>
      </View>
    </Screen>
  );
}

function PhoneLayout(props: ReportLayoutProps): ReactElement {
  const { header, summary, breakdown, banner, music, isBreakdownSelected } = props;
  const { isLargeText } = useLayout();
  if (isLargeText && !isBreakdownSelected) {
    return (
      <Screen header={header} isScrollable>
        <View style={styles.phoneGap}>
          {banner}
          {summary}
          {music}
        </View>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View style={[styles.fill, styles.row, styles.phoneGap]}>
        <View style={{ width: isLargeText ? LARGE_TEXT_PHONE_SIDE_WIDTH : PHONE_SIDE_WIDTH }}>
          {isBreakdownSelected ? breakdown : summary}
        </View>
        {isLargeText ? (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.fill}
            contentContainerStyle={styles.musicGap}
          >
            {banner}
            {music}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.musicGap]}>
            {banner}
            {music}
          </View>
        )}
      </View>
    </Screen>
  );
}

export function ReportLayout(props: ReportLayoutProps): ReactElement {
  return useLayout().isTablet ? <TabletLayout {...props} /> : <PhoneLayout {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  tabletGap: { gap: Spacing.lg },
  phoneGap: { gap: PHONE_GAP },
  musicGap: { gap: Spacing.sm },
  sideSummary: { maxHeight: '60%' },
});
