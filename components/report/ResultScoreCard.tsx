import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultLegend } from '@/components/score/ResultLegend';
import { ScrollingScore } from '@/components/score/ScrollingScore';
import { WrappedScore } from '@/components/score/WrappedScore';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Spacing } from '@/constants/layout';
import { getScoredHands } from '@/engine/grading/replay';
import { buildResultMarks } from '@/engine/grading/resultMarks';
import { isTimedRun } from '@/engine/grading/runOutcomes';
import { getScoreBand } from '@/engine/grading/scoreBands';
import { isBarInRange, sliceExcerpt } from '@/engine/score/barRange';
import { getOtherHand } from '@/engine/score/hands';
import type { ComponentName, RunGrade } from '@/types/grading';
import type { ReplayControls } from '@/types/runReport';
import type { Score } from '@/types/score';
import type { BarTint, ScoreViewProps } from '@/types/scoreView';
import type { NotationSize } from '@/types/settings';

import { COMPONENT_TEXT, describeComponent } from './componentText';
import { ReplayBar } from './ReplayBar';

export const HEAR_RUN_LABEL = 'Hear my run';
/** With large text on a phone the card is in a scroll view, which gives it no height to fill. */
const SCROLLED_MUSIC_HEIGHT = 180;

interface ResultScoreCardProps {
  score: Score;
  grade: RunGrade;
  /** Tints each bar by this component, in place of the marks on the notes. */
  component?: ComponentName;
  focusBarIndex?: number;
  notationSize: NotationSize;
  replay?: ReplayControls;
  /** Reduces the footer to the legend. The parent then shows the button that opens the replay. */
  isCompact: boolean;
  onBarPress(barIndex: number): void;
}

export function ResultScoreCard({
  score,
  grade,
  component,
  focusBarIndex,
  notationSize,
  replay,
  isCompact,
  onBarPress,
}: ResultScoreCardProps): ReactElement {
  const { isNarrow, isLargeText, isTablet, isLargePhoneText } = useLayout();
  const excerpt = useMemo(() => sliceExcerpt(score, grade.barRange), [score, grade]);
  const marks = useMemo(() => buildResultMarks(grade.passes), [grade]);
  const reachedBarIndexes = useMemo(() => new Set(grade.passes.map(({ barIndex }) => barIndex)), [grade]);
  const scoredHands = useMemo(() => getScoredHands(grade), [grade]);
  const getBarTint = useCallback(
    (barIndex: number): BarTint | undefined => {
      if (!reachedBarIndexes.has(barIndex)) return 'unreached';
      if (component) {
        const barScore = grade.componentBarScores[component]?.[barIndex] ?? null;
        return barScore === null ? undefined : getScoreBand(barScore);
      }
      const { practiceRange, barScores } = grade;
      const isInRange = practiceRange && isBarInRange(barIndex, practiceRange);
      if (!isInRange) return undefined;
      return getScoreBand(barScores[barIndex] ?? 0) === 'weak' ? 'weak' : 'fair';
    },
    [grade, component, reachedBarIndexes],
  );
  const viewProps: ScoreViewProps = {
    score: excerpt,
    notationSize,
    isFingeringVisible: false,
    dimmedHand: scoredHands.length === 1 ? getOtherHand(scoredHands[0]) : undefined,
    marks: component ? undefined : marks,
    getBarTint,
    focusBarIndex,
    cursor: replay?.state?.cursor,
    isPlaying: replay?.state?.isPlaying,
    onBarPress,
  };
  const componentText = component && describeComponent(component, grade.exclusions[component]);
  useAnnouncement(component && `${COMPONENT_TEXT[component].label}: ${componentText}`);
  const hearControl =
    isNarrow || isLargeText || (component && !isTablet) ? (
      <IconButton icon="speaker" label={HEAR_RUN_LABEL} variant="plain" onPress={() => replay?.open()} />
    ) : (
      <Button label={HEAR_RUN_LABEL} icon="speaker" variant="text" onPress={() => replay?.open()} />
    );

  const isScrolled = isLargePhoneText;

  return (
    <Card variant="score" style={[styles.card, !isScrolled && styles.fill]}>
      <View style={isScrolled ? styles.scrolledMusic : styles.fill}>
        {/* A phone has room for one system, and a line break could hide half of the bars to practise. */}
        {isTablet ? <WrappedScore {...viewProps} isCompact /> : <ScrollingScore {...viewProps} />}
      </View>
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        {replay?.state ? (
          <ReplayBar state={replay.state} controls={replay} />
        ) : (
          <>
            <View style={styles.caption}>
              {component ? (
                <AppText variant="caption" color={Colors.secondaryText}>
                  <AppText variant="captionStrong">{COMPONENT_TEXT[component].label}</AppText>
                  {` · ${componentText}`}
                </AppText>
              ) : (
                <ResultLegend isTimed={isTimedRun(grade)} />
              )}
            </View>
            {replay && !isCompact && hearControl}
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: Spacing.xs },
  fill: { flex: 1 },
  scrolledMusic: { height: SCROLLED_MUSIC_HEIGHT },
  footer: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: Spacing.xs,
  },
  compactFooter: { minHeight: 0 },
  caption: { flex: 1, paddingLeft: 10, paddingBottom: Spacing.xs },
});
