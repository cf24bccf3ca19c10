import { useMemo } from 'react';

import type { Size } from '@/components/ui/useMeasuredSize';
import { createScrollingLayout } from '@/engine/engraving/scrollingLayout';
import type { ScoreCursor, ScoreViewProps } from '@/types/scoreView';

import { getPlayedBar } from '../cursorPosition';
import { getStaffSpace } from '../scoreGeometry';
import type { Strip } from './stripBars';

/** A longer score always overflows the view, so its first bars need not be measured to find that out. */
const MAX_STRETCHED_BAR_COUNT = 16;

/**
 * The strip in the playing order of `followedCursor`, or else in written order, where an ordinal is a bar index.
 * A short score is stretched towards the width of `viewSize`.
 */
export function useStrip(
  { score, notationSize, isFingeringVisible = true }: ScoreViewProps,
  viewSize: Size,
  followedCursor?: ScoreCursor,
): Strip {
  const staffSpace = getStaffSpace(notationSize, viewSize.height);
  const minWidth = score.bars.length <= MAX_STRETCHED_BAR_COUNT ? viewSize.width : undefined;
  const layout = useMemo(
    () => createScrollingLayout(score, { staffSpace, minWidth, isFingeringHidden: !isFingeringVisible }),
    [score, staffSpace, minWidth, isFingeringVisible],
  );
  const { playedBars, isLooping } = followedCursor ?? {};
  return useMemo(
    () => ({
      score,
      layout,
      getBarIndex: (ordinal) =>
        playedBars
          ? getPlayedBar({ playedBars, isLooping }, ordinal)?.barIndex
          : score.bars[ordinal - score.bars[0].index]?.index,
    }),
    [score, layout, playedBars, isLooping],
  );
}
