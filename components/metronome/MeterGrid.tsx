import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';
import { METER_OPTIONS } from '@/engine/metronome/meters';
import { formatMeter } from '@/engine/score/meter';

interface MeterGridProps {
  /** An index of `METER_OPTIONS`. */
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Every meter at once, for a tablet. */
export function MeterGrid({ selectedIndex, onSelect }: MeterGridProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View style={styles.section}>
      <AppText variant="label">Meter</AppText>
      <View role="radiogroup" aria-label="Meter" style={styles.grid}>
        {METER_OPTIONS.map(({ meter }, index) => (
          <View key={index} style={[styles.cell, isLargeText && styles.wideCell]}>
            <Pressable
              role="radio"
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={({ pressed }) => [
                styles.option,
                pressed && styles.pressed,
                index === selectedIndex && styles.selected,
              ]}
            >
              <AppText
                variant="bodyStrong"
                color={index === selectedIndex ? Colors.inverseText : Colors.text}
              >
                {formatMeter(meter)}
              </AppText>
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  );
}

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  section: { gap: Spacing.sm, paddingVertical: Spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '12.5%', padding: CELL_PADDING },
  wideCell: { width: '20%' },
  option: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.control,
    backgroundColor: Colors.subtle,
  },
  pressed: { backgroundColor: Colors.primaryTintPressed },
  selected: { backgroundColor: Colors.primary },
});
