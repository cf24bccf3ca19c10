import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { buildHeatColumns, getZoomedRange, type HeatColumn } from '@/engine/grading/heatColumns';
import { countBars } from '@/engine/score/barRange';
import { formatBarLabel } from '@/engine/text/barText';
import type { BarScores } from '@/types/grading';
import type { Bar, BarRange } from '@/types/score';

import { HeatStripColumn, type LabelAlignment } from './HeatStripColumn';

const PHONE_COLUMN_COUNT = 48;
const TABLET_COLUMN_COUNT = 64;
const ZOOMED_BAR_COUNT = 24;
const LABEL_COUNT = 4;
const TRACK_HEIGHT = 32;
const COMPACT_TRACK_HEIGHT = 22;

interface HeatStripProps {
  /** The whole piece. */
  bars: Bar[];
  barRange: BarRange;
  barScores: BarScores;
  outlinedRange?: BarRange;
  isCompact: boolean;
  onBarPress(barIndex: number): void;
  /** A column of several bars was opened. `barIndex` is its weakest bar. */
  onZoom(barIndex: number): void;
}

function describeColumn(column: HeatColumn, bars: Bar[]): string {
  const firstBar = bars[column.firstBarIndex];
  const isOneBar = countBars(column) === 1;
  const name = isOneBar
    ? formatBarLabel(firstBar)
    : `Bars ${Math.max(firstBar.number, 1)} to ${bars[column.lastBarIndex].number}`;
  if (column.meanScore === null) return `${name}, no score`;
  return `${name}, ${isOneBar ? `score ${column.meanScore}` : `average ${column.meanScore}, lowest ${column.lowestScore}`}`;
}

/** Scores by bar. A long piece has several bars to a column, and a tap on one opens those bars. */
export function HeatStrip({
  bars,
  barRange,
  barScores,
  outlinedRange,
  isCompact,
  onBarPress,
  onZoom,
}: HeatStripProps): ReactElement {
  const { isTablet } = useLayout();
  const [zoomedRange, setZoomedRange] = useState<BarRange>();
  const columns = buildHeatColumns(
    barScores,
    zoomedRange ?? barRange,
    isTablet ? TABLET_COLUMN_COUNT : PHONE_COLUMN_COUNT,
  );
  const trackHeight = isCompact ? COMPACT_TRACK_HEIGHT : TRACK_HEIGHT;
  const getOffset = (columnIndex: number): `${number}%` => `${(100 * columnIndex) / columns.length}%`;
  const outlinedColumns = columns.filter(
    (column) =>
      outlinedRange &&
      column.lastBarIndex >= outlinedRange.firstBarIndex &&
      column.firstBarIndex <= outlinedRange.lastBarIndex,
  );
  const labelStride = Math.ceil(
    columns.length / (columns.length <= 2 * LABEL_COUNT ? columns.length : LABEL_COUNT),
  );

  function pressColumn(column: HeatColumn): void {
    if (countBars(column) === 1) return onBarPress(column.firstBarIndex);
    setZoomedRange(getZoomedRange(column, barRange, ZOOMED_BAR_COUNT));
    onZoom(column.weakestBarIndex);
  }

  function getLabel(column: HeatColumn, index: number): string | undefined {
    if (index === 0) return formatBarLabel(bars[column.firstBarIndex]);
    const remainingCount = columns.length - 1 - index;
    const isLabelled =
      remainingCount === 0 || ((index + 1) % labelStride === 0 && remainingCount >= labelStride / 2);
    return isLabelled ? String(bars[column.lastBarIndex].number) : undefined;
  }

  return (
    <Card style={styles.card}>
      {zoomedRange && (
        <IconButton
          icon="back"
          label="Show all bars"
          variant="tint"
          onPress={() => setZoomedRange(undefined)}
        />
      )}
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <HeatStripColumn
            key={column.firstBarIndex}
            column={column}
            trackHeight={trackHeight}
            description={describeColumn(column, bars)}
            label={getLabel(column, index)}
            labelAlignment={labelStride === 1 ? 'center' : getEdgeAlignment(index, columns.length)}
            onPress={() => pressColumn(column)}
          />
        ))}
        {outlinedColumns.length > 0 && (
          <View
            style={[
              styles.outlineSlot,
              {
                left: getOffset(columns.indexOf(outlinedColumns[0])),
                width: getOffset(outlinedColumns.length),
                height: trackHeight + 7,
              },
            ]}
          >
            <View style={styles.outline} />
          </View>
        )}
      </View>
    </Card>
  );
}

function getEdgeAlignment(index: number, columnCount: number): LabelAlignment {
  if (index === 0) return 'left';
  return index === columnCount - 1 ? 'right' : 'center';
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingVertical: 0,
    paddingHorizontal: 11,
  },
  columns: { flex: 1, flexDirection: 'row' },
  outlineSlot: { position: 'absolute', top: 4, pointerEvents: 'none' },
  outline: { flex: 1, marginHorizontal: -2, borderWidth: 2, borderColor: Colors.primary, borderRadius: 7 },
});
