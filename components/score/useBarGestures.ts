import { useState } from 'react';
import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { areRangesEqual } from '@/engine/score/barRange';
import type { BarRange } from '@/types/score';
import type { ScoreViewProps } from '@/types/scoreView';

import { findNearestBar, type PositionedBar, type Point } from './scoreGeometry';

/** How a view that scrolls or zooms its bars relates to their coordinates. */
export interface ViewMapping {
  convertToContent(viewPoint: Point): Point;
  /** Receives the content position of a drag, and `undefined` at its end, so that the view can scroll along. */
  trackDrag?(contentPoint?: Point): void;
}

export interface LoopDraft {
  /** The loop being dragged, or else the committed one. */
  loop?: BarRange;
  isEditable: boolean;
  convertToContent: ViewMapping['convertToContent'];
  preview(loop: BarRange, contentPoint: Point): void;
  /** Ends a drag. Without `loop` the drag is cancelled. */
  finish(loop?: BarRange): void;
}

interface BarGestures {
  tapGesture: TapGesture;
  selectionGesture: PanGesture;
  loopDraft: LoopDraft;
}

const LONG_PRESS_DURATION_MS = 300;
const MAX_TAP_DISTANCE = 10;
const IDENTITY_MAPPING: ViewMapping = { convertToContent: (point) => point };

/** Tapping a bar, and selecting a loop by a long press and a drag. */
export function useBarGestures(
  { loop, isPlaying, onLoopChange, onBarPress }: ScoreViewProps,
  positionedBars: readonly PositionedBar[],
  { convertToContent, trackDrag }: ViewMapping = IDENTITY_MAPPING,
): BarGestures {
  const [draggedLoop, setDraggedLoop] = useState<BarRange>();
  const pressedBarIndex = useSharedValue(0);

  const loopDraft: LoopDraft = {
    loop: draggedLoop ?? loop,
    isEditable: onLoopChange !== undefined && !isPlaying,
    convertToContent,
    preview(range, contentPoint) {
      trackDrag?.(contentPoint);
      setDraggedLoop((previous) => (areRangesEqual(previous, range) ? previous : range));
    },
    finish(range) {
      trackDrag?.();
      setDraggedLoop(undefined);
      if (range) onLoopChange?.(range);
    },
  };

  const findBarIndex = (viewPoint: Point): number =>
    findNearestBar(positionedBars, convertToContent(viewPoint)).bar.barIndex;

  function getSelectedRange(viewPoint: Point): BarRange {
    const barIndexes = [pressedBarIndex.get(), findBarIndex(viewPoint)];
    return { firstBarIndex: Math.min(...barIndexes), lastBarIndex: Math.max(...barIndexes) };
  }

  const previewSelection = (viewPoint: Point): void =>
    loopDraft.preview(getSelectedRange(viewPoint), convertToContent(viewPoint));

  const tapGesture = Gesture.Tap()
    .withTestId('bar-tap')
    .enabled(onBarPress !== undefined)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => onBarPress?.(findBarIndex(event)));

  const selectionGesture = Gesture.Pan()
    .withTestId('loop-selection')
    .enabled(loopDraft.isEditable)
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onBegin((event) => pressedBarIndex.set(findBarIndex(event)))
    .onStart(previewSelection)
    .onUpdate(previewSelection)
    .onEnd((event, isSuccess) => loopDraft.finish(isSuccess ? getSelectedRange(event) : undefined));

  return { tapGesture, selectionGesture, loopDraft };
}
