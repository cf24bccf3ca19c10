import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { formatCount } from '@/engine/text/formatCount';
import type { Chapter } from '@/types/plan';
import type { Bar } from '@/types/score';

import { describeChapter } from './planText';

const MAX_CHAPTER_COUNT = 16;

/** The first chapters of a plan that is not stored yet, each with the reason for its first passage. */
export function ChapterOutline({ chapters, bars }: { chapters: Chapter[]; bars: Bar[] }): ReactElement {
  const { isTablet } = useLayout();
  const hiddenCount = chapters.length - MAX_CHAPTER_COUNT;
  return (
    <View style={isTablet ? styles.tabletOutline : styles.outline}>
      <AppText role="heading" variant="section">
        How it starts
      </AppText>
      {chapters.slice(0, MAX_CHAPTER_COUNT).map((chapter, index) => (
        <ListRow
          key={chapter.number}
          title={describeChapter(chapter, bars)}
          subtitle={chapter.passages[0].reason}
          leading={<IconWell text={String(chapter.number)} />}
          hasDivider={index > 0}
          style={isTablet && styles.tabletRow}
        />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color={Colors.mutedText}>
          {`Then ${formatCount(hiddenCount, 'more chapter')}, up to the whole piece.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md },
  tabletOutline: { padding: Spacing.xl },
  tabletRow: { minHeight: 68 },
});
