import { type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { ScoreViewProps } from '@/types/scoreView';

import type { CursorPosition } from '../cursorPosition';
import { buildCursorTrack } from '../cursorTrack';
import { ScoreLayers } from '../ScoreLayers';
import { useBarGestures } from '../useBarGestures';
import { type Page, positionRow } from './page';
import { useMountedRows } from './useMountedRows';
import { useRowScroll } from './useRowScroll';

interface ScrollablePageProps {
  viewProps: ScoreViewProps;
  page: Page;
  position?: CursorPosition;
  timeMs: SharedValue<number>;
  targetBarIndex: number;
}

/** The systems in written order in a scroll view, opened at the target bar. */
export function ScrollablePage({
  viewProps,
  page,
  position,
  timeMs,
  targetBarIndex,
}: ScrollablePageProps): ReactElement {
  const rowCount = page.layout.systemRanges.length;
  const { firstVisibleRowIndex, lastVisibleRowIndex, scrollViewProps } = useRowScroll(page, targetBarIndex);
  const mountedRows = useMountedRows(
    page.layout,
    firstVisibleRowIndex,
    lastVisibleRowIndex,
    (rowIndex) => rowIndex,
  );
  const positionedBars = useMemo(
    () =>
      mountedRows
        .filter((rowIndex) => rowIndex >= 0 && rowIndex < rowCount)
        .flatMap((rowIndex) => positionRow(page, rowIndex, rowIndex)),
    [page, mountedRows, rowCount],
  );
  const track = useMemo(
    () =>
      buildCursorTrack(position, (_ordinal, barIndex) =>
        positionedBars.find(({ bar }) => bar.barIndex === barIndex),
      ),
    [position, positionedBars],
  );
  const { tapGesture, selectionGesture, loopDraft } = useBarGestures(viewProps, positionedBars);

  return (
    <ScrollView {...scrollViewProps} tabIndex={0}>
      <GestureDetector gesture={Gesture.Race(selectionGesture, tapGesture)} touchAction="pan-y">
        <View collapsable={false} style={{ height: rowCount * page.rowHeight, overflow: 'hidden' }}>
          <ScoreLayers
            viewProps={viewProps}
            positionedBars={positionedBars}
            track={track}
            timeMs={timeMs}
            loopDraft={loopDraft}
          />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}
