import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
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
import { ChapterList } from './ChapterList';

interface PlanViewProps {
  plan: Plan;
  score: Score;
  currentDate: Date;
  isRegenerating: boolean;
  onStart(passageId: string): void;
  onSkipTo(passageId: string): void;
  onRegenerate(): void;
  onBack(): void;
}

/** In the current chapter a skip leaves the next passage. In any other, it leads to that chapter. */
function findSkipTarget(plan: Plan, chapter: Chapter, nextPassage: Passage | undefined): Passage | undefined {
  if (nextPassage?.chapter === chapter.number) return findPassageAfter(plan, nextPassage);
  return chapter.passages.find(({ status }) => status !== 'passed');
}

export function PlanView(props: PlanViewProps): ReactElement {
  const { plan, score, currentDate, isRegenerating, onStart, onSkipTo, onRegenerate, onBack } = props;
  const { isTablet, isPortrait, isNarrow, isLargeText } = useLayout();
  const { bottom } = useScreenPadding();
  const chapters = useMemo(() => listChapters(plan), [plan]);
  const { nextPassage, oldestPass, passedCount, passageCount } = useMemo(() => summarizePlan(plan), [plan]);
  const reviewPassage = oldestPass && isReviewDue(oldestPass, currentDate) ? oldestPass : undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  // A choice of chapter lasts until the plan moves on.
  const [choice, setChoice] = useState<{ chapterNumber: number; nextPassageId?: string }>();
  const isChoiceCurrent = choice !== undefined && choice.nextPassageId === nextPassage?.id;
  const selectedNumber = isChoiceCurrent ? choice.chapterNumber : (nextPassage ?? reviewPassage)?.chapter;
  const chapter = chapters.find(({ number }) => number === selectedNumber) ?? chapters[chapters.length - 1];
  const skipTarget = findSkipTarget(plan, chapter, nextPassage);
  const skipLabels =
    nextPassage?.chapter === chapter.number
      ? { label: 'Skip', accessibilityLabel: 'Skip this passage' }
      : { label: 'Go here next', accessibilityLabel: 'Go here next' };
  const phoneListWidth = isNarrow && !isLargeText ? 208 : 236;
  const listWidth = isTablet && !isPortrait ? 340 : phoneListWidth + (isLargeText || isTablet ? 24 : 0);

  const header = (
    <ScreenHeader
      title="Practice plan"
      subtitle={`${score.title} · ${describePlanProgress(passedCount, passageCount)}`}
      onBack={onBack}
    >
      <IconButton
        icon="restart"
        label="Rebuild plan"
        variant="plain"
        isDisabled={isRegenerating}
        onPress={() => setIsConfirming(true)}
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
      {!nextPassage && !reviewPassage && <Pill label="Plan passed" icon="check" tone="success" isLarge />}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isBottomFlush>
      <View style={[styles.columns, { gap: isTablet ? Spacing.lg : 10 }]}>
        <View style={{ width: listWidth }}>
          <ChapterList
            chapters={chapters}
            bars={score.bars}
            selectedNumber={chapter.number}
            currentNumber={nextPassage?.chapter}
            reviewNumber={reviewPassage?.chapter}
            onSelect={(chapterNumber) => setChoice({ chapterNumber, nextPassageId: nextPassage?.id })}
          />
        </View>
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
      <Dialog
        isVisible={isConfirming}
        icon="restart"
        title="Rebuild this plan?"
        message="The piece is read again at its current tempo. What you have passed is kept, and it does not use this week’s new plan."
        onClose={() => setIsConfirming(false)}
        actions={
          <>
            <Button label="Cancel" variant="text" onPress={() => setIsConfirming(false)} />
            <Button
              label="Rebuild"
              onPress={() => {
                setIsConfirming(false);
                onRegenerate();
              }}
            />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  detail: { flex: 1 },
});
