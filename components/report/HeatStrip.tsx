import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SCORE_BAND_FILLS } from '@/components/ui/scoreBands';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { buildHeatColumns, countBars, getZoomedRange, type HeatColumn } from '@/engine/grading/heatColumns';
import { getScoreBand } from '@/engine/grading/scoreBands';
import type { BarScores } from '@/types/grading';
import type { Bar, BarRange } from '@/types/score';

const COLUMN_HEIGHT = 32;
const MIN_COLUMN_HEIGHT = 5;
const PHONE_COLUMN_COUNT = 48;
const TABLET_COLUMN_COUNT = 64;
const ZOOMED_BAR_COUNT = 24;
const LABEL_COUNT = 4;
const LABEL_WIDTH = 64;

interface HeatStripProps {
  /** The whole piece. */
  bars: Bar[];
  barRange: BarRange;
  barScores: BarScores;
  outlinedRange?: BarRange;
  onBarPress(barIndex: number): void;
  /** A column of several bars was opened. `barIndex` is its weakest bar. */
  onZoom(barIndex: number): void;
}

function describeColumn(column: HeatColumn, bars: Bar[]): string {
  const [firstNumber, lastNumber] = [bars[column.firstBarIndex].number, bars[column.lastBarIndex].number];
  if (countBars(column) === 1)
    return `Bar ${firstNumber}, ${column.score === null ? 'no score' : `score ${column.score}`}`;
  return `Bars ${firstNumber} to ${lastNumber}, ${column.score === null ? 'no score' : `lowest score ${column.score}`}`;
}

/** Scores by bar. A long piece has several bars to a column, and a tap on one opens those bars. */
export function HeatStrip({
  bars,
  barRange,
  barScores,
  outlinedRange,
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
    if (index === 0)
      return bars[column.firstBarIndex].number === 0 ? 'Pickup' : `Bar ${bars[column.firstBarIndex].number}`;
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
          <StripColumn
            key={column.firstBarIndex}
            score={column.score}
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

type LabelAlignment = 'left' | 'center' | 'right';

function getEdgeAlignment(index: number, columnCount: number): LabelAlignment {
  if (index === 0) return 'left';
  return index === columnCount - 1 ? 'right' : 'center';
}

interface StripColumnProps {
  score: number | null;
  description: string;
  label?: string;
  labelAlignment: LabelAlignment;
  onPress(): void;
}

/** The height repeats the colour, so that the score does not rest on colour alone. */
function StripColumn({ score, description, label, labelAlignment, onPress }: StripColumnProps): ReactElement {
  const fill = {
    height: MIN_COLUMN_HEIGHT + ((COLUMN_HEIGHT - MIN_COLUMN_HEIGHT) * (score ?? 0)) / 100,
    backgroundColor: score === null ? Colors.switchTrack : SCORE_BAND_FILLS[getScoreBand(score)],
  };
  return (
    <Pressable
      role="button"
      aria-label={description}
      onPress={onPress}
      style={({ pressed }) => [styles.column, pressed && styles.pressed]}
    >
      <View style={styles.track}>
        <View style={[styles.fill, fill]} />
      </View>
      {label !== undefined && (
        <AppText
          aria-hidden
          variant="small"
          color={Colors.mutedText}
          maxScale={1.2}
          numberOfLines={1}
          style={[styles.label, styles[labelAlignment]]}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingVertical: 0,
    paddingHorizontal: 11,
  },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, height: 62, paddingTop: Spacing.sm },
  pressed: { opacity: 0.6 },
  track: { height: COLUMN_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: 1 },
  fill: { borderRadius: 3 },
  label: { position: 'absolute', top: 43, width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, pointerEvents: 'none' },
  left: { left: 1 },
  center: { alignSelf: 'center', textAlign: 'center' },
  right: { right: 1, textAlign: 'right' },
  outlineSlot: { position: 'absolute', top: 4, height: COLUMN_HEIGHT + 7, pointerEvents: 'none' },
  outline: { flex: 1, marginHorizontal: -2, borderWidth: 2, borderColor: Colors.primary, borderRadius: 7 },
});
