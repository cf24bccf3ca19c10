import { Fragment, type ReactElement, useEffect, useRef } from 'react';

import type { BarTint, ScoreViewProps } from '@/types/scoreView';

import { BarArea } from './BarArea';
import { BarNotation } from './BarNotation';
import { getBarFrame, type PlacedBar } from './scoreGeometry';
import { SystemHeader } from './SystemHeader';

interface PlacedBarsProps extends ScoreViewProps {
  placedBars: readonly PlacedBar[];
}

/** Draws bars and their tints at the positions that a layout has given them. */
export function PlacedBars({
  placedBars,
  score,
  marks,
  dimmedHand,
  isFingeringVisible,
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
    const isInLoop = loop && barIndex >= loop.firstBarIndex && barIndex <= loop.lastBarIndex;
    return isInLoop ? 'loop' : getBarTint?.(barIndex);
  }

  function renderBar(placedBar: PlacedBar): ReactElement {
    const { key, x, y, scale, bar, header, areMarksHidden } = placedBar;
    const tint = getTint(bar.barIndex);
    return (
      <Fragment key={key}>
        <BarArea
          {...getBarFrame(placedBar)}
          barNumber={score.bars[bar.barIndex - score.bars[0].index].number}
          tint={tint}
          onPress={onBarPress && (() => onBarPress(bar.barIndex))}
        />
        {header && <SystemHeader header={header} x={x - header.width * scale} y={y} scale={scale} />}
        <BarNotation
          bar={bar}
          x={x}
          y={y}
          scale={scale}
          marks={areMarksHidden ? undefined : marks}
          dimmedHand={dimmedHand}
          isFingeringVisible={isFingeringVisible}
          isFaded={tint === 'unreached'}
        />
      </Fragment>
    );
  }

  return <>{placedBars.map(renderBar)}</>;
}
