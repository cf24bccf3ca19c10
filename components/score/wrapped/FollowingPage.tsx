import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/layout';
import type { ScoreViewProps } from '@/types/scoreView';

import type { CursorPosition } from '../cursorPosition';
import { buildCursorTrack } from '../cursorTrack';
import type { PositionedBar } from '../scoreGeometry';
import { ScoreLayers } from '../ScoreLayers';
import { useBarGestures } from '../useBarGestures';
import { type Page, positionRow } from './page';
import { createPlayedRows, getTopRowIndex } from './playedRows';
import { useMountedRows } from './useMountedRows';

interface FollowingPageProps {
  viewProps: ScoreViewProps;
  page: Page;
  position: CursorPosition;
  timeMs: SharedValue<number>;
}

/** The systems in playing order, moving up as the cursor enters each one. */
export function FollowingPage({ viewProps, page, position, timeMs }: FollowingPageProps): ReactElement {
  const { playedBars, isLooping } = position.cursor;
  const rows = useMemo(
    () => createPlayedRows(page.layout, playedBars, isLooping),
    [page, playedBars, isLooping],
  );
  const cursorRowIndex = rows.getRowIndex(position.ordinal);
  const topRowIndex = getTopRowIndex(rows, cursorRowIndex, page.visibleRowCount, useReducedMotion());
  const mountedRows = useMountedRows(
    page.layout,
    topRowIndex,
    topRowIndex + page.visibleRowCount - 1,
    rows.getSystemIndex,
  );

  const barsByRow = useMemo(() => {
    const positionBars = (rowIndex: number): PositionedBar[] => {
      const systemIndex = rows.getSystemIndex(rowIndex);
      if (systemIndex === undefined) return [];
      // Marks belong to the current pass, so a system that is yet to be played again shows none.
      const areMarksHidden =
        rowIndex > cursorRowIndex && systemIndex <= (rows.getSystemIndex(cursorRowIndex) ?? 0);
      return positionRow(page, rowIndex, systemIndex).map((positionedBar) => ({
        ...positionedBar,
        areMarksHidden,
      }));
    };
    return new Map(mountedRows.map((rowIndex) => [rowIndex, positionBars(rowIndex)]));
  }, [page, rows, mountedRows, cursorRowIndex]);
  const positionedBars = [...barsByRow.values()].flat();

  const track = useMemo(
    () =>
      buildCursorTrack(position, (ordinal, barIndex) =>
        barsByRow.get(rows.getRowIndex(ordinal))?.find(({ bar }) => bar.barIndex === barIndex),
      ),
    [position, barsByRow, rows],
  );

  const scrollY = topRowIndex * page.rowHeight;
  const rowsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-scrollY, { duration: MOTION_DURATION_MS }) }],
  }));
  const { tapGesture, loopDraft } = useBarGestures(viewProps, positionedBars, {
    convertToContent: ({ x, y }) => ({ x, y: y + scrollY }),
  });

  return (
    <GestureDetector gesture={tapGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, rowsStyle]}>
          <ScoreLayers
            viewProps={viewProps}
            positionedBars={positionedBars}
            track={track}
            timeMs={timeMs}
            loopDraft={loopDraft}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
