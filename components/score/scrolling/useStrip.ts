import { useMemo } from 'react';

import { createScrollingLayout } from '@/engine/engraving/scrollingLayout';
import type { ScoreExcerpt } from '@/types/score';
import type { ScoreCursor } from '@/types/scoreView';

import { getPlayedBar } from '../cursorPosition';
import type { Strip } from './stripBars';

/** The strip in the playing order of `followedCursor`, or else in written order, where an ordinal is a bar index. */
export function useStrip(score: ScoreExcerpt, staffSpace: number, followedCursor?: ScoreCursor): Strip {
  const layout = useMemo(() => createScrollingLayout(score, { staffSpace }), [score, staffSpace]);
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
