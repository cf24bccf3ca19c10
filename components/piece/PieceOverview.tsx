import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/components/ui/useLayout';
import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Spacing } from '@/constants/layout';
import type { GradeSeries } from '@/types/pieces';

import { BestGradeCard } from './BestGradeCard';
import { ModeCards, type ModeActions, type ModeState } from './ModeCards';
import { type PieceMusic, PieceMusicCard } from './PieceMusicCard';

/** Below this width, at the normal text size, three mode cards do not fit side by side. */
const MIN_COLUMNS_WIDTH = 620;
const MIN_SIDE_WIDTH = 208;

interface PieceOverviewProps {
  music: PieceMusic;
  /** There is room for the whole score, in place of its opening bars. */
  isWholeScore: boolean;
  gradeSeries: GradeSeries[];
  modes: ModeState & ModeActions;
  /** Shown beside the whole score. Without it, the whole score takes the full width. */
  historyCard?: ReactElement;
}

export function PieceOverview({
  music,
  isWholeScore,
  gradeSeries,
  modes,
  historyCard,
}: PieceOverviewProps): ReactElement {
  const { width, fontScale, isTablet, isTallTablet } = useLayout();
  const [size, measurementProps] = useMeasuredSize();
  const contentWidth = size?.width ?? width;
  const areModesStacked = contentWidth < MIN_COLUMNS_WIDTH * Math.max(1, fontScale);
  const hasSideColumn = isWholeScore ? historyCard !== undefined : !areModesStacked;
  // Stacked cards overflow a short screen, and the primary action must be visible without scrolling.
  const areModesFirst = areModesStacked && !isTallTablet;
  const gap = isTablet ? Spacing.lg : 10;
  // As wide as the mode card below it.
  const sideWidth = Math.max(MIN_SIDE_WIDTH, (contentWidth - 2 * gap) / 3);
  const modeCards = (
    <View style={[{ gap }, !areModesStacked && styles.row]}>
      <ModeCards {...modes} isStacked={areModesStacked} />
    </View>
  );
  return (
    <View {...measurementProps} style={[styles.growing, { gap }]}>
      {areModesFirst && modeCards}
      <View style={[styles.growing, { gap }, hasSideColumn && styles.row]}>
        <PieceMusicCard
          {...music}
          isWholeScore={isWholeScore}
          style={hasSideColumn ? styles.fill : styles.growing}
        />
        <View style={[{ gap }, hasSideColumn && { width: sideWidth }]}>
          <BestGradeCard
            gradeSeries={gradeSeries}
            style={historyCard ? styles.gradeAboveHistory : styles.growing}
          />
          {historyCard}
        </View>
      </View>
      {!areModesFirst && modeCards}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  gradeAboveHistory: { minHeight: 124 },
});
