import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, useScreenPadding } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { findPassageAfter, isReviewDue, listChapters } from '@/engine/planning/planProgress';
import { summarizePlan } from '@/engine/progress/pieceSummary';
import { describePlanProgress } from '@/engine/progress/progressText';
import type { Chapter, Passage, Plan } from '@/types/plan';
import type { Score } from '@/types/score';

import { ChapterCard } from './ChapterCard';
import { ChapterList, useChapterListLayout } from './ChapterList';
import { PlanProgressCard } from './PlanProgressCard';
import { RebuildDialog } from './RebuildDialog';

interface PlanViewProps {
  plan: Plan;
  score: Score;
  currentDate: Date;
  isKeyboardConnected: boolean;
  isRegenerating: boolean;
  onStart(passageId: string): void;
  onSkipTo(passageId: string): void;
  onPlayPiece(mode: 'play' | 'grade'): void;
  onRegenerate(): void;
  onBack(): void;
}

/** In the current chapter a skip leaves the next passage. In any other, it leads to that chapter. */
function findSkipTarget(plan: Plan, chapter: Chapter, nextPassage: Passage | undefined): Passage | undefined {
  if (nextPassage?.chapter === chapter.number) return findPassageAfter(plan, nextPassage);
  return chapter.passages.find(({ status }) => status !== 'passed');
}

export function PlanView(props: PlanViewProps): ReactElement {
  const { plan, score, currentDate, isKeyboardConnected, isRegenerating } = props;
  const { onStart, onSkipTo, onPlayPiece, onRegenerate, onBack } = props;
  const { isTablet, isTallTablet } = useLayout();
  const listLayout = useChapterListLayout();
  const { bottom } = useScreenPadding();
  const chapters = useMemo(() => listChapters(plan), [plan]);
  const summary = useMemo(() => summarizePlan(plan), [plan]);
  const { nextPassage, oldestPass, passedCount, passageCount } = summary;
  const reviewPassage = oldestPass && isReviewDue(oldestPass, currentDate) ? oldestPass : undefined;
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // A selection applies until `nextPassage` changes.
  const [selection, setSelection] = useState<{ chapterNumber: number; nextPassageId?: string }>();
  const isSelectionCurrent = selection !== undefined && selection.nextPassageId === nextPassage?.id;
  const selectedNumber = isSelectionCurrent
    ? selection.chapterNumber
    : (nextPassage ?? reviewPassage)?.chapter;
  const chapter = chapters.find(({ number }) => number === selectedNumber) ?? chapters[chapters.length - 1];
  const skipTarget = findSkipTarget(plan, chapter, nextPassage);
  const skipLabels =
    nextPassage?.chapter === chapter.number
      ? { label: 'Skip', accessibilityLabel: 'Skip this passage' }
      : { label: 'Go here next', accessibilityLabel: 'Go here next' };
  const hasList = chapters.length > 1;
  const hasProgressCard = hasList && isTallTablet && !listLayout.isCompact;
  const pieceAction = isKeyboardConnected
    ? ({ label: 'Grade it', icon: 'award', onPress: () => onPlayPiece('grade') } as const)
    : ({ label: 'Play it', icon: 'play', onPress: () => onPlayPiece('play') } as const);

  function confirmRebuild(): void {
    setIsDialogVisible(false);
    onRegenerate();
  }

  const header = (
    <ScreenHeader
      title={nextPassage ? 'Practice plan' : 'Plan passed'}
      subtitle={
        hasProgressCard ? score.title : `${score.title} · ${describePlanProgress(passedCount, passageCount)}`
      }
      onBack={onBack}
    >
      <IconButton
        icon="restart"
        label="Rebuild plan"
        variant="plain"
        isDisabled={isRegenerating}
        onPress={() => setIsDialogVisible(true)}
      />
      {reviewPassage && (
        <Button
          label="Review"
          icon="history"
          variant={nextPassage ? 'secondary' : 'primary'}
          onPress={() => onStart(reviewPassage.id)}
        />
      )}
      {nextPassage && <Button label="Continue" icon="play" onPress={() => onStart(nextPassage.id)} />}
      {!nextPassage && !reviewPassage && <Button {...pieceAction} />}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isBottomFlush>
      <View style={[styles.columns, { gap: isTablet ? Spacing.lg : 10 }]}>
        {hasList && (
          <View style={{ width: listLayout.width }}>
            {hasProgressCard && <PlanProgressCard summary={summary} />}
            <ChapterList
              chapters={chapters}
              bars={score.bars}
              selectedNumber={chapter.number}
              currentNumber={nextPassage?.chapter}
              reviewNumber={reviewPassage?.chapter}
              onSelect={(chapterNumber) => setSelection({ chapterNumber, nextPassageId: nextPassage?.id })}
            />
          </View>
        )}
        <View style={[styles.detail, { paddingBottom: bottom }]}>
          <ChapterCard
            key={chapter.number}
            chapter={chapter}
            score={score}
            nextPassage={nextPassage}
            currentDate={currentDate}
            skipAction={skipTarget && { ...skipLabels, onPress: () => onSkipTo(skipTarget.id) }}
            onStart={onStart}
          />
        </View>
      </View>
      <RebuildDialog
        isVisible={isDialogVisible}
        onConfirm={confirmRebuild}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  detail: { flex: 1 },
});
