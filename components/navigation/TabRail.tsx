import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';

/** The largest text scale at which every label fits a phone's rail. A tablet's rail widens instead. */
const MAX_PHONE_LABEL_SCALE = 1.4;

interface TabRailProps<Name> {
  tabs: readonly { name: Name; icon: IconName }[];
  selectedName: string;
  onSelect(name: Name): void;
}

export function TabRail<Name extends string>({
  tabs,
  selectedName,
  onSelect,
}: TabRailProps<Name>): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const padding = { paddingLeft: Math.max(insets.left - Spacing.xs, 0), paddingTop: insets.top };
  return (
    <View style={styles.backdrop}>
      <View role="tablist" style={[styles.rail, padding, isTablet && styles.tabletRail]}>
        {tabs.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={[styles.tab, isTablet ? styles.tabletTab : styles.phoneTab]}
            >
              {({ pressed }) => (
                <>
                  <View
                    style={[styles.well, isSelected && styles.selectedWell, pressed && styles.pressedWell]}
                  >
                    <Icon name={icon} size={22} color={isSelected ? Colors.primary : Colors.secondaryText} />
                  </View>
                  <AppText
                    variant="smallStrong"
                    color={isSelected ? Colors.primary : Colors.mutedText}
                    maxScale={isTablet ? undefined : MAX_PHONE_LABEL_SCALE}
                  >
                    {name}
                  </AppText>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: Colors.background },
  rail: {
    flex: 1,
    justifyContent: 'center',
    gap: Spacing.lg,
    borderTopRightRadius: Radius.sheet,
    borderBottomRightRadius: Radius.sheet,
    borderRightWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  tabletRail: { gap: Spacing.xl },
  tab: { alignItems: 'center', gap: 3 },
  phoneTab: { width: 77 },
  tabletTab: { minWidth: 96, paddingHorizontal: Spacing.md },
  well: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.round,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.subtle,
  },
  selectedWell: { borderColor: Colors.primaryBorder, backgroundColor: Colors.primaryTint },
  pressedWell: { backgroundColor: Colors.primaryTintPressed },
});
