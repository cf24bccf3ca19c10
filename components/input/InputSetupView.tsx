import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { formatPitch } from '@/engine/theory/pitch';
import type { InputChoice } from '@/types/inputChoice';

import { InputList } from './InputList';
import { InputTips } from './InputTips';
import { KeyNameBar } from './KeyNameBar';
import { KeyNamePanel, type KeyNamePanelProps } from './KeyNamePanel';

interface InputSetupViewProps {
  heading: ReactNode;
  choice: InputChoice;
  panel: KeyNamePanelProps;
  keyboard: ReactNode;
}

/** The input list and the key-name panel, above the piano. */
export function InputSetupView({ heading, choice, panel, keyboard }: InputSetupViewProps): ReactElement {
  const { isTablet, isPortrait, isLargePhoneText } = useLayout();
  const isPanelCompact = isLargePhoneText;
  const isStacked = isPortrait || isPanelCompact;
  const lastPress = panel.presses.at(-1);
  useAnnouncement(lastPress && formatPitch(lastPress.pitch));
  return (
    <Screen header={isTablet && heading} footer={keyboard}>
      <View style={[styles.content, !isStacked && styles.columns, isTablet && styles.tabletContent]}>
        <View style={isStacked || isTablet ? styles.column : styles.wideColumn}>
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={[styles.list, isTablet && styles.tabletList]}
          >
            {!isTablet && heading}
            <InputList choice={choice} />
            {isTablet && <InputTips />}
          </ScrollView>
        </View>
        {isPanelCompact ? (
          <KeyNameBar {...panel} />
        ) : (
          <View style={isPortrait ? styles.panelRow : styles.column}>
            <KeyNamePanel {...panel} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: Spacing.sm },
  columns: { flexDirection: 'row', gap: 14 },
  tabletContent: { gap: Spacing.lg, paddingBottom: 6 },
  column: { flex: 1 },
  wideColumn: { flex: 1.3 },
  panelRow: { height: '43%' },
  list: { flexGrow: 1, gap: Spacing.sm },
  tabletList: { gap: Spacing.lg },
});
