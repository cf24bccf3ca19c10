import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import type { Size } from '@/components/ui/useMeasuredSize';
import { MOTION_DURATION_MS, Spacing } from '@/constants/layout';
import type { ScoreViewProps } from '@/types/scoreView';

import type { CursorPosition } from '../cursorPosition';
import { buildCursorTrack } from '../cursorTrack';
import { fitSystem } from '../scoreGeometry';
import { ScoreLayers } from '../ScoreLayers';
import { useBarGestures } from '../useBarGestures';
import type { AnimatedCursor } from '../useCursorPosition';
import { useTargetBarIndex } from '../useTargetBarIndex';
import { REST_FRACTION } from './followingScroll';
import { PinnedHeader } from './PinnedHeader';
import { createScrollStore, useScrollPublisher } from './scrollStore';
import type { StripBar } from './stripBars';
import { useStrip } from './useStrip';
import { useStripBars } from './useStripBars';
import { useStripScroll } from './useStripScroll';

interface StripViewProps extends Omit<ScoreViewProps, 'cursor'>, AnimatedCursor {
  size: Size;
  leftInset: number;
}

/** Marks belong to the current pass, so a bar that is yet to be played again shows none. */
function hideMarksAhead(bars: readonly StripBar[], position: CursorPosition): StripBar[] {
  const firstRevisit = bars.find(
    ({ ordinal, bar }, index) => ordinal > position.ordinal && bar.barIndex <= bars[index - 1]?.bar.barIndex,
  );
  const revisitOrdinal = firstRevisit?.ordinal ?? Infinity;
  return bars.map((stripBar) => ({ ...stripBar, areMarksHidden: stripBar.ordinal >= revisitOrdinal }));
}

/** Its props are flat, so that it does not re-render while the cursor steps through a bar. */
export const StripView = memo(function StripView({
  size,
  leftInset,
  position,
  timeMs,
  ...viewProps
}: StripViewProps): ReactElement {
  const { isPlaying } = viewProps;
  const viewWidth = size.width - leftInset;
  const followedPosition = isPlaying ? position : undefined;
  const targetBarIndex = useTargetBarIndex(viewProps, position);
  const targetOrdinal = followedPosition?.ordinal ?? targetBarIndex;

  const strip = useStrip(
    viewProps,
    { width: viewWidth - Math.max(leftInset, Spacing.lg), height: size.height },
    followedPosition?.cursor,
  );
  const { layout } = strip;
  // Without a cursor the target opens beside the clefs, so that the bars after it are in view too.
  const targetOffset = position
    ? viewWidth * REST_FRACTION
    : layout.getHeader(targetBarIndex).width * layout.scale + Spacing.lg;
  const [scroll] = useState(() => createScrollStore(-targetOffset));
  const { bars, extent } = useStripBars(strip, targetOrdinal, {
    scroll,
    width: viewWidth,
    targetOffset,
  });

  // A tall passage is fitted by a transform, so that the bars are not drawn again.
  const { y, scale } = fitSystem(extent, layout.staffTops, layout.scale, size.height);
  const targetZoom = scale / layout.scale;
  const zoom = useDerivedValue(() => withTiming(targetZoom, { duration: MOTION_DURATION_MS }));
  const originY = useDerivedValue(() => withTiming(y, { duration: MOTION_DURATION_MS }));

  const track = useMemo(
    () =>
      buildCursorTrack(position, (ordinal, barIndex) =>
        bars.find((stripBar) => stripBar.ordinal === (isPlaying ? ordinal : barIndex)),
      ),
    [position, bars, isPlaying],
  );
  const { scrollX, panGesture, scrollAlongDrag } = useStripScroll({
    strip,
    bars,
    targetOrdinal,
    targetOffset,
    followedTrack: followedPosition && track,
    timeMs,
    viewWidth,
    zoom,
  });
  useScrollPublisher(scrollX, scroll);
  const { tapGesture, selectionGesture, loopDraft } = useBarGestures(viewProps, bars, {
    convertToContent: ({ x }) => ({ x: scrollX.get() + (x - leftInset) / targetZoom, y: 0 }),
    trackDrag: (point) => scrollAlongDrag(point?.x),
  });

  const systemStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: leftInset }, { translateY: originY.get() }, { scale: zoom.get() }],
  }));
  const stripStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <GestureDetector gesture={Gesture.Race(selectionGesture, panGesture, tapGesture)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.origin, systemStyle]}>
          <Animated.View style={[styles.origin, stripStyle]}>
            <ScoreLayers
              viewProps={viewProps}
              positionedBars={followedPosition ? hideMarksAhead(bars, followedPosition) : bars}
              track={track}
              timeMs={timeMs}
              loopDraft={loopDraft}
              zoom={targetZoom}
            />
          </Animated.View>
          <PinnedHeader layout={layout} bars={bars} scroll={scroll} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0 },
});
