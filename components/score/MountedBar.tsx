import { memo, type ReactElement } from 'react';

import type { BarTint, ScoreViewProps } from '@/types/scoreView';

import { BarArea } from './BarArea';
import { BarNotation } from './BarNotation';
import { getBarFrame, type PositionedBar } from './scoreGeometry';
import { SystemHeader } from './SystemHeader';

interface MountedBarProps extends PositionedBar, Pick<ScoreViewProps, 'marks' | 'dimmedHand' | 'onBarPress'> {
  barNumber: number;
  tint?: BarTint;
}

/** One bar with its tint. Its props are flat, so that it does not re-render as the view scrolls. */
export const MountedBar = memo(function MountedBar(props: MountedBarProps): ReactElement {
  const { x, y, scale, bar, header, tint, onBarPress } = props;
  return (
    <>
      <BarArea
        {...getBarFrame(props)}
        barNumber={props.barNumber}
        tint={tint}
        isAfterJump={props.isAfterJump}
        onPress={onBarPress && (() => onBarPress(bar.barIndex))}
      />
      {header && <SystemHeader header={header} x={x - header.width * scale} y={y} scale={scale} />}
      <BarNotation
        bar={bar}
        x={x}
        y={y}
        scale={scale}
        marks={props.areMarksHidden ? undefined : props.marks}
        dimmedHand={props.dimmedHand}
        isFaded={tint === 'unreached'}
      />
    </>
  );
});
