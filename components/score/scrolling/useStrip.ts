import { useMemo } from 'react';

import { createScrollingLayout } from '@/engine/engraving/scrollingLayout';
import type { ScoreCursor, ScoreViewProps } from '@/types/scoreView';

import { getPlayedBar } from '../cursorPosition';
import { getStaffSpace } from '../scoreGeometry';
import type { Strip } from './stripBars';

/** The strip in the playing order of `followedCursor`, or else in written order, where an ordinal is a bar index. */
export function useStrip(
  { score, notationSize, isFingeringVisible = true }: ScoreViewProps,
  viewHeight: number,
  followedCursor?: ScoreCursor,
): Strip {
  const staffSpace = getStaffSpace(notationSize, viewHeight);
  const layout = useMemo(
    () => createScrollingLayout(score, { staffSpace, isFingeringHidden: !isFingeringVisible }),
    [score, staffSpace, isFingeringVisible],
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
