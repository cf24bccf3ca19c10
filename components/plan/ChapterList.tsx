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

const ROW_CHROME_HEIGHT = 40;
const MAX_ROW_FONT_SCALE = 1.5;

interface ChapterListProps {
  chapters: Chapter[];
  bars: Bar[];
  selectedNumber: number;
  /** The chapter of the next passage. */
  currentNumber: number | undefined;
  reviewNumber: number | undefined;
  onSelect(chapterNumber: number): void;
}

function ChapterWell({ chapter, isCurrent }: { chapter: Chapter; isCurrent: boolean }): ReactElement {
  if (chapter.finalPassage.status === 'passed') return <IconWell icon="check" tone="success" />;
  const icon = chapter.number === WEAK_BARS_CHAPTER ? 'target' : undefined;
  return <IconWell icon={icon} text={String(chapter.number)} tone={isCurrent ? 'solid' : 'neutral'} />;
}

export function ChapterList(props: ChapterListProps): ReactElement {
  const { chapters, bars, selectedNumber, currentNumber, reviewNumber, onSelect } = props;
  const { fontScale } = useLayout();
  const { bottom } = useScreenPadding();
  const listRef = useRef<FlatList<Chapter>>(null);
  const rowHeight = ROW_CHROME_HEIGHT + TextStyles.label.lineHeight * Math.min(fontScale, MAX_ROW_FONT_SCALE);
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
    const isReview = number === reviewNumber;
    return (
      <Card
        isSelected={number === selectedNumber}
        accessibilityLabel={`${title}, ${isReview ? 'due for review' : describePlanProgress(passedCount, passages.length)}`}
        onPress={() => onSelect(number)}
        style={[styles.row, { height: rowHeight }]}
      >
        <ChapterWell chapter={chapter} isCurrent={number === currentNumber} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1} maxScale={MAX_ROW_FONT_SCALE}>
            {title}
          </AppText>
          <ProgressBar
            fraction={passedCount / passages.length}
            color={passedCount === passages.length ? Colors.right : undefined}
          />
        </View>
        {isReview && <IconWell icon="history" size={28} isRound />}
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
  text: { flex: 1, gap: 5 },
});
