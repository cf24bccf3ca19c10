import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyFrame } from '@/engine/keyboard/keyLayout';

/** Positions the face of a key, so that the face has only static styles and is cheap to recolour. */
export function KeyArea({ frame, children }: { frame: KeyFrame; children: ReactNode }): ReactElement {
  const { x, width, height, isBlack } = frame;
  return <View style={[styles.area, isBlack && styles.raised, { left: x, width, height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0 },
  raised: { zIndex: 1 },
});
