import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ScoreViewProps } from '@/types/scoreView';

import { CursorLine } from './CursorLine';
import type { TrackPoint } from './cursorTrack';
import { LoopHandle } from './LoopHandle';
import { PositionedBars } from './PositionedBars';
import type { PositionedBar } from './scoreGeometry';
import type { LoopDraft } from './useBarGestures';

interface ScoreLayersProps {
  viewProps: ScoreViewProps;
  positionedBars: readonly PositionedBar[];
  track: readonly TrackPoint[];
  timeMs: SharedValue<number>;
  loopDraft: LoopDraft;
  zoom?: number;
}

/** Everything that scrolls: the bars, then the cursor, then the loop handles. */
export function ScoreLayers({
  viewProps,
  positionedBars,
  track,
  timeMs,
  loopDraft,
  zoom,
}: ScoreLayersProps): ReactElement {
  const handleProps = { score: viewProps.score, positionedBars, loopDraft, zoom };
  return (
    <>
      <PositionedBars {...viewProps} positionedBars={positionedBars} loop={loopDraft.loop} />
      {track.length > 0 && <CursorLine track={track} timeMs={timeMs} />}
      <LoopHandle edge="firstBarIndex" {...handleProps} />
      <LoopHandle edge="lastBarIndex" {...handleProps} />
    </>
  );
}
