import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '@/engine/math/statistics';

import { useDerivedState } from '../useDerivedState';
import type { Page } from './page';

interface ScrollState {
  targetBarIndex: number;
  /** A whole number at the top of a row, and half-way between two rows otherwise. */
  topRow: number;
  /** The last scroll that the target asked for. */
  request: { y: number; isNear: boolean };
}

interface RowScroll {
  firstVisibleRowIndex: number;
  lastVisibleRowIndex: number;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

function revealTarget(
  { layout, rowHeight, visibleRowCount }: Page,
  targetBarIndex: number,
  previous?: ScrollState,
): ScrollState {
  const rowIndex = layout.getSystemIndex(targetBarIndex);
  if (previous && rowIndex >= previous.topRow && rowIndex <= previous.topRow + visibleRowCount - 1) {
    return { ...previous, targetBarIndex };
  }
  const topRow = clampValue(rowIndex, 0, Math.max(0, layout.systemRanges.length - visibleRowCount));
  const isNear = previous !== undefined && Math.abs(topRow - previous.topRow) <= visibleRowCount;
  return {
    targetBarIndex,
    topRow: isNear ? previous.topRow : topRow,
    request: { y: topRow * rowHeight, isNear },
  };
}

/** Tracks the visible rows of a scroll view, and scrolls to `targetBarIndex` when it changes out of view. */
export function useRowScroll(page: Page, targetBarIndex: number): RowScroll {
  const { rowHeight, visibleRowCount } = page;
  const ref = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useDerivedState<ScrollState>((previous) =>
    previous?.targetBarIndex === targetBarIndex ? previous : revealTarget(page, targetBarIndex, previous),
  );
  const { topRow, request } = state;
  const [contentOffset] = useState({ x: 0, y: request.y });

  useLayoutEffect(() => {
    ref.current?.scrollTo({ y: request.y, animated: request.isNear && !isMotionReduced });
  }, [request, isMotionReduced]);

  const isPaged = visibleRowCount === 1;
  return {
    firstVisibleRowIndex: Math.floor(topRow),
    lastVisibleRowIndex: Math.ceil(topRow) + visibleRowCount - 1,
    scrollViewProps: {
      ref,
      contentOffset,
      snapToInterval: isPaged ? rowHeight : undefined,
      decelerationRate: isPaged ? 'fast' : 'normal',
      scrollEventThrottle: 32,
      onScroll({ nativeEvent }) {
        const row = nativeEvent.contentOffset.y / rowHeight;
        const isAligned = Math.abs(row - Math.round(row)) * rowHeight < 1;
        const nextTopRow = isAligned ? Math.round(row) : Math.floor(row) + 0.5;
        if (nextTopRow !== topRow) setState({ ...state, topRow: nextTopRow });
      },
    },
  };
}
