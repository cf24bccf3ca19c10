import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';
import type { ScorePart } from '@/types/importing';

interface PartListProps {
  parts: ScorePart[];
  selectedPartIds: string[];
  onChange(partIds: string[]): void;
}

function describeNoteCount(noteCount: number): string {
  return noteCount === 1 ? '1 note' : `${noteCount.toLocaleString('en-GB')} notes`;
}

export function PartList({ parts, selectedPartIds, onChange }: PartListProps): ReactElement {
  return (
    <View style={styles.list}>
      {parts.map(({ id, name, noteCount }) => {
        const isChecked = selectedPartIds.includes(id);
        return (
          <Pressable
            key={id}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={`${name}, ${describeNoteCount(noteCount)}`}
            onPress={() =>
              onChange(isChecked ? selectedPartIds.filter((other) => other !== id) : [...selectedPartIds, id])
            }
            style={({ pressed }) => [styles.part, isChecked && styles.checkedPart, pressed && styles.pressed]}
          >
            <View style={[styles.box, isChecked && styles.checkedBox]}>
              {isChecked && <Icon name="check" size={14} color={Colors.inverseText} />}
            </View>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="caption" color={Colors.secondaryText}>
              {describeNoteCount(noteCount)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  part: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.control,
    backgroundColor: Colors.subtle,
  },
  checkedPart: { backgroundColor: Colors.primaryTint },
  pressed: { backgroundColor: Colors.primaryTintPressed },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: Colors.mutedText,
  },
  checkedBox: { borderColor: Colors.primary, backgroundColor: Colors.primary },
  name: { flex: 1 },
});
