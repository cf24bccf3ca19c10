import { useEffect, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  Easing,
  ReduceMotion,
  type SharedValue,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/layout';

import { sampleTrack, type TrackPoint } from '../cursorTrack';
import { clampScroll, END_MARGIN } from './clampScroll';
import { getFollowingScroll } from './followingScroll';
import { getBarRight, type Strip, type StripBar } from './stripBars';

interface StripScrollOptions {
  strip: Strip;
  bars: readonly StripBar[];
  targetOrdinal: number;
  /** The distance from the left of the view at which a target bar is shown. */
  targetOffset: number;
  /** The track to follow. The user can pan while it is `undefined`. */
  followedTrack?: readonly TrackPoint[];
  timeMs: SharedValue<number>;
  viewWidth: number;
  zoom: DerivedValue<number>;
}

interface StripScroll {
  /** The point of the strip at the left of the view. */
  scrollX: DerivedValue<number>;
  panGesture: PanGesture;
  /** Scrolls steadily while the strip position `dragX` is near either side of the view. */
  scrollAlongDrag: (dragX?: number) => void;
}

const PAN_THRESHOLD = 10;
const DRAG_EDGE_FRACTION = 0.12;
/** The distance is only an upper bound: the scroll stops with the drag or at the end of the strip. */
const DRAG_SCROLL = { distance: 20_000, durationMs: 60_000 };

/** The ends of the strip, header included. An end that is not mounted is infinitely far. */
function getStripEnds({ layout, getBarIndex }: Strip, bars: readonly StripBar[]): [number, number] {
  const first = bars[0];
  const last = bars[bars.length - 1];
  const headerWidth = layout.getHeader(first.bar.barIndex).width * layout.scale;
  return [
    getBarIndex(first.ordinal - 1) === undefined ? first.x - headerWidth : -Infinity,
    getBarIndex(last.ordinal + 1) === undefined ? getBarRight(last) : Infinity,
  ];
}

/** Scrolls the strip on the UI thread, after the cursor or by hand. */
export function useStripScroll({
  strip,
  bars,
  targetOrdinal,
  targetOffset,
  followedTrack,
  timeMs,
  viewWidth,
  zoom,
}: StripScrollOptions): StripScroll {
  const isMotionReduced = useReducedMotion();
  const isFollowing = followedTrack !== undefined;
  const [startX, endX] = getStripEnds(strip, bars);
  const pannedX = useSharedValue(-targetOffset);
  const dragScrollDirection = useRef(0);

  const scrollX = useDerivedValue(() => {
    const visibleWidth = viewWidth / zoom.get();
    const x = followedTrack?.length
      ? getFollowingScroll(
          sampleTrack(followedTrack, timeMs.get(), isMotionReduced),
          visibleWidth,
          isMotionReduced,
        )
      : pannedX.get();
    return clampScroll(x, startX, endX, visibleWidth);
  });

  // Panning continues from where following stopped.
  useEffect(() => () => pannedX.set(scrollX.get()), [isFollowing, pannedX, scrollX]);

  // Not an effect event, which React 19.2 never updates inside a memo component.
  const revealedOrdinal = useRef<number>(undefined);
  useEffect(() => {
    if (revealedOrdinal.current === targetOrdinal) return;
    revealedOrdinal.current = targetOrdinal;
    const target = bars.find(({ ordinal }) => ordinal === targetOrdinal);
    if (!target || isFollowing) return;
    const visibleWidth = viewWidth / zoom.get();
    const left = scrollX.get();
    const isVisible =
      getBarRight(target) > left + targetOffset && target.x < left + visibleWidth - END_MARGIN;
    pannedX.set(left);
    if (isVisible) return;
    pannedX.set(withTiming(target.x - targetOffset, { duration: MOTION_DURATION_MS }));
  });

  const panGesture = Gesture.Pan()
    .withTestId('score-pan')
    .enabled(!isFollowing)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onBegin(() => pannedX.set(scrollX.get()))
    .onChange(({ changeX }) => pannedX.set(pannedX.get() - changeX / zoom.get()))
    .onEnd(({ velocityX }) => pannedX.set(withDecay({ velocity: -velocityX / zoom.get() })));

  function scrollAlongDrag(dragX?: number): void {
    const left = scrollX.get();
    const fraction = dragX === undefined ? 0.5 : ((dragX - left) * zoom.get()) / viewWidth;
    const direction = Number(fraction > 1 - DRAG_EDGE_FRACTION) - Number(fraction < DRAG_EDGE_FRACTION);
    if (direction === dragScrollDirection.current) return;
    dragScrollDirection.current = direction;
    pannedX.set(left);
    if (direction === 0) return;
    const timing = {
      duration: DRAG_SCROLL.durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    pannedX.set(withTiming(left + direction * DRAG_SCROLL.distance, timing));
  }

  return { scrollX, panGesture, scrollAlongDrag };
}
