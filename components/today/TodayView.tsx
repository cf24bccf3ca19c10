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
import { ShortcutGrid } from './ShortcutGrid';
import { listShortcuts, type ShortcutRoute } from './shortcuts';
import { StartCard } from './StartCard';
import { WeekCard } from './WeekCard';

interface TodayViewProps {
  steps: NextStep[];
  week: PlayingWeek;
  scoreRows: ScoreRow[];
  currentDate: Date;
  isPathStarted: boolean;
  isPathFinished: boolean;
  onOpenRoute(route: ShortcutRoute | ScoreRow['route']): void;
  onOpenPlan(pieceId: string): void;
  onImport(): void;
}

export function TodayView({
  steps,
  week,
  scoreRows,
  currentDate,
  isPathStarted,
  isPathFinished,
  onOpenRoute,
  onOpenPlan,
  onImport,
}: TodayViewProps): ReactElement {
  const { isTablet, isPortrait, isNarrow, isLargeText, isLargePhoneText } = useLayout();
  const { bottom } = useScreenPadding();
  const gap = isTablet ? Spacing.lg : 10;
  const nextStep = steps.at(0);
  const shortcuts = listShortcuts(steps, { isTablet, isPathStarted });
  const shortcutGrid = shortcuts.length > 0 && <ShortcutGrid shortcuts={shortcuts} onOpen={onOpenRoute} />;
  const hero = nextStep ? (
    <NextStepCard
      step={nextStep}
      onStart={() => onOpenRoute(nextStep.route)}
      onOpenPlan={onOpenPlan}
      style={styles.hero}
    />
  ) : (
    <StartCard
      hasPractised={scoreRows.length > 0 || getWeekMinutes(week) > 0}
      isPathFinished={isPathFinished}
      onStartPath={() => onOpenRoute({ name: 'PathMap' })}
      onOpenLibrary={() => onOpenRoute({ name: 'Library' })}
      onImport={onImport}
      style={styles.hero}
    />
  );
  const weekCard = <WeekCard week={week} currentDate={currentDate} />;
  const scoresCard = (
    <RecentScoresCard
      rows={scoreRows}
      isCompact={!isTablet && shortcuts.length > 0}
      onOpen={({ route }) => onOpenRoute(route)}
    />
  );
  const columnStyle = [styles.column, { gap, paddingBottom: bottom }];

  if (isPortrait || isLargePhoneText) {
    const isSideBySide = isTablet && !isLargeText;
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={columnStyle}>
        <View style={isTablet && styles.portraitHero}>{hero}</View>
        {shortcutGrid}
        <View style={[isSideBySide && styles.row, { gap }]}>
          <View style={isSideBySide && styles.fill}>{weekCard}</View>
          <View style={isSideBySide && styles.fill}>{scoresCard}</View>
        </View>
      </ScrollView>
    );
  }
  const phoneSideWidth = isNarrow ? 220 : 250;
  const tabletSideWidth = isLargeText ? 400 : 340;
  return (
    <View style={[styles.fill, styles.row, { gap }]}>
      <ScrollView alwaysBounceVertical={false} style={styles.fill} contentContainerStyle={columnStyle}>
        {hero}
        {isTablet && shortcutGrid}
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.sideColumn, { width: isTablet ? tabletSideWidth : phoneSideWidth }]}
        contentContainerStyle={columnStyle}
      >
        {weekCard}
        {!isTablet && shortcutGrid}
        {scoresCard}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { flexGrow: 0, flexShrink: 0 },
  column: { flexGrow: 1 },
  hero: { flexGrow: 1, boxShadow: 'none' },
  portraitHero: { flexGrow: 1, minHeight: 420 },
});
