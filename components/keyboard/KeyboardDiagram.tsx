import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { layoutKeys } from '@/engine/keyboard/keyLayout';
import type { PitchRange } from '@/types/input';
import type { KeyLabels, KeyState } from '@/types/scoreView';

import { layOutDiagramAnnotations } from './keyAnnotations';
import { KeyArea } from './KeyArea';
import { KeyBadge } from './KeyBadge';
import { KeyFace } from './KeyFace';

interface KeyboardDiagramProps {
  range: PitchRange;
  /** Keyed by pitch. */
  keyStates: ReadonlyMap<number, KeyState>;
  height?: number;
  labels?: KeyLabels;
  accessibilityLabel: string;
}

/** A picture of some keys, as wide as its parent. */
export function KeyboardDiagram({
  range,
  keyStates,
  height = 96,
  labels = 'all',
  accessibilityLabel,
}: KeyboardDiagramProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  const keys = size ? layoutKeys(range, size.width, size.height) : [];
  const annotations = layOutDiagramAnnotations(keys);
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.surround, { height }]}>
      <View {...measurementProps} style={styles.keys}>
        {keys.map((frame) => (
          <KeyArea key={frame.pitch} frame={frame}>
            <KeyFace
              frame={frame}
              labels={labels}
              isLabelHidden={
                annotations.isLabelReplaced && keyStates.get(frame.pitch)?.fingering !== undefined
              }
              labelBottom={annotations.labelBottom}
              highlight={keyStates.get(frame.pitch)?.highlight}
            />
          </KeyArea>
        ))}
        {keys.map((frame) => {
          const fingering = keyStates.get(frame.pitch)?.fingering;
          return (
            fingering && <KeyBadge key={frame.pitch} {...fingering} frame={frame} layout={annotations} />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surround: {
    alignSelf: 'stretch',
    padding: Spacing.xs,
    paddingTop: Spacing.sm,
    borderRadius: Radius.control - Spacing.xs,
    backgroundColor: Colors.hero,
  },
  keys: { flex: 1 },
});
