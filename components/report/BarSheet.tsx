import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScorePill } from '@/components/ui/Pill';
import { useScreenPadding } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { formatWrittenPitch } from '@/engine/grading/advice';
import { isTimedRun } from '@/engine/grading/runOutcomes';
import { formatBarLabel } from '@/engine/text/barText';
import type { RunGrade } from '@/types/grading';
import type { Bar } from '@/types/score';

import { NoteResultRow } from './NoteResultRow';

const PASS_NAMES = ['First time', 'Second time', 'Third time'];

interface BarSheetProps {
  bar: Bar;
  grade: RunGrade;
  onHear?(): void;
  onLoop?(): void;
  /** Absent at the first and the last bar. */
  onPrevious?(): void;
  onNext?(): void;
  onClose(): void;
}

/** The notes of one bar, once for each time that it was played. */
export function BarSheet({
  bar,
  grade,
  onHear,
  onLoop,
  onPrevious,
  onNext,
  onClose,
}: BarSheetProps): ReactElement {
  const { bottom } = useScreenPadding();
  const { isLargePhoneText } = useLayout();
  const score = grade.barScores[bar.index];
  const passes = grade.passes.filter(({ barIndex }) => barIndex === bar.index);
  const sections = passes
    .map((pass, index) => ({
      key: String(index),
      title: PASS_NAMES[index] ?? `Time ${index + 1}`,
      score: pass.score,
      data: pass.noteResults,
    }))
    .filter(({ data }) => data.length > 0);
  const isUnreached = passes.length === 0 || bar.index === grade.stoppedAtBarIndex;
  const loopControl = isLargePhoneText ? (
    <IconButton icon="loop" label="Loop bar" variant="tint" onPress={() => onLoop?.()} />
  ) : (
    <Button label="Loop bar" icon="loop" variant="secondary" onPress={() => onLoop?.()} />
  );

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={formatBarLabel(bar)}
      badge={score !== null && <ScorePill score={score} />}
      actions={onLoop && loopControl}
      onClose={onClose}
    >
      <SectionList
        key={bar.index}
        tabIndex={0}
        sections={sections}
        initialNumToRender={24}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) =>
          sections.length > 1 ? (
            <View style={styles.passHeader}>
              <AppText role="heading" variant="bodyStrong" color={Colors.secondaryText}>
                {section.title}
              </AppText>
              {section.score !== null && <ScorePill score={section.score} />}
            </View>
          ) : null
        }
        renderItem={({ item }) => (
          <NoteResultRow
            noteResult={item}
            pitchName={formatWrittenPitch(item.pitch, [bar])}
            isTimed={isTimedRun(grade)}
          />
        )}
        ListEmptyComponent={
          <AppText color={Colors.secondaryText} isCentered style={styles.empty}>
            {isUnreached ? 'The run did not reach this bar.' : 'This bar has no notes for you to play.'}
          </AppText>
        }
      />
      <View style={[styles.footer, { paddingBottom: bottom }]}>
        <IconButton
          icon="back"
          label="Previous bar"
          isDisabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        {onHear && sections.length > 0 && (
          <Button label="Hear this bar" icon="speaker" variant="text" onPress={onHear} />
        )}
        <IconButton icon="chevronRight" label="Next bar" isDisabled={!onNext} onPress={() => onNext?.()} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  passHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.xs,
  },
  empty: { paddingVertical: Spacing.xl },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: Colors.border,
  },
});
