import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { getAdvice } from '@/engine/grading/advice';
import { findPracticeRange } from '@/engine/grading/practiceRange';
import { formatBarRange } from '@/engine/text/barText';
import type { BarScores, ComponentName, RunGrade } from '@/types/grading';
import type { GradedRun, ReplayControls } from '@/types/runReport';
import type { Run } from '@/types/runs';
import type { BarRange, Score } from '@/types/score';
import type { NotationSize } from '@/types/settings';

import { BarSheet } from './BarSheet';
import { BreakdownCard } from './BreakdownCard';
import { HeatStrip } from './HeatStrip';
import { ReportLayout } from './ReportLayout';
import { HEAR_RUN_LABEL, ResultScoreCard } from './ResultScoreCard';
import { describeRunSettings, getRunStatus } from './runStatus';
import { type ReportAction, SummaryCard } from './SummaryCard';

const TABS = [
  { value: false, label: 'Overview' },
  { value: true, label: 'Breakdown' },
];

interface ReportViewProps {
  title: string;
  modeLabel: string;
  score: Score;
  run: GradedRun;
  storedRun?: Run;
  notationSize: NotationSize;
  replay?: ReplayControls;
  banner?: ReactNode;
  hasSaveError?: boolean;
  primaryAction?: ReportAction;
  onLoop?(barRange: BarRange): void;
  onRetry(): void;
  onOpenGuide(): void;
  onBack(): void;
}

function getBarScores(grade: RunGrade, component: ComponentName | undefined): BarScores {
  return component ? (grade.componentBarScores[component] ?? []) : grade.barScores;
}

export function ReportView(props: ReportViewProps): ReactElement {
  const { score, run, storedRun, replay, onLoop, onBack } = props;
  const { grade } = run;
  const { practiceRange, barRange } = grade;
  const { isTablet, isLargeText, isLargePhoneText } = useLayout();
  const [component, setComponent] = useState<ComponentName>();
  const [focusBarIndex, setFocusBarIndex] = useState(practiceRange?.firstBarIndex);
  const [openBarIndex, setOpenBarIndex] = useState<number>();
  const barScores = getBarScores(grade, component);
  const weakRange = useMemo(() => findPracticeRange(barScores), [barScores]);
  const status = useMemo(() => getRunStatus(grade, score.bars, storedRun), [grade, score, storedRun]);
  const advice = useMemo(() => getAdvice(grade, score.bars), [grade, score]);
  // Without a loop to offer, the title names the bars and does not ask for practice.
  const adviceTitle =
    practiceRange && !onLoop ? `Weakest: ${formatBarRange(practiceRange, score.bars)}` : advice.title;
  const settingsText = useMemo(() => describeRunSettings(run, score.bars), [run, score]);

  function showComponent(name: ComponentName | undefined): void {
    setComponent(name);
    setFocusBarIndex(findPracticeRange(getBarScores(grade, name))?.firstBarIndex ?? focusBarIndex);
  }

  function openBar(barIndex: number): void {
    replay?.close();
    setFocusBarIndex(barIndex);
    setOpenBarIndex(barIndex);
  }

  function createSheetAction(action: (barIndex: number) => void): () => void {
    return () => {
      setOpenBarIndex(undefined);
      if (openBarIndex !== undefined) action(openBarIndex);
    };
  }

  const header = (
    <ScreenHeader title={props.title} subtitle={`${props.modeLabel} · ${settingsText}`} onBack={onBack}>
      <IconButton icon="info" label="How scoring works" variant="plain" onPress={props.onOpenGuide} />
      {!isTablet && (
        <SegmentedControl
          label="Report"
          optionRole="tab"
          options={TABS}
          value={component !== undefined}
          onChange={(isBreakdown) => showComponent(isBreakdown ? (component ?? 'notes') : undefined)}
        />
      )}
      {isLargePhoneText ? (
        <IconButton icon="restart" label="Try again" variant="tint" onPress={props.onRetry} />
      ) : (
        <Button label="Try again" variant="secondary" onPress={props.onRetry} />
      )}
    </ScreenHeader>
  );
  // A banner on a phone takes height from the music, so Breakdown keeps only that of a failed save.
  const banner = isTablet || !component || props.hasSaveError ? props.banner : undefined;
  const isCompact = !isTablet && !isLargeText && Boolean(banner);
  const music = (
    <>
      <ResultScoreCard
        score={score}
        grade={grade}
        component={component}
        focusBarIndex={focusBarIndex}
        notationSize={props.notationSize}
        replay={replay}
        isCompact={isCompact}
        onBarPress={openBar}
      />
      <View style={styles.stripRow}>
        <HeatStrip
          bars={score.bars}
          barRange={barRange}
          barScores={barScores}
          outlinedRange={weakRange}
          isCompact={isCompact}
          onBarPress={openBar}
          onZoom={setFocusBarIndex}
        />
        {isCompact && replay && !replay.state && (
          <IconButton icon="speaker" label={HEAR_RUN_LABEL} variant="tint" onPress={replay.open} />
        )}
      </View>
    </>
  );

  return (
    <>
      <ReportLayout
        header={header}
        summary={
          <SummaryCard
            score={grade.overall}
            status={status}
            advice={{ ...advice, title: adviceTitle }}
            primaryAction={props.primaryAction}
            onLoop={onLoop && practiceRange && (() => onLoop(practiceRange))}
            onDone={onBack}
            style={styles.summary}
          />
        }
        breakdown={
          <BreakdownCard
            grade={grade}
            selectedComponent={component}
            onSelect={(name) => showComponent(isTablet && name === component ? undefined : name)}
          />
        }
        banner={banner}
        music={music}
        isBreakdownSelected={component !== undefined}
      />
      {openBarIndex !== undefined && (
        <BarSheet
          bar={score.bars[openBarIndex]}
          grade={grade}
          onHear={replay && createSheetAction(replay.open)}
          onLoop={
            onLoop &&
            createSheetAction((barIndex) => onLoop({ firstBarIndex: barIndex, lastBarIndex: barIndex }))
          }
          onPrevious={openBarIndex > barRange.firstBarIndex ? () => openBar(openBarIndex - 1) : undefined}
          onNext={openBarIndex < barRange.lastBarIndex ? () => openBar(openBarIndex + 1) : undefined}
          onClose={() => setOpenBarIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  stripRow: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
});
