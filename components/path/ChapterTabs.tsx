import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, Pressable, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/tones';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';

import type { ChapterPickerProps } from './mapModel';

/** How much of the tab before the selected one stays in view, to show that the row scrolls. */
const SCROLL_MARGIN = 160;

/** The chapters in one row, which scrolls when it is wider than the screen. */
export function ChapterTabs({
  chapters,
  passedCounts,
  selectedIndex,
  onSelect,
}: ChapterPickerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToTab({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label="Chapters"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.tabs}
    >
      {chapters.map(({ index, title, units }) => {
        const isSelected = index === selectedIndex;
        const isPassed = passedCounts[index] === units.length;
        const { fill, foreground } = TONES[isSelected ? 'solid' : isPassed ? 'success' : 'neutral'];
        return (
          <Pressable
            key={index}
            role="tab"
            aria-label={isPassed ? `${title}, passed` : title}
            aria-selected={isSelected}
            onLayout={isSelected ? scrollToTab : undefined}
            onPress={() => onSelect(index)}
            style={({ pressed }) => [styles.tab, { backgroundColor: fill }, pressed && styles.pressed]}
          >
            {isPassed && <Icon name="check" size={14} color={foreground} />}
            <AppText variant="captionStrong" color={foreground}>
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, gap: 6 },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: 10,
    borderRadius: Radius.control,
  },
  pressed: { opacity: 0.7 },
});
