import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MARK_COLORS, MARK_STROKE_WIDTH, type MarkKind } from './markShapes';

interface MarkPathProps {
  kind: MarkKind;
  /** One or more shapes from `getMarkShape`. */
  shapes: string;
}

export function MarkPath({ kind, shapes }: MarkPathProps): ReactElement | null {
  if (!shapes) return null;
  return (
    <Path
      d={shapes}
      fill="none"
      stroke={MARK_COLORS[kind]}
      strokeWidth={MARK_STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
