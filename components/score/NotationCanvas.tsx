import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Bounds } from '@/types/engraving';

interface NotationCanvasProps {
  /** The position, in points, of the origin of the engraving units. */
  x: number;
  y: number;
  scale: number;
  bounds: Bounds;
  /** Added to each side of `bounds`, in engraving units. */
  padding?: number;
  isFaded?: boolean;
  children: ReactNode;
}

/** Draws paths given in engraving units. Its edges are whole points, so staff lines meet across canvases. */
export function NotationCanvas({
  x,
  y,
  scale,
  bounds,
  padding = 0,
  isFaded,
  children,
}: NotationCanvasProps): ReactElement {
  const left = Math.floor(x + (bounds.left - padding) * scale);
  const top = Math.floor(y + (bounds.top - padding) * scale);
  const width = Math.ceil(x + (bounds.right + padding) * scale) - left;
  const height = Math.ceil(y + (bounds.bottom + padding) * scale) - top;
  const viewBox = [left - x, top - y, width, height].map((points) => points / scale).join(' ');
  return (
    <View aria-hidden style={[styles.canvas, isFaded && styles.faded, { left, top }]}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  faded: { opacity: 0.35 },
});
