import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyFrame } from '@/engine/keyboard/keyLayout';
import type { KeyFingering } from '@/types/scoreView';

import { FingerBadge } from './FingerBadge';
import { type AnnotationLayout, getBadgePosition } from './keyAnnotations';

interface KeyBadgeProps extends KeyFingering {
  /** Without it the badge is hidden. */
  frame?: KeyFrame;
  layout: AnnotationLayout;
}

/** A finger badge on the key at `frame`. It is positioned by a transform, which needs no layout pass. */
export const KeyBadge = memo(function KeyBadge({ frame, layout, ...fingering }: KeyBadgeProps): ReactElement {
  const position = frame && getBadgePosition(frame, layout);
  return (
    <View
      style={[
        styles.badge,
        position ? { transform: [{ translateX: position.x }, { translateY: position.y }] } : styles.hidden,
      ]}
    >
      <FingerBadge {...fingering} keyWidth={layout.badgeKeyWidth} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 0, top: 0, zIndex: 2, pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
