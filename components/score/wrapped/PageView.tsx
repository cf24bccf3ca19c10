import { type ReactElement, useMemo } from 'react';

import type { Size } from '@/components/ui/useMeasuredSize';
import type { ScoreViewProps } from '@/types/scoreView';

import { useCursorPosition } from '../useCursorPosition';
import { useTargetBarIndex } from '../useTargetBarIndex';
import { FollowingPage } from './FollowingPage';
import { createPage } from './page';
import { ScrollablePage } from './ScrollablePage';

interface PageViewProps {
  viewProps: ScoreViewProps;
  size: Size;
  isCompact: boolean;
}

export function PageView({ viewProps, size, isCompact }: PageViewProps): ReactElement {
  const { score, cursor, isPlaying, notationSize, isFingeringVisible } = viewProps;
  const page = useMemo(
    () => createPage(score, size, { notationSize, isFingeringVisible, isCompact }),
    [score, size, notationSize, isFingeringVisible, isCompact],
  );
  const { position, timeMs } = useCursorPosition(cursor);
  const targetBarIndex = useTargetBarIndex(viewProps, position);

  if (isPlaying && position) {
    return <FollowingPage viewProps={viewProps} page={page} position={position} timeMs={timeMs} />;
  }
  return (
    <ScrollablePage
      // The scroll offset of another layout means nothing, so a new one opens at the target again.
      key={`${page.layout.systemRanges.length} rows of ${page.rowHeight}`}
      viewProps={viewProps}
      page={page}
      position={position}
      timeMs={timeMs}
      targetBarIndex={targetBarIndex}
    />
  );
}
