import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import type { Pacing } from '@/types/player';

const OPTIONS: { pacing: Pacing; icon: IconName; title: string; subtitle: string }[] = [
  {
    pacing: 'timed',
    icon: 'clock',
    title: 'In time',
    subtitle: 'The music keeps its tempo, and you keep up.',
  },
  {
    pacing: 'wait',
    icon: 'hourglass',
    title: 'Wait',
    subtitle: 'The music stops until you play the right keys.',
  },
  {
    pacing: 'follow',
    icon: 'follow',
    title: 'Follow me',
    subtitle: 'The score follows you, through slips and restarts.',
  },
];

interface PacingSheetProps {
  isVisible: boolean;
  pacing: Pacing;
  onSelect(pacing: Pacing): void;
  onClose(): void;
}

export function PacingSheet({ isVisible, pacing, onSelect, onClose }: PacingSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Who sets the pace?" onClose={onClose}>
      <View role="radiogroup" aria-label="Pace" style={styles.options}>
        {OPTIONS.map((option) => {
          const isSelected = option.pacing === pacing;
          return (
            <Pressable
              key={option.pacing}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${option.title}. ${option.subtitle}`}
              onPress={() => onSelect(option.pacing)}
              style={({ pressed }) => [
                styles.option,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <ListRow
                title={option.title}
                subtitle={option.subtitle}
                leading={<IconWell icon={option.icon} tone={isSelected ? 'solid' : 'primary'} />}
                trailing={<Icon name="check" color={isSelected ? Colors.primary : Colors.transparent} />}
              />
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: Spacing.sm, paddingTop: Spacing.md },
  option: {
    paddingHorizontal: Spacing.md,
    paddingVertical: 6,
    borderRadius: Radius.row,
    borderWidth: 1.5,
    borderColor: Colors.border,
  },
  selected: { borderColor: Colors.primary },
  pressed: { backgroundColor: Colors.primaryTint },
});
