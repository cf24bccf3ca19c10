import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { FontScaleContext, useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { Demonstration, PathUnit, UnitProgress } from '@/types/path';
import type { Score } from '@/types/score';

import { ExerciseCard } from './ExerciseCard';
import { ExerciseHeading } from './ExerciseHeading';
import { PictureCard } from './PictureCard';
import { UnitActions } from './UnitActions';

interface UnitViewProps {
  unit: PathUnit;
  unitCount: number;
  unitProgress?: UnitProgress;
  demonstration?: Demonstration;
  onToggleDemonstration(score: Score): void;
  onTry(): void;
  onPlayToPass(): void;
  /** Absent for the last unit. */
  onOpenNextUnit?(): void;
  onBack(): void;
}

/** A tablet on a music stand is read from further away. */
const MIN_TABLET_FONT_SCALE = 1.2;

function Explanation({ unit, isStacked }: { unit: PathUnit; isStacked: boolean }): ReactElement {
  const { isTablet, fontScale } = useLayout();
  return (
    <Card style={[styles.explanation, isTablet && styles.tabletExplanation, !isStacked && styles.fill]}>
      <FontScaleContext value={isTablet ? Math.max(fontScale, MIN_TABLET_FONT_SCALE) : fontScale}>
        <AppText role="heading" variant={isTablet ? 'section' : 'label'}>
          {unit.summary}
        </AppText>
        {unit.paragraphs.map((paragraph) => (
          <AppText key={paragraph} color={Colors.secondaryText}>
            {paragraph}
          </AppText>
        ))}
      </FontScaleContext>
    </Card>
  );
}

export function UnitView(props: UnitViewProps): ReactElement {
  const { unit, unitCount, unitProgress, demonstration, onToggleDemonstration, onOpenNextUnit } = props;
  const { picture, exercise } = unit;
  const { isTablet, isTallTablet, isPortrait, isLargeText, isLargePhoneText } = useLayout();
  const isStacked = isPortrait || isLargePhoneText;
  const hasFooterHeading = !(isStacked && isLargeText);
  const isPassed = unitProgress?.status === 'passed';
  const gap = isTablet ? Spacing.lg : 10;
  const exerciseDemonstration = demonstration?.score === exercise.getScore() ? demonstration : undefined;
  // When only one of them fits, the exercise replaces the lesson during its demonstration.
  const isSplitView = isTallTablet && !isLargeText;
  const isLessonVisible = isSplitView || !exerciseDemonstration;

  const header = (
    <ScreenHeader
      title={unit.title}
      subtitle={`Unit ${unit.id} of ${unitCount} · ${unit.chapterTitle}`}
      onBack={props.onBack}
    >
      {isPassed && (
        <Pill
          label={unitProgress.bestScore === undefined ? 'Passed' : `Best ${unitProgress.bestScore}`}
          tone="success"
          icon="check"
        />
      )}
      {isPassed && onOpenNextUnit && (
        <Button label="Next unit" variant="secondary" onPress={onOpenNextUnit} />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <View style={[styles.fill, { gap }]}>
        {isLessonVisible && (
          <ScrollView
            alwaysBounceVertical={false}
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={[styles.grow, { gap }, !isStacked && styles.row]}
          >
            <Explanation unit={unit} isStacked={isStacked} />
            <PictureCard
              picture={picture}
              demonstration={exerciseDemonstration ? undefined : demonstration}
              onToggleSound={() => onToggleDemonstration(picture.getScore())}
              style={isStacked ? styles.grow : styles.fill}
            />
            {!hasFooterHeading && <ExerciseHeading exercise={exercise} />}
          </ScrollView>
        )}
        {(isSplitView || exerciseDemonstration) && (
          <ExerciseCard
            exercise={exercise}
            demonstration={exerciseDemonstration}
            style={isSplitView ? { height: isPortrait ? '30%' : '40%' } : styles.fill}
          />
        )}
        <UnitActions
          exercise={exercise}
          hasHeading={hasFooterHeading}
          hasPlayed={unitProgress !== undefined && unitProgress.status !== 'skipped'}
          isListening={exerciseDemonstration !== undefined}
          onToggleListening={() => onToggleDemonstration(exercise.getScore())}
          onTry={props.onTry}
          onPlayToPass={props.onPlayToPass}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  explanation: {
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  tabletExplanation: { gap: Spacing.md, paddingHorizontal: Spacing.xl, paddingVertical: Spacing.xl },
});
