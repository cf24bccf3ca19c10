import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollingScore } from '@/components/score/ScrollingScore';
import { WrappedScore } from '@/components/score/WrappedScore';
import { useLayout } from '@/components/ui/useLayout';
import { sliceExcerpt } from '@/engine/score/barRange';
import { getOtherHand } from '@/engine/score/hands';
import type { ScoreViewProps } from '@/types/scoreView';

import type { SessionModel } from './sessionModel';
import { usePlayerState } from './usePlayerState';

interface PlayerScoreProps extends Pick<
  ScoreViewProps,
  'notationSize' | 'isFingeringVisible' | 'onFallbackBar'
> {
  session: SessionModel;
  getClockTimeMs(): number;
}

export function PlayerScore({ session, getClockTimeMs, ...displayProps }: PlayerScoreProps): ReactElement {
  const { player, controls, score, passage, mode, lockedTools } = session;
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const { loop, hands } = usePlayerState(player, (state) => state.tools);
  const playedBars = usePlayerState(player, (state) => state.timeline.bars);
  const motion = usePlayerState(player, (state) => state.motion);
  const isPlaying = usePlayerState(player, (state) => state.status === 'playing');
  const excerpt = useMemo(() => sliceExcerpt(score, passage), [score, passage]);
  // A stray touch must not discard a scored attempt.
  const canSeek = mode === 'play' || (mode === 'coach' && !isPlaying);

  const viewProps: ScoreViewProps = {
    ...displayProps,
    score: excerpt,
    dimmedHand: hands.length === 1 ? getOtherHand(hands[0]) : undefined,
    marks: player.marks,
    cursor: { playedBars, motion, getClockTimeMs, isLooping: loop !== undefined },
    isPlaying,
    loop,
    onLoopChange: lockedTools.includes('loop') ? undefined : controls.setLoop,
    onBarPress: canSeek ? controls.seekToBar : undefined,
  };
  return isTablet ? (
    <WrappedScore {...viewProps} />
  ) : (
    <ScrollingScore {...viewProps} leftInset={insets.left} />
  );
}
