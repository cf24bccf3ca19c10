import { type ReactElement, useEffect, useRef } from 'react';

import { isBarInRange } from '@/engine/score/barRange';
import type { BarTint, ScoreViewProps } from '@/types/scoreView';

import { MountedBar } from './MountedBar';
import type { PositionedBar } from './scoreGeometry';

interface PositionedBarsProps extends ScoreViewProps {
  positionedBars: readonly PositionedBar[];
}

/** Draws bars and their tints at the positions that a layout has given them. */
export function PositionedBars({
  positionedBars,
  score,
  marks,
  dimmedHand,
  loop,
  getBarTint,
  onBarPress,
  onFallbackBar,
}: PositionedBarsProps): ReactElement {
  const reportedBarIndexes = useRef(new Set<number>());
  useEffect(() => {
    for (const { bar } of positionedBars) {
      if (!bar.isFallback || reportedBarIndexes.current.has(bar.barIndex)) continue;
      reportedBarIndexes.current.add(bar.barIndex);
      onFallbackBar?.(bar.barIndex);
    }
  }, [positionedBars, onFallbackBar]);

  function getTint(barIndex: number): BarTint | undefined {
    const isInLoop = loop && isBarInRange(barIndex, loop);
    return isInLoop ? 'loop' : getBarTint?.(barIndex);
  }

  function renderBar(positionedBar: PositionedBar): ReactElement {
    const { barIndex } = positionedBar.bar;
    return (
      <MountedBar
        key={positionedBar.id}
        {...positionedBar}
        barNumber={score.bars[barIndex - score.bars[0].index].number}
        tint={getTint(barIndex)}
        marks={marks}
        dimmedHand={dimmedHand}
        onBarPress={onBarPress}
      />
    );
  }

  return <>{positionedBars.map(renderBar)}</>;
}
