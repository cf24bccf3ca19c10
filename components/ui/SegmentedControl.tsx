import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Shadows, Spacing } from '@/constants/layout';

import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** `tab` switches what the screen shows; `radio` chooses a setting. */
  optionRole?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role={optionRole === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role={optionRole}
            {...(optionRole === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.segment,
                  value === undefined && styles.unset,
                  pressed && styles.pressed,
                  isSelected && styles.selected,
                ]}
              >
                <AppText variant="captionStrong" color={isSelected ? Colors.primary : Colors.secondaryText}>
                  {option.label}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.control,
    backgroundColor: Colors.neutralTint,
  },
  target: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, paddingVertical: Spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.md,
    borderRadius: 9,
  },
  // With no thumb, the options would look like plain text.
  unset: { marginHorizontal: 2, borderWidth: 1, borderColor: Colors.primaryBorder },
  pressed: { backgroundColor: Colors.primaryTintPressed },
  selected: { backgroundColor: Colors.card, boxShadow: Shadows.thumb },
});
