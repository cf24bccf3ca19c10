import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenPadding } from '@/components/ui/Screen';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { getWeekMinutes } from '@/engine/progress/week';
import type { NextStep } from '@/types/activity';
import type { PlayingWeek } from '@/types/runs';

import { NextStepCard } from './NextStepCard';
import { RecentScoresCard } from './RecentScoresCard';
import type { ScoreRow } from './scoreRows';
import { type Shortcut, ShortcutGrid } from './ShortcutGrid';
import { StartCard } from './StartCard';
import { WeekCard } from './WeekCard';

const TABLET_SHORTCUT_COUNT = 4;
const STEP_ICONS = { Coach: 'route', Path: 'stairs', Review: 'history' } as const;

interface TodayViewProps {
  steps: NextStep[];
  week: PlayingWeek;
  scoreRows: ScoreRow[];
  currentDate: Date;
  isPathFinished: boolean;
  /** On a tablet, they fill the room that the other steps leave. */
  toolShortcuts: Shortcut[];
  onStartStep(step: NextStep): void;
  onOpenScore(row: ScoreRow): void;
  onStartPath(): void;
  onOpenLibrary(): void;
  onImport(): void;
}

export function TodayView({
  steps,
  week,
  scoreRows,
  currentDate,
  isPathFinished,
  toolShortcuts,
  onStartStep,
  onOpenScore,
  onStartPath,
  onOpenLibrary,
  onImport,
}: TodayViewProps): ReactElement {
  const { isTablet, isPortrait, isNarrow, isLargeText } = useLayout();
  const { bottom } = useScreenPadding();
  const gap = isTablet ? Spacing.lg : 10;
  const [nextStep, ...otherSteps] = steps;
  // A phone has room for the reviews only. The path and each plan are also on their own tabs.
  const offeredSteps = otherSteps.filter(({ label }) => isTablet || label === 'Review');
  const stepShortcuts = offeredSteps.map((step) => ({
    icon: STEP_ICONS[step.label],
    title: step.title,
    subtitle: step.detail,
    onPress: () => onStartStep(step),
  }));
  const shortcuts = isTablet
    ? [...stepShortcuts, ...toolShortcuts].slice(0, TABLET_SHORTCUT_COUNT)
    : stepShortcuts;
  const offers = shortcuts.length > 0 && <ShortcutGrid shortcuts={shortcuts} />;
  const hero =
    steps.length > 0 ? (
      <NextStepCard step={nextStep} onStart={() => onStartStep(nextStep)} style={styles.hero} />
    ) : (
      <StartCard
        hasPractised={scoreRows.length > 0 || getWeekMinutes(week) > 0}
        isPathFinished={isPathFinished}
        onStartPath={onStartPath}
        onOpenLibrary={onOpenLibrary}
        onImport={onImport}
        style={styles.hero}
      />
    );
  const weekCard = <WeekCard week={week} currentDate={currentDate} />;
  const scoresCard = <RecentScoresCard rows={scoreRows} onOpen={onOpenScore} />;
  const columnStyle = [styles.column, { gap, paddingBottom: bottom }];

  if (isPortrait || (isLargeText && !isTablet)) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={columnStyle}>
        <View style={isTablet && styles.portraitHero}>{hero}</View>
        {offers}
        {weekCard}
        {scoresCard}
      </ScrollView>
    );
  }
  const phoneSideWidth = isNarrow ? 220 : 250;
  const tabletSideWidth = isLargeText ? 440 : 340;
  return (
    <View style={[styles.columns, { gap }]}>
      <ScrollView alwaysBounceVertical={false} style={styles.mainColumn} contentContainerStyle={columnStyle}>
        {hero}
        {isTablet && offers}
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.sideColumn, { width: isTablet ? tabletSideWidth : phoneSideWidth }]}
        contentContainerStyle={columnStyle}
      >
        {weekCard}
        {!isTablet && offers}
        {scoresCard}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  mainColumn: { flex: 1 },
  sideColumn: { flexGrow: 0, flexShrink: 0 },
  column: { flexGrow: 1 },
  hero: { flexGrow: 1, boxShadow: 'none' },
  portraitHero: { minHeight: 420 },
});
