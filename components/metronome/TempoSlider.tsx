import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius } from '@/constants/layout';
import { clampBpm, MAX_BPM, MIN_BPM } from '@/engine/metronome/settings';

const THUMB_SIZE = 22;
/** A vertical drag of this length scrolls the screen instead. */
const SCROLL_THRESHOLD = 12;
const DRAG_THRESHOLD = 2;
const ACCESSIBILITY_STEP_BPM = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TempoSliderProps {
  bpm: number;
  onChange(bpm: number): void;
}

export function TempoSlider({ bpm, onChange }: TempoSliderProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  const position = `${(100 * (bpm - MIN_BPM)) / (MAX_BPM - MIN_BPM)}%` as const;

  function handleTouch({ x }: { x: number }): void {
    if (!size) return;
    const fraction = (x - THUMB_SIZE / 2) / (size.width - THUMB_SIZE);
    const touchedBpm = clampBpm(MIN_BPM + fraction * (MAX_BPM - MIN_BPM));
    if (touchedBpm !== bpm) onChange(touchedBpm);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onChange(clampBpm(bpm + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_BPM));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onStart(handleTouch)
    .onUpdate(handleTouch)
    .withTestId('tempo-drag');
  const tap = Gesture.Tap().runOnJS(true).onStart(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label="Tempo"
        aria-valuemin={MIN_BPM}
        aria-valuemax={MAX_BPM}
        aria-valuenow={bpm}
        aria-valuetext={`${bpm} beats per minute`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.target}
      >
        <View {...measurementProps} style={styles.track}>
          <View style={styles.travel}>
            <View style={[styles.fill, { width: position }]} />
            <View style={[styles.thumb, { left: position }]} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: Radius.round, backgroundColor: Colors.heroOverlay },
  // The thumb's left edge moves within this, so that the thumb stays on the track.
  travel: { flex: 1, justifyContent: 'center', marginRight: THUMB_SIZE },
  fill: {
    height: 6,
    paddingRight: THUMB_SIZE / 2,
    boxSizing: 'content-box',
    borderRadius: Radius.round,
    backgroundColor: Colors.heroAccent,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: Radius.round,
    backgroundColor: Colors.card,
  },
});
