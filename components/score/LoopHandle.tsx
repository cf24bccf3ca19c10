import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Shadows } from '@/constants/layout';
import { clampValue } from '@/engine/math/statistics';
import type { BarRange, ScoreExcerpt } from '@/types/score';

import { findNearestBar, getBarFrame, type PositionedBar, type Point } from './scoreGeometry';
import type { LoopDraft } from './useBarGestures';

interface LoopHandleProps {
  edge: keyof BarRange;
  score: ScoreExcerpt;
  positionedBars: readonly PositionedBar[];
  loopDraft: LoopDraft;
  /** The scale of a transform on the parent, which the touch target compensates for. */
  zoom?: number;
}

interface Translation {
  translationX: number;
  translationY: number;
}

/** Less than the distance at which the score pans or scrolls, so that the handle takes the drag first. */
const MIN_DRAG_DISTANCE = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Moves one end of the loop. It is absent while that end is not mounted. */
export function LoopHandle({
  edge,
  score,
  positionedBars,
  loopDraft,
  zoom = 1,
}: LoopHandleProps): ReactElement | null {
  // From the content position of the view's origin to that of the handle, when the drag began.
  const dragOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const { loop, convertToContent } = loopDraft;
  const positionedBar = positionedBars.find(({ bar }) => bar.barIndex === loop?.[edge]);
  if (!loop || !positionedBar || !loopDraft.isEditable) return null;

  const isStart = edge === 'firstBarIndex';
  const { left, top, width, height } = getBarFrame(positionedBar);
  const x = isStart ? left : left + width;
  const targetWidth = MIN_TARGET_SIZE / zoom;
  const { bars } = score;
  const barNumber = bars[loop[edge] - bars[0].index].number;

  const moveEdge = (barIndex: number): BarRange => ({
    ...loop,
    [edge]: isStart
      ? clampValue(barIndex, bars[0].index, loop.lastBarIndex)
      : clampValue(barIndex, loop.firstBarIndex, bars[bars.length - 1].index),
  });

  const startDrag = (): void => {
    const viewOrigin = convertToContent({ x: 0, y: 0 });
    dragOffset.set({ x: x - viewOrigin.x, y: top + height / 2 - viewOrigin.y });
  };

  const getDraggedPoint = ({ translationX, translationY }: Translation): Point => {
    const point = convertToContent({ x: translationX, y: translationY });
    return { x: point.x + dragOffset.get().x, y: point.y + dragOffset.get().y };
  };

  // The edge snaps to the nearer bar line of the bar under the handle.
  const getDraggedLoop = (translation: Translation): BarRange => {
    const point = getDraggedPoint(translation);
    const nearestBar = findNearestBar(positionedBars, point);
    const frame = getBarFrame(nearestBar);
    const followingBarIndex = nearestBar.bar.barIndex + (point.x > frame.left + frame.width / 2 ? 1 : 0);
    const range = moveEdge(isStart ? followingBarIndex : followingBarIndex - 1);
    return positionedBars.some(({ bar }) => bar.barIndex === range[edge]) ? range : loop;
  };

  const dragGesture = Gesture.Pan()
    .withTestId(`loop-handle-${edge}`)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(startDrag)
    .onUpdate((event) => loopDraft.preview(getDraggedLoop(event), getDraggedPoint(event)))
    .onEnd((event, isSuccess) => loopDraft.finish(isSuccess ? getDraggedLoop(event) : undefined));

  const stepEdge = ({ nativeEvent }: AccessibilityActionEvent): void =>
    loopDraft.finish(moveEdge(loop[edge] + (nativeEvent.actionName === 'increment' ? 1 : -1)));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={isStart ? 'Loop start' : 'Loop end'}
        aria-valuemin={bars[0].number}
        aria-valuemax={bars[bars.length - 1].number}
        aria-valuenow={barNumber}
        aria-valuetext={`Bar ${barNumber}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepEdge}
        style={[styles.target, { left: x - targetWidth / 2, top, width: targetWidth, height }]}
      >
        <View style={styles.line} />
        <View style={styles.grip}>
          <View style={styles.gripLine} />
          <View style={styles.gripLine} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: Colors.primaryLight },
  grip: {
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 9,
    borderRadius: Radius.round,
    backgroundColor: Colors.primary,
    boxShadow: Shadows.thumb,
  },
  gripLine: { width: 1.5, height: 12, borderRadius: Radius.round, backgroundColor: Colors.inverseText },
});
