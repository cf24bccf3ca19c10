import { type ReactElement, useEffect, useRef } from 'react';

import { isBarInRange } from '@/engine/score/barRange';
import type { BarTint, ScoreViewProps } from '@/types/scoreView';

import { MountedBar } from './MountedBar';
import type { PlacedBar } from './scoreGeometry';

interface PlacedBarsProps extends ScoreViewProps {
  placedBars: readonly PlacedBar[];
}

/** Draws bars and their tints at the positions that a layout has given them. */
export function PlacedBars({
  placedBars,
  score,
  marks,
  dimmedHand,
  loop,
  getBarTint,
  onBarPress,
  onFallbackBar,
}: PlacedBarsProps): ReactElement {
  const reportedBarIndexes = useRef(new Set<number>());
  useEffect(() => {
    for (const { bar } of placedBars) {
      if (!bar.isFallback || reportedBarIndexes.current.has(bar.barIndex)) continue;
      reportedBarIndexes.current.add(bar.barIndex);
      onFallbackBar?.(bar.barIndex);
    }
  }, [placedBars, onFallbackBar]);

  function getTint(barIndex: number): BarTint | undefined {
    const isInLoop = loop && isBarInRange(barIndex, loop);
    return isInLoop ? 'loop' : getBarTint?.(barIndex);
  }

  function renderBar(placedBar: PlacedBar): ReactElement {
    const { barIndex } = placedBar.bar;
    return (
      <MountedBar
        key={placedBar.id}
        {...placedBar}
        barNumber={score.bars[barIndex - score.bars[0].index].number}
        tint={getTint(barIndex)}
        marks={marks}
        dimmedHand={dimmedHand}
        onBarPress={onBarPress}
      />
    );
  }

  return <>{placedBars.map(renderBar)}</>;
}
