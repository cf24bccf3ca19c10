import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { InputChoice } from '@/types/inputChoice';

import { InputList } from './InputList';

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
    <Screen footer={keyboard}>
      <View style={styles.centre}>
        <View style={[styles.columns, isTablet && styles.tabletColumns, isPortrait && styles.rows]}>
          <View style={isPortrait ? styles.listRow : styles.listColumn}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.list, isTablet && styles.tabletList]}
            >
              {heading}
              <InputList choice={choice} />
            </ScrollView>
          </View>
          <View style={isPortrait ? styles.panelRow : styles.panelColumn}>{panel}</View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  columns: { flex: 1, width: '100%', flexDirection: 'row', gap: 14 },
  tabletColumns: { maxWidth: 1000, maxHeight: 400, gap: Spacing.xl },
  rows: { flexDirection: 'column', justifyContent: 'center', maxWidth: 620, maxHeight: '100%' },
  listColumn: { flex: 1.3 },
  panelColumn: { flex: 1 },
  listRow: { flexShrink: 1 },
  panelRow: { height: 300 },
  list: { gap: Spacing.sm },
  tabletList: { flexGrow: 1, justifyContent: 'center', gap: Spacing.xl },
});
