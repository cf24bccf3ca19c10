import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Spacing } from '@/constants/layout';
import { isReviewDue } from '@/engine/planning/planProgress';
import { formatDay } from '@/engine/progress/progressText';
import type { Chapter, Passage } from '@/types/plan';
import type { Score } from '@/types/score';

import { ChapterScore } from './ChapterScore';
import { PassagePreview } from './PassagePreview';
import { PassageRow } from './PassageRow';
import { describeChapterHeading } from './planText';

/** With more passages than this, a phone omits the preview. */
const MAX_PASSAGES_BESIDE_PREVIEW = 2;

interface ChapterCardProps {
  chapter: Chapter;
  score: Score;
  nextPassage: Passage | undefined;
  currentDate: Date;
  skipAction?: { label: string; accessibilityLabel: string; onPress(): void };
  onStart(passageId: string): void;
}

function describeChapterState(chapter: Chapter, nextPassage: Passage | undefined, currentDate: Date): string {
  const { passages, finalPassage } = chapter;
  if (!finalPassage.passedAt) {
    return (passages.find(({ id }) => id === nextPassage?.id) ?? passages[0]).reason;
  }
  const day = formatDay(new Date(finalPassage.passedAt), currentDate);
  const advice = isReviewDue(finalPassage, currentDate) ? ' Time to review it.' : '';
  return `Last passed: ${day}.${advice}`;
}

export function ChapterCard({
  chapter,
  score,
  nextPassage,
  currentDate,
  skipAction,
  onStart,
}: ChapterCardProps): ReactElement {
  const { isTablet, isTallTablet, isLargeText, isLargePhoneText } = useLayout();
  // With large text on a phone the preview goes last, so that the first passage is visible without scrolling.
  const isPreviewLast = isLargePhoneText;
  const { passages, finalPassage } = chapter;
  const hasPreview = isTablet || passages.length <= MAX_PASSAGES_BESIDE_PREVIEW;
  const stateText = (!isTablet || finalPassage.passedAt !== undefined) && (
    <AppText color={Colors.secondaryText}>{describeChapterState(chapter, nextPassage, currentDate)}</AppText>
  );
  const heading = (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <View style={styles.headingText}>
          <AppText role="heading" variant="section">
            {describeChapterHeading(chapter, score.bars)}
          </AppText>
          {!isLargeText && stateText}
        </View>
        {skipAction && <Button {...skipAction} variant="text" />}
      </View>
      {isLargeText && stateText}
    </View>
  );
  const rows = passages.map((passage) => (
    <PassageRow
      key={passage.id}
      passage={passage}
      bars={score.bars}
      isNext={passage.id === nextPassage?.id}
      isReviewDue={isReviewDue(passage, currentDate)}
      isReasonVisible={isTablet}
      onStart={() => onStart(passage.id)}
      style={!hasPreview && styles.growingRow}
    />
  ));

  // The whole chapter's music scrolls, so it is shown only where the card itself need not.
  if (isTallTablet && !isLargeText) {
    return (
      <Card style={[styles.card, styles.tabletCard]}>
        {heading}
        <ChapterScore score={score} passage={finalPassage} />
        {rows}
      </Card>
    );
  }
  const preview = hasPreview && (
    <PassagePreview
      score={score}
      passage={finalPassage}
      style={[styles.preview, (isTablet || isLargeText) && styles.tallPreview]}
    />
  );
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} tabIndex={0} contentContainerStyle={styles.content}>
        {heading}
        {!isPreviewLast && preview}
        {rows}
        {isPreviewLast && preview}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: Spacing.lg, paddingTop: 10, paddingBottom: Spacing.xs },
  tabletCard: { paddingHorizontal: Spacing.xl, paddingTop: Spacing.lg, paddingBottom: Spacing.xs },
  heading: { paddingBottom: Spacing.sm },
  titleRow: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  headingText: { flex: 1 },
  preview: { flexGrow: 1, minHeight: 88, marginBottom: Spacing.sm },
  tallPreview: { minHeight: 170, marginVertical: Spacing.sm },
  growingRow: { flexGrow: 1 },
});
