import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';

import type { ChapterPickerProps } from './mapModel';

/** The chapters in a column, each with its progress. */
export function ChapterList({
  chapters,
  passedCounts,
  selectedIndex,
  currentIndex,
  onSelect,
}: ChapterPickerProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list} contentContainerStyle={styles.content}>
      {chapters.map(({ index, title, units }) => {
        const isPassed = passedCounts[index] === units.length;
        const unpassedTone = index === currentIndex ? 'solid' : 'neutral';
        const countText = `${passedCounts[index]} of ${units.length} passed`;
        return (
          <Card
            key={index}
            isSelected={index === selectedIndex}
            accessibilityLabel={`${title}, ${countText}`}
            onPress={() => onSelect(index)}
            style={styles.card}
          >
            <IconWell
              icon={isPassed ? 'check' : undefined}
              text={String(index + 1)}
              tone={isPassed ? 'success' : unpassedTone}
            />
            <View style={styles.text}>
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption" color={Colors.mutedText}>
                {countText}
              </AppText>
              <ProgressBar
                fraction={passedCounts[index] / units.length}
                color={isPassed ? Colors.right : undefined}
                style={styles.progress}
              />
            </View>
          </Card>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, width: 290 },
  content: { flexGrow: 1, gap: 10 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    borderRadius: Radius.row,
  },
  text: { flex: 1 },
  progress: { marginTop: 6 },
});
