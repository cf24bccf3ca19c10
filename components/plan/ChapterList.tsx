import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useScreenPadding } from '@/components/ui/Screen';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { TextStyles } from '@/constants/typography';
import { WEAK_BARS_CHAPTER } from '@/engine/planning/planProgress';
import { describePlanProgress } from '@/engine/progress/progressText';
import type { Chapter } from '@/types/plan';
import type { Bar } from '@/types/score';

import { describeChapter } from './planText';

/** The parts of a row's size that do not grow with the text. */
const ROW_BASE_HEIGHT = 40;
const ROW_BASE_WIDTH = 76;
/** Fits "Bars 117–132 together" at the default text size. */
const TITLE_WIDTH = 160;
const MIN_LANDSCAPE_TABLET_WIDTH = 320;
const COMPACT_ROW_SIZE = 68;
const COMPACT_WELL_SIZE = 52;

interface ChapterListLayout {
  /** Only the chapter numbers are listed, which leaves the width to the chapter's enlarged text. */
  isCompact: boolean;
  width: number;
  rowHeight: number;
}

export function useChapterListLayout(): ChapterListLayout {
  const { isTablet, isPortrait, isLargeText, fontScale } = useLayout();
  const isLandscapeTablet = isTablet && !isPortrait;
  if (isLargeText && !isLandscapeTablet)
    return { isCompact: true, width: COMPACT_ROW_SIZE, rowHeight: COMPACT_ROW_SIZE };
  return {
    isCompact: false,
    width: Math.max(
      ROW_BASE_WIDTH + TITLE_WIDTH * fontScale,
      isLandscapeTablet ? MIN_LANDSCAPE_TABLET_WIDTH : 0,
    ),
    rowHeight: ROW_BASE_HEIGHT + TextStyles.label.lineHeight * fontScale,
  };
}

interface ChapterListProps {
  chapters: Chapter[];
  bars: Bar[];
  selectedNumber: number;
  /** The chapter of the next passage. */
  currentNumber: number | undefined;
  reviewNumber: number | undefined;
  onSelect(chapterNumber: number): void;
}

interface ChapterWellProps {
  chapter: Chapter;
  isCurrent: boolean;
  isReviewDue: boolean;
  size?: number;
}

function ChapterWell({ chapter, isCurrent, isReviewDue, size }: ChapterWellProps): ReactElement {
  if (isReviewDue) return <IconWell icon="history" size={size} />;
  if (chapter.finalPassage.status === 'passed') return <IconWell icon="check" tone="success" size={size} />;
  const icon = chapter.number === WEAK_BARS_CHAPTER ? 'target' : undefined;
  return (
    <IconWell icon={icon} text={String(chapter.number)} tone={isCurrent ? 'solid' : 'neutral'} size={size} />
  );
}

export function ChapterList(props: ChapterListProps): ReactElement {
  const { chapters, bars, selectedNumber, currentNumber, reviewNumber, onSelect } = props;
  const { isCompact, rowHeight } = useChapterListLayout();
  const { bottom } = useScreenPadding();
  const listRef = useRef<FlatList<Chapter>>(null);
  const rowStride = rowHeight + Spacing.sm;
  // The chapter before the current one stays in view above it.
  const topIndex = Math.max(
    0,
    chapters.findIndex(({ number }) => number === (currentNumber ?? selectedNumber)) - 1,
  );
  const [initialIndex] = useState(topIndex);
  const currentTopIndex = currentNumber === undefined ? initialIndex : topIndex;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: currentTopIndex * rowStride, animated: false });
  }, [currentTopIndex, rowStride]);

  function renderChapter(chapter: Chapter): ReactElement {
    const { number, passages } = chapter;
    const title = describeChapter(chapter, bars);
    const passedCount = passages.filter(({ status }) => status === 'passed').length;
    const isReviewDue = number === reviewNumber;
    return (
      <Card
        isSelected={number === selectedNumber}
        accessibilityLabel={`${title}, ${isReviewDue ? 'due for review' : describePlanProgress(passedCount, passages.length)}`}
        onPress={() => onSelect(number)}
        style={[styles.row, isCompact && styles.compactRow, { height: rowHeight }]}
      >
        <ChapterWell
          chapter={chapter}
          isCurrent={number === currentNumber}
          isReviewDue={isReviewDue}
          size={isCompact ? COMPACT_WELL_SIZE : undefined}
        />
        {!isCompact && (
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={1}>
              {title}
            </AppText>
            <ProgressBar
              fraction={passedCount / passages.length}
              color={passedCount === passages.length ? Colors.right : undefined}
            />
          </View>
        )}
      </Card>
    );
  }

  return (
    <FlatList
      ref={listRef}
      aria-label="Chapters"
      data={chapters}
      extraData={props}
      keyExtractor={({ number }) => String(number)}
      renderItem={({ item }) => renderChapter(item)}
      getItemLayout={(_, index) => ({ index, length: rowStride, offset: index * rowStride })}
      initialScrollIndex={initialIndex}
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={{ paddingBottom: bottom - Spacing.sm }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: Spacing.sm,
    paddingVertical: 0,
    paddingLeft: 9,
    borderRadius: Radius.row,
  },
  compactRow: { justifyContent: 'center', paddingLeft: 0, paddingRight: 0 },
  text: { flex: 1, gap: 5 },
});
