import { clampValue } from '@/engine/math/statistics';
import type { ScoreViewProps } from '@/types/scoreView';

import type { CursorPosition } from './cursorPosition';
import { useDerivedState } from './useDerivedState';

interface Target {
  barIndex?: number;
  focusBarIndex?: number;
  cursorBarIndex?: number;
}

/** The bar to keep in view: that of the cursor or `focusBarIndex`, whichever changed last and still exists. */
export function useTargetBarIndex(
  { score, focusBarIndex }: ScoreViewProps,
  position?: CursorPosition,
): number {
  const cursorBarIndex = position?.barIndex;
  const [target] = useDerivedState<Target>((previous = {}) => {
    const hasFocusChanged = previous.focusBarIndex !== focusBarIndex;
    const hasCursorChanged = previous.cursorBarIndex !== cursorBarIndex;
    if (!hasFocusChanged && !hasCursorChanged) return previous;
    const barIndex = (hasFocusChanged ? focusBarIndex : undefined) ?? cursorBarIndex ?? focusBarIndex;
    return { barIndex: barIndex ?? previous.barIndex, focusBarIndex, cursorBarIndex };
  });
  return clampValue(target.barIndex ?? 0, score.bars[0].index, score.bars[score.bars.length - 1].index);
}
