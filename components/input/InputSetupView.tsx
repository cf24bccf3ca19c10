import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { InputChoice } from '@/types/inputChoice';

import { InputList } from './InputList';
import { InputTips } from './InputTips';

interface InputSetupViewProps {
  heading: ReactNode;
  choice: InputChoice;
  panel: ReactNode;
  keyboard: ReactNode;
}

/** The input list beside the key-name panel, above the piano. */
export function InputSetupView({ heading, choice, panel, keyboard }: InputSetupViewProps): ReactElement {
  const { isTablet, isPortrait } = useLayout();
  return (
    <Screen header={isTablet && heading} footer={keyboard}>
      <View style={[styles.content, !isPortrait && styles.columns, isTablet && styles.tabletContent]}>
        <View style={isPortrait || isTablet ? styles.content : styles.wideColumn}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.list}>
            {!isTablet && heading}
            <InputList choice={choice} />
            {isTablet && <InputTips />}
          </ScrollView>
        </View>
        <View style={isPortrait ? styles.panelRow : styles.content}>{panel}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  columns: { flexDirection: 'row', gap: 14 },
  tabletContent: { gap: Spacing.lg, paddingBottom: 6 },
  wideColumn: { flex: 1.3 },
  panelRow: { height: '46%' },
  list: { flexGrow: 1, gap: Spacing.sm },
});
