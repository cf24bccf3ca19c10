import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';
import { getTempoMarking, TEMPO_MARKINGS } from '@/engine/metronome/tempo';

interface TempoMarkingsProps {
  bpm: number;
  onChange(bpm: number): void;
}

/** Sets a typical tempo for each Italian marking. */
export function TempoMarkings({ bpm, onChange }: TempoMarkingsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Tempo marking" style={styles.grid}>
      {TEMPO_MARKINGS.map(({ name, typicalBpm }) => {
        const isSelected = name === getTempoMarking(bpm);
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${typicalBpm} bpm`}
            onPress={() => onChange(typicalBpm)}
            style={({ pressed }) => [styles.option, isSelected && styles.selected, pressed && styles.pressed]}
          >
            <AppText variant="bodyStrong" color={isSelected ? Colors.inverseText : Colors.heroSecondaryText}>
              {name}
            </AppText>
            <AppText variant="caption" color={Colors.heroSecondaryText}>
              {typicalBpm}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.control,
    borderWidth: 1,
    borderColor: Colors.heroOverlay,
  },
  selected: { borderColor: Colors.heroAccent, backgroundColor: Colors.heroOverlay },
  pressed: { backgroundColor: Colors.heroOverlayPressed },
});
