import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface MeasurementProps {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that takes the returned props, or `undefined` until it has an area. */
export function useMeasuredSize(): [Size | undefined, MeasurementProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>();

  const updateSize = useCallback((exactWidth: number, exactHeight: number) => {
    const width = Math.round(exactWidth);
    const height = Math.round(exactHeight);
    if (!(width > 0 && height > 0)) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);

  // Measuring here gives the size before the first paint; `onLayout` arrives a frame later.
  useLayoutEffect(() => {
    ref.current?.measure((_x, _y, width, height) => updateSize(width, height));
  }, [updateSize]);

  return [size, { ref, onLayout: ({ nativeEvent: { layout } }) => updateSize(layout.width, layout.height) }];
}
