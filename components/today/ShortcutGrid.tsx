import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/RowCard';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';

import type { Shortcut, ShortcutRoute } from './shortcuts';

interface ShortcutGridProps {
  shortcuts: Shortcut[];
  onOpen(route: ShortcutRoute): void;
}

/** Two to a row where there is room. */
export function ShortcutGrid({ shortcuts, onOpen }: ShortcutGridProps): ReactElement {
  const { isTablet, isLargeText } = useLayout();
  const flexBasis = isTablet && !isLargeText ? '40%' : '100%';
  return (
    <View style={[styles.grid, { gap: isTablet ? Spacing.lg : 10 }]}>
      {shortcuts.map(({ route, ...shortcut }) => (
        <RowCard
          key={`${shortcut.title} ${shortcut.subtitle}`}
          {...shortcut}
          onPress={() => onOpen(route)}
          style={[styles.card, { flexBasis }, isTablet && styles.tabletCard]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { flexGrow: 1 },
  tabletCard: { paddingVertical: Spacing.md, paddingHorizontal: Spacing.lg },
});
