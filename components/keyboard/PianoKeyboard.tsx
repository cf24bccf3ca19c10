import { Fragment, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors } from '@/constants/colors';
import { fitRange } from '@/engine/keyboard/keyboardRange';
import { type KeyFrame, layoutKeys } from '@/engine/keyboard/keyLayout';
import type { PitchRange } from '@/types/input';
import type { KeyLabels, KeyListener, KeyState } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';

import { FingerBadges } from './FingerBadges';
import { layOutAnnotations } from './keyAnnotations';
import { KeyArea } from './KeyArea';
import { PianoKey } from './PianoKey';
import { useKeysWidth } from './useKeysWidth';
import { useKeyTouches } from './useKeyTouches';

interface PianoKeyboardProps {
  /** The pitches that must be shown. More keys are added to fill the width. */
  range: PitchRange;
  /** In points, including the bottom safe-area inset. */
  height: number;
  /** Keyed by pitch. */
  keyStates?: ReadonlyKeyedStore<KeyState>;
  labels?: KeyLabels;
  /** Without it the keys cannot be played. */
  onKeyDown?: KeyListener;
  onKeyUp?: KeyListener;
}

const TOP_EDGE_HEIGHT = 4;
const KEYS_PER_GROUP = 8;

/** React visits every sibling of a key that changes, so the keys are siblings only within a small group. */
function groupKeys(keys: KeyFrame[]): KeyFrame[][] {
  return Array.from({ length: Math.ceil(keys.length / KEYS_PER_GROUP) }, (_, index) =>
    keys.slice(index * KEYS_PER_GROUP, (index + 1) * KEYS_PER_GROUP),
  );
}

/** The piano along the bottom of a screen. It spans the window and applies the safe-area insets itself. */
export function PianoKeyboard({
  range: { lowestPitch, highestPitch },
  height,
  keyStates,
  labels = 'octaves',
  onKeyDown,
  onKeyUp,
}: PianoKeyboardProps): ReactElement {
  const insets = useSafeAreaInsets();
  const width = useKeysWidth();
  const keys = useMemo(
    () => layoutKeys(fitRange({ lowestPitch, highestPitch }, width), width, height - TOP_EDGE_HEIGHT),
    [lowestPitch, highestPitch, width, height],
  );
  const annotations = useMemo(() => layOutAnnotations(keys, insets.bottom), [keys, insets.bottom]);
  const { touchedKeys, responderHandlers, activateKey } = useKeyTouches(keys, onKeyDown, onKeyUp);

  return (
    <View style={[styles.surround, { height, paddingLeft: insets.left }]}>
      <View role="group" aria-label="Piano keys" style={[styles.surface, { width }]} {...responderHandlers}>
        <View style={styles.gapFill} />
        {groupKeys(keys).map((group) => (
          <Fragment key={group[0].pitch}>
            {group.map((frame) => (
              <KeyArea key={frame.pitch} frame={frame}>
                <PianoKey
                  frame={frame}
                  labels={labels}
                  labelBottom={annotations.labelBottom}
                  keyStates={keyStates}
                  touchedKeys={touchedKeys}
                  onActivate={onKeyDown && activateKey}
                />
              </KeyArea>
            ))}
          </Fragment>
        ))}
      </View>
      {keyStates && (
        <View aria-hidden style={[styles.badges, { left: insets.left }]}>
          <FingerBadges keys={keys} keyStates={keyStates} layout={annotations} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surround: { paddingTop: TOP_EDGE_HEIGHT, backgroundColor: Colors.hero },
  surface: { flex: 1, pointerEvents: 'box-only' },
  badges: { position: 'absolute', top: TOP_EDGE_HEIGHT },
  // Shows between two keys at fractional pixel densities. It stops short of their rounded corners.
  gapFill: { flex: 1, marginBottom: 5, backgroundColor: Colors.whiteKeyBorder },
});
